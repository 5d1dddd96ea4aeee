import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { corners, space, TOUCH_TARGET, useTheme, type Accent } from '@/theme';

import type { Action } from './action';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { TextLink } from './TextLink';
import { LIVE_REGION, useAnnouncement } from './useAnnouncement';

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
  /** Drawn as a cross. Its label is for screen readers. */
  dismiss?: Action;
  children?: ReactNode;
};

export function Notice({
  message,
  title,
  tone = 'action',
  icon,
  action,
  dismiss,
  children,
}: NoticeProps) {
  const { accents, colors } = useTheme();
  // Grey's own tint would be lost on the page.
  const tint = tone === 'grey' ? colors.hairline : accents[tone].tint;
  useAnnouncement(tone === 'red' ? message : undefined);
  return (
    <View
      role={tone === 'red' ? 'alert' : 'status'}
      {...LIVE_REGION}
      style={[styles.notice, { backgroundColor: tint }]}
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
      {dismiss && (
        <IconButton
          {...dismiss}
          icon="close"
          variant="plain"
          tone="secondary"
          style={styles.dismiss}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: space.xs,
    minHeight: TOUCH_TARGET,
    paddingVertical: 13,
    paddingHorizontal: space.sm,
    borderRadius: corners.control,
  },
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
  dismiss: { marginVertical: -13, marginRight: -space.sm },
});
