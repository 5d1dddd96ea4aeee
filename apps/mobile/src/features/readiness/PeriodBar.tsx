import { formatProgress, type PeriodProgress, type Status } from '@rotorbook/domain';

import { Column } from '@/ui/Column';
import { SpaceBetween } from '@/ui/SpaceBetween';
import { Text } from '@/ui/Text';

import { PeriodMeter } from './PeriodMeter';

type PeriodBarProps = { label: string; progress: PeriodProgress; status?: Status; note: string };

/** A meter over its figures. */
export function PeriodBar({ note, ...meter }: PeriodBarProps) {
  const tone = meter.status === 'red' ? 'red' : 'secondary';
  return (
    <Column gap="xxs">
      <PeriodMeter {...meter} />
      <SpaceBetween>
        <Text variant="caption" tone={tone}>
          {formatProgress(meter.progress)}
        </Text>
        <Text variant="caption" tone={tone}>
          {note}
        </Text>
      </SpaceBetween>
    </Column>
  );
}
