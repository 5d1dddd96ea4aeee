import { useLocalSearchParams } from 'expo-router';

import { FlightScreen } from '@/features/flight';

export default function NewFlightRoute() {
  const { repeat, aircraft, tag } = useLocalSearchParams<{
    repeat?: string;
    aircraft?: string;
    tag?: string;
  }>();
  return <FlightScreen key={repeat} repeatId={repeat} aircraftId={aircraft} tagId={tag} />;
}
