import { CatalogLists } from '@/features/catalog';
import { StackScreen } from '@/shell/StackScreen';

export default function AircraftAndTagsRoute() {
  return (
    <StackScreen title="Aircraft & Tags" leave="back">
      <CatalogLists />
    </StackScreen>
  );
}
