import {
  changedParts,
  copyParts,
  isRestorable,
  repointRecord,
  type Conflict,
  type FindRecord,
  type SyncedRecord,
} from '@rotorbook/domain';

import { planSave, type Edit, type SaveContext, type SavePlan } from './edits';
import { asWritten } from './shownRecords';
import type { NewChange } from './storage/outboxFormat';

/** A conflict that the pilot has yet to review, as the two records that they can choose from. */
export type OpenConflict = Pick<Conflict, 'id' | 'madeAt'> & {
  kept: SyncedRecord;
  other: SyncedRecord;
};

export const isOverDeletion = ({ kept, other }: OpenConflict) =>
  kept.record.deleted !== other.record.deleted || kept.mergedInto !== other.mergedInto;

/** Those over a deleted record's fields wait for its restoring, and those over unknown fields for an update. */
function isWorthShowing(conflict: OpenConflict): boolean {
  const { kept, other } = conflict;
  if (isOverDeletion(conflict)) return isRestorable(kept);
  const isGone = kept.record.deleted && !kept.mergedInto;
  return !isGone && changedParts(kept.kind, kept.record, other.record).length > 0;
}

export function openConflicts(
  contested: readonly SyncedRecord[],
  find: FindRecord,
): OpenConflict[] {
  const versionOf = (entry: SyncedRecord, parts: string[], lost: Conflict['lost']) => {
    const onto = { ...asWritten(entry), mergedInto: entry.mergedInto };
    const { mergedInto, ...record } = copyParts(entry.kind, parts, { from: lost, onto });
    return repointRecord({ kind: entry.kind, record, mergedInto } as SyncedRecord, find);
  };
  return contested
    .flatMap((entry) =>
      (entry.conflicts ?? []).map(({ id, madeAt, parts, lost }) => ({
        id,
        madeAt,
        kept: versionOf(entry, [], {}),
        other: versionOf(entry, parts, lost),
      })),
    )
    .filter(isWorthShowing);
}

function editTakingOther(conflict: OpenConflict): Edit {
  const { kind, record, mergedInto } = conflict.other;
  const life = isOverDeletion(conflict) && { deleted: record.deleted, mergedInto };
  return { kind, fields: record, seen: conflict.kept.record, ...life } as Edit;
}

export function planReview(
  conflicts: readonly OpenConflict[],
  choice: 'kept' | 'other',
  context: SaveContext,
): SavePlan {
  const plan = planSave(choice === 'other' ? conflicts.map(editTakingOther) : [], context);
  const dismissals = conflicts.map(
    ({ id, kept: { kind, record } }) => ({ kind, record, dismissed: [id] }) as NewChange,
  );
  return { ...plan, changes: [...dismissals, ...plan.changes] };
}
