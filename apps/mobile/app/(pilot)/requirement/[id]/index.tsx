import { useLocalSearchParams } from 'expo-router';

import { RuleDetailScreen } from '@/features/requirement';

export default function RequirementRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <RuleDetailScreen key={id} id={id} />;
}
