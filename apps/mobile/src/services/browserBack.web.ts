type Hold = { pathname: string; onBack: () => void };

// The router gives each history entry an id, and keeps one that it finds.
const FIRST_ENTRY = { id: 'first' };
// Put before the first entry, from which Back would leave the app with no event to undo.
const SPARE_ENTRY = { id: 'spare' };

let hold: Hold | undefined;
let hasSpareEntry = false;
let undoing = false;
let stepsBack = 1;

const isAt = (entry: { id: string }) => window.history.state?.id === entry.id;

/** Call it before the router starts: a window tells its listeners in the order that they came. */
export function listenForBrowserBack(): void {
  if (!window.history.state || isAt(SPARE_ENTRY)) window.history.replaceState(FIRST_ENTRY, '');
  window.addEventListener('popstate', onPopState);
  // Only this tells Forward, or a jump of several entries, from Back. Older browsers lack it.
  window.navigation?.addEventListener('currententrychange', ({ from }) => {
    stepsBack = from.index - (window.navigation.currentEntry?.index ?? 0);
  });
}

function onPopState(event: PopStateEvent): void {
  if (hold && (isAt(SPARE_ENTRY) || !window.location.pathname.endsWith(hold.pathname))) {
    event.stopImmediatePropagation();
    undoing = true;
    window.history.go(stepsBack);
  } else if (undoing) {
    event.stopImmediatePropagation();
    undoing = false;
    hold?.onBack();
  } else if (isAt(SPARE_ENTRY)) {
    event.stopImmediatePropagation();
    hasSpareEntry = false;
    window.history.replaceState(FIRST_ENTRY, '');
    window.history.back();
  }
}

/**
 * Undoes each Back from `pathname` and reports it. The router would answer Back by resetting its
 * state, which no screen or sheet can prevent. Returns the way to stop.
 */
export function holdBrowserAt(pathname: string, onBack: () => void): () => void {
  if (isAt(FIRST_ENTRY) && !hasSpareEntry) {
    hasSpareEntry = true;
    window.history.replaceState(SPARE_ENTRY, '');
    window.history.pushState(FIRST_ENTRY, '');
  }
  const mine = { pathname, onBack };
  hold = mine;
  return () => {
    if (hold === mine) hold = undefined;
  };
}
