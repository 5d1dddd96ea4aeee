import { useLocalSearchParams } from 'expo-router';

import { EditRequirementScreen } from '@/features/requirement';

export default function EditRequirementRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditRequirementScreen key={id} id={id} />;
}
