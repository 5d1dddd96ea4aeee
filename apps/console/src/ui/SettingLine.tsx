import type { ReactNode } from 'react';

import styles from './SettingLine.module.css';

type Props = { title: string; line: string; compact?: boolean; children?: ReactNode };

export function SettingLine({ title, line, compact, children }: Props) {
  return (
    <div className={styles.line} data-compact={compact}>
      <div>
        <h3>{title}</h3>
        <p className="caption">{line}</p>
      </div>
      {children}
    </div>
  );
}
