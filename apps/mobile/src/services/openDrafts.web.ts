import type { openDrafts as onPhones } from './openDrafts';

// Every tab sees a lock, and the browser releases it when its tab is closed, reloaded or killed.
export const openDrafts: typeof onPhones = {
  hold(id) {
    let release: () => void;
    const released = new Promise<void>((resolve) => (release = resolve));
    const lock = navigator.locks.request(id, () => released);
    return () => {
      release();
      return lock;
    };
  },
  async list() {
    const { held = [], pending = [] } = await navigator.locks.query();
    return [...held, ...pending].map(({ name = '' }) => name);
  },
};
