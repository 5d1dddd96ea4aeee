import type { ReactNode } from 'react';

import styles from './Hero.module.css';
import { RotorDisc } from './RotorDisc';

type HeroFigure = { value: string; unit?: string; label: string };

type Props = {
  label: string;
  eyebrow?: string;
  figures: readonly HeroFigure[];
  children?: ReactNode;
};

export function Hero({ label, eyebrow, figures, children }: Props) {
  return (
    <section aria-label={label} className={styles.hero}>
      <RotorDisc className={styles.disc} />
      {eyebrow && (
        <p className={styles.eyebrow}>
          <span>{eyebrow}</span>
        </p>
      )}
      {children && <div className={styles.lead}>{children}</div>}
      {figures.map((figure) => (
        <p key={figure.label} className={styles.figure}>
          <span>
            <strong>{figure.value}</strong> {figure.unit}
          </span>{' '}
          <small>{figure.label}</small>
        </p>
      ))}
    </section>
  );
}
