import { sortieKey, type KindedRecord } from '@rotorbook/domain';

import { CLOSED_LOGBOOK, composeLogbook } from './logbookView';
import { groupByRecord, recordKey } from './recordLists';
import type { Replica } from './replica';
import type { ShownRecord } from './shownRecords';
import type { QueuedChange } from './storage/outboxFormat';
import type { EngineOptions, RefusedChange } from './sync.types';

/** To the pilot, the parts of a sortie are one thing. */
const thingOf = (entry: KindedRecord) =>
  (entry.kind === 'flight' && sortieKey(entry.record)) || recordKey(entry);

function queueState(queued: readonly QueuedChange[]) {
  const waiting = new Set<string>();
  const refused: RefusedChange[] = [];
  for (const changes of groupByRecord(queued).values()) {
    // The first refusal is the cause of those after it.
    const [first] = changes;
    const last = changes.at(-1) ?? first;
    if (first.refusal && last.refusal) refused.push({ ...last, refusal: first.refusal });
    else waiting.add(thingOf(last));
  }
  return { pending: waiting.size, refused };
}

/** Tells the screens what a replica holds, composing the logbook only when its records changed. */
export function createPublisher({ onLogbook, onState }: EngineOptions) {
  let logbook = CLOSED_LOGBOOK;
  let shownRecords: readonly ShownRecord[] = [];
  let shownQueue: readonly QueuedChange[] = [];
  let state = queueState(shownQueue);

  return (replica: Replica): void => {
    const { syncedAt } = replica.copy();
    const complete = syncedAt !== null;
    const [records, queued] = [replica.shown(), replica.queued()];
    if (records !== shownRecords || complete !== logbook.complete) {
      shownRecords = records;
      logbook = { ...composeLogbook(logbook, records), loaded: true, complete };
      onLogbook(logbook);
    }
    if (queued !== shownQueue) {
      shownQueue = queued;
      state = queueState(queued);
    }
    onState({ ...state, unreadable: replica.unreadable(), lastSyncedAt: syncedAt });
  };
}
