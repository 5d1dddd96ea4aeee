import { CatalogLists } from '@/components/catalog/CatalogLists';
import { TaskScreen } from '@/components/shell/TaskScreen';

export default function AircraftAndTagsRoute() {
  return (
    <TaskScreen title="Aircraft & Tags" leave="back">
      <CatalogLists />
    </TaskScreen>
  );
}
