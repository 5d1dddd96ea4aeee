import type { KindedRecord } from '../record/record.kinds';
import { conflictsOver, withConflicts } from './conflict.service';
import { partJoinedHours } from './joinedHours.service';
import { idAfterMerges, referencesOf } from './references.service';
import type { StoredRecord } from './sync.types';
import type { WorkingSet } from './workingSet.service';
import { lastWriteOf, LIFE_PARTS, nextVersion, writtenFields } from './writes.service';

const LIVE = { deleted: false, mergedInto: undefined };

const mergedAt = (stored: StoredRecord) => lastWriteOf(stored, 'mergedInto')[0];

const unmerged = (stored: StoredRecord) =>
  nextVersion(stored, { ...writtenFields(stored), ...LIVE });

/** Two devices can merge one pair in opposite ways. The later merge stands, and the pilot is told. */
export function undoOppositeMerge(merged: StoredRecord, workingSet: WorkingSet): void {
  const target = merged.mergedInto && workingSet.find(merged.kind, merged.mergedInto);
  if (!target || target.mergedInto !== merged.record.id) return;

  const [earlier, later] =
    mergedAt(target) <= mergedAt(merged) ? [target, merged] : [merged, target];
  workingSet.put(unmerged(earlier));
  // What was merged along with an aircraft or tag is no separate choice.
  if (later.kind !== 'aircraft' && later.kind !== 'tag') return;
  const told = conflictsOver(later.kind, LIFE_PARTS, LIVE, () => mergedAt(earlier));
  workingSet.put(withConflicts(later, [...(later.conflicts ?? []), ...told]));
}

/** For a merge of aircraft that was refused, lost to another, or was undone with a bare edit. */
export function restorePartedHours(workingSet: WorkingSet): void {
  const partings = partJoinedHours(workingSet.all('brought_forward'), workingSet.find);
  for (const { kind, id, deleted, mergedInto } of partings) {
    const stored = workingSet.find(kind, id);
    if (!stored) continue;
    const before = writtenFields(stored);
    const next = nextVersion(stored, { ...before, deleted, mergedInto });
    const told =
      kind === 'aircraft' ? conflictsOver(kind, LIFE_PARTS, before, () => mergedAt(stored)) : [];
    workingSet.put(withConflicts(next, [...(stored.conflicts ?? []), ...told]));
  }
}

/**
 * A requirement is merged along with its aircraft or tag. Where that merge has failed or been undone,
 * the requirement comes back, or a currency would go untracked.
 */
export function restoreUncoveredRequirements(workingSet: WorkingSet, before: WorkingSet): void {
  const namedBy = (stored: StoredRecord) =>
    referencesOf({ ...stored, record: writtenFields(stored) } as KindedRecord);

  for (const merged of workingSet.all('requirement')) {
    const survivor = merged.mergedInto && workingSet.find('requirement', merged.mergedInto);
    if (!survivor) continue;
    const isMergedNow = !before.find('requirement', merged.record.id)?.mergedInto;
    const isUncovered = (['aircraft', 'tag'] as const).some((kind) => {
      const present = (id: string) => idAfterMerges(kind, id, workingSet.find);
      const covered = namedBy(survivor)[kind].map(present);
      const isBack = (id: string) => before.find(kind, id)?.mergedInto && present(id) === id;
      return namedBy(merged)[kind].some(
        (id) => (isMergedNow || isBack(id)) && !covered.includes(present(id)),
      );
    });
    if (isUncovered) workingSet.put(unmerged(merged));
  }
}
