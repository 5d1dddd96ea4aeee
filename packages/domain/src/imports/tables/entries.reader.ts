import { unguardCell } from '../../reports/csv.format';
import { isEmptyOrZero } from '../cells/cells.reader';
import { looksLikeDate } from '../cells/date.reader';
import type {
  EntryCells,
  ImportEntry,
  ImportTable,
  TableRow,
  WrittenSlice,
} from '../imports.types';
import type { ColumnMatch } from '../imports.validation';
import { HOURS_ROLES, SLICE_ROLES, type ColumnRoles } from './columns.choices';
import { hasSlices } from './columns.service';

/** The nth duty, condition, hours and seat columns make a slice. A lone duty or seat serves all. */
function sliceReader({ headings, roles }: ColumnMatch): (cells: string[]) => WrittenSlice[] {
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
      duty: at(duties[duties.length > 1 ? nth : 0]),
      condition: at(conditions[nth]),
      hours: at(hours[nth]),
      seat: at(seats[seats.length > 1 ? nth : 0]),
    }));
  };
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
    row.line === table.rows.at(-1)?.line &&
    row.cells.length < roles.length &&
    row.cells.some(looksLikeDate) &&
    (table.rows.at(-2)?.cells.length ?? 0) > (table.rows.at(-1)?.cells.length ?? 0);
  return isCut
    ? 'The file seems cut off in this row. If the row is whole, end it with a line break.'
    : undefined;
}

/** An entry that holds nothing yet but where its row is. */
export function entryAt({ line }: TableRow, { workbook }: ImportTable): ImportEntry {
  return { key: line, line, place: `${workbook ? 'Row' : 'Line'} ${line}`, cells: {} };
}

/** Gives each row's cells their roles. */
export function entryReader(
  table: ImportTable,
  match: ColumnMatch,
): (row: TableRow) => ImportEntry {
  const slicesOf = hasSlices(match.roles) ? sliceReader(match) : undefined;
  const matched = match.roles.flatMap((role, column) => (role ? { role, column } : []));
  // Copies of one object share its layout, which halves the memory of a long import.
  const blank: EntryCells = { ...Object.fromEntries(matched.map(({ role }) => [role, ''])) };

  return (row) => {
    const { cells } = row;
    const entry = entryAt(row, table);
    entry.cells = { ...blank };
    for (const { role, column } of matched) {
      const [text, before] = [cells[column], entry.cells[role]];
      if (text && !before) entry.cells[role] = unguardCell(text);
      else if (text && role === 'nvg' && isEmptyOrZero(before ?? '')) entry.cells[role] = text;
      else if (text && role === 'approaches') entry.cells[role] = `${before}\n${text}`;
    }
    entry.slices = slicesOf?.(cells);
    entry.problem = row.problem ?? widthProblem(row, match.roles, table);
    return entry;
  };
}
