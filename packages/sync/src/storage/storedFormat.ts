import { folderOf, type KeyValueStorage } from './keyValueStorage';

/**
 * The steps that bring a value from each earlier version to the next, the first from version 1.
 * A value is stored with its version, which is one more than the number of its steps.
 */
type Migrations = readonly ((value: never) => unknown)[];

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

export function toStoredText(value: unknown, migrations: Migrations = []): string {
  return JSON.stringify({ version: migrations.length + 1, value });
}

/**
 * Null when the key is absent. Values were checked before they were written, and checking a
 * career again would double the time that it takes to open.
 */
export async function readStored<Value extends object>(
  folder: KeyValueStorage,
  key: string,
  migrations: Migrations = [],
): Promise<Value | 'unreadable' | null> {
  try {
    const text = await folder.get(key);
    if (text === null) return null;
    const { version, value } = JSON.parse(text) as { version: number; value: unknown };
    if (!(version >= 1 && version <= migrations.length + 1)) return 'unreadable';
    return migrations.slice(version - 1).reduce((old, step) => step(old as never), value) as Value;
  } catch {
    return 'unreadable';
  }
}
