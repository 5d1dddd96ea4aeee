import type { Knex } from 'knex';

import type { ServerContext } from '../../context';
import { deleteMemberRowsOf } from './members.queries';
import { lockUnitsOf, selectUnitsWithoutManager } from './units.queries';
import { dissolve } from './units.service';

/**
 * Takes an account that is being deleted out of every unit. A unit left with no manager is
 * dissolved: picking a new one would show its aviators to somebody whom nobody chose.
 */
export async function releaseUnitsOf(
  context: ServerContext,
  trx: Knex,
  userId: string,
): Promise<void> {
  const unitIds = await lockUnitsOf(trx, userId);
  await deleteMemberRowsOf(trx, userId);
  for (const unit of await selectUnitsWithoutManager(trx, unitIds)) {
    await dissolve(context, trx, unit, userId);
  }
}
