import { StackRouter } from 'expo-router';

export const TABS_ROUTE = '(tabs)';

export type PaneKind = 'tabs' | 'stack';

// An action does not say which screen sent it, so the panes report where the user is.
let paneInUse: PaneKind = 'stack';

export function notePaneInUse(pane: PaneKind): void {
  paneInUse = pane;
}

type Screen = { name: string; params?: object };

function isSameScreen(a: Screen, b: Screen | undefined): boolean {
  return a.name === b?.name && JSON.stringify(a.params) === JSON.stringify(b.params);
}

/**
 * A stack with one set of tabs at its foot. A screen opened from the tabs takes the place of those
 * beside them, as a detail does beside its list. A screen opened from a screen goes on top of it.
 */
export const paneRouter: typeof StackRouter = (options) => {
  const stack = StackRouter(options);
  return {
    ...stack,
    getStateForAction(state, action, config) {
      if (action.type !== 'PUSH' && action.type !== 'NAVIGATE' && action.type !== 'REPLACE') {
        return stack.getStateForAction(state, action, config);
      }
      // A double tap can reach a button twice before its screen covers it.
      if (action.type === 'PUSH' && isSameScreen(action.payload, state.routes.at(-1))) return state;
      const tabsAlone = { ...state, index: 0, routes: state.routes.slice(0, 1) };
      if (action.payload.name === TABS_ROUTE) {
        return stack.getStateForAction(tabsAlone, { ...action, type: 'NAVIGATE' }, config);
      }
      const fromTabs = paneInUse === 'tabs' && action.type !== 'REPLACE';
      return stack.getStateForAction(fromTabs ? tabsAlone : state, action, config);
    },
  };
};
