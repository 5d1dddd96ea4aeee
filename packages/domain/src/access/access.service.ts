import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

import type { Entitlement } from './access.validation';

const PAST_DUE_GRACE_DAYS = 7;
export const OFFLINE_GRACE_DAYS = 7;

/** Room for a clock that the network corrects by a little. */
const CLOCK_DRIFT_MS = 10 * millisecondsInMinute;

/** The last moment of access for a past-due subscription, and null for any other. */
export function pastDueDeadline(entitlement: Entitlement | null): Date | null {
  if (entitlement?.status !== 'past_due' || entitlement.kind === 'lifetime') return null;
  if (entitlement.currentPeriodEnd === null) return null;
  return new Date(
    Date.parse(entitlement.currentPeriodEnd) + PAST_DUE_GRACE_DAYS * millisecondsInDay,
  );
}

/** The access rule, for the app, the console and the server alike. */
export function hasAccess(entitlement: Entitlement | null, now: Date): boolean {
  if (entitlement?.kind === 'lifetime' || entitlement?.status === 'active') return true;
  const deadline = pastDueDeadline(entitlement);
  return deadline !== null && now <= deadline;
}

/** What a device last heard from the server. Times are milliseconds since 1970. */
export type KnownAccess = {
  entitlement: Entitlement | null;
  /** When it heard, by the server's clock. */
  serverTime: number;
  /** When it heard, by its own clock. */
  heardAt: number;
  /** The latest time that its own clock has shown since. */
  latestSeen: number;
};

/** `unconfirmed` had access when it last heard, but must ask the server again. */
export type AccessStanding = 'open' | 'lapsed' | 'unconfirmed';

export function accessStanding(known: KnownAccess, deviceNow: number): AccessStanding {
  const silence = Math.max(deviceNow, known.latestSeen) - known.heardAt;
  if (!hasAccess(known.entitlement, new Date(known.serverTime + silence))) return 'lapsed';
  const clockWasSetBack = deviceNow < known.latestSeen - CLOCK_DRIFT_MS;
  return clockWasSetBack || silence > OFFLINE_GRACE_DAYS * millisecondsInDay
    ? 'unconfirmed'
    : 'open';
}
