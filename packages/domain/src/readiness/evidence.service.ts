import { daysBetween, shiftDays } from '../day/day.service';
import type { Day, DayRange } from '../day/day.types';
import { formatHours } from '../hours/hours.format';
import { categoryTenths } from '../hours/hours.service';
import { requirementDesignations, requirementHours } from '../requirement/requirement.format';
import { countsAnyFlying } from '../requirement/requirement.service';
import type { RequirementNames } from '../requirement/requirement.types';
import type { RequirementFields } from '../requirement/requirement.validation';
import { lastQualification } from './currency.service';
import type { AssessedRequirement, StatusFlight, StatusLogbook } from './readiness.types';
import {
  carriesTag,
  countedCategory,
  coversAircraft,
  flightsDuring,
  indexBefore,
  indexOnOrBefore,
} from './scope.service';

/** A flight that bears on a requirement. `missedBy` says why it did not count, if it did not. */
export type Evidence<Entry> = { flight: Entry; tenths: number; missedBy: string | null };

/** `restoredOn` is null while the lapse lasts. */
type Lapse = { expiredAfter: Day; restoredOn: Day | null };

/** The days whose flights explain a status: the open period, or the window and what set it. */
export function evidenceRange(item: AssessedRequirement, day: Day): DayRange | null {
  const { requirement, period, expiresOn, standing } = item;
  if (period) return { start: period.start, end: day };
  if (requirement.kind !== 'currency' || standing === 'loading' || standing === 'tag_gone')
    return null;
  const windowEnd = expiresOn !== null && expiresOn < day ? expiresOn : day;
  return { start: shiftDays(windowEnd, -(requirement.windowDays ?? 0)), end: day };
}

/** `sortie` is every entry of the same flight, this one included. */
function weigh<Entry extends StatusFlight>(
  requirement: RequirementFields,
  flight: Entry,
  sortie: readonly Entry[],
  names: RequirementNames,
): Evidence<Entry> | null {
  if (!sortie.some((entry) => carriesTag(requirement, entry))) return null;
  const category = countedCategory(requirement);
  const tenths = categoryTenths(flight.tenths, category);
  const missed = (missedBy: string) => ({ flight, tenths: tenths || flight.tenths.sim, missedBy });

  if (tenths === 0) {
    return category === 'aircraft' ? missed('Simulator') : null;
  }
  if (!coversAircraft(requirement, flight)) {
    const [flown] = requirementDesignations({ aircraftIds: [flight.aircraftId] }, names);
    // Nobody expects a flight in one aircraft to keep them current in another.
    const isObvious = countsAnyFlying(requirement.category) && flight.tenths.sim === 0;
    return isObvious ? null : missed(`In the ${flown}`);
  }
  const needed =
    requirement.kind === 'currency' && !requirement.accumulate ? (requirement.minTenths ?? 0) : 0;
  const whole = sortie
    .filter((entry) => coversAircraft(requirement, entry))
    .reduce((sum, entry) => sum + categoryTenths(entry.tenths, category), 0);
  if (whole >= needed) return { flight, tenths, missedBy: null };
  return missed(`${requirementHours(requirement, whole, names)}, needs ${formatHours(needed)}`);
}

/** The flights of a range that count toward a requirement or nearly do, newest first. */
export function evidenceDuring<Entry extends StatusFlight>(
  range: DayRange,
  requirement: RequirementFields,
  logbook: StatusLogbook<Entry>,
): Evidence<Entry>[] {
  const flights = flightsDuring(logbook.flights, range);
  const sorties = new Map<StatusFlight['sortieId'], Entry[]>();
  for (const flight of flights) {
    if (!flight.sortieId || requirement.kind !== 'currency' || requirement.accumulate) continue;
    sorties.set(flight.sortieId, [...(sorties.get(flight.sortieId) ?? []), flight]);
  }
  return flights.flatMap(
    (flight) => weigh(requirement, flight, sorties.get(flight.sortieId) ?? [flight], logbook) ?? [],
  );
}

/** The latest time that a currency ran out. A flight on the day after expiry ends a lapse too. */
export function lastLapse(
  requirement: RequirementFields,
  flights: readonly StatusFlight[],
  day: Day,
): Lapse | null {
  const windowDays = requirement.windowDays ?? 0;
  let restoredOn: Day | null = null;
  let last = lastQualification(requirement, flights, indexOnOrBefore(flights, day));
  while (last && daysBetween(last.from, restoredOn ?? day) <= windowDays) {
    restoredOn = last.doneOn;
    last = lastQualification(requirement, flights, indexBefore(flights, restoredOn));
  }
  return last && { expiredAfter: shiftDays(last.from, windowDays), restoredOn };
}
