import { z } from 'zod';

import { instantSchema } from '../day/day.validation';

/** A UUID, in the lower case that PostgreSQL gives it back in. */
export function idSchema(message = 'An id must be a UUID') {
  return z.guid(message).toLowerCase();
}

/** A list of ids, each kept once. */
export function idListSchema(maxLength: number, tooMany: string) {
  return z
    .array(idSchema())
    .max(maxLength, tooMany)
    .overwrite((ids) => [...new Set(ids)])
    .default([]);
}

/** What every synced record carries beside its own fields. */
export const recordShape = {
  id: idSchema(),
  updatedAt: instantSchema,
  deleted: z.boolean().default(false),
};

export type RecordStamp = z.output<z.ZodObject<typeof recordShape>>;

/**
 * How sync combines edits that were made apart. A field `alone` takes its latest write. A `set`
 * takes the latest write of each member; a set of objects names the keys that tell them apart, as
 * in `set:tagId,mode`. The fields of one group are valid only together, so they are sent as one.
 */
export type FieldMerge = 'alone' | 'set' | `set:${string}` | `group:${string}`;
export type FieldMerges<Fields> = Record<keyof Fields, FieldMerge>;
