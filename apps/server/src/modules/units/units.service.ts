import { MAX_MANAGED_UNITS, type UnitFields } from '@rotorbook/domain';
import type { Knex } from 'knex';

import type { ServerContext } from '../../context';
import { Refusal } from '../../refusal';
import type { User } from '../account/account.types';
import { inSnapshot } from '../logbook/logbook.queries';
import { activateMember, saveInvitations } from './members.queries';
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

export async function managedUnit(db: Knex, { user, unitId }: UnitCall): Promise<Unit> {
  const unit = await findManagedUnit(db, user.id, unitId);
  if (!unit)
    throw new Refusal(404, 'no_such_unit', 'This unit does not exist, or you do not manage it.');
  return unit;
}

/** Reads from one moment, at which the caller manages the unit. */
export function readAsManager<Result>(
  { db }: ServerContext,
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

export function createUnit(
  { db, now }: ServerContext,
  user: User,
  { name }: UnitFields,
): Promise<{ id: string }> {
  return db.transaction(async (trx) => {
    if ((await selectManagedUnits(trx, user.id)).length >= MAX_MANAGED_UNITS) {
      throw new Refusal(409, 'too_many_units', `You can create up to ${MAX_MANAGED_UNITS} units.`);
    }
    const id = crypto.randomUUID();
    await insertUnit(trx, { id, name });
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
  return changeAsManager(context, call, (trx, { id }) => updateUnit(trx, { id, name }));
}

export function dissolveUnit(context: ServerContext, call: UnitCall): Promise<void> {
  return changeAsManager(context, call, (trx, { id }) => deleteUnit(trx, id));
}
