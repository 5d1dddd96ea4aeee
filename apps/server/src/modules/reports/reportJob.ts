import { assessLogbook, flightsDuring, summarizeCareer, trendRange } from '@rotorbook/domain';

import type { ReportJob, ReportOrder } from './reports.types';

/** Works out the figures of a whole career here, which is quicker than copying it to a worker. */
export function jobFor(order: ReportOrder): ReportJob {
  const { type, logbook, range, today } = order;
  const flights = flightsDuring(logbook.flights, trendRange(range));
  const job = { ...order, logbook: { ...logbook, flights } };
  if (type === 'career') return { ...job, type, career: summarizeCareer(logbook, range.end) };
  if (type === 'readiness') return { ...job, type, readiness: assessLogbook(logbook, today) };
  return { ...job, type };
}
