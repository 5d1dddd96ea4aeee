import { INCOMPLETE_MARK } from '@rotorbook/domain';

import { INK, type Paper, type TextStyle } from './paper';

export type Column = {
  /** Over figures, a line break in it is kept. */
  heading: string;
  /** The one column without a width takes what the others leave. */
  width?: number;
  figures?: boolean;
  bold?: boolean;
  /** Neighbours with the same one stand under it, ruled off from the rest. */
  group?: string;
};

export type Row = {
  /** A null cell lends its room to the cell before it. */
  cells: (string | null)[];
  kind?: 'heading' | 'total';
  /** Paragraphs under the cells, from the second column on. */
  notes?: (string | null)[];
  /** Draws a sign in the row, given the middle of its first line. */
  mark?: (y: number) => void;
};

export type Grid = {
  columns: readonly Column[];
  left: number;
  width: number;
  size: number;
  tight?: boolean;
};

/** A measured slice of a table, which is never split across pages. */
export type Band = { height: number; draw: (top: number) => void };

const CELL_INSET = 4;
/** The inset after a figure, where its mark hangs, and the least gap before it. */
export const FIGURE_PADDING = CELL_INSET + 2;
/** How far below the top of a line its letters stand, as a share of the type size. */
const ASCENT = 0.96875;
const NOTE_LINES_PER_BAND = 12;

const lineHeightOf = (grid: Grid) => grid.size * 1.35;
const paddingOf = (grid: Grid) => grid.size * (grid.tight ? 0.28 : 0.4);

export function columnWidths({ columns, width }: Grid): number[] {
  const spare = columns.reduce((left, column) => left - (column.width ?? 0), width);
  return columns.map((column) => column.width ?? spare);
}

type Cell = { x: number; lines: string[]; style: TextStyle };

function setCells(paper: Paper, grid: Grid, { cells, kind }: Row): Cell[] {
  const widths = columnWidths(grid);
  const set: Cell[] = [];
  let right = grid.left;
  grid.columns.forEach(({ figures, bold }, index) => {
    const left = right;
    const text = cells[index];
    right += widths[index] ?? 0;
    if (!text) return;
    let room = right - left - CELL_INSET;
    for (let next = index + 1; cells[next] === null; next++) room += widths[next] ?? 0;
    const marked = figures && text.endsWith(INCOMPLETE_MARK);
    const shown = marked ? text.slice(0, -1) : text;
    const style = paper.shrunkToFit(shown, room, {
      size: kind === 'heading' ? Math.min(7, grid.size) : grid.size,
      face: bold || kind === 'heading' || kind === 'total' ? 'bold' : 'regular',
      color: kind === 'heading' ? INK.textSecondary : INK.text,
      align: figures ? 'right' : 'left',
    });
    const x = figures ? right - CELL_INSET : left + CELL_INSET;
    set.push({ x, lines: figures ? shown.split('\n') : paper.wrap(text, room, style), style });
    // The mark of an incomplete figure hangs outside the column, so that the digits line up.
    if (marked) set.push({ x, lines: [INCOMPLETE_MARK], style: { size: 5.5 } });
  });
  return set;
}

/** A row is one band, or several when its note is long enough to need a page break. */
export function bandsOf(paper: Paper, grid: Grid, row: Row): Band[] {
  const [lineHeight, padding] = [lineHeightOf(grid), paddingOf(grid)];
  const cells = setCells(paper, grid, row);
  const cellsHeight = Math.max(1, ...cells.map((cell) => cell.lines.length)) * lineHeight;
  const writeLines = (lines: string[], x: number, top: number, style: TextStyle) =>
    lines.forEach((line, index) => paper.write(line, x, top + 0.5 + index * lineHeight, style));

  // Cells of any size share a baseline: their first line's, or in a heading their last line's.
  const dropOf = ({ lines, style }: Cell) =>
    (grid.size - style.size) * ASCENT +
    (row.kind === 'heading' ? cellsHeight - lines.length * lineHeight : 0);

  const indent = (grid.columns[0]?.width ?? 0) + CELL_INSET;
  const noteStyle = { size: Math.min(grid.size, 8), color: INK.textSecondary };
  const note = (row.notes ?? []).flatMap((text) =>
    text ? paper.wrap(text, grid.width - indent - CELL_INSET, noteStyle) : [],
  );

  const bands: Band[] = [];
  do {
    const first = bands.length === 0;
    const lines = note.splice(0, NOTE_LINES_PER_BAND);
    const last = note.length === 0;
    const noteTop = first ? padding + cellsHeight : 0;
    const height = noteTop + lines.length * lineHeight + (last ? padding : 0);
    const draw = (top: number) => {
      if (row.kind === 'total')
        paper.horizontalLine(grid.left, top + height / 2, grid.width, INK.well, height);
      for (const cell of first ? cells : []) {
        writeLines(cell.lines, cell.x, top + padding + dropOf(cell), cell.style);
      }
      if (first) row.mark?.(top + padding + lineHeight / 2);
      writeLines(lines, grid.left + indent, top + noteTop, noteStyle);
      const lineColor = row.kind === 'heading' ? INK.text : INK.hairline;
      if (last) paper.horizontalLine(grid.left, top + height, grid.width, lineColor);
    };
    bands.push({ height, draw });
  } while (note.length > 0);
  return bands;
}
