import {
  aircraftTimeOf,
  flightsDuring,
  flightTrend,
  formatCount,
  formatHours,
  formatRange,
  summarizeFlights,
  type HoursSummary,
} from '@rotorbook/domain';

import type { ReportJob } from '../reports.types';
import { drawFigures, drawEmptySection, drawParagraph } from './blocks';
import { categoryTable, roleTables } from './hoursTables';
import { INK, type Paper } from './paper';
import { drawTable, drawTablesAcross } from './table';
import { drawTrendChart } from './trendChart';

const DUTY_NAMES = new Map([
  ['PI', 'pilot'],
  ['PC', 'pilot in command'],
  ['IP', 'instructor pilot'],
  ['UT', 'unit trainer'],
  ['SP', 'standardization instructor pilot'],
  ['MP', 'maintenance test pilot'],
  ['IE', 'instrument examiner'],
  ['XP', 'experimental test pilot'],
  ['CP', 'copilot'],
  ['ME', 'maintenance evaluator'],
]);

/** Spells out the Army's duties for a reader outside it. */
export function dutyKey(duties: readonly string[]): string {
  const named = [...new Set(duties)].filter((duty) => DUTY_NAMES.has(duty));
  return named.map((duty) => `${duty}: ${DUTY_NAMES.get(duty)}`).join(' · ');
}

function drawHeadline(paper: Paper, { totals, duty }: HoursSummary): void {
  drawFigures(paper, [
    { label: 'Total hours', value: formatHours(totals.total) },
    { label: 'Aircraft', value: formatHours(totals.aircraft) },
    { label: 'Simulator', value: formatHours(totals.sim) },
    { label: 'PC in aircraft', value: formatHours(aircraftTimeOf(duty, 'PC')) },
    { label: 'NVG', value: formatHours(totals.nvg) },
    { label: 'Flights logged', value: formatCount(totals.flights) },
  ]);
}

/** By aircraft and category, by duty and by mission. */
export function drawBreakdowns(paper: Paper, summary: HoursSummary): void {
  const unaided = formatHours(summary.totals.unaided_night);
  drawTable(paper, categoryTable(summary));
  drawParagraph(
    paper,
    `Total is day + night + sim. Hood and weather are part of day and night. NVG and NVS are part of night, of which ${unaided} is unaided.`,
  );
  drawTablesAcross(paper, roleTables(summary));
  const key = dutyKey(summary.duty.map(({ label }) => label));
  if (key) drawParagraph(paper, key);
}

/** The flying of the report's date range. */
export function drawRangeHours(paper: Paper, { logbook, range }: ReportJob): void {
  const summary = summarizeFlights(flightsDuring(logbook.flights, range), logbook.aircraft);
  if (summary.totals.flights === 0) {
    return drawEmptySection(paper, `No flights in this date range, ${formatRange(range)}.`);
  }
  drawHeadline(paper, summary);
  if (logbook.broughtForward.some((entry) => entry.asOf >= range.start)) {
    drawParagraph(paper, 'Logged flights only. Hours brought forward count in career totals.');
  }
  drawTrendChart(paper, flightTrend(logbook, range, 'aircraft'));
  drawBreakdowns(paper, summary);
}

/** The same on a page of its own, after a report that is about more than its date range. */
export function drawRangeAnnex(paper: Paper, job: ReportJob): void {
  if (flightsDuring(job.logbook.flights, job.range).length > 0) {
    paper.turnPage();
    paper.write(`Flown ${formatRange(job.range)}`, paper.area.left, paper.y, {
      size: 16,
      face: 'bold',
    });
    paper.y += 28;
    paper.horizontalLine(paper.area.left, paper.y, paper.area.width, INK.text, 1.5);
  }
  drawRangeHours(paper, job);
}
