import { RECORD_KINDS, type PullReply, type SyncedRecord } from '@rotorbook/domain';
import type { Knex } from 'knex';

import type { ServerContext } from '../../context';
import type { User } from '../account/account.types';
import { inSnapshot } from '../logbook/logbook.queries';
import { writeCursor, type Cursor } from './cursor';
import { standingOf } from './head.service';
import { countInWindow, findInWindow, noteSync } from './pull.queries';
import type { PullQuery } from './sync.schemas';

/** "Last synced" is this exact, so that most pulls write nothing. */
const NOTE_EVERY_MS = 60_000;

function pagingAfter({ kind, record }: SyncedRecord, upTo: number): Cursor['paging'] {
  return { upTo, kind, id: record.id, date: kind === 'flight' ? record.date : null };
}

/**
 * The pages of one pull share an upper revision. A record that changes meanwhile moves past it, and
 * comes in the pages that follow theirs.
 */
async function readPage(db: Knex, userId: string, { since, limit }: PullQuery): Promise<PullReply> {
  const { head, cursor, reset } = await standingOf(db, userId, since);
  const { after, paging: sent } = cursor;
  const { latest: seen } = head;
  const window = { userId, after, upTo: sent?.upTo ?? seen.revision, sent };
  const kinds = RECORD_KINDS.slice(sent && RECORD_KINDS.indexOf(sent.kind)).filter(
    (kind) => (head.kindRevisions[kind] ?? 0) > after,
  );

  const changes: SyncedRecord[] = [];
  let remaining = 0;
  for (const kind of kinds) {
    const found = await findInWindow(db, kind, window, limit - changes.length);
    changes.push(...found);
    if (changes.length === limit)
      remaining += (await countInWindow(db, kind, window)) - found.length;
  }

  const last = changes.at(-1);
  const next: Cursor =
    last && remaining > 0
      ? { seen, after, paging: pagingAfter(last, window.upTo) }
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
  const { head, cursor, reset } = await standingOf(db, user.id, query.since);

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
