import { fieldNamesOf, RECORD_KINDS, type SyncedRecord } from '@rotorbook/domain';

import type { SaveContext, Saved, SavePlan } from './edits';
import { lastByRecord, mergeRecords, recordKey } from './recordLists';
import { asWritten, shownRecords } from './shownRecords';
import { createOutbox } from './storage/outbox';
import type { NewChange, QueuedChange } from './storage/outboxFormat';
import { createRecordCache, type SyncPosition } from './storage/recordCache';
import { foldersOf, StorageFailure } from './storage/storedFormat';
import type { EngineOptions } from './sync.types';

const CANNOT_READ = 'This device’s storage could not be read. Close Rotorbook and open it again.';
const CANNOT_WRITE = 'Could not save on this device. Free up some storage and try again.';

const failWith = (message: string) => (cause: unknown) => {
  throw new StorageFailure(message, { cause });
};

export type Replica = ReturnType<typeof createReplica>;

/**
 * What the device had from the server and the server may have lost. After a restore that includes
 * a record that has been edited there since, for its other fields.
 */
function lostByServer(
  held: readonly SyncedRecord[],
  pulled: readonly SyncedRecord[],
  restored: boolean,
) {
  const theirs = lastByRecord(pulled);
  return held.filter((mine) => {
    const { updatedAt = '' } = theirs.get(recordKey(mine))?.record ?? {};
    return restored ? mine.record.updatedAt !== updatedAt : mine.record.updatedAt > updatedAt;
  });
}

function offerOf(entry: SyncedRecord): NewChange {
  const { kind, mergedInto } = entry;
  return { kind, record: asWritten(entry), mergedInto, offeredBack: true } as NewChange;
}

/** One user's data on this device: the server's copy and the outbox, changed one step at a time. */
export function createReplica(options: EngineOptions, onChange: () => void) {
  const { storage, userId, tabs, now, appVersion, newChangeId: newKey } = options;
  // Records that were stored under another edition may lack fields, and are adapted as they are read.
  const edition = `${appVersion}/${RECORD_KINDS.flatMap(fieldNamesOf).length}`;
  const folders = foldersOf(storage, userId);
  const cache = createRecordCache(folders.cache, newKey, edition);
  const outbox = createOutbox(folders.outbox, { newKey, now, edition });
  let lastStep: Promise<unknown> = Promise.resolve();
  let view = { held: cache.copy().records, queued: outbox.changes(), shown: shownRecords([], []) };

  function shown() {
    const [held, queued] = [cache.copy().records, outbox.changes()];
    if (held !== view.held || queued !== view.queued) {
      view = { held, queued, shown: shownRecords(held, queued) };
    }
    return view.shown;
  }

  function inTurn<Result>(step: () => Promise<Result>): Promise<Result> {
    const done = lastStep.then(step).finally(onChange);
    lastStep = done.catch(() => undefined);
    return done;
  }

  const write = (step: () => Promise<void>) =>
    inTurn(() => step().catch(failWith(CANNOT_WRITE))).finally(tabs.announce);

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
    shown,
    idle: async () => void (await lastStep),

    read: () => inTurn(() => catchUp().catch(failWith(CANNOT_READ))),

    /** Spares later starts the adapting. If storage is full, the next pull tries again. */
    async storeAdaptedCopy(): Promise<void> {
      if (cache.isOutdated()) await write(() => cache.write(cache.copy())).catch(() => undefined);
    },

    enqueue: (plan: (records: Pick<SaveContext, 'current' | 'onScreen'>) => SavePlan) =>
      inTurn(async (): Promise<Saved> => {
        const onScreen = shown();
        // This save must come after whatever another tab has just saved or synced.
        await catchUp().catch(failWith(CANNOT_WRITE));
        const { changes, ...saved } = plan({ current: shown(), onScreen });
        if (changes.length > 0) await outbox.add(changes).catch(failWith(CANNOT_WRITE));
        return saved;
      }).finally(tabs.announce),

    reviseQueue: (revised: (change: QueuedChange) => QueuedChange | null) =>
      write(() => catchUp().then(() => outbox.revise(revised))),

    dropUnreadable: () => write(outbox.dropUnreadable),

    advanceCopy: (news: readonly SyncedRecord[], position: SyncPosition) =>
      write(() => cache.write({ ...position, records: mergeRecords(cache.copy().records, news) })),

    /** Takes a whole new copy, after queueing whatever the old one held that it lacks. */
    replaceCopy: (pulled: readonly SyncedRecord[], position: SyncPosition) =>
      write(async () => {
        const { records, cursor } = cache.copy();
        const offered = lastByRecord(outbox.changes().filter((change) => change.offeredBack));
        const lost = lostByServer(records, pulled, cursor !== null);
        const offers = lost.filter((entry) => !offered.has(recordKey(entry))).map(offerOf);
        if (offers.length > 0) await outbox.add(offers);
        await cache.write({ ...position, records: mergeRecords([], pulled) });
      }),
  };
}
