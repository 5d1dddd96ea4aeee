const KEY = 'rotorbook.token';

export const tokenVault = {
  read: async () => localStorage.getItem(KEY),
  write: async (token: string) => localStorage.setItem(KEY, token),
  clear: async () => localStorage.removeItem(KEY),
};
