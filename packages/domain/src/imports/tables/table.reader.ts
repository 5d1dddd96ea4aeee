import { TIME_FIELDS } from '../../hours/hours.types';
import { unguardCell } from '../../reports/csv.format';
import { looksLikeDate } from '../cells/date.reader';
import type {
  EntryCells,
  ImportEntry,
  ImportTable,
  TableRow,
  WrittenSlice,
} from '../imports.types';
import type { ColumnMatch } from '../imports.validation';
import { SLICE_ROLES, type ColumnRoles } from './columns.choices';
import { hasSlices } from './columns.service';
import { meaningOf } from './headings.reader';

const HOURS_ROLES: ColumnRoles = [...TIME_FIELDS, 'daySystem', 'unaided', 'hours', 'total'];
const SUM_WORD = /\b(sub-?)?totals?\b|\bforward\b|^sum\b/i;

/** The nth duty, condition, hours and seat columns make a slice. A lone duty or seat serves all. */
function sliceReader({ headings, roles, duty }: ColumnMatch): (cells: string[]) => WrittenSlice[] {
  const numberOf = (column: number) => Number(headings[column]?.replace(/\D/g, ''));
  const [duties = [], conditions = [], hours = [], seats = []] = SLICE_ROLES.map((wanted) =>
    roles
      .flatMap((role, column) => (role === wanted ? column : []))
      .sort((a, b) => numberOf(a) - numberOf(b)),
  );
  const longest = hours.length > conditions.length ? hours : conditions;

  return (cells) => {
    const at = (column = -1) => cells[column] ?? '';
    return longest.map((_, nth) => ({
      duty: at(duties[duties.length > 1 ? nth : 0]) || duty,
      condition: at(conditions[nth]),
      hours: at(hours[nth]),
      seat: at(seats[seats.length > 1 ? nth : 0]),
    }));
  };
}

function cellsByRole(row: TableRow, { roles, duty }: ColumnMatch): EntryCells {
  const cells: EntryCells = {};
  roles.forEach((role, column) => {
    if (role) cells[role] ||= unguardCell(row.cells[column] ?? '');
  });
  cells.duty ||= duty;
  return cells;
}

/** False for titles, repeated headers and subtotals, which are neither flights nor errors. */
function isFlightRow(cells: EntryCells, fixedDuty: string): boolean {
  const { date = '', aircraft = '', tail = '', name = '', condition = '' } = cells;
  const duty = cells.duty === fixedDuty ? '' : (cells.duty ?? '');
  const hasHours = HOURS_ROLES.some((role) => role && /[1-9]/.test(cells[role] ?? ''));
  const labels = [date, aircraft, tail, name, duty, condition];
  const isSum = () => labels.some((label) => SUM_WORD.test(label));
  const isHeader = () => meaningOf(date)?.role === 'date';

  if (aircraft && duty) return looksLikeDate(date) || !(isSum() || isHeader());
  if (isSum()) return false;
  if (looksLikeDate(date)) return hasHours || aircraft !== '';
  // A subtotal may name an aircraft. A flight that has lost its date to a merged cell says more.
  const saysMore = duty || tail || condition || (aircraft && (fixedDuty || /\d/.test(date)));
  return hasHours && Boolean(saysMore);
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
  return isCut
    ? 'The file seems cut off in this row. If the row is whole, end it with a line break.'
    : undefined;
}

/** The entries of `body`, the rows under the table's header. */
export function tableEntries(
  table: ImportTable,
  body: readonly TableRow[],
  match: ColumnMatch,
): ImportEntry[] {
  const slicesOf = hasSlices(match.roles) ? sliceReader(match) : undefined;
  const firstPlaces = new Map<string, string>();
  const entries: ImportEntry[] = [];

  for (const row of body) {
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
      const whole = match.roles
        .map((_, column) => row.cells[column])
        .join('|')
        .replace(/\s+/g, ' ')
        .toLowerCase();
      entry.repeats = firstPlaces.get(whole);
      if (!entry.repeats) firstPlaces.set(whole, place);
    }
    entries.push(entry);
  }
  return entries;
}
