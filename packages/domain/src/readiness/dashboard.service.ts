import { daysBetween, isWithin, partsOf, shiftDays } from '../day/day.service';
import type { Day, DayRange } from '../day/day.types';
import { countSorties } from '../flight/sortie.service';
import { totalTenths } from '../hours/hours.service';
import { birthMonthWindow } from '../requirement/dueDate.service';
import { requirementDesignations } from '../requirement/requirement.format';
import { countsAnyFlying, isTask, requiredTenths } from '../requirement/requirement.service';
import { compareText } from '../text/text.service';
import { lastFlownDays, lineOfUntracked } from './aircraftStatus.service';
import { coversAircraft } from './counting.service';
import { flightsDuring } from './flightRange.service';
import { BEHIND_PACE } from './readiness.format';
import { lineOfRequirement } from './readiness.service';
import type {
  AssessedRequirement,
  Readiness,
  StatusFlight,
  StatusLogbook,
  SummaryLine,
} from './readiness.types';

type Assessed = Pick<Readiness, 'items'>;

/** Whatever is not plainly good, most urgent first. */
export function linesNeedingAttention({ lines }: Pick<Readiness, 'lines'>): SummaryLine[] {
  return lines.filter(({ status, label }) => status !== 'green' || label === BEHIND_PACE);
}

type CurrencyGroup = {
  /** `UH-60M`, `UH-60M / HH-60M` or `Any aircraft`. */
  title: string;
  aircraftIds: string[];
  lastFlownOn: Day | null;
  items: AssessedRequirement[];
};

const ANY_AIRCRAFT = '';

/** A simulator period logged under an aircraft's own model is not a flight in that aircraft. */
function lastFlown({ aircraft, flights }: StatusLogbook, named: string[], day: Day): Day | null {
  const military = aircraft.filter(({ civil }) => civil === false).map(({ id }) => id);
  const ids = new Set(named.length > 0 ? named : military);
  let lastSimulated: Day | null = null;
  for (const flight of flights) {
    if (!ids.has(flight.aircraftId) || flight.date > day) continue;
    if (flight.tenths.sim === 0) return flight.date;
    lastSimulated ??= flight.date;
  }
  return lastSimulated;
}

/** An issued currency may name a model that the logbook lacks. */
function modelsOf(group: Pick<CurrencyGroup, 'aircraftIds' | 'items'>, logbook: StatusLogbook) {
  const isInLogbook = logbook.aircraft.some(({ id }) => group.aircraftIds.includes(id));
  return requirementDesignations(
    isInLogbook ? group : (group.items[0]?.requirement ?? group),
    logbook,
  );
}

/**
 * Army currency by aircraft, most urgent first. A requirement shows under each aircraft that it
 * covers, so that none looks better than it is, and aircraft with just the same ones share a group.
 */
export function currencyByAircraft(readiness: Readiness, logbook: StatusLogbook): CurrencyGroup[] {
  const itemsOf = new Map<string, AssessedRequirement[]>();
  for (const item of readiness.items) {
    const { kind, aircraftIds } = item.requirement;
    if (kind !== 'currency' || item.civil) continue;
    for (const id of aircraftIds.length > 0 ? aircraftIds : [ANY_AIRCRAFT]) {
      itemsOf.set(id, [...(itemsOf.get(id) ?? []), item]);
    }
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
    title: modelsOf(group, logbook).join(' / ') || 'Any aircraft',
    lastFlownOn: lastFlown(logbook, group.aircraftIds, readiness.day),
  }));
}

/** Army minimums in an order that flying does not change: semiannual first, then the largest. */
export function minimumsOf({ items }: Assessed): AssessedRequirement[] {
  return items
    .filter(({ requirement, civil }) => {
      return requirement.kind === 'semiannual_min' && !isTask(requirement) && !civil;
    })
    .sort(
      (a, b) =>
        compareText(a.requirement.span, b.requirement.span) ||
        requiredTenths(b.requirement) - requiredTenths(a.requirement) ||
        compareText(a.title, b.title),
    );
}

/** The minimum that stands for an aviator's period hours: overall hours, if they track those. */
export function leadingMinimum(readiness: Assessed): AssessedRequirement | undefined {
  const judged = minimumsOf(readiness).filter(
    ({ period, requirement: { seats, duties } }) =>
      period?.measure === 'hours' && seats.length + duties.length === 0,
  );
  return judged.find(({ requirement }) => countsAnyFlying(requirement.category)) ?? judged[0];
}

/** The yearly items that fall due in the birth month, while they can be done. */
export type BirthMonthItems = {
  window: DayRange;
  toDo: AssessedRequirement[];
  done: AssessedRequirement[];
};

type DatedItems = {
  birthMonth: BirthMonthItems | null;
  /** With any requirement of a kind that this version does not know. */
  others: AssessedRequirement[];
  completed: AssessedRequirement[];
};

/** Training and other Army items, as the dashboard groups them. */
export function datedItemsOf(
  { items, day }: Pick<Readiness, 'items' | 'day'>,
  birthMonth: number | null,
): DatedItems {
  const dated = items.filter(
    ({ requirement: { kind }, civil }) =>
      kind !== 'currency' && kind !== 'semiannual_min' && !civil,
  );
  const window = birthMonth ? birthMonthWindow(day, birthMonth) : null;
  const grouped = dated.filter(({ requirement: { dueDate, repeatMonths }, status }) => {
    const isYearly = repeatMonths === 12 && dueDate && partsOf(dueDate).month === birthMonth;
    return isYearly && status !== 'grey' && window && isWithin(day, window);
  });
  const toDo = grouped.filter(({ expiresOn }) => expiresOn && window && expiresOn <= window.end);
  const done = grouped.filter((item) => !toDo.includes(item));
  const rest = dated.filter((item) => !grouped.includes(item));
  return {
    birthMonth: window && grouped.length > 0 ? { window, toDo, done } : null,
    others: rest.filter(({ standing }) => standing !== 'complete'),
    completed: rest.filter(({ standing }) => standing === 'complete'),
  };
}

/** Civil recency, most urgent first, and then each civil aircraft in use that has none. */
export function civilLines(
  { items, day, loading }: Readiness,
  logbook: StatusLogbook,
): SummaryLine[] {
  const civil = items.filter((item) => item.civil);
  const unwatched = logbook.aircraft.filter(
    (aircraft) =>
      aircraft.civil &&
      !aircraft.archived &&
      !civil.some(({ requirement }) => {
        return requirement.kind === 'currency' && coversAircraft(requirement, aircraft, []);
      }),
  );
  const flownOn = unwatched.length > 0 && !loading ? lastFlownDays(logbook, day) : undefined;
  const inUse = unwatched.filter(({ id }) => flownOn?.has(id));
  return [
    ...civil.map(lineOfRequirement),
    ...inUse.map((aircraft) => lineOfUntracked({ aircraft })),
  ];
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
  return { range, flights: countSorties(recent), tenths, tenthsByDay };
}
