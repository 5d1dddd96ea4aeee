let hold: ((event: PopStateEvent) => void) | undefined;

/** Call it before the router starts: a window tells its listeners in the order that they came. */
export function listenForBrowserBack(): void {
  window.addEventListener('popstate', (event) => hold?.(event));
}

/**
 * Undoes each Back from `pathname` and reports it. The router would answer Back by resetting its
 * state, which no screen can hold up. Returns the way to stop.
 */
export function holdBrowserAt(pathname: string, onBack: () => void): () => void {
  let returning = false;
  hold = (event) => {
    const leaving = !window.location.pathname.endsWith(pathname);
    if (leaving || returning) event.stopImmediatePropagation();
    returning = leaving;
    if (!leaving) return;
    window.history.forward();
    onBack();
  };
  return () => {
    hold = undefined;
  };
}
