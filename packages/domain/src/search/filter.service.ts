import { civilFigureOf } from '../civil/flightTimes.service';
import { wordKey } from '../flight/flight.choices';
import type { Flight } from '../flight/flight.validation';
import { categoryTenths } from '../hours/hours.service';
import type { FlightFilter } from './filter.validation';
import { type ListedFlight, withCounted } from './listing.service';

type Flights = readonly ListedFlight[];

/**
 * Keeps the order. Dates, aircraft and tags choose whole flights. The rest choose parts, so that
 * the hours found are those of the figure in Reports.
 */
export function filterFlights(flights: Flights, filter: FlightFilter): Flights {
  const { from, to, aircraftIds, tagIds, missions, duties, categories, civil } = filter;
  let found = flights;
  // Tags come first, since they leave the fewest flights to look at.
  if (tagIds?.length) {
    const wanted = new Set(tagIds);
    const isWanted = (id: string) => wanted.has(id);
    found = found.filter((each) => each.tagIds.length > 0 && each.tagIds.some(isWanted));
  }
  if (from) found = found.filter(({ date }) => date >= from);
  if (to) found = found.filter(({ date }) => date <= to);
  if (aircraftIds?.length) found = found.filter((each) => aircraftIds.includes(each.aircraftId));
  if (missions?.length) found = keepParts(found, hasWordIn('mission', missions));
  if (duties?.length) found = keepParts(found, hasWordIn('dutyPosition', duties));
  if (categories?.length) {
    found = keepParts(found, ({ tenths }) =>
      categories.some((category) => categoryTenths(tenths, category) > 0),
    );
  }
  if (civil) found = keepParts(found, (part) => civilFigureOf([part], civil) > 0);
  return found;
}

function hasWordIn(field: 'mission' | 'dutyPosition', words: readonly string[]) {
  const keys = words.map(wordKey);
  // A career has few spellings, so each is compared once.
  const answers: Record<string, boolean> = Object.create(null);
  return (part: Flight) => (answers[part[field]] ??= keys.includes(wordKey(part[field])));
}

function keepParts(flights: Flights, passes: (part: Flight) => boolean): Flights {
  const kept: ListedFlight[] = [];
  flights.forEach((flight) => {
    const { counted } = flight;
    if (counted.every(passes)) kept.push(flight);
    else if (counted.length > 1 && counted.some(passes)) {
      kept.push(withCounted(flight, counted.filter(passes)));
    }
  });
  return kept;
}
