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

/** `NVG 4.2` for each category that the filter names, since that is only part of those flights. */
export function formatCategorySums(
  flights: readonly ListedFlight[],
  { categories = [] }: FlightFilter,
): string[] {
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
