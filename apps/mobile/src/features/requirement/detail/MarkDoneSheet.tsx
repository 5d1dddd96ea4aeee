import { zodResolver } from '@hookform/resolvers/zod';
import {
  completionFormSchema,
  formatDay,
  isDoneEarly,
  nextDueDate,
  type Requirement,
} from '@rotorbook/domain';
import { useForm } from 'react-hook-form';

import { useCloseScreen } from '@/shell/useCloseScreen';
import { toastFailure } from '@/store/toastStore';
import { useToday } from '@/store/useToday';
import { Button } from '@/ui/Button';
import { FormDateField } from '@/ui/FormDateField';
import { Notice } from '@/ui/Notice';
import { Sheet } from '@/ui/Sheet';
import { SubmitButton } from '@/ui/SubmitButton';
import { useAttempt } from '@/ui/useAttempt';

import { changeRequirement, deleteRequirement } from '../requirementActions';

type MarkDoneSheetProps = { requirement: Requirement; onClose: () => void };

export function MarkDoneSheet({ requirement, onClose }: MarkDoneSheetProps) {
  const today = useToday();
  const closeDetail = useCloseScreen();
  const {
    control,
    handleSubmit,
    formState: { isDirty },
  } = useForm({
    defaultValues: { lastDoneOn: today, dueDate: nextDueDate(requirement) },
    resolver: zodResolver(completionFormSchema(today)),
  });
  const { attempt, ...saving } = useAttempt();
  const store = handleSubmit(async (dates) => {
    await changeRequirement(
      requirement,
      { ...requirement, ...dates },
      `Next due ${formatDay(dates.dueDate)}`,
    );
    onClose();
  });
  const retire = async () => {
    if (await deleteRequirement(requirement).catch(toastFailure)) closeDetail();
  };

  return (
    <Sheet
      title="Mark done"
      subtitle={requirement.name}
      unsaved={isDirty}
      onClose={onClose}
      footer={
        <>
          <SubmitButton label="Save" {...saving} onPress={() => attempt(store)} />
          {requirement.repeatMonths === null && (
            <Button label="It is not due again" variant="quiet" onPress={retire} />
          )}
        </>
      }
    >
      <FormDateField control={control} name="lastDoneOn" label="Done on" max={today} />
      <FormDateField control={control} name="dueDate" label="Next due" />
      {requirement.dueDate && isDoneEarly(requirement, today) && (
        <Notice
          message={`It is not due until ${formatDay(requirement.dueDate)}, so check that the next date is right.`}
        />
      )}
    </Sheet>
  );
}
