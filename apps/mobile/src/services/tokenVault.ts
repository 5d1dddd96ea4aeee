import * as SecureStore from 'expo-secure-store';

const KEY = 'rotorbook.token';

// Readable when the app is opened behind the lock screen, and left out of backups.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export type TokenVault = {
  read(): Promise<string | null>;
  write(token: string): Promise<void>;
  clear(): Promise<void>;
  /** Hears another browser tab sign in or out. Returns the way to stop listening. */
  onChangeElsewhere(listener: () => void): () => void;
};

export const tokenVault: TokenVault = {
  read: () => SecureStore.getItemAsync(KEY, options),
  write: (token: string) => SecureStore.setItemAsync(KEY, token, options),
  clear: () => SecureStore.deleteItemAsync(KEY, options),
  onChangeElsewhere: () => () => undefined,
};
