import { describeLastSync, isSyncStale, type RosterAviator } from '@rotorbook/domain';

import { StatusPill } from './StatusPill';

type Props = { aviator: RosterAviator };

export function LastSync({ aviator }: Props) {
  const words = describeLastSync(aviator);
  return isSyncStale(aviator) ? (
    <StatusPill status="unconfirmed" label={words} />
  ) : (
    <span className="caption unbroken">{words}</span>
  );
}
