import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

// Nothing moves until the system has said that it may.
export const useReducedMotion = create<boolean>(() => true);

/** Keeps `useReducedMotion` in step with the system's setting. Returns the way to stop. */
export function watchReducedMotion(): () => void {
  const update = (reduced: boolean) => useReducedMotion.setState(reduced);
  void AccessibilityInfo.isReduceMotionEnabled().then(update);
  const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', update);
  return () => subscription.remove();
}
