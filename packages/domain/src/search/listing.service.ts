import { monthOf } from '../day/day.service';
import type { Month } from '../day/day.types';
import type { Flight } from '../flight/flight.validation';
import { groupSorties, type Sortie } from '../flight/sortie.service';
import { totalTenths } from '../hours/hours.service';

/** A flight as a list has it: a whole sortie, under its first part's id and with every part's tags. */
export type ListedFlight = Pick<Flight, 'id' | 'date' | 'aircraftId' | 'tailNumber' | 'tagIds'> & {
  parts: Sortie;
  /** The parts that pass the filter, and their hours. */
  counted: readonly Flight[];
  tenths: number;
  /** Filled in by the first search. */
  searchText: string | null;
};

export type FlightTally = { count: number; tenths: number };
export type MonthTally = FlightTally & { month: Month };

/** A list of flights as it is shown: each month's tally, then its flights. */
export type FlightListing = FlightTally & { entries: (MonthTally | ListedFlight)[] };

const addHours = (sum: number, part: Flight) => sum + totalTenths(part.tenths);

export function withCounted(flight: ListedFlight, counted: readonly Flight[]): ListedFlight {
  return { ...flight, counted, tenths: counted.reduce(addHours, 0) };
}

// An unchanged flight stays the same object, so that its row and its search text are kept.
const byFirstPart = new WeakMap<Flight, ListedFlight>();

function listed(parts: Sortie): ListedFlight {
  const first = parts[0];
  const known = byFirstPart.get(first);
  if (known?.parts.length === parts.length) {
    if (!parts[1] || known.parts.every((part, at) => part === parts[at])) return known;
  }
  const { id, date, aircraftId, tailNumber } = first;
  const tagIds = parts[1] ? [...new Set(parts.flatMap((part) => part.tagIds))] : first.tagIds;
  const tenths = parts.reduce(addHours, 0);
  const flight = {
    id,
    date,
    aircraftId,
    tailNumber,
    tagIds,
    parts,
    counted: parts,
    tenths,
    searchText: null,
  };
  byFirstPart.set(first, flight);
  return flight;
}

/** Takes a logbook's flights, newest first. */
export function listFlights(flights: readonly Flight[]): ListedFlight[] {
  return groupSorties(flights).map(listed);
}

export function listByMonth(flights: readonly ListedFlight[]): FlightListing {
  const entries: FlightListing['entries'] = [];
  let tenths = 0;
  let tally: MonthTally | undefined;
  flights.forEach((flight) => {
    // A month sorts just before its own days.
    if (!tally || flight.date < tally.month) {
      tally = { month: monthOf(flight.date), count: 0, tenths: 0 };
      entries.push(tally);
    }
    tally.count += 1;
    tally.tenths += flight.tenths;
    tenths += flight.tenths;
    entries.push(flight);
  });
  return { entries, count: flights.length, tenths };
}
