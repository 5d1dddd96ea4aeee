import { zodResolver } from '@hookform/resolvers/zod';
import {
  draftDiffers,
  type Flight,
  type FlightDraft,
  flightDraftSchema,
  type FlightFields,
} from '@rotorbook/domain';
import { router } from 'expo-router';
import { useRef, useState } from 'react';
import { type FieldErrors, useForm, useFormState, useWatch } from 'react-hook-form';
import { Keyboard, type ScrollView, View } from 'react-native';

import { TaskScreen } from '@/components/shell/TaskScreen';
import { IconButton } from '@/components/ui/IconButton';
import { useAttempt } from '@/hooks/useAttempt';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import { useToday } from '@/hooks/useToday';
import { haptic } from '@/services/haptics';
import { newId } from '@/services/ids';
import { useLogbook } from '@/store/logbookStore';

import { DetailsCard } from './DetailsCard';
import { FlightDock } from './FlightDock';
import { HoursCard } from './HoursCard';
import { saveFlight } from './saveFlight';
import { TagsAndNotesCard } from './TagsAndNotesCard';
import { useDeleteFlight } from './useDeleteFlight';

export type FlightEditorProps = { opening: FlightDraft; editing?: Flight };

export function FlightEditor({ opening, editing }: FlightEditorProps) {
  const today = useToday();
  const fleet = useLogbook((logbook) => logbook.aircraft);
  // With one id for as long as the editor is open, no second save can make a second flight.
  const [id] = useState(() => editing?.id ?? newId());
  const form = useForm({
    resolver: zodResolver(flightDraftSchema(today, fleet)),
    defaultValues: opening,
    shouldFocusError: false,
  });
  const { control, handleSubmit } = form;
  const draft = useWatch({ control, compute: (values: FlightDraft) => values });
  const { isSubmitted } = useFormState({ control });
  const simulator = fleet.some(
    (aircraft) => aircraft.id === draft.aircraftId && aircraft.simulator,
  );
  const changed = draftDiffers(opening, draft, simulator);

  const leave = useLeaveGuard(changed);
  const deleteFlight = useDeleteFlight();
  const { attempt, ...progress } = useAttempt();
  const still = useReducedMotion();
  const scroll = useRef<ScrollView>(null);
  const [detailsHeight, setDetailsHeight] = useState(0);

  const keep = async (fields: FlightFields) => {
    if (await saveFlight({ ...fields, id }, editing)) leave();
  };

  const showFirstProblem = ({ hours, tagIds, notes, ...details }: FieldErrors<FlightDraft>) => {
    haptic('error');
    const animated = !still;
    if (Object.keys(details).length > 0) scroll.current?.scrollTo({ y: 0, animated });
    else if (hours) scroll.current?.scrollTo({ y: detailsHeight, animated });
    else scroll.current?.scrollToEnd({ animated });
  };

  const save = () => {
    if (Keyboard.isVisible()) Keyboard.dismiss();
    attempt(handleSubmit(keep, showFirstProblem));
  };

  const remove = async () => {
    // Undo must bring back the flight as it stands, which another device may have changed.
    const saved = useLogbook.getState().flights.find((flight) => flight.id === id);
    if (!saved || (await deleteFlight(saved))) leave();
  };

  return (
    <TaskScreen
      title={editing ? 'Edit flight' : 'New flight'}
      actions={
        editing && (
          <>
            <IconButton
              icon="repeat"
              label="Repeat flight"
              onPress={() => router.replace({ pathname: '/flight/new', params: { repeat: id } })}
            />
            <IconButton icon="trash-outline" label="Delete flight" tone="red" onPress={remove} />
          </>
        )
      }
      scrollRef={scroll}
      dock={
        <FlightDock
          id={id}
          draft={draft}
          editing={editing}
          submitted={isSubmitted}
          onSave={save}
          {...progress}
        />
      }
    >
      <View onLayout={({ nativeEvent }) => setDetailsHeight(nativeEvent.layout.height)}>
        <DetailsCard form={form} isNew={!editing} />
      </View>
      <HoursCard form={form} simulator={simulator} onEnter={save} />
      <TagsAndNotesCard control={control} />
    </TaskScreen>
  );
}
