import { useLocalSearchParams } from 'expo-router';

import { NewRuleScreen } from '@/components/requirement/editor/NewRuleScreen';

export default function NewRequirementRoute() {
  const { start, aircraft } = useLocalSearchParams<{ start: string; aircraft?: string }>();
  return <NewRuleScreen key={start} start={start} aircraftId={aircraft} />;
}
