import { CIVIL_LABELS, type CivilFigure } from '../civil/civil.choices';
import { formatCivil } from '../civil/civil.format';
import { civilFigureOf } from '../civil/flightTimes.service';
import { formatDay, formatRange } from '../day/day.format';
import { formatHours } from '../hours/hours.format';
import { categoryTenths } from '../hours/hours.service';
import { CATEGORY_LABELS } from '../hours/hours.types';
import { countOf } from '../text/text.format';
import type { FlightFilter } from './filter.validation';
import type { FlightTally, ListedFlight } from './listing.service';

/** `3 flights · 6.1 h`. */
export function formatFlightTally({ count, tenths }: FlightTally): string {
  return `${countOf(count, 'flight')} · ${formatHours(tenths)} h`;
}

const IN_THE_TALLY: CivilFigure[] = ['total', 'flights', 'sim', 'simSessions'];

/** `NVG 4.2` for each figure that the filter names, since that is only part of those flights. */
export function formatCategorySums(
  flights: readonly ListedFlight[],
  { categories = [], civil }: FlightFilter,
): string[] {
  if (civil && !IN_THE_TALLY.includes(civil.figure)) {
    const parts = flights.flatMap(({ counted }) => counted);
    const value = civilFigureOf(parts, civil);
    return [`${CIVIL_LABELS[civil.figure]} ${formatCivil({ ...civil, value })}`];
  }
  return categories
    .filter((category) => category !== 'total')
    .map((category) => {
      const sum = flights
        .flatMap(({ counted }) => counted)
        .reduce((all, { tenths }) => all + categoryTenths(tenths, category), 0);
      return `${CATEGORY_LABELS[category]} ${formatHours(sum)}`;
    });
}

/** Null when the filter has no dates. */
export function formatFilterDates({ from, to }: FlightFilter): string | null {
  if (from && to) return from === to ? formatDay(from) : formatRange({ start: from, end: to });
  if (from) return `From ${formatDay(from)}`;
  return to ? `Up to ${formatDay(to)}` : null;
}
