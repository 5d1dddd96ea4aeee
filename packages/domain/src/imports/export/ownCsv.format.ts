import { AIRCRAFT_CLASS_LABELS, ENGINE_LABELS } from '../../aircraft/aircraft.choices';
import type { Aircraft } from '../../aircraft/aircraft.validation';
import type { DutyRoles } from '../../civil/civil.validation';
import { slicesAgree, type ConditionSlice } from '../../condition/condition.service';
import { SEAT_LABELS } from '../../flight/flight.choices';
import type { Flight } from '../../flight/flight.validation';
import {
  COUNT_FIELDS,
  COUNT_LABELS,
  FAA_FIELDS,
  FAA_LABELS,
} from '../../flight/flightDetail.choices';
import { formatHours } from '../../hours/hours.format';
import { totalTenths } from '../../hours/hours.service';
import { CATEGORY_LABELS, TIME_FIELDS, type Tenths } from '../../hours/hours.types';
import { legibleTenths, quoted, readCondition } from '../cells/cells.reader';
import type { EntryCells } from '../imports.types';

/** A flight with the names that a spreadsheet needs in place of its ids. */
export type NamedFlight = {
  flight: Flight;
  aircraft?: Aircraft;
  /** The model that its simulator names. */
  simulates?: string;
  tagName: (id: string) => string | undefined;
  dutyRoles: DutyRoles;
};

export type ExportColumn = [heading: string, cell: (named: NamedFlight) => string | undefined];

const SLICE = /^(\w+) (\S+)(?: (at night|by day))?$/i;
const TAG_COUNT = /^([^]+) [x×] (\d+) (\w+)$/i;
const UUID = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i;
const INSTANT = /^\d{4}-\d\d-\d\dT[\d:.]+Z$/;

const joinList = (items: readonly string[]) =>
  items.map((item) => item.replace(/;/g, ';;')).join('; ');

/** Semicolons part the items in a cell, and a doubled one belongs to a name. */
export function splitTags(cell = ''): string[] {
  return (cell.match(/(?:[^;]|;;)+/g) ?? [])
    .map((name) => name.replace(/;;/g, ';').trim())
    .filter((name) => name !== '');
}

function sliceText({ symbol, tenths, atNight }: ConditionSlice): string {
  const light = atNight === undefined ? '' : atNight ? ' at night' : ' by day';
  return `${symbol} ${formatHours(tenths)}${light}`;
}

export const tagNamesOf = ({ flight, tagName }: NamedFlight) =>
  flight.tagIds.flatMap((id) => tagName(id) ?? []);

const tagCountsOf = ({ flight, tagName }: NamedFlight) =>
  flight.tagCounts
    .filter(({ tagId }) => flight.tagIds.includes(tagId) && tagName(tagId))
    .map(({ tagId, count, mode }) => `${tagName(tagId)} x ${count} ${mode}`);

const yesOrNo = (value?: boolean | null) => (value ? 'Yes' : value === false ? 'No' : '');

/** Rotorbook's own CSV. New columns go at the end, where they move nobody's formulas. */
export const OWN_COLUMNS: ExportColumn[] = [
  ['Date', ({ flight }) => flight.date],
  ['Aircraft', ({ aircraft }) => aircraft?.designation],
  ['Tail Number', ({ flight }) => flight.tailNumber],
  ['Mission', ({ flight }) => flight.mission],
  ['Duty Position', ({ flight }) => flight.dutyPosition],
  ['Seat', ({ flight }) => SEAT_LABELS[flight.crewSeat]],
  ...TIME_FIELDS.map((field): ExportColumn => [
    CATEGORY_LABELS[field],
    ({ flight }) => formatHours(flight.tenths[field]),
  ]),
  ['Total', ({ flight }) => formatHours(totalTenths(flight.tenths))],
  ['Tags', (named) => joinList(tagNamesOf(named))],
  ['Notes', ({ flight }) => flight.notes],
  ['Aircraft Is Simulator', ({ aircraft }) => yesOrNo(aircraft?.simulator)],
  ['Sortie ID', ({ flight }) => flight.sortieId ?? ''],
  ['ID', ({ flight }) => flight.id],
  ['Slices', ({ flight }) => joinList(flight.slices.map(sliceText))],
  ['Route', ({ flight }) => flight.route],
  ...COUNT_FIELDS.map((field): ExportColumn => [
    COUNT_LABELS[field],
    ({ flight }) => String(flight.counts[field] || ''),
  ]),
  ['Tag Counts', (named) => joinList(tagCountsOf(named))],
  ...FAA_FIELDS.map((field): ExportColumn => [
    FAA_LABELS[field],
    ({ flight: { faaTenths } }) => (faaTenths[field] === null ? '' : formatHours(faaTenths[field])),
  ]),
  ['Aircraft Is Civil', ({ aircraft }) => yesOrNo(aircraft?.civil)],
  [
    'Aircraft Class',
    ({ aircraft }) => (aircraft?.class ? AIRCRAFT_CLASS_LABELS[aircraft.class] : ''),
  ],
  ['Engine Type', ({ aircraft }) => (aircraft?.engine ? ENGINE_LABELS[aircraft.engine] : '')],
  ['Engines', ({ aircraft }) => String(aircraft?.engines ?? '')],
  ['Simulates', ({ simulates }) => simulates],
  ['Logged At', ({ flight }) => flight.loggedAt ?? ''],
];

/** Reads back the cells that only our export has. Slices give way to hours that were edited since. */
export function readOwnCells(cells: EntryCells, tenths: Tenths, warnings: string[]) {
  const slices = splitTags(cells.slices).flatMap((text): ConditionSlice | [] => {
    const [, written = '', hours, light] = SLICE.exec(text) ?? [];
    const symbol = readCondition(written);
    return symbol
      ? { symbol, tenths: legibleTenths(hours), ...(light && { atNight: /night/i.test(light) }) }
      : [];
  });
  const agree = slicesAgree({ tenths, slices });
  if (!agree) warnings.push('The slices do not come to the row’s hours, and were left out.');

  const tagCounts = splitTags(cells.tagCounts).flatMap((text) => {
    const [, tag, count, mode = ''] = TAG_COUNT.exec(text) ?? [];
    if (!tag)
      warnings.push(`The tag count ${quoted(text)} was left out. Write it as Hoist x 2 NG.`);
    return tag ? { tag, count: Number(count), mode: mode.toUpperCase() } : [];
  });
  const matching = (pattern: RegExp, text = '') => (pattern.test(text) ? text : undefined);
  return {
    id: matching(UUID, cells.id),
    loggedAt: matching(INSTANT, cells.loggedAt?.toUpperCase()),
    slices: agree ? slices : [],
    tagCounts,
  };
}
