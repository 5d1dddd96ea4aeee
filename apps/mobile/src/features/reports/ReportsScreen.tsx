import { useDeferredValue } from 'react';
import { RefreshControl } from 'react-native';

import { TabScreen } from '@/shell/TabScreen';
import { useLogbook } from '@/store/logbookStore';
import { usePullToRefresh } from '@/store/usePullToRefresh';
import { IconButton } from '@/ui/IconButton';
import { Skeleton } from '@/ui/Skeleton';

import { ReportsBody } from './ReportsBody';
import { useExportFlights } from './useExportFlights';

export function ReportsScreen() {
  // This tab stays mounted behind the others, and must not slow a flight being saved there.
  const logbook = useDeferredValue(useLogbook());
  const refresh = usePullToRefresh();
  const { exportFlights, exporting } = useExportFlights();
  return (
    <TabScreen
      title="Reports"
      subtitle="Totals, trends and PDFs"
      refreshControl={<RefreshControl {...refresh} />}
      actions={
        <IconButton
          icon="share-outline"
          label="Export flights as CSV"
          disabled={exporting}
          onPress={exportFlights}
        />
      }
    >
      {logbook.complete ? (
        <ReportsBody logbook={logbook} />
      ) : (
        <Skeleton label="Loading your totals" count={3} height={196} />
      )}
    </TabScreen>
  );
}
