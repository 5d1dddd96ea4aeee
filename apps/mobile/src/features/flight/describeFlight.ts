import { type Flight, formatDay, formatHours, totalTenths } from '@rotorbook/domain';

import { useLogbook } from '@/store/logbookStore';

/** `2.3 h as PC in UH-60M 1320624 on 6 Jan 2027`. */
export function describeFlight({
  tenths,
  dutyPosition,
  aircraftId,
  tailNumber,
  date,
}: Flight): string {
  const designation = useLogbook.getState().aircraftById.get(aircraftId)?.designation ?? 'aircraft';
  const flown = `${designation} ${tailNumber}`.trim();
  return `${formatHours(totalTenths(tenths))} h as ${dutyPosition} in ${flown} on ${formatDay(date)}`;
}
