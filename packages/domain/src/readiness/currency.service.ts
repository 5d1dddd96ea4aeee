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
  rule: RequirementFields,
  flights: readonly StatusFlight[],
  start: number,
) => Qualification | null;

const inOneFlight: Search = (rule, flights, start) => {
  const category = countedCategory(rule);
  const sorties = new Map<string, { tenths: number; tagged: boolean }>();
  for (let at = start, flight = flights[at]; flight; flight = flights[++at]) {
    let tagged = carriesTag(rule, flight);
    if (!(tagged || flight.sortieId) || !coversAircraft(rule, flight)) continue;
    let tenths = categoryTenths(flight.tenths, category);
    if (!tenths) continue;
    if (flight.sortieId) {
      const rest = sorties.get(flight.sortieId);
      tenths += rest?.tenths ?? 0;
      tagged ||= rest?.tagged ?? false;
      sorties.set(flight.sortieId, { tenths, tagged });
    }
    if (tagged && tenths >= (rule.minTenths ?? 0))
      return { from: flight.date, doneOn: flight.date };
  }
  return null;
};

const acrossFlights: Search = (rule, flights, start) => {
  const window: { date: Day; tenths: number }[] = [];
  let sum = 0;
  for (let at = start, flight = flights[at]; flight; flight = flights[++at]) {
    const tenths = tenthsToward(rule, flight);
    if (!tenths) continue;
    window.push({ date: flight.date, tenths });
    sum += tenths;
    for (let newest = window[0]; newest && sum >= (rule.minTenths ?? 0); newest = window[0]) {
      if (daysBetween(flight.date, newest.date) <= (rule.windowDays ?? 0)) {
        return { from: flight.date, doneOn: newest.date };
      }
      sum -= newest.tenths;
      window.shift();
    }
  }
  return null;
};

/** The latest time that the rule was satisfied, going back from the flight at `start`. */
export const lastQualification: Search = (rule, flights, start) =>
  (rule.accumulate ? acrossFlights : inOneFlight)(rule, flights, start);

/** Accumulated hours that are inside the window and newer than `from` count toward the next. */
function tenthsToRenew(
  rule: RequirementFields,
  flights: readonly StatusFlight[],
  today: Day,
  from: Day = '',
): number {
  const minimum = rule.minTenths ?? 0;
  if (!rule.accumulate) return minimum;
  return flightsDuring(flights, { start: shiftDays(today, -(rule.windowDays ?? 0)), end: today })
    .filter((flight) => flight.date > from)
    .reduce((needed, flight) => needed - tenthsToward(rule, flight), minimum);
}

export function assessCurrency(
  rule: RequirementFields,
  flights: readonly StatusFlight[],
  today: Day,
): Assessment {
  const last = lastQualification(rule, flights, indexOnOrBefore(flights, today));
  const neededTenths = tenthsToRenew(rule, flights, today, last?.from);
  if (!last) return { ...undated('red', 'no_flight'), neededTenths };
  const expiresOn = shiftDays(last.from, rule.windowDays ?? 0);
  return { ...expiring(expiresOn, rule.warnDays, today), lastDoneOn: last.doneOn, neededTenths };
}
