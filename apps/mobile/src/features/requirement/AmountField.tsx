import { MAX_MINIMUM_TENTHS, MEASURE_NOUNS, type Measure } from '@rotorbook/domain';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';

import type { FieldWords } from '@/ui/Field';
import { HoursStepper } from '@/ui/HoursStepper';
import { TextField } from '@/ui/TextField';

type AmountFieldProps<Values extends FieldValues, Output> = FieldWords & {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  measure: Measure;
  placeholder?: string;
  onSubmitEditing: () => void;
};

export const amountWord = (measure: Measure) => (measure === 'hours' ? 'Hours' : 'Number');

/** A requirement's count or its hours, which go in larger steps and further than a flight's. */
export function AmountField<Values extends FieldValues, Output>({
  control,
  name,
  measure,
  ...rest
}: AmountFieldProps<Values, Output>) {
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name });
  const input = { ...rest, value, onChangeText: onChange, error: fieldState.error?.message };
  return measure === 'hours' ? (
    <HoursStepper
      {...input}
      aria-label={rest.label}
      stepTenths={5}
      maxTenths={MAX_MINIMUM_TENTHS}
    />
  ) : (
    <TextField
      {...input}
      suffix={MEASURE_NOUNS[measure][1]}
      inputMode="numeric"
      selectTextOnFocus
    />
  );
}
