import type { QueuePlace } from '@rotorbook/domain';

import { Refusal } from './refusal';

const MAX_WAIT_MS = 2 * 60_000;
const MAX_WAITING_PER_ACCOUNT = 200;

/** Whose turn it is. The signal tells that they have hung up. */
export type Caller = { userId: string; signal?: AbortSignal };

type Waiter = { weight: number; start: () => void; refuse: () => void };
type Account = { running: number; waiting: Set<Waiter> };

type Limits = {
  /** The most that the running turns may weigh together. */
  capacity?: number;
  /** How many turns one account may have running. */
  perAccount: number;
};

const busy = () =>
  new Refusal(503, 'busy', 'The server is busy. Try again in a moment.', { retryAfterSeconds: 5 });

const hungUp = () => new Refusal(499, 'hung_up', 'The caller has gone.');

const tooManyAtOnce = () =>
  new Refusal(429, 'too_many_requests', 'That is too many requests at once.', {
    retryAfterSeconds: 5,
  });

/** Accounts take turns in rotation, so one that asks for a great deal waits behind only itself. */
export function createFairQueue({ capacity = Infinity, perAccount }: Limits) {
  // A Map keeps its order of insertion, which is the order of the rotation.
  const accounts = new Map<string, Account>();
  let room = capacity;
  let closed = false;

  function startWhatFits(): void {
    for (const account of accounts.values()) {
      for (const waiter of account.waiting) {
        if (closed || account.running >= perAccount || waiter.weight > room) break;
        waiter.start();
      }
    }
  }

  function sendToBack(userId: string, account: Account): void {
    accounts.delete(userId);
    if (account.running + account.waiting.size > 0) accounts.set(userId, account);
    startWhatFits();
  }

  /** Resolves with the function that ends the turn, to be called once. */
  function takeTurn({ userId, signal }: Caller, weight = 1): Promise<() => void> {
    const account = accounts.get(userId) ?? { running: 0, waiting: new Set() };
    if (closed) return Promise.reject(busy());
    if (signal?.aborted) return Promise.reject(hungUp());
    if (account.waiting.size >= MAX_WAITING_PER_ACCOUNT) return Promise.reject(tooManyAtOnce());

    function endTurn(): void {
      account.running--;
      room += weight;
      sendToBack(userId, account);
    }

    return new Promise((resolve, reject) => {
      const waiter: Waiter = {
        weight,
        start() {
          stopWaiting();
          account.running++;
          room -= weight;
          resolve(endTurn);
        },
        refuse() {
          stopWaiting();
          reject(signal?.aborted ? hungUp() : busy());
          sendToBack(userId, account);
        },
      };
      const timer = setTimeout(waiter.refuse, MAX_WAIT_MS);
      signal?.addEventListener('abort', waiter.refuse);
      function stopWaiting(): void {
        clearTimeout(timer);
        signal?.removeEventListener('abort', waiter.refuse);
        account.waiting.delete(waiter);
      }

      account.waiting.add(waiter);
      accounts.set(userId, account);
      startWhatFits();
    });
  }

  function placeOf(userId: string): QueuePlace {
    const account = accounts.get(userId);
    if (!account) return { state: 'none', ahead: 0 };
    if (account.running > 0) return { state: 'running', ahead: 0 };
    return { state: 'waiting', ahead: [...accounts.keys()].indexOf(userId) };
  }

  /** Refuses whoever is waiting, and whoever comes later. */
  function close(): void {
    closed = true;
    const waiters = [...accounts.values()].flatMap(({ waiting }) => [...waiting]);
    for (const waiter of waiters) waiter.refuse();
  }

  return { takeTurn, placeOf, close };
}
