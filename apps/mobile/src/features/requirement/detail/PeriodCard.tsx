import {
  EXCUSES,
  formatHours,
  formatPace,
  formatProgress,
  formatRange,
  formatShortage,
  formatWeekly,
  simCreditOf,
  withAdjustment,
  withoutAdjustment,
  type PeriodProgress,
  type Requirement,
  type Status,
} from '@rotorbook/domain';

import { PeriodMeter } from '@/features/readiness';
import { Caption } from '@/ui/Caption';
import { Card } from '@/ui/Card';
import { Chip } from '@/ui/Chip';
import { ChipGroup } from '@/ui/ChipGroup';
import { Column } from '@/ui/Column';
import { Notice } from '@/ui/Notice';
import { Text } from '@/ui/Text';

import { changeRequirement } from '../requirementActions';
import { AdjustmentSheet } from './AdjustmentSheet';
import { useFormSheet } from './useFormSheet';

const TITLES = { open: 'This period', missed: 'Missed period', closed: 'Last period' };

type PeriodCardProps = {
  variant: keyof typeof TITLES;
  requirement: Requirement;
  progress: PeriodProgress;
  status?: Status;
  /** Off while another day is shown, when a period may only seem to have been missed. */
  adjustable: boolean;
};

export function PeriodCard({
  variant,
  requirement,
  progress,
  status,
  adjustable,
}: PeriodCardProps) {
  const title = TITLES[variant];
  const { start, remainingTenths, creditedTenths, adjustedFor } = progress;
  const prorating = useFormSheet(`adjustment/${requirement.id}/${start}`);
  const fellShort = variant !== 'open' && remainingTenths > 0;
  const weekly = formatWeekly(progress);
  const creditCap = simCreditOf(requirement);

  const { id, adjustments } = requirement;
  const excuse = (reason: string) =>
    changeRequirement(
      withAdjustment({ id, adjustments }, { periodStart: start, minTenths: 0, reason }),
      'Period adjusted',
    );
  const restore = () =>
    changeRequirement(withoutAdjustment({ id, adjustments }, start), 'Adjustment removed');

  return (
    <Card
      role="group"
      aria-label={title}
      title={title}
      action={
        adjustable && variant !== 'missed'
          ? { label: 'Adjust', onPress: prorating.open }
          : undefined
      }
    >
      <Column gap="xs">
        <Column gap="none">
          <Caption>{formatRange(progress)}</Caption>
          <Text variant="number">{formatProgress(progress)}</Text>
        </Column>
        {progress.minTenths > 0 && (
          <>
            <PeriodMeter label={title} progress={progress} status={status} />
            <Text variant="caption" weight="semibold">
              {fellShort ? formatShortage(progress) : formatPace(progress)}
              {weekly && ` · needs ${weekly}`}
            </Text>
          </>
        )}
        <Caption>
          {creditCap > 0 &&
            `Simulator credit used: ${formatHours(creditedTenths)} of ${formatHours(creditCap)} h`}
        </Caption>
      </Column>
      {adjustedFor !== null && (
        <Notice
          tone="grey"
          message={`Adjusted: ${adjustedFor}`}
          action={adjustable ? { label: 'Remove', onPress: restore } : undefined}
        />
      )}
      {adjustable && variant === 'missed' && (
        <ChipGroup
          label="If it was settled, say how"
          hint="Otherwise it stays red until the new one is met"
        >
          <Chip label="Prorated" onPress={prorating.open} />
          {EXCUSES.map((reason) => (
            <Chip key={reason} label={reason} onPress={() => excuse(reason)} />
          ))}
        </ChipGroup>
      )}
      {prorating.props && (
        <AdjustmentSheet requirement={requirement} period={progress} {...prorating.props} />
      )}
    </Card>
  );
}
