import type { IssuingLogbook, RequirementSet } from '@rotorbook/domain';
import type { Knex } from 'knex';
import { findLive } from '../../logbook/logbook.queries';

type Assignment = {
  setId: string;
  memberId: string;
  acceptedVersion: number;
  news: string[];
};

const sets = (db: Knex) =>
  db('requirement_sets')
    .select<RequirementSet[]>('id', 'name', 'version', 'requirements')
    .orderByRaw('lower(name), id');

export async function selectSets(db: Knex, unitId: string): Promise<RequirementSet[]> {
  return sets(db).where('unit_id', unitId);
}

export async function selectSetsById(db: Knex, ids: string[]): Promise<RequirementSet[]> {
  return sets(db).whereIn('id', ids);
}

/** False when another unit's set has this id. */
export async function saveSet(db: Knex, unitId: string, set: RequirementSet): Promise<boolean> {
  const saved = await db('requirement_sets')
    .insert({ ...set, unit_id: unitId, requirements: JSON.stringify(set.requirements) })
    .onConflict('id')
    .merge()
    .where('requirement_sets.unit_id', unitId)
    .returning('id');
  return saved.length > 0;
}

export async function deleteSet(db: Knex, id: string): Promise<void> {
  await db('requirement_sets').where({ id }).delete();
}

/** `appliedVersion` is that of the set when the aviator's logbook was last brought in line with it. */
export async function selectAssignments(
  db: Knex,
  memberIds: string[],
): Promise<(Assignment & { appliedVersion: number })[]> {
  return db('set_assignments')
    .whereRaw('member_id = any(?)', [memberIds])
    .select('set_id as setId', 'member_id as memberId')
    .select('accepted_version as acceptedVersion', 'applied_version as appliedVersion', 'news');
}

/** Gives the members who did not have the set already. */
export async function insertAssignments(
  db: Knex,
  setId: string,
  memberIds: readonly string[],
): Promise<string[]> {
  if (memberIds.length === 0) return [];
  const added: { member_id: string }[] = await db('set_assignments')
    .insert(memberIds.map((id) => ({ set_id: setId, member_id: id })))
    .onConflict()
    .ignore()
    .returning('member_id');
  return added.map((row) => row.member_id);
}

export async function deleteAssignments(db: Knex, setId: string, memberIds: readonly string[]) {
  await db('set_assignments').where('set_id', setId).whereIn('member_id', memberIds).delete();
}

export async function updateAssignments(db: Knex, assignments: readonly Assignment[]) {
  await db.raw(
    `update set_assignments set accepted_version = "acceptedVersion", news = given.news
     from json_to_recordset(?) as given ("setId" uuid, "memberId" uuid, "acceptedVersion" int, news jsonb)
     where set_id = "setId" and member_id = "memberId"`,
    [JSON.stringify(assignments)],
  );
}

export async function markApplied(db: Knex, memberId: string, { id, version }: RequirementSet) {
  await db('set_assignments')
    .where({ set_id: id, member_id: memberId })
    .update({ applied_version: version });
}

/** An aviator's requirements as stored, with all that they refer to. */
export async function selectRequirementsAndNames(
  db: Knex,
  userId: string,
): Promise<IssuingLogbook> {
  return {
    birthMonth: (await findLive(db, userId, 'profile'))[0]?.birthMonth ?? null,
    aircraft: await findLive(db, userId, 'aircraft'),
    tags: await findLive(db, userId, 'tag'),
    requirements: await findLive(db, userId, 'requirement'),
  };
}
