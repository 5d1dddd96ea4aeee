import { useIsFocused, usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

let holdBack: ((event: PopStateEvent) => void) | undefined;

// A window calls its listeners in the order that they came, and this must precede the router's.
window.addEventListener('popstate', (event) => holdBack?.(event));

/**
 * While `guarded`, a reload gets the browser's own question, and Back is undone and reported. The
 * router would answer Back by resetting its state, which no screen can hold up.
 */
export function useBrowserLeave(guarded: boolean, onBack: () => void): void {
  const focused = useIsFocused();
  const pathname = usePathname();
  const back = useEffectEvent(onBack);

  useEffect(() => {
    if (!guarded) return;
    const askFirst = (event: Event) => event.preventDefault();
    window.addEventListener('beforeunload', askFirst);
    return () => window.removeEventListener('beforeunload', askFirst);
  }, [guarded]);

  useEffect(() => {
    if (guarded && focused) return stayAt(pathname, () => back());
  }, [guarded, focused, pathname]);
}

function stayAt(pathname: string, onBack: () => void): () => void {
  let returning = false;
  holdBack = (event) => {
    const leaving = !window.location.pathname.endsWith(pathname);
    if (leaving || returning) event.stopImmediatePropagation();
    returning = leaving;
    if (!leaving) return;
    window.history.forward();
    onBack();
  };
  return () => {
    holdBack = undefined;
  };
}
