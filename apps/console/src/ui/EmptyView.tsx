import type { ReactNode } from 'react';

import styles from './EmptyView.module.css';
import { Icon } from './Icon';

type Props = { icon: string; title: string; line: string; action?: ReactNode };

/** Stands where there is nothing to show: what is missing, and what to do next. */
export function EmptyView({ icon, title, line, action }: Props) {
  return (
    <div className={styles.placard}>
      <span className={styles.disc}>
        <Icon icon={icon} />
      </span>
      <h2>{title}</h2>
      <p>{line}</p>
      {action && <div className={`${styles.action} screen-only`}>{action}</div>}
    </div>
  );
}
