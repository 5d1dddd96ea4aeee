import { readFlightFilter } from '@rotorbook/domain';
import { useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';

import { FilteredFlights } from '@/features/logbook';
import { NotFoundScreen } from '@/shell/NotFoundScreen';

type Params = { title?: string; filter?: string };

export default function FlightsRoute() {
  const { title = 'Flights', filter: json = '{}' } = useLocalSearchParams<Params>();
  const filter = useMemo(() => readFlightFilter(json), [json]);
  return filter ? <FilteredFlights title={title} filter={filter} /> : <NotFoundScreen />;
}
