import { zodResolver } from '@hookform/resolvers/zod';
import {
  draftOfRequirement,
  readHours,
  requirementDraftSchema,
  requirementTitle,
  reviseRequirement,
  survivingAdjustments,
  type Requirement,
  type RequirementFields,
} from '@rotorbook/domain';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';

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
import { FormDateField } from '@/ui/FormDateField';
import { FormTextField } from '@/ui/FormTextField';
import { Notice } from '@/ui/Notice';
import { SubmitButton } from '@/ui/SubmitButton';
import { useAttempt } from '@/ui/useAttempt';

import { deleteRequirement } from '../requirementActions';
import { useCalendar } from '../useCalendar';
import { CurrencyFields } from './CurrencyFields';
import { MinimumFields } from './MinimumFields';
import type { RequirementControl, RequirementFieldsProps } from './requirementForm.types';
import { RequirementOptions } from './RequirementOptions';
import { RequirementPreview } from './RequirementPreview';
import { RequirementScopeCard } from './RequirementScopeCard';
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

function ItemFields({ control, onSubmit }: RequirementFieldsProps) {
  return (
    <>
      <FormDateField control={control} name="dueDate" label="Due date" />
      <FormTextField
        control={control}
        name="repeatMonths"
        label="Repeats every"
        suffix="months"
        hint="Leave it blank for something done once"
        inputMode="numeric"
        selectTextOnFocus
        onSubmitEditing={onSubmit}
      />
    </>
  );
}

type RevisionNoticeProps = { control: RequirementControl; saved: Requirement };

/** Says what an edit to a minimum does to its earlier periods. */
function RevisionNotice({ control, saved }: RevisionNoticeProps) {
  const [span, category, tagId, hours] = useWatch({
    control,
    name: ['span', 'category', 'tagId', 'minTenths'],
  });
  if (saved.kind !== 'semiannual_min') return null;
  if (survivingAdjustments(saved, { span, category, tagId }).length < saved.adjustments.length) {
    return (
      <Notice message="A new period or category starts without this requirement’s adjustments." />
    );
  }
  if (span !== saved.span || readHours(hours)?.tenths === saved.minTenths) return null;
  return <Notice message="The new hours hold from this period on. Closed periods keep theirs." />;
}
