import { CallFailure, type Api } from '@rotorbook/client';
import { MAX_PUSH_CHANGES } from '@rotorbook/domain';

import { createCallSize } from './callSize';
import { byKind, lastByRecord, recordKey } from './recordLists';
import type { Replica } from './replica';
import type { QueuedChange } from './storage/outbox';

/**
 * Sends the outbox. An accepted change stays queued until a pull has stored its outcome, so at
 * no moment is it missing from both the outbox and the copy.
 */
export function createPusher(replica: Replica, api: Api['sync'], now: () => Date) {
  const accepted = new Set<string>();
  const refusals = new Map<string, string>();
  const batchSize = createCallSize(MAX_PUSH_CHANGES);
  let justStarted = true;
  let vouched: { from: string | null; cursor: string } | null = null;

  /** The copy's cursor, or the server's word for the same place that also covers our pushes. */
  function cursor(): string | null {
    const stored = replica.copy().cursor;
    return vouched?.from === stored ? vouched.cursor : stored;
  }

  const unaccepted = () =>
    [...lastByRecord(replica.queued()).values()].filter(({ changeId }) => !accepted.has(changeId));

  const hasNews = () => unaccepted().some((change) => !change.refusal);

  async function send(batch: QueuedChange[]): Promise<'answered' | 'pull_first'> {
    const reply = await api.push({
      sentAt: now().toISOString(),
      deviceId: batch[0]?.queueId,
      since: cursor(),
      changes: batch.map(({ queueId, refusal, ...change }) => change),
    });
    if (reply.reset) return 'pull_first';
    if (reply.results.length < batch.length) {
      throw new CallFailure('server', 'The server left some changes unanswered. Try again.');
    }
    vouched = { from: replica.copy().cursor, cursor: reply.cursor };
    for (const { changeId, outcome, message } of reply.results) {
      if (outcome === 'refused') refusals.set(changeId, message || 'The server gave no reason');
      else accepted.add(changeId);
    }
    return 'answered';
  }

  function forgetAnswers(): void {
    accepted.clear();
    refusals.clear();
    vouched = null;
  }

  return {
    cursor,
    hasNews,
    forgetAnswers,

    /** Refused changes go again at each start and with any new one: their cause may have passed. */
    async push(): Promise<void> {
      const waiting = hasNews() || justStarted ? unaccepted().sort(byKind) : [];
      while (waiting.length > 0) {
        const outcome = await batchSize.attempt((size) => send(waiting.splice(0, size)));
        if (outcome === 'pull_first') return;
      }
      justStarted = false;
    },

    /** Marks the refused, and drops the accepted with the earlier edits of their records. */
    async settle(): Promise<void> {
      if (accepted.size + refusals.size === 0) return;
      const settledRecords = new Set<string>();
      const settled = new Set<string>();
      for (const change of replica.queued().reverse()) {
        if (accepted.has(change.changeId)) settledRecords.add(recordKey(change));
        if (settledRecords.has(recordKey(change))) settled.add(change.changeId);
      }
      await replica.reviseQueue((change) => {
        if (settled.has(change.changeId)) return null;
        const refusal = refusals.get(change.changeId) ?? change.refusal;
        return refusal === change.refusal ? change : { ...change, refusal };
      });
      forgetAnswers();
    },
  };
}
