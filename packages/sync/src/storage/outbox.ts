import type { Change, SyncedRecord } from '@rotorbook/domain';

import { MAX_VALUE_LENGTH, type KeyValueStorage } from './keyValueStorage';
import { readStored, StorageFailure, toStoredText } from './storedFormat';

const SEQUENCE_DIGITS = 10;

type NewChange = SyncedRecord & Pick<Change, 'basedOn' | 'offeredBack'>;

export type QueuedChange = Change & {
  /** Names the queue since it was last empty. Under one name, `sequence` only rises. */
  queueId: string;
  sequence: number;
  /** The server's message, once it has refused the change. */
  refusal?: string;
};

/**
 * Edits that the server's copy does not hold yet. Each save has a key of its own, so it costs
 * one small write however long the queue is, and no browser tab writes over another's.
 */
export function createOutbox(folder: KeyValueStorage, newKey: () => string) {
  let saves = new Map<string, readonly QueuedChange[]>();
  let unreadableKeys: string[] = [];
  let lastSequence = 0;

  function readSave(key: string) {
    const known = saves.get(key);
    // Another tab may have settled part of a save that holds several changes.
    return known?.length === 1 ? known : readStored<QueuedChange[]>(folder, key);
  }

  /** Oldest first. */
  const changes = (): QueuedChange[] => [...saves.values()].flat();

  async function read(): Promise<void> {
    const keys = [...(await folder.keys())].sort();
    const found = await Promise.all(keys.map(readSave));
    saves = new Map();
    unreadableKeys = [];
    keys.forEach((key, index) => {
      const save = found[index];
      if (save === 'unreadable') unreadableKeys.push(key);
      else if (save) saves.set(key, save);
    });
    lastSequence = Math.max(lastSequence, parseInt(keys.at(-1) ?? '0', 10));
  }

  /** Stores all of `news` or none. */
  async function add(news: readonly NewChange[]): Promise<void> {
    const place = { queueId: changes()[0]?.queueId ?? newKey(), sequence: ++lastSequence };
    const save = news.map((change) => ({ ...change, ...place, changeId: newKey() }));
    const text = toStoredText(save);
    if (text.length > MAX_VALUE_LENGTH) {
      throw new StorageFailure('That is too much to save at once. Nothing was changed.');
    }
    const key = `${String(place.sequence).padStart(SEQUENCE_DIGITS, '0')}-${newKey()}`;
    await folder.set(key, text);
    saves.set(key, save);
  }

  /**
   * The last key is the only record of how far the sequence has come, and the server takes a lower
   * number for an older edit. So while earlier saves remain, an empty save holds its place.
   */
  async function remove(key: string): Promise<void> {
    const others = [...saves.keys(), ...unreadableKeys].filter((other) => other !== key);
    if (others.length > 0 && others.every((other) => other < key)) {
      if (saves.get(key)?.length === 0) return;
      await add([]);
    }
    await folder.remove(key);
    saves.delete(key);
    unreadableKeys = unreadableKeys.filter((other) => other !== key);
  }

  /**
   * Keeps, replaces or (with null) drops each change. It goes oldest first, so that stopping
   * halfway never uncovers an edit that a later one replaced.
   */
  async function revise(revised: (change: QueuedChange) => QueuedChange | null): Promise<void> {
    for (const [key, before] of [...saves]) {
      const after = before.flatMap((change) => revised(change) ?? []);
      if (after.length === 0) {
        await remove(key);
      } else if (before.some((change, index) => change !== after[index])) {
        await folder.set(key, toStoredText(after));
        saves.set(key, after);
      }
    }
  }

  async function dropUnreadable(): Promise<void> {
    for (const key of unreadableKeys) await remove(key);
    await revise((change) => change);
  }

  return { changes, unreadable: () => unreadableKeys.length, read, add, revise, dropUnreadable };
}
