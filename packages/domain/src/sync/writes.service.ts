import type { Fields } from '../record/record.kinds';
import { fieldOfPart } from './parts.service';
import type { FieldWrite, StoredRecord, SyncedRecord } from './sync.types';

/** Whether a record is live, deleted or merged. Every change writes this, so an edit can undo a delete. */
export const LIFE_PARTS = ['deleted', 'mergedInto'];

/** Written with a merge that the pilot made, which tells it from the server's merge of twins. */
export const MERGE_PART = 'merge';

/** Stands for every part that has not been written since the record was made. */
const OTHER_PARTS = '*';

/** What edits made of a record, before it followed any merged or deleted aircraft or tag. */
export function writtenFields({ record, asWritten, mergedInto }: SyncedRecord): Fields {
  return { ...record, ...asWritten, mergedInto };
}

export function writesOf({ record, writes }: StoredRecord): Record<string, FieldWrite> {
  if (writes) return writes;
  const madeAt = Date.parse(record.updatedAt);
  return { [OTHER_PARTS]: [madeAt, madeAt] };
}

/** A member's own write, unless its whole set has been replaced since. */
export function lastWriteOf(stored: StoredRecord, part: string): FieldWrite {
  const writes = writesOf(stored);
  const [own, whole] = [writes[part], writes[fieldOfPart(part)]];
  if (own && whole) return own[0] >= whole[0] ? own : whole;
  return own ?? whole ?? writes[OTHER_PARTS] ?? [0, 0];
}

export function isMergedByPilot(stored: StoredRecord): boolean {
  return writesOf(stored)[MERGE_PART]?.[1] === lastWriteOf(stored, 'mergedInto')[1];
}

/**
 * The next version of a record. `parts` count as written at `madeAt`; any other difference is the
 * server's tidying, which must not outrank an edit that has yet to arrive.
 */
export function nextVersion(
  stored: StoredRecord,
  { mergedInto, ...fields }: Fields,
  { parts = [], madeAt = 0 }: { parts?: readonly string[]; madeAt?: number } = {},
): StoredRecord {
  // Each version is later than the last, so that the newer of two copies can always be told.
  const version = Math.max(madeAt, Date.parse(stored.record.updatedAt) + 1);
  const writes = { ...writesOf(stored) };
  for (const part of parts)
    writes[part] = [Math.max(madeAt, lastWriteOf(stored, part)[0]), version];
  const record = { ...fields, updatedAt: new Date(version).toISOString() };
  const { kind, conflicts } = stored;
  return { kind, record, mergedInto, conflicts, writes } as StoredRecord;
}
