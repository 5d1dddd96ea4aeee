import { useSyncExternalStore } from 'react';

import type { StoredValue } from '@/services/storedValue';

export function useStored({ subscribe, get }: StoredValue): string | null {
  return useSyncExternalStore(subscribe, get);
}
