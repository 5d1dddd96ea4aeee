import {
  PULL_PAGE_SIZE,
  settlePush,
  type PullReply,
  type PushReply,
  type SentPush,
  type SettledChange,
  type StoredRecord,
} from '@rotorbook/domain';
import { recordKey } from '@rotorbook/sync';

/** One account's records in the order they were last written. A cursor is `epoch.revision`. */
export type MemoryLogbook = {
  epoch: string;
  rows: { revision: number; entry: StoredRecord }[];
  history: SettledChange[];
};

export function writeRecords(logbook: MemoryLogbook, entries: readonly StoredRecord[]): void {
  const next = (logbook.rows.at(-1)?.revision ?? 0) + 1;
  const written = new Set(entries.map(recordKey));
  logbook.rows = [
    ...logbook.rows.filter((row) => !written.has(recordKey(row.entry))),
    ...entries.map((entry, index) => ({ revision: next + index, entry })),
  ];
}

function readCursor({ epoch }: MemoryLogbook, since: string | null | undefined) {
  const known = since?.startsWith(`${epoch}.`) ? Number(since.slice(epoch.length + 1)) : null;
  return { revision: known ?? 0, reset: Boolean(since) && known === null };
}

export function pullFrom(
  logbook: MemoryLogbook,
  { since, limit = PULL_PAGE_SIZE }: { since?: string | null; limit?: number },
): PullReply {
  const { revision, reset } = readCursor(logbook, since);
  const waiting = logbook.rows.filter((row) => row.revision > revision);
  const page = waiting.slice(0, limit);
  return {
    cursor: `${logbook.epoch}.${page.at(-1)?.revision ?? revision}`,
    hasMore: waiting.length > page.length,
    changes: page.map(({ entry: { writes, ...synced } }) => synced),
    remaining: waiting.length - page.length,
    reset,
  };
}

export function pushTo(logbook: MemoryLogbook, request: SentPush, sessionId: string): PushReply {
  const { revision, reset } = readCursor(logbook, request.since);
  const cursor = request.since ?? `${logbook.epoch}.${revision}`;
  if (reset) return { results: [], cursor, reset };

  const { results, writes, settled } = settlePush(request, {
    held: logbook.rows.map((row) => row.entry),
    history: logbook.history,
    recordCount: logbook.rows.length,
    now: new Date(),
    timeZone: 'UTC',
    sessionId,
  });
  writeRecords(logbook, writes);
  logbook.history.push(...settled);
  return { results, cursor, reset };
}
