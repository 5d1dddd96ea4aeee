import type { Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { space, typeScale } from '@/theme';

import { Field, type FieldWords } from './Field';
import { useInputStyles } from './inputStyles';
import { Text } from './Text';
import { useInput } from './useInput';

export type TextFieldProps = TextInputProps &
  FieldWords & {
    /** A unit after the text, such as "days". */
    suffix?: string;
    ref?: Ref<TextInput>;
  };

export function TextField({ label, hint, error, suffix, ref, ...rest }: TextFieldProps) {
  const shared = useInputStyles();
  const input = useInput(rest, error);
  return (
    <Field label={label} hint={hint} error={error} errorId={input.errorId}>
      <View style={[shared.box, input.outline]}>
        <TextInput
          ref={ref}
          aria-label={label}
          {...input.props}
          style={[shared.text, rest.multiline && styles.multiline, rest.style]}
        />
        {suffix ? <Text tone="secondary">{suffix}</Text> : null}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  multiline: {
    minHeight: 96,
    paddingVertical: space.sm,
    lineHeight: typeScale.body.lineHeight,
    textAlignVertical: 'top',
  },
});
