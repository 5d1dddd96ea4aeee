import { useLocalSearchParams } from 'expo-router';

import { NewFlightScreen } from '@/features/flight';

export default function NewFlightRoute() {
  const { repeat, after, aircraft, tag } = useLocalSearchParams<{
    repeat?: string;
    after?: string;
    aircraft?: string;
    tag?: string;
  }>();
  return (
    <NewFlightScreen
      key={after ?? repeat}
      afterId={after}
      repeatId={repeat}
      aircraftId={aircraft}
      tagId={tag}
    />
  );
}
