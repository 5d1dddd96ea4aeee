import { folderOf, type KeyValueStorage } from './keyValueStorage';

/** Written into every stored value. docs/sync.md describes each version. */
const FORMAT_VERSION = 1;

/** The device's storage would not do what was asked. The message is fit to show. */
export class StorageFailure extends Error {
  override readonly name = 'StorageFailure';
}

export function foldersOf(storage: KeyValueStorage, userId: string) {
  return {
    cache: folderOf(storage, `logbook/${userId}/cache`),
    outbox: folderOf(storage, `logbook/${userId}/outbox`),
  };
}

export function toStoredText(value: unknown): string {
  return JSON.stringify({ version: FORMAT_VERSION, value });
}

/**
 * Null when the key is absent. Values were checked before they were written, and checking a
 * career again would double the time that it takes to open.
 */
export async function readStored<Value extends object>(
  folder: KeyValueStorage,
  key: string,
): Promise<Value | 'unreadable' | null> {
  try {
    const text = await folder.get(key);
    if (text === null) return null;
    const stored = JSON.parse(text) as { version: number; value: Value };
    return stored.version === FORMAT_VERSION ? stored.value : 'unreadable';
  } catch {
    return 'unreadable';
  }
}
