import { zodResolver } from '@hookform/resolvers/zod';
import {
  draftOfRule,
  reviseRule,
  ruleDraftSchema,
  ruleTitle,
  type RequirementFields,
} from '@rotorbook/domain';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { haptic } from '@/services/haptics';
import { newId } from '@/services/ids';
import { TaskScreen } from '@/shell/TaskScreen';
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

import { deleteRule } from '../ruleActions';
import { useCalendar } from '../useCalendar';
import { CurrencyFields } from './CurrencyFields';
import { ItemFields } from './ItemFields';
import { MinimumFields } from './MinimumFields';
import { RevisionNotice } from './RevisionNotice';
import { RuleOptions } from './RuleOptions';
import { RulePreview } from './RulePreview';
import { RuleScopeCard } from './RuleScopeCard';
import { useSuggestedName } from './useSuggestedName';

const KINDS = {
  currency: { noun: 'currency', Fields: CurrencyFields },
  semiannual_min: { noun: 'minimum', Fields: MinimumFields },
  readiness_item: { noun: 'item', Fields: ItemFields },
};

const backToTabs = () => router.dismissAll();

type RuleFormProps = {
  /** With an id it is a saved rule to edit, and without one the start of a new rule. */
  rule: RequirementFields & { id?: string };
  notice?: ReactNode;
};

export function RuleForm({ rule, notice }: RuleFormProps) {
  const logbook = useLogbook();
  const calendar = useCalendar();
  const [id] = useState(() => rule.id ?? newId());
  const saved = logbook.requirements.find((each) => each.id === rule.id);
  const form = useForm({
    defaultValues: draftOfRule(rule, logbook),
    resolver: zodResolver(ruleDraftSchema(logbook.requirements.filter((each) => each.id !== id))),
  });
  const {
    control,
    handleSubmit,
    formState: { isDirty },
  } = form;
  const leave = useLeaveGuard(isDirty);
  const { attempt, ...saving } = useAttempt();
  useSuggestedName(form, rule.name);

  const toRule = (fields: RequirementFields) =>
    rule.id ? reviseRule(saved ?? rule, fields, calendar) : fields;
  const store = handleSubmit(
    async (fields) => {
      const stored = await saveRecord('requirement', { ...toRule(fields), id });
      haptic('success');
      showToast(`${ruleTitle(stored, logbook)} saved`);
      leave(rule.id ? undefined : backToTabs);
      void offerReminders();
    },
    () => haptic('error'),
  );
  const save = () => attempt(store);
  const remove = async () => {
    if (saved && (await deleteRule(saved).catch(toastFailure))) leave(backToTabs);
  };

  const { noun, Fields } = KINDS[rule.kind];
  return (
    <TaskScreen
      title={`${rule.id ? 'Edit' : 'New'} ${noun}`}
      dock={
        <>
          <RulePreview control={control} toRule={toRule} />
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
      {rule.kind !== 'readiness_item' && <RuleScopeCard control={control} />}
      <RuleOptions control={control} onSubmit={save} />
      {saved && (
        <Button
          label={`Delete ${noun}`}
          variant="dangerQuiet"
          icon="trash-outline"
          onPress={remove}
        />
      )}
    </TaskScreen>
  );
}
