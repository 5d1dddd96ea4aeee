import { flightsDuring, formatRange } from '@rotorbook/domain';

import type { ReportBody } from '../reports.types';
import { flightLog } from './flightLog';
import { drawRangeHours } from './hoursSections';
import { drawTable } from './table';

export const summaryReport: ReportBody = {
  dates: ({ range }) => formatRange(range),

  draw(paper, job) {
    const flights = flightsDuring(job.logbook.flights, job.range);
    drawRangeHours(paper, job);
    if (flights.length > 0) drawTable(paper, flightLog({ ...job.logbook, flights }, job.withNotes));
  },
};
