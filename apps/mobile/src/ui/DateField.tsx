import { formatDay } from '@rotorbook/domain';
import { StyleSheet, View } from 'react-native';

import { space } from '@/theme';

import type { DateChoice } from './dateChoice';
import { DateTrigger } from './DateTrigger';
import { Field, type FieldWords } from './Field';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { useInputStyles } from './inputStyles';
import { Text } from './Text';

export type DateFieldProps = DateChoice & FieldWords & { placeholder?: string };

export function DateField({
  hint,
  error,
  placeholder = 'Choose a date',
  ...choice
}: DateFieldProps) {
  const shared = useInputStyles();
  const { label, value, onClear } = choice;
  const clearable = onClear !== undefined && Boolean(value);
  return (
    <Field label={label} hint={hint} error={error}>
      <View>
        <DateTrigger
          {...choice}
          endsInIcon={!clearable}
          style={[shared.box, clearable && styles.clearable, error ? shared.invalid : null]}
        >
          <Text tone={value ? 'primary' : 'secondary'} style={styles.text}>
            {value ? formatDay(value) : placeholder}
          </Text>
          {!clearable && <Icon name="calendar-outline" size={18} tone="secondary" />}
        </DateTrigger>
        {clearable && (
          <IconButton
            icon="close-circle"
            label={`Clear ${label}`}
            variant="plain"
            tone="secondary"
            onPress={onClear}
            style={styles.clear}
          />
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
  clearable: { paddingRight: space.xxl },
  clear: { position: 'absolute', top: 2, right: 0, outlineOffset: -6 },
});
