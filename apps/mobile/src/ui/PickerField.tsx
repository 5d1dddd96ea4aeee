import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Field, type FieldWords } from './Field';
import { Icon } from './Icon';
import { useInputStyles } from './inputStyles';
import { PickerSheet, type PickerOption } from './PickerSheet';
import { Tappable } from './Tappable';
import { Text } from './Text';

type PickerFieldProps<Value> = FieldWords & {
  options: readonly PickerOption<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  placeholder?: string;
};

/** A field that opens a `PickerSheet`. */
export function PickerField<Value extends string | number>({
  label,
  hint,
  error,
  placeholder = 'Choose',
  ...choice
}: PickerFieldProps<Value>) {
  const shared = useInputStyles();
  const [open, setOpen] = useState(false);
  const chosen = choice.options.find((option) => option.value === choice.value);
  const text = chosen?.label ?? placeholder;
  return (
    <Field label={label} hint={hint} error={error}>
      <Tappable
        aria-label={`${label}: ${text}`}
        onPress={() => setOpen(true)}
        style={[shared.box, error ? shared.invalid : null]}
      >
        <Text tone={chosen ? 'primary' : 'secondary'} style={styles.text}>
          {text}
        </Text>
        <Icon name="chevron-down" size={18} tone="secondary" />
      </Tappable>
      {open && <PickerSheet title={label} {...choice} onClose={() => setOpen(false)} />}
    </Field>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});
