import { useDeferredValue, type ReactNode } from 'react';

type AfterFirstPaintProps = { children: ReactNode };

/** For what starts below the fold, so that the top of a screen does not wait for it. */
export function AfterFirstPaint({ children }: AfterFirstPaintProps) {
  return useDeferredValue(true, false) ? children : null;
}
