import type { Fields, KindedRecord, RecordKind } from '../record/record.kinds';
import { pickFields, sameValue } from '../record/values.service';
import type { SyncedRecord } from './sync.types';

export type FindRecord = (kind: RecordKind, id: string) => SyncedRecord | undefined;

/** The id that stands for this one after every merge, or `stopAt` if the merges lead through it. */
export function idAfterMerges(
  kind: RecordKind,
  id: string,
  find: FindRecord,
  stopAt?: string,
): string {
  const passed = [id];
  let survivor = id;
  while (survivor !== stopAt) {
    const next = find(kind, survivor)?.mergedInto;
    // A device that has not pulled yet can hold merges that form a ring.
    if (!next || passed.includes(next)) break;
    passed.push(next);
    survivor = next;
  }
  return survivor;
}

export function referencesOf(kinded: KindedRecord): Record<'aircraft' | 'tag', readonly string[]> {
  const { kind, record } = kinded;
  switch (kind) {
    case 'flight': {
      const counted = record.tagCounts.map(({ tagId }) => tagId);
      return { aircraft: [record.aircraftId], tag: record.tagIds.concat(counted) };
    }
    case 'brought_forward':
      return { aircraft: [record.aircraftId], tag: [] };
    case 'requirement':
      return { aircraft: record.aircraftIds, tag: record.tagId ? [record.tagId] : [] };
    case 'aircraft':
      return { aircraft: record.simulatesId ? [record.simulatesId] : [], tag: [] };
    default:
      return { aircraft: [], tag: [] };
  }
}

function referencesAfterMerges({ kind, record }: KindedRecord, find: FindRecord): Fields {
  const aircraft = (id: string) => idAfterMerges('aircraft', id, find);
  const tag = (id: string) => idAfterMerges('tag', id, find);
  const isLiveTag = (id: string) => !find('tag', id)?.record.deleted;
  switch (kind) {
    case 'flight':
      return {
        aircraftId: aircraft(record.aircraftId),
        tagIds: [...new Set(record.tagIds.map(tag))].filter(isLiveTag),
        tagCounts: record.tagCounts
          .map((count) => ({ ...count, tagId: tag(count.tagId) }))
          .filter(({ tagId }) => isLiveTag(tagId)),
      };
    case 'brought_forward':
      return { aircraftId: aircraft(record.aircraftId) };
    case 'requirement':
      return {
        aircraftIds: [...new Set(record.aircraftIds.map(aircraft))],
        tagId: record.tagId && tag(record.tagId),
      };
    case 'aircraft':
      return { simulatesId: record.simulatesId && aircraft(record.simulatesId) };
    default:
      return {};
  }
}

/**
 * Points a record at the aircraft and tags that took the place of merged ones, and takes deleted
 * tags off a flight. It starts from what was written, so it also undoes both once they are restored.
 * A requirement keeps a deleted tag or aircraft, since without it the requirement would widen.
 * Gives the same object where there is nothing to do.
 */
export function repointRecord<Entry extends SyncedRecord>(entry: Entry, find: FindRecord): Entry {
  if (!entry.asWritten) {
    const named = referencesOf(entry);
    const namesTombstone = (of: keyof typeof named) =>
      named[of].some((id) => find(of, id)?.mergedInto ?? find(of, id)?.record.deleted);
    if (!namesTombstone('aircraft') && !namesTombstone('tag')) return entry;
  }
  const written: Fields = { ...entry.record, ...entry.asWritten };
  const moved = referencesAfterMerges({ ...entry, record: written } as Entry, find);
  const differing = Object.keys(moved).filter((name) => !sameValue(moved[name], written[name]));
  const asWritten = differing.length > 0 ? pickFields(written, differing) : undefined;
  const record = { ...written, ...moved };
  return sameValue([record, asWritten], [entry.record, entry.asWritten])
    ? entry
    : { ...entry, record, asWritten };
}
