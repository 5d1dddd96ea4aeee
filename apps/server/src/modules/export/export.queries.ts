import type { Flight } from '@rotorbook/domain';
import type { Knex } from 'knex';

import { recordFromRow, selectOwned } from '../logbook/logbook.queries';

type FlightOrder = Pick<Flight, 'id' | 'date' | 'loggedAt' | 'updatedAt'>;

const selectFlights = (db: Knex, userId: string) =>
  selectOwned(db, userId, 'flight').where({ deleted: false });

/** As much of every flight as puts it in order. */
export function findFlightOrder(db: Knex, userId: string): Promise<FlightOrder[]> {
  return db
    .from(selectFlights(db, userId).as('live'))
    .select('id', 'date', 'loggedAt', 'updatedAt');
}

export async function findFlights(db: Knex, userId: string, ids: string[]): Promise<Flight[]> {
  const rows = await selectFlights(db, userId).whereRaw('id = any(?::uuid[])', [ids]);
  return rows.map((row) => recordFromRow('flight', row));
}
