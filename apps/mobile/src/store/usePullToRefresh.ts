import { useState } from 'react';

import { syncNow } from './logbookActions';

/** Props for a list or a RefreshControl. A failure shows in the sync banner. */
export function usePullToRefresh(): { refreshing: boolean; onRefresh: () => void } {
  const [refreshing, setRefreshing] = useState(false);
  const finish = () => setRefreshing(false);
  return {
    refreshing,
    onRefresh() {
      setRefreshing(true);
      syncNow().then(finish, finish);
    },
  };
}
