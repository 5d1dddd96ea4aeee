import { INK, type Paper, type TextStyle } from './paper';

/** The one column without a width takes what the others leave. */
export type Column = { heading: string; width?: number; figures?: boolean; bold?: boolean };

export type Row = {
  /** A null cell lends its room to the cell before it. */
  cells: (string | null)[];
  kind?: 'heading' | 'total';
  /** Paragraphs under the cells, from the second column on. */
  notes?: (string | null)[];
  /** Draws a sign in the row, given the middle of its first line. */
  mark?: (y: number) => void;
};

type Grid = { columns: readonly Column[]; left: number; width: number; size: number };

/** A measured slice of a table, which is never split across pages. */
export type Band = { height: number; draw: (top: number) => void };

const CELL_INSET = 4;
const NOTE_LINES_PER_BAND = 12;

const lineHeightOf = (grid: Grid) => grid.size * 1.35;
const paddingOf = (grid: Grid) => grid.size * 0.4;

function setCells(paper: Paper, grid: Grid, { cells, kind }: Row) {
  const spare = grid.columns.reduce((left, column) => left - (column.width ?? 0), grid.width);
  const widths = grid.columns.map((column) => column.width ?? spare);
  let right = grid.left;
  return grid.columns.flatMap(({ figures, bold }, index) => {
    const left = right;
    const text = cells[index];
    right += widths[index] ?? 0;
    if (!text) return [];
    const style: TextStyle = {
      size: kind === 'heading' ? 7 : grid.size,
      face: bold || kind === 'heading' || kind === 'total' ? 'bold' : 'regular',
      color: kind === 'heading' ? INK.textSecondary : INK.text,
      align: figures ? 'right' : 'left',
    };
    if (figures) return { x: right - CELL_INSET, lines: [text], style };
    let room = right - left - CELL_INSET;
    for (let next = index + 1; cells[next] === null; next++) room += widths[next] ?? 0;
    return { x: left + CELL_INSET, lines: paper.wrap(text, room, style), style };
  });
}

/** A row is one band, or several when its note is long enough to need a page break. */
export function bandsOf(paper: Paper, grid: Grid, row: Row): Band[] {
  const [lineHeight, padding] = [lineHeightOf(grid), paddingOf(grid)];
  const cells = setCells(paper, grid, row);
  const cellsHeight = Math.max(...cells.map((cell) => cell.lines.length)) * lineHeight;
  const writeLines = (lines: string[], x: number, top: number, style: TextStyle) =>
    lines.forEach((line, index) => paper.write(line, x, top + 0.5 + index * lineHeight, style));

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
      if (first) cells.forEach((cell) => writeLines(cell.lines, cell.x, top + padding, cell.style));
      if (first) row.mark?.(top + padding + lineHeight / 2);
      writeLines(lines, grid.left + indent, top + noteTop, noteStyle);
      const lineColor = row.kind === 'heading' ? INK.text : INK.hairline;
      if (last) paper.horizontalLine(grid.left, top + height, grid.width, lineColor);
    };
    bands.push({ height, draw });
  } while (note.length > 0);
  return bands;
}
