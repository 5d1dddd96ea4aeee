export { calendarRange, flyingDays, weeksOfMonth } from './calendar.service';
export { summarizeCareer } from './career.service';
export {
  exportedLogbookSchema,
  queuePlaceSchema,
  REPORT_FAILED,
  REPORT_TITLES,
  REPORT_TYPES,
  reportLinkSchema,
  reportRangeSchema,
  reportRequestSchema,
  type QueuePlace,
  type ReportLink,
  type ReportRange,
  type ReportRequest,
  type ReportType,
} from './report.validation';
export {
  isSameRange,
  monthRange,
  monthsOf,
  monthsUpTo,
  rangeTitle,
  stepRange,
  yearRange,
} from './span.service';
export { aircraftTimeOf, breakdownLabeller, summarizeFlights, totalsOf } from './totals.service';
export {
  BREAKDOWNS,
  SUMMED_FIELDS,
  TOTAL_CATEGORIES,
  type Breakdown,
  type BreakdownRow,
  type BriefTotals,
  type CareerSummary,
  type CarriedEntry,
  type HoursSummary,
  type SummedFlight,
  type TotalCategory,
  type Totals,
} from './totals.types';
export { layOutTrend } from './trend.layout';
export { buildTrend, flightTrend, legendOf, trendRange } from './trend.service';
export type { FlightTrend, PlotSize, Trend, TrendBar, TrendLayout } from './trend.types';
