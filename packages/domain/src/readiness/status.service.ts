import { daysBetween } from '../day/day.service';
import type { Day } from '../day/day.types';
import { compareText } from '../text/text.service';
import { type Assessment, type Standing, type Status, STATUSES } from './readiness.types';

/** An assessment with no date, for the others to build on. */
export function undated(status: Status, standing: Standing): Assessment {
  return {
    status,
    standing,
    expiresOn: null,
    daysLeft: null,
    lastDoneOn: null,
    neededTenths: 0,
    period: null,
    missedPeriod: null,
  };
}

/** `expiresOn` is the last good day: amber from `warnDays` before it, and red the day after. */
export function expiring(expiresOn: Day, warnDays: number, today: Day): Assessment {
  const daysLeft = daysBetween(today, expiresOn);
  const judged =
    daysLeft < 0
      ? undated('red', 'expired')
      : undated(daysLeft > warnDays ? 'green' : 'amber', 'current');
  return { ...judged, expiresOn, daysLeft };
}

/** Nothing at all is grey, never green. */
export function worstStatus(items: readonly { status: Status }[]): Status {
  return STATUSES.find((status) => items.some((item) => item.status === status)) ?? 'grey';
}

export function countStatuses(items: readonly { status: Status }[]): Record<Status, number> {
  const counts = { red: 0, amber: 0, grey: 0, green: 0 };
  for (const { status } of items) counts[status] += 1;
  return counts;
}

type Urgent = Pick<Assessment, 'status' | 'expiresOn'> & Partial<Pick<Assessment, 'standing'>>;

const asksNothing = ({ standing }: Urgent) => standing === 'met' || standing === 'complete';

/** Worst status first, then the earliest expiry. What is met or complete comes last. */
export function mostUrgentFirst(a: Urgent, b: Urgent): number {
  return (
    STATUSES.indexOf(a.status) - STATUSES.indexOf(b.status) ||
    Number(asksNothing(a)) - Number(asksNothing(b)) ||
    compareText(a.expiresOn ?? '', b.expiresOn ?? '')
  );
}
