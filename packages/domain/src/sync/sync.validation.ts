import { z } from 'zod';

import { instantSchema } from '../day/day.validation';
import { RECORD_KINDS } from '../record/record.kinds';
import { typedText } from '../text/text.validation';
import { MAX_PUSH_CHANGES } from './sync.types';

const CHANGE_ID = 'changeId must be text of up to 1,000 characters';

const namesSchema = z.array(z.string()).max(1200);

export const sentChangeSchema = z.object(
  {
    changeId: z.string(CHANGE_ID).max(1000, CHANGE_ID),
    kind: z.enum(RECORD_KINDS, `A kind is one of ${RECORD_KINDS.join(', ')}`),
    record: z.unknown().optional(),
    sequence: z.int('sequence must be a whole number').optional(),
    basedOn: instantSchema.nullish(),
    offeredBack: z.boolean().optional(),
    mergedInto: z.string().optional(),
    members: namesSchema.optional(),
    besides: namesSchema.optional(),
    withSortie: z.boolean().optional(),
    seen: z.record(z.string(), z.unknown()).optional(),
    dismissed: namesSchema.optional(),
  },
  'A change has a changeId, a kind and a record',
);

export const pushRequestSchema = z.object({
  sentAt: instantSchema,
  deviceId: typedText('deviceId', 100).optional(),
  since: z.string().nullish(),
  // Each is read later and refused alone, so that a malformed one blocks no other.
  changes: z
    .array(z.unknown().or(sentChangeSchema), 'changes must be a list')
    .max(MAX_PUSH_CHANGES, `A push can hold up to ${MAX_PUSH_CHANGES} changes`),
});

export type SentChange = z.output<typeof sentChangeSchema>;
export type SentPush = z.output<typeof pushRequestSchema>;
