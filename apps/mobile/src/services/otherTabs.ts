import type { OtherTabs } from './otherTabs.types';

/** A phone runs one copy of the app. */
export const joinOtherTabs: (name: string) => OtherTabs = () => ({
  alone: (work) => work(),
  announce: () => undefined,
  listen: () => () => undefined,
});
