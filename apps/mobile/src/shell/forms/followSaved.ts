import { dequal } from 'dequal/lite';

/** What a form holds, and beside it the saved values that the pilot was shown for each field. */
export type FormValues<Draft> = { seen: Draft; typed: Draft };

/** Keys of a draft, at any depth, that are one value, each with its test of being the same. */
export type Comparisons = Record<string, (a: never, b: never) => boolean>;

type Fields = Record<string, unknown>;
type Item = { id: string };

const isFields = (value: unknown): value is Fields =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

const isSet = (value: unknown): value is string[] =>
  Array.isArray(value) && value.every((member) => typeof member === 'string');

const isItemList = (value: unknown): value is Item[] =>
  Array.isArray(value) && value.every((item) => isFields(item) && typeof item.id === 'string');

const keysOf = (...all: Fields[]) => [...new Set(all.flatMap(Object.keys))];

export function isSameDraft(a: unknown, b: unknown, compare: Comparisons, key = ''): boolean {
  if (a === b) return true;
  if (a === undefined || b === undefined) return false;
  const isSame = compare[key];
  if (isSame) return isSame(a as never, b as never);
  if (isSet(a) && isSet(b)) return dequal([...a].sort(), [...b].sort());
  if (Array.isArray(a) && Array.isArray(b)) {
    return a.length === b.length && a.every((item, at) => isSameDraft(item, b[at], compare));
  }
  if (!isFields(a) || !isFields(b)) return false;
  return keysOf(a, b).every((each) => isSameDraft(a[each], b[each], compare, each));
}

function followItems({ seen, typed }: FormValues<Item[]>, saved: Item[], compare: Comparisons) {
  const followed: FormValues<unknown[]> = { seen: [], typed: [] };
  for (const id of new Set([...typed, ...saved].map((item) => item.id))) {
    const inList = (items: Item[]) => items.find((item) => item.id === id);
    const item = follow({ seen: inList(seen), typed: inList(typed) }, inList(saved), compare);
    if (item.seen) followed.seen.push(item.seen);
    if (item.typed) followed.typed.push(item.typed);
  }
  return followed;
}

function followFields({ seen, typed }: FormValues<Fields>, saved: Fields, compare: Comparisons) {
  const followed: FormValues<Fields> = { seen: {}, typed: {} };
  for (const key of keysOf(typed, saved)) {
    const field = follow({ seen: seen[key], typed: typed[key] }, saved[key], compare, key);
    followed.seen[key] = field.seen;
    followed.typed[key] = field.typed;
  }
  return followed;
}

function follow(
  values: FormValues<unknown>,
  saved: unknown,
  compare: Comparisons,
  key = '',
): FormValues<unknown> {
  const { seen, typed } = values;
  if (isSameDraft(seen, saved, compare, key)) return values;
  if (isSameDraft(seen, typed, compare, key)) return { seen: saved, typed: saved };
  if (isSameDraft(typed, saved, compare, key)) return { seen: saved, typed };
  if (key in compare) return values;
  if (isSet(seen) && isSet(typed) && isSet(saved)) {
    const stays = (member: string) =>
      !seen.includes(member) || (typed.includes(member) && saved.includes(member));
    return { seen: saved, typed: [...new Set([...typed, ...saved])].filter(stays) };
  }
  if (isItemList(seen) && isItemList(typed) && isItemList(saved)) {
    return followItems({ seen, typed }, saved, compare);
  }
  if (isFields(seen) && isFields(typed) && isFields(saved)) {
    return followFields({ seen, typed }, saved, compare);
  }
  return values;
}

/**
 * Brings what has synced in into a form. A field that both sides changed keeps what was typed and
 * what was seen before, so that saving it is reported to the pilot as a conflict.
 */
export function followSaved<Draft>(
  values: FormValues<Draft>,
  saved: Draft,
  compare: Comparisons,
): FormValues<Draft> {
  return follow(values, saved, compare) as FormValues<Draft>;
}
