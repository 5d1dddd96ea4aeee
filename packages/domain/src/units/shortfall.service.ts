import { BEHIND_PACE } from '../readiness/readiness.format';
import { compareText } from '../text/text.service';
import { dueDayOf, type ItemTone, itemTone } from './roster.service';
import type { RosterAviator, RosterItem } from './roster.validation';

export const SHORTFALL_HORIZONS = [30, 60, 90] as const;

export type Shortfall = {
  key: string;
  aviator: RosterAviator;
  item: RosterItem;
  status: ItemTone;
  badge: string;
};

function fallsShort({ kind, status, label, daysLeft }: RosterItem, daysAhead: number): boolean {
  if (status === 'red' || status === 'amber' || label === BEHIND_PACE) return true;
  // Every period ends some day. That is no shortfall while its hours are met or on pace.
  return kind !== 'semiannual_min' && daysLeft !== null && daysLeft <= daysAhead;
}

/** What is red, amber or behind pace, or lapses within `daysAhead`, nearest expiry first. */
export function shortfallsOf(aviators: readonly RosterAviator[], daysAhead: number): Shortfall[] {
  const shortfalls = aviators.flatMap((aviator) =>
    aviator.items
      .filter((item) => fallsShort(item, daysAhead))
      .map((item) => ({
        key: `${aviator.userId} ${item.id}`,
        aviator,
        item,
        status: itemTone(aviator, item),
        badge: item.badge,
      })),
  );
  return shortfalls.sort(
    (a, b) =>
      compareText(dueDayOf(a.item), dueDayOf(b.item)) ||
      compareText(a.aviator.name, b.aviator.name),
  );
}

/** What is red now, and then what falls due in each 30 days of the next 90. Each is listed once. */
export function shortfallsByHorizon(
  aviators: readonly RosterAviator[],
): { title: string; shortfalls: Shortfall[] }[] {
  const all = shortfallsOf(aviators, Math.max(...SHORTFALL_HORIZONS));
  const horizonOf = ({ status, item: { daysLeft } }: Shortfall) =>
    status === 'red' ? 0 : SHORTFALL_HORIZONS.find((days) => daysLeft !== null && daysLeft <= days);
  const within = (days: number) => all.filter((shortfall) => horizonOf(shortfall) === days);
  return [
    { title: 'Expired, missed or not current', shortfalls: within(0) },
    ...SHORTFALL_HORIZONS.map((days, index) => {
      const before = SHORTFALL_HORIZONS[index - 1];
      return {
        title: before ? `Due in ${before + 1} to ${days} days` : `Due in the next ${days} days`,
        shortfalls: within(days),
      };
    }),
  ];
}
