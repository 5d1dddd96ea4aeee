import {
  civilAssumptions,
  countOf,
  countSorties,
  flightsDuring,
  formatDay,
  formatHours,
  formatRange,
  joinWords,
  type CivilSummary,
  type Flight,
} from '@rotorbook/domain';

import type { CivilJob } from '../reports.types';
import { drawEmptySection, drawHeading, drawParagraph } from './blocks';
import { HEADINGS_KEY } from './civilHeadings';
import { drawResume } from './faaReport';
import { dutyKey } from './hoursSections';
import { logbookTable } from './logbookPages';
import type { Paper } from './paper';
import { drawTable } from './table';

function forwardedWords({ carried }: CivilSummary): string {
  const entries = carried.flatMap(({ label, entry, unlogged }) => {
    const hours = Object.entries({ flight: unlogged.aircraft, simulator: unlogged.sim })
      .filter(([, tenths]) => tenths > 0)
      .map(([kind, tenths]) => `${formatHours(tenths)} ${kind}`);
    return hours.length > 0
      ? `${label}, ${joinWords(hours)} hours up to ${formatDay(entry.asOf)}`
      : [];
  });
  const earlier = 'The first totals forwarded hold any flights before these dates';
  if (entries.length === 0) return `${earlier}.`;
  return `${earlier}, and the hours in the pilot’s earlier records that are not logged here as flights: ${entries.join('; ')}.`;
}

function drawCover(paper: Paper, civil: CivilSummary, flown: Flight[], simulated: Flight[]): void {
  drawResume(paper, civil);
  if (flown.length + simulated.length === 0) return;

  const flights = countOf(countSorties(flown), 'flight');
  const sessions = countOf(countSorties(simulated), 'simulator session');
  const contents = simulated.length > 0 ? `${flights} and then ${sessions}` : flights;
  drawHeading(paper, 'Reading this logbook', 40);
  const paragraphs = [
    `It lists ${contents}. A flight has a line for each duty and seat. ${forwardedWords(civil)}`,
    ...civilAssumptions(civil),
    `${HEADINGS_KEY} ${dutyKey([...flown, ...simulated].map((each) => each.dutyPosition))}`,
  ];
  for (const text of paragraphs) drawParagraph(paper, text);
}

/** A civil logbook to take to an interview: a cover, the flights, and then the simulator. */
export function drawLogbook(paper: Paper, job: CivilJob): void {
  const listed = flightsDuring(job.logbook.flights, job.range).reverse();
  const flights = listed.filter(({ tenths }) => tenths.sim === 0);
  const simulator = listed.filter(({ tenths }) => tenths.sim > 0);
  drawCover(paper, job.civil, flights, simulator);
  if (listed.length === 0) {
    drawEmptySection(paper, `No flights in this date range, ${formatRange(job.range)}.`);
  }
  for (const kind of ['flights', 'simulator'] as const) {
    const rows = { flights, simulator }[kind];
    if (rows.length === 0) continue;
    paper.turnPage();
    drawTable(paper, logbookTable(paper, kind, rows, job));
  }
}
