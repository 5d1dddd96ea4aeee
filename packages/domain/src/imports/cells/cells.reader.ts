import {
  CONDITION_SYMBOLS,
  CONDITIONS,
  type ConditionSymbol,
} from '../../condition/condition.service';
import { DUTY_POSITIONS, normalizeTail, type CrewSeat } from '../../flight/flight.choices';
import { formatHours, readHours } from '../../hours/hours.format';
import type { Unreadable } from '../imports.types';

/** Few flights last longer, and running totals, meters and afternoon times soon do. */
export const LIKELY_FLIGHT_TENTHS = 120;

/** A cell's text for a message, kept short. */
export const quoted = (text: string) => `"${text.length > 40 ? `${text.slice(0, 40)}…` : text}"`;

/** What people type into a cell to say that it holds nothing. */
export const isEmptyCell = (text: string) => /^([\u2010-\u2015-]*|N\/A|NULL)$/i.test(text);

export const isEmptyOrZero = (text: string) => isEmptyCell(text) || /^[0.,:]+$/.test(text);

export const isDitto = (text: string) => /^(-?["'“”’″〃]+-?|ditto|same( as above)?)$/i.test(text);

/** What a spreadsheet shows in place of a value that it could not work out, such as `#REF!`. */
export const isErrorCell = (text: string) => /^#(#+|N\/A|[A-Z/0]+[!?])$/.test(text);

/** Whether the cell is no name for an aircraft or a duty. */
export const namesNothing = (text: string) =>
  isEmptyCell(text) || isDitto(text) || isErrorCell(text);

export const isYes = (text = '') => /^(y|yes|true|1|x)$/i.test(text);

export const isNo = (text: string) => /^(n|no|none|false)$/i.test(text);

/** Without a unit, seconds or a thousands separator. */
const bareHours = (text: string) =>
  text
    .replace(/(\d) ?(h|hrs?|hours?)\.?$/i, '$1')
    .replace(/^(\d+:\d\d):\d\d$/, '$1')
    .replace(/^(\d{1,2})[,. ](\d{3}[.,]\d+)$/, '$1$2');

/** Tenths, with a line added to `warnings` if they were rounded. */
export function readHoursCell(text: string, warnings: string[]): number | Unreadable {
  if (text === '' || isEmptyOrZero(text)) return 0;
  // `0018` is a time without its colon, or tenths without their point.
  const isLegible = text.length <= 30 && !/^0\d{2,3}$/.test(text);
  const reading = isLegible && (readHours(text) ?? readHours(bareHours(text)));
  if (!reading) return { problem: `${quoted(text)} is not a number of hours. Write 1.5 or 1:30.` };
  if (!reading.exact) warnings.push(`${text} was rounded to ${formatHours(reading.tenths)} h.`);
  return reading.tenths;
}

/** For adding up rows that are not saved, where a cell that cannot be read has its error already. */
export function legibleTenths(text = ''): number {
  if (text === '') return 0;
  const tenths = readHoursCell(text, []);
  return typeof tenths === 'number' && Number.isSafeInteger(tenths * 1e6) ? tenths : 0;
}

const CONDITION_WORDS: Partial<Record<ConditionSymbol, string>> = {
  N: 'NIGHT',
  NG: 'NVG',
  NS: 'NVS',
  W: 'WX',
};

export function readCondition(text: string): ConditionSymbol | undefined {
  const upper = text.toUpperCase();
  return CONDITION_SYMBOLS.find(
    (symbol) =>
      upper === symbol ||
      upper === CONDITION_WORDS[symbol] ||
      upper === CONDITIONS[symbol].meaning.toUpperCase(),
  );
}

const CIVIL_DUTIES = new Map([
  ['PIC', 'PC'],
  ['SIC', 'PI'],
  ['CFI', 'IP'],
]);

/** `p.c.` and `PIC` are `PC`. A custom duty stays as written. */
export function readDuty(text: string): string {
  const symbol = text.normalize('NFKC').replace(/\./g, '').toUpperCase();
  return DUTY_POSITIONS.find((duty) => duty === symbol) ?? CIVIL_DUTIES.get(symbol) ?? text;
}

export const isStandardDuty = (text: string) =>
  DUTY_POSITIONS.some((duty) => duty === readDuty(text));

const SEAT_SPELLINGS: [CrewSeat, RegExp][] = [
  ['left', /^(LS?|LH|LEFT( SEAT)?)$/i],
  ['right', /^(RS?|RH|RIGHT( SEAT)?)$/i],
  ['front', /^(FS?|FRONT( SEAT)?)$/i],
  ['back', /^(BS?|(BACK|REAR|AFT)( SEAT)?)$/i],
  ['other', /^(O|OTHER)$/i],
];

export function readSeat(text: string): CrewSeat | undefined {
  if (isEmptyCell(text)) return 'other';
  return SEAT_SPELLINGS.find(([, spelling]) => spelling.test(text))?.[0];
}

/** CAFRS writes a tandem aircraft's seat after its model: `AH-64E (FS)`. */
export function splitModel(text: string): { model: string; seat: string } {
  const found = /[ (]([FB]S)\)?$/i.exec(text);
  return { model: text.slice(0, found?.index).trim(), seat: found?.[1] ?? '' };
}

export const looksLikeTail = (text: string) => /^(\d\d-?\d{5}|N-?\d\w{1,4})$/i.test(text);

/** Whether a cell, a title or a sheet's name says "Simulator" and no more. */
export const saysSimulator = (text = '') =>
  /^(sim(ulator)?s?|ftd|ffs)( (time|hours|periods?|sessions?|flights?|log))?:?$/i.test(text);

const SERIAL_DIGITS = 7;

/**
 * A spreadsheet turns the serial 0820123 into the number 820123. The zeros go back where the full
 * serial is known, and one goes back unasked where the digits are `surelySerial`.
 */
export function readTail(
  text: string,
  knownTails: ReadonlySet<string>,
  surelySerial: boolean,
): string {
  const tail = isEmptyCell(text) ? '' : normalizeTail(text.replace(/^'|^="|"$|\.0$/g, ''));
  if (!/^[1-9]\d{3,5}(\.0)?$/.test(text)) return tail;
  const serial = tail.padStart(SERIAL_DIGITS, '0');
  return knownTails.has(serial) || (surelySerial && tail.length === SERIAL_DIGITS - 1)
    ? serial
    : tail;
}
