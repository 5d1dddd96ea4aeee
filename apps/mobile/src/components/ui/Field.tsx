import type { ReactNode } from 'react';

import { Column } from './Column';
import { FieldError } from './FieldError';
import { Text } from './Text';

export type FieldWords = { label: string; hint?: string; error?: string };

type FieldProps = FieldWords & { children: ReactNode; errorId?: string };

/** A label over any control, with its error, or else its hint, under it. */
export function Field({ label, hint, error, errorId, children }: FieldProps) {
  return (
    <Column gap="xxs">
      <Text variant="caption" tone="secondary">
        {label}
      </Text>
      {children}
      <FieldError id={errorId} message={error} />
      {hint && !error ? (
        <Text variant="caption" tone="secondary">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}
