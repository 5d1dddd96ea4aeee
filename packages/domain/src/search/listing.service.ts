import { monthOf } from '../day/day.service';
import type { Month } from '../day/day.types';
import type { Flight } from '../flight/flight.validation';
import { groupSorties, type Sortie } from '../flight/sortie.service';
import { totalTenths } from '../hours/hours.service';

/** A flight as a list has it: a whole sortie, under its first part's id and with every part's tags. */
export type ListedFlight = Pick<Flight, 'id' | 'date' | 'aircraftId' | 'tailNumber' | 'tagIds'> & {
  parts: Sortie;
  /** Its one part, or null if it has several. */
  only: Flight | null;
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
  if (counted.length === flight.parts.length) return flight;
  return { ...flight, counted, tenths: counted.reduce(addHours, 0) };
}

// An unchanged flight stays the same object, so that its row and its search text are kept.
const byFirstPart = new WeakMap<Flight, ListedFlight>();

// One list for every flight with no tag, which a filter then need not fetch from memory.
const NO_TAGS: string[] = [];

function listed(parts: Sortie): ListedFlight {
  const first = parts[0];
  const { id, date, aircraftId, tailNumber } = first;
  const tagIds = parts[1] ? [...new Set(parts.flatMap((part) => part.tagIds))] : first.tagIds;
  const tenths = parts.reduce(addHours, 0);
  const flight = {
    id,
    date,
    aircraftId,
    tailNumber,
    tagIds: tagIds.length > 0 ? tagIds : NO_TAGS,
    parts,
    only: parts[1] ? null : first,
    counted: parts,
    tenths,
    searchText: null,
  };
  byFirstPart.set(first, flight);
  return flight;
}

function listedSortie(parts: Sortie): ListedFlight {
  const known = byFirstPart.get(parts[0]);
  const isSame =
    known?.parts.length === parts.length && known.parts.every((part, at) => part === parts[at]);
  return isSame ? known : listed(parts);
}

/** Takes a logbook's flights, newest first. */
export function listFlights(flights: readonly Flight[]): ListedFlight[] {
  const sorties = groupSorties(flights.filter(({ sortieId }) => sortieId)).reverse();
  const all: ListedFlight[] = [];
  flights.forEach((flight) => {
    if (!flight.sortieId) all.push(byFirstPart.get(flight) ?? listed([flight]));
    else if (sorties.at(-1)?.[0] === flight) all.push(listedSortie(sorties.pop() as Sortie));
  });
  return all;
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
