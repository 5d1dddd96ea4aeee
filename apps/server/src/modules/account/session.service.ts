import { randomBytes } from 'node:crypto';

import type { ServerContext } from '../../context';
import { digestOf } from '../../digest';
import { Refusal } from '../../refusal';
import type { Session } from './account.types';
import {
  deleteSessionByHash,
  deleteSessions,
  deleteSessionsUnusedSince,
  findSession,
  insertSession,
  touchSession,
} from './session.queries';

const DAY_MS = 24 * 60 * 60_000;
const SESSION_IDLE_DAYS = 90;

const idleCutOff = (now: Date) => new Date(now.getTime() - SESSION_IDLE_DAYS * DAY_MS);

export function signedOut(): Refusal {
  return new Refusal(401, 'signed_out', 'You are signed out. Sign in again to continue.');
}

/** Gives the new session's token, which the server does not keep. */
export async function startSession({ db, now }: ServerContext, userId: string): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await insertSession(db, userId, digestOf(token), now());
  return token;
}

export async function resumeSession(
  context: ServerContext,
  token: string | undefined,
): Promise<Session> {
  if (!token) throw signedOut();
  const now = context.now();
  const tokenHash = digestOf(token);
  const session = await findSession(context.db, tokenHash);
  if (!session || session.lastUsedAt < idleCutOff(now)) throw signedOut();
  // Once a day is enough, and spares every other request a write.
  if (now.getTime() - session.lastUsedAt.getTime() > DAY_MS) {
    await touchSession(context.db, tokenHash, now);
  }
  return session;
}

export function endSession(
  { db }: ServerContext,
  userId: string,
  sessionId: string,
): Promise<void> {
  return deleteSessions(db, userId, sessionId);
}

/** `key` is the token's SHA-256 in hex, which is all that a device keeps after signing out. */
export function revokeSession({ db }: ServerContext, key: string): Promise<void> {
  return deleteSessionByHash(db, Buffer.from(key, 'hex').toString('base64url'));
}

export function endEverySession({ db }: ServerContext, userId: string): Promise<void> {
  return deleteSessions(db, userId);
}

export function removeExpiredSessions({ db, now }: ServerContext): Promise<void> {
  return deleteSessionsUnusedSince(db, idleCutOff(now()));
}
