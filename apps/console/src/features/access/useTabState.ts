import { useState } from 'react';

/** State that outlasts a reload of this tab, or a visit to the store's checkout. */
export function useTabState<Value>(name: string, initial: Value) {
  const key = `rotorbook.console.v1.${name}`;
  const [value, setValue] = useState<Value>(
    () => JSON.parse(sessionStorage.getItem(key) ?? 'null') ?? initial,
  );
  const keep = (next: Value) => {
    sessionStorage.setItem(key, JSON.stringify(next));
    setValue(next);
  };
  return [value, keep] as const;
}
