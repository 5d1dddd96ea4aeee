import type { Membership } from './unit.validation';

export function managesUnit({ role, status }: Pick<Membership, 'role' | 'status'>): boolean {
  return role === 'manager' && status === 'active';
}

export function isLastManager(membership: Membership): boolean {
  return managesUnit(membership) && membership.managers.length === 1;
}
