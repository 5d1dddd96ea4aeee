import { useLocalSearchParams } from 'expo-router';

import { UnitScreen } from '@/features/units';

export default function UnitRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <UnitScreen key={id} unitId={id} />;
}
