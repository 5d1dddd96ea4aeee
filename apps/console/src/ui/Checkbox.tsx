import type { ComponentProps, ReactNode } from 'react';

import styles from './Checkbox.module.css';

type Props = ComponentProps<'input'> & { label: string; note?: string };

export function Checkbox({ label, note, ...input }: Props) {
  return (
    <label className={styles.checkbox}>
      <input type="checkbox" {...input} />
      <span>
        {label} {note && <span className="caption">{note}</span>}
      </span>
    </label>
  );
}

export function CheckboxRow({ label, children }: { label: string; children: ReactNode }) {
  return (
    <fieldset className={styles.row}>
      <legend>{label}</legend>
      {children}
    </fieldset>
  );
}
