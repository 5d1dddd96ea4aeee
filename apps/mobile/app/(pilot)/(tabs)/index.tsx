import { TabScreen } from '@/components/shell/TabScreen';
import { Skeleton } from '@/components/ui/Skeleton';

export default function LogbookTab() {
  return (
    <TabScreen title="Logbook">
      <Skeleton count={4} />
    </TabScreen>
  );
}
