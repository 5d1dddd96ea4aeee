import { formatHours } from '../hours/hours.format';
import { STATUS_LABELS } from '../readiness/readiness.format';
import { countOf } from '../text/text.format';
import type { RosterAviator, RosterItem, RosterStatus } from './roster.validation';

export function rosterStatusLabel(status: RosterStatus): string {
  return status === 'unconfirmed' ? 'Unconfirmed' : STATUS_LABELS[status];
}

/** `NVG currency · 4 days over`. */
export function describeMostUrgent({ items: [item] }: RosterAviator): string {
  return item ? `${item.title} · ${item.badge}` : 'No requirements yet';
}

/** `Today`, `23 days ago`, `Never`. */
export function describeLastSync({ daysSinceSync }: Pick<RosterAviator, 'daysSinceSync'>): string {
  if (daysSinceSync === null) return 'Never';
  return ['Today', 'Yesterday'][daysSinceSync] ?? `${countOf(daysSinceSync, 'day')} ago`;
}

/** `NVG currency`, or for a minimum `Aircraft hours · 9.0 h to go`. */
export function describeShortfall({ title, period }: RosterItem): string {
  return period ? `${title} · ${formatHours(period.remainingTenths)} h to go` : title;
}
