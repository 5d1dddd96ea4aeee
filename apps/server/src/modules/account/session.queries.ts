import type { Knex } from 'knex';

import type { Session, User } from './account.types';

export async function insertSession(
  db: Knex,
  userId: string,
  tokenHash: string,
  now: Date,
): Promise<void> {
  await db('sessions').insert({
    token_hash: tokenHash,
    user_id: userId,
    created_at: now,
    last_used_at: now,
  });
}

export async function findSession(db: Knex, tokenHash: string): Promise<Session | undefined> {
  const { rows } = await db.raw<{ rows: (User & { sessionId: string; lastUsedAt: Date })[] }>(
    `select sessions.id as "sessionId", last_used_at as "lastUsedAt",
            users.id, email, time_zone as "timeZone"
       from sessions join users on users.id = user_id
      where token_hash = ?`,
    [tokenHash],
  );
  return rows.map(({ sessionId, lastUsedAt, ...user }) => ({ id: sessionId, lastUsedAt, user }))[0];
}

export async function touchSession(db: Knex, tokenHash: string, now: Date): Promise<void> {
  await db('sessions').where({ token_hash: tokenHash }).update({ last_used_at: now });
}

/** Deletes one of the user's sessions or, given none, all of them. */
export async function deleteSessions(db: Knex, userId: string, sessionId?: string): Promise<void> {
  await db('sessions')
    .where({ user_id: userId, ...(sessionId && { id: sessionId }) })
    .delete();
}

export async function deleteSessionByHash(db: Knex, tokenHash: string): Promise<void> {
  await db('sessions').where({ token_hash: tokenHash }).delete();
}

export async function deleteSessionsUnusedSince(db: Knex, cutOff: Date): Promise<void> {
  await db('sessions').where('last_used_at', '<', cutOff).delete();
}
