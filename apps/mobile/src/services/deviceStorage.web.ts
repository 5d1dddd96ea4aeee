import type { KeyValueStorage } from '@rotorbook/sync';
import { createStore, del, get, keys, set } from 'idb-keyval';

// AsyncStorage would use localStorage here, whose 5 MB hold half a long career.
const store = createStore('rotorbook', 'values');

export const deviceStorage: KeyValueStorage = {
  get: async (key) => (await get<string>(key, store)) ?? null,
  set: (key, value) => set(key, value, store),
  remove: (key) => del(key, store),
  keys: () => keys<string>(store),
};
