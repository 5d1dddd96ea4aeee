import {
  draftOfRequirement,
  isTask,
  requirementDraftSchema,
  requirementTitle,
  reviseRequirement,
  type Requirement,
  type RequirementFields,
} from '@rotorbook/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useRecordForm } from '@/shell/forms/useRecordForm';
import { StackScreen } from '@/shell/StackScreen';
import { useLeaveGuard } from '@/shell/useLeaveGuard';
import { useLogbook } from '@/store/logbookStore';
import { offerReminders } from '@/store/reminderStore';
import { showToast, toastFailure } from '@/store/toastStore';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { FormTextField } from '@/ui/FormTextField';
import { SubmitButton } from '@/ui/SubmitButton';

import { deleteRequirements } from '../requirementActions';
import { useCalendar } from '../useCalendar';
import { CurrencyFields, DueDateField, ItemFields, MinimumFields } from './KindFields';
import { RequirementCrewFold } from './RequirementCrewFold';
import { RequirementOptions } from './RequirementOptions';
import { RequirementPreview, RevisionNotice } from './RequirementPreview';
import { RequirementScopeCard } from './RequirementScopeCard';
import { useSuggestions } from './useSuggestions';

const KINDS = {
  currency: { noun: 'currency', Fields: CurrencyFields },
  semiannual_min: { noun: 'minimum', Fields: MinimumFields },
  task: { noun: 'task', Fields: MinimumFields },
  readiness_item: { noun: 'item', Fields: ItemFields },
};

const backToTabs = () => router.dismissAll();

type RequirementFormProps = {
  requirement: RequirementFields;
  /** The record that is being edited. Without it, `requirement` is the start of a new one. */
  saved?: Requirement;
  notice?: ReactNode;
};

export function RequirementForm({ requirement, saved, notice }: RequirementFormProps) {
  const logbook = useLogbook();
  const calendar = useCalendar();
  const { noun, Fields } = KINDS[isTask(requirement) ? 'task' : requirement.kind];
  const draft = draftOfRequirement(requirement, logbook);
  const toRequirement = (fields: RequirementFields) =>
    saved ? reviseRequirement(saved, fields, calendar) : fields;

  const { form, changed, submit, busy, failure } = useRecordForm({
    name: `requirement/${saved?.id ?? `new/${requirement.name}`}`,
    noun,
    schema: requirementDraftSchema(logbook.requirements.filter(({ id }) => id !== saved?.id)),
    ...(saved ? { saved: draft } : { start: draft }),
    edits: (fields, newId) => [
      { kind: 'requirement', fields: { ...toRequirement(fields), id: saved?.id ?? newId } },
    ],
  });
  const { control } = form;
  const leave = useLeaveGuard(changed);
  useSuggestions(form);

  const save = () =>
    submit(async (store, fields) => {
      await store();
      showToast(`${requirementTitle(fields, logbook)} saved`);
      leave(saved ? undefined : backToTabs);
      void offerReminders();
    });
  const remove = async (record: Requirement) => {
    const title = requirementTitle(record, logbook);
    if (await deleteRequirements(title, [record]).catch(toastFailure)) leave(backToTabs);
  };

  return (
    <StackScreen
      title={`${saved ? 'Edit' : 'New'} ${noun}`}
      dock={
        <>
          <RequirementPreview control={control} toRequirement={toRequirement} />
          <SubmitButton label={`Save ${noun}`} busy={busy} failure={failure} onPress={save} />
        </>
      }
    >
      {notice}
      {requirement.issuedBy ? (
        <Card title={requirement.name} note={requirement.issuedBy.unitName}>
          <DueDateField control={control} onSubmit={save} />
        </Card>
      ) : (
        <>
          <Card>
            <FormTextField control={control} name="name" label="Name" onSubmitEditing={save} />
            <Fields control={control} onSubmit={save} />
          </Card>
          {saved && (
            <RevisionNotice control={control} saved={saved} toRequirement={toRequirement} />
          )}
          {requirement.kind !== 'readiness_item' && (
            <>
              <RequirementScopeCard form={form} />
              <RequirementCrewFold control={control} />
            </>
          )}
          <RequirementOptions control={control} onSubmit={save} />
          {saved && (
            <Button
              label={`Delete ${noun}`}
              variant="dangerQuiet"
              icon="trash-outline"
              onPress={() => remove(saved)}
            />
          )}
        </>
      )}
    </StackScreen>
  );
}
