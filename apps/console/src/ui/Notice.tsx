import { alertCircleOutline, informationCircleOutline } from 'ionicons/icons';
import type { ReactNode } from 'react';

import { Icon } from './Icon';
import styles from './Notice.module.css';

type Props = { variant?: 'info' | 'failure'; action?: ReactNode; children: ReactNode };

export function Notice({ variant = 'info', action, children }: Props) {
  const failed = variant === 'failure';
  return (
    <div role={failed ? 'alert' : 'status'} className={`${styles.notice} ${styles[variant]}`}>
      <Icon icon={failed ? alertCircleOutline : informationCircleOutline} />
      <div className={styles.words}>{children}</div>
      {action && <div className="screen-only">{action}</div>}
    </div>
  );
}
