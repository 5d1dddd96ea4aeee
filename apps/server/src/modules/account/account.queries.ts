import type { Knex } from 'knex';

import type { User } from './account.types';

const ADDRESS_GROUP = 'left(md5(:email), 3)';

/**
 * Finds the account with this address, or makes it.
 *
 * Devices keep a logbook under its user's id. The id follows from the address, so that an account
 * that a restored backup lacks gets its id again, and its devices bring its logbook back. Deleting
 * an account changes the id that comes next, so that no device brings a deleted logbook back.
 */
export async function ensureUser(db: Knex, email: string, now: Date): Promise<User> {
  const deletions = `select deletions from deletion_counts where address_group = ${ADDRESS_GROUP}`;
  const digest = `sha256(convert_to(concat_ws(' ', cast(:email as text), (${deletions})), 'UTF8'))`;
  await db.raw(
    `insert into users (id, email, created_at)
     select cast(overlay(overlay(left(hex, 32) placing '8' from 13) placing '8' from 17) as uuid),
            :email, :now
       from encode(${digest}, 'hex') as hex
     on conflict do nothing`,
    { email, now },
  );
  return db('users').where({ email }).first('id', 'email', 'time_zone as timeZone');
}

/** Every table that holds the user's data cascades from this row. */
export async function deleteUser(db: Knex, { id, email }: User): Promise<void> {
  await db('users').where({ id }).delete();
  await db.raw(
    `insert into deletion_counts values (${ADDRESS_GROUP}, 1)
     on conflict (address_group) do update set deletions = deletion_counts.deletions + 1`,
    { email },
  );
}
