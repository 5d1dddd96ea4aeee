import type { BroughtForward, BroughtForwardFields } from '@rotorbook/domain';

import { saveRecords, type Edit } from '@/store/logbookActions';
import { useLogbook } from '@/store/logbookStore';
import { saveWithUndo } from '@/store/saveWithUndo';

/** Removes an entry's twins from other devices too, or one of them would take its place. */
function removalsOf(aircraftIds: (string | undefined)[], keptId?: string): Edit[] {
  return useLogbook
    .getState()
    .broughtForward.filter((entry) => aircraftIds.includes(entry.aircraftId) && entry.id !== keptId)
    .map((fields) => ({ kind: 'brought_forward', fields, deleted: true }));
}

export async function saveEntry(
  fields: BroughtForwardFields,
  editing?: BroughtForward,
): Promise<void> {
  await saveRecords([
    ...removalsOf([fields.aircraftId, editing?.aircraftId], editing?.id),
    { kind: 'brought_forward', fields: { ...fields, id: editing?.id } },
  ]);
}

export function removeEntry(entry: BroughtForward): Promise<void> {
  const undo: Edit = { kind: 'brought_forward', fields: entry };
  return saveWithUndo('Totals removed', removalsOf([entry.aircraftId]), [undo]);
}
