import { looksLikeDate } from '../cells/date.reader';
import type { TableRow } from '../imports.types';
import { meaningOf } from './headings.reader';

/** How far down a table its header may be. */
const HEADER_SEARCH_ROWS = 50;

const KNOWN_HEADING_SCORE = 10;

const isDated = ({ cells }: TableRow) => cells.some((cell) => cell && looksLikeDate(cell));
const filled = ({ cells }: TableRow) => cells.filter(Boolean).length;
export const mayBeFlight = (row: TableRow) => filled(row) > 2 && isDated(row);

const knownRoles = (cells: readonly string[]) =>
  new Set(cells.flatMap((cell) => (cell && meaningOf(cell)?.role) || []));

/** A row of unknown words is a header only right above the first flight, and about as wide. */
function headerScore(row: TableRow, next?: TableRow, first?: TableRow): number {
  const words = row.cells.filter((cell) => /[^\d\s.,:;|-]/.test(cell));
  if (words.length < 2 || isDated(row)) return 0;
  const known = knownRoles(words).size;
  const headsFirst = first === undefined || (first === next && words.length * 2 > filled(first));
  return known > 2 || headsFirst ? words.length + KNOWN_HEADING_SCORE * known : 0;
}

/** The row most like a header, so that titles above it do no harm. Its index is -1 if none is. */
function findHeader(rows: readonly TableRow[]): { index: number; score: number } {
  const top = rows.slice(0, HEADER_SEARCH_ROWS);
  const first = top.find(mayBeFlight);
  const scores = top.map((row, index) => headerScore(row, top[index + 1], first));
  const score = Math.max(0, ...scores);
  return { index: score > 0 ? scores.indexOf(score) : -1, score };
}

/** How much these rows look like a table of flights, with a header or without. */
export function tableScore(rows: readonly TableRow[]): number {
  const hasFlights = rows.slice(0, HEADER_SEARCH_ROWS).some(mayBeFlight);
  return findHeader(rows).score + (hasFlights ? KNOWN_HEADING_SCORE : 0);
}

/** Whether a row further down is a header again, as on a new page or where two files were joined. */
export function isHeaderRow(row: TableRow): boolean {
  if (row.cells.some((cell) => /^\d/.test(cell))) return false;
  const roles = knownRoles(row.cells);
  return roles.has('date') && roles.size > 2;
}

const completes = (cells: string[], others: string[]) =>
  !cells.some((cell) => /\d/.test(cell)) &&
  cells.some((cell, column) => meaningOf(cell) && !others[column]);

/** `Night`, merged across `Unaided` and `NVG`, gives `Night Unaided` and `Night NVG`. */
function stacked(upper: string[], lower: string[]): string[] {
  let group = '';
  return (upper.length > lower.length ? upper : lower).map((_, column) => {
    group = upper[column] || (lower[column] ? group : '');
    return `${group} ${lower[column] ?? ''}`.trim();
  });
}

/**
 * A table's headings, from one row or from two that fill each other's gaps, and the rows around
 * them. A table with no header has a blank heading for each column.
 */
export function splitAtHeader(rows: readonly TableRow[]) {
  const split = (headings: string[], start: number, end: number) => ({
    headings,
    above: rows.slice(0, start),
    header: rows.slice(start, end),
    body: rows.slice(end),
  });
  const { index } = findHeader(rows);
  if (index < 0) {
    const width = rows.reduce((most, row) => Math.max(most, row.cells.length), 0);
    return split(Array<string>(width).fill(''), 0, 0);
  }
  const cellsAt = (at: number) => rows[at]?.cells ?? [];
  for (const top of [index, index - 1]) {
    const [upper, lower] = [cellsAt(top), cellsAt(top + 1)];
    if (completes(upper, lower) && completes(lower, upper)) {
      return split(stacked(upper, lower), top, top + 2);
    }
  }
  return split(cellsAt(index), index, index + 1);
}
