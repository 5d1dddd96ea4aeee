import { StackRouter } from 'expo-router';

/**
 * A stack that holds each route once. Opening one that is already there closes what is above it
 * and takes its place, as a second flight does beside the list, or goes back to the tabs.
 */
export const paneRouter: typeof StackRouter = (options) => {
  const stack = StackRouter(options);
  return {
    ...stack,
    getStateForAction(state, action, config) {
      if (action.type !== 'PUSH' && action.type !== 'NAVIGATE' && action.type !== 'REPLACE') {
        return stack.getStateForAction(state, action, config);
      }
      const { name, params = {} } = action.payload;
      const index = state.routes.findIndex((route) => route.name === name);
      if (index < 0) return stack.getStateForAction(state, action, config);

      const upTo = (top: number) => ({
        ...state,
        index: top,
        routes: state.routes.slice(0, top + 1),
      });
      if (index === 0)
        return stack.getStateForAction(upTo(0), { ...action, type: 'NAVIGATE' }, config);
      const alreadyOpen =
        JSON.stringify(params) === JSON.stringify(state.routes[index]?.params ?? {});
      if (alreadyOpen && action.type !== 'REPLACE') return upTo(index);
      return stack.getStateForAction(upTo(index - 1), { ...action, type: 'PUSH' }, config);
    },
  };
};
