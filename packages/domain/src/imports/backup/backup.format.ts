import type { Flight } from '../../flight/flight.validation';
import type { Logbook } from '../../record/record.types';
import { BACKUP_VERSION, restoreSchema } from './backup.validation';

const isEmpty = (value: unknown) =>
  value === '' || value === null || (typeof value === 'object' && Object.keys(value).length === 0);

const without = (fields: object, isDefault: (value: unknown) => boolean) =>
  Object.fromEntries(Object.entries(fields).filter(([, value]) => !isDefault(value)));

/** Leaves out what is so by default, which keeps the longest logbook within an import's size. */
function compact({ updatedAt, deleted, source, ...flight }: Flight) {
  const tenths = without(flight.tenths, (value) => value === 0);
  const counts = without(flight.counts, (value) => value === 0);
  const faaTenths = without(flight.faaTenths, isEmpty);
  return without({ ...flight, tenths, counts, faaTenths }, isEmpty);
}

/** The whole logbook as JSON, with each record as its schema has it and a line for each flight. */
export function logbookAsJson(logbook: Logbook): string {
  const lists = restoreSchema
    .keyof()
    .options.map((list) => `"${list}":${JSON.stringify(logbook[list])},`);
  const flights = logbook.flights.map((flight) => JSON.stringify(compact(flight))).reverse();
  return [
    `{"rotorbook":${BACKUP_VERSION},`,
    ...lists,
    '"flights":[',
    flights.join(',\n'),
    ']}\n',
  ].join('\n');
}
