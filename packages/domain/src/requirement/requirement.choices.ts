import { TIME_CATEGORIES } from '../hours/hours.types';

export const REQUIREMENT_KINDS = ['currency', 'semiannual_min', 'readiness_item'] as const;
export type RequirementKind = (typeof REQUIREMENT_KINDS)[number];

export const REQUIREMENT_KIND_LABELS: Record<RequirementKind, string> = {
  currency: 'Currency',
  semiannual_min: 'Minimums',
  readiness_item: 'Training and other items',
};

export const REQUIREMENT_CATEGORIES = [...TIME_CATEGORIES, 'tag'] as const;
export type RequirementCategory = (typeof REQUIREMENT_CATEGORIES)[number];

export const PERIOD_SPANS = ['half_year', 'year'] as const;
export type PeriodSpan = (typeof PERIOD_SPANS)[number];

/** What a requirement adds up. `iterations` are the times that its tag was done. */
export const MEASURES = [
  'hours',
  'flights',
  'landings',
  'night_landings',
  'approaches',
  'holds',
  'nvg_operations',
  'iterations',
] as const;
export type Measure = (typeof MEASURES)[number];

export const MEASURE_NOUNS: Record<Measure, [singular: string, plural: string]> = {
  hours: ['hour', 'hours'],
  flights: ['flight', 'flights'],
  landings: ['landing', 'landings'],
  night_landings: ['night landing', 'night landings'],
  approaches: ['approach', 'approaches'],
  holds: ['hold', 'holds'],
  nvg_operations: ['NVG operation', 'NVG operations'],
  iterations: ['iteration', 'iterations'],
};

/** Progress is in tenths of whatever is measured, so one arithmetic serves hours and counts. */
export const TENTHS_PER_COUNT = 10;

export const DEFAULT_WARN_DAYS = 30;
export const MAX_MINIMUM_TENTHS = 9999;
export const MAX_MINIMUM_COUNT = 999;
export const MAX_REQUIREMENT_NAME = 80;

/** An aircraft is in use for this long after a flight in it. */
export const IN_USE_DAYS = 365;
