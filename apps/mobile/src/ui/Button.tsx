import { useContext } from 'react';
import { ActivityIndicator } from 'react-native';

import { corners, space, themed, TOUCH_TARGET, useTheme, type Tone } from '@/theme';

import { FormScrollContext, useFormScope } from './FormScope';
import { Icon, type IconName } from './Icon';
import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';

const TONES = {
  primary: 'onAction',
  secondary: 'primary',
  tinted: 'action',
  quiet: 'action',
  danger: 'onAction',
  dangerQuiet: 'red',
} satisfies Record<string, Tone>;

type ButtonProps = Omit<TappableProps, 'children'> & {
  label: string;
  variant?: keyof typeof TONES;
  size?: 'regular' | 'small';
  icon?: IconName;
  /** Shows a spinner and ignores presses, but keeps the keyboard's focus. */
  busy?: boolean;
  /** Takes the room left in a row. */
  grow?: boolean;
};

export function Button({
  label,
  variant = 'primary',
  size = 'regular',
  icon,
  busy = false,
  grow,
  onPress,
  style,
  ...rest
}: ButtonProps) {
  const styles = useStyles();
  const { tones } = useTheme();
  const tone = TONES[variant];
  const { submit } = useFormScope();
  const docked = useContext(FormScrollContext) === null;
  // A main button saves its form, as does any beside it in the dock that does not delete.
  const saves = variant === 'primary' || (docked && !variant.startsWith('danger'));
  const press = saves ? () => submit(onPress) : onPress;
  return (
    <Tappable
      aria-busy={busy}
      {...rest}
      onPress={busy ? undefined : press}
      style={[
        styles.button,
        styles[variant],
        styles[size],
        grow && styles.grow,
        rest.disabled && styles.disabled,
        style,
      ]}
    >
      {busy && <ActivityIndicator aria-hidden size="small" color={tones[tone]} />}
      {!busy && icon && <Icon name={icon} tone={tone} />}
      <Text tone={tone} weight="semibold" align="center">
        {label}
      </Text>
    </Tappable>
  );
}

const useStyles = themed(({ colors }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    maxWidth: '100%',
    paddingVertical: space.xs,
    borderRadius: corners.control,
  },
  regular: { minHeight: 50, paddingHorizontal: space.lg },
  small: { minHeight: TOUCH_TARGET, paddingHorizontal: space.md },
  primary: { backgroundColor: colors.actionFill },
  secondary: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.hairline },
  tinted: { backgroundColor: colors.actionTint },
  quiet: {},
  danger: { backgroundColor: colors.dangerFill },
  dangerQuiet: {},
  grow: { flexGrow: 1, flexShrink: 1 },
  disabled: { opacity: 0.45 },
}));
