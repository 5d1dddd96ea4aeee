import {
  filterFlights,
  formatCategorySums,
  formatFlightTally,
  listByMonth,
  searchFlights,
  type FlightFilter,
  type FlightListing,
} from '@rotorbook/domain';
import { useMemo } from 'react';

import { useLogbook } from '@/store/logbookStore';

export type FoundFlights = FlightListing & {
  filter: FlightFilter;
  query: string;
  /** Their count and hours. No figure is given while flights are still arriving. */
  summary: string;
};

export function useFoundFlights(filter: FlightFilter, query = ''): FoundFlights {
  const flights = useLogbook((logbook) => logbook.flights);
  const aircraft = useLogbook((logbook) => logbook.aircraft);
  const tags = useLogbook((logbook) => logbook.tags);
  const complete = useLogbook((logbook) => logbook.complete);

  // Kept apart, so that a keystroke does not filter again.
  const filtered = useMemo(() => filterFlights(flights, filter), [flights, filter]);
  return useMemo(() => {
    const found = searchFlights(filtered, query, { aircraft, tags });
    const listing = listByMonth(found);
    const figures = [formatFlightTally(listing), ...formatCategorySums(found, filter)];
    return { ...listing, filter, query, summary: complete ? figures.join(' · ') : 'Loading…' };
  }, [filtered, filter, query, aircraft, tags, complete]);
}
