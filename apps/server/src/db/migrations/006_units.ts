import type { Knex } from 'knex';

export async function up(db: Knex): Promise<void> {
  await db.schema.createTable('units', (table) => {
    table.uuid('id').primary().defaultTo(db.fn.uuid());
    table.text('name').notNullable();
  });

  // One row for each role, so that a manager who also flies can be on the roster.
  await db.schema.createTable('unit_members', (table) => {
    table.uuid('id').primary().defaultTo(db.fn.uuid());
    table.uuid('unit_id').notNullable().references('units.id').onDelete('cascade');
    table.text('email').notNullable().index();
    // Set on accepting and cleared on leaving, so no other row leads to anyone's records.
    table.uuid('user_id').references('users.id').onDelete('cascade').index();
    table.enu('role', ['manager', 'aviator']).notNullable();
    table.enu('status', ['invited', 'active', 'left']).notNullable();
    table.timestamp('invited_at').notNullable();
    table.unique(['unit_id', 'email', 'role']);
    table.check("(status = 'active') = (user_id is not null)");
  });
}

export async function down(db: Knex): Promise<void> {
  await db.schema.dropTable('unit_members').dropTable('units');
}
