import { useLocalSearchParams } from 'expo-router';

import { CatalogLists } from '@/features/catalog';
import { StackScreen } from '@/shell/StackScreen';

export default function AircraftAndTagsRoute() {
  const { aircraft } = useLocalSearchParams<{ aircraft?: string }>();
  return (
    <StackScreen title="Aircraft & Tags" leave="back">
      <CatalogLists aircraftId={aircraft} />
    </StackScreen>
  );
}
