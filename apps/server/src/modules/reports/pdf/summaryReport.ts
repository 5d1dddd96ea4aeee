import { flightsDuring } from '@rotorbook/domain';

import type { ReportJob } from '../reports.types';
import { flightLog } from './flightLog';
import { drawRangeHours } from './hoursSections';
import type { Paper } from './paper';
import { drawTable } from './table';

export function drawSummary(paper: Paper, job: ReportJob): void {
  const flights = flightsDuring(job.logbook.flights, job.range);
  drawRangeHours(paper, job);
  if (flights.length > 0) drawTable(paper, flightLog({ ...job.logbook, flights }, job.withNotes));
}
