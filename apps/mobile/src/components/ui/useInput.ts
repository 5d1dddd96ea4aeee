import { useId, useState } from 'react';
import type { TextInputProps } from 'react-native';

import { useTheme } from '@/theme';

import { useInputStyles } from './inputStyles';

/** What every typed input needs: themed props, the link to its error, and its box's outline. */
export function useInput(given: TextInputProps, error?: string) {
  const { colors, scheme } = useTheme();
  const styles = useInputStyles();
  const errorId = useId();
  const [focused, setFocused] = useState(false);

  const props: TextInputProps = {
    placeholderTextColor: colors.textSecondary,
    keyboardAppearance: scheme,
    ...(error ? { 'aria-invalid': true, 'aria-describedby': errorId } : null),
    ...given,
    onFocus: (event) => {
      setFocused(true);
      given.onFocus?.(event);
    },
    onBlur: (event) => {
      setFocused(false);
      given.onBlur?.(event);
    },
  };
  const invalid = focused ? styles.invalidFocused : styles.invalid;
  return { props, errorId, focused, outline: error ? invalid : focused && styles.focused };
}
