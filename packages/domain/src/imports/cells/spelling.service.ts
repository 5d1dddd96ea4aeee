import type { Day } from '../../day/day.types';
import { normalizeTail } from '../../flight/flight.choices';
import type { ImportEntry, Workbook } from '../imports.types';
import { isEmptyCell, quoted, readTail } from './cells.reader';
import { readDate, readDayNumber, type DateOrder } from './date.reader';

type Spelling = {
  order: DateOrder;
  today: Day;
  loggedTails: ReadonlySet<string>;
  workbook?: Workbook;
  ownExport: boolean;
};

const LONGEST_TAIL = 10;

/** A tail as the logbook can hold it, and what the pilot should know if that is not as written. */
function fittedTail(written: string, read: string): { tail: string; warning?: string } {
  const tail = read.replace(/[^A-Z0-9]/g, '').slice(0, LONGEST_TAIL);
  if (tail !== read) {
    const saved = tail ? `is saved as ${tail}` : 'is left out';
    return {
      tail,
      warning: `The tail ${quoted(written)} ${saved}: a tail is up to ${LONGEST_TAIL} letters and digits.`,
    };
  }
  if (!tail.startsWith('0') || !/^[1-9]/.test(written)) return { tail };
  return {
    tail,
    warning: `The tail ${written} was read as ${tail}, with the zero that spreadsheets drop.`,
  };
}

function dateProblem(text: string): string {
  return isEmptyCell(text)
    ? 'The date is missing.'
    : `The date ${quoted(text)} cannot be read as a real date.`;
}

/** Gives every date and tail its one spelling, so that the lines of one flight can be told. */
export function normalizeEntries(
  entries: readonly ImportEntry[],
  { order, today, loggedTails, workbook, ownExport }: Spelling,
): ImportEntry[] {
  const distinct = (role: 'date' | 'tail') => [
    ...new Set(entries.map(({ cells }) => cells[role] ?? '')),
  ];
  const dates = distinct('date');
  // Beside 101425, 31425 is a date that lost its leading zero, and not a count of days.
  const mayCountDays = !dates.some((text) => /^\d{6}$/.test(text));
  const dayOf = (text: string) =>
    (mayCountDays && readDayNumber(text, workbook?.from1904)) || readDate(text, order, today);
  const days = new Map(dates.map((text) => [text, dayOf(text)]));
  const knownTails = ownExport
    ? loggedTails
    : new Set([...loggedTails, ...distinct('tail').map(normalizeTail)]);

  return entries.map((entry) => {
    if (entry.passed) return entry;
    const { date: dateText = '', tail: tailText = '' } = entry.cells;
    const date = days.get(dateText) ?? '';
    if (!date && !entry.catchUp)
      return { ...entry, problem: entry.problem ?? dateProblem(dateText) };

    // Only a spreadsheet drops zeros: what is typed on a form stays as typed.
    const surelySerial = !entry.block && Boolean(workbook ?? entry.slices);
    const read = loggedTails.has(tailText)
      ? tailText
      : readTail(tailText, knownTails, surelySerial);
    const { tail, warning } = fittedTail(tailText, read);
    if (date === dateText && tail === tailText) return entry;
    const warnings = warning ? [...(entry.warnings ?? []), warning] : entry.warnings;
    return { ...entry, cells: { ...entry.cells, date, tail }, warnings };
  });
}
