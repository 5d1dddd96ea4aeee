import { type ReactNode, useId } from 'react';

import styles from './Card.module.css';

type Props = { title: string; note?: string; actions?: ReactNode; children: ReactNode };

export function Card({ title, note, actions, children }: Props) {
  const titleId = useId();
  return (
    <section className={styles.card} aria-labelledby={titleId}>
      <div className={styles.head}>
        <div>
          <h2 id={titleId}>{title}</h2>
          {note && <p className="caption">{note}</p>}
        </div>
        {actions && <div className={`${styles.actions} screen-only`}>{actions}</div>}
      </div>
      {children}
    </section>
  );
}
