import type { Shortfall } from '@rotorbook/domain';

import { Pill } from '@/components/ui/Pill';
import { StatusBadge } from '@/components/ui/StatusBadge';

type RosterBadgeProps = { status: Shortfall['status']; label: string };

export function RosterBadge({ status, label }: RosterBadgeProps) {
  if (status === 'unconfirmed') return <Pill icon="cloud-offline-outline" label={label} />;
  if (status === 'behind') return <Pill icon="trending-down" label={label} />;
  return <StatusBadge status={status} label={label} />;
}
