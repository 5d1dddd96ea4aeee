import type { TokenVault } from './tokenVault';

const KEY = 'rotorbook.token';

export const tokenVault: TokenVault = {
  read: async () => localStorage.getItem(KEY),
  write: async (token: string) => localStorage.setItem(KEY, token),
  clear: async () => localStorage.removeItem(KEY),
  onChangeElsewhere(listener) {
    const onStorage = ({ key }: StorageEvent) => key === KEY && listener();
    window.addEventListener('storage', onStorage);
    return () => window.removeEventListener('storage', onStorage);
  },
};
