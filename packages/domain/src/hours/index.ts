export { formatHours, readHours } from './hours.format';
export { addTenths, categoryTenths, percentOf, tenthsOf, totalTenths } from './hours.service';
export {
  CATEGORY_LABELS,
  MAX_FLIGHT_TENTHS,
  TIME_CATEGORIES,
  TIME_FIELDS,
  type Tenths,
  type TimeCategory,
  type TimeField,
} from './hours.types';
export { flightHoursProblems, nestingProblems, typedHoursSchema } from './hours.validation';
