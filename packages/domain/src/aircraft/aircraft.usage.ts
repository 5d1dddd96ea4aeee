import type { Day } from '../day/day.types';
import { oncePerSortie } from '../flight/sortie.service';
import { totalTenths } from '../hours/hours.service';
import type { Logbook } from '../record/record.types';
import type { Requirement } from '../requirement/requirement.validation';
import { compareText } from '../text/text.service';
import type { Aircraft } from './aircraft.validation';

export type AircraftUsage = {
  aircraft: Aircraft;
  flightCount: number;
  tenths: number;
  lastFlownOn: Day | null;
};

/** Every aircraft with what was logged in it: the last flown first, the unflown at the end. */
export function aircraftUsage(logbook: Pick<Logbook, 'aircraft' | 'flights'>): AircraftUsage[] {
  const byId = new Map<string, AircraftUsage>(
    logbook.aircraft.map((aircraft) => [
      aircraft.id,
      { aircraft, flightCount: 0, tenths: 0, lastFlownOn: null },
    ]),
  );
  const isNewFlight = oncePerSortie();
  for (const flight of logbook.flights) {
    const usage = byId.get(flight.aircraftId);
    if (!usage) continue;
    if (isNewFlight(flight)) usage.flightCount += 1;
    usage.tenths += totalTenths(flight.tenths);
    usage.lastFlownOn ??= flight.date;
  }
  return [...byId.values()].sort(
    (a, b) =>
      compareText(b.lastFlownOn ?? '', a.lastFlownOn ?? '') ||
      compareText(a.aircraft.designation, b.aircraft.designation),
  );
}

/** The requirements that would have no aircraft left to fly once this one is archived. */
export function requirementsNeedingAircraft(
  { aircraft, requirements }: Pick<Logbook, 'aircraft' | 'requirements'>,
  aircraftId: string,
): Requirement[] {
  const remaining = aircraft.filter((each) => !each.archived && each.id !== aircraftId);
  return requirements.filter(
    ({ aircraftIds }) =>
      aircraftIds.includes(aircraftId) && !remaining.some((each) => aircraftIds.includes(each.id)),
  );
}

type Hours = Pick<Logbook, 'flights' | 'broughtForward'>;

const hoursIn = ({ flights, broughtForward }: Hours, id: string) =>
  [...flights, ...broughtForward].filter(({ aircraftId }) => aircraftId === id);

export function hasHours(logbook: Hours, aircraftId: string): boolean {
  return hoursIn(logbook, aircraftId).length > 0;
}

/** Whether it has day or night hours, which no simulator can. */
export function hasFlownHours(logbook: Hours, aircraftId: string): boolean {
  return hoursIn(logbook, aircraftId).some(({ tenths }) => tenths.day + tenths.night > 0);
}
