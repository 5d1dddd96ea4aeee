import { type ReactNode, Suspense } from 'react';

import { CrashBoundary } from '@/shell/CrashBoundary';

import styles from './Chart.module.css';

type Key = { label: string; color: string; line?: 'solid' | 'dashed' };

type Props = { legend: readonly Key[]; children: ReactNode };

/** Holds a plot's place, and shows its legend, while the chart library loads. */
export function Chart({ legend, children }: Props) {
  return (
    <CrashBoundary>
      <figure className={styles.chart}>
        <div className={styles.plot}>
          <Suspense
            fallback={<div role="status" aria-label="Loading" className={styles.waiting} />}
          >
            {children}
          </Suspense>
        </div>
        <figcaption className={styles.legend}>
          {legend.map(({ label, color, line }) => (
            <span key={label}>
              <i data-line={line} style={{ color }} />
              {label}
            </span>
          ))}
        </figcaption>
      </figure>
    </CrashBoundary>
  );
}
