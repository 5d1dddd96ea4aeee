/** The seven kinds of time that a flight records. */
export const TIME_FIELDS = ['day', 'night', 'weather', 'hood', 'nvg', 'nvs', 'sim'] as const;
export type TimeField = (typeof TIME_FIELDS)[number];

/** Hours as whole tenths, which add up exactly. NVG and NVS are part of night. */
export type Tenths = Record<TimeField, number>;

export const MAX_FLIGHT_TENTHS = 240;

/** What can be summed: the recorded fields, and the figures derived from them. */
export const TIME_CATEGORIES = [
  'total',
  'aircraft',
  ...TIME_FIELDS,
  'unaided_night',
  'night_vision',
  'instrument',
] as const;
export type TimeCategory = (typeof TIME_CATEGORIES)[number];

export const CATEGORY_LABELS: Record<TimeCategory, string> = {
  total: 'Total',
  aircraft: 'Aircraft',
  day: 'Day',
  night: 'Night',
  weather: 'Weather',
  hood: 'Hood',
  nvg: 'NVG',
  nvs: 'NVS',
  sim: 'Sim',
  unaided_night: 'Unaided night',
  night_vision: 'Night vision',
  instrument: 'Instrument',
};
