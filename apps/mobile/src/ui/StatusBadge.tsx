import { useTheme, type StatusColor } from '@/theme';

import { Pill } from './Pill';
import { STATUS_ICONS } from './statusIcons';

type StatusBadgeProps = { status: StatusColor; label: string };

export function StatusBadge({ status, label }: StatusBadgeProps) {
  return <Pill label={label} icon={STATUS_ICONS[status]} swatch={useTheme().accents[status]} />;
}
