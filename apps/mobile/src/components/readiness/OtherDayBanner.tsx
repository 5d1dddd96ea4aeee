import { formatDay, formatWeekday, type Day } from '@rotorbook/domain';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { TextLink } from '@/components/ui/TextLink';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useToday } from '@/hooks/useToday';
import { corners, PAGE_INSET, space, themed } from '@/theme';

type OtherDayBannerProps = { day: Day; onLeave: () => void; variant?: 'banner' | 'box' };

export function OtherDayBanner({ day, onLeave, variant = 'banner' }: OtherDayBannerProps) {
  const styles = useStyles();
  const isAhead = day > useToday();
  const title = `Not today: ${formatWeekday(day)} ${formatDay(day)}`;
  useAnnouncement(title);
  return (
    <Row role="status" wrap style={[styles.notice, styles[variant]]}>
      <Icon name="calendar" tone="onAction" />
      <View style={styles.words}>
        <Text weight="bold" tone="onAction">
          {title}
        </Text>
        <Text variant="caption" tone="onAction">
          {isAhead ? 'With no more flying' : 'Today’s rules, without later flights'}
        </Text>
      </View>
      <TextLink label="Back to today" tone="onAction" onPress={onLeave} style={styles.link} />
    </Row>
  );
}

const useStyles = themed(({ colors }) => ({
  notice: {
    paddingHorizontal: PAGE_INSET,
    paddingVertical: space.sm,
    backgroundColor: colors.actionFill,
  },
  banner: {},
  box: { borderRadius: corners.card },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 150 },
  link: { outlineColor: colors.onAction },
}));
