import type { Shortfall } from '@rotorbook/domain';

import { useTheme } from '@/theme';
import { Pill } from '@/ui/Pill';
import { StatusBadge } from '@/ui/StatusBadge';

const ICONS = { unconfirmed: 'cloud-offline-outline', behind: 'trending-down' } as const;

type RosterBadgeProps = { status: Shortfall['status']; label: string };

export function RosterBadge({ status, label }: RosterBadgeProps) {
  const { accents } = useTheme();
  return status === 'unconfirmed' || status === 'behind' ? (
    <Pill icon={ICONS[status]} label={label} swatch={accents.grey} />
  ) : (
    <StatusBadge status={status} label={label} />
  );
}
