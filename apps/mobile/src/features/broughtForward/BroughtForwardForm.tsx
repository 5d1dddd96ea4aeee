import {
  broughtForwardDraftOf,
  broughtForwardDraftSchema,
  type BroughtForward,
} from '@rotorbook/domain';
import { dequal } from 'dequal/lite';
import { FormProvider } from 'react-hook-form';

import { useRecordForm } from '@/shell/forms/useRecordForm';
import { StackScreen } from '@/shell/StackScreen';
import { useLeaveGuard } from '@/shell/useLeaveGuard';
import { confirm } from '@/store/confirmStore';
import { useLogbook } from '@/store/logbookStore';
import { saveWithUndo } from '@/store/saveWithUndo';
import { useToday } from '@/store/useToday';
import { Button } from '@/ui/Button';
import { Caption } from '@/ui/Caption';

import { BroughtForwardDock } from './BroughtForwardDock';
import { BroughtForwardFigures } from './BroughtForwardFigures';
import { BroughtForwardSource } from './BroughtForwardSource';

const REMOVE = {
  title: 'Remove these totals?',
  message: 'Your career will count only the flights that you logged in this aircraft.',
  confirmLabel: 'Remove totals',
  destructive: true,
};

// One box depends on the others, so the hours follow another device's as a whole or not at all.
const COMPARE = { hours: dequal };

/** Removes its twins from other devices too, or one of them would take its place. */
function removeEntry({ aircraftId }: BroughtForward) {
  const twins = useLogbook
    .getState()
    .broughtForward.filter((each) => each.aircraftId === aircraftId);
  return saveWithUndo(
    'Totals removed',
    twins.map((fields) => ({ kind: 'brought_forward', fields, deleted: true })),
  );
}

type BroughtForwardFormProps = { editing?: BroughtForward };

export function BroughtForwardForm({ editing }: BroughtForwardFormProps) {
  const today = useToday();
  const aircraft = useLogbook((logbook) => logbook.aircraft);
  const broughtForward = useLogbook((logbook) => logbook.broughtForward);
  const ownAircraftId = editing?.aircraftId;
  const { form, changed, newId, submit, attempt, busy, failure } = useRecordForm({
    name: `brought-forward/${editing?.id ?? 'new'}`,
    noun: 'brought-forward entry',
    schema: broughtForwardDraftSchema({ today, aircraft, broughtForward, ownAircraftId }),
    saved: broughtForwardDraftOf(editing ?? {}),
    compare: COMPARE,
    edits: (fields, id) => [
      { kind: 'brought_forward', fields: { ...fields, id: editing?.id ?? id } },
    ],
  });
  const leave = useLeaveGuard(changed);
  const saveAndLeave = () => submit((save) => save().then(() => leave()));
  const remove = async (entry: BroughtForward) => {
    if (await confirm(REMOVE)) attempt(() => removeEntry(entry).then(() => leave()));
  };

  return (
    <FormProvider {...form}>
      <StackScreen
        title="Hours brought forward"
        dock={<BroughtForwardDock busy={busy} failure={failure} onSave={saveAndLeave} />}
      >
        <Caption>
          Enter one aircraft’s totals from your DA 759. They count in career totals only, never
          toward currency or minimums.
        </Caption>
        <BroughtForwardSource ownAircraftId={ownAircraftId} newId={newId} />
        <BroughtForwardFigures onSubmit={saveAndLeave} />
        {editing && (
          <Button label="Remove totals" variant="dangerQuiet" onPress={() => remove(editing)} />
        )}
      </StackScreen>
    </FormProvider>
  );
}
