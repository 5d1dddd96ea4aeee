import { aircraftKey } from '../aircraft/aircraft.service';
import type { Status } from '../readiness/readiness.types';
import { worstStatus } from '../readiness/status.service';
import { compareText } from '../text/text.service';
import {
  ROSTER_STATUSES,
  type RosterAviator,
  type RosterItem,
  type RosterStatus,
} from './roster.validation';

export const STALE_SYNC_DAYS = 14;

type Synced = Pick<RosterAviator, 'daysSinceSync'>;

export function sumOfTenths(figures: readonly number[]): number {
  return figures.reduce((sum, tenths) => sum + tenths, 0);
}

export function isSyncStale({ daysSinceSync }: Synced): boolean {
  return daysSinceSync === null || daysSinceSync > STALE_SYNC_DAYS;
}

/** How an aviator's status, or that of one of their items, is shown to a manager. */
export function rosterStatus(
  aviator: Synced & { status: Status },
  status = aviator.status,
): RosterStatus {
  return status === 'green' && isSyncStale(aviator) ? 'unconfirmed' : status;
}

export function countRoster(
  aviators: readonly (Synced & { status: Status })[],
): Record<RosterStatus, number> {
  const counts = { red: 0, amber: 0, grey: 0, unconfirmed: 0, green: 0 };
  for (const aviator of aviators) counts[rosterStatus(aviator)] += 1;
  return counts;
}

export function leadingItem({ items, leadingItemId }: RosterAviator): RosterItem | undefined {
  return items.find(({ id }) => id === leadingItemId) ?? items.find(({ period }) => period);
}

/** One of each spelling, in order. The capitals and hyphen of `UH-60M` win over `uh60m`. */
export function distinctNames(names: readonly string[]): string[] {
  const byKey = new Map(
    [...new Set(names)]
      .sort()
      .reverse()
      .map((name) => [aircraftKey(name), name]),
  );
  return [...byKey].sort(([a], [b]) => compareText(a, b)).map(([, name]) => name);
}

const isAmong = (names: readonly string[], wanted: string) =>
  names.some((name) => aircraftKey(name) === aircraftKey(wanted));

export type RosterScope = { aircraft?: string; topic?: string };

/**
 * Those who fly an aircraft. With a topic, each is judged on that requirement alone, so that
 * someone who does not track it is not set up, and never good.
 */
export function scopeRoster(
  aviators: readonly RosterAviator[],
  { aircraft, topic }: RosterScope,
): RosterAviator[] {
  const fliers = aviators.filter((aviator) => !aircraft || isAmong(aviator.aircraft, aircraft));
  if (!topic) return fliers;
  const applies = (item: RosterItem) =>
    isAmong([item.topic], topic) &&
    (!aircraft || item.aircraft.length === 0 || isAmong(item.aircraft, aircraft));
  return fliers.map((aviator) => {
    const items = aviator.items.filter(applies);
    return { ...aviator, items, status: worstStatus(items) };
  });
}

const NAME_SUFFIX = /[\s,]+(jr|sr|ii|iii|iv)\.?$/;

/** Surname first, from `CW3 Marisol Reyes` and `CW3 Reyes, Marisol` alike. */
export function surnameKey(name: string): string {
  const [beforeComma = ''] = name.toLowerCase().replace(NAME_SUFFIX, '').split(',');
  return `${beforeComma.slice(beforeComma.lastIndexOf(' ') + 1).normalize('NFD')} ${name}`;
}

export const ROSTER_SORTS = ['status', 'name', 'hours', 'sync'] as const;
export type RosterSort = (typeof ROSTER_SORTS)[number];

function periodShare(aviator: RosterAviator): number {
  const period = leadingItem(aviator)?.period;
  return period?.minTenths ? period.loggedTenths / period.minTenths : Number.MAX_VALUE;
}

const silence = ({ daysSinceSync }: Synced) => daysSinceSync ?? Number.MAX_VALUE;

/** The day that an item fell, or falls, due. Blank for one that has never been satisfied. */
export function dueDayOf(item: RosterItem | undefined): string {
  return item?.missedOn ?? item?.expiresOn ?? '';
}

/** Each puts first whoever most needs a look. */
const COMPARISONS: Record<RosterSort, (a: RosterAviator, b: RosterAviator) => number> = {
  status: (a, b) =>
    ROSTER_STATUSES.indexOf(rosterStatus(a)) - ROSTER_STATUSES.indexOf(rosterStatus(b)) ||
    compareText(dueDayOf(a.items[0]), dueDayOf(b.items[0])),
  name: () => 0,
  hours: (a, b) => periodShare(a) - periodShare(b),
  sync: (a, b) => silence(b) - silence(a),
};

export function sortRoster(aviators: readonly RosterAviator[], by: RosterSort): RosterAviator[] {
  return aviators
    .map((aviator) => ({ aviator, key: surnameKey(aviator.name) }))
    .sort((a, b) => COMPARISONS[by](a.aviator, b.aviator) || compareText(a.key, b.key))
    .map(({ aviator }) => aviator);
}
