export const COUNT_FIELDS = [
  'dayLandings',
  'nightLandings',
  'approaches',
  'holds',
  'nvgOperations',
] as const;
export type CountField = (typeof COUNT_FIELDS)[number];
export type FlightCounts = Record<CountField, number>;

export const MAX_FLIGHT_COUNT = 999;

export const COUNT_LABELS: Record<CountField, string> = {
  dayLandings: 'Day landings',
  nightLandings: 'Night landings',
  approaches: 'Approaches',
  holds: 'Holds',
  nvgOperations: 'NVG operations',
};

export const NO_COUNTS: FlightCounts = {
  dayLandings: 0,
  nightLandings: 0,
  approaches: 0,
  holds: 0,
  nvgOperations: 0,
};

export const FAA_FIELDS = ['pic', 'sic', 'instructor', 'dual', 'solo', 'crossCountry'] as const;
export type FaaField = (typeof FAA_FIELDS)[number];

/** Null is not given. PIC, SIC and instructor time then follow from the duty. */
export type FaaTenths = Record<FaaField, number | null>;

export const FAA_LABELS: Record<FaaField, string> = {
  pic: 'PIC',
  sic: 'SIC',
  instructor: 'Instructor',
  dual: 'Instruction received',
  solo: 'Solo',
  crossCountry: 'Cross-country',
};

export const NO_FAA_TENTHS: FaaTenths = {
  pic: null,
  sic: null,
  instructor: null,
  dual: null,
  solo: null,
  crossCountry: null,
};
