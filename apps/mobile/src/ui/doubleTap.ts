import type { GestureResponderEvent, NativeTouchEvent } from 'react-native';

import { TOUCH_TARGET } from '@/theme';

const DOUBLE_TAP_MS = 300;

// In a browser a press is a click, and from a keyboard or a screen reader it has no place.
type Press = Partial<NativeTouchEvent & Pick<PointerEvent, 'detail' | 'pointerType'>>;

let last = { x: 0, y: 0, at: -Infinity, control: undefined as unknown };

/**
 * Whether a press is the second half of a double tap, which would otherwise open a screen twice,
 * or press whatever the first half brought under the finger. A `repeatable` control takes both.
 */
export function isSecondTap(event: GestureResponderEvent | undefined, repeatable = false): boolean {
  const { pageX: x, pageY: y, timestamp, detail, pointerType }: Press = event?.nativeEvent ?? {};
  if (!event || x === undefined || y === undefined || detail === 0) return false;

  const first = last;
  // The time of the touch itself, since a busy phone handles it late.
  last = { x, y, at: timestamp ?? event.timeStamp, control: event.currentTarget };
  if (repeatable && first.control === last.control) return false;
  // A browser counts a mouse's clicks, but Safari does not count taps.
  if (pointerType === 'mouse') return detail === 2;
  return (
    last.at - first.at < DOUBLE_TAP_MS && Math.hypot(x - first.x, y - first.y) < TOUCH_TARGET / 2
  );
}
