import type { RecordKind } from '../record/record.kinds';
import type { StoredRecord } from './sync.types';

export type WorkingSet = ReturnType<typeof openWorkingSet>;

/** The records that one push works on, and which of them it has changed. */
export function openWorkingSet(held: readonly StoredRecord[]) {
  const byKind = new Map<RecordKind, Map<string, StoredRecord>>();
  const untouched = new Set<unknown>(held);
  let count = 0;

  function recordsOf<Kind extends RecordKind>(kind: Kind) {
    const records = byKind.get(kind) ?? new Map();
    byKind.set(kind, records);
    return records as Map<string, StoredRecord<Kind>>;
  }

  const all = <Kind extends RecordKind>(kind: Kind) => [...recordsOf(kind).values()];

  function put(stored: StoredRecord): void {
    const records = recordsOf(stored.kind);
    if (!records.has(stored.record.id)) count++;
    records.set(stored.record.id, stored);
  }

  held.forEach(put);
  const heldCount = count;
  return {
    put,
    find: <Kind extends RecordKind>(kind: Kind, id: string) => recordsOf(kind).get(id),
    all,
    live: <Kind extends RecordKind>(kind: Kind) =>
      all(kind).filter(({ record }) => !record.deleted),
    added: () => count - heldCount,
    changed: () =>
      [...byKind.values()].flatMap((records) =>
        [...records.values()].filter((each) => !untouched.has(each)),
      ),
  };
}
