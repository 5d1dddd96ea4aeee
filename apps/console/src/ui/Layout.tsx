import type { ReactNode } from 'react';

import styles from './Layout.module.css';

type Props = {
  /**
   * `stack` is one column, and `window` one that is no taller than the window.
   * `row` wraps, and `controls` is a row that is not printed. `aside` sets
   * a narrow second child beside the first where there is room, and `fields` two to a line.
   */
  as: 'stack' | 'window' | 'row' | 'controls' | 'aside' | 'fields';
  children: ReactNode;
};

export function Layout({ as, children }: Props) {
  return <div className={styles[as]}>{children}</div>;
}
