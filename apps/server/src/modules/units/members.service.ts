import {
  distinctLabels,
  hasAccess,
  type LabelChange,
  labelKey,
  managesUnit,
  MAX_MEMBER_LABELS,
  type MemberLabel,
  relabel,
  sortBySurname,
  type Successor,
  type UnitMember,
  USUAL_LABELS,
} from '@rotorbook/domain';
import type { Knex } from 'knex';

import type { ServerContext } from '../../context';
import { Refusal } from '../../refusal';
import {
  addManagerRole,
  endMemberships,
  type Member,
  selectEntitlements,
  selectMembers,
  updateLabels,
} from './members.queries';
import { madeManagerMail, removedMail, type Sender } from './notices.mail';
import { assignedSetsOf, standingOf } from './sets/assigned.service';
import { releaseIssued } from './sets/issuing.service';
import type { UnitCall } from './unitCall';
import { deleteUnit } from './units.queries';
import { changeAsManager, chosenAviators, readAsManager, senderOf } from './units.service';

export function membersOf(context: ServerContext, call: UnitCall): Promise<UnitMember[]> {
  return readAsManager(context, call, async (db) => {
    const members = await selectMembers(db, call.unitId);
    const setsOf = await assignedSetsOf(
      db,
      members.map(({ id }) => id),
    );
    const entitlements = await selectEntitlements(db, call.unitId);
    return sortBySurname(members).map((member) => ({
      ...member,
      lapsed:
        member.status === 'active' &&
        !hasAccess(entitlements.get(member.id) ?? null, context.now()),
      sets: setsOf(member.id).map(standingOf),
    }));
  });
}

export async function successorsOf(context: ServerContext, call: UnitCall): Promise<Successor[]> {
  const members = await membersOf(context, call);
  return members.filter(
    ({ role, status, email }) =>
      role === 'aviator' && status === 'active' && email !== call.user.email,
  );
}

type Promotion = { unitId: string; memberId: string; sender: Sender; handedOver?: boolean };

export async function promote(
  { jobs }: ServerContext,
  trx: Knex,
  { unitId, memberId, sender, handedOver = false }: Promotion,
): Promise<void> {
  const members = await selectMembers(trx, unitId);
  const member = members.find(({ id, status }) => id === memberId && status === 'active');
  if (!member)
    throw new Refusal(404, 'no_such_member', 'That person is not a member of this unit.');
  if (members.some((each) => each.email === member.email && managesUnit(each))) return;
  await addManagerRole(trx, memberId);
  await jobs.add(trx, 'mail', [madeManagerMail(member.email, sender, handedOver)]);
}

type Ending = { unitId: string; ends: (member: Member) => boolean; keepRequirements?: boolean };

/**
 * Gives the roles that it ended. A unit with members always keeps a manager, and one with nobody
 * left in it is dissolved.
 */
export async function endRoles(
  context: ServerContext,
  trx: Knex,
  { unitId, ends, keepRequirements = true }: Ending,
): Promise<Member[]> {
  const members = await selectMembers(trx, unitId);
  const ending = members.filter(ends);
  if (ending.length === 0) return [];

  const staying = members.filter((member) => member.status === 'active' && !ends(member));
  if (staying.length > 0 && !staying.some(managesUnit)) {
    throw new Refusal(
      409,
      'last_manager',
      'You are this unit’s only manager. Hand it over or dissolve it.',
    );
  }
  for (const { role, userId } of ending) {
    if (role === 'aviator' && userId) {
      await releaseIssued(context, trx, { userId, unitId }, keepRequirements);
    }
  }
  if (staying.length === 0) await deleteUnit(trx, unitId);
  else
    await endMemberships(
      trx,
      ending.map(({ id }) => id),
    );
  return ending;
}

export function makeManager(
  context: ServerContext,
  call: UnitCall,
  memberId: string,
): Promise<void> {
  return changeAsManager(context, call, async (trx, unit) => {
    const sender = await senderOf(context, trx, call.user, unit);
    await promote(context, trx, { unitId: unit.id, memberId, sender });
  });
}

/** Removes a member or withdraws an invitation. `allRoles` takes the person's other role too. */
export function removeMember(
  context: ServerContext,
  call: UnitCall,
  { memberId, allRoles }: { memberId: string; allRoles?: boolean },
): Promise<void> {
  return changeAsManager(context, call, async (trx, unit) => {
    const member = (await selectMembers(trx, unit.id)).find(({ id }) => id === memberId);
    if (!member) return;
    const sender = await senderOf(context, trx, call.user, unit);
    const ended = await endRoles(context, trx, {
      unitId: unit.id,
      ends: ({ id, email }) => (allRoles ? email === member.email : id === memberId),
    });
    const roles = ended.filter(({ status }) => status === 'active').map(({ role }) => role);
    if (roles.length === 0 || member.email === call.user.email) return;
    await context.jobs.add(trx, 'mail', [removedMail(member.email, sender, roles)]);
  });
}

/** Unlike `removeMember`, this never ends a membership that began after the manager last looked. */
export function withdrawInvitation(
  context: ServerContext,
  call: UnitCall,
  memberId: string,
): Promise<void> {
  return changeAsManager(context, call, async (trx, unit) => {
    const member = (await selectMembers(trx, unit.id)).find(({ id }) => id === memberId);
    if (member?.status === 'active') {
      const message = `Already accepted. ${member.name} is now under Members.`;
      throw new Refusal(409, 'already_accepted', message);
    }
    if (member) await endMemberships(trx, [member.id]);
  });
}

export function changeLabels(
  context: ServerContext,
  call: UnitCall,
  { userIds, add, remove }: LabelChange,
): Promise<void> {
  return changeAsManager(context, call, async (trx, unit) => {
    const members = await selectMembers(trx, unit.id);
    const chosen = chosenAviators(members, userIds);
    // A label keeps the spelling that others hold it in, so that it makes one group.
    const others = members.filter((member) => !chosen.includes(member));
    const known = distinctLabels([...USUAL_LABELS, ...others.flatMap(({ labels }) => labels)]);
    const spelled = (label: MemberLabel) =>
      known.find((each) => labelKey(each) === labelKey(label)) ?? label;

    const change = { add: add.map(spelled), remove };
    const relabelled = chosen.map(({ id, labels }) => ({ id, labels: relabel(labels, change) }));
    if (relabelled.some(({ labels }) => labels.length > MAX_MEMBER_LABELS)) {
      const message = `An aviator can have up to ${MAX_MEMBER_LABELS} labels.`;
      throw new Refusal(400, 'invalid_request', message);
    }
    await updateLabels(trx, relabelled);
  });
}
