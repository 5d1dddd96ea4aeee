import { aircraftKey, standardModel } from '../aircraft/aircraft.service';
import { BEHIND_PACE, STATUS_LABELS } from '../readiness/readiness.format';
import type { Status } from '../readiness/readiness.types';
import { mostUrgentFirst, worstStatus } from '../readiness/status.service';
import { TASK_LIST_ID } from '../readiness/taskProgress.service';
import { compareText } from '../text/text.service';
import type { RosterAviator, RosterItem, RosterStatus } from './roster.validation';

export const STALE_SYNC_DAYS = 14;
export const NOT_TRACKED = 'Not tracked';
export const AIRCRAFT_CURRENCY = 'Aircraft currency';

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

/** `behind` is a minimum that is still green, but short of an even pace. */
export type ItemTone = RosterStatus | 'behind';

export function itemTone(
  aviator: Synced & { status: Status },
  { status, label }: Pick<RosterItem, 'status' | 'label'>,
): ItemTone {
  return label === BEHIND_PACE ? 'behind' : rosterStatus(aviator, status);
}

export function countRoster(
  aviators: readonly (Synced & { status: Status })[],
): Record<RosterStatus, number> {
  const counts = { red: 0, amber: 0, grey: 0, unconfirmed: 0, green: 0 };
  for (const aviator of aviators) counts[rosterStatus(aviator)] += 1;
  return counts;
}

export function leadingItem({ items, leadingItemId }: RosterAviator): RosterItem | undefined {
  return (
    items.find(({ id }) => id === leadingItemId) ??
    items.find(({ period }) => period?.measure === 'hours')
  );
}

/** One of each name, in order: a known model as it is rightly written, and others as most write them. */
export function distinctNames(names: readonly string[]): string[] {
  const uses = new Map<string, number>();
  for (const name of names) uses.set(name, (uses.get(name) ?? 0) + 1);
  const hyphens = (name: string) => Number(name.includes('-'));
  const bestLast = [...uses].sort(
    ([a, usesOfA], [b, usesOfB]) =>
      usesOfA - usesOfB || hyphens(a) - hyphens(b) || compareText(b, a),
  );
  const byKey = new Map(bestLast.map(([name]) => [aircraftKey(name), name]));
  return [...byKey].sort(([a], [b]) => compareText(a, b)).map(([, name]) => standardModel(name));
}

/** An item with nothing to judge it by. */
export function greyItem(
  fields: Pick<RosterItem, 'id' | 'kind' | 'title' | 'badge' | 'advice'> & Partial<RosterItem>,
): RosterItem {
  const undated = {
    expiresOn: null,
    daysLeft: null,
    period: null,
    missedPeriod: null,
    missedOn: null,
  };
  return {
    topic: fields.title,
    aircraft: [],
    status: 'grey',
    label: fields.badge,
    ...undated,
    ...fields,
  };
}

export function untrackedItem(model: string): RosterItem {
  return greyItem({
    id: aircraftKey(model),
    kind: 'currency',
    title: `${model} currency`,
    topic: AIRCRAFT_CURRENCY,
    aircraft: [model],
    label: STATUS_LABELS.grey,
    badge: NOT_TRACKED,
    advice: 'No currency is tracked for it',
  });
}

/** Adds items, and lets them count toward the aviator's status. */
export function withItems<Aviator extends Pick<RosterAviator, 'items' | 'status'>>(
  aviator: Aviator,
  more: Aviator['items'],
): Aviator {
  if (more.length === 0) return aviator;
  const items = [...aviator.items, ...more].sort(mostUrgentFirst);
  return { ...aviator, items, status: worstStatus(items) };
}

/** Puts the tasks in the place of the one item that stands for their list. */
export function withEachTask(aviator: RosterAviator, tasks: RosterItem[]): RosterAviator {
  return withItems(
    { ...aviator, items: aviator.items.filter(({ id }) => id !== TASK_LIST_ID) },
    tasks,
  );
}

const isAmong = (names: readonly string[], wanted: string) =>
  names.some((name) => aircraftKey(name) === aircraftKey(wanted));

export type RosterScope = { aircraft?: string; topic?: string };

/** A claim of currency in one aircraft rests only on the rules and flights of that aircraft. */
function itemsInScope(
  { items, byAircraft }: RosterAviator,
  { aircraft, topic }: RosterScope,
): RosterItem[] {
  const onTopic = (item: RosterItem) => !topic || isAmong([item.topic], topic);
  if (!aircraft) return items.filter(onTopic);

  const named = items.filter((item) => isAmong(item.aircraft, aircraft));
  const general = items.filter((item) => item.aircraft.length === 0);
  const own = [...named, ...byAircraft.filter((item) => isAmong(item.aircraft, aircraft))];
  if (topic) return [...own, ...general.filter(({ kind }) => kind !== 'currency')].filter(onTopic);
  const isTracked = own.some(({ kind }) => kind === 'currency');
  const others = general.filter((item) => !own.some(({ id }) => id === item.id));
  return [...own, ...others, ...(isTracked ? [] : [untrackedItem(aircraft)])];
}

/**
 * Those who have an aircraft, without their rules for other aircraft. With a topic, each is judged
 * on that requirement alone, so that someone who does not track it is never good.
 */
export function scopeRoster(
  aviators: readonly RosterAviator[],
  scope: RosterScope,
): RosterAviator[] {
  const { aircraft, topic } = scope;
  if (!aircraft && !topic) return [...aviators];
  return aviators
    .filter((aviator) => !aircraft || isAmong(aviator.aircraft, aircraft))
    .map((aviator) => {
      const items = itemsInScope(aviator, scope).sort(mostUrgentFirst);
      return { ...aviator, items, status: worstStatus(items) };
    });
}

/** The day that an item fell, or falls, due. Blank for one that has never been satisfied. */
export function dueDayOf(item: RosterItem | undefined): string {
  return item?.missedOn ?? item?.expiresOn ?? '';
}
