import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

/** Calls back when Escape is pressed on the focused screen and nothing on it has a use for it. */
export function useEscapeKey(onEscape: () => void): void {
  const focused = useIsFocused();
  const escape = useEffectEvent(onEscape);

  useEffect(() => {
    if (!focused) return;
    // Sheets close on the key's release, so acting on its press would close the one that this
    // opens. A release alone is no sign either: the browser's calendar takes only the press.
    let pressed = false;
    const press = ({ key, target }: KeyboardEvent) => {
      pressed = key === 'Escape' && !takesEscape(target);
    };
    const release = ({ key }: KeyboardEvent) => {
      if (pressed && key === 'Escape') escape();
      pressed = false;
    };
    const listening = new AbortController();
    const { signal } = listening;
    window.addEventListener('keydown', press, { signal, capture: true });
    window.addEventListener('keyup', release, { signal });
    return () => listening.abort();
  }, [focused]);
}

function takesEscape(target: EventTarget | null): boolean {
  const takers = '[aria-modal], [role="searchbox"]:not(:placeholder-shown)';
  return target instanceof Element && target.closest(takers) !== null;
}
