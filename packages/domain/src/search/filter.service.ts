import type { Flight } from '../flight/flight.validation';
import { categoryTenths } from '../hours/hours.service';
import type { FlightFilter } from './filter.validation';

type Test = (flight: Flight) => boolean;

/** Keeps the order. An empty filter gives back the same list. */
export function filterFlights(flights: readonly Flight[], filter: FlightFilter): readonly Flight[] {
  return testsOf(filter).reduce((passed, test) => passed.filter(test), flights);
}

function testsOf({ from, to, aircraftIds, missions, duties, categories, tagIds }: FlightFilter) {
  const tests: Test[] = [];
  if (from) tests.push((flight) => flight.date >= from);
  if (to) tests.push((flight) => flight.date <= to);
  if (aircraftIds?.length) tests.push((flight) => aircraftIds.includes(flight.aircraftId));
  if (tagIds?.length) tests.push((flight) => flight.tagIds.some((id) => tagIds.includes(id)));
  if (missions?.length) tests.push((flight) => missions.includes(flight.mission));
  if (duties?.length) tests.push((flight) => duties.includes(flight.dutyPosition));
  if (categories?.length) {
    tests.push(({ tenths }) => categories.some((category) => categoryTenths(tenths, category) > 0));
  }
  return tests;
}
