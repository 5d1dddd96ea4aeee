import { RefreshControl } from 'react-native';

import { TabScreen } from '@/shell/TabScreen';
import { useTabLogbook } from '@/shell/useTabLogbook';
import { usePullToRefresh } from '@/store/usePullToRefresh';
import { Skeleton } from '@/ui/Skeleton';

import { ExportFlightsButton } from './ExportFlightsRow';
import { ReportsBody } from './ReportsBody';

export function ReportsScreen() {
  const logbook = useTabLogbook();
  const refresh = usePullToRefresh();
  return (
    <TabScreen
      title="Reports"
      subtitle="Totals, trends and PDFs"
      refreshControl={<RefreshControl {...refresh} />}
      actions={<ExportFlightsButton />}
    >
      {logbook.complete ? (
        <ReportsBody logbook={logbook} />
      ) : (
        <Skeleton label="Loading your totals" count={3} height={196} />
      )}
    </TabScreen>
  );
}
