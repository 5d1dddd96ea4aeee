import type { StatusFlight } from './readiness.types';

/** Flights with the same kinds of time and counts, by their positions in a career. */
type Alike = { sample: StatusFlight; positions: number[] };

/** The flights in one aircraft, seat and duty. `sample` is the oldest. */
export type CrewFlights = { sample: StatusFlight; alike: Map<number, Alike> };

/** A bit for each kind of time or count that decides whether a flight can count at all. */
function contentsOf({ tenths, counts }: StatusFlight): number {
  const { day, night, nvg, nvs, hood, weather, sim } = tenths;
  const time = (day && 1) | (night && 2) | (nvg && 4) | (nvs && 8) | (hood && 16) | (weather && 32);
  const all = time | (sim && 64) | (night > nvg + nvs ? 128 : 0);
  if (!counts) return all;
  const { dayLandings, nightLandings, approaches, holds, nvgOperations } = counts;
  const landings = (dayLandings && 256) | (nightLandings && 512);
  return all | landings | (approaches && 1024) | (holds && 2048) | (nvgOperations && 4096);
}

/** Sorts a career into groups that a requirement can rule out by looking at one flight. */
export function groupAlike(flights: readonly StatusFlight[]): CrewFlights[] {
  const byAircraft = new Map<string, CrewFlights[]>();
  function crewOf(flight: StatusFlight): CrewFlights {
    const crews = byAircraft.get(flight.aircraftId) ?? [];
    for (let at = 0, crew = crews[0]; crew; crew = crews[++at]) {
      const { dutyPosition, crewSeat } = crew.sample;
      if (dutyPosition === flight.dutyPosition && crewSeat === flight.crewSeat) return crew;
    }
    const crew = { sample: flight, alike: new Map<number, Alike>() };
    byAircraft.set(flight.aircraftId, [crew, ...crews]);
    return crew;
  }

  flights.forEach((flight, position) => {
    const crew = crewOf(flight);
    const contents = contentsOf(flight);
    const alike = crew.alike.get(contents);
    if (alike) alike.positions.push(position);
    else crew.alike.set(contents, { sample: flight, positions: [position] });
    crew.sample = flight;
  });
  return [...byAircraft.values()].flat();
}

type Test = (flight: StatusFlight) => boolean;

/** Finds the next position that passes both tests, or Infinity. Ask it in ascending order. */
export function finderOf(crews: readonly CrewFlights[], inScope: Test, mayCount: Test) {
  const cursors: { positions: number[]; at: number }[] = [];
  for (const { sample, alike } of crews) {
    if (!inScope(sample)) continue;
    alike.forEach(
      (each) => mayCount(each.sample) && cursors.push({ positions: each.positions, at: 0 }),
    );
  }
  return (from: number) => {
    let nearest = Infinity;
    for (const cursor of cursors) {
      let position = cursor.positions[cursor.at] ?? Infinity;
      while (position < from) position = cursor.positions[++cursor.at] ?? Infinity;
      if (position < nearest) nearest = position;
    }
    return nearest;
  };
}
