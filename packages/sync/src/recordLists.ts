import {
  compareText,
  newestFirst,
  RECORD_KINDS,
  type KindedRecord,
  type RecordKind,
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

/** The entries of each record, in their order, by `recordKey`. */
export function groupByRecord<Entry extends KindedRecord>(entries: readonly Entry[]) {
  const groups = new Map<string, [Entry, ...Entry[]]>();
  for (const entry of entries) {
    const group = groups.get(recordKey(entry));
    if (group) group.push(entry);
    else groups.set(recordKey(entry), [entry]);
  }
  return groups;
}

/** Looks up any record but a flight, and the flights with these ids, without indexing a career. */
export function finderOf<Entry extends KindedRecord>(
  entries: readonly Entry[],
  flightIds: Iterable<string | undefined> = [],
) {
  const wanted = new Set(flightIds);
  const index = lastByRecord(
    entries.filter(({ kind, record }) => kind !== 'flight' || wanted.has(record.id)),
  );
  return (kind: RecordKind, id: string) => index.get(`${kind}/${id}`);
}

/** Kinds that only a newer version knows come last. */
export function byKind(a: KindedRecord, b: KindedRecord): number {
  const placeOf = ({ kind }: KindedRecord) =>
    RECORD_KINDS.includes(kind) ? RECORD_KINDS.indexOf(kind) : RECORD_KINDS.length;
  return placeOf(a) - placeOf(b) || compareText(a.kind, b.kind);
}

/** What flights point to, then flights from the newest: the order that a screen needs them in. */
function storedOrder(a: KindedRecord, b: KindedRecord): number {
  if (a.kind === 'flight' && b.kind === 'flight') return newestFirst(a.record, b.record);
  return byKind(a, b) || compareText(a.record.id, b.record.id);
}

/** Puts `news` in their places among `held`, instead of any earlier versions, in one pass. */
export function mergeRecords<Entry extends KindedRecord>(
  held: readonly Entry[],
  news: readonly Entry[],
): readonly Entry[] {
  if (news.length === 0) return held;
  const latest = lastByRecord(news);
  const ids = new Set(news.map(({ record }) => record.id));
  const waiting = [...latest.values()].sort(storedOrder);

  const merged: Entry[] = [];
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
