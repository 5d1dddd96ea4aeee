import { emailSchema, entitlementSchema, instantSchema, planSchema } from '@rotorbook/domain';
import { z } from 'zod';

export const subscriptionSchema = entitlementSchema.extend({
  // A store sells periods. Lifetime is the operator's grant alone.
  kind: planSchema.shape.period,
  currentPeriodEnd: instantSchema,
  email: emailSchema,
  customerId: z.string().regex(/^[!-~]{1,200}$/),
  /** When the store last changed this subscription. It orders events and look-ups. */
  updatedAt: instantSchema,
});

export const lookupReplySchema = z.object({ subscription: subscriptionSchema.nullable() });

export const SUBSCRIPTION_EVENT = 'subscription.updated';

export const storeEventSchema = z.object({ type: z.string(), data: z.unknown() });

export type Subscription = z.output<typeof subscriptionSchema>;
