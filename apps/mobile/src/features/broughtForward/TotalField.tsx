import type { BroughtForwardDraft } from '@rotorbook/domain';
import { useFormContext, type FieldPath } from 'react-hook-form';

import { FormTextField } from '@/ui/FormTextField';

export type SubmitProps = { onSubmit: () => void };

type TotalFieldProps = SubmitProps & {
  name: FieldPath<BroughtForwardDraft>;
  label: string;
  hint?: string;
  placeholder?: string;
  /** A number of things, such as landings, and not of hours. */
  counted?: boolean;
};

/** One figure of the hours brought forward. Thousands are typed, never stepped. */
export function TotalField({ onSubmit, counted, ...field }: TotalFieldProps) {
  const { control } = useFormContext<BroughtForwardDraft>();
  return (
    <FormTextField
      {...field}
      control={control}
      aria-label={counted ? field.label : `${field.label} hours`}
      inputMode={counted ? 'numeric' : 'decimal'}
      suffix={counted ? undefined : 'h'}
      maxLength={12}
      onSubmitEditing={onSubmit}
    />
  );
}
