import { idAfterMerges, planMerge, type SyncedRecord } from '@rotorbook/domain';

import { isOverDeletion, type OpenConflict } from './conflicts';
import { planSave, type Edit, type SaveContext, type SavePlan } from './edits';
import { logbookOf } from './logbookView';
import { mergeEdits } from './merge';
import { finderOf } from './recordLists';
import type { NewChange } from './storage/outboxFormat';

function mergeOfAircraft(fromId: string, intoId: string, { current, newId }: SaveContext): Edit[] {
  const logbook = logbookOf(current);
  const id = idAfterMerges('aircraft', intoId, finderOf(current));
  if (id === fromId) return [];
  const plan = planMerge(logbook, 'aircraft', { id: fromId, name: '' }, { id, name: '' });
  return mergeEdits('aircraft', plan, newId());
}

/** Hours brought forward that a merge took into a sum can leave it only with their aircraft. */
function partingOfAircraft({ mergedInto }: SyncedRecord, { current }: SaveContext): Edit[] {
  return current.flatMap(({ kind, record }) => {
    const id = kind === 'brought_forward' && record.id === mergedInto && record.joinedAircraftId;
    return id ? { kind: 'aircraft', fields: { id } } : [];
  });
}

function editsTakingOther(conflict: OpenConflict, context: SaveContext): Edit[] {
  const { kept, other } = conflict;
  const edit = { kind: other.kind, fields: other.record, seen: kept.record } as Edit;
  if (!isOverDeletion(conflict)) return [edit];
  if (other.kind === 'aircraft' && other.mergedInto) {
    return mergeOfAircraft(other.record.id, other.mergedInto, context);
  }
  const life = { deleted: other.record.deleted, mergedInto: other.mergedInto };
  return [...partingOfAircraft(kept, context), { ...edit, ...life }];
}

export function planReview(
  conflicts: readonly OpenConflict[],
  choice: 'kept' | 'other',
  context: SaveContext,
): SavePlan {
  const taken = choice === 'other' ? conflicts : [];
  const edits = taken.flatMap((conflict) => editsTakingOther(conflict, context));
  const plan = planSave(edits, context);
  const dismissals = conflicts.map(
    ({ ids, kept: { kind, record } }) => ({ kind, record, dismissed: ids }) as NewChange,
  );
  return { ...plan, changes: [...dismissals, ...plan.changes] };
}
