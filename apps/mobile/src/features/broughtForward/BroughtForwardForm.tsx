import { zodResolver } from '@hookform/resolvers/zod';
import {
  broughtForwardDraftOf,
  broughtForwardDraftSchema,
  type BroughtForward,
  type BroughtForwardFields,
} from '@rotorbook/domain';
import { useEffect } from 'react';
import { FormProvider, useForm, useFormState } from 'react-hook-form';

import { haptic } from '@/services/haptics';
import { StackScreen } from '@/shell/StackScreen';
import { useLeaveGuard } from '@/shell/useLeaveGuard';
import { confirm } from '@/store/confirmStore';
import { useLogbook } from '@/store/logbookStore';
import { useToday } from '@/store/useToday';
import { Button } from '@/ui/Button';
import { Caption } from '@/ui/Caption';
import { useAttempt } from '@/ui/useAttempt';

import { BroughtForwardDock } from './BroughtForwardDock';
import { removeEntry, saveEntry } from './broughtForwardEdits';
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
  const form = useForm({
    resolver: zodResolver(broughtForwardDraftSchema(today, fleet)),
    defaultValues: broughtForwardDraftOf(editing ?? {}),
  });
  const { isDirty, isSubmitted } = useFormState({ control: form.control });
  const leave = useLeaveGuard(isDirty);
  const { attempt, ...progress } = useAttempt();

  // A message at one field is often answered by a change to another.
  useEffect(() => {
    if (!isSubmitted) return;
    return form.subscribe({ formState: { values: true }, callback: () => void form.trigger() });
  }, [form, isSubmitted]);

  const save = async (fields: BroughtForwardFields) => {
    await saveEntry(fields, editing);
    haptic('success');
    leave();
  };
  const submit = () => attempt(form.handleSubmit(save));
  const remove = async (entry: BroughtForward) => {
    if (await confirm(REMOVE)) attempt(() => removeEntry(entry).then(() => leave()));
  };

  return (
    <FormProvider {...form}>
      <StackScreen
        title="Hours brought forward"
        dock={<BroughtForwardDock {...progress} onSave={submit} />}
      >
        <Caption>
          Enter one aircraft’s totals from your DA 759. They count in career totals only, never
          toward currency or minimums.
        </Caption>
        <BroughtForwardSource ownAircraftId={editing?.aircraftId} />
        <BroughtForwardHours onSubmit={submit} />
        {editing && (
          <Button label="Remove totals" variant="dangerQuiet" onPress={() => remove(editing)} />
        )}
      </StackScreen>
    </FormProvider>
  );
}
