import {
  formatDay,
  formatPace,
  formatProgress,
  requirementShortName,
  STATUS_LABELS,
  type AssessedRequirement,
} from '@rotorbook/domain';
import { StyleSheet } from 'react-native';

import { corners, space, TOUCH_TARGET } from '@/theme';
import { Caption } from '@/ui/Caption';
import { Column } from '@/ui/Column';
import { Row } from '@/ui/Row';
import { SpaceBetween } from '@/ui/SpaceBetween';
import { Tappable } from '@/ui/Tappable';
import { Text } from '@/ui/Text';

import { PeriodBar } from './PeriodBar';
import { PeriodMeter } from './PeriodMeter';
import { StatusLine } from './StatusLine';
import { useOpenRequirement } from './useOpenRequirement';

type MinimumRowProps = { item: AssessedRequirement };

export function MinimumRow({ item }: MinimumRowProps) {
  const openRequirement = useOpenRequirement();
  const { requirement, title, status, standing, period, missedPeriod } = item;
  const met = standing === 'met' ? period : null;
  const unmet = met ? null : period;
  const statusWord = standing === 'unmet' ? STATUS_LABELS[status] : item.badge;
  const ended = missedPeriod ? `Ended ${formatDay(missedPeriod.end, missedPeriod.end)}` : '';
  const spoken = [
    `${title}: ${statusWord}`,
    missedPeriod && `${ended}: ${formatProgress(missedPeriod)}`,
    period && formatProgress(period),
    unmet && formatPace(unmet),
  ];

  return (
    <Tappable
      aria-label={spoken.filter(Boolean).join('. ')}
      onPress={() => openRequirement(requirement.id)}
      style={styles.row}
    >
      <SpaceBetween>
        <Text weight="bold" style={styles.name}>
          {requirementShortName({ ...requirement, name: title })}
        </Text>
        <Row wrap>
          {met && <Caption tabular>{formatProgress(met)}</Caption>}
          <StatusLine status={status} label={statusWord} />
        </Row>
      </SpaceBetween>
      <Column gap="xs">
        {met && <PeriodMeter label={title} progress={met} status={status} />}
        {missedPeriod && (
          <PeriodBar
            label={`${title}, missed period`}
            progress={missedPeriod}
            status="red"
            note={ended}
          />
        )}
        {unmet && (
          <PeriodBar
            label={title}
            progress={unmet}
            status={missedPeriod ? undefined : status}
            note={formatPace(unmet)}
          />
        )}
      </Column>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    gap: space.xxs,
    minHeight: TOUCH_TARGET,
    marginHorizontal: -space.xs,
    marginVertical: -space.xxs,
    paddingHorizontal: space.xs,
    paddingVertical: space.xxs,
    borderRadius: corners.control,
  },
  name: { flexGrow: 1 },
});
