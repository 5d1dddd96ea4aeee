import { z } from 'zod';

import { emailSchema } from '../account/account.validation';
import { idSchema } from '../record/record.validation';
import { splitAddresses } from './addresses.service';
import { unitRoleSchema } from './unit.validation';

const MAX_ADDRESSES = 200;
const MAX_LIST_LENGTH = 40_000;
const TOO_MANY = `Invite up to ${MAX_ADDRESSES} people at a time`;

const role = unitRoleSchema.default('aviator');

/** A requirement set that goes with an aviator's invitation. */
const setId = idSchema().optional();

export const invitationSchema = z.object({ email: emailSchema, role, setId });

export const invitationListSchema = z.object({
  /** As pasted from a mail program, a spreadsheet or a document. */
  addresses: z
    .string()
    .max(MAX_LIST_LENGTH, { error: TOO_MANY, abort: true })
    .refine((list) => splitAddresses(list).length > 0, 'Enter at least one e-mail address')
    .refine((list) => splitAddresses(list).length <= MAX_ADDRESSES, TOO_MANY),
  role,
  setId,
});

export const invitationReportSchema = z.object({
  sent: z.array(z.string()),
  /** Those of `sent` whose mail is still in the queue. It goes without further asking. */
  waiting: z.array(z.string()),
  notSent: z.array(z.object({ address: z.string(), reason: z.string() })),
});

export type InvitationList = z.output<typeof invitationListSchema>;
export type InvitationReport = z.output<typeof invitationReportSchema>;
