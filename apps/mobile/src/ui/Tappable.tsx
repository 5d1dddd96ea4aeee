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

import { isSecondTap } from './doubleTap';
import { InControlContext } from './screenReader';

export type TappableProps = Omit<PressableProps, 'style' | 'onPress'> & {
  onPress?: () => void;
  /** Takes every tap of a quick run, as a stepper must. Otherwise a double tap acts once. */
  repeatable?: boolean;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
};

/** The base of every control: a button unless given a role, with pressed and hover states. */
export function Tappable({ role = 'button', style, onPress, repeatable, ...rest }: TappableProps) {
  const styles = useStyles();
  const press = () => onPress?.();
  const control = (
    <Pressable
      role={role}
      onPress={(event) => (isSecondTap(event, repeatable) ? undefined : press())}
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
  return Platform.OS === 'android' ? <InControlContext value>{control}</InControlContext> : control;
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
