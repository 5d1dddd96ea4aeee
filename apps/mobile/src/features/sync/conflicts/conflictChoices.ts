import {
  compareText,
  describeDifferences,
  sortieKey,
  type FieldDifference,
  type SyncedRecord,
} from '@rotorbook/domain';
import { isOverDeletion, recordKey, type OpenConflict } from '@rotorbook/sync';

import type { NameOf } from '../syncWords';

/** One choice for the pilot. The parts of a sortie that differ in the same way make one. */
export type ConflictChoice = {
  key: string;
  conflicts: [OpenConflict, ...OpenConflict[]];
  summary: string;
  differences: FieldDifference[];
};

const PARTING = 'If you separate them, each aircraft gets back its own hours.';

function describeConflict(conflict: OpenConflict, nameOf: NameOf) {
  const { kept, other } = conflict;
  if (!isOverDeletion(conflict)) {
    const differences = describeDifferences(kept.kind, [kept.record, other.record], nameOf);
    return { summary: 'Changed on two devices.', differences };
  }
  const isMerge = Boolean(kept.mergedInto ?? other.mergedInto);
  const fateOf = ({ kind, record, mergedInto }: SyncedRecord) => {
    if (!record.deleted) return isMerge ? 'Separate' : 'Edited, not deleted';
    if (!mergedInto) return 'Deleted';
    const isNamed = kind === 'aircraft' || kind === 'tag';
    return isNamed ? `Merged into ${nameOf(mergedInto)}` : 'Merged, without the change';
  };
  const differences: FieldDifference[] = [{ label: '', values: [fateOf(kept), fateOf(other)] }];
  const summary = `${isMerge ? 'Merged' : 'Deleted'} on one device and changed on another.`;
  const movesHours = kept.mergedInto && ['aircraft', 'brought_forward'].includes(kept.kind);
  return { summary: movesHours ? `${summary} ${PARTING}` : summary, differences };
}

/** The latest first. */
export function conflictChoices(all: readonly OpenConflict[], nameOf: NameOf): ConflictChoice[] {
  const choices = new Map<string, ConflictChoice>();
  for (const conflict of [...all].sort((a, b) => compareText(b.madeAt, a.madeAt))) {
    const { kept } = conflict;
    const words = describeConflict(conflict, nameOf);
    const subject = (kept.kind === 'flight' && sortieKey(kept.record)) || recordKey(kept);
    const key = JSON.stringify([subject, words.differences]);
    const same = choices.get(key);
    if (same) same.conflicts.push(conflict);
    else choices.set(key, { key, conflicts: [conflict], ...words });
  }
  return [...choices.values()];
}
