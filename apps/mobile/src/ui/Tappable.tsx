import type { Ref } from 'react';
import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';

import { themed } from '@/theme';

export type TappableProps = Omit<PressableProps, 'style' | 'onPress'> & {
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
};

/** The base of every control: a button unless given a role, with pressed and hover states. */
export function Tappable({ role = 'button', style, onPress, ...rest }: TappableProps) {
  const styles = useStyles();
  const press = () => onPress?.();
  return (
    <Pressable
      role={role}
      onPress={press}
      {...(Platform.OS === 'web' && role !== 'button' && !rest.disabled && pressOnSpace(press))}
      {...rest}
      style={({ pressed, hovered }) => [
        styles.control,
        style,
        hovered && styles.hovered,
        pressed && styles.pressed,
      ]}
    />
  );
}

// React Native for Web lets the space bar press buttons, but not tabs, radios or checkboxes.
function pressOnSpace(press: () => void): object {
  return {
    onKeyDown: (event: KeyboardEvent) => {
      if (event.key !== ' ') return;
      event.preventDefault();
      if (!event.repeat) press();
    },
  };
}

const useStyles = themed(({ colors }) => ({
  control: Platform.select({ web: { userSelect: 'none' }, default: {} }),
  hovered: { backgroundImage: `linear-gradient(${colors.hover}, ${colors.hover})` },
  pressed: { opacity: 0.72 },
}));
