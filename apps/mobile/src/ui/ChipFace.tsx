import { View } from 'react-native';

import { corners, space, themed, TOUCH_TARGET } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export type ChipFaceProps = {
  label: string;
  selected?: boolean;
  icon?: IconName;
  /** A dot before the label, for a tag or a chart series. */
  dotColor?: string;
};

/** How a chip looks, apart from what pressing it does. */
export function ChipFace({ label, selected, icon, dotColor }: ChipFaceProps) {
  const styles = useStyles();
  const tone = selected ? 'onAction' : 'primary';
  return (
    <View style={[styles.chip, label === '' && styles.iconOnly]}>
      {icon && <Icon name={icon} size={18} tone={tone} />}
      {dotColor ? <View style={[styles.dot, !selected && { backgroundColor: dotColor }]} /> : null}
      {label !== '' && (
        <Text weight="semibold" tone={tone} numberOfLines={2} style={styles.label}>
          {label}
        </Text>
      )}
    </View>
  );
}

const useStyles = themed(({ colors }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.sm,
    paddingVertical: space.xxs,
  },
  iconOnly: { paddingHorizontal: 0 },
  dot: { width: 8, height: 8, borderRadius: corners.pill, backgroundColor: colors.onAction },
  label: { fontSize: 14, lineHeight: 18 },
}));
