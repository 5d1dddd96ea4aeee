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
  if (from) found = found.filter(({ date }) => date >= from);
  if (to) found = found.filter(({ date }) => date <= to);
  if (aircraftIds?.length) found = found.filter((each) => aircraftIds.includes(each.aircraftId));
  if (tagIds?.length) found = found.filter((each) => each.tagIds.some((id) => tagIds.includes(id)));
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
  return (part: Flight) => words.includes(part[field]) || keys.includes(wordKey(part[field]));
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
