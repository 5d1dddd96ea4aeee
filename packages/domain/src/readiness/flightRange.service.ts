import type { Day, DayRange } from '../day/day.types';
import { compareText } from '../text/text.service';
import type { StatusFlight } from './readiness.types';

/** Any list of flights as the rest of this folder takes them: live, and newest first. */
export function liveNewestFirst<Entry extends StatusFlight>(flights: readonly Entry[]): Entry[] {
  return flights.filter((flight) => !flight.deleted).sort((a, b) => compareText(b.date, a.date));
}

/** How many of the newest flights have a date that passes `test`, found by halving. */
function countNewest(flights: readonly StatusFlight[], test: (date: Day) => boolean): number {
  let low = 0;
  let high = flights.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (test(flights[middle]?.date ?? '')) low = middle + 1;
    else high = middle;
  }
  return low;
}

export function indexOnOrBefore(flights: readonly StatusFlight[], day: Day): number {
  return countNewest(flights, (date) => date > day);
}

function indexBefore(flights: readonly StatusFlight[], day: Day): number {
  return countNewest(flights, (date) => date >= day);
}

/** The part of a newest-first list that falls in `range`, without reading the rest. */
export function flightsDuring<Entry extends StatusFlight>(
  flights: readonly Entry[],
  range: DayRange,
): Entry[] {
  return flights.slice(indexOnOrBefore(flights, range.end), indexBefore(flights, range.start));
}
