import { drawHeading, HEADING_HEIGHT } from './blocks';
import { INK, type Paper } from './paper';
import { bandsOf, type Band, type Column, type Row } from './tableRows';

export type Table = {
  title: string;
  columns: readonly Column[];
  rows: readonly Row[];
  size?: number;
  /** The rows that close a page which holds the rows from `start` up to but not `end`. */
  pageFoot?: (start: number, end: number) => Row[];
};

type Place = { left: number; width: number };

const GUTTER = 20;

const heightOf = (bands: readonly Band[]) => bands.reduce((sum, band) => sum + band.height, 0);

function measurer(paper: Paper, { columns, size = 8.5 }: Table, { left, width }: Place) {
  return (rows: readonly Row[]) =>
    rows.flatMap((row) => bandsOf(paper, { columns, size, left, width }, row));
}

function headingRow({ columns }: Table): Row {
  return { kind: 'heading', cells: columns.map((column) => column.heading) };
}

function drawBands(paper: Paper, bands: readonly Band[]): void {
  for (const band of bands) {
    band.draw(paper.y);
    paper.y += band.height;
  }
}

/** Flows over as many pages as it needs, with its headings on each. */
export function drawTable(paper: Paper, table: Table, place: Place = paper.area): void {
  const { title, rows, pageFoot } = table;
  const measure = measurer(paper, table, place);
  const head = measure([headingRow(table)]);
  const footHeight = heightOf(measure(pageFoot?.(0, 0) ?? []));
  let pageStart = 0;
  const closePage = (end: number) => {
    if (!pageFoot) return;
    const top = paper.y;
    drawBands(paper, measure(pageFoot(pageStart, end)));
    paper.horizontalLine(place.left, top, place.width, INK.text);
    pageStart = end;
  };

  const opening = [...head, ...measure(rows.slice(0, 3)).slice(0, 3)];
  drawHeading(paper, title, heightOf(opening) + footHeight, place.left);
  drawBands(paper, head);
  rows.forEach((row, index) => {
    measure([row]).forEach((band, part) => {
      if (!paper.fits(band.height + footHeight)) {
        // A row's hours belong to the page that its first band is on.
        closePage(part === 0 ? index : index + 1);
        paper.turnPage();
        drawBands(paper, head);
      }
      drawBands(paper, [band]);
    });
  });
  closePage(rows.length);
}

/** Side by side, unless one of them needs more than a page. */
export function drawTablePair(paper: Paper, tables: readonly [Table, Table]): void {
  const width = (paper.area.width - GUTTER) / 2;
  const heights = tables.map((table) =>
    heightOf(measurer(paper, table, { left: 0, width })([headingRow(table), ...table.rows])),
  );
  const height = HEADING_HEIGHT + Math.max(...heights);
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
