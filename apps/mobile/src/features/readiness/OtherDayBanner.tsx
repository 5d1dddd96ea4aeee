import { formatDay, formatWeekday, type Day } from '@rotorbook/domain';
import { useWindowDimensions } from 'react-native';

import { useToday } from '@/store/useToday';
import { corners, PAGE_INSET, space, themed } from '@/theme';
import { Column } from '@/ui/Column';
import { Icon } from '@/ui/Icon';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';
import { TextLink } from '@/ui/TextLink';
import { useAnnouncement } from '@/ui/useAnnouncement';

import { showToday } from './useOtherDay';

// With less room than this, the link drops under the words.
const LEAST_WORDS_WIDTH = 180;

type OtherDayBannerProps = { day: Day; variant?: 'banner' | 'box' };

export function OtherDayBanner({ day, variant = 'banner' }: OtherDayBannerProps) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const isAhead = day > useToday();
  const title = `Not today: ${formatWeekday(day)} ${formatDay(day)}`;
  useAnnouncement(title);
  return (
    <Row role="status" wrap style={[styles.notice, styles[variant]]}>
      <Row style={[styles.words, { flexBasis: LEAST_WORDS_WIDTH * fontScale }]}>
        <Icon name="calendar" tone="onAction" />
        <Column gap="none" grow>
          <Text weight="bold" tone="onAction">
            {title}
          </Text>
          <Text variant="caption" tone="onAction">
            {isAhead ? 'With no more flying' : 'Today’s requirements, without later flights'}
          </Text>
        </Column>
      </Row>
      <TextLink label="Back to today" tone="onAction" onPress={showToday} style={styles.link} />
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
  words: { flexGrow: 1, flexShrink: 1 },
  link: { outlineColor: colors.onAction },
}));
