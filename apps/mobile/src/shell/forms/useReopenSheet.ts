import { useCurrentRouteInfo, useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { useDrafts } from '@/store/draftStore';

/**
 * For the part of a screen that mounts a form in a sheet. Calls `open` if such a sheet was left
 * half-typed on this screen, with the rest of the form's name: `new`, or a record's id.
 */
export function useReopenSheet(prefix: string, open: (rest: string) => void): void {
  const href = useCurrentRouteInfo()?.pathnameWithParams;
  const focused = useIsFocused();
  const name = useDrafts(
    ({ waiting }) =>
      waiting.find((draft) => draft.href === href && draft.name.startsWith(prefix))?.name,
  );
  const reopen = useEffectEvent(open);

  useEffect(() => {
    if (name && focused) reopen(name.slice(prefix.length));
  }, [name, prefix, focused]);
}
