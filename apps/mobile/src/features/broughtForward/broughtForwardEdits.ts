import type { BroughtForward, BroughtForwardFields } from '@rotorbook/domain';

import type { Edit } from '@/store/logbookActions';
import { useLogbook } from '@/store/logbookStore';
import { saveWithUndo } from '@/store/saveWithUndo';

/** Removes an entry's twins from other devices too, or one of them would take its place. */
function removalsOf(aircraftIds: (string | undefined)[], keptId?: string): Edit[] {
  return useLogbook
    .getState()
    .broughtForward.filter((entry) => aircraftIds.includes(entry.aircraftId) && entry.id !== keptId)
    .map((fields) => ({ kind: 'brought_forward', fields, deleted: true }));
}

export function entryEdits(
  fields: BroughtForwardFields & { id: string },
  editing?: BroughtForward,
): Edit[] {
  return [
    ...removalsOf([fields.aircraftId, editing?.aircraftId], fields.id),
    { kind: 'brought_forward', fields },
  ];
}

export async function removeEntry(entry: BroughtForward): Promise<void> {
  await saveWithUndo('Totals removed', removalsOf([entry.aircraftId]));
}
