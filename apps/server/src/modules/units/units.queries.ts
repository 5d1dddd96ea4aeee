import type { Knex } from 'knex';

export type Unit = { id: string; name: string };

function managedBy(db: Knex, userId: string) {
  const roles = db('unit_members').where({ user_id: userId, role: 'manager', status: 'active' });
  return db<Unit>('units').whereIn('id', roles.select('unit_id')).select('id', 'name');
}

export async function selectManagedUnits(db: Knex, userId: string): Promise<Unit[]> {
  return managedBy(db, userId).orderByRaw('lower(name), id');
}

export async function findManagedUnit(
  db: Knex,
  userId: string,
  unitId: string,
): Promise<Unit | undefined> {
  return managedBy(db, userId).where('id', unitId).first();
}

/**
 * Makes changes to a unit take turns, so that two managers cannot both be "not the last". Those who
 * only need it to stay as it is can hold it `shared`, all at once.
 */
export async function lockUnit(trx: Knex, unitId: string, mode?: 'shared'): Promise<void> {
  const unit = trx('units').where('id', unitId).select('id');
  await (mode ? unit.forShare() : unit.forUpdate());
}

/** Locks every unit that the user belongs to, and gives their ids. */
export async function lockUnitsOf(trx: Knex, userId: string): Promise<string[]> {
  const unitIds = trx('unit_members').where('user_id', userId).select('unit_id');
  return trx<Unit>('units').whereIn('id', unitIds).orderBy('id').forUpdate().pluck('id');
}

/** False when a unit has this id already. */
export async function insertUnit(db: Knex, unit: Unit): Promise<boolean> {
  return (await db('units').insert(unit).onConflict('id').ignore().returning('id')).length > 0;
}

export async function updateUnit(db: Knex, { id, name }: Unit): Promise<void> {
  await db('units').where({ id }).update({ name });
}

export async function deleteUnit(db: Knex, id: string): Promise<void> {
  await db('units').where({ id }).delete();
}

export async function selectUnitsWithoutManager(
  db: Knex,
  unitIds: readonly string[],
): Promise<Unit[]> {
  const managers = db('unit_members')
    .whereRaw('unit_id = units.id')
    .where({ role: 'manager', status: 'active' });
  return db<Unit>('units').whereIn('id', unitIds).whereNotExists(managers).select('id', 'name');
}

export function selectUnitIds(db: Knex): Promise<string[]> {
  return db<Unit>('units').pluck('id');
}
