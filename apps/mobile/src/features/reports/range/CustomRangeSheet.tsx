import { zodResolver } from '@hookform/resolvers/zod';
import { reportRangeSchema, type DayRange } from '@rotorbook/domain';
import { FormProvider, useForm } from 'react-hook-form';

import { Button } from '@/ui/Button';
import { Sheet } from '@/ui/Sheet';

import { datesOf } from '../breakdowns';
import { RangeFields } from './RangeFields';

type CustomRangeSheetProps = {
  range: DayRange;
  onChoose: (range: DayRange) => void;
  onClose: () => void;
};

export function CustomRangeSheet({ range, onChoose, onClose }: CustomRangeSheetProps) {
  const form = useForm({ resolver: zodResolver(reportRangeSchema), defaultValues: datesOf(range) });
  const submit = form.handleSubmit(({ from, to }) => {
    onClose();
    onChoose({ start: from, end: to });
  });
  return (
    <Sheet
      title="Custom range"
      onClose={onClose}
      footer={<Button label="Show totals" onPress={submit} />}
    >
      <FormProvider {...form}>
        <RangeFields />
      </FormProvider>
    </Sheet>
  );
}
