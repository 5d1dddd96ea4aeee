import { formatHours } from '../hours/hours.format';
import { STATUS_LABELS } from '../readiness/readiness.format';
import { formatDaysAgo } from '../tag/tag.format';
import { countOf, formatCount } from '../text/text.format';
import {
  isSyncStale,
  leadingItem,
  type RosterScope,
  rosterStatus,
  STALE_SYNC_DAYS,
} from './roster.service';
import type { RosterAviator, RosterItem, RosterStatus } from './roster.validation';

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

/** `NVG currency · 4 days over`. */
export function describeMostUrgent({ items: [item] }: RosterAviator): string {
  return item ? `${item.title} · ${item.badge}` : 'No requirements yet';
}

/** `Today`, `23 days ago`, `Never`. */
export function describeLastSync({ daysSinceSync }: Pick<RosterAviator, 'daysSinceSync'>): string {
  return daysSinceSync === null ? 'Never' : formatDaysAgo(daysSinceSync);
}

/** `NVG currency`, or for a minimum `Aircraft hours · 9.0 h to go`. */
export function describeShortfall({ title, period }: RosterItem): string {
  return period ? `${title} · ${formatHours(period.remainingTenths)} h to go` : title;
}

export function describeNoShortfalls(daysAhead: number): string {
  return `Nothing that these aviators track has expired, expires within ${daysAhead} days or is behind pace.`;
}

/** An aviator who is missing from a list of shortfalls is not always in the clear. */
export function describeUnjudgedAviators(aviators: readonly RosterAviator[]): string | null {
  const unknown = aviators.filter((aviator) => aviator.status === 'grey' || isSyncStale(aviator));
  if (unknown.length === 0) return null;
  return `This may miss shortfalls of ${countOf(unknown.length, 'aviator')} not set up or not synced lately.`;
}

/** `UH-60M aviators`, or `UH-60M NVG currency · 10 of 13 current`. Blank for a whole roster. */
export function describeScope(
  scoped: readonly RosterAviator[],
  { aircraft = '', topic }: RosterScope,
): string {
  if (!topic) return aircraft && `${aircraft} aviators`;
  const name = `${aircraft} ${topic}`.trim();
  if (scoped.some(leadingItem)) return name;
  // Someone who is due soon is still current on the day judged.
  const current = scoped.filter((aviator) => ['green', 'amber'].includes(rosterStatus(aviator)));
  return `${name} · ${formatCount(current.length)} of ${formatCount(scoped.length)} current`;
}
