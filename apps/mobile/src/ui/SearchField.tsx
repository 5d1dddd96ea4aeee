import { useRef } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { TOUCH_TARGET } from '@/theme';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { useInputStyles } from './inputStyles';
import { useInput } from './useInput';

type SearchFieldProps = Omit<TextInputProps, 'style'> & {
  /** What a screen reader says. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
};

export function SearchField({ label, ...rest }: SearchFieldProps) {
  const shared = useInputStyles();
  const input = useInput(rest);
  const ref = useRef<TextInput>(null);
  const clear = () => {
    rest.onChangeText('');
    ref.current?.focus();
  };
  return (
    <View style={[shared.box, styles.box, input.outline]}>
      <Icon name="search-outline" size={18} tone="secondary" />
      <TextInput
        ref={ref}
        role="searchbox"
        aria-label={label}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        onKeyPress={({ nativeEvent }) => nativeEvent.key === 'Escape' && clear()}
        {...input.props}
        style={shared.text}
      />
      {rest.value !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          variant="plain"
          tone="secondary"
          onPress={clear}
          style={styles.clear}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { minHeight: TOUCH_TARGET, paddingRight: 0 },
  clear: { marginVertical: -1, outlineOffset: -6 },
});
