import type { Logbook } from '../../record/record.types';
import { BACKUP_VERSION, restoreSchema } from './backup.validation';

/** Whatever a flight leaves empty is empty by default, and leaving it out halves the file. */
function withoutEmpties(_: string, value: unknown): unknown {
  const isEmpty = value === null || value === '' || (Array.isArray(value) && value.length === 0);
  return isEmpty ? undefined : value;
}

/** The whole logbook as JSON, with each record as its schema has it and a line for each flight. */
export function logbookAsJson(logbook: Logbook): string {
  const lists = restoreSchema
    .keyof()
    .options.map((list) => `"${list}":${JSON.stringify(logbook[list])},`);
  const flights = logbook.flights.map((flight) => JSON.stringify(flight, withoutEmpties)).reverse();
  return [
    `{"rotorbook":${BACKUP_VERSION},`,
    ...lists,
    '"flights":[',
    flights.join(',\n'),
    ']}\n',
  ].join('\n');
}
