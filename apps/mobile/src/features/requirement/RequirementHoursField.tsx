import { MAX_MINIMUM_TENTHS } from '@rotorbook/domain';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';

import { HoursStepper } from '@/ui/HoursStepper';

type RequirementHoursFieldProps<Values extends FieldValues, Output> = {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  placeholder?: string;
  onSubmitEditing: () => void;
};

/** The hours that a requirement asks for, which go in larger steps and further than a flight's. */
export function RequirementHoursField<Values extends FieldValues, Output>({
  control,
  name,
  ...rest
}: RequirementHoursFieldProps<Values, Output>) {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <HoursStepper
      {...rest}
      ref={ref}
      aria-label={rest.label}
      value={value}
      onChangeText={onChange}
      error={fieldState.error?.message}
      stepTenths={5}
      maxTenths={MAX_MINIMUM_TENTHS}
    />
  );
}
