import { CallFailure, type Api } from '@rotorbook/client';
import { MAX_PUSH_CHANGES, type Change } from '@rotorbook/domain';

import { createCallSize } from './callSize';
import { outgoingChanges } from './outgoing';
import { groupByRecord, recordKey } from './recordLists';
import type { Replica } from './replica';
import { withChanges } from './shownRecords';
import type { QueuedChange } from './storage/outboxFormat';

/** A refused change without what later, accepted edits of its record have replaced. */
function remainderOf(refused: QueuedChange, later: QueuedChange[]): QueuedChange | null {
  const edits = later.filter((change) => !change.dismissed && !change.offeredBack);
  const last = edits.at(-1);
  if (!last) return refused;
  if (last.record.deleted && !last.overUnseen) return null;
  const rewritten = edits.flatMap((change) => change.parts ?? []);
  const parts = refused.parts?.filter((part) => !rewritten.includes(part));
  return { ...refused, parts, record: withChanges(refused.record, edits) } as QueuedChange;
}

/**
 * Sends the outbox. An accepted change stays queued until a pull has stored its outcome, so at
 * no moment is it missing from both the outbox and the copy.
 */
export function createPusher(replica: Replica, api: Api['sync'], now: () => Date) {
  const accepted = new Set<string>();
  const refusals = new Map<string, string>();
  const batchSize = createCallSize(MAX_PUSH_CHANGES);
  let refusedAreDue = true;
  let afterPush: { from: string | null; cursor: string } | null = null;

  /** The copy's cursor, or the server's word for the same place that also covers our pushes. */
  function cursor(): string | null {
    const stored = replica.copy().cursor;
    return afterPush?.from === stored ? afterPush.cursor : stored;
  }

  const isAccepted = ({ changeId }: { changeId: string }) => accepted.has(changeId);

  const hasNews = () => replica.queued().some((change) => !change.refusal && !isAccepted(change));

  function withAnswer(change: QueuedChange): QueuedChange {
    const refusal = refusals.get(change.changeId) ?? change.refusal;
    return refusal === change.refusal ? change : { ...change, refusal };
  }

  async function send(changes: Change[], deviceId?: string): Promise<'answered' | 'pull_first'> {
    const reply = await api.push({
      sentAt: now().toISOString(),
      deviceId,
      since: cursor(),
      changes,
    });
    if (reply.reset) return 'pull_first';
    if (reply.results.length < changes.length) {
      throw new CallFailure('server', 'The server left some changes unanswered. Try again.');
    }
    afterPush = { from: replica.copy().cursor, cursor: reply.cursor };
    for (const { changeId, outcome, message } of reply.results) {
      if (outcome === 'refused') refusals.set(changeId, message || 'The server gave no reason');
      else accepted.add(changeId);
    }
    return 'answered';
  }

  async function sendUnaccepted(): Promise<'answered' | 'pull_first'> {
    const queued = replica.queued().map(withAnswer);
    const waiting = outgoingChanges(queued, replica.copy()).filter((each) => !isAccepted(each));
    while (waiting.length > 0) {
      const outcome = await batchSize.attempt((size) =>
        send(waiting.splice(0, size), queued[0]?.queueId),
      );
      if (outcome === 'pull_first') return outcome;
    }
    return 'answered';
  }

  function forgetAnswers(): void {
    accepted.clear();
    refusals.clear();
    afterPush = null;
  }

  return {
    cursor,
    hasNews,
    forgetAnswers,
    retryRefused: () => void (refusedAreDue = true),

    /** Refused changes go again at each start and after any save: their cause may have passed. */
    async push(): Promise<void> {
      const count = replica.queued().length;
      if (count === 0 || !(hasNews() || refusedAreDue)) return;
      if ((await sendUnaccepted()) === 'pull_first') return;
      // The rest of the queue may have removed the cause of a refusal.
      if (refusals.size > 0 && count > 1 && (await sendUnaccepted()) === 'pull_first') return;
      refusedAreDue = false;
    },

    /** Drops the accepted changes, and marks the refused. */
    async settle(): Promise<void> {
      if (accepted.size + refusals.size === 0) return;
      const settled = groupByRecord(replica.queued().filter(isAccepted));
      await replica.reviseQueue((change) => {
        if (isAccepted(change)) return null;
        const later = settled.get(recordKey(change))?.filter((it) => it.sequence > change.sequence);
        return refusals.has(change.changeId)
          ? remainderOf(withAnswer(change), later ?? [])
          : change;
      });
      forgetAnswers();
    },
  };
}
