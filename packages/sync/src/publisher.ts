import type { SyncedRecord } from '@rotorbook/domain';

import { CLOSED_LOGBOOK, composeLogbook } from './logbookView';
import { keepIfSame, lastByRecord } from './recordLists';
import type { Replica } from './replica';
import type { QueuedChange } from './storage/outbox';
import type { EngineOptions, RefusedChange } from './sync.types';

const isRefused = (change: QueuedChange): change is RefusedChange => change.refusal !== undefined;

/** Tells the screens what a replica holds, composing the logbook only when its records changed. */
export function createPublisher({ onLogbook, onState }: EngineOptions) {
  let logbook = CLOSED_LOGBOOK;
  let shownRecords: readonly SyncedRecord[] = [];
  let shownEdits: readonly QueuedChange[] = [];
  let refused: readonly RefusedChange[] = [];

  return (replica: Replica): void => {
    const { records, syncedAt } = replica.copy();
    const edits = keepIfSame(shownEdits, [...lastByRecord(replica.queued()).values()]);
    const complete = syncedAt !== null;
    if (records !== shownRecords || edits !== shownEdits || complete !== logbook.complete) {
      shownRecords = records;
      shownEdits = edits;
      logbook = { ...composeLogbook(logbook, records, edits), loaded: true, complete };
      onLogbook(logbook);
    }

    refused = keepIfSame(refused, edits.filter(isRefused));
    onState({
      pending: edits.length - refused.length,
      refused,
      unreadable: replica.unreadable(),
      lastSyncedAt: syncedAt,
    });
  };
}
