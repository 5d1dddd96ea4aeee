import type { Knex } from 'knex';

async function allowReportTypes(db: Knex, types: string[]): Promise<void> {
  await db.schema.alterTable('reports', (table) => table.dropChecks('reports_type_check'));
  await db('reports').whereNotIn('type', types).delete();
  await db.schema.alterTable('reports', (table) => {
    table.check(`type in ('${types.join("', '")}')`, [], 'reports_type_check');
  });
}

export async function up(db: Knex): Promise<void> {
  await db.schema.alterTable('users', (table) => {
    table.jsonb('duty_roles').notNullable().defaultTo('[]');
    table.decimal('sortie_addition_hrs', 2, 1).notNullable().defaultTo(0);
  });
  await db.schema.alterTable('brought_forward', (table) => {
    const noTimes = { crossCountry: null, dual: null, solo: null };
    const noCounts = { dayLandings: null, nightLandings: null, flights: null };
    table.jsonb('civil_tenths').notNullable().defaultTo(JSON.stringify(noTimes));
    table.jsonb('civil_counts').notNullable().defaultTo(JSON.stringify(noCounts));
  });
  await allowReportTypes(db, ['summary', 'career', 'readiness', 'faa', 'logbook']);
}

export async function down(db: Knex): Promise<void> {
  await allowReportTypes(db, ['summary', 'career', 'readiness']);
  await db.schema.alterTable('brought_forward', (table) => {
    table.dropColumns('civil_tenths', 'civil_counts');
  });
  await db.schema.alterTable('users', (table) => {
    table.dropColumns('duty_roles', 'sortie_addition_hrs');
  });
}
