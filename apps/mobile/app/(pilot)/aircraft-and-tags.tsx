import { CatalogLists } from '@/features/catalog';
import { TaskScreen } from '@/shell/TaskScreen';

export default function AircraftAndTagsRoute() {
  return (
    <TaskScreen title="Aircraft & Tags" leave="back">
      <CatalogLists />
    </TaskScreen>
  );
}
