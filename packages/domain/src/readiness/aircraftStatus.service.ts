import { shiftDays } from '../day/day.service';
import type { Day } from '../day/day.types';
import { IN_USE_DAYS, type RequirementCategory } from '../requirement/requirement.choices';
import type { StatusAircraft } from '../requirement/requirement.types';
import type { Requirement } from '../requirement/requirement.validation';
import { compareText } from '../text/text.service';
import { coversAircraft } from './counting.service';
import { flightsDuring } from './flightRange.service';
import { STATUS_LABELS } from './readiness.format';
import type {
  AircraftStatus,
  AssessedRequirement,
  StatusLogbook,
  SummaryLine,
} from './readiness.types';
import { mostUrgentFirst, worstStatus } from './status.service';

const MODES: [name: string, categories: (RequirementCategory | null)[]][] = [
  ['Day', ['total', 'aircraft', 'day', null]],
  ['NVG', ['nvg']],
  ['NVS', ['nvs']],
  ['NVG or NVS', ['night_vision']],
];

/** A currency for one seat or duty, or of landings, does not say that a pilot is current by day. */
function modeOf({ category, measure, seats, duties }: Requirement): string | undefined {
  const isPlain = (measure === 'hours' || measure === 'flights') && !seats.length && !duties.length;
  return isPlain ? MODES.find(([, categories]) => categories.includes(category))?.[0] : undefined;
}

type Assess = (requirement: Requirement) => AssessedRequirement;

/**
 * The currencies that name an aircraft. One for any aircraft is judged again on this aircraft's
 * flights, and is left out where its colour comes from flying in another, or from a starting point.
 */
function currenciesOf(
  aircraft: StatusAircraft,
  currencies: readonly AssessedRequirement[],
  isInUse: boolean,
  assess: Assess,
): AssessedRequirement[] {
  const own = currencies.flatMap((item) => {
    const { requirement } = item;
    if (!coversAircraft(requirement, aircraft, [])) return [];
    if (requirement.aircraftIds.length > 0) return item;
    if (!isInUse || !modeOf(requirement)) return [];
    const alone = assess({ ...requirement, aircraftIds: [aircraft.id], startingPoint: null });
    return alone.status === item.status ? { ...alone, requirement } : [];
  });
  return own.sort(mostUrgentFirst);
}

/** The day that each aircraft in use was last flown. A simulator period is no flight in it. */
export function lastFlownDays({ flights }: Pick<StatusLogbook, 'flights'>, day: Day) {
  const days = new Map<string, Day>();
  for (const flight of flightsDuring(flights, { start: shiftDays(day, -IN_USE_DAYS), end: day })) {
    if (flight.tenths.sim === 0 && !days.has(flight.aircraftId)) {
      days.set(flight.aircraftId, flight.date);
    }
  }
  return days;
}

export function aircraftStatuses(
  items: readonly AssessedRequirement[],
  logbook: StatusLogbook,
  day: Day,
  assess: Assess,
): AircraftStatus[] {
  const currencies = items.filter(({ requirement }) => requirement.kind === 'currency');
  const flownOn = lastFlownDays(logbook, day);
  return logbook.aircraft
    .filter(({ archived, simulator, civil }) => !archived && !simulator && !civil)
    .map((aircraft) => {
      const lastFlownOn = flownOn.get(aircraft.id) ?? null;
      const own = currenciesOf(aircraft, currencies, lastFlownOn !== null, assess);
      const modes = MODES.flatMap(([name]) => {
        const item = own.find(({ requirement }) => modeOf(requirement) === name);
        return item ? { name, item } : [];
      });
      const tracksDay = modes[0]?.name === 'Day';
      const status = worstStatus(tracksDay ? own : [...own, { status: 'grey' }]);
      return { aircraft, lastFlownOn, status, items: own, modes, tracksDay };
    })
    .filter((each) => each.lastFlownOn !== null || each.items.length > 0)
    .sort(
      (a, b) =>
        compareText(b.lastFlownOn ?? '', a.lastFlownOn ?? '') ||
        compareText(a.aircraft.designation, b.aircraft.designation),
    );
}

/** A currency of simulator time says nothing about flying the aircraft. */
export function isUntracked({ items, lastFlownOn }: AircraftStatus): boolean {
  return lastFlownOn !== null && items.every(({ requirement }) => requirement.category === 'sim');
}

export function lineOfUntracked({ aircraft }: Pick<AircraftStatus, 'aircraft'>): SummaryLine {
  return {
    kind: 'aircraft',
    id: aircraft.id,
    title: aircraft.designation,
    status: 'grey',
    label: STATUS_LABELS.grey,
    badge: STATUS_LABELS.grey,
    advice: `No ${aircraft.civil ? 'recency' : 'currency'} is tracked for it`,
    expiresOn: null,
    daysLeft: null,
  };
}
