import { monthEnd, partsOf, weekdayOf } from '../day/day.service';
import type { Day, DayRange, Month } from '../day/day.types';
import type { Flight } from '../flight/flight.validation';
import { totalTenths } from '../hours/hours.service';
import { monthRange, monthsUpTo, overlapOf } from './span.service';

const MAX_CALENDAR_MONTHS = 16;

/** Total tenths for each day that has a flight. */
export function flyingDays(flights: readonly Flight[]): Map<Day, number> {
  const days = new Map<Day, number>();
  for (const { date, tenths } of flights) {
    days.set(date, (days.get(date) ?? 0) + totalTenths(tenths));
  }
  return days;
}

/** All of a range of about a year, and of a longer one the twelve months up to its last flight. */
export function calendarRange(range: DayRange, lastFlown: Day): DayRange {
  if (range.start >= monthsUpTo(monthEnd(range.end), MAX_CALENDAR_MONTHS).start) return range;
  return overlapOf(range, monthsUpTo(monthEnd(lastFlown), 12));
}

/** A month's weeks from Sunday to Saturday, with null for the days of its neighbours. */
export function weeksOfMonth(month: Month): (Day | null)[][] {
  const { start, end } = monthRange(month);
  const [before, length] = [weekdayOf(start), partsOf(end).dayOfMonth];
  return Array.from({ length: Math.ceil((before + length) / 7) }, (_, week) =>
    Array.from({ length: 7 }, (_, weekday) => {
      const number = week * 7 + weekday - before + 1;
      return number >= 1 && number <= length ? `${month}-${String(number).padStart(2, '0')}` : null;
    }),
  );
}
