import type { Knex } from 'knex';

// The jobs themselves are in the schema `pgboss`, which pg-boss makes and migrates.
export async function up(db: Knex): Promise<void> {
  await db.schema.alterTable('unit_members', (table) => {
    table.enu('mail_status', ['waiting', 'sent', 'failed']).notNullable().defaultTo('sent');
  });
}

export async function down(db: Knex): Promise<void> {
  await db.schema.alterTable('unit_members', (table) => table.dropColumn('mail_status'));
}
