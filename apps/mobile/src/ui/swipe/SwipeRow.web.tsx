import { useRef, useState, type CSSProperties, type FocusEvent, type PointerEvent } from 'react';

import { useReducedMotion } from '../useReducedMotion';
import { focusNextRow } from './rowKeys';
import { SWIPE_ACTION_WIDTH, SwipeActions } from './SwipeActions';
import type { SwipeRowProps } from './swipeRow.types';

const DRAG_FROM = 10;

type Shift = { itemId: string; by: number; dragging: boolean };

/**
 * The browser's pointer events do the swipe, which keeps the gesture and animation libraries out
 * of the web build. Tab reaches the actions from the row.
 */
export function SwipeRow({ itemId, actions, children }: SwipeRowProps) {
  const still = useReducedMotion();
  const grip = useRef<{ x: number; by: number } | null>(null);
  // Null until the row is swiped or focused, so that a row at rest draws no actions.
  const [shift, setShift] = useState<Shift | null>(null);
  if (shift && shift.itemId !== itemId) setShift(null);

  const width = actions.length * SWIPE_ACTION_WIDTH;
  const by = shift?.by ?? 0;
  const rest = (at: number) => setShift({ itemId, by: at, dragging: false });

  const grab = ({ clientX }: PointerEvent) => {
    grip.current = { x: clientX, by };
  };

  const drag = (event: PointerEvent) => {
    if (!grip.current || event.buttons === 0) return;
    const moved = grip.current.x - event.clientX;
    if (!shift?.dragging && Math.abs(moved) < DRAG_FROM) return;
    // The click that ends a captured drag lands here, and so does not press the row.
    event.currentTarget.setPointerCapture(event.pointerId);
    setShift({ itemId, by: Math.min(width, Math.max(0, grip.current.by + moved)), dragging: true });
  };

  const release = () => {
    grip.current = null;
    if (shift?.dragging) rest(by > width / 2 ? width : 0);
  };

  const leave = ({ currentTarget, relatedTarget }: FocusEvent) => {
    if (!currentTarget.contains(relatedTarget)) setShift(null);
  };

  const transition = still || !shift || shift.dragging ? 'none' : 'transform 180ms ease-out';
  return (
    <div
      data-row
      onPointerDown={grab}
      onPointerMove={drag}
      onPointerUp={release}
      onPointerCancel={release}
      onBlur={leave}
      onKeyDown={focusNextRow}
      style={{ ...styles.row, transition, transform: `translateX(${-by}px)` }}
    >
      <div onFocus={({ target }) => target.matches(':focus-visible') && rest(0)}>{children}</div>
      {by > 0 && <div onClick={() => rest(0)} style={styles.cover} />}
      {shift && (
        <div
          onFocus={() => rest(width)}
          style={{
            ...styles.actions,
            transition,
            transform: `translateX(${by}px)`,
            opacity: by > 0 ? 1 : 0,
          }}
        >
          <SwipeActions actions={actions} onChosen={() => rest(0)} />
        </div>
      )}
    </div>
  );
}

const styles = {
  row: { position: 'relative', touchAction: 'pan-y pinch-zoom' },
  cover: { position: 'absolute', inset: 0 },
  actions: { position: 'absolute', inset: '0 0 0 auto', zIndex: -1, display: 'flex' },
} satisfies Record<string, CSSProperties>;
