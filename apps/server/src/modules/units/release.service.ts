import type { Knex } from 'knex';

import { deleteMemberRowsOf } from './members.queries';
import { deleteUnitsWithoutManager, lockUnitsOf } from './units.queries';

/**
 * Takes an account that is being deleted out of every unit. A unit left with no manager is
 * dissolved: picking a new one would show its aviators to somebody whom nobody chose.
 */
export async function releaseUnitsOf(trx: Knex, userId: string): Promise<void> {
  const unitIds = await lockUnitsOf(trx, userId);
  await deleteMemberRowsOf(trx, userId);
  await deleteUnitsWithoutManager(trx, unitIds);
}
