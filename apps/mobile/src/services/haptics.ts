import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';

export type Haptic = 'select' | 'success' | 'warning' | 'error';

const OUTCOMES = {
  success: NotificationFeedbackType.Success,
  warning: NotificationFeedbackType.Warning,
  error: NotificationFeedbackType.Error,
};

export function haptic(kind: Haptic): void {
  const played = kind === 'select' ? selectionAsync() : notificationAsync(OUTCOMES[kind]);
  // A tablet with no motor refuses, which changes nothing for the user.
  played.catch(() => undefined);
}
