import { createHash } from 'node:crypto';

import type { Knex } from 'knex';

import { digestOf } from '../../digest';
import type { User } from './account.types';

const SALTS = 4096;

const saltNumberOf = (email: string) =>
  1 + (createHash('sha256').update(email).digest().readUInt16BE() % SALTS);

/**
 * Finds the account with this address, or makes it.
 *
 * Devices keep a logbook under its user's id. The id follows from the address and a salt, so that an
 * account that a restored backup lacks gets its id again, and its devices bring its logbook back.
 */
export async function ensureUser(db: Knex, email: string, now: Date): Promise<User> {
  await db.raw(
    `insert into users (id, email, created_at)
     select cast(overlay(overlay(left(hex, 32) placing '8' from 13) placing '8' from 17) as uuid),
            :email, :now
       from id_salts,
            encode(sha256(uuid_send(salts[:salt]) || convert_to(:email, 'UTF8')), 'hex') as hex
     on conflict do nothing`,
    { email, now, salt: saltNumberOf(email) },
  );
  return db('users').where({ email }).first('id', 'email', 'time_zone as timeZone');
}

/**
 * The logbook and the sessions cascade from this row. With a new salt the old id cannot be traced
 * to the address, and the next account gets another, so no device brings a deleted logbook back.
 */
export async function deleteUser(db: Knex, { id, email }: User): Promise<void> {
  await db('users').where({ id }).delete();
  await db('deleted_accounts')
    .insert({ id_hash: digestOf(id) })
    .onConflict()
    .ignore();
  await db.raw('update id_salts set salts[?] = gen_random_uuid()', [saltNumberOf(email)]);
}

export async function findDeletedIds(db: Knex, ids: string[]): Promise<string[]> {
  const hashes = await db('deleted_accounts')
    .whereIn('id_hash', ids.map(digestOf))
    .pluck('id_hash');
  return ids.filter((id) => hashes.includes(digestOf(id)));
}

/** Whether the address has an account, a unit's invitation or a lifetime grant. */
export async function isKnownAddress(db: Knex, email: string): Promise<boolean> {
  const naming = (table: string) => db(table).where({ email }).select('email');
  const rows = await db.union([
    naming('users'),
    naming('unit_members').where({ status: 'invited' }),
    naming('lifetime_grants'),
  ]);
  return rows.length > 0;
}
