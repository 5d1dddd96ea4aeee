import type { KeyValueStorage } from '@rotorbook/sync';

const MEGABYTE = 1024 * 1024;

/** Android's cursor window. A larger value is written, and then cannot be read. */
const READABLE_BYTES = 2 * MEGABYTE;

/** Device storage with Android's limits. Its 6 MB in all is the default that the app raises. */
export function createMemoryStorage({ megabytes = 6 } = {}) {
  const values = new Map<string, { text: string; bytes: number }>();
  const usage = { bytes: 0, limit: megabytes * MEGABYTE, written: 0 };

  const storage: KeyValueStorage = {
    keys: async () => [...values.keys()],

    async get(key) {
      const value = values.get(key);
      if (value && value.bytes > READABLE_BYTES) throw new Error('Row too big for CursorWindow');
      return value?.text ?? null;
    },

    async set(key, text) {
      const bytes = new TextEncoder().encode(key + text).length;
      const growth = bytes - (values.get(key)?.bytes ?? 0);
      if (growth > 0 && usage.bytes + growth > usage.limit) throw new Error('The disk is full');
      values.set(key, { text, bytes });
      usage.bytes += growth;
      usage.written += bytes;
    },

    async remove(key) {
      usage.bytes -= values.get(key)?.bytes ?? 0;
      values.delete(key);
    },
  };
  return { ...storage, usage };
}
