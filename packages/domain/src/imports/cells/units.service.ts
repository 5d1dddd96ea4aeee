import { isMostly } from '../grouping';
import type { ImportEntry } from '../imports.types';
import { hoursCellsOf } from '../tables/runningSums';
import { writtenTenths, type Countings } from './categories.reader';

const LONG_FLIGHT_TENTHS = 80;
/** This many decimal times would hardly all end below .6. */
const TELLING_TIMES = 12;

/** Earlier totals are long too, but have one row for each aircraft and duty. */
function areTooLong(flights: readonly ImportEntry[], countings: Countings): boolean {
  const isLong = (entry: ImportEntry) => writtenTenths(entry, countings) > LONG_FLIGHT_TENTHS;
  const flownAs = flights.filter(isLong).map(({ cells }) => `${cells.aircraft}|${cells.duty}`);
  return isMostly(flights, isLong) && new Set(flownAs).size < flownAs.length;
}

function otherUnitOf(flights: readonly ImportEntry[], countings: Countings): string | false {
  const areAll = (pattern: RegExp) =>
    flights.every((entry) => hoursCellsOf(entry).every((text) => pattern.test(text)));
  const distinct = (pattern: RegExp) =>
    new Set(flights.flatMap(hoursCellsOf).filter((text) => pattern.test(text))).size;

  if (areAll(/^[^.,:]*$/)) return areTooLong(flights, countings) && 'minutes or tenths';
  // What a spreadsheet's 1:30 becomes when it loses its format.
  if (areAll(/^0?[.,][0-4]/)) return distinct(/\d{4}/) > 0 && 'fractions of a day';
  return (
    areAll(/^\d*([.,][0-5]\d?)?$/) &&
    distinct(/[.,]\d[1-9]/) > 0 &&
    distinct(/[.,]0?[1-9]/) >= TELLING_TIMES &&
    'hours and minutes with a point between'
  );
}

/** Makes errors of the flights in a table whose times, taken together, are not in hours. */
export function withoutOtherUnits(entries: ImportEntry[], countings: Countings): ImportEntry[] {
  const isOpen = ({ catchUp, corrected, problem }: ImportEntry) =>
    !catchUp && !corrected && !problem;
  const unit = otherUnitOf(entries.filter(isOpen), countings);
  if (!unit) return entries;
  const problem = `This file’s times look like ${unit}. Write an hour and a half as 1.5 or 1:30.`;
  return entries.map((entry) => (isOpen(entry) ? { ...entry, problem } : entry));
}
