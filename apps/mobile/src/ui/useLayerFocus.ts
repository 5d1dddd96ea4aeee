import { useEffect, useLayoutEffect, useRef, type RefObject } from 'react';
import { AccessibilityInfo, Keyboard, type View } from 'react-native';

/** Where a browser's focus goes the first time that a layer is on top. */
export type FirstFocus = 'nowhere' | 'layer' | 'layerIfLost' | 'button';

/**
 * Gives the ref for a screen or a dialog. The focus moves in when it comes on top, and the
 * keyboard is put away when it no longer is.
 */
export const useLayerFocus: (onTop: boolean, first: FirstFocus) => RefObject<View | null> = (
  onTop,
) => {
  const layer = useRef<View>(null);
  useLayoutEffect(() => (onTop ? () => Keyboard.dismiss() : undefined), [onTop]);
  useEffect(() => {
    if (onTop && layer.current) AccessibilityInfo.sendAccessibilityEvent(layer.current, 'focus');
  }, [onTop]);
  return layer;
};
