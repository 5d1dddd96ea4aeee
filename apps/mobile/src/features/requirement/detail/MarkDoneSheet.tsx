import { zodResolver } from '@hookform/resolvers/zod';
import {
  completionFormSchema,
  formatDay,
  isDoneEarly,
  nextDueDate,
  type Requirement,
} from '@rotorbook/domain';
import { useForm } from 'react-hook-form';

import { useCloseTask } from '@/shell/useCloseTask';
import { toastFailure } from '@/store/toastStore';
import { useToday } from '@/store/useToday';
import { Button } from '@/ui/Button';
import { FormDateField } from '@/ui/FormDateField';
import { Notice } from '@/ui/Notice';
import { Sheet } from '@/ui/Sheet';
import { SubmitButton } from '@/ui/SubmitButton';
import { useAttempt } from '@/ui/useAttempt';

import { changeRule, deleteRule } from '../ruleActions';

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
