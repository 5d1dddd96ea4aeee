import type { BroughtForwardDraft } from '@rotorbook/domain';
import { useFormContext, type FieldPath } from 'react-hook-form';

import { FormTextField } from '@/ui/FormTextField';

type TotalFieldProps = {
  name: FieldPath<BroughtForwardDraft>;
  label: string;
  hint?: string;
  onSubmit: () => void;
};

/** One figure of the hours brought forward. Thousands of hours are typed, never stepped. */
export function TotalField({ onSubmit, ...field }: TotalFieldProps) {
  const { control } = useFormContext<BroughtForwardDraft>();
  return (
    <FormTextField
      {...field}
      control={control}
      aria-label={`${field.label} hours`}
      inputMode="decimal"
      suffix="h"
      maxLength={12}
      onSubmitEditing={onSubmit}
    />
  );
}
