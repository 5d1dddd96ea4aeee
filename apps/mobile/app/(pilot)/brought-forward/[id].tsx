import { useLocalSearchParams } from 'expo-router';

import { BroughtForwardScreen } from '@/features/broughtForward';
import { OnceComplete } from '@/shell/OnceComplete';

export default function BroughtForwardRoute() {
  const { id } = useLocalSearchParams<{ id?: string }>();
  return (
    <OnceComplete title="Hours brought forward">
      <BroughtForwardScreen key={id} id={id} />
    </OnceComplete>
  );
}
