import { zodResolver } from '@hookform/resolvers/zod';
import {
  completionFormSchema,
  formatDay,
  isDoneEarly,
  nextDueDate,
  type Requirement,
} from '@rotorbook/domain';
import { useForm } from 'react-hook-form';

import { changeRule, deleteRule } from '@/components/requirement/ruleActions';
import { Button } from '@/components/ui/Button';
import { FormDateField } from '@/components/ui/FormDateField';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { toastFailure, useAttempt } from '@/hooks/useAttempt';
import { useCloseTask } from '@/hooks/useCloseTask';
import { useToday } from '@/hooks/useToday';

type MarkDoneSheetProps = { rule: Requirement; onClose: () => void };

export function MarkDoneSheet({ rule, onClose }: MarkDoneSheetProps) {
  const today = useToday();
  const closeDetail = useCloseTask();
  const {
    control,
    handleSubmit,
    formState: { isDirty },
  } = useForm({
    defaultValues: { lastDoneOn: today, dueDate: nextDueDate(rule) },
    resolver: zodResolver(completionFormSchema(today)),
  });
  const { attempt, ...saving } = useAttempt();
  const store = handleSubmit(async (dates) => {
    await changeRule(rule, { ...rule, ...dates }, `Next due ${formatDay(dates.dueDate)}`);
    onClose();
  });
  const retire = async () => {
    if (await deleteRule(rule).catch(toastFailure)) closeDetail();
  };

  return (
    <Sheet
      title="Mark done"
      subtitle={rule.name}
      unsaved={isDirty}
      onClose={onClose}
      footer={
        <>
          <SubmitButton label="Save" {...saving} onPress={() => attempt(store)} />
          {rule.repeatMonths === null && (
            <Button label="It is not due again" variant="quiet" onPress={retire} />
          )}
        </>
      }
    >
      <FormDateField control={control} name="lastDoneOn" label="Done on" max={today} />
      <FormDateField control={control} name="dueDate" label="Next due" />
      {rule.dueDate && isDoneEarly(rule, today) && (
        <Notice
          message={`It is not due until ${formatDay(rule.dueDate)}, so check that the next date is right.`}
        />
      )}
    </Sheet>
  );
}
