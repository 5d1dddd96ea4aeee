import type { RecordKind } from '../record/record.kinds';
import type { SyncedRecord } from './sync.types';

export type Ledger = ReturnType<typeof openLedger>;

/** The records that one push works on, and which of them it has changed. */
export function openLedger(held: readonly SyncedRecord[]) {
  const byKind = new Map<RecordKind, Map<string, SyncedRecord>>();
  const untouched = new Set<unknown>(held);

  function recordsOf<Kind extends RecordKind>(kind: Kind) {
    const records = byKind.get(kind) ?? new Map();
    byKind.set(kind, records);
    return records as Map<string, SyncedRecord<Kind>>;
  }

  function put(synced: SyncedRecord): void {
    recordsOf(synced.kind).set(synced.record.id, synced);
  }

  held.forEach(put);
  return {
    put,
    find: <Kind extends RecordKind>(kind: Kind, id: string) => recordsOf(kind).get(id),
    live: <Kind extends RecordKind>(kind: Kind) =>
      [...recordsOf(kind).values()].filter(({ record }) => !record.deleted),
    changed: () =>
      [...byKind.values()].flatMap((records) =>
        [...records.values()].filter((each) => !untouched.has(each)),
      ),
  };
}
