import { formatCount, type QueuePlace } from '@rotorbook/domain';

import { CallFailure } from '../failure';
import { CALL_DEADLINE_MS, type CallOptions, type Method, type Transport } from '../transport';

const POLL_MS = 2000;
const RETRY_MS = 5000;
const MAX_TRIES = 5;

/** Hears how many accounts are ahead in the server's queue, and null once the work has started. */
export type WaitListener = (ahead: number | null) => void;

type HeavyCallOptions = CallOptions & { onWait?: WaitListener };

export function describeWait(ahead: number): string {
  return ahead > 0 ? `Waiting in line: ${formatCount(ahead)} ahead of you` : 'Waiting in line';
}

/** Asks for the caller's place in the queue, again and again until it is stopped. */
function watchQueue(transport: Transport, onWait?: WaitListener) {
  let lastSeenAt = -Infinity;
  let watching = true;
  let timer = setTimeout(poll, POLL_MS);

  async function poll(): Promise<void> {
    const place = await transport.json<QueuePlace>('GET', '/queue').catch(() => null);
    if (!watching) return;
    if (place && place.state !== 'none') {
      lastSeenAt = Date.now();
      onWait?.(place.state === 'waiting' ? place.ahead : null);
    }
    timer = setTimeout(poll, POLL_MS);
  }

  return {
    isProgressing: () => Date.now() - lastSeenAt < CALL_DEADLINE_MS,
    stop() {
      watching = false;
      clearTimeout(timer);
    },
  };
}

/**
 * A call that may have to queue. It outlasts its deadline while the server says that it has the
 * work, and is sent again if the server was too busy to start it.
 */
export async function inQueue<Result>(
  transport: Transport,
  send: (options: CallOptions) => Promise<Result>,
  { onWait, ...options }: HeavyCallOptions = {},
): Promise<Result> {
  const { isProgressing, stop } = watchQueue(transport, onWait);
  try {
    for (let tries = 1; ; tries++) {
      try {
        return await send({ ...options, isProgressing });
      } catch (error) {
        const wasBusy = error instanceof CallFailure && error.code === 'busy';
        if (!wasBusy || tries === MAX_TRIES) throw error;
      }
      onWait?.(0);
      // Spread out, so that those who were turned away together do not return together.
      await new Promise((resolve) => setTimeout(resolve, RETRY_MS * (1 + Math.random())));
    }
  } finally {
    stop();
    onWait?.(null);
  }
}

export function heavyCall<Result>(
  transport: Transport,
  method: Method,
  path: string,
  options?: HeavyCallOptions,
): Promise<Result> {
  return inQueue(transport, (given) => transport.json<Result>(method, path, given), options);
}
