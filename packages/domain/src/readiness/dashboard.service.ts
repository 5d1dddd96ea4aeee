import type { Aircraft } from '../aircraft/aircraft.validation';
import { daysBetween, shiftDays } from '../day/day.service';
import type { Day, DayRange } from '../day/day.types';
import { totalTenths } from '../hours/hours.service';
import type { Logbook } from '../record/record.types';
import { requirementDesignations } from '../requirement/requirement.format';
import { countsAnyFlying } from '../requirement/requirement.service';
import { compareText } from '../text/text.service';
import type {
  AssessedRequirement,
  Readiness,
  StatusFlight,
  StatusLogbook,
} from './readiness.types';
import { coversAircraft, flightsDuring } from './scope.service';

export type CurrencyGroup = {
  /** `UH-60M`, `UH-60M / HH-60M` or `Any aircraft`. */
  title: string;
  aircraftIds: string[];
  lastFlownOn: Day | null;
  items: AssessedRequirement[];
};

const ANY_AIRCRAFT = '';

/** A simulator period logged under an aircraft's own model is not a flight in that aircraft. */
function lastFlown(flights: readonly StatusFlight[], aircraftIds: string[], day: Day): Day | null {
  const scope = { aircraftIds };
  let lastSimulated: Day | null = null;
  for (const flight of flights) {
    if (!coversAircraft(scope, flight) || flight.date > day) continue;
    if (flight.tenths.sim === 0) return flight.date;
    lastSimulated ??= flight.date;
  }
  return lastSimulated;
}

/**
 * Currency by aircraft, most urgent first. A requirement shows under each aircraft that it covers, so
 * that none looks better than it is, and aircraft with just the same requirements share a group.
 */
export function currencyByAircraft(readiness: Readiness, logbook: StatusLogbook): CurrencyGroup[] {
  const itemsOf = new Map<string, AssessedRequirement[]>();
  for (const item of readiness.items.filter(({ requirement }) => requirement.kind === 'currency')) {
    const ids =
      item.requirement.aircraftIds.length > 0 ? item.requirement.aircraftIds : [ANY_AIRCRAFT];
    for (const id of ids) itemsOf.set(id, [...(itemsOf.get(id) ?? []), item]);
  }

  const alike = new Map<string, Pick<CurrencyGroup, 'aircraftIds' | 'items'>>();
  for (const [id, items] of itemsOf) {
    const key = items.map(({ requirement }) => requirement.id).join();
    const group = alike.get(key) ?? { aircraftIds: [], items };
    if (id !== ANY_AIRCRAFT) group.aircraftIds.push(id);
    alike.set(key, group);
  }

  return [...alike.values()].map((group) => ({
    ...group,
    title: requirementDesignations(group, logbook).join(' / ') || 'Any aircraft',
    lastFlownOn: lastFlown(logbook.flights, group.aircraftIds, readiness.day),
  }));
}

/** Aircraft in use that no currency requirement watches, such as those that an import has made. */
export function untrackedAircraft(logbook: Pick<Logbook, 'aircraft' | 'requirements'>): Aircraft[] {
  const requirements = logbook.requirements.filter(
    (requirement) => requirement.kind === 'currency',
  );
  const isTracked = (id: string) =>
    requirements.some(({ aircraftIds, category }) =>
      aircraftIds.length > 0 ? aircraftIds.includes(id) : countsAnyFlying(category),
    );
  return logbook.aircraft.filter(
    (each) => !each.archived && !each.simulator && !isTracked(each.id),
  );
}

/** Minimums in an order that flying does not change: semiannual first, then the most hours. */
export function minimumsOf({ items }: Pick<Readiness, 'items'>): AssessedRequirement[] {
  return items
    .filter(({ requirement }) => requirement.kind === 'semiannual_min')
    .sort(
      (a, b) =>
        compareText(a.requirement.span, b.requirement.span) ||
        (b.requirement.minTenths ?? 0) - (a.requirement.minTenths ?? 0) ||
        compareText(a.title, b.title),
    );
}

/** The minimum that stands for an aviator's period hours: overall hours, if they track those. */
export function leadingMinimum(
  readiness: Pick<Readiness, 'items'>,
): AssessedRequirement | undefined {
  const judged = minimumsOf(readiness).filter(({ period }) => period !== null);
  const overall = judged.find(({ requirement }) => countsAnyFlying(requirement.category));
  return overall ?? judged[0];
}

export const RECENT_DAYS = 30;

/** `tenthsByDay` runs from the oldest day to today. */
type RecentFlying = { range: DayRange; flights: number; tenths: number; tenthsByDay: number[] };

/** The flying of the last 30 days, today included. Flights come newest first. */
export function recentFlying(flights: readonly StatusFlight[], today: Day): RecentFlying {
  const range = { start: shiftDays(today, 1 - RECENT_DAYS), end: today };
  const recent = flightsDuring(flights, range);
  const tenthsByDay = Array<number>(RECENT_DAYS).fill(0);
  for (const flight of recent) {
    const index = daysBetween(range.start, flight.date);
    tenthsByDay[index] = (tenthsByDay[index] ?? 0) + totalTenths(flight.tenths);
  }
  const tenths = tenthsByDay.reduce((sum, each) => sum + each, 0);
  return { range, flights: recent.length, tenths, tenthsByDay };
}
