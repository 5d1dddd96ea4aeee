import type { ReactNode } from 'react';

import styles from './Hero.module.css';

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

type RotorDiscProps = { className?: string };

function RotorDisc({ className }: RotorDiscProps) {
  return (
    <svg aria-hidden className={className} viewBox="-100 -100 200 200">
      <g fill="none" stroke="currentColor" strokeLinecap="round" transform="rotate(20)">
        <circle r="98" strokeWidth="1.5" />
        <circle r="68" strokeWidth="2" strokeDasharray="0 8" />
        <circle r="11" strokeWidth="5" />
        <path d="M25 0H89M-25 0H-89M0 25V89M0 -25V-89" strokeWidth="11" />
      </g>
    </svg>
  );
}
