import type { Fields, RecordKind } from '../record/record.kinds';
import { fieldNamesOf, mergesOf } from '../record/record.merges';
import { isObject, sameValue } from '../record/values.service';

// A part is the least that an edit writes: a field, as `notes`, or one member of a set, as
// `tagIds/<id>` or `counts/holds`.

export function fieldOfPart(part: string): string {
  const slash = part.indexOf('/');
  return slash < 0 ? part : part.slice(0, slash);
}

export const fieldsOfParts = (parts: readonly string[]) => [...new Set(parts.map(fieldOfPart))];

export const isSetField = (kind: RecordKind, field: string) =>
  Boolean(mergesOf(kind)[field]?.startsWith('set'));

/** The fields that go together with this one, itself included. */
export function groupOfField(kind: RecordKind, field: string): string[] {
  const merges = mergesOf(kind);
  if (!merges[field]?.startsWith('group')) return [field];
  return fieldNamesOf(kind).filter((other) => merges[other] === merges[field]);
}

/** A set's entries by part. A list may hold several under one key. */
export function membersOf(kind: RecordKind, fields: Fields, field: string) {
  const value = fields[field];
  const keys = mergesOf(kind)[field]?.split(':')[1]?.split(',');
  const entries = Array.isArray(value)
    ? value.map((each) => [keys?.map((key) => each[key]).join() ?? each, each])
    : Object.entries(value ?? {});
  const members = new Map<string, unknown[]>();
  for (const [key, member] of entries) {
    const part = `${field}/${key}`;
    members.set(part, [...(members.get(part) ?? []), member]);
  }
  return members;
}

export function valueOfPart(kind: RecordKind, fields: Fields, part: string): unknown {
  const field = fieldOfPart(part);
  return field === part ? fields[part] : membersOf(kind, fields, field).get(part);
}

export function differsIn(kind: RecordKind, a: Fields, b: Fields, part: string): boolean {
  return !sameValue(valueOfPart(kind, a, part), valueOfPart(kind, b, part));
}

export function changedMembers(kind: RecordKind, a: Fields, b: Fields, field: string): string[] {
  const [before, after] = [membersOf(kind, a, field), membersOf(kind, b, field)];
  return [...new Set([...before.keys(), ...after.keys()])].filter(
    (part) => !sameValue(before.get(part), after.get(part)),
  );
}

/** What an edit from `before` to `after` writes: the parts that differ, and the rest of their groups. */
export function changedParts(kind: RecordKind, before: Fields, after: Fields): string[] {
  const parts = fieldNamesOf(kind)
    .filter((field) => !sameValue(before[field], after[field]))
    .flatMap((field) =>
      isSetField(kind, field)
        ? changedMembers(kind, before, after, field)
        : groupOfField(kind, field),
    );
  return [...new Set(parts)];
}

type Copying = { from: Fields; onto: Fields };

function mergeSet(kind: RecordKind, field: string, parts: readonly string[], sides: Copying) {
  const { from, onto } = sides;
  const differing = changedMembers(kind, from, onto, field);
  if (differing.every((part) => parts.includes(part))) return from[field];
  if (!differing.some((part) => parts.includes(part))) return onto[field];

  // A true mix is sorted, so that it comes out the same whichever side arrived first.
  const members = [
    ...[...membersOf(kind, onto, field)].filter(([part]) => !parts.includes(part)),
    ...[...membersOf(kind, from, field)].filter(([part]) => parts.includes(part)),
  ].sort(([a], [b]) => (a < b ? -1 : 1));
  return isObject(onto[field])
    ? Object.fromEntries(members.map(([part, [value]]) => [part.slice(field.length + 1), value]))
    : members.flatMap(([, entries]) => entries);
}

export function copyParts(kind: RecordKind, parts: readonly string[], sides: Copying): Fields {
  const merged = { ...sides.onto };
  for (const field of fieldsOfParts(parts)) {
    merged[field] = parts.includes(field) ? sides.from[field] : mergeSet(kind, field, parts, sides);
  }
  return merged;
}
