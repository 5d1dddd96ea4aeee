export * from './dashboard.service';
export * from './evidence.service';
export { lastClosedPeriod } from './minimum.service';
export {
  formatDaysLeft,
  formatLastFlown,
  formatPace,
  formatProgress,
  formatStatusCounts,
  formatWorstCount,
  STATUS_LABELS,
  whatToFly,
} from './readiness.format';
export * from './readiness.service';
export * from './readiness.types';
export * from './reminder.service';
export * from './renewal.service';
export { flightsDuring, tenthsToward } from './scope.service';
export { countStatuses, worstStatus } from './status.service';
