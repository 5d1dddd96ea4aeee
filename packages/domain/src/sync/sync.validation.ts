import { z } from 'zod';

import { instantSchema } from '../day/day.validation';
import { MAX_PUSH_CHANGES } from './sync.types';

const token = (name: string) => {
  const message = `${name} must be 1 to 100 printable ASCII characters`;
  return z.string(message).regex(/^[ -~]{1,100}$/, message);
};

// The kind and the record are checked one change at a time, so that a bad one blocks no other.
const sentChangeSchema = z.object({
  changeId: token('changeId'),
  kind: z.string('Each change needs a kind'),
  record: z.unknown().optional(),
  sequence: z.int('sequence must be a whole number').optional(),
  basedOn: instantSchema.nullish(),
  offeredBack: z.boolean().optional(),
  mergedInto: z.string().optional(),
});

export const pushRequestSchema = z.object({
  sentAt: instantSchema,
  deviceId: token('deviceId').optional(),
  since: z.string().nullish(),
  changes: z
    .array(sentChangeSchema, 'changes must be a list')
    .max(MAX_PUSH_CHANGES, `A push can hold up to ${MAX_PUSH_CHANGES} changes`),
});

export type SentChange = z.output<typeof sentChangeSchema>;
export type SentPush = z.output<typeof pushRequestSchema>;
