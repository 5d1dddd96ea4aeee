import { enteredParts, findAlreadyLogged, findStrayCount, type Sortie } from '@rotorbook/domain';
import { router } from 'expo-router';
import { Keyboard } from 'react-native';

import { haptic } from '@/services/haptics';
import { StackScreen } from '@/shell/StackScreen';
import { useLeaveGuard } from '@/shell/useLeaveGuard';
import { confirm } from '@/store/confirmStore';
import { useLogbook } from '@/store/logbookStore';
import { showToast } from '@/store/toastStore';

import { ChoicesCard } from './choices/ChoicesCard';
import { describeFlight } from './describeFlight';
import { FlightDock, NextLegButton, useDocksNextLeg } from './FlightDock';
import { PartCards } from './parts/PartCards';
import { SavedFlightActions } from './SavedFlightActions';
import { type FlightSource, useFlightForm } from './useFlightForm';

function confirmSaving(title: string, message: string): Promise<boolean> {
  haptic('warning');
  return confirm({ title, message, confirmLabel: 'Save anyway', cancelLabel: 'Keep editing' });
}

const confirmSecond = (logged: Sortie) =>
  confirmSaving('Already logged?', `Your logbook has ${describeFlight(logged)}.`);

const confirmCount = (stray: string) =>
  confirmSaving('Is this count right?', `This flight has ${stray}.`);

const openNextLeg = (after?: string) =>
  router.setParams({ after, repeat: undefined, aircraft: undefined, tag: undefined });

export type FlightEditorProps = FlightSource & { legBefore?: Sortie };

export function FlightEditor(props: FlightEditorProps) {
  const { editing, legBefore } = props;
  const { schema, draft, errors, submitCount, change, changed, submit, busy, failure } =
    useFlightForm(props);
  const aircraft = useLogbook((logbook) => logbook.aircraftById.get(draft.aircraftId));
  const entered = enteredParts(draft, aircraft?.simulator);
  const leave = useLeaveGuard(changed);
  const docksNextLeg = useDocksNextLeg();

  const saveAnd = (next: (savedId?: string) => void) => {
    if (Keyboard.isVisible()) Keyboard.dismiss();
    submit(async (save, parts) => {
      const logged = findAlreadyLogged(parts, useLogbook.getState().flights, editing ?? legBefore);
      if (logged && !(await confirmSecond(logged))) return;
      const stray = findStrayCount(parts, editing);
      if (stray && !(await confirmCount(stray))) return;
      await save();
      showToast('Flight saved');
      next(parts[0]?.id);
    });
  };
  const saveAndLeave = () => saveAnd(() => leave());
  const saveAndGoOn = editing ? undefined : () => saveAnd(openNextLeg);
  const newTitle = legBefore ? 'Next leg' : 'New flight';

  return (
    <StackScreen
      title={editing ? 'Edit flight' : newTitle}
      actions={editing && <SavedFlightActions sortie={editing} changed={changed} leave={leave} />}
      dock={
        <FlightDock
          schema={schema}
          draft={draft}
          entered={entered}
          known={editing ?? legBefore}
          submitted={submitCount > 0}
          busy={busy}
          failure={failure}
          onSave={saveAndLeave}
          onNextLeg={docksNextLeg ? saveAndGoOn : undefined}
        />
      }
    >
      <ChoicesCard
        draft={draft}
        aircraft={aircraft}
        isNew={!editing}
        errors={errors}
        onChange={change}
      />
      <PartCards
        parts={draft.parts}
        entered={entered}
        aircraft={aircraft}
        errors={errors.parts}
        submitCount={submitCount}
        onChange={change}
        onEnter={saveAndLeave}
      />
      {saveAndGoOn && !docksNextLeg && <NextLegButton onPress={saveAndGoOn} />}
    </StackScreen>
  );
}
