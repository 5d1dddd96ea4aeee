import type { KindedRecord, SyncedRecord } from '@rotorbook/domain';

import { baseOf, lostByServer } from './edits';
import { lastByRecord, mergeRecords, recordKey } from './recordLists';
import { cutToFit } from './storage/cachePages';
import { createOutbox, type QueuedChange } from './storage/outbox';
import { createRecordCache, type SyncPosition } from './storage/recordCache';
import { foldersOf, StorageFailure } from './storage/storedFormat';
import type { EngineOptions } from './sync.types';

const CANNOT_READ = 'This device’s storage could not be read. Close Rotorbook and open it again.';
const CANNOT_WRITE = 'Could not save on this device. Free up some storage and try again.';

export type Replica = ReturnType<typeof createReplica>;

/** One user's data on this device: the server's copy and the outbox, changed one step at a time. */
export function createReplica(options: EngineOptions, onChange: () => void) {
  const { storage, userId, tabs, newChangeId } = options;
  const folders = foldersOf(storage, userId);
  const cache = createRecordCache(folders.cache, newChangeId);
  const outbox = createOutbox(folders.outbox, newChangeId);
  let lastStep: Promise<void> = Promise.resolve();

  function inTurn(failureMessage: string, step: () => Promise<void>): Promise<void> {
    const done = lastStep
      .then(step)
      .catch((cause: unknown) => {
        throw cause instanceof StorageFailure
          ? cause
          : new StorageFailure(failureMessage, { cause });
      })
      .finally(onChange);
    lastStep = done.catch(() => undefined);
    return done;
  }

  const write = (step: () => Promise<void>) => inTurn(CANNOT_WRITE, step).finally(tabs.announce);

  /** Reads what storage holds that memory does not: all at start-up, later another tab's writes. */
  async function catchUp(): Promise<void> {
    const readingOutbox = outbox.read();
    const showNewest = () => readingOutbox.then(onChange, () => undefined);
    await Promise.allSettled([readingOutbox, cache.read(showNewest)]);
    await readingOutbox;
  }

  return {
    copy: cache.copy,
    queued: outbox.changes,
    unreadable: outbox.unreadable,
    idle: () => lastStep,

    read: () => inTurn(CANNOT_READ, catchUp),

    enqueue: (records: readonly KindedRecord[]) =>
      write(async () => {
        // This save must come after whatever another tab has just saved or synced.
        await catchUp();
        const held = cache.copy().records;
        const queued = outbox.changes();
        await outbox.add(records.map((each) => ({ ...each, basedOn: baseOf(each, held, queued) })));
      }),

    reviseQueue: (revised: (change: QueuedChange) => QueuedChange | null) =>
      write(() => catchUp().then(() => outbox.revise(revised))),

    dropUnreadable: () => write(outbox.dropUnreadable),

    advanceCopy: (news: readonly SyncedRecord[], bookmark: SyncPosition) =>
      write(() => cache.write({ ...bookmark, records: mergeRecords(cache.copy().records, news) })),

    /** Takes a whole new copy, after queueing whatever the old one held that it lacks. */
    replaceCopy: (pulled: readonly SyncedRecord[], bookmark: SyncPosition) =>
      write(async () => {
        const queued = lastByRecord(outbox.changes());
        const offers = lostByServer(cache.copy().records, pulled)
          .filter((entry) => !queued.has(recordKey(entry)))
          .map((entry) => ({ ...entry, offeredBack: true }));
        for (const { items } of cutToFit(offers)) await outbox.add(items);
        await cache.write({ ...bookmark, records: mergeRecords([], pulled) });
      }),
  };
}
