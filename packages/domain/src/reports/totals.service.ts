import type { Aircraft } from '../aircraft/aircraft.validation';
import { wordKey } from '../flight/flight.choices';
import { countSorties, type SortiePart } from '../flight/sortie.service';
import { addTenths, categoryTenths, tenthsOf, totalTenths } from '../hours/hours.service';
import type { Tenths } from '../hours/hours.types';
import { compareText } from '../text/text.service';
import {
  TOTAL_CATEGORIES,
  type Breakdown,
  type BreakdownRow,
  type HoursSummary,
  type SummedFlight,
  type Totals,
} from './totals.types';

const BREAKDOWN_FIELDS = {
  aircraft: 'aircraftId',
  duty: 'dutyPosition',
  mission: 'mission',
} as const satisfies Record<Breakdown, keyof SummedFlight>;

export function totalsOf(flights: readonly (SortiePart & { tenths: Tenths })[]): Totals {
  const sum = tenthsOf();
  let unaided = 0;
  for (const { tenths } of flights) {
    addTenths(sum, tenths);
    if (tenths.night > 0) unaided += categoryTenths(tenths, 'unaided_night');
  }
  return {
    ...sum,
    flights: countSorties(flights),
    total: totalTenths(sum),
    aircraft: categoryTenths(sum, 'aircraft'),
    unaided_night: unaided,
  };
}

export function sumTotals(parts: readonly Totals[]): Totals {
  const sum = totalsOf([]);
  for (const part of parts) {
    sum.flights += part.flights;
    for (const category of TOTAL_CATEGORIES) sum[category] += part[category];
  }
  return sum;
}

/** "Medevac" and "MEDEVAC" are one group, as they are to a filter, under the first spelling met. */
export function groupFlights<Each extends SummedFlight>(flights: readonly Each[], by: Breakdown) {
  const field = BREAKDOWN_FIELDS[by];
  const groups = new Map<string, [string, Each[]]>();
  const bySpelling = new Map<string, Each[]>();
  const meet = (spelling: string) => {
    const group = groups.get(wordKey(spelling)) ?? [spelling, []];
    groups.set(wordKey(spelling), group);
    bySpelling.set(spelling, group[1]);
    return group[1];
  };
  for (const flight of flights) (bySpelling.get(flight[field]) ?? meet(flight[field])).push(flight);
  return new Map(groups.values());
}

/** Gives the name that each key of a breakdown goes by. */
export function breakdownLabeller(by: Breakdown, aircraft: readonly Aircraft[]) {
  if (by !== 'aircraft') return (key: string) => key || 'No mission';
  const models = new Map(aircraft.map(({ id, designation }) => [id, designation]));
  return (key: string) => models.get(key) ?? 'Unknown aircraft';
}

export function largestFirst(a: BreakdownRow, b: BreakdownRow): number {
  return b.total - a.total || compareText(a.label, b.label);
}

export function summarizeFlights(
  flights: readonly SummedFlight[],
  aircraft: readonly Aircraft[],
): HoursSummary {
  const rowsBy = (by: Breakdown) => {
    const labelOf = breakdownLabeller(by, aircraft);
    return [...groupFlights(flights, by)]
      .map(([key, group]) => ({ ...totalsOf(group), key, label: labelOf(key), broughtForward: 0 }))
      .sort(largestFirst);
  };
  const byAircraft = rowsBy('aircraft');
  return {
    totals: sumTotals(byAircraft),
    aircraft: byAircraft,
    duty: rowsBy('duty'),
    mission: rowsBy('mission'),
  };
}

/** Time in a duty or on a mission with the simulator left out, as an employer asks for it. */
export function aircraftTimeOf(rows: readonly BreakdownRow[], key: string): number {
  return rows.find((row) => row.key === key)?.aircraft ?? 0;
}
