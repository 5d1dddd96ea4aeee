import { keepIfSame } from '../recordLists';
import { cutToFit } from './cachePages';
import type { KeyValueStorage } from './keyValueStorage';
import { readSave, saveText, type NewChange, type QueuedChange } from './outboxFormat';

const SEQUENCE_DIGITS = 10;
const PIECE_DIGITS = 4;

/** Stands beside the pieces of a large save until the last is written. It holds when they began. */
const UNFINISHED = '.unfinished';

/** By then no other tab is still writing it. */
const ABANDONED_MS = 10 * 60_000;

type OutboxOptions = { newKey: () => string; now: () => Date; edition: string };

const padded = (count: number, digits: number) => String(count).padStart(digits, '0');
const markerOf = (key: string) => key.split('.')[0] + UNFINISHED;

/**
 * Edits that the server's copy does not hold yet. Each save has keys of its own, so it costs
 * one small write however long the queue is, and no browser tab writes over another's.
 */
export function createOutbox(folder: KeyValueStorage, { newKey, now, edition }: OutboxOptions) {
  let saves = new Map<string, readonly QueuedChange[]>();
  let queue: readonly QueuedChange[] = [];
  let unreadableKeys: string[] = [];
  let lastSequence = 0;

  async function reread(key: string) {
    const known = saves.get(key);
    // Another tab may have settled part of a save that holds several changes.
    if (known?.length === 1) return known;
    const found = await readSave(folder, key, edition);
    return Array.isArray(found) && found.length === known?.length ? known : found;
  }

  /** Oldest first, and the same list until something in it changes. */
  const changes = () => (queue = keepIfSame(queue, [...saves.values()].flat()));

  /** The marker goes last, so that no piece ever counts without the others. */
  async function removeUnfinished(marker: string): Promise<void> {
    const pieces = (await folder.keys()).filter(
      (key) => key !== marker && markerOf(key) === marker,
    );
    for (const key of [...pieces, marker]) await folder.remove(key);
  }

  async function removeIfAbandoned(marker: string): Promise<void> {
    const begun = await folder.get(marker);
    if (begun === null || Math.abs(now().getTime() - Number(begun)) < ABANDONED_MS) return;
    await removeUnfinished(marker);
  }

  async function read(): Promise<void> {
    const stored = [...(await folder.keys())].sort();
    const markers = stored.filter((key) => key.endsWith(UNFINISHED));
    const keys = stored.filter((key) => !markers.includes(markerOf(key)));
    const found = await Promise.all(keys.map(reread));
    saves = new Map();
    unreadableKeys = [];
    keys.forEach((key, index) => {
      const save = found[index];
      if (save === 'unreadable') unreadableKeys.push(key);
      else if (save) saves.set(key, save);
    });
    lastSequence = Math.max(lastSequence, parseInt(stored.at(-1) ?? '0', 10));
    await Promise.allSettled(markers.map(removeIfAbandoned));
  }

  async function storeTogether(pieces: [key: string, save: QueuedChange[]][], marker: string) {
    await folder.set(marker, String(now().getTime()));
    try {
      for (const [key, save] of pieces) await folder.set(key, saveText(save, edition));
      await folder.remove(marker);
    } catch (error) {
      await removeUnfinished(marker);
      throw error;
    }
  }

  /** Stores all of `news` or none. */
  async function add(news: readonly NewChange[]): Promise<void> {
    const place = { queueId: changes()[0]?.queueId ?? newKey(), sequence: ++lastSequence };
    const save = news.map((change) => ({ ...change, ...place, changeId: newKey() }));
    const name = `${padded(place.sequence, SEQUENCE_DIGITS)}-${newKey()}`;
    const pieces = cutToFit(save).map(({ items }, at): [string, QueuedChange[]] => [
      `${name}.${padded(at, PIECE_DIGITS)}`,
      items,
    ]);
    if (pieces.length > 1) {
      await storeTogether(pieces, markerOf(name));
      for (const [key, piece] of pieces) saves.set(key, piece);
    } else {
      await folder.set(name, saveText(save, edition));
      saves.set(name, save);
    }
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
        await folder.set(key, saveText(after, edition));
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
