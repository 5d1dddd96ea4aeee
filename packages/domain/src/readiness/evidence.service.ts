import type { Day, DayRange } from '../day/day.types';
import { groupSorties, type Sortie } from '../flight/sortie.service';
import {
  formatAmount,
  requirementAmount,
  requirementDesignations,
} from '../requirement/requirement.format';
import {
  countsAnyFlying,
  tenthsInOneFlight,
  windowStart,
} from '../requirement/requirement.service';
import type { RequirementFields } from '../requirement/requirement.validation';
import { counterOf } from './counting.service';
import { flightsDuring } from './flightRange.service';
import type { AssessedRequirement, StatusFlight, StatusLogbook } from './readiness.types';

/** A sortie that bears on a requirement. `missedBy` says why it did not count, if it did not. */
export type Evidence<Entry> = { sortie: Sortie<Entry>; tenths: number; missedBy: string | null };

/** The days whose flights explain a status: the open period, or the window and what set it. */
export function evidenceRange(item: AssessedRequirement, day: Day): DayRange | null {
  const { requirement, period, expiresOn, status, standing } = item;
  if (period) return { start: period.start, end: day };
  if (requirement.kind !== 'currency' || status === 'grey' || standing === 'tag_gone') return null;
  const lastGoodDay = expiresOn !== null && expiresOn < day ? expiresOn : day;
  return { start: windowStart(requirement, lastGoodDay), end: day };
}

/** The same time or tag, in any aircraft, simulator, seat, duty or mode. */
function widened(requirement: RequirementFields): RequirementFields {
  const { category } = requirement;
  return {
    ...requirement,
    category: countsAnyFlying(category) ? 'total' : category,
    aircraftIds: [],
    aircraftClass: null,
    seats: [],
    duties: [],
    modes: [],
    countsCivil: true,
    countsSimulator: true,
    simCreditTenths: null,
  };
}

/** The sorties of a range that count toward a requirement or nearly do, newest first. */
export function evidenceDuring<Entry extends StatusFlight>(
  range: DayRange,
  requirement: RequirementFields,
  logbook: StatusLogbook<Entry>,
): Evidence<Entry>[] {
  const counter = counterOf(requirement, logbook.aircraft);
  const wider = counterOf(widened(requirement), logbook.aircraft);
  const needed = tenthsInOneFlight(requirement);

  /** Null where nobody would expect the part to count. */
  function whyNot(part: Entry): string | null {
    if (!counter.inAircraft(part)) {
      const isAnotherModel = requirement.aircraftIds.length > 0 && part.tenths.sim === 0;
      if (isAnotherModel && countsAnyFlying(requirement.category)) return null;
      return `In the ${requirementDesignations({ aircraftIds: [part.aircraftId] }, logbook)}`;
    }
    if (!counter.inSeat(part)) return 'Another seat';
    if (!counter.inScope(part)) return `As ${part.dutyPosition}`;
    return part.tenths.sim > 0 ? 'Simulator' : 'Another mode';
  }

  return groupSorties(flightsDuring(logbook.flights, range)).flatMap((sortie) => {
    const weight = counter.weigh(sortie);
    const tenths = weight.tenths + weight.simTenths;
    if (tenths === 0) {
      const near = sortie.find((part) => wider.weigh([part]).tenths > 0);
      const missedBy = near && whyNot(near);
      return missedBy ? { sortie, tenths, missedBy } : [];
    }
    const short = () =>
      `${requirementAmount(requirement, tenths, logbook)}, needs ${formatAmount(needed, requirement.measure)}`;
    return { sortie, tenths, missedBy: tenths < needed ? short() : null };
  });
}
