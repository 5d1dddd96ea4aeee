import { randomUUID } from 'node:crypto';

import { SUBSCRIPTION_EVENT, type Subscription } from '@rotorbook/server/gateways/store.contract';
import { Webhook } from 'standardwebhooks';

import { paidUp } from './plans';

export type Ledger = ReturnType<typeof createLedger>;

/** An event as the store posts it. */
export function signedEvent(secret: string, subscription: Subscription, sentAt = new Date()) {
  const id = `msg_${randomUUID()}`;
  const body = JSON.stringify({
    type: SUBSCRIPTION_EVENT,
    timestamp: subscription.updatedAt,
    data: subscription,
  });
  const headers = {
    'content-type': 'application/json',
    'webhook-id': id,
    'webhook-timestamp': String(Math.floor(sentAt.getTime() / 1000)),
    'webhook-signature': new Webhook(secret).sign(id, sentAt, body),
  };
  return { method: 'POST', headers, body };
}

/** The local store's subscriptions, in memory. `announce` hears of each change but `record`'s. */
export function createLedger(announce: (subscription: Subscription) => Promise<unknown>) {
  const subscriptions = new Map<string, Subscription>();
  const aboutToPay = new Set<string>();
  let latestChange = 0;

  /** Changes a subscription and sends no event. A new one starts as a paid-up annual plan. */
  function record(email: string, change: Partial<Subscription> = {}): Subscription {
    latestChange = Math.max(Date.now(), latestChange + 1);
    const subscription: Subscription = {
      email,
      customerId: `cus_${randomUUID()}`,
      ...paidUp(change.kind ?? 'annual'),
      ...subscriptions.get(email),
      ...change,
      updatedAt: new Date(latestChange).toISOString(),
    };
    subscriptions.set(email, subscription);
    return subscription;
  }

  const find = (email: string) => subscriptions.get(email) ?? null;

  return {
    record,
    find,
    /** As if they paid elsewhere just after signing in, with the event lost: a case for Restore. */
    recordAfterLookUp: (email: string) => void aboutToPay.add(email),
    lookUp(email: string) {
      const held = find(email);
      if (aboutToPay.delete(email) && !held) record(email);
      return held;
    },
    /** For a test to set: a store without `/stop-renewal`, and a wait before each answer leaves. */
    faults: { cannotStopRenewal: false, beforeAnswer: (): unknown => undefined },
    change: (email: string, change: Partial<Subscription>) => announce(record(email, change)),
  };
}
