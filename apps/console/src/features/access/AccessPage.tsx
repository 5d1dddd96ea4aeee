import type { ReactNode } from 'react';

import mark from '@/theme/mark.svg';

import styles from './AccessPage.module.css';

type Props = {
  title: string;
  line?: string;
  /** Stays unseen for a moment, so that a quick start does not flash. */
  patient?: boolean;
  children: ReactNode;
};

export function AccessPage({ title, line, patient, children }: Props) {
  return (
    <main className={styles.doorway} data-patient={patient}>
      <header>
        <img src={mark} alt="" width={72} height={72} />
        <h1>{title}</h1>
        {line && <p>{line}</p>}
      </header>
      {children}
    </main>
  );
}
