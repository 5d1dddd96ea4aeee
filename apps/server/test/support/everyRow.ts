/** The whole database as text, to search for what must not be in it. */
export async function everyRow(db) {
  const tables = await db('pg_tables').where({ schemaname: 'public' }).pluck('tablename');
  const rows = await Promise.all(tables.map((table) => db(table)));
  return JSON.stringify(rows);
}
