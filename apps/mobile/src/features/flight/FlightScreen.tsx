import {
  type Day,
  draftOfNewFlight,
  draftOfRepeat,
  draftOfSavedFlight,
  type FlightDraft,
  type FlightIntent,
  type HoursMode,
  inHoursMode,
} from '@rotorbook/domain';
import { useState } from 'react';

import { StackScreen } from '@/shell/StackScreen';
import { useCloseScreen } from '@/shell/useCloseScreen';
import { type LogbookView, useLogbook } from '@/store/logbookStore';
import { usePreferences } from '@/store/preferenceStore';
import { useSyncState } from '@/store/syncStore';
import { useToday } from '@/store/useToday';
import { EmptyView } from '@/ui/EmptyView';
import { Skeleton } from '@/ui/Skeleton';

import { FlightEditor, type FlightEditorProps } from './FlightEditor';

type FlightScreenProps = FlightIntent & { editId?: string; repeatId?: string };

function startOf(
  { editId, repeatId, ...intent }: FlightScreenProps,
  logbook: LogbookView,
  today: Day,
  mode: HoursMode,
): FlightEditorProps | null {
  const inUsualMode = (draft: FlightDraft) => {
    const simulator = logbook.aircraftById.get(draft.aircraftId)?.simulator;
    return { ...draft, hours: inHoursMode(draft.hours, mode, simulator) ?? draft.hours };
  };
  const sourceId = editId ?? repeatId;
  if (!sourceId) return { opening: inUsualMode(draftOfNewFlight(logbook, today, intent)) };

  const source = logbook.flights.find((flight) => flight.id === sourceId);
  if (!source) return null;
  return editId
    ? { opening: inUsualMode(draftOfSavedFlight(source)), editing: source }
    : { opening: inUsualMode(draftOfRepeat(source, logbook.tags, today)) };
}

/** Opens the editor once its flight has been read. From then on, no sync disturbs the form. */
export function FlightScreen(props: FlightScreenProps) {
  const logbook = useLogbook();
  const today = useToday();
  const mode = usePreferences((preferences) => preferences.hoursMode);
  const stuck = useSyncState(({ problem }) => problem !== null);
  const close = useCloseScreen();
  const [started, setStarted] = useState<FlightEditorProps | null>(null);

  // Defaults come from the last flight, so it is waited for, unless the first sync is stuck.
  const hasDefaults = logbook.complete || logbook.flights.length > 0 || (logbook.loaded && stuck);
  const start = started ?? (hasDefaults ? startOf(props, logbook, today, mode) : null);
  if (start !== started) setStarted(start);
  if (start) return <FlightEditor {...start} />;

  return (
    <StackScreen title={props.editId ? 'Edit flight' : 'New flight'}>
      {logbook.complete ? (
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
