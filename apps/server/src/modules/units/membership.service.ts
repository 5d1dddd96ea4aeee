import type { LeaveRequest, Membership, UnitRole } from '@rotorbook/domain';

import type { ServerContext } from '../../context';
import { Refusal } from '../../refusal';
import type { User } from '../account/account.types';
import {
  activateMember,
  endMemberships,
  type Member,
  selectMembers,
  selectMemberships,
} from './members.queries';
import { endRoles, promote } from './members.service';
import { assignedSetsOf, standingOf } from './sets/assigned.service';
import type { UnitCall } from './unitCall';
import { lockUnit } from './units.queries';
import { managedUnit, senderOf } from './units.service';

const heldBy = (user: User, role?: UnitRole) => (member: Member) =>
  member.email === user.email && (!role || member.role === role);

export async function membershipsOf({ db }: ServerContext, user: User): Promise<Membership[]> {
  const memberships = await selectMemberships(db, user.email);
  const setsOf = await assignedSetsOf(
    db,
    memberships.map(({ memberId }) => memberId),
  );
  return memberships.map(({ memberId, ...membership }) => ({
    ...membership,
    sets: setsOf(memberId).map((set) => ({ ...standingOf(set), news: set.news })),
  }));
}

export function acceptInvitation(
  { db }: ServerContext,
  { user, unitId }: UnitCall,
  role?: UnitRole,
): Promise<void> {
  return db.transaction(async (trx) => {
    await lockUnit(trx, unitId);
    if (await activateMember(trx, unitId, user, role)) return;
    throw new Refusal(404, 'no_such_invitation', 'This invitation is no longer open.');
  });
}

/** Unlike `leaveUnit`, this never ends a membership that was accepted on another device. */
export function declineInvitation(
  { db }: ServerContext,
  { user, unitId }: UnitCall,
  role?: UnitRole,
): Promise<void> {
  return db.transaction(async (trx) => {
    await lockUnit(trx, unitId);
    const own = (await selectMembers(trx, unitId)).filter(heldBy(user, role));
    const open = own.filter(({ status }) => status === 'invited').map(({ id }) => id);
    if (open.length === 0 && own.length > 0) {
      const message = 'Already accepted. To end the membership, leave the unit.';
      throw new Refusal(409, 'already_accepted', message);
    }
    await endMemberships(trx, open);
  });
}

/** Ends a membership or declines an invitation. Doing so twice is no error. */
export function leaveUnit(
  context: ServerContext,
  call: UnitCall,
  { role, successorId, keepRequirements }: LeaveRequest,
): Promise<void> {
  const { user, unitId } = call;
  return context.db.transaction(async (trx) => {
    await lockUnit(trx, unitId);
    if (successorId) {
      const sender = await senderOf(context, trx, user, await managedUnit(trx, call));
      await promote(context, trx, { unitId, memberId: successorId, sender, handedOver: true });
    }
    await endRoles(context, trx, { unitId, ends: heldBy(user, role), keepRequirements });
  });
}
