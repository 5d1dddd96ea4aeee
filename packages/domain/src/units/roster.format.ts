import { describePeriods, formatShortage } from '../readiness/progress.format';
import { STATUS_LABELS } from '../readiness/readiness.format';
import { formatMeasured } from '../requirement/requirement.format';
import { formatDaysAgo } from '../tag/tag.format';
import { countOf, formatCount } from '../text/text.format';
import {
  isSyncStale,
  NOT_TRACKED,
  type RosterScope,
  rosterStatus,
  STALE_SYNC_DAYS,
} from './roster.service';
import type { JudgedPerson, RosterAviator, RosterItem, RosterStatus } from './roster.validation';

export const UNCONFIRMED_MEANING = `Unconfirmed means good by what was last synced, which was over ${STALE_SYNC_DAYS} days ago.`;

export function rosterStatusLabel(status: RosterStatus): string {
  return status === 'unconfirmed' ? 'Unconfirmed' : STATUS_LABELS[status];
}

/** `4 due soon`. */
export function formatRosterCount(
  counts: Record<RosterStatus, number>,
  status: RosterStatus,
): string {
  return `${formatCount(counts[status])} ${rosterStatusLabel(status).toLowerCase()}`;
}

/** The word of the aviator's worst item, so that someone who never qualified has not "expired". */
export function aviatorStatusLabel(
  aviator: Pick<RosterAviator, 'status' | 'daysSinceSync'> & {
    items: readonly Pick<RosterItem, 'status' | 'label'>[];
  },
): string {
  const status = rosterStatus(aviator);
  const worst = status === 'green' ? [] : aviator.items.filter((item) => item.status === status);
  // A set that waits comes last, and is most often the reason for the other greys.
  return worst.at(status === 'grey' ? -1 : 0)?.label ?? rosterStatusLabel(status);
}

/** `NVG currency · 4 days over`. */
export function describeMostUrgent({ items: [item] }: RosterAviator, topic?: string): string {
  if (!item) return topic ? NOT_TRACKED : 'No requirements yet';
  return `${item.title} · ${item.missedPeriod ? formatShortage(item.missedPeriod) : item.badge}`;
}

/** `Today`, `23 days ago`, `Never`. */
export function describeLastSync({ daysSinceSync }: Pick<RosterAviator, 'daysSinceSync'>): string {
  return daysSinceSync === null ? 'Never' : formatDaysAgo(daysSinceSync);
}

/** A minimum's figures, with a missed period apart from the open one. Blank for other items. */
export function describeItemPeriods({ period, missedPeriod }: RosterItem): string {
  return period ? describePeriods({ period, missedPeriod }) : '';
}

/** `NVG currency`, or for a minimum `Aircraft hours · 9.0 h to go`. */
export function describeShortfall(item: RosterItem): string {
  const { title, period, missedPeriod } = item;
  if (missedPeriod) return `${title} · ${describeItemPeriods(item)}`;
  if (period) return `${title} · ${formatMeasured(period.remainingTenths, period.measure)} to go`;
  return item.kind === 'semiannual_min' ? `${title} · ${item.advice}` : title;
}

export function describeNoShortfalls(daysAhead: number): string {
  return `Nothing that these aviators track has expired, is due soon, expires within ${daysAhead} days or is behind pace.`;
}

/** An aviator who is missing from a list of shortfalls is not always in the clear. */
export function describeUnjudgedAviators(
  aviators: readonly (JudgedPerson & { items?: RosterItem[] })[],
): string | null {
  const unknown = aviators.filter(
    (aviator) =>
      isSyncStale(aviator) ||
      [aviator, ...(aviator.items ?? [])].some(({ status }) => status === 'grey'),
  );
  if (unknown.length === 0) return null;
  return `This may miss shortfalls of ${countOf(unknown.length, 'aviator')} not set up or not synced lately.`;
}

/** `UH-60M aviators`, or `UH-60M NVG currency · 10 of 13 current`. Blank for a whole roster. */
export function describeScope(
  scoped: readonly RosterAviator[],
  { aircraft = '', topic }: RosterScope,
): string {
  if (!topic) return aircraft && `${aircraft} aviators`;
  const items = scoped.flatMap((aviator) => aviator.items);
  const isOfAircraft = !aircraft || items.every((item) => item.aircraft.length > 0);
  const name = isOfAircraft ? `${aircraft} ${topic}`.trim() : `${topic} of ${aircraft} aviators`;
  if (items.every(({ badge }) => badge === NOT_TRACKED)) return `${name} · ${NOT_TRACKED}`;
  if (items.some(({ kind }) => kind === 'semiannual_min')) return name;
  // Someone who is due soon is still current on the day judged.
  const current = scoped.filter((aviator) => ['green', 'amber'].includes(rosterStatus(aviator)));
  return `${name} · ${formatCount(current.length)} of ${formatCount(scoped.length)} current`;
}
