import type { FlightFilter } from '@rotorbook/domain';

import { TaskScreen } from '@/components/shell/TaskScreen';
import { EmptyView } from '@/components/ui/EmptyView';
import { Skeleton } from '@/components/ui/Skeleton';
import { useCloseTask } from '@/hooks/useCloseTask';
import { useLogbook } from '@/store/logbookStore';

import { FlightList } from './FlightList';
import { useFoundFlights } from './useFoundFlights';

type FilteredFlightsProps = { title: string; filter: FlightFilter };

/** The flights behind a figure or a tag. */
export function FilteredFlights({ title, filter }: FilteredFlightsProps) {
  const complete = useLogbook((logbook) => logbook.complete);
  const found = useFoundFlights(filter);
  const close = useCloseTask();
  const empty = complete ? (
    <EmptyView
      icon="book-outline"
      title="No flights"
      message="Nothing in your logbook falls under this."
      actions={[{ label: 'Go back', onPress: close }]}
    />
  ) : (
    <Skeleton label="Loading flights" count={5} />
  );
  return (
    <TaskScreen title={title} subtitle={found.summary} leave="back" scroll={false}>
      <FlightList found={found} empty={empty} />
    </TaskScreen>
  );
}
