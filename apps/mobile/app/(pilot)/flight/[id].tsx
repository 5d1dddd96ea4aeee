import { useLocalSearchParams } from 'expo-router';

import { FlightScreen } from '@/components/flight/FlightScreen';

export default function FlightRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <FlightScreen key={id} editId={id} />;
}
