import * as SecureStore from 'expo-secure-store';

const KEY = 'rotorbook.token';

// Readable when the app is opened behind the lock screen, and left out of backups.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenVault = {
  read: () => SecureStore.getItemAsync(KEY, options),
  write: (token: string) => SecureStore.setItemAsync(KEY, token, options),
  clear: () => SecureStore.deleteItemAsync(KEY, options),
};
