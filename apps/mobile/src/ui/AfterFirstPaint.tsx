import { createContext, useContext, useDeferredValue, type ReactNode } from 'react';

/** False in a tab that is drawn ahead and has not been opened yet. */
export const OpenedContext = createContext(true);

/** False until the top of the screen has been shown. */
export function useIsAfterFirstPaint(): boolean {
  const opened = useContext(OpenedContext);
  return useDeferredValue(true, false) && opened;
}

type AfterFirstPaintProps = { children: ReactNode };

/** For what starts below the fold, so that the top of a screen does not wait for it. */
export function AfterFirstPaint({ children }: AfterFirstPaintProps) {
  return useIsAfterFirstPaint() ? children : null;
}
