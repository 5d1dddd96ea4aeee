import type { ReactNode } from 'react';

import { Caption } from './Caption';
import { Column } from './Column';
import { FieldError } from './FieldError';

export type FieldWords = { label: string; hint?: string; error?: string };

type FieldProps = FieldWords & { children: ReactNode; errorId?: string };

/** A label over any control, with its error, or else its hint, under it. */
export function Field({ label, hint, error, errorId, children }: FieldProps) {
  return (
    <Column gap="xxs">
      <Caption>{label}</Caption>
      {children}
      <FieldError id={errorId} message={error} />
      {!error && <Caption>{hint}</Caption>}
    </Column>
  );
}
