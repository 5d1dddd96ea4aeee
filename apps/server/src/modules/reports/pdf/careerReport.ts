import {
  coverageWords,
  formatCivil,
  formatCount,
  formatDay,
  formatDutyRoles,
  formatHours,
  headlineTimes,
  INCOMPLETE_MARK,
  leftOutWords,
  type CareerSummary,
  type CivilSummary,
} from '@rotorbook/domain';

import {
  drawFigures,
  drawParagraph,
  drawWarning,
  HEADING_HEIGHT,
  measureParagraph,
} from './blocks';
import { drawBreakdowns } from './hoursSections';
import { categoryCells, categoryColumns } from './hoursTables';
import type { Paper } from './paper';
import { drawTable, tableHeight, type Table } from './table';

function broughtForwardTable({ carried, broughtForward, logged, totals }: CareerSummary): Table {
  return {
    title: 'Hours brought forward',
    columns: [{ heading: 'Aircraft' }, { heading: 'As of', width: 66 }, ...categoryColumns(48)],
    rows: [
      ...carried.map((each) => ({
        cells: [each.label, formatDay(each.entry.asOf), ...categoryCells(each.totals)],
        notes: [coverageWords(each.entry.tenths, each.covered.totals)],
      })),
      { cells: ['Brought forward', null, ...categoryCells(broughtForward)], kind: 'total' },
      { cells: ['Other logged flights', null, ...categoryCells(logged)] },
      { cells: ['Career total', null, ...categoryCells(totals)], kind: 'total' },
    ],
  };
}

/** It is one sum, so it starts a new page before it would leave its total alone on one. */
function drawBroughtForward(paper: Paper, career: CareerSummary): void {
  const table = broughtForwardTable(career);
  const note = measureParagraph(
    paper,
    'Entered by the aviator from earlier records. Where they give no duty or mission, the hours are “Not itemized” above.',
  );
  paper.reserve(HEADING_HEIGHT + tableHeight(paper, table) + note.height);
  drawTable(paper, table);
  note.draw();
}

function drawHeadline(paper: Paper, { totals, leftOut }: CareerSummary, civil: CivilSummary): void {
  const { pic, sic } = headlineTimes(civil);
  drawFigures(paper, [
    { label: 'Flight time', value: formatHours(totals.aircraft) },
    { label: 'PIC', value: formatCivil(pic) },
    { label: 'SIC', value: formatCivil(sic) },
    { label: 'NVG', value: formatHours(totals.nvg) },
    { label: 'Simulator', value: formatHours(totals.sim) },
    { label: 'Flights logged', value: formatCount(totals.flights) },
  ]);
  drawWarning(paper, leftOutWords(leftOut));
  const mark = pic.incomplete
    ? ` ${INCOMPLETE_MARK} Hours that are not itemized may hold more.`
    : '';
  drawParagraph(paper, formatDutyRoles(civil.dutyRoles) + mark);
}

export function drawCareer(paper: Paper, career: CareerSummary, civil: CivilSummary): void {
  drawHeadline(paper, career, civil);
  if (career.totals.total > 0) drawBreakdowns(paper, career);
  if (career.carried.length > 0) drawBroughtForward(paper, career);
}
