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
