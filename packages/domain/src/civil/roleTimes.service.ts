import type { Flight } from '../flight/flight.validation';
import { FAA_FIELDS, type FaaField } from '../flight/flightDetail.choices';

/** What each Army duty counts as in a civil logbook. Any other duty is total time only. */
const DUTY_ROLES: Partial<Record<FaaField, readonly string[]>> = {
  pic: ['PC', 'UT', 'MP', 'XP', 'IP', 'SP', 'IE', 'ME'],
  instructor: ['IP', 'SP', 'IE', 'ME'],
  sic: ['PI'],
};

/** A flight's civil times: its own figure where it has one, or else its duty's. A simulator has none. */
export function roleTenthsOf({
  dutyPosition,
  tenths,
  faaTenths,
}: Flight): Record<FaaField, number> {
  const times = { pic: 0, sic: 0, instructor: 0, dual: 0, solo: 0, crossCountry: 0 };
  const flown = tenths.day + tenths.night;
  for (const field of flown > 0 ? FAA_FIELDS : []) {
    times[field] = faaTenths[field] ?? (DUTY_ROLES[field]?.includes(dutyPosition) ? flown : 0);
  }
  return times;
}
