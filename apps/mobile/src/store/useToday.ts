import type { Day } from '@rotorbook/domain';
import { useSyncExternalStore } from 'react';

import { deviceDay } from '@/services/clock';
import { onForeground } from '@/services/foreground';

const MINUTE_MS = 60_000;

const listeners = new Set<() => void>();
// Kept between looks at the clock, since asking the system for its zone is too slow for a render.
let today: Day | undefined;
let stopWatching: (() => void) | undefined;

// Looking on every minute finds midnight, and also a new zone or a laptop that slept through it.
function watchClock(): () => void {
  let timer: ReturnType<typeof setTimeout>;
  const look = () => {
    clearTimeout(timer);
    timer = setTimeout(look, MINUTE_MS - (Date.now() % MINUTE_MS));
    today = deviceDay(new Date());
    listeners.forEach((listener) => listener());
  };
  look();
  const stopListening = onForeground(look);
  return () => {
    clearTimeout(timer);
    stopListening();
    today = undefined;
  };
}

function subscribe(listener: () => void): () => void {
  if (listeners.size === 0) stopWatching = watchClock();
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) stopWatching?.();
  };
}

const readToday = () => today ?? deviceDay(new Date());

/** The device's own day. It turns at midnight and on return to the foreground. */
export function useToday(): Day {
  return useSyncExternalStore(subscribe, readToday);
}
