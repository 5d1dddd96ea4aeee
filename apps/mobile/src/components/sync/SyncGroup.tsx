import { countOf } from '@rotorbook/domain';

import type { IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useAction } from '@/hooks/useAction';
import { useToday } from '@/hooks/useToday';
import { syncNow } from '@/store/logbookActions';
import { useSyncState } from '@/store/syncStore';
import { showToast } from '@/store/toastStore';
import type { SyncState } from '@/sync/sync.types';

import { formatPending, formatSyncTime } from './syncWords';

function standingOf(state: SyncState): { title: string; icon: IconName } {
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
  const { lastSyncedAt } = state;

  return (
    <RowGroup title="Sync">
      <ListRow
        {...standingOf(state)}
        subtitle={
          lastSyncedAt
            ? `Last synced ${formatSyncTime(lastSyncedAt, today)}`
            : 'Your logbook is still loading'
        }
      />
      <ListRow title="Sync now" icon="sync-outline" chevron={false} {...sync} />
    </RowGroup>
  );
}
