import { DUTY_POSITIONS, wordKey } from '../flight/flight.choices';
import type { Flight } from '../flight/flight.validation';
import type { FaaField } from '../flight/flightDetail.choices';
import type { Logbook } from '../record/record.types';
import type { CivilRole } from './civil.choices';
import type { DutyRoles } from './civil.validation';

const USUAL_ROLES = new Map<string, CivilRole>([
  ['PI', 'sic'],
  ...['PC', 'UT', 'MP', 'XP'].map((duty) => [duty, 'pic'] as const),
  ...['IP', 'SP', 'IE', 'ME'].map((duty) => [duty, 'instructor'] as const),
]);

export function roleOfDuty(duty: string, dutyRoles: DutyRoles): CivilRole {
  for (const chosen of dutyRoles) if (wordKey(chosen.duty) === wordKey(duty)) return chosen.role;
  return USUAL_ROLES.get(duty) ?? 'total';
}

export function withDutyRole(dutyRoles: DutyRoles, duty: string, role: CivilRole): DutyRoles {
  const others = dutyRoles.filter((each) => wordKey(each.duty) !== wordKey(duty));
  return role === roleOfDuty(duty, []) ? others : [...others, { duty, role }];
}

/** The Army's duties, and then each of the pilot's own. */
export function dutiesOf(logbook: Pick<Logbook, 'flights' | 'broughtForward'>): string[] {
  const flown = [...logbook.flights, ...logbook.broughtForward.flatMap(({ duties }) => duties)];
  const spellings = new Set([...DUTY_POSITIONS, ...flown.map((each) => each.dutyPosition)]);
  return [...new Map([...spellings].map((duty) => [wordKey(duty), duty])).values()];
}

/**
 * A flight's civil times: its own figure where it has one, or else its duty's. The duty takes only
 * the time not typed in another role, so that no hour is both PIC and SIC. A simulator has none.
 */
export function roleTenthsOf(
  flight: Pick<Flight, 'tenths' | 'faaTenths' | 'dutyPosition'>,
  dutyRoles: DutyRoles,
): Record<FaaField, number> {
  const flown = flight.tenths.day + flight.tenths.night;
  if (flown === 0) return { pic: 0, sic: 0, instructor: 0, dual: 0, solo: 0, crossCountry: 0 };

  const { pic, sic, instructor, dual, solo, crossCountry } = flight.faaTenths;
  const role = roleOfDuty(flight.dutyPosition, dutyRoles);
  return {
    pic: pic ?? (role === 'pic' || role === 'instructor' ? flown - (sic ?? 0) : 0),
    sic: sic ?? (role === 'sic' ? flown - Math.max(pic ?? 0, solo ?? 0) : 0),
    instructor: instructor ?? (role === 'instructor' ? flown : 0),
    dual: dual ?? 0,
    solo: solo ?? 0,
    crossCountry: crossCountry ?? 0,
  };
}
