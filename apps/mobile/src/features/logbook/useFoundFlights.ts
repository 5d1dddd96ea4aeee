import {
  filterFlights,
  formatCategorySums,
  formatFlightTally,
  listByMonth,
  listFlights,
  prepareSearch,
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
  /** The same of the whole logbook. */
  wholeTally: string | null;
  /** Readies them for a search that is about to be typed. */
  prepare: () => void;
};

export function useFoundFlights(filter: FlightFilter, query = ''): FoundFlights {
  const flights = useLogbook((logbook) => logbook.flights);
  const aircraft = useLogbook((logbook) => logbook.aircraft);
  const tags = useLogbook((logbook) => logbook.tags);
  const complete = useLogbook((logbook) => logbook.complete);

  // Kept apart, so that a keystroke does not filter again.
  const listed = useMemo(() => listFlights(flights), [flights]);
  const whole = useMemo(() => listByMonth(listed), [listed]);
  const filtered = useMemo(() => filterFlights(listed, filter), [listed, filter]);
  return useMemo(() => {
    const found = searchFlights(filtered, query, { aircraft, tags });
    const listing = found === listed ? whole : listByMonth(found);
    const figures = [formatFlightTally(listing), ...formatCategorySums(found, filter)];
    const summary = complete ? figures.join(' · ') : 'Loading…';
    const wholeTally = complete ? formatFlightTally(whole) : null;
    return {
      ...listing,
      filter,
      query,
      summary,
      wholeTally,
      prepare: () => prepareSearch(filtered),
    };
  }, [listed, whole, filtered, filter, query, aircraft, tags, complete]);
}
