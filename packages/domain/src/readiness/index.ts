export {
  currencyByAircraft,
  leadingMinimum,
  minimumsOf,
  RECENT_DAYS,
  recentFlying,
  untrackedAircraft,
  type CurrencyGroup,
} from './dashboard.service';
export { evidenceDuring, evidenceRange, lastLapse, type Evidence } from './evidence.service';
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
export { assessInLogbook, assessLogbook, assessRequirement } from './readiness.service';
export {
  STATUSES,
  type AssessedRequirement,
  type PeriodProgress,
  type Readiness,
  type Status,
  type StatusFlight,
} from './readiness.types';
export { planReminders, type Reminder } from './reminder.service';
export { describeRenewal } from './renewal.service';
export { flightsDuring, tenthsToward } from './scope.service';
export { countStatuses, worstStatus } from './status.service';
