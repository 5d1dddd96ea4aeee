import { idAfterMerges, type FindRecord } from './references.service';
import type { SyncedRecord } from './sync.types';
import { writtenFields } from './writes.service';

// A merge of aircraft replaces their hours brought forward with one sum, which also holds the older
// flights of both. The sum is right only while that merge stands.

type Entry = SyncedRecord<'brought_forward'>;

type Parting = {
  kind: 'aircraft' | 'brought_forward';
  id: string;
  deleted: boolean;
  mergedInto?: string;
};

/** The aircraft that went, and the one that stayed. */
const pairOf = (sum: Entry) =>
  [String(sum.record.joinedAircraftId), String(writtenFields(sum).aircraftId)] as const;

const restored = (kind: Parting['kind'], id: string): Parting => ({ kind, id, deleted: false });

/**
 * Puts the old entries back in place of each sum whose aircraft are separate again, and undoes any
 * later merge that took in such a sum. Of two merges that share an aircraft and were made apart,
 * neither sum holds all the hours, so the earlier is undone.
 */
export function partJoinedHours(entries: readonly Entry[], find: FindRecord): Parting[] {
  const sums = entries.filter(({ record }) => find('aircraft', record.joinedAircraftId ?? ''));
  const present = (id: string) => idAfterMerges('aircraft', id, find);
  const replacedBy = (sum: Entry) => entries.filter((each) => each.mergedInto === sum.record.id);
  const isInUse = (sum: Entry) => !sum.record.deleted || replacedBy(sum).length > 0;

  const isParted = (sum: Entry) => new Set(pairOf(sum).map(present)).size > 1;
  const overlaps = (sum: Entry, later: Entry) =>
    !sum.record.deleted &&
    !later.record.deleted &&
    later.record.updatedAt > sum.record.updatedAt &&
    pairOf(later).every((id) => present(id) === present(pairOf(sum)[1])) &&
    pairOf(later).some((id) => !pairOf(sum).includes(id));
  const isWrong = (sum: Entry): boolean =>
    sums.includes(sum) &&
    isInUse(sum) &&
    (isParted(sum) || sums.some((later) => overlaps(sum, later)) || replacedBy(sum).some(isWrong));

  function restore(entry: Entry): Parting[] {
    if (sums.includes(entry) && !isInUse(entry)) return [];
    if (!isWrong(entry)) return [restored(entry.kind, entry.record.id)];
    const replaced = replacedBy(entry).flatMap(restore);
    return isParted(entry) ? replaced : [...replaced, restored('aircraft', pairOf(entry)[0])];
  }

  return sums
    .filter((sum) => !sum.mergedInto && isWrong(sum))
    .flatMap((sum) => {
      const back = restore(sum);
      const mergedInto = back.find(({ kind }) => kind === sum.kind)?.id;
      return [...back, { kind: sum.kind, id: sum.record.id, deleted: true, mergedInto }];
    });
}
