import { openTab } from '@/shell/openTab';
import { StackScreen } from '@/shell/StackScreen';
import { useLogbook } from '@/store/logbookStore';
import { EmptyView } from '@/ui/EmptyView';
import { Skeleton } from '@/ui/Skeleton';

/** Stands in for a requirement that has yet to load, or that is gone. */
export function MissingRequirement() {
  const complete = useLogbook((logbook) => logbook.complete);
  return (
    <StackScreen title="Requirement" leave="back">
      {complete ? (
        <EmptyView
          icon="shield-outline"
          title="Requirement not found"
          message="It may have been deleted on another device."
          actions={[{ label: 'Open Readiness', onPress: () => openTab('/readiness') }]}
        />
      ) : (
        <Skeleton count={2} height={160} />
      )}
    </StackScreen>
  );
}
