import {
  idSchema,
  RECORD_KINDS,
  settlePush,
  type PushReply,
  type RecordKind,
  type SentPush,
  type SyncedRecord,
} from '@rotorbook/domain';
import type { Knex } from 'knex';
import { z } from 'zod';

import type { ServerContext } from '../../context';
import type { RateLimit } from '../../db/rateLimiter';
import type { Session } from '../account/account.types';
import { writeLogbook } from '../logbook/logbook.service';
import { writeCursor } from './cursor';
import { standingOf } from './head.service';
import { findHeld } from './push.queries';
import { deleteReceiptsBefore, findHistory, insertReceipt } from './receipt.queries';

type Target = { kind: string; id: string };

/** A push up to this size is not counted, which spares it a write. */
const EVERYDAY_PUSH = 20;
const BULK_CHANGES: RateLimit = {
  name: 'bulk-changes',
  points: 200_000,
  seconds: 60 * 60,
  message: 'This account has sent too many changes.',
};

/** Longer than a deployment. A retry that comes later still is judged by its time alone. */
const RECEIPT_KEPT_MS = 400 * 24 * 60 * 60_000;

const targeted = z.compile(z.object({ kind: z.string(), record: z.object({ id: idSchema() }) }));

/** The kinds that are read to settle a change of each kind. */
const NEEDED: Record<RecordKind, RecordKind[]> = {
  profile: ['profile'],
  aircraft: ['aircraft', 'requirement', 'brought_forward', 'flight'],
  tag: ['tag', 'requirement', 'flight'],
  requirement: ['aircraft', 'tag', 'requirement'],
  brought_forward: ['aircraft', 'brought_forward'],
  flight: ['aircraft', 'tag', 'flight'],
};

function targetsOf({ changes }: SentPush): Target[] {
  return changes.flatMap((change) => {
    const { data } = targeted.safeParse(change);
    return data ? [{ kind: data.kind, id: data.record.id }] : [];
  });
}

async function readHeld(trx: Knex, userId: string, targets: Target[]): Promise<SyncedRecord[]> {
  const idsOf = (kind: RecordKind) =>
    targets.filter((each) => each.kind === kind).map(({ id }) => id);
  const kinds = new Set(
    RECORD_KINDS.flatMap((kind) => (idsOf(kind).length > 0 ? NEEDED[kind] : [])),
  );
  const ids = { flight: idsOf('flight'), aircraft: idsOf('aircraft'), tag: idsOf('tag') };
  const held = await findHeld(trx, userId, [...kinds], ids);

  // New hours can bring a deleted aircraft back, into a merge that requirements must then follow.
  const mayRevive = held.some(({ kind, record }) => kind === 'aircraft' && record.deleted);
  if (!mayRevive || kinds.has('requirement')) return held;
  return held.concat(await findHeld(trx, userId, ['requirement'], ids));
}

export async function push(
  context: ServerContext,
  { id: sessionId, user }: Pick<Session, 'id' | 'user'>,
  sent: SentPush,
): Promise<PushReply> {
  const { id: userId, timeZone } = user;
  // Read before waiting for the lock, which would make every edit look later than it was.
  const now = context.now();
  const { length } = sent.changes;
  if (length > EVERYDAY_PUSH) await context.limiter.take(BULK_CHANGES, userId, length);

  return writeLogbook(context.db, userId, async ({ trx, recordCount, save }) => {
    const { head, cursor, reset } = await standingOf(trx, userId, sent.since);
    if (reset) return { results: [], cursor: sent.since ?? '', reset };

    const targets = targetsOf(sent);
    const recordIds = targets.map(({ id }) => id);
    const held = await readHeld(trx, userId, targets);
    const history = await findHistory(trx, userId, recordIds);
    const ground = { held, history, recordCount, now, timeZone, sessionId };
    const { results, writes, settled } = settlePush(sent, ground);
    const seen = (await save(writes)) ?? head.latest;
    await insertReceipt(trx, userId, settled, now);
    return { results, cursor: writeCursor({ ...cursor, seen }), reset };
  });
}

export function removeExpiredReceipts({ db, now }: ServerContext): Promise<void> {
  return deleteReceiptsBefore(db, new Date(now().getTime() - RECEIPT_KEPT_MS));
}
