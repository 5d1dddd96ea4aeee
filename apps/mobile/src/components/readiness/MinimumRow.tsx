import {
  formatDay,
  formatPace,
  formatProgress,
  ruleShortName,
  STATUS_LABELS,
  type AssessedRule,
} from '@rotorbook/domain';
import { StyleSheet } from 'react-native';

import { Row } from '@/components/ui/Row';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { corners, space, TOUCH_TARGET } from '@/theme';

import { PeriodMeter } from './PeriodMeter';
import { StatusLine } from './StatusLine';
import { useOpenRule } from './useOpenRule';

type MinimumRowProps = { item: AssessedRule };

export function MinimumRow({ item }: MinimumRowProps) {
  const openRule = useOpenRule();
  const { rule, title, status, standing, period, missedPeriod } = item;
  const isOpen = period !== null && standing !== 'met';
  const statusWord = standing === 'unmet' ? STATUS_LABELS[status] : item.badge;
  const missed = missedPeriod && `Ended ${formatDay(missedPeriod.end, missedPeriod.end)}`;
  const spoken = [
    `${title}: ${statusWord}`,
    missedPeriod && `${missed}: ${formatProgress(missedPeriod)}`,
    period && formatProgress(period),
    isOpen && formatPace(period),
  ];

  return (
    <Tappable
      aria-label={spoken.filter(Boolean).join('. ')}
      onPress={() => openRule(rule.id)}
      style={styles.row}
    >
      <Row justify="space-between" wrap style={styles.line}>
        <Text weight="bold">{ruleShortName({ ...rule, name: title })}</Text>
        <StatusLine status={status} label={statusWord} />
      </Row>
      {missedPeriod && (
        <>
          <PeriodMeter label={`${title}, missed period`} progress={missedPeriod} status="red" />
          <Row justify="space-between" wrap style={styles.line}>
            <Text variant="caption" tone="red" tabular>
              {formatProgress(missedPeriod)}
            </Text>
            <Text variant="caption" tone="red">
              {missed}
            </Text>
          </Row>
        </>
      )}
      {period && (
        <>
          <PeriodMeter label={title} progress={period} status={missedPeriod ? undefined : status} />
          <Row justify="space-between" wrap style={styles.line}>
            <Text variant="caption" tone="secondary" tabular>
              {formatProgress(period)}
            </Text>
            <Text variant="caption" tone="secondary" tabular>
              {isOpen && formatPace(period)}
            </Text>
          </Row>
        </>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    justifyContent: 'center',
    gap: space.xxs,
    minHeight: TOUCH_TARGET,
    marginHorizontal: -space.xs,
    marginVertical: -space.xxs,
    paddingHorizontal: space.xs,
    paddingVertical: space.xxs,
    borderRadius: corners.control,
  },
  line: { rowGap: 0 },
});
