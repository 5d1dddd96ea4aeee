import { entriesInForce } from '../broughtForward/broughtForward.service';
import { coverFlights } from '../broughtForward/coverage.service';
import type { Day } from '../day/day.types';
import { totalTenths } from '../hours/hours.service';
import type { Tenths } from '../hours/hours.types';
import type { Logbook } from '../record/record.types';
import { breakdownLabeller, summarizeFlights, totalsOf } from './totals.service';
import {
  TOTAL_CATEGORIES,
  type CarriedEntry,
  type SummedFlight,
  type Totals,
} from './totals.types';

export type Career = Pick<Logbook, 'broughtForward' | 'aircraft'> & {
  /** Newest first. */
  flights: readonly SummedFlight[];
};

/**
 * An entry's figures, raised wherever its flights hold more. Flight time is the larger of the two
 * totals, so hours that the two records put under different lights are not counted twice.
 */
function atLeastLogged(entered: Tenths, logged: Totals): Totals {
  const flown = Math.max(entered.day + entered.night, logged.aircraft);
  const larger = (field: keyof Tenths, most: number) =>
    Math.min(most, Math.max(entered[field], logged[field]));
  const night = larger('night', flown - logged.day);
  const tenths = {
    day: flown - night,
    night,
    nvg: larger('nvg', night),
    nvs: larger('nvs', night),
    hood: larger('hood', flown),
    weather: larger('weather', flown),
    sim: larger('sim', Infinity),
  };
  const totals = totalsOf([{ tenths }]);
  const unaided = Math.max(totals.unaided_night, logged.unaided_night);
  return { ...totals, unaided_night: unaided, flights: logged.flights };
}

/** A career up to the end of `through`: its entries, and the flights that add to them. */
export function divideCareer({ flights, broughtForward, aircraft }: Career, through: Day) {
  const entries = entriesInForce(broughtForward);
  const modelOf = breakdownLabeller('aircraft', aircraft);
  const { covers, added } = coverFlights(
    entries.filter((entry) => entry.asOf <= through),
    flights.filter(({ date }) => date <= through),
    aircraft,
  );
  const carried = covers.map(({ entry, flights }): CarriedEntry => {
    const covered = summarizeFlights(flights, aircraft);
    const totals = atLeastLogged(entry.tenths, covered.totals);
    const unlogged = totalsOf([]);
    for (const each of TOTAL_CATEGORIES) unlogged[each] = totals[each] - covered.totals[each];
    return { entry, label: modelOf(entry.aircraftId), totals, flights, covered, unlogged };
  });
  const leftOut = entries
    .filter((entry) => entry.asOf > through)
    .map(({ aircraftId, asOf, tenths }) => ({
      label: modelOf(aircraftId),
      asOf,
      tenths: totalTenths(tenths),
    }));
  return { added, carried: carried.sort((a, b) => b.totals.total - a.totals.total), leftOut };
}
