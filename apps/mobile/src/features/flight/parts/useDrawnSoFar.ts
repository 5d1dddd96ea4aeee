import { useEffect, useState } from 'react';

import { useIsAfterFirstPaint } from '@/ui/AfterFirstPaint';

/**
 * An opening editor draws its first row of hours, a frame later the others, and what is below the
 * fold when there is time. A save needs all of it at once, to scroll to an error.
 */
export function useDrawnSoFar(submitted: boolean): 'firstRow' | 'hours' | 'all' {
  const hadTime = useIsAfterFirstPaint();
  const [hadFrame, setHadFrame] = useState(false);
  useEffect(() => {
    const frame = requestAnimationFrame(() => setHadFrame(true));
    return () => cancelAnimationFrame(frame);
  }, []);

  if (hadTime || submitted) return 'all';
  return hadFrame ? 'hours' : 'firstRow';
}
