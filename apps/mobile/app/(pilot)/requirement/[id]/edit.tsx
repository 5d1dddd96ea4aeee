import { useLocalSearchParams } from 'expo-router';

import { EditRuleScreen } from '@/features/requirement';

export default function EditRequirementRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditRuleScreen key={id} id={id} />;
}
