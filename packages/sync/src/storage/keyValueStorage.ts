/** Text by key. One `set` is all or nothing; nothing is promised across two. */
export type KeyValueStorage = {
  get: (key: string) => Promise<string | null>;
  set: (key: string, value: string) => Promise<void>;
  remove: (key: string) => Promise<void>;
  keys: () => Promise<readonly string[]>;
};

/**
 * Android writes a value of over 2 MB and then cannot read it. A character takes up to three
 * bytes there.
 */
export const MAX_VALUE_LENGTH = 600_000;

/** The part of `storage` whose keys start with `name/`. */
export function folderOf(storage: KeyValueStorage, name: string): KeyValueStorage {
  const prefix = `${name}/`;
  return {
    get: (key) => storage.get(prefix + key),
    set: (key, value) => storage.set(prefix + key, value),
    remove: (key) => storage.remove(prefix + key),
    keys: async () =>
      (await storage.keys())
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
  };
}

export async function emptyFolder(folder: KeyValueStorage, except: string[] = []): Promise<void> {
  const unwanted = (await folder.keys()).filter((key) => !except.includes(key));
  await Promise.all(unwanted.map((key) => folder.remove(key)));
}
