import { formatMonth, formatRange } from '../day/day.format';
import {
  daysBetween,
  monthEnd,
  monthOf,
  monthStart,
  shiftDays,
  shiftMonths,
} from '../day/day.service';
import type { Day, DayRange, Month } from '../day/day.types';

export function monthRange(dayOrMonth: Day | Month): DayRange {
  return { start: monthStart(dayOrMonth), end: monthEnd(dayOrMonth) };
}

/** The calendar year of a day, a month or a bare year. */
export function yearRange(date: string): DayRange {
  const year = date.slice(0, 4);
  return { start: `${year}-01-01`, end: `${year}-12-31` };
}

/** The given number of months, ending on `end`. */
export function monthsUpTo(end: Day, months: number): DayRange {
  return { start: shiftMonths(shiftDays(end, 1), -months), end };
}

export function isSameRange(a: DayRange, b: DayRange): boolean {
  return a.start === b.start && a.end === b.end;
}

/** The days that two overlapping ranges share. */
export function overlapOf(a: DayRange, b: DayRange): DayRange {
  return { start: a.start > b.start ? a.start : b.start, end: a.end < b.end ? a.end : b.end };
}

/** Every month that the range touches, oldest first. */
export function monthsOf(range: DayRange): Month[] {
  const months: Month[] = [];
  for (let day = monthStart(range.start); day <= range.end; day = shiftMonths(day, 1)) {
    months.push(monthOf(day));
  }
  return months;
}

/** The range of the same length just before or after. Whole months step as months. */
export function stepRange(range: DayRange, direction: -1 | 1): DayRange {
  const { start, end } = range;
  if (start === monthStart(start) && end === monthEnd(end)) {
    const months = monthsOf(range).length * direction;
    return { start: shiftMonths(start, months), end: monthEnd(shiftMonths(end, months)) };
  }
  const days = (daysBetween(start, end) + 1) * direction;
  return { start: shiftDays(start, days), end: shiftDays(end, days) };
}

/** `March 2026`, `2026`, or the two dates. */
export function rangeTitle(range: DayRange): string {
  if (isSameRange(range, monthRange(range.start))) return formatMonth(range.start);
  return isSameRange(range, yearRange(range.start)) ? range.start.slice(0, 4) : formatRange(range);
}
