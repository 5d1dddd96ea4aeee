import { useLocalSearchParams } from 'expo-router';

import { EditRuleScreen } from '@/components/requirement/editor/EditRuleScreen';

export default function EditRequirementRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditRuleScreen key={id} id={id} />;
}
