import { createContext, useContext, useDeferredValue, useEffect, useState } from 'react';

import { useLogbook, type LogbookView } from '@/store/logbookStore';

/** Long enough for an editor to close and the saved flight to show. */
const QUIET_MS = 1000;

export const TabShowingContext = createContext(true);

/**
 * The logbook for a tab that sums up a whole career. A change is drawn at low priority and, while
 * the tab is behind another, not until changes have paused, so that a save never waits for it.
 */
export function useTabLogbook(): LogbookView {
  const showing = useContext(TabShowingContext);
  const latest = useLogbook();
  const [taken, setTaken] = useState(latest);
  if (showing && taken !== latest) setTaken(latest);

  useEffect(() => {
    if (taken === latest) return;
    const timer = setTimeout(() => setTaken(latest), QUIET_MS);
    return () => clearTimeout(timer);
  }, [taken, latest]);

  return useDeferredValue(taken);
}
