import type { Day } from '../../day/day.types';
import { normalizeTail } from '../../flight/flight.choices';
import { isOwnExport } from '../export.format';
import type { ImportEntry } from '../imports.types';
import { quoted, readTail } from './cells.reader';
import { readDate, type DateOrder } from './date.reader';

type Spelling = {
  order: DateOrder;
  today: Day;
  loggedTails: ReadonlySet<string>;
  workbook: boolean;
};

/** Gives every date and tail its one spelling, so that the lines of one flight can be told. */
export function normalizeEntries(
  entries: readonly ImportEntry[],
  spelling: Spelling,
): ImportEntry[] {
  const { order, today, loggedTails, workbook } = spelling;
  const distinct = (role: 'date' | 'tail') => [
    ...new Set(entries.map(({ cells }) => cells[role] ?? '')),
  ];
  const days = new Map(distinct('date').map((text) => [text, readDate(text, order, today)]));
  const knownTails = new Set([...loggedTails, ...distinct('tail').map(normalizeTail)]);

  return entries.map((entry) => {
    const { date: dateText = '', tail: tailText = '' } = entry.cells;
    const date = days.get(dateText);
    if (!date) {
      const problem = dateText
        ? `The date ${quoted(dateText)} cannot be read as a real date.`
        : 'The date is missing.';
      return { ...entry, problem: entry.problem ?? problem };
    }
    // Only a spreadsheet drops zeros: what is typed on a form stays as typed.
    const surelySerial = !entry.block && (workbook || entry.slices !== undefined);
    const tail = loggedTails.has(tailText)
      ? tailText
      : readTail(tailText, isOwnExport(entry) ? loggedTails : knownTails, surelySerial);
    if (date === dateText && tail === tailText) return entry;

    const padded = tail.startsWith('0') && /^[1-9]/.test(tailText);
    const warning = padded
      ? `The tail ${tailText} was read as ${tail}, with the zero that spreadsheets drop.`
      : undefined;
    return { ...entry, cells: { ...entry.cells, date, tail }, warning: entry.warning ?? warning };
  });
}
