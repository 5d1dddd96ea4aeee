import {
  formatDay,
  formatMeasured,
  formatPace,
  formatProgress,
  formatShortage,
  formatWeekly,
  requirementShortName,
  type AssessedRequirement,
  type PeriodProgress,
  type Status,
} from '@rotorbook/domain';

import { space, themed } from '@/theme';
import { Caption } from '@/ui/Caption';
import { SpaceBetween } from '@/ui/SpaceBetween';
import { Tappable } from '@/ui/Tappable';
import { Text } from '@/ui/Text';

import { PeriodMeter } from './PeriodMeter';
import { openRequirement } from './readinessRoutes';
import { StatusLine } from './StatusLine';
import { useOpenStyle } from './useOpenStyle';

type MinimumRowProps = { item: AssessedRequirement };

export function MinimumRow({ item }: MinimumRowProps) {
  const styles = useStyles();
  const { requirement, title, status, standing, period, missedPeriod } = item;
  const openStyle = useOpenStyle(requirement.id);
  const statusWord = standing === 'unmet' ? item.label : item.badge;
  const missed =
    missedPeriod &&
    `${formatShortage(missedPeriod)} on ${formatDay(missedPeriod.end, missedPeriod.end)}`;
  const pace = period && standing !== 'met' ? formatPace(period) : '';
  const footnote = [
    period && formatWeekly(period) && `Needs ${formatWeekly(period)}`,
    period?.creditedTenths && `${formatMeasured(period.creditedTenths)} sim credited`,
    requirement.issuedBy?.unitName,
  ].filter(Boolean);
  const spoken = [`${title}: ${statusWord}`, missed, period && formatProgress(period), pace];

  return (
    <Tappable
      aria-label={[...spoken.filter(Boolean), ...footnote].join('. ')}
      onPress={() => openRequirement(requirement.id)}
      style={[styles.row, openStyle]}
    >
      <SpaceBetween>
        <Text weight="semibold">{requirementShortName({ ...requirement, name: title })}</Text>
        <StatusLine status={status} label={statusWord} />
      </SpaceBetween>
      {missedPeriod && missed && (
        <Period
          label={`${title}, missed period`}
          progress={missedPeriod}
          status="red"
          note={missed}
        />
      )}
      {missedPeriod && <Caption style={styles.newPeriod}>This period</Caption>}
      {period && (
        <Period
          label={title}
          progress={period}
          status={missedPeriod ? undefined : status}
          note={pace}
        />
      )}
      <Caption style={styles.footnote}>{footnote.join(' · ')}</Caption>
    </Tappable>
  );
}

type PeriodProps = { label: string; progress: PeriodProgress; status?: Status; note: string };

function Period({ note, ...meter }: PeriodProps) {
  const tone = meter.status === 'red' ? 'red' : 'secondary';
  return (
    <>
      <PeriodMeter {...meter} />
      <SpaceBetween>
        <Text variant="caption" weight="semibold" tone={tone === 'red' ? tone : 'primary'}>
          {formatProgress(meter.progress)}
        </Text>
        <Caption tone={tone}>{note}</Caption>
      </SpaceBetween>
    </>
  );
}

const useStyles = themed(({ colors }) => ({
  row: {
    gap: 6,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderColor: colors.hairline,
    outlineOffset: -3,
  },
  newPeriod: { marginTop: space.xxs },
  footnote: { marginTop: -6 },
}));
