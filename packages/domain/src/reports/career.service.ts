import { LATEST_DAY, type Day } from '../day/day.types';
import { divideCareer, type Career } from './carried.service';
import { itemizeUnlogged, joinRows } from './itemize.service';
import { largestFirst, summarizeFlights, sumTotals } from './totals.service';
import type { BreakdownRow, CareerSummary, Totals } from './totals.types';

const asBroughtForward = <Row extends { total: number }>(row: Row) => ({
  ...row,
  broughtForward: row.total,
});

/** Hours brought forward and logged flights up to the end of `through`, none counted twice. */
export function summarizeCareer(logbook: Career, through: Day = LATEST_DAY): CareerSummary {
  const { added, carried, leftOut } = divideCareer(logbook, through);
  const logged = summarizeFlights(added, logbook.aircraft);

  const byAircraft = new Map<string | null, BreakdownRow<Totals>>();
  const carriedRows = carried.flatMap(({ entry, label, covered, unlogged }) =>
    [...covered.aircraft, { ...unlogged, key: entry.aircraftId, label }].map(asBroughtForward),
  );
  for (const row of [...logged.aircraft, ...carriedRows]) {
    const earlier = byAircraft.get(row.key);
    const broughtForward = row.broughtForward + (earlier?.broughtForward ?? 0);
    byAircraft.set(row.key, { ...row, ...(earlier && sumTotals([earlier, row])), broughtForward });
  }
  const rowsBy = (by: 'duty' | 'mission') =>
    joinRows([
      ...logged[by],
      ...carried
        .flatMap((each) => [...each.covered[by], ...itemizeUnlogged(each, by)])
        .map(asBroughtForward),
    ]);

  const broughtForward = sumTotals(carried.map((each) => each.totals));
  return {
    totals: sumTotals([broughtForward, logged.totals]),
    aircraft: [...byAircraft.values()].filter(({ total }) => total > 0).sort(largestFirst),
    duty: rowsBy('duty'),
    mission: rowsBy('mission'),
    broughtForward,
    logged: logged.totals,
    carried,
    leftOut,
  };
}
