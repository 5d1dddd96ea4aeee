import type { Knex } from 'knex';

export async function up(db: Knex): Promise<void> {
  await db.schema.createTable('entitlements', (table) => {
    table.uuid('user_id').primary().references('users.id').onDelete('CASCADE');
    table.enum('kind', ['monthly', 'annual', 'lifetime']).notNullable();
    table.enum('status', ['active', 'past_due', 'canceled', 'expired']).notNullable();
    table.timestamp('current_period_end');
    table.text('external_customer_id').notNullable().defaultTo('');
    table.boolean('will_renew').notNullable().defaultTo(true);
    table.timestamp('store_updated_at').notNullable().defaultTo('epoch');
    table.timestamp('recheck_after').notNullable().defaultTo('epoch');
  });

  // Keyed by address, so that a grant can come before the first sign-in.
  await db.schema.createTable('lifetime_grants', (table) => {
    table.text('email').primary();
    table.timestamp('created_at').notNullable().defaultTo(db.fn.now());
  });
}

export async function down(db: Knex): Promise<void> {
  await db.schema.dropTable('lifetime_grants').dropTable('entitlements');
}
