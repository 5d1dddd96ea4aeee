import {
  type Day,
  draftOfNewFlight,
  draftOfNextLeg,
  draftOfRepeat,
  findSortie,
  type FlightIntent,
  type Sortie,
} from '@rotorbook/domain';
import { useState } from 'react';

import { newId } from '@/services/ids';
import { StackScreen } from '@/shell/StackScreen';
import { useCloseScreen } from '@/shell/useCloseScreen';
import { useLogbook } from '@/store/logbookStore';
import { usePreferences } from '@/store/preferenceStore';
import { useSyncState } from '@/store/syncStore';
import { useToday } from '@/store/useToday';
import { EmptyView } from '@/ui/EmptyView';
import { Skeleton } from '@/ui/Skeleton';

import { FlightEditor, type FlightEditorProps } from './FlightEditor';

/** Opens the whole sortie that `id` is a part of. A deletion on another device closes no form. */
export function EditFlightScreen({ id }: { id: string }) {
  const flights = useLogbook((logbook) => logbook.flights);
  const [known, setKnown] = useState<Sortie>();
  const ids = known?.map((part) => part.id) ?? [id];
  const live = findSortie(flights, flights.find((flight) => ids.includes(flight.id))?.id);
  const isKnown = live?.length === known?.length && live?.every((part) => known?.includes(part));
  if (live && !isKnown) setKnown(live);

  if (!known) return <NoFlight title="Edit flight" />;
  return <FlightEditor name={`flight/${known[0].id}`} editing={known} />;
}

type NewFlightScreenProps = FlightIntent & { repeatId?: string; afterId?: string };

function startOf(
  { repeatId, afterId, ...intent }: NewFlightScreenProps,
  today: Day,
): FlightEditorProps | undefined {
  const logbook = useLogbook.getState();
  const { hoursMode } = usePreferences.getState();
  const context = { today, now: new Date().toISOString(), hoursMode, newId };
  if (!repeatId && !afterId) {
    return { name: 'flight/new', start: draftOfNewFlight(logbook, context, intent) };
  }
  const source = findSortie(logbook.flights, afterId ?? repeatId);
  if (!source) return undefined;
  if (!afterId) {
    return { name: `flight/repeat/${repeatId}`, start: draftOfRepeat(source, logbook, context) };
  }
  const start = draftOfNextLeg(source, logbook, context);
  return { name: `flight/after/${afterId}`, start, legBefore: source };
}

/** Opens the editor once the flight that it starts from has been read. */
export function NewFlightScreen(props: NewFlightScreenProps) {
  const today = useToday();
  const stuck = useSyncState(({ problem }) => problem !== null);
  const sourceId = props.afterId ?? props.repeatId;
  const canStart = useLogbook(({ flights, complete, loaded }) =>
    sourceId
      ? flights.some(({ id }) => id === sourceId)
      : complete || flights.length > 0 || (loaded && stuck),
  );
  const [started, setStarted] = useState<FlightEditorProps>();
  if (canStart && !started) setStarted(startOf(props, today));

  return started ? <FlightEditor {...started} /> : <NoFlight title="New flight" />;
}

function NoFlight({ title }: { title: string }) {
  const complete = useLogbook((logbook) => logbook.complete);
  const close = useCloseScreen();
  return (
    <StackScreen title={title}>
      {complete ? (
        <EmptyView
          icon="help-circle-outline"
          title="Flight not found"
          message="It may have been deleted on another device."
          actions={[{ label: 'Go back', onPress: close }]}
        />
      ) : (
        <Skeleton count={2} height={320} />
      )}
    </StackScreen>
  );
}
