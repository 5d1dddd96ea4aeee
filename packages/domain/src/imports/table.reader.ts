import { TIME_FIELDS } from '../hours/hours.types';
import { unguardCell } from '../reports/csv.format';
import type { ColumnRole } from './columns.choices';
import { hasSlices, isHeadingOf, type ColumnRoles } from './columns.service';
import { looksLikeDate } from './date.reader';
import type { ImportEntry, ImportTable, TableRow, WrittenSlice } from './imports.types';
import type { ColumnMatch } from './imports.validation';

const HOURS_ROLES: readonly (ColumnRole | null)[] = [...TIME_FIELDS, 'unaided', 'hours'];
const SUM_WORD = /\b(sub-?)?totals?\b|\bforward\b|^sum\b/i;

/** The nth condition column goes with the nth duty, hours and seat column, or with the only one. */
function sliceReader({ roles, duty }: ColumnMatch): (cells: string[]) => WrittenSlice[] {
  const columnsOf = (wanted: ColumnRole) =>
    roles.flatMap((role, column) => (role === wanted ? column : []));
  const cellReader = (role: ColumnRole) => {
    const columns = columnsOf(role);
    const shared = columns.length === 1 && role !== 'hours';
    return (cells: string[], nth: number) => cells[columns[shared ? 0 : nth] ?? -1] ?? '';
  };
  const [dutyOf, hoursOf, seatOf] = [cellReader('duty'), cellReader('hours'), cellReader('seat')];
  const conditions = columnsOf('condition');
  return (cells) =>
    conditions.map((column, nth) => ({
      duty: dutyOf(cells, nth) || duty,
      condition: cells[column] ?? '',
      hours: hoursOf(cells, nth),
      seat: seatOf(cells, nth),
    }));
}

function cellsByRole(row: TableRow, { roles, duty }: ColumnMatch): ImportEntry['cells'] {
  const cells: ImportEntry['cells'] = {};
  roles.forEach((role, column) => {
    if (role) cells[role] ||= unguardCell(row.cells[column] ?? '');
  });
  cells.duty ||= duty;
  return cells;
}

/** False for titles, repeated headers and subtotals, which are neither flights nor errors. */
function isFlightRow(cells: ImportEntry['cells'], fixedDuty: string): boolean {
  const { date = '', aircraft = '', tail = '', name = '' } = cells;
  const duty = cells.duty === fixedDuty ? '' : (cells.duty ?? '');
  const hasHours = HOURS_ROLES.some((role) => role && /[1-9]/.test(cells[role] ?? ''));
  const labels = [date, aircraft, tail, name, duty, cells.condition ?? ''];
  const isSum = () => labels.some((label) => SUM_WORD.test(label));

  if (aircraft && duty) return looksLikeDate(date) || !(isSum() || isHeadingOf('date', date));
  if (isSum()) return false;
  if (looksLikeDate(date)) return hasHours || aircraft !== '';
  return hasHours && (duty !== '' || (aircraft !== '' && (fixedDuty !== '' || /\d/.test(date))));
}

/** `1,5` typed into a comma-separated file falls into two cells and moves the rest along. */
function splitsHours({ cells }: TableRow, roles: ColumnRoles): boolean {
  return roles.some(
    (role, column) =>
      HOURS_ROLES.includes(role) && /^\d+,\d\d?$/.test(`${cells[column]},${cells[column + 1]}`),
  );
}

function widthProblem(row: TableRow, roles: ColumnRoles, table: ImportTable): string | undefined {
  const extra = row.cells.slice(roles.length);
  if (extra.length > 0 && (extra.some(Boolean) || splitsHours(row, roles))) {
    return 'This row has more cells than the header. Put quotes around a value that holds the separator.';
  }
  const isCut =
    table.endsMidLine &&
    row === table.rows.at(-1) &&
    row.cells.length < roles.length &&
    row.cells.some(looksLikeDate) &&
    (table.rows.at(-2)?.cells.length ?? 0) >= roles.length;
  return isCut ? 'The file is cut off in the middle of this row.' : undefined;
}

/** The entries under the header, which is `table.rows[headerIndex]`. */
export function tableEntries(
  table: ImportTable,
  headerIndex: number,
  match: ColumnMatch,
): ImportEntry[] {
  const slicesOf = hasSlices(match.roles) ? sliceReader(match) : undefined;
  const firstPlaces = new Map<string, string>();
  const entries: ImportEntry[] = [];

  for (const row of table.rows.slice(headerIndex + 1)) {
    const cells = cellsByRole(row, match);
    const problem = row.problem ?? widthProblem(row, match.roles, table);
    if (!problem && !isFlightRow(cells, match.duty)) continue;

    const place = `${table.workbook ? 'Row' : 'Line'} ${row.line}`;
    const entry: ImportEntry = {
      line: row.line,
      place,
      cells,
      slices: slicesOf?.(row.cells),
      problem,
    };
    if (!slicesOf) {
      const whole = match.roles.map((_, column) => row.cells[column]).join('\n');
      entry.repeats = firstPlaces.get(whole);
      if (!entry.repeats) firstPlaces.set(whole, place);
    }
    entries.push(entry);
  }
  return entries;
}
