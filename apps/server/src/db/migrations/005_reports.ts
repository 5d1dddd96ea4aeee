import type { Knex } from 'knex';

export async function up(db: Knex): Promise<void> {
  await db.schema.createTable('reports', (table) => {
    table.uuid('id').primary();
    table.uuid('user_id').notNullable().references('users.id').onDelete('CASCADE');
    table.text('type').notNullable().checkIn(['summary', 'career', 'readiness']);
    table.date('from').notNullable();
    table.date('to').notNullable();
    table.text('file_path').notNullable();
    // The file itself is kept here, so that any server process can send it.
    table.binary('content').notNullable();
    table.timestamp('created_at').notNullable().index();
    table.index(['user_id', 'created_at']);
    table.check('?? <= ??', ['from', 'to'], 'reports_range_in_order');
  });
}

export async function down(db: Knex): Promise<void> {
  await db.schema.dropTable('reports');
}
