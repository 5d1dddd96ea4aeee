import type { Day } from '../day/day.types';
import { totalTenths } from '../hours/hours.service';
import type { Logbook } from '../record/record.types';
import type { TemplateId } from '../requirement/requirement.templates';
import type { Requirement } from '../requirement/requirement.validation';
import { compareText } from '../text/text.service';
import { isTandemModel } from './aircraft.service';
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
  for (const flight of logbook.flights) {
    const usage = byId.get(flight.aircraftId);
    if (!usage) continue;
    usage.flightCount += 1;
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

/** The currencies worth offering for an aircraft that has none of its own yet. */
export function currencyTemplatesFor(
  {
    id = '',
    designation,
    simulator,
  }: Pick<Aircraft, 'designation' | 'simulator'> & { id?: string },
  requirements: readonly Requirement[],
): TemplateId[] {
  const hasCurrency = requirements.some(
    (requirement) => requirement.kind === 'currency' && requirement.aircraftIds.includes(id),
  );
  if (simulator || hasCurrency) return [];
  const usual: TemplateId[] = ['aircraft_currency', 'nvg_currency'];
  // The attack helicopters are the ones flown by a night system.
  return isTandemModel(designation) ? [...usual, 'nvs_currency'] : usual;
}
