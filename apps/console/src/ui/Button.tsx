import type { ComponentProps } from 'react';

import styles from './Button.module.css';
import { Icon } from './Icon';

type Props = ComponentProps<'button'> & {
  variant?: 'primary' | 'secondary' | 'quiet' | 'danger';
  icon?: string;
  /** Shows a spinner and ignores presses, but keeps the keyboard's focus. */
  busy?: boolean;
};

export function Button({ variant = 'secondary', icon, busy, onClick, children, ...rest }: Props) {
  return (
    <button
      type="button"
      className={`${styles.button} ${styles[variant]}`}
      aria-disabled={busy || undefined}
      onClick={(event) => (busy ? event.preventDefault() : onClick?.(event))}
      {...rest}
    >
      {busy ? <span className={styles.spinner} /> : icon && <Icon icon={icon} />}
      {children}
    </button>
  );
}
