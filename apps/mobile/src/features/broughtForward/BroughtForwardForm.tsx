import {
  broughtForwardDraftOf,
  broughtForwardDraftSchema,
  type BroughtForward,
} from '@rotorbook/domain';
import { FormProvider } from 'react-hook-form';

import { useRecordForm } from '@/shell/forms/useRecordForm';
import { StackScreen } from '@/shell/StackScreen';
import { useLeaveGuard } from '@/shell/useLeaveGuard';
import { confirm } from '@/store/confirmStore';
import { useLogbook } from '@/store/logbookStore';
import { useToday } from '@/store/useToday';
import { Button } from '@/ui/Button';
import { Caption } from '@/ui/Caption';

import { BroughtForwardDock } from './BroughtForwardDock';
import { entryEdits, removeEntry } from './broughtForwardEdits';
import { BroughtForwardHours } from './BroughtForwardHours';
import { BroughtForwardSource } from './BroughtForwardSource';

const REMOVE = {
  title: 'Remove these totals?',
  message: 'Your career will count only the flights that you logged in this aircraft.',
  confirmLabel: 'Remove totals',
  destructive: true,
};

type BroughtForwardFormProps = { editing?: BroughtForward };

export function BroughtForwardForm({ editing }: BroughtForwardFormProps) {
  const today = useToday();
  const fleet = useLogbook((logbook) => logbook.aircraft);
  const { form, changed, submit, attempt, busy, failure } = useRecordForm({
    name: `brought-forward/${editing?.id ?? 'new'}`,
    noun: 'brought-forward entry',
    schema: broughtForwardDraftSchema(today, fleet),
    saved: broughtForwardDraftOf(editing ?? {}),
    edits: (fields, newId) => entryEdits({ ...fields, id: editing?.id ?? newId }, editing),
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
        <BroughtForwardSource ownAircraftId={editing?.aircraftId} />
        <BroughtForwardHours onSubmit={saveAndLeave} />
        {editing && (
          <Button label="Remove totals" variant="dangerQuiet" onPress={() => remove(editing)} />
        )}
      </StackScreen>
    </FormProvider>
  );
}
