import { isBehindPace } from '../readiness/minimum.service';
import { compareText } from '../text/text.service';
import { dueDayOf, rosterStatus } from './roster.service';
import type { RosterAviator, RosterItem, RosterStatus } from './roster.validation';

export const SHORTFALL_HORIZONS = [30, 60, 90] as const;

export type Shortfall = {
  key: string;
  aviator: RosterAviator;
  item: RosterItem;
  /** `behind` is a minimum that is still green, but short of an even pace. */
  status: RosterStatus | 'behind';
  badge: string;
};

function fallsShort({ status, period, daysLeft }: RosterItem, daysAhead: number): boolean {
  if (status === 'red') return true;
  if (period && isBehindPace(period)) return true;
  // Every period ends some day. That is no shortfall while its hours are met or on pace.
  if (period && status === 'green') return false;
  return daysLeft !== null && daysLeft <= daysAhead;
}

/** What has lapsed, lapses within `daysAhead` or is behind pace, nearest expiry first. */
export function shortfallsOf(aviators: readonly RosterAviator[], daysAhead: number): Shortfall[] {
  const shortfalls = aviators.flatMap((aviator) =>
    aviator.items
      .filter((item) => fallsShort(item, daysAhead))
      .map((item): Shortfall => {
        const found = { key: `${aviator.userId} ${item.id}`, aviator, item };
        return item.period && item.status === 'green'
          ? { ...found, status: 'behind', badge: 'Behind pace' }
          : { ...found, status: rosterStatus(aviator, item.status), badge: item.badge };
      }),
  );
  return shortfalls.sort(
    (a, b) =>
      compareText(dueDayOf(a.item), dueDayOf(b.item)) ||
      compareText(a.aviator.name, b.aviator.name),
  );
}
