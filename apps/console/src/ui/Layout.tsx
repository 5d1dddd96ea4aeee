import type { ReactNode } from 'react';

import styles from './Layout.module.css';

type Props = {
  /**
   * `stack` is one column. `row` wraps, and `controls` is a row that is not printed. `aside` sets
   * a narrow second child beside the first where there is room.
   */
  as: 'stack' | 'row' | 'controls' | 'aside';
  children: ReactNode;
};

export function Layout({ as, children }: Props) {
  return <div className={styles[as]}>{children}</div>;
}
