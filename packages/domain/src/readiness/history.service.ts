import type { Day } from '../day/day.types';
import { sortieKey } from '../flight/sortie.service';
import { countingKey, simCreditOf } from '../requirement/requirement.service';
import type { RequirementFields } from '../requirement/requirement.validation';
import { type CrewFlights, finderOf, groupAlike } from './alikeFlights.service';
import { counterOf, type Weight } from './counting.service';
import { indexOnOrBefore } from './flightRange.service';
import type { StatusFlight, StatusLogbook } from './readiness.types';

/** One sortie that counts toward a requirement. */
type Credit = Weight & { date: Day };

/** A requirement's credits by position, newest first. It gives none from before `since`. */
export type Credits = (position: number, since?: Day) => Credit | undefined;

/** A pilot's flying up to the day that is judged. */
export type History = Pick<StatusLogbook, 'aircraft' | 'flights'> & {
  day: Day;
  flightsTagged: (tagId: string | null) => readonly StatusFlight[];
  crews: () => readonly CrewFlights[];
  creditsOf: (requirement: RequirementFields) => Credits;
};

// After a run of flights that cannot count, the next that can is looked up. Grouping a career for
// that is worth its cost only after a long run.
const MISSES_BEFORE_GROUPING = 200;
const MISSES_BEFORE_LOOKUP = 6;

function addTo(groups: Map<string, StatusFlight[]>, key: string, flight: StatusFlight): void {
  const group = groups.get(key);
  if (group) group.push(flight);
  else groups.set(key, [flight]);
}

function indexByTag(flights: readonly StatusFlight[]): Map<string, StatusFlight[]> {
  const groups = new Map<string, StatusFlight[]>();
  flights.forEach((flight) => {
    if (flight.tagIds.length > 0) for (const id of flight.tagIds) addTo(groups, id, flight);
  });
  return groups;
}

function indexBySortie(flights: readonly StatusFlight[]): Map<string, StatusFlight[]> {
  const groups = new Map<string, StatusFlight[]>();
  flights.forEach((flight) => flight.sortieId && addTo(groups, flight.sortieId, flight));
  return groups;
}

/**
 * A career is read only as far back as an answer needs, and once for all the requirements that
 * count the same flying. That keeps 200 requirements quick on 10,000 flights.
 */
export function flyingUpTo(
  logbook: Pick<StatusLogbook, 'aircraft' | 'flights'>,
  day: Day,
): History {
  const { aircraft } = logbook;
  const flights = logbook.flights.slice(indexOnOrBefore(logbook.flights, day));
  let byTag: Map<string, StatusFlight[]> | undefined;
  let bySortie: Map<string, StatusFlight[]> | undefined;
  let byCrew: CrewFlights[] | undefined;

  const crews = () => (byCrew ??= groupAlike(flights));
  const flightsTagged = (tagId: string | null) =>
    (byTag ??= indexByTag(flights)).get(tagId ?? '') ?? [];

  function partsOf(flight: StatusFlight): StatusFlight[] {
    const related = flight.sortieId && (bySortie ??= indexBySortie(flights)).get(flight.sortieId);
    if (!related) return [flight];
    const key = sortieKey(flight);
    return related.filter((part) => part === flight || sortieKey(part) === key);
  }

  function readCredits(requirement: RequirementFields): Credits {
    const { inScope, mayCount, weigh } = counterOf(requirement, aircraft);
    const isTagged = requirement.category === 'tag';
    const candidates = isTagged ? flightsTagged(requirement.tagId) : flights;
    const credits: Credit[] = [];
    const weighedParts = new Set<StatusFlight>();
    let read = 0;
    let misses = 0;
    let findNext: ((from: number) => number) | undefined;

    return (position, since = '') => {
      while (position >= credits.length) {
        const flight = candidates[read];
        if (!flight || flight.date < since) return undefined;
        read += 1;
        misses = isTagged || mayCount(flight) ? 0 : misses + 1;
        if (misses >= (byCrew ? MISSES_BEFORE_LOOKUP : MISSES_BEFORE_GROUPING)) {
          read = (findNext ??= finderOf(crews(), inScope, mayCount))(read);
        }
        if (misses > 0 || weighedParts.has(flight)) continue;
        const parts = partsOf(flight);
        if (parts.length > 1) for (const part of parts) weighedParts.add(part);
        const { tenths, simTenths } = weigh(parts);
        if (tenths + simTenths > 0) credits.push({ date: flight.date, tenths, simTenths });
      }
      const credit = credits[position];
      return credit && credit.date >= since ? credit : undefined;
    };
  }

  const known = new Map<string, Credits>();
  const asked = new Map<RequirementFields, Credits>();
  function creditsOf(requirement: RequirementFields): Credits {
    let credits = asked.get(requirement);
    if (credits) return credits;
    const key = `${countingKey(requirement)} ${simCreditOf(requirement) > 0}`;
    credits = known.get(key) ?? readCredits(requirement);
    known.set(key, credits);
    asked.set(requirement, credits);
    return credits;
  }

  return { day, aircraft, flights, flightsTagged, crews, creditsOf };
}
