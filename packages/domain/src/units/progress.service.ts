import { formatDay } from '../day/day.format';
import { daysBetween, monthEnd } from '../day/day.service';
import type { Day } from '../day/day.types';
import { monthsOf } from '../reports/span.service';
import { sumOfTenths } from './roster.service';
import type { RosterItem } from './roster.validation';

export type ProgressPoint = {
  label: string;
  daysGone: number;
  /** Null for a month that has yet to end. */
  loggedTenths: number | null;
  paceTenths: number;
  minTenths: number;
};

/** A period's running total: at its start, at the end of each month, and on the day judged. */
export function progressPoints(
  period: NonNullable<RosterItem['period']>,
  monthlyTenths: readonly number[],
  day: Day,
): ProgressPoint[] {
  const { start, end, minTenths } = period;
  const length = daysBetween(start, end) + 1;
  const point = (on: Day, daysGone: number, loggedTenths: number | null) => {
    const paceTenths = Math.floor((minTenths * daysGone) / length);
    return { label: formatDay(on, on), daysGone, loggedTenths, paceTenths, minTenths };
  };
  const monthEnds = monthsOf(period)
    .map(monthEnd)
    .map((on, month) =>
      point(
        on,
        daysBetween(start, on) + 1,
        on < day ? sumOfTenths(monthlyTenths.slice(0, month + 1)) : null,
      ),
    );
  // The day judged is under way, so it stands between the day before's end and its own.
  const judged = {
    ...point(day, daysBetween(start, day) + 0.5, period.loggedTenths),
    paceTenths: period.paceTenths,
  };
  return [point(start, 0, 0), judged, ...monthEnds].sort((a, b) => a.daysGone - b.daysGone);
}
