import { z } from 'zod';

import { instantSchema } from '../day/day.validation';

export const entitlementSchema = z.object({
  kind: z.enum(['monthly', 'annual', 'lifetime']),
  status: z.enum(['active', 'past_due', 'canceled', 'expired']),
  currentPeriodEnd: instantSchema.nullable(),
  willRenew: z.boolean(),
});

export type Entitlement = z.output<typeof entitlementSchema>;
