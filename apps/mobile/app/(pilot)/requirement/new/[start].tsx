import { useLocalSearchParams } from 'expo-router';

import { NewRuleScreen } from '@/features/requirement';

export default function NewRequirementRoute() {
  const { start, aircraft } = useLocalSearchParams<{ start: string; aircraft?: string }>();
  return <NewRuleScreen key={start} start={start} aircraftId={aircraft} />;
}
