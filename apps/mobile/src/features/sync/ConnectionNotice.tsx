import { countOf, percentOf } from '@rotorbook/domain';

import { useSyncState } from '@/store/syncStore';
import { usePullToRefresh } from '@/store/usePullToRefresh';
import { Meter } from '@/ui/Meter';
import { Notice } from '@/ui/Notice';
import { useHasLasted } from '@/ui/useHasLasted';

import { formatPending } from './syncWords';

/** A routine sync ends sooner, and passes unseen. */
const NOTICEABLE_MS = 2000;

export function ConnectionNotice() {
  const { running, problem, pending, progress } = useSyncState();
  const slow = useHasLasted(running, NOTICEABLE_MS);
  const { refreshing, onRefresh } = usePullToRefresh();
  const retry = { label: refreshing ? 'Trying…' : 'Retry', onPress: onRefresh };

  if (progress) {
    const percent = percentOf(progress.received, progress.total);
    return (
      <Notice icon="cloud-download-outline" message={`Loading your logbook – ${percent}%`}>
        <Meter label="Loading your logbook" percent={percent} />
      </Notice>
    );
  }
  if (problem?.kind === 'offline') {
    const message = `Offline – ${formatPending(pending)}`;
    return <Notice tone="grey" icon="cloud-offline-outline" message={message} action={retry} />;
  }
  if (problem?.kind === 'update_required') {
    const title = `Update the app${pending > 0 ? ` – ${formatPending(pending)}` : ''}`;
    return <Notice icon="arrow-up-circle-outline" title={title} message={problem.message} />;
  }
  if (slow) {
    const message = pending > 0 ? `Syncing ${countOf(pending, 'change')}…` : 'Syncing…';
    return <Notice icon="sync-outline" message={message} />;
  }
  // The session answers these two, with sign-in and the paywall.
  if (!problem || problem.kind === 'signed_out' || problem.kind === 'no_access') return null;
  return (
    <Notice
      tone={problem.kind === 'storage' ? 'red' : 'grey'}
      icon="alert-circle-outline"
      title={pending > 0 ? `Not synced – ${formatPending(pending)}` : 'Not synced'}
      message={problem.message}
      action={retry}
    />
  );
}
