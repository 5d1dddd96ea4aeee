import type { Day, DayRange } from '../day/day.types';
import { categoryTenths } from '../hours/hours.service';
import type { TimeCategory } from '../hours/hours.types';
import { takesSimulator } from '../requirement/requirement.service';
import type { RequirementFields } from '../requirement/requirement.validation';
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

export function indexBefore(flights: readonly StatusFlight[], day: Day): number {
  return countNewest(flights, (date) => date >= day);
}

/** The part of a newest-first list that falls in `range`, without reading the rest. */
export function flightsDuring<Entry extends StatusFlight>(
  flights: readonly Entry[],
  range: DayRange,
): Entry[] {
  return flights.slice(indexOnOrBefore(flights, range.end), indexBefore(flights, range.start));
}

export function coversAircraft(
  { aircraftIds }: Pick<RequirementFields, 'aircraftIds'>,
  flight: StatusFlight,
): boolean {
  return aircraftIds.length === 0 || aircraftIds.includes(flight.aircraftId);
}

/** A tag requirement that has lost its tag matches nothing. Other requirements ask for no tag. */
export function carriesTag({ category, tagId }: RequirementFields, flight: StatusFlight): boolean {
  return category !== 'tag' || (tagId !== null && flight.tagIds.includes(tagId));
}

/** The time that a requirement adds up. A simulator flight has none but `sim` and `total`. */
export function countedCategory(requirement: RequirementFields): TimeCategory {
  const { category } = requirement;
  if (category !== null && category !== 'total' && category !== 'tag') return category;
  return takesSimulator(requirement) ? 'total' : 'aircraft';
}

/** What one entry adds toward a requirement. */
export function tenthsToward(requirement: RequirementFields, flight: StatusFlight): number {
  if (!carriesTag(requirement, flight) || !coversAircraft(requirement, flight)) return 0;
  return categoryTenths(flight.tenths, countedCategory(requirement));
}
