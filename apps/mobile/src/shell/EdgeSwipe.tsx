import type { ReactNode } from 'react';

export type EdgeSwipeProps = { enabled: boolean; onBack: () => void; children: ReactNode };

/** Android and the browsers have a way back of their own. */
export function EdgeSwipe({ children }: EdgeSwipeProps) {
  return children;
}
