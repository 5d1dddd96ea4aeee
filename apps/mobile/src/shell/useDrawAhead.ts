import { startTransition, useEffect, useState } from 'react';

import { useLogbook } from '@/store/logbookStore';

/** True once the whole logbook has been on screen for this long. A tap interrupts what it starts. */
export function useDrawAhead(afterMs: number): boolean {
  const complete = useLogbook((logbook) => logbook.complete);
  const [ready, setReady] = useState(false);

  useEffect(() => {
    if (!complete) return;
    const timer = setTimeout(() => startTransition(() => setReady(true)), afterMs);
    return () => clearTimeout(timer);
  }, [complete, afterMs]);

  return ready;
}
