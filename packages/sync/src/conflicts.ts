import {
  changedParts,
  copyParts,
  isRestorable,
  repointRecord,
  sameValue,
  type Conflict,
  type FindRecord,
  type SyncedRecord,
} from '@rotorbook/domain';

import { asWritten } from './shownRecords';

/** A conflict that the pilot has yet to review, as the two records that they can choose from. */
export type OpenConflict = {
  /** Of every edit that lost this value. */
  ids: string[];
  madeAt: string;
  kept: SyncedRecord;
  other: SyncedRecord;
};

export const isOverDeletion = ({ kept, other }: OpenConflict) =>
  kept.record.deleted !== other.record.deleted || kept.mergedInto !== other.mergedInto;

/** Those over a deleted record's fields wait for its restoring, and those over unknown fields for an update. */
function isWorthShowing(conflict: OpenConflict): boolean {
  const { kept, other } = conflict;
  // What was merged along with an aircraft or tag on both devices is no separate choice.
  if (kept.mergedInto && other.mergedInto && isOverDeletion(conflict)) return kept.kind === 'tag';
  if (isOverDeletion(conflict)) return isRestorable(kept);
  const isGone = kept.record.deleted && !kept.mergedInto;
  return !isGone && changedParts(kept.kind, kept.record, other.record).length > 0;
}

/** Deleting it or merging it elsewhere would move hours, so all that is offered is to part it again. */
const isMergedAircraft = ({ kind, mergedInto }: SyncedRecord) =>
  kind === 'aircraft' && !!mergedInto;
const SEPARATE = { deleted: false, mergedInto: undefined };

function oncePerValue(conflicts: readonly Conflict[]) {
  return conflicts.flatMap((conflict) => {
    const same = conflicts.filter(({ parts, lost }) =>
      sameValue([parts, lost], [conflict.parts, conflict.lost]),
    );
    return same.at(-1) === conflict ? { ...conflict, ids: same.map(({ id }) => id) } : [];
  });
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
      oncePerValue(entry.conflicts ?? []).map(({ ids, madeAt, parts, lost }) => ({
        ids,
        madeAt,
        kept: versionOf(entry, [], {}),
        other: versionOf(entry, parts, { ...lost, ...(isMergedAircraft(entry) && SEPARATE) }),
      })),
    )
    .filter(isWorthShowing);
}
