import type { ReactNode } from 'react';
import {
  ActivityIndicator,
  useWindowDimensions,
  View,
  type AccessibilityProps,
} from 'react-native';

import { space, themed, useTheme, type Accent } from '@/theme';

import { Caption } from './Caption';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Tappable } from './Tappable';
import { Text } from './Text';

// With less room than this, the value drops under the words.
const LEAST_WORDS_WIDTH = 120;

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
  const { fontScale } = useWindowDimensions();
  const { tones } = useTheme();
  const hasChevron = chevron ?? (onPress !== undefined && !destructive);
  const content = (
    <>
      {icon ? <IconTile icon={icon} accent={destructive ? 'red' : accent} /> : leading}
      <View style={styles.middle}>
        <View style={[styles.words, { flexBasis: LEAST_WORDS_WIDTH * fontScale }]}>
          <Text weight="semibold" tone={destructive ? 'red' : 'primary'}>
            {title}
          </Text>
          <Caption>{subtitle}</Caption>
        </View>
        {value ? (
          <Text tone="secondary" style={styles.end}>
            {value}
          </Text>
        ) : null}
        {trailing ? <View style={styles.end}>{trailing}</View> : null}
      </View>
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
  middle: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    rowGap: space.xxs,
  },
  words: { flexGrow: 1, flexShrink: 1 },
  end: { maxWidth: '100%' },
  chevron: { marginHorizontal: -space.xxs },
}));
