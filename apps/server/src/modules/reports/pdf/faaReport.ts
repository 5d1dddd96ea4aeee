import {
  civilAssumptions,
  classTotals,
  formatCivil,
  headlineTimes,
  leftOutWords,
  modelTable,
  overallTimes,
  pilotTimeGrid,
  type CivilRow,
  type CivilSummary,
} from '@rotorbook/domain';

import {
  drawEmptySection,
  drawFigures,
  drawWarning,
  HEADING_HEIGHT,
  measureParagraph,
} from './blocks';
import { civilColumn, civilText, HEADINGS_KEY } from './civilHeadings';
import { fitted } from './fittedTable';
import type { Paper } from './paper';
import { drawTable, drawTablesAcross, tableHeight, type Table } from './table';
import type { Row } from './tableRows';

const textsOf = ({ cells }: CivilRow) => cells.map((cell) => (cell ? civilText(cell) : ''));

const columnsOf = (row?: CivilRow) =>
  (row?.cells ?? []).flatMap((cell, index) =>
    cell ? { ...civilColumn(cell), bold: index === 0 } : [],
  );

const fittedToRows = (paper: Paper, table: Table, leastTextWidth: number) =>
  fitted(paper, table, { widest: table.rows, leastTextWidth, largestSize: 7.5 });

/** The headline figures, and under them the rest of the overall times. */
export function drawResume(paper: Paper, civil: CivilSummary): void {
  const headline = Object.values(headlineTimes(civil));
  drawFigures(
    paper,
    headline.map((cell) => ({ label: cell.label, value: formatCivil(cell) })),
  );
  drawWarning(paper, leftOutWords(civil.leftOut));

  const lists = overallTimes(civil).map(({ title, cells }): Table => ({
    size: 8,
    tight: true,
    columns: [{ heading: title }, { heading: 'Hours', width: 54, figures: true, bold: true }],
    rows: cells
      .filter((cell) => headline.every(({ label }) => label !== cell.label))
      .map((cell) => ({ cells: [cell.label, civilText(cell)] })),
  }));
  paper.y += 10;
  drawTablesAcross(paper, lists);
}

function gridTable(paper: Paper, civil: CivilSummary): Table {
  const [grid, classes] = [pilotTimeGrid(civil), classTotals(civil)];
  const classRows = classes.rows.map((row) => {
    const texts = textsOf(row);
    const under = (heading: string) => texts[classes.headings.indexOf(heading)] ?? '';
    return { cells: [row.label, ...grid.headings.map(under)] };
  });
  const table: Table = {
    title: 'Record of pilot time, for FAA Form 8710-1',
    columns: [{ heading: '' }, ...columnsOf(grid.rows[0])],
    rows: [
      ...grid.rows.map((row) => ({ cells: [row.label, ...textsOf(row)] })),
      { kind: 'total', cells: [classes.title] },
      ...classRows,
    ],
  };
  return fittedToRows(paper, table, 86);
}

function modelsTable(paper: Paper, civil: CivilSummary, mostRows: number): Table {
  const { title, rows } = modelTable(civil, mostRows);
  const table: Table = {
    title,
    columns: [
      { heading: 'Model' },
      ...columnsOf(rows[0]),
      { heading: 'Last\nflown', figures: true },
    ],
    rows: rows.map((row): Row => ({
      cells: [row.label, ...textsOf(row), row.note ?? ''],
      kind: row.isTotal ? 'total' : undefined,
    })),
  };
  return fittedToRows(paper, table, 48);
}

const MOST_MODELS = 20;

/** A résumé of times on one page. Models that would not fit on it share a row. */
export function drawFaa(paper: Paper, civil: CivilSummary): void {
  drawResume(paper, civil);
  drawTable(paper, gridTable(paper, civil));

  const notes = measureParagraph(paper, [...civilAssumptions(civil), HEADINGS_KEY].join(' '), 7);
  const fits = (table: Table) =>
    paper.fits(HEADING_HEIGHT + tableHeight(paper, table) + notes.height);
  let models = modelsTable(paper, civil, MOST_MODELS);
  for (let rows = MOST_MODELS - 1; rows > 1 && !fits(models); rows--) {
    models = modelsTable(paper, civil, rows);
  }
  if (models.rows.length > 0) drawTable(paper, models);
  else drawEmptySection(paper, 'No flight time up to this date.');
  notes.draw();
}
