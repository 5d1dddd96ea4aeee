import type { Knex } from 'knex';

import type { User } from './account.types';

/** Finds the account with this address, or makes it. */
export async function ensureUser(db: Knex, email: string, now: Date): Promise<User> {
  const { rows } = await db.raw<{ rows: [User] }>(
    `insert into users (email, created_at) values (?, ?)
     on conflict (email) do update set email = excluded.email
     returning id, email, time_zone as "timeZone"`,
    [email, now],
  );
  return rows[0];
}

/** Every table that holds the user's data cascades from this row. */
export async function deleteUser(db: Knex, userId: string): Promise<void> {
  await db('users').where({ id: userId }).delete();
}
