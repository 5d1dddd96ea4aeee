import { z } from 'zod';

export const planSchema = z.object({
  id: z.string().min(1).max(100),
  period: z.enum(['monthly', 'annual']),
  /** As the buyer should read it, currency included. */
  localizedPrice: z.string().min(1).max(40),
  /** The same price in the currency's smallest unit, for comparing plans. */
  amount: z.int().positive(),
});

export const planListSchema = z.object({ plans: z.array(planSchema) });

export const plansQuerySchema = z.object({
  locale: z
    .string()
    .regex(/^[A-Za-z0-9-]{2,35}$/, 'A locale is a language tag, such as en-US')
    .default('en-US'),
});

export const manageRequestSchema = z.object({ returnUrl: z.url().max(500) });

export const checkoutRequestSchema = z.object({
  planId: planSchema.shape.id,
  ...plansQuerySchema.shape,
  ...manageRequestSchema.shape,
});

export const hostedPageSchema = z.object({ url: z.url({ protocol: /^https?$/ }) });

export const legalLinksSchema = z.object({
  termsUrl: z.string().nullable(),
  privacyUrl: z.string().nullable(),
});

export type Plan = z.output<typeof planSchema>;
export type CheckoutRequest = z.output<typeof checkoutRequestSchema>;
export type LegalLinks = z.output<typeof legalLinksSchema>;
