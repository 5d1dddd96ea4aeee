import { TIME_FIELDS } from '@rotorbook/domain';
import type { Knex } from 'knex';

import { selectOwned } from '../logbook/logbook.queries';
import { FLOWN_FIELDS } from './flown';

/** Every live flight, in one short text that crosses to a worker unparsed. `unpackFlown` reads it. */
export async function findPackedFlown(
  db: Knex,
  userId: string,
  exceptBatches: string[] = [],
): Promise<string> {
  const live = selectOwned(db, userId, 'flight')
    .select('revision')
    .where({ deleted: false })
    .where((flight) =>
      flight.whereNull('import_batch_id').orWhereNotIn('import_batch_id', exceptBatches),
    );
  const fleet = db('aircraft')
    .where({ user_id: userId })
    .select('id as aircraftId', 'designation as aircraft');
  const fields = [...FLOWN_FIELDS, ...TIME_FIELDS].map((field) => `"${field}"`);
  const { rows } = await db.raw<{ rows: [{ packed: string }] }>(
    `select coalesce(json_agg(json_build_array(${fields.join()})), '[]')::text as packed
       from ? as flight join ? as fleet using ("aircraftId")`,
    [live, fleet],
  );
  return rows[0].packed;
}
