import { CallFailure } from '@rotorbook/client';
import { UPDATE_REQUIRED } from '@rotorbook/domain';

import type { OpenConflict } from './conflicts';
import { planSave, type Edit, type Saved } from './edits';
import { createPublisher } from './publisher';
import { createPuller } from './pull';
import { createPusher } from './push';
import { recordKey } from './recordLists';
import { createReplica } from './replica';
import { planReview } from './review';
import type { QueuedChange } from './storage/outboxFormat';
import { StorageFailure } from './storage/storedFormat';
import type { EngineOptions, RefusedChange, SyncProblem } from './sync.types';
import { untilClosed } from './untilClosed';

function problemOf(error: unknown): SyncProblem {
  if (error instanceof CallFailure) {
    return {
      kind: error.code === UPDATE_REQUIRED ? error.code : error.kind,
      message: error.message,
    };
  }
  if (error instanceof StorageFailure) return { kind: 'storage', message: error.message };
  return { kind: 'server', message: 'Sync stopped unexpectedly. Try again.' };
}

/** Opens one user's logbook on this device. It syncs only when asked to. */
export function startEngine(given: EngineOptions) {
  const { options, assertOpen, close } = untilClosed(given);
  const { api, tabs, now, newId, onState } = options;
  const publish = createPublisher(options);
  const replica = createReplica(options, () => publish(replica));
  const pusher = createPusher(replica, api, now);
  const pull = createPuller(replica, options);
  let lastRun: Promise<void> = Promise.resolve();
  let nextRun: Promise<void> | null = null;

  const read = () => replica.read().catch((error) => onState({ problem: problemOf(error) }));
  const stopListening = tabs.listen(() => void read());
  void read();

  async function exchange(): Promise<void> {
    await replica.read();
    await replica.storeAdaptedCopy();
    do {
      await pusher.push();
      // A restored server may have lost changes that it had accepted.
      await pull(pusher.cursor(), pusher.forgetAnswers);
      await pusher.settle();
    } while (pusher.hasNews());
  }

  async function run(): Promise<void> {
    nextRun = null;
    onState({ running: true });
    try {
      await tabs.alone(exchange);
      onState({ running: false, progress: null, problem: null });
    } catch (error) {
      onState({ running: false, progress: null, problem: problemOf(error) });
      throw error;
    }
  }

  return {
    /** Resolves once every edit is in storage, and only then shows them. */
    async save(edits: readonly Edit[]): Promise<Saved> {
      assertOpen();
      const madeAt = now();
      pusher.retryRefused();
      return replica.enqueue((records) => planSave(edits, { ...records, madeAt, newId }));
    },

    /** Ends these conflicts, keeping what each record holds or taking the value that lost. */
    async review(conflicts: readonly OpenConflict[], choice: 'kept' | 'other'): Promise<Saved> {
      assertOpen();
      const madeAt = now();
      return replica.enqueue((records) =>
        planReview(conflicts, choice, { ...records, madeAt, newId }),
      );
    },

    /** One run at a time. Callers who arrive during a run share the one after it. */
    sync(): Promise<void> {
      nextRun ??= lastRun.then(run, run);
      lastRun = nextRun;
      return nextRun;
    },

    /** Oldest first. */
    async queuedChanges(): Promise<readonly QueuedChange[]> {
      await replica.idle();
      return replica.queued();
    },

    /** Earlier refused edits of the record go with it. Any other edit stays. */
    discardRefused: (refused: RefusedChange) =>
      replica.reviseQueue((change) =>
        change.refusal &&
        change.sequence <= refused.sequence &&
        recordKey(change) === recordKey(refused)
          ? null
          : change,
      ),

    discardUnreadable: replica.dropUnreadable,

    /** Resolves once nothing more will be written. */
    close(): Promise<void> {
      close();
      stopListening();
      return replica.idle();
    },
  };
}
