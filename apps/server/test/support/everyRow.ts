/** The whole database as text, to search for what must not be in it. */
export async function everyRow(db) {
  const tables = await db('pg_tables').whereIn('schemaname', ['public', 'pgboss']);
  const rows = await Promise.all(tables.map((each) => db(`${each.schemaname}.${each.tablename}`)));
  return JSON.stringify(rows);
}
