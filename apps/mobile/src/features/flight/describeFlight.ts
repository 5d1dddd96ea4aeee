import {
  formatDay,
  formatHours,
  joinWords,
  type Sortie,
  sortieTenths,
  totalTenths,
} from '@rotorbook/domain';

import { useLogbook } from '@/store/logbookStore';

/** `2.3 h as PI and PC in UH-60M 1320624 on 6 Jan 2027`. */
export function describeFlight(sortie: Sortie): string {
  const [{ aircraftId, tailNumber, date }] = sortie;
  const designation = useLogbook.getState().aircraftById.get(aircraftId)?.designation ?? 'aircraft';
  const hours = formatHours(totalTenths(sortieTenths(sortie)));
  const duties = joinWords([...new Set(sortie.map((part) => part.dutyPosition))]);
  const flown = `${designation} ${tailNumber}`.trim();
  return `${hours} h as ${duties} in ${flown} on ${formatDay(date)}`;
}
