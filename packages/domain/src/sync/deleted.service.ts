import { sortieKey } from '../flight/sortie.service';
import type { KindedRecord } from '../record/record.kinds';
import { compareText } from '../text/text.service';

export const RESTORABLE_DAYS = 30;

/** The parts of a sortie that went in one save can reach the server in two pushes. */
const SAME_DELETE_MS = 2000;

/** One record, or the parts of a sortie that were deleted together. */
export type DeletedItem = { deletedAt: string; records: [KindedRecord, ...KindedRecord[]] };

/** A unit's requirement is the unit's to bring back. */
export const isRestorable = ({ kind, record }: KindedRecord) =>
  kind !== 'requirement' || !record.issuedBy;

const dayFlown = ({ kind, record }: KindedRecord) => (kind === 'flight' ? record.date : '');

/**
 * What was deleted since a moment, the latest first. A part that was taken out of a sortie earlier
 * is an item of its own, so that restoring the sortie does not bring back its hours.
 */
export function deletedSince(tombstones: readonly KindedRecord[], since: string): DeletedItem[] {
  const latestFirst = tombstones
    .filter((each) => each.record.updatedAt >= since && isRestorable(each))
    .sort(
      (a, b) =>
        compareText(b.record.updatedAt, a.record.updatedAt) ||
        compareText(dayFlown(b), dayFlown(a)),
    );

  const items: DeletedItem[] = [];
  const sorties = new Map<string | null, DeletedItem>();
  for (const each of latestFirst) {
    const deletedAt = each.record.updatedAt;
    const key = each.kind === 'flight' ? sortieKey(each.record) : null;
    const sortie = key && sorties.get(key);
    if (sortie && Date.parse(sortie.deletedAt) - Date.parse(deletedAt) < SAME_DELETE_MS) {
      sortie.records.unshift(each);
      continue;
    }
    const item: DeletedItem = { deletedAt, records: [each] };
    sorties.set(key, item);
    items.push(item);
  }
  return items;
}
