import { skipToken, useQuery } from '@tanstack/react-query';

import { StackScreen } from '@/shell/StackScreen';
import { WhenLogbookLoaded } from '@/shell/WhenLogbookLoaded';
import { useApi } from '@/store/useServices';
import { EmptyView } from '@/ui/EmptyView';
import { FailedView } from '@/ui/FailedView';
import { Skeleton } from '@/ui/Skeleton';

import { SetReview } from './SetReview';
import { useMemberships } from './useMemberships';

const TITLE = 'Requirement set';

export function SetScreen({ setId }: { setId: string }) {
  const { units } = useApi();
  const memberships = useMemberships();
  const membership = memberships.data?.memberships.find(({ sets }) =>
    sets.some(({ id }) => id === setId),
  );
  const set = useQuery({
    queryKey: ['set', membership?.unitId, setId],
    queryFn: membership ? () => units.ownSet(membership.unitId, setId) : skipToken,
    gcTime: 0,
    // What is accepted is the version that was read, so it must not change under the reader.
    staleTime: Infinity,
  });

  if (membership && set.data) {
    return (
      <WhenLogbookLoaded title={TITLE}>
        <SetReview set={set.data} membership={membership} />
      </WhenLogbookLoaded>
    );
  }

  const { error, refetch } = membership ? set : memberships;
  const isGone = !membership && memberships.isFetchedAfterMount;
  return (
    <StackScreen title={TITLE}>
      {error && (
        <FailedView title="The set could not be loaded" message={error.message} onRetry={refetch} />
      )}
      {!error && !isGone && <Skeleton count={4} />}
      {!error && isGone && (
        <EmptyView
          icon="list-outline"
          title="Nothing to accept"
          message="This set was withdrawn, or is assigned to another account."
        />
      )}
    </StackScreen>
  );
}
