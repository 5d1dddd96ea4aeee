import { countOf, formatCount } from '@rotorbook/domain';
import type { SyncState } from '@rotorbook/sync';
import { router } from 'expo-router';

import { syncNow } from '@/store/logbookActions';
import { useSyncState } from '@/store/syncStore';
import { showToast } from '@/store/toastStore';
import { useToday } from '@/store/useToday';
import type { IconName } from '@/ui/Icon';
import { ListRow } from '@/ui/ListRow';
import { RowGroup } from '@/ui/RowGroup';
import { useAction } from '@/ui/useAction';

import { useRecentlyDeleted } from './deleted/useRecentlyDeleted';
import { formatPending, formatSyncTime } from './syncWords';

function syncSummary(state: SyncState): { title: string; icon: IconName } {
  const stuck = state.refused.length + state.unreadable;
  if (state.pending > 0)
    return { title: formatPending(state.pending), icon: 'cloud-upload-outline' };
  if (stuck > 0)
    return { title: `${countOf(stuck, 'change')} to review`, icon: 'alert-circle-outline' };
  if (state.problem || !state.lastSyncedAt)
    return { title: 'Nothing to send', icon: 'cloud-outline' };
  return { title: 'Up to date', icon: 'cloud-done-outline' };
}

export function SyncGroup() {
  const state = useSyncState();
  const today = useToday();
  const sync = useAction(() => syncNow().then(() => showToast('Synced')));
  const deletedCount = useRecentlyDeleted().length;
  const { lastSyncedAt } = state;

  return (
    <RowGroup title="Sync">
      <ListRow
        {...syncSummary(state)}
        subtitle={
          lastSyncedAt
            ? `Last synced ${formatSyncTime(lastSyncedAt, today)}`
            : 'Your logbook is still loading'
        }
      />
      <ListRow title="Sync now" icon="sync-outline" chevron={false} {...sync} />
      <ListRow
        title="Recently deleted"
        icon="trash-outline"
        value={deletedCount > 0 ? formatCount(deletedCount) : undefined}
        onPress={() => router.push('/recently-deleted')}
      />
    </RowGroup>
  );
}
