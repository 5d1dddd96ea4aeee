import { NEWER_MARK } from './newer.service';
import type { Fields, KindedRecord, RecordKind } from './record.kinds';
import { recordSchemas } from './record.schemas';
import { isObject, isUnset, omitFields } from './values.service';

/** A stored record as this version reads it, and the fields whose values it had to pass over. */
export function readKnown(kind: RecordKind, record: Fields): { known?: Fields; unknown: string[] } {
  const { data, error } = recordSchemas[kind].safeParse(record);
  if (!error) return { known: data, unknown: [] };
  const unknown = error.issues.map(({ path }) => String(path[0]));
  return { known: recordSchemas[kind].safeParse(omitFields(record, unknown)).data, unknown };
}

/** An unknown field that is null or empty says nothing, so it is no reason to stop judging. */
function hasUnknownField(value: unknown, known: unknown): boolean {
  if (known === undefined) return !isUnset(value);
  if (typeof value !== 'object' || value === null) return false;
  return Object.entries(value).some(([key, inner]) => hasUnknownField(inner, Object(known)[key]));
}

/**
 * Makes a record that an older or a newer version wrote fit for this one. Fields that it lacks get
 * their schema's defaults, and everything that it holds stays.
 */
export function adaptRecord<Entry extends KindedRecord>(entry: Entry): Entry {
  const { kind } = entry;
  if (!(kind in recordSchemas)) return entry;
  const stored = omitFields(entry.record, [NEWER_MARK]);
  const { known = {}, unknown } = readKnown(kind, stored);

  const record = { ...known, ...stored };
  for (const [name, value] of Object.entries(known)) {
    if (isObject(value) && isObject(stored[name])) record[name] = { ...value, ...stored[name] };
  }
  if (kind === 'requirement' && (unknown.length > 0 || hasUnknownField(stored, known))) {
    record[NEWER_MARK] = true;
  }
  return { ...entry, record };
}
