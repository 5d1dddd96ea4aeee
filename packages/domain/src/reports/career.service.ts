import { coversFlight, entriesInForce } from '../broughtForward/broughtForward.service';
import { LATEST_DAY, type Day } from '../day/day.types';
import type { Flight } from '../flight/flight.validation';
import { countSorties } from '../flight/sortie.service';
import type { Logbook } from '../record/record.types';
import { itemize, joinRows } from './itemize.service';
import {
  breakdownLabeller,
  largestFirst,
  summarizeFlights,
  sumTotals,
  totalsOf,
} from './totals.service';
import type { CareerSummary } from './totals.types';

type Career = Pick<Logbook, 'flights' | 'broughtForward' | 'aircraft'>;

/** Parts the flights that hours brought forward already hold from those that add to them. */
function divideCareer({ flights, broughtForward }: Career, through: Day) {
  const carried = entriesInForce(broughtForward)
    .filter((entry) => entry.asOf <= through)
    .map((entry) => ({ entry, flights: [] as Flight[] }));
  const byAircraft = new Map(carried.map((each) => [each.entry.aircraftId, each]));
  const added: Flight[] = [];
  for (const flight of flights) {
    const holder = byAircraft.get(flight.aircraftId);
    if (holder && coversFlight(holder.entry, flight)) holder.flights.push(flight);
    else if (flight.date <= through) added.push(flight);
  }
  return {
    added,
    carried: carried.map((each) => ({
      ...each,
      totals: { ...totalsOf([each.entry]), flights: countSorties(each.flights) },
    })),
  };
}

/** Hours brought forward and logged flights up to the end of `through`, none counted twice. */
export function summarizeCareer(logbook: Career, through: Day = LATEST_DAY): CareerSummary {
  const parts = divideCareer(logbook, through);
  const logged = summarizeFlights(parts.added, logbook.aircraft);
  const modelOf = breakdownLabeller('aircraft', logbook.aircraft);
  const carried = parts.carried
    .map(({ entry, flights, totals }) => ({
      entry,
      totals,
      label: modelOf(entry.aircraftId),
      covered: summarizeFlights(flights, logbook.aircraft),
    }))
    .sort((a, b) => b.totals.total - a.totals.total);

  const byAircraft = new Map(logged.aircraft.map((row) => [row.key, row]));
  for (const { entry, totals, label } of carried) {
    const key = entry.aircraftId;
    const sum = sumTotals([totals, byAircraft.get(key) ?? totalsOf([])]);
    byAircraft.set(key, { ...sum, key, label, broughtForward: totals.total });
  }
  const rowsBy = (by: 'duty' | 'mission') =>
    joinRows([...logged[by], ...carried.flatMap((each) => itemize(each, by))]);

  const broughtForward = sumTotals(carried.map((each) => each.totals));
  return {
    totals: sumTotals([broughtForward, logged.totals]),
    aircraft: [...byAircraft.values()].sort(largestFirst),
    duty: rowsBy('duty'),
    mission: rowsBy('mission'),
    broughtForward,
    logged: logged.totals,
    carried,
  };
}
