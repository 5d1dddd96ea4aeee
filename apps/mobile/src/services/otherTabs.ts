import type { OtherTabs } from '@rotorbook/sync';

/** A phone runs one copy of the app. */
export const joinOtherTabs: (name: string) => OtherTabs = () => ({
  alone: (work) => work(),
  announce: () => undefined,
  listen: () => () => undefined,
});
