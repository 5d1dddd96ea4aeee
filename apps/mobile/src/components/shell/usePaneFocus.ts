import { useLayoutEffect, type RefObject } from 'react';
import { Keyboard, type View } from 'react-native';

import type { PaneKind } from './paneRouter';

/** Puts the keyboard away when a screen stops being the top one. */
export const usePaneFocus: (
  pane: RefObject<View | null>,
  onTop: boolean,
  kind: PaneKind,
) => void = (_, onTop) => {
  useLayoutEffect(() => (onTop ? () => Keyboard.dismiss() : undefined), [onTop]);
};
