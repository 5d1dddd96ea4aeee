import { z } from 'zod';

import { flightFieldsSchema, type Flight } from '../flight/flight.validation';
import { fitToHours } from '../flight/flightDetail.validation';
import { PROFILE_ID, profileSchema } from '../profile/profile.validation';
import { compiled } from '../record/compiledSchemas';
import type { Fields, KindedRecord, RecordKind } from '../record/record.kinds';
import { recordSchemas } from '../record/record.schemas';
import { recordShape, type RecordStamp } from '../record/record.validation';
import { sentChangeSchema, type SentChange } from './sync.validation';

const stampSchema = z.object(recordShape, 'Each change needs a record');

export type Problem = { problem: string };

/** Our own messages name their field. Those of the library, which all start alike, do not. */
export function describeIssue({ message, path }: { message: string; path: PropertyKey[] }): string {
  const namesNoField = path.length > 0 && /^(Invalid |Too (big|small):)/.test(message);
  return namesNoField ? `${path.join('.')}: ${message}` : message;
}

function problemIn({ issues }: z.ZodError): Problem {
  return { problem: [...new Set(issues.slice(0, 3).map(describeIssue))].join('. ') };
}

/** Null resets a field to its default. */
function check<Schema extends z.ZodType>(schema: Schema, sent: unknown) {
  const result = schema.safeParse(sent);
  if (result.success || typeof sent !== 'object' || sent === null) return result;
  const given = Object.entries(sent).filter(([, value]) => value !== null);
  return schema.safeParse(Object.fromEntries(given));
}

export function readChange(sent: unknown): SentChange | (Problem & { changeId: string }) {
  const { data, error } = check(compiled(sentChangeSchema), sent);
  if (!error) return data;
  const { changeId } = Object(sent) as { changeId?: unknown };
  return { changeId: typeof changeId === 'string' ? changeId : '', ...problemIn(error) };
}

export function readStamp({ kind, record }: SentChange): RecordStamp | Problem {
  const { data, error } = check(compiled(stampSchema), record);
  if (error) return problemIn(error);
  return kind === 'profile' && data.deleted ? { problem: 'A profile cannot be deleted' } : data;
}

/** The record in its stored form, if its fields are valid. */
export function readRecord(kind: RecordKind, sent: unknown): KindedRecord | Problem {
  const { data, error } = check(compiled(recordSchemas[kind]), sent);
  return error ? problemIn(error) : ({ kind, record: data } as KindedRecord);
}

/** A stored record with some of its fields changed. Hours given alone outdate a flight's slices. */
export function readEdited(
  kind: RecordKind,
  stored: Fields,
  given: Fields,
): KindedRecord | Problem {
  const hasNewHours = kind === 'flight' && given.tenths && stored.tenths;
  const tenths = hasNewHours && flightFieldsSchema.shape.tenths.safeParse(given.tenths).data;
  const kept = tenths ? fitToHours({ slices: [], ...stored, tenths } as unknown as Flight) : stored;
  // Devices call this too, and compiling a schema takes `eval`, which the web app's policy forbids.
  const { data, error } = check(recordSchemas[kind], { ...kept, ...given });
  return error ? problemIn(error) : ({ kind, record: data } as KindedRecord);
}

/** Every account starts with this profile, so that its first edit too writes only what it changes. */
export function blankProfile(): KindedRecord {
  const record = profileSchema.parse({ id: PROFILE_ID, updatedAt: new Date(0).toISOString() });
  return { kind: 'profile', record };
}
