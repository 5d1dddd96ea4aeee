import { useLocalSearchParams } from 'expo-router';

import { FlightScreen } from '@/features/flight';

export default function FlightRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <FlightScreen key={id} editId={id} />;
}
