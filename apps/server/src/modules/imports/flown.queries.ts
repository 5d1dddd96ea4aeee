import { TIME_FIELDS, type SavedFlown } from '@rotorbook/domain';
import type { Knex } from 'knex';

import { selectOwned } from '../logbook/logbook.queries';
import { RECORD_TABLES } from '../logbook/logbook.tables';

const FLOWN_FIELDS = [
  'id',
  'date',
  'aircraft',
  'tailNumber',
  'mission',
  'dutyPosition',
  'crewSeat',
  'slices',
  'notes',
  'revision',
] satisfies (keyof SavedFlown)[];

/** What an import compares of every live flight. */
export function findFlown(
  db: Knex,
  userId: string,
  exceptBatches: string[] = [],
): Promise<SavedFlown[]> {
  const live = selectOwned(db, userId, 'flight')
    .select('revision')
    .where({ deleted: false })
    .where((flight) =>
      flight.whereNull('import_batch_id').orWhereNotIn('import_batch_id', exceptBatches),
    );
  const fleet = db('aircraft')
    .where({ user_id: userId })
    .select('id as aircraftId', 'designation as aircraft');
  const tenths = TIME_FIELDS.map((field) => `'${field}', "${field}"`);
  return db
    .select<SavedFlown[]>([
      ...FLOWN_FIELDS,
      db.raw(`json_build_object(${tenths.join()}) as tenths`),
    ])
    .from(live.as('flight'))
    .join(fleet.as('fleet'), (join) => join.using('aircraftId'));
}

/** Every id that the account has given a record, deleted ones included. */
export async function findUsedIds(db: Knex, userId: string): Promise<Set<string>> {
  const { profile, ...tables } = RECORD_TABLES;
  const ids = Object.values(tables).map(({ name }) =>
    db(name).where({ user_id: userId }).select('id'),
  );
  const rows: { id: string }[] = await db.unionAll(ids);
  return new Set(rows.map(({ id }) => id));
}
