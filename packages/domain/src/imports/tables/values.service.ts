import { readHours } from '../../hours/hours.format';
import { isNo, isYes, looksLikeTail, readSeat, saysSimulator } from '../cells/cells.reader';
import { isWeekday } from '../cells/date.reader';
import { isMostly } from '../grouping';
import type { ColumnRole } from './columns.choices';
import type { Meaning } from './headings.reader';

/** A column's values are less sure than any heading. */
const VALUES_RANK = 100;

const isFigure = (value: string) => /^[\d.,:#]/.test(value);
const isTick = (value: string) => !isFigure(value) && (isYes(value) || isNo(value));

/** Headings that people also use for something else, what most values then are, and what those mean. */
const OTHER_USES: [ColumnRole[], (value: string) => unknown, ColumnRole?][] = [
  [['aircraft'], looksLikeTail, 'tail'],
  [['duty'], (value) => (readSeat(value) ?? 'other') !== 'other', 'seat'],
  [['sim', 'simulatorModel'], isTick, 'inSimulator'],
  [
    ['simulatorModel'],
    (value) => saysSimulator(value) || /^(aircraft|acft)$/i.test(value),
    'inSimulator',
  ],
  [['day'], isWeekday],
  [['from', 'to'], readHours],
  [['pic', 'sic', 'dual', 'solo', 'crossCountry'], (value) => !isFigure(value) && !isTick(value)],
  [
    ['instructor', 'dayLandings', 'nightLandings', 'landings', 'nvgOperations'],
    (value) => !isFigure(value),
  ],
];

/** What a heading means over these values: "Aircraft" also heads tails, and "PIC" people's names. */
export function fittedToValues(meaning: Meaning, values: readonly string[]): Meaning | undefined {
  const use = OTHER_USES.find(
    ([roles, test]) => roles.includes(meaning.role) && isMostly(values, test),
  );
  if (!use) return meaning;
  const [, , role] = use;
  return role && { role, rank: VALUES_RANK };
}
