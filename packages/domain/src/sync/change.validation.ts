import { z } from 'zod';

import type { Day } from '../day/day.types';
import { flightContextProblems } from '../flight/flight.validation';
import { recordSchemas, type KindedRecord, type RecordKind } from '../record/record.kinds';
import { recordShape, type RecordStamp } from '../record/record.validation';
import { formatCount } from '../text/text.format';
import type { Ledger } from './ledger.service';
import { referencesOf } from './references.service';
import { sentChangeSchema, type SentChange } from './sync.validation';

const stampSchema = z.object(recordShape, 'Each change needs a record');

/** How many live records of a kind an account can have. */
const CAPACITY: Partial<Record<RecordKind, [count: number, noun: string]>> = {
  aircraft: [500, 'aircraft'],
  tag: [2000, 'tags'],
  requirement: [500, 'requirements'],
  brought_forward: [500, 'brought-forward entries'],
};

export type Problem = { problem: string };

const compiledSchemas = new Map<z.ZodType, z.ZodType>();

/** The same schema, quicker over the hundreds of records in a push. */
function compiled<Schema extends z.ZodType>(schema: Schema): Schema {
  if (!compiledSchemas.has(schema)) compiledSchemas.set(schema, z.compile(schema));
  return compiledSchemas.get(schema) as Schema;
}

/** Our own messages name their field. Those of the library, which all start alike, do not. */
export function describeIssue({ message, path }: { message: string; path: PropertyKey[] }): string {
  const namesNoField = path.length > 0 && /^(Invalid |Too (big|small):)/.test(message);
  return namesNoField ? `${path.join('.')}: ${message}` : message;
}

function problemIn({ issues }: z.ZodError): Problem {
  return { problem: [...new Set(issues.slice(0, 3).map(describeIssue))].join('. ') };
}

/** Null in a field that cannot be null means that the field was left out. */
function check<Schema extends z.ZodType>(schema: Schema, sent: unknown) {
  const result = compiled(schema).safeParse(sent);
  if (result.success || typeof sent !== 'object' || sent === null) return result;
  const given = Object.entries(sent).filter(([, value]) => value !== null);
  return schema.safeParse(Object.fromEntries(given));
}

export function readChange(sent: unknown): SentChange | (Problem & { changeId: string }) {
  const { data, error } = check(sentChangeSchema, sent);
  if (!error) return data;
  const { changeId } = Object(sent) as { changeId?: unknown };
  return { changeId: typeof changeId === 'string' ? changeId : '', ...problemIn(error) };
}

export function readStamp({ kind, record }: SentChange): RecordStamp | Problem {
  const { data, error } = check(stampSchema, record);
  if (error) return problemIn(error);
  return kind === 'profile' && data.deleted ? { problem: 'A profile cannot be deleted' } : data;
}

/** The record in its stored form, if its fields are valid and what it points to exists. */
export function readRecord({ kind, record }: SentChange, ledger: Ledger): KindedRecord | Problem {
  const { data, error } = check(recordSchemas[kind], record);
  if (error) return problemIn(error);
  const kinded = { kind, record: data } as KindedRecord;
  const { aircraft, tag } = referencesOf(kinded);
  if (!aircraft.every((id) => ledger.find('aircraft', id))) {
    return { problem: 'Its aircraft is not in your logbook. Choose another' };
  }
  if (!tag.every((id) => ledger.find('tag', id))) {
    return { problem: 'One of its tags is not in your logbook. Choose another' };
  }
  return kinded;
}

/** What stands in the way of a valid record, given the day and the rest of the logbook. */
export function logbookProblem(
  kinded: KindedRecord,
  ledger: Ledger,
  today: Day,
): string | undefined {
  const { kind, record } = kinded;
  if (kind === 'flight') {
    const aircraft = ledger.find('aircraft', record.aircraftId)?.record;
    return flightContextProblems(record, { today, aircraft })[0]?.message;
  }
  const [capacity, noun] = CAPACITY[kind] ?? [Infinity];
  const isNew = ledger.find(kind, record.id)?.record.deleted !== false;
  return isNew && ledger.live(kind).length >= capacity
    ? `A logbook can hold up to ${formatCount(capacity)} ${noun}`
    : undefined;
}
