import { countFilterChoices, readFlightFilter, type FlightFilter } from '@rotorbook/domain';
import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useState } from 'react';

import { useFoundFlights } from '../useFoundFlights';

type Params = { filter?: string };

export type LogbookSearch = ReturnType<typeof useLogbookSearch>;

/**
 * The Logbook's search, its filters and what they find. The filters are copied to the address,
 * so that a reload keeps them. The search is not, because it can quote private notes.
 */
export function useLogbookSearch() {
  const navigation = useNavigation<{ setParams: (params: Params) => void }>();
  const params = useLocalSearchParams<Params>();
  const [query, setQuery] = useState('');
  const [filter, keepFilter] = useState<FlightFilter>(
    () => (params.filter && readFlightFilter(params.filter)) || {},
  );
  // Not deferred: FlashList changes its layout as it renders, so that must not be interrupted.
  const found = useFoundFlights(filter, query);
  const filterCount = countFilterChoices(filter);

  const setFilter = (next: FlightFilter) => {
    keepFilter(next);
    navigation.setParams({
      filter: countFilterChoices(next) > 0 ? JSON.stringify(next) : undefined,
    });
  };

  const clear = () => {
    setQuery('');
    setFilter({});
  };

  const narrowed = filterCount > 0 || query.trim() !== '';
  return { query, setQuery, filter, setFilter, filterCount, clear, narrowed, found };
}
