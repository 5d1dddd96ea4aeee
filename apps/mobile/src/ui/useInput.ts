import { useId, useState } from 'react';
import { Platform, StyleSheet, type TextInputProps } from 'react-native';

import { useTheme } from '@/theme';

import { useFormScope } from './FormScope';
import { useInputStyles } from './inputStyles';

const onWeb = Platform.OS === 'web';

// Android takes a one-line box whose text is not at the left for one that scrolls sideways, and
// keeps every drag that starts on it. A box that may wrap lets the page scroll.
const PASSES_DRAGS_ON: TextInputProps = {
  multiline: true,
  numberOfLines: 1,
  submitBehavior: 'blurAndSubmit',
  textAlignVertical: 'center',
};

/** What every typed input needs: themed props, the link to its error, and its box's outline. */
export function useInput(given: TextInputProps, error?: string) {
  const { colors, scheme } = useTheme();
  const styles = useInputStyles();
  const errorId = useId();
  const [focused, setFocused] = useState(false);
  const { submit } = useFormScope();
  const { onSubmitEditing } = given;
  const keepsDrags = Platform.OS === 'android' && StyleSheet.flatten(given.style)?.textAlign;

  const props: TextInputProps = {
    placeholderTextColor: colors.textSecondary,
    keyboardAppearance: scheme,
    ...(error ? { 'aria-invalid': true, 'aria-describedby': errorId } : null),
    // After an Enter that was refused, the text is put right where it stands.
    ...(onWeb && onSubmitEditing ? { blurOnSubmit: false } : null),
    ...(keepsDrags ? PASSES_DRAGS_ON : null),
    ...given,
    onSubmitEditing: onSubmitEditing && ((event) => submit(() => onSubmitEditing(event))),
    selectTextOnFocus: given.selectTextOnFocus && !onWeb,
    onFocus: (event) => {
      if (given.selectTextOnFocus && onWeb) selectWhole(event.target);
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

// Safari needs the text selected again a moment later. React Native for Web does that even once a
// key has been typed, so that on a busy page 2.1 becomes .1.
function selectWhole(input: unknown): void {
  if (!(input instanceof HTMLInputElement)) return;
  const { value } = input;
  input.select();
  setTimeout(() => {
    if (input.value === value && input.matches(':focus')) input.select();
  });
}
