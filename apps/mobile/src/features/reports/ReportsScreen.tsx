import { useDeferredValue } from 'react';
import { RefreshControl } from 'react-native';

import { TabScreen } from '@/shell/TabScreen';
import { useLogbook } from '@/store/logbookStore';
import { usePullToRefresh } from '@/store/usePullToRefresh';
import { Skeleton } from '@/ui/Skeleton';

import { ExportFlightsButton } from './ExportFlightsRow';
import { ReportsBody } from './ReportsBody';

export function ReportsScreen() {
  // This tab stays mounted behind the others, and must not slow a flight being saved there.
  const logbook = useDeferredValue(useLogbook());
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
