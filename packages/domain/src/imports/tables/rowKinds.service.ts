import { MAX_FLIGHT_TENTHS } from '../../hours/hours.validation';
import { isDitto, isErrorCell, isStandardDuty, isYes, readCondition } from '../cells/cells.reader';
import { isDateCell } from '../cells/date.reader';
import type { ImportEntry, TableRow } from '../imports.types';
import type { PassReason } from '../passedOver.choices';
import { isHeaderRow } from './header.reader';
import { comesTo, hoursCellsOf, type Sum } from './runningSums';

/** `unsure` is a row that could as well be a total as a flight. */
export type RowKind = PassReason | 'flight' | 'catch_up' | 'unsure';

type RowFacts = {
  entry: ImportEntry;
  row: TableRow;
  /** Its hours, column by column, and the sums that a total in its place could hold. */
  sums: () => { own: number[]; above: Sum[] };
  /** The row above, if it is a flight that this one could continue. */
  flightAbove?: ImportEntry;
};

const LONG_LEG_TENTHS = 60;

const TOTAL_WORD = /\b(sub-? ?)?totals?\b|^(sum|ttl|tot|[my]td|cumulative)\b/i;
const EARLIER_WORD =
  /\b(brought|carried|carry|totals?|amount|amt|balance|time|hours)\s?(forward(ed)?|fwd|over)\b|^(forward|fwd)$|^[bc]\/f$|^(previous|prior|earlier|opening|starting)\b/i;
/** Free text must be a label and no more, so that "Total hydraulic failure" stays a flight. */
const TOTAL_LABEL =
  /^(\S+\s){0,2}((sub-?\s?)?totals?|sum|(brought|carried)\s(forward|over))(\s(hours|time|\d+|(for|of|this|to)\s.{1,20}))?:?$/i;

const labelsOf = ({ cells }: ImportEntry) =>
  [cells.date, cells.aircraft, cells.tail, cells.duty, cells.condition].filter(
    (cell) => cell !== undefined,
  );

function holdsSums({ sums }: RowFacts): Sum[] {
  const { own, above } = sums();
  return above.filter((sum) => own.every((tenths, column) => comesTo(sum, column, tenths)));
}

/** Totals from before the file can be brought forward if they name an aircraft. */
function earlierKind(facts: RowFacts): RowKind {
  const { aircraft = '' } = facts.entry.cells;
  if (holdsSums(facts).length > 0) return 'total';
  const isNamed = aircraft !== '' && !EARLIER_WORD.test(aircraft) && !TOTAL_WORD.test(aircraft);
  return isNamed ? 'catch_up' : 'earlier_total';
}

/** A total can leave columns out, take in a cell that cannot be read, or be out of date. */
function mayBeSum(own: readonly number[], sum: Sum): boolean {
  if (sum.rows > 1 && own.some((tenths) => tenths > LONG_LEG_TENTHS)) return true;
  return own.every((tenths, column) =>
    sum.unread > 0
      ? tenths >= (sum.tenths[column] ?? 0)
      : tenths === 0 || comesTo(sum, column, tenths),
  );
}

/** A row that has hours, and at most a date or an aircraft beside them. */
function bareKind(facts: RowFacts): RowKind {
  const { own, above } = facts.sums();
  const { date, aircraft } = facts.entry.cells;
  const couldBeLeg = facts.flightAbove && !date && !aircraft;
  const exact = holdsSums(facts);
  if (exact.some((sum) => sum.rows > 1 || !(couldBeLeg || date))) return 'total';
  if (own.some((tenths) => tenths > MAX_FLIGHT_TENTHS)) {
    return above.length > 0 ? 'total' : earlierKind(facts);
  }
  return couldBeLeg && own.some(Boolean) && above.some((sum) => mayBeSum(own, sum))
    ? 'unsure'
    : 'flight';
}

/** Under the flights, people write lines such as "May", "Required" and "To go", which look like legs. */
function isDoubtfulLeg({ entry, row, flightAbove, sums }: RowFacts): boolean {
  const { date, aircraft, flightNumber, condition = '', duty = '' } = entry.cells;
  if (!flightAbove || date || aircraft || row.merged) return false;
  if (flightNumber || readCondition(condition) || isStandardDuty(duty) || isDitto(duty))
    return false;
  if (duty) return duty !== flightAbove.cells.duty;
  const { own, above } = sums();
  return above.some((sum) => sum.rows > 1 && mayBeSum(own, sum));
}

/** Another program's export has one flight a row, and ground lessons among them. */
export function exportedRowKind({ entry, row }: RowFacts): RowKind {
  const { date = '', catchUp } = entry.cells;
  if (isHeaderRow(row)) return 'header';
  if (hoursCellsOf(entry).length === 0) return 'no_hours';
  if (isYes(catchUp)) return 'catch_up';
  return TOTAL_WORD.test(date) ? 'total' : 'flight';
}

/** What a row is in a table that a person may have laid out. Any row with hours that is no total is a flight. */
export function rowKind(facts: RowFacts): RowKind {
  const { entry, row } = facts;
  const { date = '', aircraft = '', duty, name = '', condition = '', runningTotal } = entry.cells;
  const isDated = isDateCell(date);
  if (!isDated && isHeaderRow(row)) return 'header';

  const hours = hoursCellsOf(entry);
  const hasFigures = hours.some((text) => /[1-9]/.test(text) || isErrorCell(text));
  const labels = labelsOf(entry);
  if (labels.some((label) => EARLIER_WORD.test(label)))
    return hasFigures ? earlierKind(facts) : 'title';
  if ([...labels, name].some((label) => TOTAL_WORD.test(label))) return 'total';
  if (/^all( aircraft| types)?$/i.test(aircraft)) return 'total';

  if (!hasFigures && !(isDated && (aircraft || hours.length > 0)) && !readCondition(condition)) {
    if (runningTotal) return 'total';
    return isDated || (aircraft && duty) ? 'no_hours' : 'title';
  }

  const label = row.cells.find((cell) => cell.length > 2 && TOTAL_LABEL.test(cell));
  if (label && !(isDated && aircraft))
    return EARLIER_WORD.test(label) ? earlierKind(facts) : 'total';
  if (label && holdsSums(facts).length > 0) return 'total';
  if (label && EARLIER_WORD.test(label)) return 'catch_up';
  if (label && facts.sums().above.length > 0) return 'unsure';

  const isBare =
    !(date && aircraft) &&
    !row.merged &&
    !entry.cells.tail &&
    !entry.cells.flightNumber &&
    row.cells.every((cell) => cell === date || cell === aircraft || /^[\d\s.,:-]*$/.test(cell));
  if (isBare) return bareKind(facts);
  return isDoubtfulLeg(facts) ? 'unsure' : 'flight';
}
