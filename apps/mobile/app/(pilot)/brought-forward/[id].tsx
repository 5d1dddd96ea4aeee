import { useLocalSearchParams } from 'expo-router';

import { BroughtForwardScreen } from '@/components/broughtForward/BroughtForwardScreen';
import { OnceComplete } from '@/components/shell/OnceComplete';

export default function BroughtForwardRoute() {
  const { id } = useLocalSearchParams<{ id?: string }>();
  return (
    <OnceComplete title="Hours brought forward">
      <BroughtForwardScreen key={id} id={id} />
    </OnceComplete>
  );
}
