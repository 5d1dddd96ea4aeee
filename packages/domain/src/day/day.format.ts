import { monthStart, partsOf, weekdayOf } from './day.service';
import type { Day, DayRange, Month } from './day.types';

export const MONTH_NAMES = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
] as const;

export const WEEKDAY_NAMES = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'] as const;

/** `March` for 3. */
export function monthName(month: number): string {
  return MONTH_NAMES[month - 1] ?? '';
}

/** `Mar` for 3. */
export function shortMonthName(month: number): string {
  return monthName(month).slice(0, 3);
}

/** `4 Mar 2026`. Given `today`, a day of the same year reads `4 Mar`. */
export function formatDay(day: Day, today?: Day): string {
  const { year, month, dayOfMonth } = partsOf(day);
  const short = `${dayOfMonth} ${shortMonthName(month)}`;
  return today !== undefined && partsOf(today).year === year ? short : `${short} ${year}`;
}

/** `1 Oct 2026 – 31 Mar 2027`. */
export function formatRange(range: DayRange): string {
  return `${formatDay(range.start)} – ${formatDay(range.end)}`;
}

/** `March 2026`. */
export function formatMonth(dayOrMonth: Day | Month): string {
  const { year, month } = partsOf(monthStart(dayOrMonth));
  return `${monthName(month)} ${year}`;
}

/** `Wed`. */
export function formatWeekday(day: Day): string {
  return WEEKDAY_NAMES[weekdayOf(day)] ?? '';
}
