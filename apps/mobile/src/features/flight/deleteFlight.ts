import type { Flight } from '@rotorbook/domain';

import { haptic } from '@/services/haptics';
import { confirm } from '@/store/confirmStore';
import type { Edit } from '@/store/logbookActions';
import { saveWithUndo } from '@/store/saveWithUndo';
import { toastFailure } from '@/store/toastStore';

import { describeFlight } from './describeFlight';

/** Asks, deletes, then offers Undo. Resolves to whether the flight is gone. */
export async function deleteFlight(flight: Flight): Promise<boolean> {
  haptic('warning');
  const confirmed = await confirm({
    title: 'Delete this flight?',
    message: `${describeFlight(flight)} will leave your totals and currency.`,
    confirmLabel: 'Delete flight',
    destructive: true,
  });
  if (!confirmed) return false;

  const kept: Edit = { kind: 'flight', fields: flight };
  const deletion = saveWithUndo('Flight deleted', [{ ...kept, deleted: true }], [kept]);
  return (await deletion.then(() => true, toastFailure)) ?? false;
}
