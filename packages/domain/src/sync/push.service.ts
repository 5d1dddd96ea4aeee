import { latestDayOnEarth } from '../day/day.service';
import { RECORD_KINDS } from '../record/record.kinds';
import { settleChange, type Settling, type Verdict } from './change.service';
import { openLedger, type Ledger } from './ledger.service';
import { keepFlownAircraft, mergeNamesakes, repointAll } from './merge.service';
import type { ChangeResult, SettledChange, SyncedRecord } from './sync.types';
import type { SentChange, SentPush } from './sync.validation';

type PushGround = {
  /**
   * At least the records that the push names, every aircraft and tag, and whatever points to an
   * aircraft or tag that the push changes.
   */
  held: readonly SyncedRecord[];
  /** At least the earlier changes to the records that the push names. */
  history: readonly SettledChange[];
  now: Date;
  /** Stands for the device where the push names none. */
  sessionId: string;
};

type Settlement = { results: ChangeResult[]; writes: SyncedRecord[]; settled: SettledChange[] };

const UNKNOWN_KIND: Verdict = { problem: `A kind is one of ${RECORD_KINDS.join(', ')}` };

function resultOf({ changeId }: SentChange, verdict: Verdict, ledger: Ledger): ChangeResult {
  if ('problem' in verdict) return { changeId, outcome: 'refused', message: verdict.problem };
  const { record, mergedInto } = ledger.find(verdict.kind, verdict.id) ?? {};
  return { changeId, outcome: verdict.outcome, record, ...(mergedInto && { mergedInto }) };
}

function openHistory(past: readonly SettledChange[]) {
  const byRecord = new Map<string, SettledChange[]>();
  const settled: SettledChange[] = [];
  const historyOf = (recordId: string) => byRecord.get(recordId) ?? [];
  const file = (change: SettledChange) => {
    const changes = historyOf(change.recordId);
    changes.push(change);
    byRecord.set(change.recordId, changes);
  };
  past.forEach(file);
  const remember = (change: SettledChange) => {
    file(change);
    settled.push(change);
  };
  return { historyOf, remember, settled };
}

/** Decides a push: each change's answer, the records to store and the changes to remember. */
export function settlePush(
  push: SentPush,
  { held, history, now, sessionId }: PushGround,
): Settlement {
  const before = openLedger(held.filter(({ kind }) => kind === 'aircraft' || kind === 'tag'));
  const ledger = openLedger(held);
  const { settled, ...memory } = openHistory(history);
  const settling: Settling = {
    ...memory,
    ledger,
    deviceId: push.deviceId ?? sessionId,
    sentAt: Date.parse(push.sentAt),
    now: now.getTime(),
    today: latestDayOnEarth(now),
  };

  // Kind by kind and merges last, so that a change may come before what it points to.
  const changes = [
    ...push.changes.filter((each) => !each.mergedInto),
    ...push.changes.filter((each) => each.mergedInto),
  ];
  const verdicts = new Map<SentChange, Verdict>();
  for (const kind of RECORD_KINDS) {
    for (const change of changes) {
      if (change.kind === kind) verdicts.set(change, settleChange(kind, change, settling));
    }
  }
  keepFlownAircraft(ledger);
  mergeNamesakes(ledger, before, 'aircraft');
  mergeNamesakes(ledger, before, 'tag');
  repointAll(ledger);

  return {
    results: push.changes.map((each) => resultOf(each, verdicts.get(each) ?? UNKNOWN_KIND, ledger)),
    writes: ledger.changed(),
    settled,
  };
}
