import { isWithin } from '../day/day.service';
import type { DayRange } from '../day/day.types';
import type { Flight } from '../flight/flight.validation';

export function flightsWithin(flights: readonly Flight[], range: DayRange): Flight[] {
  return flights.filter((flight) => isWithin(flight.date, range));
}

/** The calendar year of a day, a month or a bare year. */
export function yearRange(date: string): DayRange {
  const year = date.slice(0, 4);
  return { start: `${year}-01-01`, end: `${year}-12-31` };
}

/** The days that two overlapping ranges share. */
export function overlapOf(a: DayRange, b: DayRange): DayRange {
  return { start: a.start > b.start ? a.start : b.start, end: a.end < b.end ? a.end : b.end };
}
