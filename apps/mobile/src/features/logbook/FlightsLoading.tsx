import { useSyncState } from '@/store/syncStore';
import { EmptyView } from '@/ui/EmptyView';
import { Skeleton } from '@/ui/Skeleton';

/** Stands in for rows until the first sync ends. The sync banner has the cause and the retry. */
export function FlightsLoading() {
  const stalled = useSyncState((sync) => sync.problem !== null);
  if (!stalled) return <Skeleton label="Loading flights" count={5} />;
  return (
    <EmptyView
      icon="cloud-offline-outline"
      accent="grey"
      title="Waiting for your flights"
      message="They will appear as soon as this device can sync."
    />
  );
}
