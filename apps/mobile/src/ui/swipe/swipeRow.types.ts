import type { ReactNode } from 'react';

import type { Action } from '../action';

export type SwipeAction = Required<Action> & { destructive?: boolean };

export type SwipeRowProps = {
  /** A list reuses its rows. One that is given another id closes at once. */
  itemId: string;
  actions: readonly SwipeAction[];
  children: ReactNode;
};
