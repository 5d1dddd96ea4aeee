import { isMostly } from '../grouping';
import type { ImportEntry } from '../imports.types';
import { hoursCellsOf } from '../tables/runningSums';
import { writtenTenths, type Countings } from './categories.reader';

const LONG_FLIGHT_TENTHS = 80;

const NOT_HOURS =
  'This file’s times look like minutes or tenths, not hours. Write 90 minutes as 1.5 or 1:30.';

/**
 * Makes errors of a table whose times are all whole numbers, and mostly too long for a flight.
 * Earlier totals look the same, but have one row for each aircraft and duty.
 */
export function withoutOtherUnits(entries: ImportEntry[], countings: Countings): ImportEntry[] {
  const flights = entries.filter(({ catchUp, corrected }) => !catchUp && !corrected);
  if (flights.some((entry) => hoursCellsOf(entry).some((text) => /\d[.,:]|[.,:]\d/.test(text))))
    return entries;

  const isLong = (entry: ImportEntry) => writtenTenths(entry, countings) > LONG_FLIGHT_TENTHS;
  const flownAs = flights.filter(isLong).map(({ cells }) => `${cells.aircraft}|${cells.duty}`);
  if (!isMostly(flights, isLong) || new Set(flownAs).size === flownAs.length) return entries;
  const doubted = new Set(flights);
  return entries.map((entry) => (doubted.has(entry) ? { ...entry, problem: NOT_HOURS } : entry));
}
