import { useEffect } from 'react';
import { Platform } from 'react-native';

/** Names the browser's tab and its history entry after the focused screen. */
export function usePageTitle(title: string, focused = true): void {
  useEffect(() => {
    if (focused && Platform.OS === 'web') document.title = `${title} · Rotorbook`;
  }, [focused, title]);
}
