import type { Shortfall } from '@rotorbook/domain';

import { Icon } from '@/ui/Icon';

import { STATUS_ICONS } from './statusIcons';
import styles from './StatusPill.module.css';

type Props = { status: Shortfall['status']; label: string };

export function StatusPill({ status, label }: Props) {
  return (
    <span data-tone={status} className={styles.pill}>
      <Icon icon={STATUS_ICONS[status]} />
      {label}
    </span>
  );
}
