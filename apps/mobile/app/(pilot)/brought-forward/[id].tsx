import { useLocalSearchParams } from 'expo-router';

import { BroughtForwardScreen } from '@/features/broughtForward';
import { WhenLogbookLoaded } from '@/shell/WhenLogbookLoaded';

export default function BroughtForwardRoute() {
  const { id } = useLocalSearchParams<{ id?: string }>();
  return (
    <WhenLogbookLoaded title="Hours brought forward">
      <BroughtForwardScreen key={id} id={id} />
    </WhenLogbookLoaded>
  );
}
