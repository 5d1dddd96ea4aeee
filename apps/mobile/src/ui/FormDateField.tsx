import type { Day } from '@rotorbook/domain';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';

import { DateField } from './DateField';

type FormDateFieldProps<Values extends FieldValues, Output> = {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
  max?: Day;
};

/** A `DateField` bound to a form's value and its error. */
export function FormDateField<Values extends FieldValues, Output>({
  control,
  name,
  ...rest
}: FormDateFieldProps<Values, Output>) {
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <DateField {...rest} value={value} onChange={onChange} error={fieldState.error?.message} />
  );
}
