import { findAlreadyLogged, type Flight, type FlightFields } from '@rotorbook/domain';

import { haptic } from '@/services/haptics';
import { confirm } from '@/store/confirmStore';
import { saveRecord } from '@/store/logbookActions';
import { useLogbook } from '@/store/logbookStore';
import { showToast } from '@/store/toastStore';

import { describeFlight } from './describeFlight';

function confirmSecond(logged: Flight): Promise<boolean> {
  haptic('warning');
  return confirm({
    title: 'Already logged?',
    message: `Your logbook has ${describeFlight(logged)}.`,
    confirmLabel: 'Save anyway',
    cancelLabel: 'Keep editing',
  });
}

/** Resolves to false when the flight looked already logged and the aviator held it back. */
export async function saveFlight(
  flight: FlightFields & { id: string },
  editing?: Flight,
): Promise<boolean> {
  const logged = findAlreadyLogged(flight, useLogbook.getState().flights, editing);
  if (logged && !(await confirmSecond(logged))) return false;
  await saveRecord('flight', flight);
  haptic('success');
  showToast('Flight saved');
  return true;
}
