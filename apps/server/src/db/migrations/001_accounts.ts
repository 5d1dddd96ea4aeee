import type { Knex } from 'knex';

export async function up(db: Knex): Promise<void> {
  await db.schema.createTable('users', (table) => {
    table.uuid('id').primary();
    table.text('email').notNullable().unique();
    table.text('display_name').notNullable().defaultTo('');
    table.text('rank').notNullable().defaultTo('');
    table.integer('birth_month').checkBetween([1, 12]);
    table.text('theme').notNullable().defaultTo('system');
    table.timestamp('profile_updated_at');
    table.text('time_zone').notNullable().defaultTo('UTC');
    table.timestamp('last_synced_at');
    table.integer('revision').notNullable().defaultTo(0);
    table.integer('record_count').notNullable().defaultTo(0);
    // The revision at which each kind of record last changed, so that a pull skips the others.
    table.jsonb('kind_revisions').notNullable().defaultTo('{}');
    table.timestamp('created_at').notNullable().defaultTo(db.fn.now());
    table.check('email = lower(email)');
  });

  // A salt for each of 4,096 groups of addresses. In one row, nothing shows which was last changed.
  await db.schema.createTable('id_salts', (table) => {
    table.integer('id').primary();
    table.specificType('salts', 'uuid[]').notNullable();
  });
  await db.raw(
    'insert into id_salts select 1, array_agg(gen_random_uuid()) from generate_series(1, 4096)',
  );

  await db.schema.createTable('sessions', (table) => {
    table.text('token_hash').primary();
    table.uuid('id').notNullable().defaultTo(db.raw('gen_random_uuid()'));
    table.uuid('user_id').notNullable().index().references('users.id').onDelete('CASCADE');
    table.timestamp('created_at').notNullable();
    table.timestamp('last_used_at').notNullable();
  });

  await db.schema.createTable('sign_in_codes', (table) => {
    table.text('email').primary();
    table.binary('salt').notNullable();
    table.binary('code_hash').notNullable();
    table.integer('tries_left').notNullable();
    table.timestamp('expires_at').notNullable();
  });

  // rate-limiter-flexible reads and writes this table, and sets its columns and their order.
  await db.schema.createTable('rate_limits', (table) => {
    table.string('key').primary();
    table.integer('points').notNullable().defaultTo(0);
    table.bigInteger('expire');
  });
}

export async function down(db: Knex): Promise<void> {
  for (const table of ['rate_limits', 'sign_in_codes', 'sessions', 'id_salts', 'users']) {
    await db.schema.dropTable(table);
  }
}
