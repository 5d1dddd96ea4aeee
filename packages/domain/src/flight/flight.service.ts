import { categoryTenths, totalTenths } from '../hours/hours.service';
import { compactCode, compareText } from '../text/text.service';
import { wordKey } from './flight.choices';
import { formatFlightCount } from './flight.format';
import type { Flight } from './flight.validation';
import type { EnteredPart } from './flightDraft.types';
import { groupSorties, type Sortie, sortieTenths } from './sortie.service';

type Ordered = Pick<Flight, 'date' | 'loggedAt' | 'updatedAt' | 'id'>;

const loggedAtOf = (flight: Ordered) => flight.loggedAt ?? flight.updatedAt;

/** The logbook's order. Within a day the flight logged last comes first, and an edit moves none. */
export function newestFirst(a: Ordered, b: Ordered): number {
  return (
    compareText(b.date, a.date) ||
    compareText(loggedAtOf(b), loggedAtOf(a)) ||
    compareText(a.id, b.id)
  );
}

type Parts = readonly EnteredPart[];

const totalOf = (parts: Parts) => totalTenths(sortieTenths(parts));

/** What was left out agrees with anything. */
const agree = (a: string, b: string, leftOut = '') => a === b || a === leftOut || b === leftOut;

function flownAlike(a: EnteredPart, b: EnteredPart): boolean {
  return (
    a.date === b.date &&
    a.aircraftId === b.aircraftId &&
    wordKey(a.dutyPosition) === wordKey(b.dutyPosition) &&
    agree(a.tailNumber, b.tailNumber) &&
    agree(a.crewSeat, b.crewSeat, 'other') &&
    agree(compactCode(a.route), compactCode(b.route))
  );
}

/** Alike in a duty and seat, and in the hours of that part or of the whole flight. */
function looksAlike(a: Parts, b: Parts): boolean {
  const sameTotal = totalOf(a) === totalOf(b);
  return a.some((one) =>
    b.some((other) => flownAlike(one, other) && (sameTotal || totalOf([one]) === totalOf([other]))),
  );
}

/**
 * The saved flight that `entered` may be a second entry of. `known` is the flight being edited, or
 * the leg before: a likeness to that is no news, so it finds none.
 */
export function findAlreadyLogged(
  entered: Parts,
  flights: readonly Flight[],
  known: Parts = [],
): Sortie | undefined {
  if (looksAlike(entered, known)) return undefined;
  const ownIds = [...entered, ...known].map((part) => part.id);
  const sameDay = flights.filter(
    ({ id, date }) => date === entered[0]?.date && !ownIds.includes(id),
  );
  return groupSorties(sameDay).find((sortie) => looksAlike(entered, sortie));
}

/** Few flights reach ten hours, and 15 typed for 1.5 always does. */
export function looksTooLong(parts: Parts): boolean {
  return totalOf(parts) >= 100;
}

const NIGHT_COUNTS = [
  { field: 'nightLandings', needs: 'night', hours: 'night' },
  { field: 'nvgOperations', needs: 'night_vision', hours: 'NVG' },
] as const;

function countsWithoutHours(parts: Parts): string[] {
  const tenths = sortieTenths(parts);
  return NIGHT_COUNTS.flatMap(({ field, needs, hours }) => {
    const count = parts.reduce((sum, part) => sum + part.counts[field], 0);
    const isUnflown = count > 0 && tenths.sim + categoryTenths(tenths, needs) === 0;
    return isUnflown ? `${formatFlightCount(field, count)} but no ${hours} hours` : [];
  });
}

/**
 * `3 night landings but no night hours`, unless the flight was `saved` so. A repeat or an edit can
 * leave such a count folded away, and it would renew a currency.
 */
export function findStrayCount(entered: Parts, saved: Parts = []): string | undefined {
  const known = countsWithoutHours(saved);
  return countsWithoutHours(entered).find((words) => !known.includes(words));
}
