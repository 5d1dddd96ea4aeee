import { useDeferredValue } from 'react';
import { RefreshControl } from 'react-native';

import { TabScreen } from '@/components/shell/TabScreen';
import { IconButton } from '@/components/ui/IconButton';
import { Skeleton } from '@/components/ui/Skeleton';
import { useExportFlights } from '@/hooks/useExportFlights';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useLogbook } from '@/store/logbookStore';

import { ReportsBody } from './ReportsBody';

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
