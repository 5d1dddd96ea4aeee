import { z } from 'zod';

import { accessReportSchema } from '../access/access.validation';
import { idSchema } from '../record/record.validation';

export const emailSchema = z
  .string('Enter an e-mail address')
  .trim()
  .toLowerCase()
  .max(254, { error: 'That e-mail address is too long', abort: true })
  .regex(z.regexes.email, 'Enter a valid e-mail address');

const signInCodeSchema = z
  .string('Enter the six-digit code')
  .trim()
  .regex(/^\d{6}$/, 'Enter the six-digit code');

export const codeRequestSchema = z.object({ email: emailSchema });
export const codeCheckSchema = z.object({ email: emailSchema, code: signInCodeSchema });

const keySchema = z.string().regex(/^[0-9a-f]{64}$/, 'A key is 64 hexadecimal digits');

export const signInLinkSchema = z.object({ email: emailSchema, key: keySchema });
export const revocationSchema = z.object({ key: keySchema });

export const accountIdsSchema = z.object({
  userIds: z.array(idSchema()).max(1000, 'Ask about at most 1,000 accounts'),
});

export const accountSchema = accessReportSchema.extend({
  user: z.object({ id: z.string(), email: z.string() }),
});

export const signInSchema = accountSchema.extend({ token: z.string() });

export type Account = z.output<typeof accountSchema>;
export type SignIn = z.output<typeof signInSchema>;
