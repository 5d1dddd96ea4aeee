export * from './dashboard.service';
export * from './evidence.service';
export { isBehindPace } from './minimum.service';
export {
  formatDaysLeft,
  formatPace,
  formatProgress,
  formatStatusCounts,
  formatWorstCount,
  STATUS_LABELS,
} from './readiness.format';
export * from './readiness.service';
export * from './readiness.types';
export * from './reminder.service';
export * from './renewal.service';
export { flightsDuring, tenthsToward } from './scope.service';
export { countStatuses, mostUrgentFirst, worstStatus } from './status.service';
