import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/**
 * Props for a view whose words TalkBack and browsers read as they change. Android would otherwise
 * flatten the view, and move the words out of it.
 */
export const LIVE_REGION = { 'aria-live': 'polite', collapsable: false } as const;

/** Has VoiceOver read a message as it appears: iOS has no live regions. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
