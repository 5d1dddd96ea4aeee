import { simulatedAircraft } from '../aircraft/knownModels.service';
import {
  hasInstrumentSlice,
  modesFlown,
  slicesToTenths,
  type TagMode,
} from '../condition/condition.service';
import { wordKey } from '../flight/flight.choices';
import type { FlightCounts } from '../flight/flightDetail.choices';
import { categoryTenths } from '../hours/hours.service';
import type { TimeCategory } from '../hours/hours.types';
import { type Measure, TENTHS_PER_COUNT } from '../requirement/requirement.choices';
import { simCreditOf, takesSimulator } from '../requirement/requirement.service';
import type { StatusAircraft } from '../requirement/requirement.types';
import type { RequirementFields } from '../requirement/requirement.validation';
import type { StatusFlight } from './readiness.types';

/** What a sortie adds to a requirement. `simTenths` counts only up to the simulator credit. */
export type Weight = { tenths: number; simTenths: number };

const NOTHING: Weight = { tenths: 0, simTenths: 0 };

const FLIGHT_COUNTS: Partial<Record<Measure, (counts: FlightCounts) => number>> = {
  landings: (counts) => counts.dayLandings + counts.nightLandings,
  night_landings: (counts) => counts.nightLandings,
  approaches: (counts) => counts.approaches,
  holds: (counts) => counts.holds,
  nvg_operations: (counts) => counts.nvgOperations,
};

/** Whether a requirement covers an aircraft, or a simulator that stands for one that it covers. */
export function coversAircraft(
  { aircraftIds, aircraftClass, countsCivil }: RequirementFields,
  aircraft: StatusAircraft,
  fleet: readonly StatusAircraft[],
): boolean {
  const covers = (each: StatusAircraft) =>
    (aircraftIds.length > 0
      ? aircraftIds.includes(each.id)
      : countsCivil || each.civil === false) &&
    (aircraftClass === null || each.class === aircraftClass);
  return covers(aircraft) || simulatedAircraft(aircraft, fleet).some(covers);
}

/** The time that a flight must have to count. A simulator flight has none but `sim` and `total`. */
function countedCategory(requirement: RequirementFields): TimeCategory {
  const { category } = requirement;
  if (category !== null && category !== 'total' && category !== 'tag') return category;
  return takesSimulator(requirement) ? 'total' : 'aircraft';
}

const LIGHT_CATEGORIES: TimeCategory[] = ['day', 'night', 'unaided_night'];

/** Simulator time of one kind: only slices of that condition, so hood or weather is never night. */
function simulatedTenths({ tenths, slices = [] }: StatusFlight, category: TimeCategory): number {
  if (category === 'aircraft') return tenths.sim;
  const counted = LIGHT_CATEGORIES.includes(category)
    ? slices.filter((slice) => !hasInstrumentSlice([slice]))
    : slices;
  return categoryTenths(slicesToTenths(counted), category);
}

/** Day system is flown by day, and whatever a simulator shows is done in the simulator. */
function isAskedMode(asked: readonly TagMode[], mode: TagMode | undefined, part: StatusFlight) {
  if (asked.length === 0 || (part.tenths.sim > 0 && asked.includes('SIM'))) return true;
  return mode !== undefined && (asked.includes(mode) || (mode === 'DS' && asked.includes('D')));
}

/** How a requirement counts flying. Build it once, and ask it about many flights. */
export function counterOf(requirement: RequirementFields, fleet: readonly StatusAircraft[]) {
  const { aircraftIds, aircraftClass, seats, measure, modes } = requirement;
  const tagId = requirement.category === 'tag' ? (requirement.tagId ?? '') : null;
  const duties = requirement.duties.map(wordKey);
  const category = countedCategory(requirement);
  const countIn = FLIGHT_COUNTS[measure];
  const takesCredit = simCreditOf(requirement) > 0;

  // Without a class to match, an aircraft that the fleet does not describe counts as military.
  const coversOthers = aircraftIds.length === 0 && aircraftClass === null;
  const covered = new Map(aircraftIds.map((id) => [id, true]));
  for (const each of fleet) covered.set(each.id, coversAircraft(requirement, each, fleet));

  const inAircraft = (part: StatusFlight) => covered.get(part.aircraftId) ?? coversOthers;
  const inSeat = ({ crewSeat = 'other' }: StatusFlight) =>
    seats.length === 0 || seats.includes(crewSeat);
  const inDuty = ({ dutyPosition = '' }: StatusFlight) =>
    duties.length === 0 || duties.includes(wordKey(dutyPosition));
  const inScope =
    seats.length + duties.length === 0
      ? inAircraft
      : (part: StatusFlight) => inAircraft(part) && inSeat(part) && inDuty(part);

  const takesPart = (part: StatusFlight) =>
    inScope(part) && (categoryTenths(part.tenths, category) > 0 || takesCredit);

  /** With no count a tag was done once: in the sortie's mode, if it has only one. */
  function timesDone(tag: string, parts: readonly StatusFlight[]): number {
    let times = 0;
    let hasCount = false;
    let carrier: StatusFlight | undefined;
    for (const part of parts) {
      if (!part.tagIds.includes(tag)) continue;
      const counts = takesPart(part);
      if (counts) carrier = part;
      for (const each of part.tagCounts ?? []) {
        if (each.tagId !== tag) continue;
        hasCount = true;
        if (counts && isAskedMode(modes, each.mode, part)) times += each.count;
      }
    }
    if (hasCount || !carrier) return times;
    const [mode, other] = modes.length > 0 ? new Set(parts.flatMap(modesFlown)) : [];
    return Number(isAskedMode(modes, other ? undefined : mode, carrier));
  }

  /** Whether a part has any of the landings or the like, where those are what is counted. */
  const hasCounted = ({ counts }: StatusFlight) =>
    !countIn || (counts !== undefined && countIn(counts) > 0);

  return {
    hasCounted,
    inAircraft,
    inSeat,
    inScope,

    /** A quick test that some part passes, of any sortie that counts without a tag. */
    mayCount: countIn ? (part: StatusFlight) => hasCounted(part) && inScope(part) : takesPart,

    /** What a whole sortie adds. */
    weigh(parts: readonly StatusFlight[]): Weight {
      const times = tagId === null ? 1 : timesDone(tagId, parts);
      if (times === 0) return NOTHING;
      if (measure === 'iterations') return { tenths: times * TENTHS_PER_COUNT, simTenths: 0 };

      let tenths = 0;
      let simTenths = 0;
      let count = 0;
      for (const part of parts) {
        if (!inScope(part)) continue;
        const time = categoryTenths(part.tenths, category);
        tenths += time;
        if (countIn && time > 0 && part.counts) count += countIn(part.counts);
        if (takesCredit && part.tenths.sim > 0) simTenths += simulatedTenths(part, category);
      }
      if (measure === 'hours') return { tenths, simTenths };
      return { tenths: (countIn ? count : Math.sign(tenths)) * TENTHS_PER_COUNT, simTenths: 0 };
    },
  };
}
