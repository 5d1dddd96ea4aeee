export { lastLapse } from './currency.service';
export {
  civilLines,
  currencyByAircraft,
  datedItemsOf,
  leadingMinimum,
  linesNeedingAttention,
  minimumsOf,
  RECENT_DAYS,
  recentFlying,
  type BirthMonthItems,
} from './dashboard.service';
export { evidenceDuring, evidenceRange, type Evidence } from './evidence.service';
export { flightsDuring } from './flightRange.service';
export { lastClosedPeriod, loggedByEachDay } from './minimum.service';
export { assessRequirement } from './oneRequirement.service';
export {
  describeWayToFly,
  formatPlannedTime,
  nameRequirements,
  PLANNED_MODE_LABELS,
} from './plan/plan.format';
export { whatToFlyNext, type PlannedFlying } from './plan/plan.service';
export { aircraftToFly, PLANNED_MODES } from './plan/waysToFly.service';
export {
  describePeriods,
  formatLogged,
  formatPace,
  formatProgress,
  formatShortage,
  formatWeekly,
} from './progress.format';
export {
  BEHIND_PACE,
  formatCurrentThrough,
  formatDaysLeft,
  formatLastFlown,
  formatStatusCounts,
  formatWorstCount,
  STATUS_LABELS,
  whatToFly,
} from './readiness.format';
export {
  assessInLogbook,
  assessLogbook,
  isOnTaskList,
  lineOfRequirement,
} from './readiness.service';
export {
  STATUSES,
  type AircraftStatus,
  type AssessedRequirement,
  type PeriodProgress,
  type Readiness,
  type Status,
  type StatusFlight,
  type StatusLogbook,
  type SummaryLine,
  type TaskListProgress,
  type TaskProgress,
} from './readiness.types';
export { planReminders, type Reminder } from './reminder.service';
export { describeRenewal } from './renewal.service';
export { countStatuses, worstStatus } from './status.service';
export { describeTaskMode, TASK_LIST_ID, TASK_LIST_TITLE } from './taskProgress.service';
export { tickableTasks, withTaskCount, type TickableTask } from './tasks/owedTasks.service';
export { readTaskList } from './tasks/taskList.reader';
export {
  describeListedTask,
  taskListRecords,
  taskRequirements,
  type TaskListScope,
} from './tasks/taskList.service';
export type { ListedTask } from './tasks/taskList.types';
export {
  oneTaskFormSchema,
  pastedTasksFormSchema,
  TASK_FORM_MODES,
} from './tasks/taskList.validation';
export { matchesTaskSearch, taskTagIds } from './tasks/taskTags.service';
