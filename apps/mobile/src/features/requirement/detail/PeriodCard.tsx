import {
  formatHours,
  formatPace,
  formatProgress,
  formatRange,
  withAdjustment,
  withoutAdjustment,
  type Adjustment,
  type PeriodProgress,
  type Requirement,
  type Status,
} from '@rotorbook/domain';
import { useState } from 'react';

import { PeriodMeter } from '@/features/readiness';
import { toastFailure } from '@/store/toastStore';
import { Caption } from '@/ui/Caption';
import { Card } from '@/ui/Card';
import { Chip } from '@/ui/Chip';
import { ChipGroup } from '@/ui/ChipGroup';
import { Column } from '@/ui/Column';
import { Notice } from '@/ui/Notice';
import { Text } from '@/ui/Text';

import { changeRequirement } from '../requirementActions';
import { AdjustmentSheet } from './AdjustmentSheet';

/** Each of these asks nothing more of the period. */
const EXCUSES = ['Waived', 'Made up', 'Not all logged here'];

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
  const [prorating, setProrating] = useState(false);
  const title = TITLES[variant];
  const { start, remainingTenths, adjustedFor } = progress;
  const fellShort = variant !== 'open' && remainingTenths > 0;

  const adjust = (adjustment: Omit<Adjustment, 'periodStart'>) =>
    changeRequirement(
      requirement,
      withAdjustment(requirement, { ...adjustment, periodStart: start }),
      'Period adjusted',
    );
  const restore = () =>
    void changeRequirement(
      requirement,
      withoutAdjustment(requirement, start),
      'Adjustment removed',
    ).catch(toastFailure);
  const prorate = () => setProrating(true);

  return (
    <Card
      role="group"
      aria-label={title}
      title={title}
      action={
        adjustable && variant !== 'missed' ? { label: 'Adjust', onPress: prorate } : undefined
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
              {fellShort ? `${formatHours(remainingTenths)} h short` : formatPace(progress)}
            </Text>
          </>
        )}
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
          <Chip label="Prorated" onPress={prorate} />
          {EXCUSES.map((reason) => (
            <Chip
              key={reason}
              label={reason}
              onPress={() => void adjust({ minTenths: 0, reason }).catch(toastFailure)}
            />
          ))}
        </ChipGroup>
      )}
      {prorating && (
        <AdjustmentSheet period={progress} onSave={adjust} onClose={() => setProrating(false)} />
      )}
    </Card>
  );
}
