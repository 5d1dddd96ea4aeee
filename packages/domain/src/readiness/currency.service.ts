import { daysBetween, shiftDays } from '../day/day.service';
import type { Day } from '../day/day.types';
import { categoryTenths } from '../hours/hours.service';
import type { RequirementFields } from '../requirement/requirement.validation';
import type { Assessment, StatusFlight } from './readiness.types';
import {
  carriesTag,
  countedCategory,
  coversAircraft,
  flightsDuring,
  indexOnOrBefore,
  tenthsToward,
} from './scope.service';
import { expiring, undated } from './status.service';

/** The window runs from `from`. With accumulated hours, the last were flown later, on `doneOn`. */
type Qualification = { from: Day; doneOn: Day };

type Search = (
  requirement: RequirementFields,
  flights: readonly StatusFlight[],
  start: number,
) => Qualification | null;

const inOneFlight: Search = (requirement, flights, start) => {
  const category = countedCategory(requirement);
  const sorties = new Map<string, { tenths: number; tagged: boolean }>();
  for (let at = start, flight = flights[at]; flight; flight = flights[++at]) {
    let tagged = carriesTag(requirement, flight);
    if (!(tagged || flight.sortieId) || !coversAircraft(requirement, flight)) continue;
    let tenths = categoryTenths(flight.tenths, category);
    if (!tenths) continue;
    if (flight.sortieId) {
      const rest = sorties.get(flight.sortieId);
      tenths += rest?.tenths ?? 0;
      tagged ||= rest?.tagged ?? false;
      sorties.set(flight.sortieId, { tenths, tagged });
    }
    if (tagged && tenths >= (requirement.minTenths ?? 0))
      return { from: flight.date, doneOn: flight.date };
  }
  return null;
};

const acrossFlights: Search = (requirement, flights, start) => {
  const window: { date: Day; tenths: number }[] = [];
  let sum = 0;
  for (let at = start, flight = flights[at]; flight; flight = flights[++at]) {
    const tenths = tenthsToward(requirement, flight);
    if (!tenths) continue;
    window.push({ date: flight.date, tenths });
    sum += tenths;
    for (
      let newest = window[0];
      newest && sum >= (requirement.minTenths ?? 0);
      newest = window[0]
    ) {
      if (daysBetween(flight.date, newest.date) <= (requirement.windowDays ?? 0)) {
        return { from: flight.date, doneOn: newest.date };
      }
      sum -= newest.tenths;
      window.shift();
    }
  }
  return null;
};

/** The latest time that the requirement was satisfied, going back from the flight at `start`. */
export const lastQualification: Search = (requirement, flights, start) =>
  (requirement.accumulate ? acrossFlights : inOneFlight)(requirement, flights, start);

/** Accumulated hours that are inside the window and newer than `from` count toward the next. */
function tenthsToRenew(
  requirement: RequirementFields,
  flights: readonly StatusFlight[],
  today: Day,
  from: Day = '',
): number {
  const minimum = requirement.minTenths ?? 0;
  if (!requirement.accumulate) return minimum;
  return flightsDuring(flights, {
    start: shiftDays(today, -(requirement.windowDays ?? 0)),
    end: today,
  })
    .filter((flight) => flight.date > from)
    .reduce((needed, flight) => needed - tenthsToward(requirement, flight), minimum);
}

export function assessCurrency(
  requirement: RequirementFields,
  flights: readonly StatusFlight[],
  today: Day,
): Assessment {
  const last = lastQualification(requirement, flights, indexOnOrBefore(flights, today));
  const neededTenths = tenthsToRenew(requirement, flights, today, last?.from);
  if (!last) return { ...undated('red', 'no_flight'), neededTenths };
  const expiresOn = shiftDays(last.from, requirement.windowDays ?? 0);
  return {
    ...expiring(expiresOn, requirement.warnDays, today),
    lastDoneOn: last.doneOn,
    neededTenths,
  };
}
