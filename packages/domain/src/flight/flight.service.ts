import { totalTenths } from '../hours/hours.service';
import { compareText } from '../text/text.service';
import type { Flight } from './flight.validation';

type Ordered = Pick<Flight, 'date' | 'loggedAt' | 'updatedAt' | 'id'>;

export const loggedAtOf = (flight: Ordered) => flight.loggedAt ?? flight.updatedAt;

/** The logbook's order. Within a day the flight logged last comes first, and an edit moves none. */
export function newestFirst(a: Ordered, b: Ordered): number {
  return (
    compareText(b.date, a.date) ||
    compareText(loggedAtOf(b), loggedAtOf(a)) ||
    compareText(a.id, b.id)
  );
}

type Likeness = Pick<Flight, 'id' | 'date' | 'aircraftId' | 'tailNumber' | 'tenths'>;

function looksAlike(a: Likeness, b: Likeness): boolean {
  return (
    a.date === b.date &&
    a.aircraftId === b.aircraftId &&
    totalTenths(a.tenths) === totalTenths(b.tenths) &&
    (a.tailNumber === b.tailNumber || a.tailNumber === '' || b.tailNumber === '')
  );
}

/**
 * The saved flight that `entered` may be a second entry of. An edit that leaves a flight's day,
 * aircraft, tail and total as they were makes no new double, so it finds none.
 */
export function findAlreadyLogged(
  entered: Likeness,
  flights: readonly Flight[],
  editing?: Flight,
): Flight | undefined {
  if (editing && looksAlike(entered, editing)) return undefined;
  return flights.find((flight) => looksAlike(entered, flight) && flight.id !== entered.id);
}

/** Few flights reach ten hours, and 15 typed for 1.5 always does. */
export function looksTooLong({ tenths }: Pick<Flight, 'tenths'>): boolean {
  return totalTenths(tenths) >= 100;
}
