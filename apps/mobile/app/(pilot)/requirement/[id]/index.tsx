import { useLocalSearchParams } from 'expo-router';

import { RequirementDetailScreen } from '@/features/requirement';

export default function RequirementRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <RequirementDetailScreen key={id} id={id} />;
}
