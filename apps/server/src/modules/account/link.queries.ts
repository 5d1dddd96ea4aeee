import type { Knex } from 'knex';

import { digestOf } from '../../digest';

export async function saveLink(db: Knex, email: string, key: string, expiresAt: Date) {
  await db('sign_in_links').insert({ key_hash: digestOf(key), email, expires_at: expiresAt });
}

/** True for exactly one caller who has a live link of this address. */
export async function claimLink(db: Knex, email: string, key: string, now: Date) {
  const link = db('sign_in_links').where({ key_hash: digestOf(key), email });
  return (await link.where('expires_at', '>', now).delete()) > 0;
}

export async function deleteLinks(db: Knex, email: string): Promise<void> {
  await db('sign_in_links').where({ email }).delete();
}

export async function deleteExpiredLinks(db: Knex, now: Date): Promise<void> {
  await db('sign_in_links').where('expires_at', '<=', now).delete();
}
