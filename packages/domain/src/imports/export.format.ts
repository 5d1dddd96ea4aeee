import type { Aircraft } from '../aircraft/aircraft.validation';
import { SEAT_LABELS } from '../flight/flight.choices';
import type { Flight } from '../flight/flight.validation';
import { formatHours } from '../hours/hours.format';
import { totalTenths } from '../hours/hours.service';
import { CATEGORY_LABELS, TIME_FIELDS } from '../hours/hours.types';
import type { ImportEntry } from './imports.types';

/** The header of Rotorbook's own CSV. */
export const EXPORT_HEADINGS = [
  'Date',
  'Aircraft',
  'Tail Number',
  'Mission',
  'Duty Position',
  'Seat',
  ...TIME_FIELDS.map((field) => CATEGORY_LABELS[field]),
  'Total',
  'Tags',
  'Notes',
  'Aircraft Is Simulator',
  'Sortie ID',
  'ID',
];

/** Only our export says of each aircraft whether it is a simulator. Its text is taken as it stands. */
export const isOwnExport = (entry: ImportEntry) => entry.cells.simulator !== undefined;

const joinTags = (names: readonly string[]) =>
  names.map((name) => name.replace(/;/g, ';;')).join('; ');

/** Semicolons part the tags in a cell, and a doubled one belongs to a name. */
export function splitTags(cell: string): string[] {
  return (cell.match(/(?:[^;]|;;)+/g) ?? [])
    .map((name) => name.replace(/;;/g, ';').trim())
    .filter((name) => name !== '');
}

/** One flight's cells under `EXPORT_HEADINGS`. */
export function exportCells(
  flight: Flight,
  aircraft: Pick<Aircraft, 'designation' | 'simulator'> | undefined,
  tagNames: readonly string[],
): string[] {
  return [
    flight.date,
    aircraft?.designation ?? '',
    flight.tailNumber,
    flight.mission,
    flight.dutyPosition,
    SEAT_LABELS[flight.crewSeat],
    ...TIME_FIELDS.map((field) => formatHours(flight.tenths[field])),
    formatHours(totalTenths(flight.tenths)),
    joinTags(tagNames),
    flight.notes,
    aircraft?.simulator ? 'Yes' : 'No',
    flight.sortieId ?? '',
    flight.id,
  ];
}
