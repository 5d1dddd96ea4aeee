import type { PeriodProgress, Status } from '@rotorbook/domain';

import { Meter } from '@/ui/Meter';

type PeriodMeterProps = { label: string; progress: PeriodProgress; status?: Status };

/** A period's hours, with a mark where an even pace would be while there is still time to fly. */
export function PeriodMeter({ label, progress, status }: PeriodMeterProps) {
  const { percent, pacePercent, remainingTenths } = progress;
  const hasPace = remainingTenths > 0 && pacePercent < 100;
  return (
    <Meter
      label={label}
      percent={percent}
      pacePercent={hasPace ? pacePercent : undefined}
      status={status}
    />
  );
}
