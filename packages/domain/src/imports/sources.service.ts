import { looksLikeDate } from './cells/date.reader';
import { crewLines } from './drafts/crew.service';
import type { ImportEntry, ImportSource, ImportTable, TableRow } from './imports.types';
import type { ColumnMatch } from './imports.validation';
import type { PreviewSource } from './replies.validation';
import { columnsProblem } from './tables/columns.service';
import { splitAtHeader } from './tables/header.reader';
import { guessRoles } from './tables/headings.reader';
import { tableEntries } from './tables/table.reader';

export type OpenedSource = PreviewSource & { entries: ImportEntry[]; workbook?: boolean };

/** The pilot's own matching of these headings, made now or remembered. */
type MatchFinder = (headings: string[]) => Omit<ColumnMatch, 'headings'> | undefined;

const BLANK_FORM = 'This DA Form 2408-12 is blank: it lists no crew and no hours.';
const NO_TABLE =
  'No table of flights was found. It needs a header row, such as Date, Aircraft, Duty, Day, with dated rows under it.';
const NO_FLIGHTS = 'There are no flights under the header row.';
const SAMPLES_PER_COLUMN = 3;
const SAMPLED_ROWS = 200;
const SHOWN_LENGTH = 80;

function samplesOf(rows: readonly TableRow[], column: number): string[] {
  const values = rows.map((row) => row.cells[column]?.slice(0, SHOWN_LENGTH) ?? '');
  return [...new Set(values)].filter(Boolean).slice(0, SAMPLES_PER_COLUMN);
}

function openTable(name: string, table: ImportTable, matchFor: MatchFinder): OpenedSource {
  const unread = (problem: string) => ({ name, entries: [], problem });
  const header = splitAtHeader(table.rows);
  const headings = header.headings.map((heading) => heading.slice(0, SHOWN_LENGTH));
  const sampled = header.body.slice(0, SAMPLED_ROWS);
  if (headings.length === 0) return unread(NO_TABLE);
  if (sampled.length === 0) return unread(NO_FLIGHTS);

  const match = matchFor(headings);
  const { roles, duty } = match ?? { roles: guessRoles(headings), duty: '' };
  const samples = headings.map((_, column) => samplesOf(sampled, column));
  const columns = { headings, roles, duty, samples };
  const problem = columnsProblem(columns);
  if (problem) {
    const hasDates = sampled.some((row) => row.cells.some(looksLikeDate));
    return hasDates ? { ...unread(problem), columns } : unread(NO_TABLE);
  }

  const entries = crewLines(tableEntries(table, header.body, columns));
  // The pilot's own matching is remembered, so a wrong one must stay open to change.
  if (entries.length === 0) return { ...unread(NO_FLIGHTS), columns: match && columns };
  return { name, entries, columns, workbook: table.workbook };
}

/** Brings a form and a table to the one shape that the rest of the pipeline reads. */
export function openSource(source: ImportSource, matchFor: MatchFinder): OpenedSource {
  const { name } = source;
  if (source.kind === 'table') return openTable(name, source.table, matchFor);
  if (source.kind === 'unreadable') return { name, entries: [], problem: source.problem };
  const entries = crewLines(source.entries);
  return { name, entries, problem: entries.length === 0 ? BLANK_FORM : undefined };
}
