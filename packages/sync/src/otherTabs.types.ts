/** Other running copies of the app that share this one's storage. */
export type OtherTabs = {
  /** Runs `work` while no other tab runs its own. */
  alone: <Result>(work: () => Promise<Result>) => Promise<Result>;
  /** Tells the others that storage has changed. */
  announce: () => void;
  /** Returns the way to stop listening. */
  listen: (onAnnounce: () => void) => () => void;
};
