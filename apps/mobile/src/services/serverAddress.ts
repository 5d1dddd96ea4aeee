import { Platform } from 'react-native';

/**
 * The address that calls start with. A release on the web calls the server that it was loaded
 * from. A release on a phone sends its token and logbook over HTTPS or not at all.
 */
export function serverAddress(setting: string | undefined, release: boolean): string {
  const address = (setting ?? '').replace(/\/$/, '');
  if (!release) return address;
  if (Platform.OS === 'web') return '';
  if (address.startsWith('https://')) return address;
  throw new Error('A release build needs EXPO_PUBLIC_API_URL set to an https:// address.');
}
