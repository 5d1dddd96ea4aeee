import { LastDoneList } from '@/components/catalog/LastDoneList';
import { TaskScreen } from '@/components/shell/TaskScreen';

export default function LastDoneRoute() {
  return (
    <TaskScreen title="Last done" leave="back">
      <LastDoneList />
    </TaskScreen>
  );
}
