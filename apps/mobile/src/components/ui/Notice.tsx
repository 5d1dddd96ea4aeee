import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { corners, PAGE_INSET, space, TOUCH_TARGET, useTheme, type Accent } from '@/theme';

import type { Action } from './action';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TextLink } from './TextLink';

const ICONS: Record<Accent, IconName> = {
  action: 'information-circle',
  grey: 'information-circle-outline',
  green: 'checkmark-circle',
  amber: 'warning',
  red: 'alert-circle',
};

type NoticeProps = {
  message: string;
  title?: string;
  tone?: Accent;
  icon?: IconName;
  action?: Action;
  /** A banner runs from edge to edge. */
  variant?: 'box' | 'banner';
  children?: ReactNode;
};

export function Notice({
  message,
  title,
  tone = 'action',
  icon,
  action,
  variant = 'box',
  children,
}: NoticeProps) {
  const { tint } = useTheme().accents[tone];
  useAnnouncement(tone === 'red' ? message : undefined);
  return (
    <View
      role={tone === 'red' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.notice, styles[variant], { backgroundColor: tint }]}
    >
      <Icon name={icon ?? ICONS[tone]} size={18} tone={tone} />
      <View style={styles.content}>
        <View style={styles.words}>
          {title ? (
            <Text variant="caption" weight="bold" tone={tone}>
              {title}
            </Text>
          ) : null}
          <Text
            variant="caption"
            weight={title ? 'regular' : 'medium'}
            tone={title ? 'primary' : tone}
          >
            {message}
          </Text>
          {children}
        </View>
        {action && <TextLink {...action} style={styles.action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: space.xs, minHeight: TOUCH_TARGET, paddingVertical: 13 },
  box: { paddingHorizontal: space.sm, borderRadius: corners.control },
  banner: { paddingHorizontal: PAGE_INSET },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    rowGap: space.xs,
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 180, gap: 2 },
  action: { marginVertical: -13 },
});
