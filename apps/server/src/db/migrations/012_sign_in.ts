import type { Knex } from 'knex';

export async function up(db: Knex): Promise<void> {
  await db.schema.createTable('sign_in_links', (table) => {
    table.text('key_hash').primary();
    table.text('email').notNullable().index();
    table.timestamp('expires_at').notNullable();
  });

  // Lets a device tell a deleted account from one that a restored backup lacks.
  await db.schema.createTable('deleted_accounts', (table) => {
    table.text('id_hash').primary();
  });
}

export async function down(db: Knex): Promise<void> {
  await db.schema.dropTable('deleted_accounts').dropTable('sign_in_links');
}
