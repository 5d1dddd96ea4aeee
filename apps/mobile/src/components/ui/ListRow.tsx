import type { ReactNode } from 'react';
import { ActivityIndicator, View, type AccessibilityProps } from 'react-native';

import { space, themed, useTheme, type Accent } from '@/theme';

import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Tappable } from './Tappable';
import { Text } from './Text';

export type ListRowProps = AccessibilityProps & {
  title: string;
  subtitle?: string;
  icon?: IconName;
  accent?: Accent;
  /** Stands in the icon's place. */
  leading?: ReactNode;
  value?: string;
  /** Follows the value. In a row that can be pressed, it must not be a control itself. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** By default a row that can be pressed has one, unless it is destructive. */
  chevron?: boolean;
  destructive?: boolean;
  busy?: boolean;
};

export function ListRow({
  title,
  subtitle,
  icon,
  accent,
  leading,
  value,
  trailing,
  onPress,
  chevron,
  destructive,
  busy,
  ...rest
}: ListRowProps) {
  const styles = useStyles();
  const { tones } = useTheme();
  const hasChevron = chevron ?? (onPress !== undefined && !destructive);
  const content = (
    <>
      {icon ? <IconTile icon={icon} accent={destructive ? 'red' : accent} /> : leading}
      <View style={styles.words}>
        <Text weight="semibold" tone={destructive ? 'red' : 'primary'}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" tone="secondary">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {value ? (
        <Text tone="secondary" align="right" style={styles.end}>
          {value}
        </Text>
      ) : null}
      {trailing ? <View style={styles.end}>{trailing}</View> : null}
      {busy && <ActivityIndicator aria-hidden size="small" color={tones.secondary} />}
      {hasChevron && !busy && (
        <View style={styles.chevron}>
          <Icon name="chevron-forward" size={18} tone="secondary" />
        </View>
      )}
    </>
  );
  return onPress ? (
    <Tappable aria-busy={busy} {...rest} onPress={busy ? undefined : onPress} style={styles.row}>
      {content}
    </Tappable>
  ) : (
    <View {...rest} style={styles.row}>
      {content}
    </View>
  );
}

const useStyles = themed(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: 56,
    paddingHorizontal: space.md,
    paddingVertical: 10,
    borderTopWidth: 1,
    borderColor: colors.hairline,
    outlineOffset: -3,
  },
  words: { flex: 1 },
  end: { maxWidth: '50%' },
  chevron: { marginHorizontal: -space.xxs },
}));
