import { View } from 'react-native';

import { corners, space, themed, TOUCH_TARGET } from '@/theme';

import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

type RemovableChipProps = { label: string; onRemove: () => void };

export function RemovableChip({ label, onRemove }: RemovableChipProps) {
  const styles = useStyles();
  return (
    <Tappable aria-label={`Remove ${label}`} onPress={onRemove} style={styles.target}>
      <View style={styles.chip}>
        <Text variant="caption" weight="semibold" tone="action" numberOfLines={1}>
          {label}
        </Text>
        <Icon name="close" size={16} tone="action" />
      </View>
    </Tappable>
  );
}

const useStyles = themed(({ colors }) => ({
  target: {
    maxWidth: '100%',
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    marginVertical: -space.xxs,
    borderRadius: corners.pill,
    outlineOffset: -2,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xxs,
    minHeight: 34,
    paddingLeft: space.sm,
    paddingRight: space.xs,
    backgroundColor: colors.actionTint,
    borderWidth: 1,
    borderColor: colors.actionText,
    borderRadius: corners.pill,
  },
}));
