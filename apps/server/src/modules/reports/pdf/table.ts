import { drawHeading, HEADING_HEIGHT } from './blocks';
import { columnGroups } from './columnGroups';
import { INK, type Paper } from './paper';
import { bandsOf, type Band, type Column, type Row } from './tableRows';

export type Table = {
  title?: string;
  columns: readonly Column[];
  rows: readonly Row[];
  size?: number;
  /** Sets the rows closer together. */
  tight?: boolean;
  /** The rows that close a page which holds the rows from `start` up to but not `end`. */
  pageFoot?: (start: number, end: number) => Row[];
  /** Stands under those rows on every page. */
  pageEnd?: Band;
};

type Place = { left: number; width: number };

const GUTTER = 20;

const heightOf = (bands: readonly Band[]) => bands.reduce((sum, band) => sum + band.height, 0);

function layOut(paper: Paper, { columns, size = 8.5, tight }: Table, { left, width }: Place) {
  const grid = { columns, size, tight, left, width };
  const measure = (rows: readonly Row[]) => rows.flatMap((row) => bandsOf(paper, grid, row));
  const { headings, drawRules } = columnGroups(paper, grid);
  const cells = columns.map((column) => column.heading);
  return { measure, drawRules, head: [...headings, ...measure([{ kind: 'heading', cells }])] };
}

/** The height of its headings and rows, if they were all on one page. */
export function tableHeight(paper: Paper, table: Table, width: number = paper.area.width): number {
  const { head, measure } = layOut(paper, table, { left: 0, width });
  return heightOf([...head, ...measure(table.rows)]);
}

function drawBands(paper: Paper, bands: readonly Band[]): void {
  for (const band of bands) {
    band.draw(paper.y);
    paper.y += band.height;
  }
}

/** Flows over as many pages as it needs, with its headings on each. */
export function drawTable(paper: Paper, table: Table, place: Place = paper.area): void {
  const { title, rows, pageFoot, pageEnd } = table;
  const { measure, head, drawRules } = layOut(paper, table, place);
  const footHeight = heightOf(measure(pageFoot?.(0, 0) ?? [])) + (pageEnd?.height ?? 0);
  let [pageStart, pageTop] = [0, 0];
  const openPage = () => {
    pageTop = paper.y;
    drawBands(paper, head);
  };
  const closePage = (end: number) => {
    const footTop = paper.y;
    drawBands(paper, measure(pageFoot?.(pageStart, end) ?? []));
    if (pageFoot) paper.horizontalLine(place.left, footTop, place.width, INK.text);
    drawRules(pageTop, paper.y);
    if (pageEnd) drawBands(paper, [pageEnd]);
    pageStart = end;
  };

  const opening = heightOf([...head, ...measure(rows.slice(0, 3)).slice(0, 3)]) + footHeight;
  if (title) drawHeading(paper, title, opening, place.left);
  else paper.reserve(opening);
  openPage();
  rows.forEach((row, index) => {
    measure([row]).forEach((band, part) => {
      if (!paper.fits(band.height + footHeight)) {
        // A row's hours belong to the page that its first band is on.
        closePage(part === 0 ? index : index + 1);
        paper.turnPage();
        openPage();
      }
      drawBands(paper, [band]);
    });
  });
  closePage(rows.length);
}

/** Side by side, unless one of them needs more than a page. */
export function drawTablesAcross(paper: Paper, tables: readonly Table[]): void {
  const width = (paper.area.width + GUTTER) / tables.length - GUTTER;
  const height = Math.max(
    ...tables.map((table) => tableHeight(paper, table, width) + (table.title ? HEADING_HEIGHT : 0)),
  );
  if (height > paper.area.bottom - paper.area.top)
    return tables.forEach((table) => drawTable(paper, table));

  paper.reserve(height);
  const top = paper.y;
  const bottoms = tables.map((table, index) => {
    paper.y = top;
    drawTable(paper, table, { left: paper.area.left + index * (width + GUTTER), width });
    return paper.y;
  });
  paper.y = Math.max(...bottoms);
}
