import { adaptRecord, type SyncedRecord } from '@rotorbook/domain';

import { layOutPages, type Page } from './cachePages';
import { emptyFolder, type KeyValueStorage } from './keyValueStorage';
import { readStored, toStoredText } from './storedFormat';

const INDEX_KEY = 'index';

/** Enough for the aircraft, tags and requirements, and several screens of the newest flights. */
const FIRST_PAGES = 2;

export type SyncPosition = {
  cursor: string | null;
  /** When a pull last reached its end. Null while the device holds only part of the logbook. */
  syncedAt: string | null;
};

/** The server's records, tombstones included, as of a cursor. */
type ServerCopy = SyncPosition & { records: readonly SyncedRecord[] };

type Index = SyncPosition & { pageKeys: string[]; edition?: string };

const NO_POSITION: SyncPosition = { cursor: null, syncedAt: null };

/**
 * Keeps the server's copy in pages. The index, which names the pages and holds the cursor, is
 * written last, so a restart at any point finds either the old copy or the new one.
 */
export function createRecordCache(folder: KeyValueStorage, newKey: () => string, edition: string) {
  let copy: ServerCopy = { ...NO_POSITION, records: [] };
  let storedPages: readonly Page[] = [];
  let knownIndex = '';
  let damaged = false;
  /** Another version of the app wrote the pages, and their records are adapted only in memory. */
  let outdated = false;

  async function readPages(keys: string[]): Promise<Page[]> {
    const pages = keys.map(async (key) => {
      const known = storedPages.find((page) => page.key === key);
      if (known) return [known];
      const records = await readStored<SyncedRecord[]>(folder, key);
      if (!Array.isArray(records)) return [];
      return [{ key, records: outdated ? records.map(adaptRecord) : records }];
    });
    return (await Promise.all(pages)).flat();
  }

  function adopt(pages: readonly Page[], { cursor, syncedAt }: SyncPosition): void {
    storedPages = pages;
    copy = { cursor, syncedAt, records: pages.flatMap((page) => page.records) };
  }

  const removeUnusedPages = () =>
    emptyFolder(folder, [INDEX_KEY, ...storedPages.map((page) => page.key)]);

  return {
    copy: () => copy,
    isOutdated: () => outdated && !damaged,

    /** Reads what is stored, unless it has not changed. An empty cache reports its newest early. */
    async read(onNewest: () => Promise<void>): Promise<void> {
      const stored = await readStored<Index>(folder, INDEX_KEY);
      if (toStoredText(stored) === knownIndex && !damaged) return;
      knownIndex = toStoredText(stored);
      const index: Index =
        stored && stored !== 'unreadable' ? stored : { ...NO_POSITION, pageKeys: [] };
      outdated = index.pageKeys.length > 0 && index.edition !== edition;

      const newest = await readPages(index.pageKeys.slice(0, FIRST_PAGES));
      if (copy.records.length === 0 && index.pageKeys.length > FIRST_PAGES) {
        adopt(newest, NO_POSITION);
        await onNewest();
      }
      const pages = [...newest, ...(await readPages(index.pageKeys.slice(FIRST_PAGES)))];
      // Without its cursor, a copy with a page missing is pulled again and never taken as whole.
      damaged = pages.length < index.pageKeys.length;
      adopt(pages, damaged ? NO_POSITION : index);
    },

    /** Holds `next` in memory even if it cannot be stored; the next write stores it all. */
    async write(next: ServerCopy): Promise<void> {
      copy = next;
      damaged = false;
      const { records, ...position } = next;
      const pages = layOutPages(records, outdated ? [] : storedPages, newKey);
      const index = toStoredText({ ...position, edition, pageKeys: pages.map((page) => page.key) });
      try {
        for (const { key, text } of pages) if (text) await folder.set(key, text);
        await folder.set(INDEX_KEY, index);
        knownIndex = index;
        outdated = false;
        storedPages = pages.map(({ text, ...page }) => page);
      } finally {
        await removeUnusedPages();
      }
    },
  };
}
