import type { Sortie } from '@rotorbook/domain';

import { haptic } from '@/services/haptics';
import { confirm } from '@/store/confirmStore';
import type { Edit } from '@/store/logbookActions';
import { saveWithUndo } from '@/store/saveWithUndo';
import { toastFailure } from '@/store/toastStore';

import { describeFlight } from './describeFlight';

/** Asks, deletes every part, then offers Undo. Resolves to whether the flight is gone. */
export async function deleteFlight(sortie: Sortie): Promise<boolean> {
  haptic('warning');
  const confirmed = await confirm({
    title: 'Delete this flight?',
    message: `${describeFlight(sortie)} will leave your totals and currency.`,
    confirmLabel: 'Delete flight',
    destructive: true,
  });
  if (!confirmed) return false;

  const edits = sortie.map(({ id }): Edit => ({ kind: 'flight', fields: { id }, deleted: true }));
  const deletion = saveWithUndo('Flight deleted', edits);
  return (await deletion.then(() => true, toastFailure)) ?? false;
}
