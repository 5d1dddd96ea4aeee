import { zodResolver } from '@hookform/resolvers/zod';
import {
  draftDiffers,
  type Flight,
  type FlightDraft,
  flightDraftSchema,
  type FlightFields,
} from '@rotorbook/domain';
import { useEffect, useState } from 'react';
import { useForm, useFormState, useWatch } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';

import { haptic } from '@/services/haptics';
import { newId } from '@/services/ids';
import { StackScreen } from '@/shell/StackScreen';
import { useLeaveGuard } from '@/shell/useLeaveGuard';
import { useLogbook } from '@/store/logbookStore';
import { dismissToast, useToast } from '@/store/toastStore';
import { useToday } from '@/store/useToday';
import { space } from '@/theme';
import { useAttempt } from '@/ui/useAttempt';

import { DetailsCard } from './details/DetailsCard';
import { FlightDock } from './FlightDock';
import { HoursCard } from './hours/HoursCard';
import { SavedFlightActions } from './SavedFlightActions';
import { saveFlight } from './saveFlight';
import { TagsAndNotesCard } from './TagsAndNotesCard';
import { useRevealProblems } from './useRevealProblems';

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
  const { attempt, ...progress } = useAttempt();
  const { scrollRef, contentRef, wrongBoxRef } = useRevealProblems(control);

  useEffect(() => {
    // The last save's toast would hide the dock's warning. One that offers Undo may stay.
    if (!useToast.getState().toast?.action) dismissToast();
  }, []);

  const keep = async (fields: FlightFields) => {
    if (await saveFlight({ ...fields, id }, editing)) leave();
  };

  const save = () => {
    if (Keyboard.isVisible()) Keyboard.dismiss();
    attempt(handleSubmit(keep, () => haptic('error')));
  };

  return (
    <StackScreen
      title={editing ? 'Edit flight' : 'New flight'}
      actions={editing && <SavedFlightActions id={id} changed={changed} leave={leave} />}
      scrollRef={scrollRef}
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
      <View ref={contentRef} collapsable={false} style={styles.cards}>
        <DetailsCard form={form} isNew={!editing} />
        <HoursCard form={form} simulator={simulator} wrongBoxRef={wrongBoxRef} onEnter={save} />
        <TagsAndNotesCard control={control} />
      </View>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  cards: { gap: space.sm },
});
