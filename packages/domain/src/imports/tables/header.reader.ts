import { looksLikeDate } from '../cells/date.reader';
import type { TableRow } from '../imports.types';
import { meaningOf } from './headings.reader';

/** How far down a table its header may be. */
const HEADER_SEARCH_ROWS = 50;

function headerScore({ cells }: TableRow): number {
  const words = cells.filter((cell) => /[^\d\s.,:;|-]/.test(cell));
  if (words.length < 2 || cells.some(looksLikeDate)) return 0;
  return words.length + 10 * new Set(words.flatMap((word) => meaningOf(word)?.role ?? [])).size;
}

/** The row most like a header, so that titles above it do no harm. Its index is -1 if none is. */
export function findHeader(rows: readonly TableRow[]): { index: number; score: number } {
  const scores = rows.slice(0, HEADER_SEARCH_ROWS).map(headerScore);
  const score = Math.max(0, ...scores);
  return { index: score > 0 ? scores.indexOf(score) : -1, score };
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

/** A table's headings, from one row or from two that fill each other's gaps, and the rows below. */
export function splitAtHeader(rows: readonly TableRow[]) {
  const { index } = findHeader(rows);
  const cellsAt = (at: number) => rows[at]?.cells ?? [];
  for (const top of [index, index - 1]) {
    const [upper, lower] = [cellsAt(top), cellsAt(top + 1)];
    if (completes(upper, lower) && completes(lower, upper)) {
      return { headings: stacked(upper, lower), body: rows.slice(top + 2) };
    }
  }
  return { headings: cellsAt(index), body: rows.slice(index + 1) };
}
