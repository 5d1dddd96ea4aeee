import type { ComponentProps } from 'react';
import { type FieldValues, type Path, type UseFormReturn } from 'react-hook-form';

import { Field } from './Field';
import type { Choice } from './Segments';

type FieldProps<Values extends FieldValues> = {
  form: Pick<UseFormReturn<Values>, 'register' | 'formState' | 'getFieldState'>;
  name: Path<Values>;
  label: string;
  hint?: string;
  onChange?: (value: string) => void;
};

function bind<Values extends FieldValues>({
  form,
  name,
  onChange,
}: Pick<FieldProps<Values>, 'form' | 'name' | 'onChange'>) {
  return {
    error: form.getFieldState(name, form.formState).error?.message,
    registered: form.register(name, { onChange: (event) => onChange?.(event.target.value) }),
  };
}

type InputProps = Omit<ComponentProps<'input'>, 'form' | 'name' | 'onChange'>;

export function InputField<Values extends FieldValues>({
  form,
  name,
  onChange,
  label,
  hint,
  ...input
}: FieldProps<Values> & InputProps) {
  const { error, registered } = bind({ form, name, onChange });
  return (
    <Field label={label} hint={hint} error={error}>
      {(control) => <input autoComplete="off" {...input} {...control} {...registered} />}
    </Field>
  );
}

export function SelectField<Values extends FieldValues>({
  label,
  hint,
  choices,
  ...field
}: FieldProps<Values> & { choices: readonly Choice[] }) {
  const { error, registered } = bind(field);
  return (
    <Field label={label} hint={hint} error={error}>
      {(control) => (
        <select {...control} {...registered}>
          {choices.map((choice) => (
            <option key={choice.value} value={choice.value}>
              {choice.label}
            </option>
          ))}
        </select>
      )}
    </Field>
  );
}
