import {
  compareText,
  newestFirst,
  RECORD_KINDS,
  type KindedRecord,
  type RecordKind,
  type SyncedRecord,
} from '@rotorbook/domain';

export function recordKey({ kind, record }: { kind: RecordKind; record: { id: string } }): string {
  return `${kind}/${record.id}`;
}

/** The last of `entries` for each record, by `recordKey`. */
export function lastByRecord<Entry extends KindedRecord>(
  entries: readonly Entry[],
): Map<string, Entry> {
  return new Map(entries.map((entry) => [recordKey(entry), entry]));
}

export function byKind(a: KindedRecord, b: KindedRecord): number {
  return RECORD_KINDS.indexOf(a.kind) - RECORD_KINDS.indexOf(b.kind);
}

/** What flights point to, then flights from the newest: the order that a screen needs them in. */
function storedOrder(a: KindedRecord, b: KindedRecord): number {
  if (a.kind === 'flight' && b.kind === 'flight') return newestFirst(a.record, b.record);
  return byKind(a, b) || compareText(a.record.id, b.record.id);
}

/** Puts `news` in their places among `held`, instead of any earlier versions, in one pass. */
export function mergeRecords(
  held: readonly SyncedRecord[],
  news: readonly SyncedRecord[],
): readonly SyncedRecord[] {
  if (news.length === 0) return held;
  const latest = lastByRecord(news);
  const ids = new Set(news.map(({ record }) => record.id));
  const waiting = [...latest.values()].sort(storedOrder);

  const merged: SyncedRecord[] = [];
  let placed = 0;
  for (const entry of held) {
    if (ids.has(entry.record.id) && latest.has(recordKey(entry))) continue;
    for (let next = waiting[placed]; next && storedOrder(next, entry) < 0;) {
      merged.push(next);
      next = waiting[++placed];
    }
    merged.push(entry);
  }
  return merged.concat(waiting.slice(placed));
}

/** `previous` itself when nothing differs, so that what was memoised on it still holds. */
export function keepIfSame<Item>(previous: readonly Item[], next: readonly Item[]) {
  const same = previous.length === next.length && next.every((item, at) => item === previous[at]);
  return same ? previous : next;
}
