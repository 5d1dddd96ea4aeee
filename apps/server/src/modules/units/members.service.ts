import {
  managesUnit,
  sortBySurname,
  type LeaveRequest,
  type Membership,
  type Successor,
  type UnitMember,
  type UnitRole,
} from '@rotorbook/domain';
import type { Knex } from 'knex';

import type { ServerContext } from '../../context';
import { Refusal } from '../../refusal';
import type { User } from '../account/account.types';
import {
  activateMember,
  addManagerRole,
  endMemberships,
  selectMembers,
  selectMemberships,
} from './members.queries';
import { deleteUnit, lockUnit } from './units.queries';
import type { UnitCall } from './unitCall';
import { changeAsManager, managedUnit, readAsManager } from './units.service';

export function membershipsOf({ db }: ServerContext, user: User): Promise<Membership[]> {
  return selectMemberships(db, user.email);
}

export function membersOf(context: ServerContext, call: UnitCall): Promise<UnitMember[]> {
  return readAsManager(context, call, async (db) =>
    sortBySurname(await selectMembers(db, call.unitId)),
  );
}

export async function successorsOf(context: ServerContext, call: UnitCall): Promise<Successor[]> {
  const members = await membersOf(context, call);
  return members.filter(
    ({ role, status, email }) =>
      role === 'aviator' && status === 'active' && email !== call.user.email,
  );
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

async function promote(trx: Knex, unitId: string, memberId: string): Promise<void> {
  if (await addManagerRole(trx, unitId, memberId)) return;
  throw new Refusal(404, 'no_such_member', 'That person is not a member of this unit.');
}

/** A unit with members always keeps a manager. One with nobody left in it is dissolved. */
async function endRoles(
  trx: Knex,
  unitId: string,
  ends: (member: UnitMember) => boolean,
): Promise<void> {
  const members = await selectMembers(trx, unitId);
  const ending = members.filter(ends).map(({ id }) => id);
  if (ending.length === 0) return;

  const staying = members.filter((member) => member.status === 'active' && !ends(member));
  if (staying.length === 0) return deleteUnit(trx, unitId);
  if (!staying.some(managesUnit)) {
    throw new Refusal(
      409,
      'last_manager',
      'You are this unit’s only manager. Hand it over or dissolve it.',
    );
  }
  await endMemberships(trx, ending);
}

/** Ends a membership or declines an invitation. Doing so twice is no error. */
export function leaveUnit(
  { db }: ServerContext,
  { user, unitId }: UnitCall,
  { role, successorId }: LeaveRequest,
): Promise<void> {
  return db.transaction(async (trx) => {
    await lockUnit(trx, unitId);
    if (successorId) {
      await managedUnit(trx, { user, unitId });
      await promote(trx, unitId, successorId);
    }
    await endRoles(
      trx,
      unitId,
      (member) => member.email === user.email && (!role || member.role === role),
    );
  });
}

export function makeManager(
  context: ServerContext,
  call: UnitCall,
  memberId: string,
): Promise<void> {
  return changeAsManager(context, call, (trx, { id }) => promote(trx, id, memberId));
}

/** Removes a member or withdraws an invitation. */
export function removeMember(
  context: ServerContext,
  call: UnitCall,
  memberId: string,
): Promise<void> {
  return changeAsManager(context, call, (trx, unit) =>
    endRoles(trx, unit.id, ({ id }) => id === memberId),
  );
}
