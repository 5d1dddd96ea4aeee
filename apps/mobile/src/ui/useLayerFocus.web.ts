import { useEffect, useRef, type RefObject } from 'react';
import type { View } from 'react-native';

import type { FirstFocus } from './useLayerFocus';

/** A layer that comes back on top gets the focus where it had it. */
export function useLayerFocus(onTop: boolean, first: FirstFocus): RefObject<View | null> {
  const layer = useRef<View>(null);
  const lastFocused = useRef<Element | null>(null);

  useEffect(() => {
    const element = layer.current;
    if (!(element instanceof HTMLElement)) return;
    const remember = () => {
      lastFocused.current = document.activeElement;
    };
    element.addEventListener('focusin', remember);
    if (element.contains(document.activeElement)) remember();
    else if (onTop)
      elementToFocus(element, lastFocused.current, first)?.focus({ preventScroll: true });
    return () => element.removeEventListener('focusin', remember);
  }, [onTop, first]);

  return layer;
}

function elementToFocus(layer: HTMLElement, last: Element | null, first: FirstFocus) {
  if (last instanceof HTMLElement && isInView(last)) return last;
  if (first === 'nowhere') return null;
  if (first === 'layerIfLost' && document.activeElement !== document.body) return null;
  if (first === 'button') return layer.querySelector('button');
  layer.tabIndex = -1;
  return layer;
}

// A list reuses a deleted flight's row for one that is out of sight.
function isInView(element: HTMLElement): boolean {
  const { top, bottom } = element.getBoundingClientRect();
  return bottom > 0 && top < window.innerHeight;
}
