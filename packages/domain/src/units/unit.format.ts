import { joinWords } from '../text/text.format';
import { isLastManager } from './unit.service';
import type { Membership, UnitRole } from './unit.validation';

export const UNIT_ROLE_LABELS: Record<UnitRole, string> = {
  aviator: 'Aviator',
  manager: 'Manager',
};

/** What an aviator is told before accepting, in the mail, the app and the console. */
export const UNIT_SHARING = {
  seen: [
    'Your name and rank',
    'Your requirements and their status',
    'Your hour totals by month, aircraft and category',
    'When you last synced',
    'Whether your subscription is active',
  ],
  inferred: 'Expiry dates and changing totals can show when and how long you flew',
  neverSeen: 'Never your notes, tail numbers, routes, civil flying or a list of your flights',
} as const;

export const MANAGER_POWERS =
  'A manager sees the readiness and hours of the unit’s aviators, issues requirements, and can invite and remove people. Managing shares nothing of your own logbook.';

export const DISSOLVE_WARNING =
  'Every membership and invitation ends, and this cannot be undone. Aviators keep its requirements as their own.';

/** Said before a unit is handed to, or shared with, someone who has no subscription. */
export function lapsedManagerWarning(name: string): string {
  return `${name} has no active subscription, and cannot open the unit until they renew.`;
}

type Person = { displayName: string; rank: string; email: string };

/** `CW3 Marisol Reyes`, or the address of someone who has given no name. */
export function memberName({ displayName, rank, email }: Person): string {
  return displayName ? `${rank} ${displayName}`.trim() : email;
}

/** `CPT Erin Marsh (erin@example.org)`. */
export function describePerson({ name, email }: Membership['managers'][number]): string {
  return name === email ? name : `${name} (${email})`;
}

export function describeManagers({ managers }: Pick<Membership, 'managers'>): string {
  return `Managed by ${joinWords(managers.map(describePerson))}`;
}

/** What deleting the account would do to units that have no other manager; null if nothing. */
export function lastManagerWarning(memberships: readonly Membership[]): string | null {
  const names = memberships.filter(isLastManager).map((membership) => membership.unitName);
  if (names.length === 0) return null;
  const them = names.length === 1 ? 'it' : 'them';
  return `You are the only manager of ${joinWords(names)}. Deleting your account dissolves ${them}, unless you first hand ${them} over under Units.`;
}
