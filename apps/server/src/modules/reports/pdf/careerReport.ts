import { coverageWords, formatDay, type CareerSummary } from '@rotorbook/domain';

import { drawParagraph } from './blocks';
import { drawBreakdowns, drawHeadline } from './hoursSections';
import { categoryCells, categoryColumns } from './hoursTables';
import type { Paper } from './paper';
import { drawTable, type Table } from './table';

function broughtForwardTable({ carried, broughtForward, logged, totals }: CareerSummary): Table {
  return {
    title: 'Hours brought forward',
    columns: [{ heading: 'Aircraft' }, { heading: 'As of', width: 66 }, ...categoryColumns(48)],
    rows: [
      ...carried.map((each) => ({
        cells: [each.label, formatDay(each.entry.asOf), ...categoryCells(each.totals)],
        notes: [coverageWords(each.totals, each.covered.totals)],
      })),
      { cells: ['Brought forward', null, ...categoryCells(broughtForward)], kind: 'total' },
      { cells: ['Other logged flights', null, ...categoryCells(logged)] },
      { cells: ['Career total', null, ...categoryCells(totals)], kind: 'total' },
    ],
  };
}

export function drawCareer(paper: Paper, career: CareerSummary): void {
  drawHeadline(paper, career);
  if (career.totals.total > 0) drawBreakdowns(paper, career);
  if (career.carried.length > 0) {
    drawTable(paper, broughtForwardTable(career));
    drawParagraph(
      paper,
      'Entered by the aviator from earlier records. Where they give no duty or mission, the hours are “Not itemized” above.',
    );
  }
}
