import { aircraftKey } from '../../aircraft/aircraft.service';
import { CONDITIONS } from '../../condition/condition.service';
import { formatDay } from '../../day/day.format';
import { SEAT_LABELS, wordKey } from '../../flight/flight.choices';
import { sortieTenths } from '../../flight/sortie.service';
import { formatHours } from '../../hours/hours.format';
import { categoryTenths, totalTenths } from '../../hours/hours.service';
import { CATEGORY_LABELS, TIME_FIELDS, type Tenths } from '../../hours/hours.types';
import { groupedBy } from '../grouping';
import { tailsFit, tenthsFlown, type Flown, type Pairing, type Unstated } from './flown';

export const COMPARED_TIMES = ['total', ...TIME_FIELDS] as const;
export const COMPARED_TEXTS = [
  'date',
  'aircraft',
  'tailNumber',
  'dutyPosition',
  'crewSeat',
  'mission',
] as const;
export const COMPARED_FIELDS = [...COMPARED_TEXTS, ...COMPARED_TIMES, 'slices'] as const;
type ComparedField = (typeof COMPARED_FIELDS)[number];

export const COMPARED_LABELS: Record<ComparedField, string> = {
  ...CATEGORY_LABELS,
  date: 'Date',
  aircraft: 'Aircraft',
  tailNumber: 'Tail',
  dutyPosition: 'Duty',
  crewSeat: 'Seat',
  mission: 'Mission',
  slices: 'Conditions',
};

/** One field as each side has it, ready to show. */
export type FieldDifference = { field: ComparedField; logbook: string; file: string };

type Share = { text: string; tenths: number };

const whole =
  (textOf: (flight: Flown) => string) =>
  (flight: Flown): Share[] => [{ text: textOf(flight), tenths: totalTenths(flight.tenths) }];

/** How a flight's hours divide by each field. A blank text is not stated, and is not compared. */
const SHARES: [ComparedField, (flight: Flown) => Share[], keyOf: (text: string) => string][] = [
  ['date', whole((flight) => flight.date), wordKey],
  ['aircraft', whole((flight) => flight.aircraft), aircraftKey],
  ['dutyPosition', whole((flight) => flight.dutyPosition), wordKey],
  [
    'crewSeat',
    whole(({ crewSeat }) => (crewSeat === 'other' ? '' : SEAT_LABELS[crewSeat])),
    wordKey,
  ],
  ['mission', whole((flight) => flight.mission), wordKey],
  [
    // In an aircraft the conditions show as kinds of time. In a simulator only its slices have them.
    'slices',
    ({ tenths: { sim }, slices }) =>
      sim > 0 && slices.length > 0
        ? slices.map(({ symbol, tenths }) => ({ text: symbol, tenths }))
        : [{ text: '', tenths: sim }],
    wordKey,
  ],
];

function sharesDifference(
  { rows, saved }: Pairing,
  [field, sharesOf, keyOf]: (typeof SHARES)[number],
) {
  const texts = new Set<string>();
  for (const flight of saved.concat(rows)) for (const { text } of sharesOf(flight)) texts.add(text);
  if (texts.size === 1 || texts.has('')) return [];

  const sides = [saved.flatMap(sharesOf), rows.flatMap(sharesOf)];
  const [ours = [], theirs = []] = sides.map((shares) =>
    [...groupedBy(shares, ({ text }) => keyOf(text))].map(([key, own]) => ({
      key,
      text: field === 'date' ? formatDay(own[0].text) : own[0].text,
      tenths: own.reduce((sum, { tenths }) => sum + tenths, 0),
    })),
  );
  // Where the totals differ, so must the shares, and the total's own line says that.
  const byHours = tenthsFlown(rows) === tenthsFlown(saved);
  const outline = (shares: typeof ours) =>
    shares
      .map(({ key, tenths }) => `${key} ${byHours && tenths}`)
      .sort()
      .join();
  const shown = (shares: typeof ours) =>
    shares
      .map(({ text, tenths }) => (shares.length > 1 ? `${text} ${formatHours(tenths)}` : text))
      .join(', ');
  return outline(ours) === outline(theirs)
    ? []
    : { field, logbook: shown(ours), file: shown(theirs) };
}

function tailDifference({ rows, saved }: Pairing): FieldDifference[] {
  const isStray = (others: Flown[]) => (flight: Flown) =>
    !others.some((other) => tailsFit(flight, other));
  if (!rows.some(isStray(saved)) && !saved.some(isStray(rows))) return [];
  const shown = (flights: Flown[]) =>
    [...new Set(flights.flatMap(({ tailNumber }) => tailNumber || []))].join(', ');
  return [{ field: 'tailNumber', logbook: shown(saved), file: shown(rows) }];
}

/** The rows' hours, with the logbook's word on whatever their file leaves unstated. */
export function fileTenths({ rows, saved }: Pairing, unstated: Unstated): Tenths {
  const [ours, theirs] = [sortieTenths(saved), sortieTenths(rows)];
  if (saved.length === 0) return theirs;
  const flown = theirs.day + theirs.night;
  const guessed = (atNight: boolean) =>
    (unstated.instrumentLight
      ? rows.flatMap(({ tenths, slices }) => (tenths.sim ? [] : slices))
      : []
    )
      .filter((slice) => !CONDITIONS[slice.symbol].light && slice.atNight === atNight)
      .reduce((sum, { tenths }) => sum + tenths, 0);
  const [least, most] = unstated.times.includes('night')
    ? [0, Infinity]
    : [theirs.night - guessed(true), theirs.night + guessed(false)];

  if (ours.night >= least && ours.night <= most) theirs.night = Math.min(ours.night, flown);
  theirs.day = flown - theirs.night;
  for (const field of unstated.times) {
    if (field === 'nvg' || field === 'nvs') theirs[field] = Math.min(ours[field], theirs.night);
    if (field === 'hood' || field === 'weather') theirs[field] = Math.min(ours[field], flown);
  }
  return theirs;
}

/** Where paired flights differ, however each side cuts them. What either leaves unstated is no difference. */
export function fieldDifferences(pairing: Pairing, unstated: Unstated): FieldDifference[] {
  const [ours, theirs] = [sortieTenths(pairing.saved), fileTenths(pairing, unstated)];
  const times = COMPARED_TIMES.flatMap((field) => {
    const [logbook, file] = [categoryTenths(ours, field), categoryTenths(theirs, field)];
    return logbook === file
      ? []
      : { field, logbook: formatHours(logbook), file: formatHours(file) };
  });
  return [
    ...SHARES.filter(([field]) => field !== 'dutyPosition' || !unstated.duty).flatMap((shares) =>
      sharesDifference(pairing, shares),
    ),
    ...tailDifference(pairing),
    ...times,
  ];
}
