import type { FlightFilter } from '@rotorbook/domain';

import { TaskScreen } from '@/shell/TaskScreen';
import { useCloseTask } from '@/shell/useCloseTask';
import { useLogbook } from '@/store/logbookStore';
import { EmptyView } from '@/ui/EmptyView';

import { AwaitedFlights } from './AwaitedFlights';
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
    <AwaitedFlights />
  );
  return (
    <TaskScreen title={title} subtitle={found.summary} leave="back" scroll={false}>
      <FlightList found={found} empty={empty} />
    </TaskScreen>
  );
}
