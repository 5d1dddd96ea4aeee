import type { SyncedRecord } from '@rotorbook/domain';

import { MAX_VALUE_LENGTH } from './keyValueStorage';
import { toStoredText } from './storedFormat';

const PAGE_RECORDS = 250;

/** A run of records under one key. A page is written once and never changed. */
export type Page = { key: string; records: readonly SyncedRecord[] };

/** Cuts `items` into even runs that each fit one stored value. */
export function cutToFit<Item>(items: readonly Item[]): { items: Item[]; text: string }[] {
  const cut = (whole: readonly Item[], parts: number): { items: Item[]; text: string }[] =>
    Array.from({ length: parts }, (_, part) =>
      whole.slice((whole.length * part) / parts, (whole.length * (part + 1)) / parts),
    ).flatMap((run) => {
      const text = toStoredText(run);
      return text.length > MAX_VALUE_LENGTH && run.length > 1 ? cut(run, 2) : { items: run, text };
    });
  return cut(items, Math.ceil(items.length / PAGE_RECORDS));
}

/**
 * Lays `records` out in pages, keeping every stored page whose records are still there,
 * unchanged and in a row. Only the pages that must be written have a `text`.
 */
export function layOutPages(
  records: readonly SyncedRecord[],
  stored: readonly Page[],
  newKey: () => string,
): (Page & { text?: string })[] {
  const startingWith = new Map(stored.map((page) => [page.records[0], page]));
  const pages: (Page & { text?: string })[] = [];
  let placed = 0;
  const placeUpTo = (end: number) => {
    for (const { items, text } of cutToFit(records.slice(placed, end))) {
      pages.push({ key: newKey(), records: items, text });
    }
  };

  for (let at = 0; at < records.length; at = Math.max(at + 1, placed)) {
    const page = startingWith.get(records[at]);
    // A few loose records join the page after them, or a flight a day would make a page a day.
    const wouldStrandSome = at > placed && at - placed < PAGE_RECORDS / 2;
    if (!page || wouldStrandSome) continue;
    if (page.records.some((record, index) => record !== records[at + index])) continue;
    placeUpTo(at);
    pages.push(page);
    placed = at + page.records.length;
  }
  placeUpTo(records.length);
  return pages;
}
