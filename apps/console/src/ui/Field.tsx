import { type ReactNode, useId } from 'react';

import styles from './Field.module.css';

type ControlProps = {
  id: string;
  className?: string;
  'aria-invalid': boolean;
  'aria-describedby'?: string;
};

type Props = {
  label: string;
  hint?: string;
  error?: string;
  /** Draws the input, select or text area with the props that tie it to its label and message. */
  children: (control: ControlProps) => ReactNode;
};

export function Field({ label, hint, error, children }: Props) {
  const id = useId();
  const messageId = error || hint ? `${id}-message` : undefined;
  return (
    <div className={styles.field}>
      <label htmlFor={id}>{label}</label>
      {children({
        id,
        className: styles.control,
        'aria-invalid': Boolean(error),
        'aria-describedby': messageId,
      })}
      {error ? (
        <p id={messageId} role="alert" className={styles.error}>
          {error}
        </p>
      ) : (
        hint && (
          <p id={messageId} className="caption">
            {hint}
          </p>
        )
      )}
    </div>
  );
}
