import { createContext } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsWide } from '@/ui/usePane';

const SIDEBAR_FROM = 1120;
const TAB_BAR_WIDTHS = { bar: 0, rail: 84, sidebar: 220 };

export type TabBarShape = keyof typeof TAB_BAR_WIDTHS;

/** Whether a screen is open beside the tabs. */
export const ScreenOpenContext = createContext(false);

/** The id of the record that is open beside the tabs, so that a list can mark its row. */
export const OpenIdContext = createContext<string | undefined>(undefined);

/** How the window is shared between the tab bar, the tab and an open screen. */
export function usePaneLayout() {
  const { width } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  const wide = useIsWide();
  const wideShape = width >= SIDEBAR_FROM ? 'sidebar' : 'rail';
  const shape: TabBarShape = wide ? wideShape : 'bar';
  const railWidth = TAB_BAR_WIDTHS[shape];
  const contentWidth = width - left - right - railWidth;
  return {
    wide,
    shape,
    railWidth,
    contentWidth,
    screenWidth: wide ? Math.ceil(contentWidth / 2) : contentWidth,
  };
}
