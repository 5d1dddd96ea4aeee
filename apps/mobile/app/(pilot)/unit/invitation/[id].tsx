import { useLocalSearchParams } from 'expo-router';

import { InvitationScreen } from '@/features/units';

export default function InvitationRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <InvitationScreen key={id} unitId={id} />;
}
