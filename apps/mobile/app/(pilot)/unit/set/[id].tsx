import { useLocalSearchParams } from 'expo-router';

import { SetScreen } from '@/features/units';

export default function SetRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <SetScreen key={id} setId={id} />;
}
