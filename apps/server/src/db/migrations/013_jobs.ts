import type { Knex } from 'knex';

// The jobs themselves are in the schema `pgboss`, which pg-boss makes and migrates.
export async function up(db: Knex): Promise<void> {
  await db.schema.alterTable('unit_members', (table) => {
    table.enu('mail_status', ['waiting', 'sent', 'failed']).notNullable().defaultTo('sent');
  });

  // An aviator has a row once they have chosen, either way.
  await db.schema.createTable('mail_reminders', (table) => {
    table.uuid('user_id').primary().references('users.id').onDelete('cascade');
    table.boolean('enabled').notNullable();
    // The aviator's latest day that has had its reminders looked for.
    table.date('checked_on').notNullable();
    // It can only turn reminders off, and every mail repeats it, so it is stored as it is.
    table.text('unsubscribe_token').notNullable().unique().defaultTo(db.fn.uuid());
  });
}

export async function down(db: Knex): Promise<void> {
  await db.schema.dropTable('mail_reminders');
  await db.schema.alterTable('unit_members', (table) => table.dropColumn('mail_status'));
}
