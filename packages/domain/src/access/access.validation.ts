import { z } from 'zod';

import { instantSchema } from '../day/day.validation';

export const entitlementSchema = z.object({
  kind: z.enum(['monthly', 'annual', 'lifetime']),
  status: z.enum(['active', 'past_due', 'canceled', 'expired']),
  currentPeriodEnd: instantSchema.nullable(),
  willRenew: z.boolean(),
});

export type Entitlement = z.output<typeof entitlementSchema>;

/** An entitlement with the server's time, so that a device need not trust its own clock. */
export const accessReportSchema = z.object({
  entitlement: entitlementSchema.nullable(),
  serverTime: instantSchema,
});

export type AccessReport = z.output<typeof accessReportSchema>;
