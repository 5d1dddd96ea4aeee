import { View } from 'react-native';

import { corners, space, themed, type Swatch } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export type PillProps = {
  label: string;
  /** Grey without one. */
  swatch?: Swatch;
  icon?: IconName;
  dotColor?: string;
};

/** A small label that cannot be pressed. In a column, put it in a `Row` to keep it snug. */
export function Pill({ label, swatch, icon, dotColor }: PillProps) {
  const styles = useStyles();
  return (
    <View style={[styles.pill, swatch && { backgroundColor: swatch.tint }]}>
      {icon && <Icon name={icon} size={14} tone="secondary" color={swatch?.text} />}
      {dotColor ? <View style={[styles.dot, { backgroundColor: dotColor }]} /> : null}
      <Text variant="badge" tone="secondary" style={swatch && { color: swatch.text }}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = themed(({ colors }) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xxs,
    maxWidth: '100%',
    paddingHorizontal: space.xs,
    paddingVertical: space.xxs,
    backgroundColor: colors.well,
    borderRadius: corners.badge,
  },
  dot: { width: 8, height: 8, borderRadius: corners.pill },
}));
