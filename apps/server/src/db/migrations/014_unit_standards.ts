import type { Knex } from 'knex';

export async function up(db: Knex): Promise<void> {
  await db.schema.alterTable('unit_members', (table) => {
    table.jsonb('labels').notNullable().defaultTo('[]');
  });

  await db.schema.createTable('requirement_sets', (table) => {
    table.uuid('id').primary();
    table.uuid('unit_id').notNullable().references('units.id').onDelete('cascade').index();
    table.text('name').notNullable();
    table.integer('version').notNullable();
    table.jsonb('requirements').notNullable();
  });

  // By member and not by user, so that a set can go with an invitation.
  await db.schema.createTable('set_assignments', (table) => {
    table.uuid('set_id').notNullable().references('requirement_sets.id').onDelete('cascade');
    table.uuid('member_id').notNullable().references('unit_members.id').onDelete('cascade').index();
    table.integer('accepted_version').notNullable().defaultTo(0);
    table.integer('applied_version').notNullable().defaultTo(0);
    table.jsonb('news').notNullable().defaultTo('[]');
    table.primary(['set_id', 'member_id']);
  });

  await db.schema.createTable('unit_digests', (table) => {
    table.uuid('member_id').primary().references('unit_members.id').onDelete('cascade');
    table.text('time_zone').notNullable();
    table.timestamp('due_at').notNullable().index();
    table.text('unsubscribe_token').notNullable().unique().defaultTo(db.fn.uuid());
  });

  await db.schema.createTable('unit_reminders', (table) => {
    table.uuid('user_id').primary().references('users.id').onDelete('cascade');
    table.date('sent_on').notNullable();
  });

  // Unlogged, since all of it can be worked out again. `json` is stored as the text that it is.
  await db.raw(`create unlogged table judged_aviators (
    user_id uuid not null references users on delete cascade,
    day date not null,
    basis text not null,
    judged_at timestamptz not null,
    totals json not null,
    summary json not null,
    tasks json not null,
    board json not null,
    task_board json not null,
    plan json not null,
    primary key (user_id, day))`);
}

export async function down(db: Knex): Promise<void> {
  await db.schema
    .dropTable('judged_aviators')
    .dropTable('unit_reminders')
    .dropTable('unit_digests')
    .dropTable('set_assignments')
    .dropTable('requirement_sets')
    .alterTable('unit_members', (table) => table.dropColumn('labels'));
}
