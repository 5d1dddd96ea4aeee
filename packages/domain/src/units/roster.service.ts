import { aircraftKey } from '../aircraft/aircraft.service';
import type { Status } from '../readiness/readiness.types';
import { worstStatus } from '../readiness/status.service';
import { compareText } from '../text/text.service';
import { type RosterAviator, type RosterItem, type RosterStatus } from './roster.validation';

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

/** The day that an item fell, or falls, due. Blank for one that has never been satisfied. */
export function dueDayOf(item: RosterItem | undefined): string {
  return item?.missedOn ?? item?.expiresOn ?? '';
}
