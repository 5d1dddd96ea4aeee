import type { FlightFilter } from '@rotorbook/domain';

import { SelectButton, SelectionBar, useSelection } from '@/features/bulkEdit';
import { StackScreen } from '@/shell/StackScreen';
import { useCloseScreen } from '@/shell/useCloseScreen';
import { useLogbook } from '@/store/logbookStore';
import { EmptyView } from '@/ui/EmptyView';

import { FlightList } from './FlightList';
import { FlightsLoading } from './FlightsLoading';
import { useFoundFlights } from './useFoundFlights';

type FilteredFlightsProps = { title: string; filter: FlightFilter };

/** The flights behind a figure or a tag. */
export function FilteredFlights({ title, filter }: FilteredFlightsProps) {
  const complete = useLogbook((logbook) => logbook.complete);
  const found = useFoundFlights(filter);
  const { selection, begin } = useSelection(found.entries);
  const close = useCloseScreen();
  const empty = complete ? (
    <EmptyView
      icon="book-outline"
      title="No flights"
      message="Nothing in your logbook falls under this."
      actions={[{ label: 'Go back', onPress: close }]}
    />
  ) : (
    <FlightsLoading />
  );
  return (
    <StackScreen
      title={title}
      subtitle={found.summary}
      leave="back"
      onLeave={selection?.end}
      scroll={false}
      actions={!selection && complete && found.count > 0 && <SelectButton onPress={begin} />}
      dock={selection && <SelectionBar {...selection} />}
    >
      <FlightList found={found} selection={selection} empty={empty} />
    </StackScreen>
  );
}
