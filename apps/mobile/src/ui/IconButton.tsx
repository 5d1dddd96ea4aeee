import { corners, themed, TOUCH_TARGET, type Tone } from '@/theme';

import { CountDot } from './CountDot';
import { Icon, type IconName } from './Icon';
import { Tappable, type TappableProps } from './Tappable';

type IconButtonProps = Omit<TappableProps, 'children'> & {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  variant?: 'round' | 'square' | 'plain';
  tone?: Tone;
  count?: number;
};

export function IconButton({
  icon,
  label,
  variant = 'round',
  tone,
  count = 0,
  style,
  ...rest
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Tappable
      aria-label={label}
      {...rest}
      style={[styles.button, styles[variant], rest.disabled && styles.disabled, style]}
    >
      <Icon name={icon} size={22} tone={tone} />
      <CountDot count={count} style={styles.count} />
    </Tappable>
  );
}

const useStyles = themed(({ colors }) => ({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corners.pill,
    borderColor: colors.hairline,
  },
  round: { backgroundColor: colors.card, borderWidth: 1 },
  square: { backgroundColor: colors.card, borderWidth: 1, borderRadius: corners.control },
  plain: {},
  disabled: { opacity: 0.35 },
  count: { position: 'absolute', top: -5, right: -5 },
}));
