import {
  assessLogbook,
  flightsDuring,
  summarizeCareer,
  summarizeCivil,
  trendRange,
  type SummedFlight,
} from '@rotorbook/domain';

import type { ReportJob, ReportOrder } from './reports.types';

/**
 * Works out the figures of the whole career, and keeps only the flights that the report shows.
 * `earlier` has any flights from before those of the order's logbook.
 */
export function jobFor(order: ReportOrder, earlier: readonly SummedFlight[] = []): ReportJob {
  const { type, logbook, range, today } = order;
  const flights = flightsDuring(logbook.flights, trendRange(range));
  const job = { ...order, logbook: { ...logbook, flights } };
  if (type === 'summary') return { ...job, type };
  if (type === 'readiness') return { ...job, type, readiness: assessLogbook(logbook, today) };

  const whole = { ...logbook, flights: [...logbook.flights, ...earlier] };
  const civil = summarizeCivil(whole, today, range.end);
  if (type !== 'career') return { ...job, type, civil };
  return { ...job, type, civil, career: summarizeCareer(whole, range.end) };
}
