import { zodResolver } from '@hookform/resolvers/zod';
import {
  draftOfRequirement,
  reviseRequirement,
  requirementDraftSchema,
  requirementTitle,
  type RequirementFields,
} from '@rotorbook/domain';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { haptic } from '@/services/haptics';
import { newId } from '@/services/ids';
import { StackScreen } from '@/shell/StackScreen';
import { useLeaveGuard } from '@/shell/useLeaveGuard';
import { saveRecord } from '@/store/logbookActions';
import { useLogbook } from '@/store/logbookStore';
import { offerReminders } from '@/store/reminderStore';
import { showToast, toastFailure } from '@/store/toastStore';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { FormTextField } from '@/ui/FormTextField';
import { SubmitButton } from '@/ui/SubmitButton';
import { useAttempt } from '@/ui/useAttempt';

import { deleteRequirement } from '../requirementActions';
import { useCalendar } from '../useCalendar';
import { CurrencyFields } from './CurrencyFields';
import { ItemFields } from './ItemFields';
import { MinimumFields } from './MinimumFields';
import { RequirementOptions } from './RequirementOptions';
import { RequirementPreview } from './RequirementPreview';
import { RequirementScopeCard } from './RequirementScopeCard';
import { RevisionNotice } from './RevisionNotice';
import { useSuggestedName } from './useSuggestedName';

const KINDS = {
  currency: { noun: 'currency', Fields: CurrencyFields },
  semiannual_min: { noun: 'minimum', Fields: MinimumFields },
  readiness_item: { noun: 'item', Fields: ItemFields },
};

const backToTabs = () => router.dismissAll();

type RequirementFormProps = {
  /** With an id it is a saved requirement to edit, and without one the start of a new requirement. */
  requirement: RequirementFields & { id?: string };
  notice?: ReactNode;
};

export function RequirementForm({ requirement, notice }: RequirementFormProps) {
  const logbook = useLogbook();
  const calendar = useCalendar();
  const [id] = useState(() => requirement.id ?? newId());
  const saved = logbook.requirements.find((each) => each.id === requirement.id);
  const form = useForm({
    defaultValues: draftOfRequirement(requirement, logbook),
    resolver: zodResolver(
      requirementDraftSchema(logbook.requirements.filter((each) => each.id !== id)),
    ),
  });
  const {
    control,
    handleSubmit,
    formState: { isDirty },
  } = form;
  const leave = useLeaveGuard(isDirty);
  const { attempt, ...saving } = useAttempt();
  useSuggestedName(form, requirement.name);

  const toRequirement = (fields: RequirementFields) =>
    requirement.id ? reviseRequirement(saved ?? requirement, fields, calendar) : fields;
  const store = handleSubmit(
    async (fields) => {
      const stored = await saveRecord('requirement', { ...toRequirement(fields), id });
      haptic('success');
      showToast(`${requirementTitle(stored, logbook)} saved`);
      leave(requirement.id ? undefined : backToTabs);
      void offerReminders();
    },
    () => haptic('error'),
  );
  const save = () => attempt(store);
  const remove = async () => {
    if (saved && (await deleteRequirement(saved).catch(toastFailure))) leave(backToTabs);
  };

  const { noun, Fields } = KINDS[requirement.kind];
  return (
    <StackScreen
      title={`${requirement.id ? 'Edit' : 'New'} ${noun}`}
      dock={
        <>
          <RequirementPreview control={control} toRequirement={toRequirement} />
          <SubmitButton label={`Save ${noun}`} {...saving} onPress={save} />
        </>
      }
    >
      {notice}
      <Card>
        <FormTextField control={control} name="name" label="Name" onSubmitEditing={save} />
        <Fields control={control} onSubmit={save} />
        {saved && <RevisionNotice control={control} saved={saved} />}
      </Card>
      {requirement.kind !== 'readiness_item' && <RequirementScopeCard control={control} />}
      <RequirementOptions control={control} onSubmit={save} />
      {saved && (
        <Button
          label={`Delete ${noun}`}
          variant="dangerQuiet"
          icon="trash-outline"
          onPress={remove}
        />
      )}
    </StackScreen>
  );
}
