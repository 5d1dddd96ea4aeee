export {
  formatDay,
  formatMonth,
  formatRange,
  formatWeekday,
  MONTH_NAMES,
  monthName,
  shortMonthName,
  WEEKDAY_NAMES,
} from './day.format';
export {
  dayInZone,
  dayOf,
  daysBetween,
  instantInZone,
  isWithin,
  latestDayOnEarth,
  localDay,
  monthEnd,
  monthOf,
  monthStart,
  partsOf,
  shiftDays,
  shiftMonths,
  timeInZone,
  weekdayOf,
} from './day.service';
export { EARLIEST_DAY, LATEST_DAY, type Day, type DayRange, type Month } from './day.types';
export { daySchema, instantSchema } from './day.validation';
export { readTypedDay } from './typedDay.service';
