import { useLocalSearchParams } from 'expo-router';

import { FlightScreen } from '@/components/flight/FlightScreen';

export default function NewFlightRoute() {
  const { repeat } = useLocalSearchParams<{ repeat?: string }>();
  return <FlightScreen key={repeat} repeatId={repeat} />;
}
