import {
  describeSetChanges,
  MAX_UNIT_SETS,
  type NewSet,
  type RequirementSet,
  reviseSet,
  type SetChange,
  setRequirementTitle,
} from '@rotorbook/domain';
import type { Knex } from 'knex';

import type { ServerContext } from '../../../context';
import { Refusal } from '../../../refusal';
import { type Member, selectMembers } from '../members.queries';
import type { Sender } from '../notices.mail';
import type { UnitCall } from '../unitCall';
import type { Unit } from '../units.queries';
import {
  changeAsManager,
  chosenAviators,
  queueReissue,
  readAsManager,
  senderOf,
  waitForJobs,
} from '../units.service';
import { assignedSetsOf, type HeldSet } from './assigned.service';
import { setAssignedMail, setChangedMail, type SetNews, setWithdrawnMail } from './set.mail';
import {
  deleteAssignments,
  deleteSet,
  insertAssignments,
  saveSet,
  selectSets,
  updateAssignments,
} from './sets.queries';

/** The app keeps this many lines of what changed. The mail has them all. */
const MAX_NEWS = 50;

/** Each of these can mail a whole unit. */
export const SET_CHANGES = {
  name: 'set_changes',
  points: 200,
  seconds: 3600,
  message: 'You can change or assign sets 200 times an hour.',
};

const newId = () => crypto.randomUUID();
const idsOf = (members: readonly Member[]) => members.map(({ id }) => id);

export const noSuchSet = () =>
  new Refusal(404, 'no_such_set', 'This requirement set has been withdrawn, or never existed.');

export async function setOfUnit(db: Knex, unitId: string, setId: string): Promise<RequirementSet> {
  const set = (await selectSets(db, unitId)).find(({ id }) => id === setId);
  if (!set) throw noSuchSet();
  return set;
}

export function setsOf(context: ServerContext, call: UnitCall): Promise<RequirementSet[]> {
  return readAsManager(context, call, (db) => selectSets(db, call.unitId));
}

async function changeSets<Result>(
  context: ServerContext,
  call: UnitCall,
  change: (trx: Knex, unit: Unit) => Promise<Result>,
): Promise<Result> {
  await context.limiter.take(SET_CHANGES, call.user.id);
  return changeAsManager(context, call, change);
}

async function store(trx: Knex, unitId: string, set: RequirementSet): Promise<void> {
  const others = (await selectSets(trx, unitId)).filter(({ id }) => id !== set.id);
  if (others.length >= MAX_UNIT_SETS) {
    throw new Refusal(409, 'too_many_sets', `A unit can have up to ${MAX_UNIT_SETS} sets.`);
  }
  if (!(await saveSet(trx, unitId, set))) throw new Refusal(409, 'id_taken', 'Choose another id.');
}

export function createSet(context: ServerContext, call: UnitCall, sent: NewSet) {
  const { id = newId(), name, requirements } = sent;
  return changeSets(context, call, async (trx, unit) => {
    const isRetry = (await selectSets(trx, unit.id)).some((set) => set.id === id);
    const empty = { id, name, version: 0, requirements: [] };
    if (isRetry)
      await edit(context, trx, call, await senderOf(context, trx, call.user, unit), {
        ...sent,
        setId: id,
      });
    else await store(trx, unit.id, reviseSet(empty, requirements, newId));
    return { id };
  });
}

type Holder = { member: Member; held: HeldSet };

/** Those of these members who have accepted some version of a set. */
async function holdersOf(trx: Knex, members: readonly Member[], setId: string): Promise<Holder[]> {
  const setsOfMember = await assignedSetsOf(trx, idsOf(members));
  return members.flatMap((member) => {
    const held = setsOfMember(member.id).find(({ id }) => id === setId);
    return held && held.acceptedVersion > 0 ? { member, held } : [];
  });
}

/** Tells aviators what has changed for them, in the app and by mail. */
export async function tellHolders(
  { jobs }: ServerContext,
  trx: Knex,
  sender: Sender,
  told: readonly (Holder & SetNews)[],
): Promise<void> {
  const assignments = told.map(({ member, held, news }) => ({
    setId: held.id,
    memberId: member.id,
    acceptedVersion: held.acceptedVersion,
    news: [...held.news, ...news].slice(-MAX_NEWS),
  }));
  await updateAssignments(trx, assignments);
  const mails = told.map((each) => setChangedMail(each.member.email, sender, each.held, each));
  await jobs.add(trx, 'mail', mails);
}

async function edit(
  context: ServerContext,
  trx: Knex,
  { unitId }: UnitCall,
  sender: Sender,
  { setId, basedOn, ...change }: SetChange & { setId: string },
): Promise<void> {
  const set = await setOfUnit(trx, unitId, setId);
  if (basedOn !== undefined && basedOn !== set.version) {
    const message = 'This set has changed since you opened it. Discard your changes to see it.';
    throw new Refusal(409, 'set_changed', message);
  }
  const { name = set.name, requirements = set.requirements } = change;
  const next = reviseSet({ ...set, name }, requirements, newId);
  await store(trx, unitId, next);

  const holders = await holdersOf(trx, await selectMembers(trx, unitId), setId);
  await queueReissue(
    context,
    trx,
    unitId,
    holders.map(({ member }) => member),
  );
  const added = next.requirements.filter(({ since }) => since === next.version);
  const waiting = added.map(setRequirementTitle);
  const changes = describeSetChanges(set, next);
  const told = holders.flatMap(({ member, held }) => {
    const news = changes.flatMap(({ since, words }) =>
      since <= held.acceptedVersion ? words : [],
    );
    return news.length + waiting.length > 0
      ? { member, held: { ...held, name }, news, waiting }
      : [];
  });
  await tellHolders(context, trx, sender, told);
}

export async function changeSet(
  context: ServerContext,
  call: UnitCall,
  change: SetChange & { setId: string },
): Promise<void> {
  await changeSets(context, call, async (trx, unit) =>
    edit(context, trx, call, await senderOf(context, trx, call.user, unit), change),
  );
  await waitForJobs(context);
}

type Chosen = { setId: string; userIds: readonly string[] };

export function assignSet(context: ServerContext, call: UnitCall, { setId, userIds }: Chosen) {
  return changeSets(context, call, async (trx, unit) => {
    const set = await setOfUnit(trx, unit.id, setId);
    const chosen = chosenAviators(await selectMembers(trx, unit.id), userIds);
    const addedIds = new Set(await insertAssignments(trx, setId, idsOf(chosen)));
    const sender = await senderOf(context, trx, call.user, unit);
    const added = chosen.filter(({ id }) => addedIds.has(id));
    await context.jobs.add(
      trx,
      'mail',
      added.map(({ email }) => setAssignedMail(email, sender, set)),
    );
  });
}

/** Takes a set from these aviators or, with none named, from all of them and deletes it. */
export async function withdrawSet(
  context: ServerContext,
  call: UnitCall,
  { setId, userIds }: Partial<Chosen> & { setId: string },
): Promise<void> {
  await changeSets(context, call, async (trx, unit) => {
    const set = await setOfUnit(trx, unit.id, setId);
    const members = await selectMembers(trx, unit.id);
    const chosen = userIds ? chosenAviators(members, userIds) : members;
    const holders = (await holdersOf(trx, chosen, setId)).map(({ member }) => member);
    if (userIds) await deleteAssignments(trx, setId, idsOf(chosen));
    else await deleteSet(trx, setId);

    await queueReissue(context, trx, unit.id, holders);
    const sender = await senderOf(context, trx, call.user, unit);
    await context.jobs.add(
      trx,
      'mail',
      holders.map(({ email }) => setWithdrawnMail(email, sender, set)),
    );
  });
  await waitForJobs(context);
}
