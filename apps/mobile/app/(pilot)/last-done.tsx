import { LastDoneList } from '@/features/catalog';
import { TaskScreen } from '@/shell/TaskScreen';

export default function LastDoneRoute() {
  return (
    <TaskScreen title="Last done" leave="back">
      <LastDoneList />
    </TaskScreen>
  );
}
