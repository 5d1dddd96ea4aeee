import type { UnitRole } from '@rotorbook/domain';

import type { Pilot, Stack } from '../stack';

export type ManagedUnit = { manager: Pilot; unitId: string };

export async function foundUnit(
  stack: Pick<Stack, 'createPilot'>,
  name = 'A Company',
  founder?: Pilot,
): Promise<ManagedUnit> {
  const manager = founder ?? (await stack.createPilot());
  return { manager, unitId: (await manager.api.units.create({ name })).id };
}

/** Invites a pilot, who accepts. */
export async function enlist(
  { manager, unitId }: ManagedUnit,
  pilot: Pilot,
  role: UnitRole = 'aviator',
): Promise<Pilot> {
  await manager.api.units.invite(unitId, pilot.email, role);
  await pilot.api.units.accept(unitId, role);
  return pilot;
}

/** Makes accounts members and assigns them a set, much faster than inviting them. */
export async function enlistWithoutMail(
  { context: { db, now } }: Pick<Stack, 'context'>,
  { unitId, setId, heldVersion = 0 }: { unitId: string; setId: string; heldVersion?: number },
  userIds: string[],
): Promise<void> {
  await db.raw(
    `with added as (
       insert into unit_members (unit_id, email, user_id, role, status, invited_at)
       select :unitId, email, id, 'aviator', 'active', :now from users where id = any(:userIds)
       returning id)
     insert into set_assignments (set_id, member_id, accepted_version, applied_version)
     select :setId, id, :heldVersion, :heldVersion from added`,
    { unitId, setId, heldVersion, userIds, now: now() },
  );
}
