import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';

import { DateField, type DateFieldProps } from './DateField';

type FormDateFieldProps<Values extends FieldValues, Output> = Pick<
  DateFieldProps,
  'label' | 'hint' | 'placeholder' | 'min' | 'max'
> & {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** Lets the date be cleared, to null. */
  optional?: boolean;
};

/** A `DateField` bound to a form's value and its error. */
export function FormDateField<Values extends FieldValues, Output>({
  control,
  name,
  optional,
  ...rest
}: FormDateFieldProps<Values, Output>) {
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <DateField
      {...rest}
      value={value}
      onChange={onChange}
      onClear={optional ? () => onChange(null) : undefined}
      error={fieldState.error?.message}
    />
  );
}
