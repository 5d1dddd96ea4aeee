import type { Knex } from 'knex';

export async function up(db: Knex): Promise<void> {
  await db.schema.alterTable('requirements', (table) => {
    table.text('aircraft_class');
    table.jsonb('seats').notNullable().defaultTo('[]');
    table.jsonb('duties').notNullable().defaultTo('[]');
    table.text('measure').notNullable().defaultTo('hours');
    table.jsonb('modes').notNullable().defaultTo('[]');
    table.integer('min_count').checkPositive();
    table.integer('window_months').checkPositive();
    table.boolean('counts_civil').notNullable().defaultTo(false);
    table.decimal('sim_credit_hours', 4, 1).checkBetween([0, 999.9]);
    table.boolean('completed').notNullable().defaultTo(false);
    table.jsonb('starting_point');
    table.jsonb('issued_by');
  });
  await db.schema.alterTable('users', (table) => {
    table.text('training_stage');
  });
}

export async function down(db: Knex): Promise<void> {
  await db.schema.alterTable('users', (table) => {
    table.dropColumn('training_stage');
  });
  await db.schema.alterTable('requirements', (table) => {
    table.dropColumns(
      'aircraft_class',
      'seats',
      'duties',
      'measure',
      'modes',
      'min_count',
      'window_months',
      'counts_civil',
      'sim_credit_hours',
      'completed',
      'starting_point',
      'issued_by',
    );
  });
}
