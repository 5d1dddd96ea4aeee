import { useEffect, useRef, type RefObject } from 'react';

import type { PaneKind } from './paneRouter';

/** Moves the keyboard's focus into a task as it opens, and back to where it was as it closes. */
export function usePaneFocus(pane: RefObject<unknown>, onTop: boolean, kind: PaneKind): void {
  const lastFocused = useRef<EventTarget | null>(null);

  useEffect(() => {
    const element = pane.current;
    if (!(element instanceof HTMLElement)) return;
    if (onTop && !element.contains(document.activeElement))
      enter(element, lastFocused.current, kind);
    const remember = ({ target }: FocusEvent) => {
      lastFocused.current = target;
    };
    element.addEventListener('focusin', remember);
    return () => element.removeEventListener('focusin', remember);
  }, [pane, onTop, kind]);
}

function enter(pane: HTMLElement, last: EventTarget | null, kind: PaneKind): void {
  if (last instanceof HTMLElement && last.isConnected) return last.focus({ preventScroll: true });
  if (kind === 'tabs') return;
  pane.tabIndex = -1;
  pane.focus({ preventScroll: true });
}
