import type { Knex } from 'knex';

export async function up(db: Knex): Promise<void> {
  await db.schema.createTable('import_batches', (table) => {
    table.uuid('user_id').notNullable().references('users.id').onDelete('CASCADE');
    table.uuid('id').notNullable();
    table.text('filename').notNullable();
    table.integer('rows_total').notNullable();
    table.integer('rows_imported').notNullable();
    table.decimal('total_hrs', 8, 1).notNullable();
    table.uuid('preview_id');
    table.specificType('preview_rows', 'integer[]').notNullable();
    table.timestamp('created_at').notNullable();
    table.timestamp('undone_at');
    table.primary(['user_id', 'id']);
  });

  await db.schema.createTable('import_columns', (table) => {
    table.uuid('user_id').notNullable().references('users.id').onDelete('CASCADE');
    table.text('headings_digest').notNullable();
    table.specificType('roles', 'text[]').notNullable();
    table.text('duty').notNullable();
    table.timestamp('updated_at').notNullable();
    table.primary(['user_id', 'headings_digest']);
  });
}

export async function down(db: Knex): Promise<void> {
  await db.schema.dropTable('import_columns').dropTable('import_batches');
}
