import { LastDoneList } from '@/features/catalog';
import { StackScreen } from '@/shell/StackScreen';

export default function LastDoneRoute() {
  return (
    <StackScreen title="Last done" leave="back">
      <LastDoneList />
    </StackScreen>
  );
}
