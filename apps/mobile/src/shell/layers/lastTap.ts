import type { GestureResponderEvent } from 'react-native';
import { create } from 'zustand';

const DOUBLE_TAP_MS = 300;
// A screen that changes later than this was not changed by the tap.
const ANSWERED_WITHIN_MS = 1500;

type Tap = { x: number; y: number; at: number };

let lastTap: Tap | undefined;
let lowering: ReturnType<typeof setTimeout> | undefined;

export const useShieldedTap = create<{ tap: Tap | null }>(() => ({ tap: null }));

/** Hears each touch on its way down to a control, and takes none. */
export function noteTap({ nativeEvent }: GestureResponderEvent): boolean {
  lastTap = { x: nativeEvent.pageX, y: nativeEvent.pageY, at: Date.now() };
  return false;
}

/** For when a screen or a dialog has come or gone, and something else lies under the finger. */
export function shieldLastTap(): void {
  if (!lastTap || Date.now() - lastTap.at > ANSWERED_WITHIN_MS) return;
  useShieldedTap.setState({ tap: lastTap });
  clearTimeout(lowering);
  lowering = setTimeout(() => useShieldedTap.setState({ tap: null }), DOUBLE_TAP_MS);
}
