import { idSchema, settlePush, type PushReply, type SentPush } from '@rotorbook/domain';
import { z } from 'zod';

import type { ServerContext } from '../../context';
import type { RateLimit } from '../../db/rateLimiter';
import type { Session } from '../account/account.types';
import { readHeld } from '../logbook/held.service';
import { writeLogbook } from '../logbook/logbook.service';
import { writeCursor } from './cursor';
import { checkCursor } from './head.service';
import { deleteReceiptsBefore, findHistory, insertReceipt } from './receipt.queries';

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

const targeted = z.compile(
  z.object({
    kind: z.string(),
    record: z.object({ id: idSchema() }),
    basedOn: z.unknown().optional(),
  }),
);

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
    const { head, cursor, reset } = await checkCursor(trx, userId, sent.since);
    if (reset) return { results: [], cursor: sent.since ?? '', reset };

    const targets = sent.changes.flatMap((change) => targeted.safeParse(change).data ?? []);
    const recordIds = targets.map(({ record }) => record.id);
    const held = await readHeld(trx, userId, targets);
    const history = await findHistory(trx, userId, recordIds);
    const known = { held, history, recordCount, now, timeZone, sessionId };
    const { results, writes, settled } = settlePush(sent, known);
    const seen = (await save(writes)) ?? head.latest;
    await insertReceipt(trx, userId, settled, now);
    return { results, cursor: writeCursor({ ...cursor, seen }), reset };
  });
}

export function removeExpiredReceipts({ db, now }: ServerContext): Promise<void> {
  return deleteReceiptsBefore(db, new Date(now().getTime() - RECEIPT_KEPT_MS));
}
