import { dayOf, partsOf, shiftDays } from '../day/day.service';
import type { Day, DayRange } from '../day/day.types';
import type { PeriodSpan } from './requirement.choices';

export const MONTHS_IN: Record<PeriodSpan, number> = { half_year: 6, year: 12 };

/** The training period that holds `day`. The year starts in the month after the birth month. */
export function periodOf(day: Day, birthMonth: number, span: PeriodSpan = 'half_year'): DayRange {
  const { year, month } = partsOf(day);
  const firstMonth = month - ((month - birthMonth + 11) % MONTHS_IN[span]);
  return { start: dayOf(year, firstMonth, 1), end: dayOf(year, firstMonth + MONTHS_IN[span], 0) };
}

/** The latest period that had ended by `day`. */
export function periodBefore(day: Day, birthMonth: number, span?: PeriodSpan): DayRange {
  return periodOf(shiftDays(periodOf(day, birthMonth, span).start, -1), birthMonth, span);
}
