import type { KindedRecord } from '../record/record.kinds';
import type { SyncedRecord } from './sync.types';

export type NamedKind = 'aircraft' | 'tag';

type FindNamed = (kind: NamedKind, id: string) => SyncedRecord | undefined;

/** The id that stands for this one after every merge. */
export function idAfterMerges(kind: NamedKind, id: string, find: FindNamed): string {
  const passed = [id];
  let survivor = id;
  // A device halfway through a pull can hold merges that form a ring.
  for (let next; (next = find(kind, survivor)?.mergedInto) && !passed.includes(next);) {
    passed.push(next);
    survivor = next;
  }
  return survivor;
}

export function referencesOf(kinded: KindedRecord): Record<NamedKind, readonly string[]> {
  const { kind, record } = kinded;
  switch (kind) {
    case 'flight':
      return { aircraft: [record.aircraftId], tag: record.tagIds };
    case 'brought_forward':
      return { aircraft: [record.aircraftId], tag: [] };
    case 'requirement':
      return { aircraft: record.aircraftIds, tag: record.tagId ? [record.tagId] : [] };
    default:
      return { aircraft: [], tag: [] };
  }
}

/**
 * Points a record at the aircraft and tags that took the place of merged ones, and takes deleted
 * tags off a flight. A requirement keeps a deleted tag or aircraft, since without it the requirement would widen.
 * Gives the same object where there is nothing to do.
 */
export function repointRecord(kinded: KindedRecord, find: FindNamed): KindedRecord {
  const { kind, record } = kinded;
  const named = referencesOf(kinded);
  const isDropped = (id: string) => kind === 'flight' && find('tag', id)?.record.deleted;
  const isMerged = (of: NamedKind) => named[of].some((id) => find(of, id)?.mergedInto);
  if (!isMerged('aircraft') && !isMerged('tag') && !named.tag.some(isDropped)) return kinded;

  const survivors = (of: NamedKind) => [
    ...new Set(named[of].map((id) => idAfterMerges(of, id, find))),
  ];
  if (kind === 'requirement') {
    const [tagId = null] = survivors('tag');
    return { kind, record: { ...record, aircraftIds: survivors('aircraft'), tagId } };
  }
  if (kind !== 'flight' && kind !== 'brought_forward') return kinded;

  const aircraftId = idAfterMerges('aircraft', record.aircraftId, find);
  if (kind === 'brought_forward') return { kind, record: { ...record, aircraftId } };
  const tagIds = survivors('tag').filter((id) => !isDropped(id));
  return { kind, record: { ...record, aircraftId, tagIds } };
}
