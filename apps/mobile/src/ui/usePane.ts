import { createContext, useContext } from 'react';
import { useWindowDimensions } from 'react-native';

import { WIDE_FROM } from '@/theme';

const TWO_COLUMNS_FROM = 660;

export const PaneWidthContext = createContext<number | null>(null);

/** Whether the window has the side rail and two panes. */
export function useIsWide(): boolean {
  return useWindowDimensions().width >= WIDE_FROM;
}

/** The width that this screen has, which is less than the window's beside a rail or a screen. */
export function usePaneWidth(): number {
  const { width } = useWindowDimensions();
  return useContext(PaneWidthContext) ?? width;
}

/** Whether this screen has room for two columns of cards at the user's text size. */
export function useHasColumns(): boolean {
  const { fontScale } = useWindowDimensions();
  return usePaneWidth() >= TWO_COLUMNS_FROM * Math.max(1, fontScale);
}
