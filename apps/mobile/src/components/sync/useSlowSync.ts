import { useEffect, useState } from 'react';

import { useSyncState } from '@/store/syncStore';

const NOTICEABLE_MS = 2000;

/** True once a sync has run long enough to be worth a word. Routine ones pass unseen. */
export function useSlowSync(): boolean {
  const running = useSyncState((state) => state.running);
  const [slow, setSlow] = useState(false);

  useEffect(() => {
    if (!running) return;
    const timer = setTimeout(() => setSlow(true), NOTICEABLE_MS);
    return () => {
      clearTimeout(timer);
      setSlow(false);
    };
  }, [running]);

  return running && slow;
}
