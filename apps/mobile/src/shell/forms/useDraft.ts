import { type FieldValues, type UseFormReturn, useFormState, useWatch } from 'react-hook-form';

export type ChangeOf<Draft> = (change: Partial<Draft> | ((now: Draft) => Partial<Draft>)) => void;

/** A form's values as one object, for a form in which one choice changes several fields. */
export function useDraft<Draft extends FieldValues, Fields>({
  control,
  getValues,
  setValues,
}: UseFormReturn<Draft, unknown, Fields>) {
  const draft = useWatch({ control, compute: (values: Draft) => values });
  const { errors, submitCount } = useFormState({ control });
  const change: ChangeOf<Draft> = (given) => {
    const now = getValues();
    setValues({ ...now, ...(typeof given === 'function' ? given(now) : given) });
  };
  return { draft, errors, submitCount, change };
}
