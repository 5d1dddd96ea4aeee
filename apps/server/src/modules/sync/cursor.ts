import { daySchema, idSchema, RECORD_KINDS } from '@rotorbook/domain';
import { z } from 'zod';

const revision = z.int32().min(0);

const cursorSchema = z.object({
  /** The newest revision that the device has heard of. A restored database no longer has it. */
  seen: z.object({ revision, epoch: z.hex() }),
  /** The device has every change up to this revision. */
  after: revision,
  /** Between the pages of one pull: their upper revision, what is left, and the last record sent. */
  paging: z
    .object({
      upTo: revision,
      remaining: z.int32().min(1),
      kind: z.enum(RECORD_KINDS),
      id: idSchema(),
      date: daySchema.nullable(),
    })
    .optional(),
});

export type Cursor = z.output<typeof cursorSchema>;

export const START: Cursor = { seen: { revision: 0, epoch: '' }, after: 0 };

export function writeCursor(cursor: Cursor): string {
  return Buffer.from(JSON.stringify(cursor)).toString('base64url');
}

/** Null for text that this server did not write. */
export function readCursor(text: string | null | undefined): Cursor | null {
  if (!text) return START;
  try {
    return cursorSchema.parse(JSON.parse(Buffer.from(text, 'base64url').toString()));
  } catch {
    return null;
  }
}
