import type { Aircraft } from '../aircraft/aircraft.validation';
import { simulatedAircraft } from '../aircraft/knownModels.service';
import type { SummedFlight } from '../reports/totals.types';
import type { BroughtForwardFields } from './broughtForward.validation';

type Covering = Pick<BroughtForwardFields, 'aircraftId' | 'asOf' | 'tenths'>;

/** An aircraft's simulators, or a simulator's aircraft. Sim time is kept under either name. */
export function simulatorPartners(fleet: readonly Aircraft[], aircraftId: string): Aircraft[] {
  const aircraft = fleet.find(({ id }) => id === aircraftId);
  if (!aircraft) return [];
  return aircraft.simulator
    ? simulatedAircraft(aircraft, fleet)
    : fleet.filter((each) => simulatedAircraft(each, [aircraft]).length > 0);
}

/**
 * Parts the flights that each entry's totals already hold from those that add to them. An entry
 * holds only the kinds of time that it has: one with no sim hours holds no simulator flight.
 */
export function coverFlights<Entry extends Covering>(
  entries: readonly Entry[],
  flights: readonly SummedFlight[],
  fleet: readonly Aircraft[],
) {
  const covers = entries.map((entry) => ({
    entry,
    flights: [] as SummedFlight[],
    simLeft: entry.tenths.sim,
  }));
  const flownUnder = new Map<string, typeof covers>();
  const simulatedUnder = new Map<string, typeof covers>();
  for (const cover of covers) {
    const { aircraftId, tenths } = cover.entry;
    if (tenths.sim === 0 || tenths.day + tenths.night > 0) flownUnder.set(aircraftId, [cover]);
    if (tenths.sim === 0) continue;
    for (const { id } of simulatorPartners(fleet, aircraftId)) {
      simulatedUnder.set(id, [...(simulatedUnder.get(id) ?? []), cover]);
    }
    simulatedUnder.set(aircraftId, [cover, ...(simulatedUnder.get(aircraftId) ?? [])]);
  }

  const added: SummedFlight[] = [];
  for (const flight of flights) {
    const { sim } = flight.tenths;
    const able = (sim > 0 ? simulatedUnder : flownUnder)
      .get(flight.aircraftId)
      ?.filter(({ entry }) => flight.date <= entry.asOf);
    // A 2B38 serves the UH-60A and the UH-60L, so its flights may be spread over both entries.
    const cover = able?.find(({ simLeft }) => simLeft >= sim) ?? able?.[0];
    (cover?.flights ?? added).push(flight);
    if (cover) cover.simLeft -= sim;
  }
  return { covers, added };
}
