import { hostedPageSchema, planListSchema, type CheckoutRequest } from '@rotorbook/domain';
import { Webhook } from 'standardwebhooks';
import type { z } from 'zod';

import { Refusal } from '../refusal';
import {
  lookupReplySchema,
  storeEventSchema,
  SUBSCRIPTION_EVENT,
  subscriptionSchema,
  type Subscription,
} from './store.contract';

type StoreSettings = { url: string; apiKey: string; webhookSecret: string };

export type StoreGateway = ReturnType<typeof createStoreGateway>;

const STORE_DEADLINE_MS = 5000;

/** How a server says that it has no such call. */
const UNKNOWN_CALL_STATUSES = [404, 405, 501];

class UnknownStoreCall extends Error {}

/** Speaks the contract of docs/billing.md to the store that the settings name. */
export function createStoreGateway({ url, apiKey, webhookSecret }: StoreSettings) {
  const signatures = new Webhook(webhookSecret);

  async function ask<Reply>(path: string, body: object, schema: z.ZodType<Reply>): Promise<Reply> {
    try {
      const response = await fetch(url.replace(/\/$/, '') + path, {
        method: 'POST',
        headers: { authorization: `Bearer ${apiKey}`, 'content-type': 'application/json' },
        body: JSON.stringify(body),
        redirect: 'error',
        signal: AbortSignal.timeout(STORE_DEADLINE_MS),
      });
      if (UNKNOWN_CALL_STATUSES.includes(response.status)) throw new UnknownStoreCall(path);
      if (!response.ok) throw new Error(`The store answered ${path} with ${response.status}`);
      return schema.parse(await response.json());
    } catch (cause) {
      const message = 'The store cannot be reached. Try again in a moment.';
      throw new Refusal(502, 'store_unavailable', message, { cause });
    }
  }

  return {
    plans: (locale: string) => ask('/plans', { locale }, planListSchema),

    checkout: (email: string, request: CheckoutRequest) =>
      ask('/checkout', { email, ...request }, hostedPageSchema),

    manage: (email: string, returnUrl: string) =>
      ask('/manage', { email, returnUrl }, hostedPageSchema),

    lookUp: async (email: string) =>
      (await ask('/subscription', { email }, lookupReplySchema)).subscription,

    /** The one call that a store may lack. */
    stopRenewal: (email: string) =>
      ask('/stop-renewal', { email }, lookupReplySchema).catch((refusal: Refusal) => {
        if (refusal.cause instanceof UnknownStoreCall) return 'unsupported' as const;
        throw refusal;
      }),

    /** The subscription that a signed event tells of, or null for an event of another type. */
    readEvent(rawBody: Buffer, headers: Record<string, string>): Subscription | null {
      try {
        const event = storeEventSchema.parse(signatures.verify(rawBody, headers));
        return event.type === SUBSCRIPTION_EVENT ? subscriptionSchema.parse(event.data) : null;
      } catch {
        throw new Refusal(
          400,
          'bad_event',
          'The event is not signed, not recent or not well formed.',
        );
      }
    },
  };
}
