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
  ],
  neverSeen: 'Never your notes, tail numbers or single flights',
} as const;

export const MANAGER_POWERS =
  'A manager sees the readiness and hours of the unit’s aviators, and can invite and remove people. Your own logbook is not shared.';

export const DISSOLVE_WARNING =
  'Every membership and invitation ends, and this cannot be undone. Nobody’s logbook is touched.';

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
