import { RECORD_KINDS, type PullReply, type SyncedRecord } from '@rotorbook/domain';
import type { Knex } from 'knex';

import type { ServerContext } from '../../context';
import type { User } from '../account/account.types';
import { inSnapshot } from '../logbook/logbook.queries';
import { writeCursor, type Cursor } from './cursor';
import { checkCursor } from './head.service';
import { countInWindow, findInWindow, noteSync, readInIndexOrder } from './pull.queries';
import type { PullQuery } from './sync.schemas';

/** "Last synced" is this exact, so that most pulls write nothing. */
const NOTE_EVERY_MS = 60_000;

function placeOf({ kind, record }: SyncedRecord) {
  return { kind, id: record.id, date: kind === 'flight' ? record.date : null };
}

/**
 * The pages of one pull share an upper revision. A record that changes meanwhile moves past it, and
 * comes in the pages that follow theirs.
 */
async function readPage(db: Knex, userId: string, { since, limit }: PullQuery): Promise<PullReply> {
  const { head, cursor, reset } = await checkCursor(db, userId, since);
  const { after, paging: sent } = cursor;
  const { latest: seen } = head;
  const window = { userId, after, upTo: sent?.upTo ?? seen.revision, sent };
  const kinds = RECORD_KINDS.slice(sent && RECORD_KINDS.indexOf(sent.kind)).filter(
    (kind) => (head.kindRevisions[kind] ?? 0) > after,
  );

  if (after === 0 || sent) await readInIndexOrder(db);
  const changes: SyncedRecord[] = [];
  for (const kind of kinds) {
    changes.push(...(await findInWindow(db, kind, window, limit - changes.length)));
  }

  // Only the first page counts. Records can leave the window later, but none can join it.
  const isFull = changes.length === limit;
  const remaining = isFull
    ? (sent?.remaining ?? (await countInWindow(db, kinds, window))) - limit
    : 0;
  const last = changes.at(-1);
  const next: Cursor =
    last && remaining > 0
      ? { seen, after, paging: { upTo: window.upTo, remaining, ...placeOf(last) } }
      : { seen, after: window.upTo };
  return {
    cursor: writeCursor(next),
    hasMore: next.after < seen.revision,
    changes,
    remaining,
    reset,
  };
}

export async function pull(
  context: ServerContext,
  user: User,
  query: PullQuery,
): Promise<PullReply> {
  const { db } = context;
  const now = context.now();
  const { head, cursor, reset } = await checkCursor(db, user.id, query.since);

  const { timeZone = user.timeZone } = query;
  const sinceNoted = Math.abs(now.getTime() - (head.lastSyncedAt?.getTime() ?? 0));
  if (timeZone !== user.timeZone || sinceNoted >= NOTE_EVERY_MS) {
    await noteSync(db, user.id, now, timeZone);
  }

  if (cursor.after === head.latest.revision) {
    return { cursor: writeCursor(cursor), hasMore: false, changes: [], remaining: 0, reset };
  }
  return inSnapshot(db, (snapshot) => readPage(snapshot, user.id, query));
}
