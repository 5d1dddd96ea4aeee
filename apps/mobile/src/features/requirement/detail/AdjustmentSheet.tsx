import { zodResolver } from '@hookform/resolvers/zod';
import {
  adjustmentFormSchema,
  formatRange,
  type Adjustment,
  type DayRange,
} from '@rotorbook/domain';
import { useForm } from 'react-hook-form';

import { FormTextField } from '@/ui/FormTextField';
import { Sheet } from '@/ui/Sheet';
import { SubmitButton } from '@/ui/SubmitButton';
import { useAttempt } from '@/ui/useAttempt';

import { RequirementHoursField } from '../RequirementHoursField';

type AdjustmentSheetProps = {
  period: DayRange;
  onSave: (adjustment: Omit<Adjustment, 'periodStart'>) => Promise<void>;
  onClose: () => void;
};

export function AdjustmentSheet({ period, onSave, onClose }: AdjustmentSheetProps) {
  const {
    control,
    handleSubmit,
    formState: { isDirty },
  } = useForm({
    defaultValues: { minTenths: '', reason: 'Prorated' },
    resolver: zodResolver(adjustmentFormSchema()),
  });
  const { attempt, ...saving } = useAttempt();
  const save = () => attempt(handleSubmit((adjustment) => onSave(adjustment).then(onClose)));

  return (
    <Sheet
      title="Adjust one period"
      subtitle={formatRange(period)}
      unsaved={isDirty}
      onClose={onClose}
      footer={<SubmitButton label="Save adjustment" {...saving} onPress={save} />}
    >
      <RequirementHoursField
        control={control}
        name="minTenths"
        label="Hours required"
        onSubmitEditing={save}
      />
      <FormTextField control={control} name="reason" label="Reason" onSubmitEditing={save} />
    </Sheet>
  );
}
