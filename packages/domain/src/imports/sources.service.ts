import { columnsProblem, findHeader, guessRoles } from './columns.service';
import { crewLines } from './crew.service';
import { looksLikeDate } from './date.reader';
import type { ImportEntry, ImportSource, ImportTable, TableRow } from './imports.types';
import type { ColumnMatch } from './imports.validation';
import type { PreviewSource } from './replies.validation';
import { tableEntries } from './table.reader';

export type OpenedSource = PreviewSource & { entries: ImportEntry[]; workbook?: boolean };

/** The pilot's own matching of these headings, made now or remembered. */
export type MatchFinder = (headings: string[]) => Omit<ColumnMatch, 'headings'> | undefined;

const BLANK_FORM = 'This DA Form 2408-12 is blank: it lists no crew and no hours.';
const NO_TABLE =
  'No table of flights was found. It needs a header row, such as Date, Aircraft, Duty, Day, with dated rows under it.';
const SAMPLES_PER_COLUMN = 3;
const SAMPLED_ROWS = 200;
const SHOWN_LENGTH = 80;

function samplesOf(rows: readonly TableRow[], column: number): string[] {
  const values = rows.map((row) => row.cells[column]?.slice(0, SHOWN_LENGTH) ?? '');
  return [...new Set(values)].filter(Boolean).slice(0, SAMPLES_PER_COLUMN);
}

function openTable(name: string, table: ImportTable, matchFor: MatchFinder): OpenedSource {
  const { index } = findHeader(table.rows);
  const headings = table.rows[index]?.cells.map((cell) => cell.slice(0, SHOWN_LENGTH));
  if (!headings) return { name, entries: [], problem: NO_TABLE };
  const noFlights = { name, entries: [], problem: 'There are no flights under the header row.' };
  const body = table.rows.slice(index + 1, index + 1 + SAMPLED_ROWS);
  if (body.length === 0) return noFlights;

  const { roles, duty } = matchFor(headings) ?? { roles: guessRoles(headings), duty: '' };
  const columns = {
    headings,
    roles,
    duty,
    samples: headings.map((_, column) => samplesOf(body, column)),
  };
  const problem = columnsProblem(columns);
  if (problem) {
    const hasDates = body.some((row) => row.cells.some(looksLikeDate));
    return hasDates
      ? { name, entries: [], columns, problem }
      : { name, entries: [], problem: NO_TABLE };
  }

  const entries = crewLines(tableEntries(table, index, columns));
  return entries.length > 0 ? { name, entries, columns, workbook: table.workbook } : noFlights;
}

/** Brings a form and a table to the one shape that the rest of the pipeline reads. */
export function openSource(source: ImportSource, matchFor: MatchFinder): OpenedSource {
  const { name } = source;
  if (source.kind === 'table') return openTable(name, source.table, matchFor);
  if (source.kind === 'unreadable') return { name, entries: [], problem: source.problem };
  const entries = crewLines(source.entries);
  return { name, entries, problem: entries.length === 0 ? BLANK_FORM : undefined };
}
