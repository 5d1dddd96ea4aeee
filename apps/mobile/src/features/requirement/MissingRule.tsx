import { router } from 'expo-router';

import { TaskScreen } from '@/shell/TaskScreen';
import { useLogbook } from '@/store/logbookStore';
import { EmptyView } from '@/ui/EmptyView';
import { Skeleton } from '@/ui/Skeleton';

/** Stands in for a rule that has yet to load, or that is gone. */
export function MissingRule() {
  const complete = useLogbook((logbook) => logbook.complete);
  return (
    <TaskScreen title="Requirement" leave="back">
      {complete ? (
        <EmptyView
          icon="shield-outline"
          title="Requirement not found"
          message="It may have been deleted on another device."
          actions={[{ label: 'Open Readiness', onPress: () => router.navigate('/readiness') }]}
        />
      ) : (
        <Skeleton count={2} height={160} />
      )}
    </TaskScreen>
  );
}
