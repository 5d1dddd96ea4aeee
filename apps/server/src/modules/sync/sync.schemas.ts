import {
  CHANGE_OUTCOMES,
  dayInZone,
  PULL_PAGE_SIZE,
  RECORD_KINDS,
  recordSchemas,
  type PullReply,
  type PushReply,
  type SyncedRecord,
} from '@rotorbook/domain';
import { z } from 'zod';

function isTimeZone(name: string): boolean {
  try {
    dayInZone(new Date(0), name);
    return true;
  } catch {
    return false;
  }
}

const pageSize = `limit must be a whole number from 1 to ${PULL_PAGE_SIZE}`;

export const pullQuerySchema = z.object({
  since: z.string().optional().describe('The last cursor. Without one the pull starts over.'),
  limit: z.coerce
    .number(pageSize)
    .int(pageSize)
    .min(1, pageSize)
    .max(PULL_PAGE_SIZE, pageSize)
    .default(PULL_PAGE_SIZE),
  // A phone may know a zone that this server does not. That must not stop it from syncing.
  timeZone: z
    .string()
    .refine(isTimeZone)
    .optional()
    .catch(undefined)
    .describe("The device's IANA zone, which sets the aviator's day in rosters and reports."),
});

export type PullQuery = z.output<typeof pullQuerySchema>;

const mergedInto = z.string().optional();

const someFields = z.record(z.string(), z.unknown());

const besideRecord = {
  mergedInto,
  asWritten: someFields.optional(),
  conflicts: z
    .array(
      z.object({
        id: z.string(),
        parts: z.array(z.string()),
        lost: someFields,
        madeAt: z.string(),
      }),
    )
    .optional(),
};

const syncedRecordSchema = z.union(
  RECORD_KINDS.map((kind) =>
    z.object({ kind: z.literal(kind), record: recordSchemas[kind], ...besideRecord }),
  ),
) as z.ZodType<SyncedRecord>;

export const pullReplySchema: z.ZodType<PullReply> = z.object({
  cursor: z.string(),
  hasMore: z.boolean(),
  remaining: z.int(),
  reset: z.boolean(),
  changes: z.array(syncedRecordSchema),
});

export const pushReplySchema: z.ZodType<PushReply> = z.object({
  cursor: z.string(),
  reset: z.boolean(),
  results: z.array(
    z.object({
      changeId: z.string(),
      outcome: z.enum(CHANGE_OUTCOMES),
      message: z.string().optional(),
      record: z.union(Object.values(recordSchemas)).optional(),
      mergedInto,
    }),
  ),
});
