import { useEffect } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { useAccount } from '@/store/useAccount';

const PREFIX = 'rotorbook.console.v1.draft/';

const draftKeys = () => Object.keys(localStorage).filter((key) => key.startsWith(PREFIX));
const ownerOf = (key: string) => key.split('/')[1] ?? '';

/** The accounts that have left a half-typed form in this browser. */
export const draftOwners = () => draftKeys().map(ownerOf);

export function eraseDrafts(userIds: readonly string[]): void {
  for (const key of draftKeys()) if (userIds.includes(ownerOf(key))) localStorage.removeItem(key);
}

function keepChanges(key: string, values: FieldValues, untouched: FieldValues = {}): void {
  const changed = Object.entries(values).filter(
    ([field, value]) => JSON.stringify(value) !== JSON.stringify(untouched[field]),
  );
  if (changed.length === 0) localStorage.removeItem(key);
  else localStorage.setItem(key, JSON.stringify(Object.fromEntries(changed)));
}

/**
 * Keeps a form's changed fields in this browser, for this account, and puts them back when a form
 * of the same `name` next opens. Returns the way out after a save or a discard, which drops them.
 */
export function useKeptDraft<Values extends FieldValues, Output>(
  name: string,
  form: UseFormReturn<Values, unknown, Output>,
  onClose: () => void,
): () => void {
  const key = `${PREFIX}${useAccount().data?.user.id}/${name}`;

  useEffect(() => {
    const kept = localStorage.getItem(key);
    if (kept) form.setValues({ ...form.getValues(), ...JSON.parse(kept) }, { shouldDirty: true });
    return form.subscribe({
      formState: { values: true },
      callback: ({ values, defaultValues }) => keepChanges(key, values, defaultValues),
    });
  }, [form, key]);

  return () => {
    localStorage.removeItem(key);
    onClose();
  };
}
