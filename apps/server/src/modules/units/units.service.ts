import { setTimeout as pause } from 'node:timers/promises';

import { MAX_MANAGED_UNITS, memberName, type NewUnit, type UnitFields } from '@rotorbook/domain';
import type { Knex } from 'knex';

import type { ServerContext } from '../../context';
import { Refusal } from '../../refusal';
import type { JobContext } from '../../workers/jobs';
import type { User } from '../account/account.types';
import { inSnapshot } from '../logbook/logbook.queries';
import { linksOf } from './links';
import {
  activateMember,
  findPerson,
  type Member,
  saveInvitations,
  selectMembers,
} from './members.queries';
import { dissolvedMail, type Sender } from './notices.mail';
import { selectAssignments } from './sets/sets.queries';
import type { UnitCall } from './unitCall';
import {
  deleteUnit,
  findManagedUnit,
  insertUnit,
  lockUnit,
  selectManagedUnits,
  type Unit,
  updateUnit,
} from './units.queries';

/** Long enough for a few mails to be taken or refused, or a battalion's logbooks to be changed. */
const JOB_WAIT_MS = 3000;

export async function managedUnit(db: Knex, { user, unitId }: UnitCall): Promise<Unit> {
  const unit = await findManagedUnit(db, user.id, unitId);
  if (!unit)
    throw new Refusal(404, 'no_such_unit', 'This unit does not exist, or you do not manage it.');
  return unit;
}

/** Reads from one moment, at which the caller manages the unit. */
export function readAsManager<Result>(
  { db }: JobContext,
  call: UnitCall,
  read: (db: Knex) => Promise<Result>,
): Promise<Result> {
  return inSnapshot(db, async (snapshot) => {
    await managedUnit(snapshot, call);
    return read(snapshot);
  });
}

export function changeAsManager<Result>(
  { db }: ServerContext,
  call: UnitCall,
  change: (trx: Knex, unit: Unit) => Promise<Result>,
): Promise<Result> {
  return db.transaction(async (trx) => {
    await lockUnit(trx, call.unitId);
    return change(trx, await managedUnit(trx, call));
  });
}

export const notOnRoster = () =>
  new Refusal(404, 'no_such_aviator', 'This aviator is not on the unit’s roster.');

/** The members that a manager has chosen. One who has left meanwhile stops the whole action. */
export function chosenAviators(members: readonly Member[], userIds: readonly string[]): Member[] {
  const wanted = new Set<string | null>(userIds);
  const chosen = members.filter(({ role, userId }) => role === 'aviator' && wanted.has(userId));
  if (chosen.length < wanted.size) throw notOnRoster();
  return chosen;
}

export async function senderOf(
  context: JobContext,
  db: Knex,
  { id, email }: User,
  unit: Unit,
): Promise<Sender> {
  const person = await findPerson(db, id);
  const manager = { name: person ? memberName(person) : email, email };
  return { unitName: unit.name, manager, links: linksOf(context, unit.id) };
}

/** Gives queued work a moment, so that the answer to a manager's next request shows it done. */
export async function waitForJobs({ jobs }: ServerContext): Promise<void> {
  await Promise.race([jobs.runDue(), pause(JOB_WAIT_MS, undefined, { ref: false })]);
}

/** Has each of these members' logbooks brought in line with the unit, once `trx` commits. */
export function queueReissue(
  { jobs }: ServerContext,
  trx: Knex,
  unitId: string,
  members: readonly Member[],
): Promise<void> {
  const aviators = members.flatMap(({ userId }) => (userId ? { userId, unitId } : []));
  return jobs.add(trx, 'reissue', aviators);
}

async function withIssuedRequirements(trx: Knex, members: readonly Member[]): Promise<Member[]> {
  const assignments = await selectAssignments(
    trx,
    members.map(({ id }) => id),
  );
  const accepted = assignments.filter(({ acceptedVersion }) => acceptedVersion > 0);
  const ids = new Set(accepted.map(({ memberId }) => memberId));
  return members.filter(({ id }) => ids.has(id));
}

export function createUnit(
  { db, now }: ServerContext,
  user: User,
  { id = crypto.randomUUID(), name }: NewUnit,
): Promise<{ id: string }> {
  return db.transaction(async (trx) => {
    if (!(await insertUnit(trx, { id, name }))) {
      // A retry, perhaps with the name corrected.
      await managedUnit(trx, { user, unitId: id });
      await updateUnit(trx, { id, name });
      return { id };
    }
    if ((await selectManagedUnits(trx, user.id)).length >= MAX_MANAGED_UNITS) {
      throw new Refusal(409, 'too_many_units', `You can create up to ${MAX_MANAGED_UNITS} units.`);
    }
    await saveInvitations(trx, { unitId: id, emails: [user.email], role: 'manager', at: now() });
    await activateMember(trx, id, user);
    return { id };
  });
}

export function renameUnit(
  context: ServerContext,
  call: UnitCall,
  { name }: UnitFields,
): Promise<void> {
  return changeAsManager(context, call, async (trx, { id }) => {
    await updateUnit(trx, { id, name });
    // Issued requirements are marked with the unit's name.
    const members = await withIssuedRequirements(trx, await selectMembers(trx, id));
    await queueReissue(context, trx, id, members);
  });
}

/** Leaves the unit's requirements with its aviators, and tells all but the one who dissolved it. */
export async function dissolve(
  context: ServerContext,
  trx: Knex,
  unit: Unit,
  byUserId: string,
): Promise<void> {
  const members = await selectMembers(trx, unit.id);
  await queueReissue(context, trx, unit.id, await withIssuedRequirements(trx, members));
  const others = members.filter(({ userId }) => userId && userId !== byUserId);
  const mails = [...new Set(others.map(({ email }) => email))].map((email) => {
    const roles = others.flatMap((member) => (member.email === email ? member.role : []));
    return dissolvedMail(email, unit.name, roles);
  });
  await context.jobs.add(trx, 'mail', mails);
  await deleteUnit(trx, unit.id);
}

export async function dissolveUnit(context: ServerContext, call: UnitCall): Promise<void> {
  await changeAsManager(context, call, (trx, unit) => dissolve(context, trx, unit, call.user.id));
  await waitForJobs(context);
}
