import type { Membership, SetStanding } from './unit.validation';

export function managesUnit({ role, status }: Pick<Membership, 'role' | 'status'>): boolean {
  return role === 'manager' && status === 'active';
}

export function isLastManager(membership: Membership): boolean {
  return managesUnit(membership) && membership.managers.length === 1;
}

export function awaitsAcceptance({ standing }: SetStanding): boolean {
  return standing === 'not_accepted' || standing === 'changed';
}
