import { useLocalSearchParams } from 'expo-router';

import { NewRequirementScreen } from '@/features/requirement';

export default function NewRequirementRoute() {
  const { start, aircraft } = useLocalSearchParams<{ start: string; aircraft?: string }>();
  return <NewRequirementScreen key={start} start={start} aircraftId={aircraft} />;
}
