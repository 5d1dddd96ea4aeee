import type { KindedRecord, Logbook } from '@rotorbook/domain';
import type { Knex } from 'knex';

import { readLogbook } from '../logbook/logbook.service';

const NO_DAYS = { start: '2000-01-02', end: '2000-01-01' };

export function findAllButFlights(db: Knex, userId: string): Promise<Omit<Logbook, 'flights'>> {
  return readLogbook(db, userId, NO_DAYS);
}

export function kindedRecords(logbook: Omit<Logbook, 'flights'>): KindedRecord[] {
  return [
    ...logbook.aircraft.map((record) => ({ kind: 'aircraft' as const, record })),
    ...logbook.tags.map((record) => ({ kind: 'tag' as const, record })),
    ...logbook.requirements.map((record) => ({ kind: 'requirement' as const, record })),
    ...logbook.broughtForward.map((record) => ({ kind: 'brought_forward' as const, record })),
  ];
}
