import { dayInZone } from '../day/day.service';
import type { Day } from '../day/day.types';
import type { RecordKind } from '../record/record.kinds';
import { logbookProblem, readRecord, readStamp, type Problem } from './change.validation';
import { isLastWrite, isRetryOf, timingOf, type Sender } from './conflict.service';
import type { Ledger } from './ledger.service';
import { fillOmitted } from './omitted.service';
import { idAfterMerges } from './references.service';
import { LOGBOOK_FULL, type SettledChange, type SyncedRecord } from './sync.types';
import type { SentChange } from './sync.validation';

/** What the changes of one push share. */
export type Settling = Sender & {
  /** The latest day that it is anywhere. */
  today: Day;
  timeZone: string;
  /** How many more records the logbook could take before the push. */
  room: number;
  ledger: Ledger;
  historyOf: (kind: RecordKind, recordId: string) => readonly SettledChange[];
  remember: (settled: SettledChange) => void;
};

export type Verdict =
  Problem | { outcome: SettledChange['outcome']; id: string; stored?: SyncedRecord };

/** A delete needs only its id and time. With nothing held and nothing valid there is no tombstone. */
function tombstoneFor(change: SentChange, id: string, ledger: Ledger): SyncedRecord | undefined {
  const { kind } = change;
  const last = ledger.find(kind, id) ?? readRecord(change, ledger);
  if ('problem' in last) return undefined;
  if (!change.offeredBack || !change.mergedInto || (kind !== 'aircraft' && kind !== 'tag'))
    return last;

  // A merge that cannot be redone must not become a delete, which would strip the tag's flights.
  const mergedInto = idAfterMerges(kind, change.mergedInto, ledger.find);
  return mergedInto !== id && ledger.find(kind, mergedInto) ? { ...last, mergedInto } : undefined;
}

function liveVersion(change: SentChange, madeAt: number, { ledger, today, timeZone }: Settling) {
  const read = readRecord(change, ledger);
  // What is offered back was accepted once, and stays acceptable.
  if ('problem' in read || change.offeredBack) return read;
  const problem = logbookProblem(read, ledger, today);
  if (problem) return { problem };
  const madeOn = () => dayInZone(new Date(madeAt), timeZone);
  return fillOmitted(read, change.record, { ledger, madeOn });
}

/** A delete that came before its record left no tombstone, and is known only from the history. */
function lastWrittenAt(held: SyncedRecord | undefined, history: readonly SettledChange[]): number {
  if (held) return Date.parse(held.record.updatedAt);
  const applied = history.filter(({ outcome }) => outcome === 'applied');
  return applied.reduce((latest, { madeAt }) => Math.max(latest, madeAt), -1);
}

export function settleChange(change: SentChange, settling: Settling): Verdict {
  const { ledger, now } = settling;
  const stamp = readStamp(change);
  if ('problem' in stamp) return stamp;
  const { id, deleted } = stamp;

  const timing = timingOf(change, stamp.updatedAt, settling);
  const history = settling.historyOf(change.kind, id);
  const earlierTry = history.find((past) => isRetryOf(past, change, timing));
  if (earlierTry) return { outcome: earlierTry.outcome, id };

  const conclude = (outcome: SettledChange['outcome'], stored?: SyncedRecord): Verdict => {
    const { changeId, kind, offeredBack } = change;
    if (!offeredBack) settling.remember({ changeId, kind, recordId: id, outcome, ...timing });
    return { outcome, id, stored };
  };
  const held = ledger.find(change.kind, id);
  const heldAt = lastWrittenAt(held, history);
  if (!isLastWrite({ change, timing, heldAt, history, now })) return conclude('superseded');

  // Each version is later than the last, so that the newer of two copies can always be told.
  timing.madeAt = Math.max(timing.madeAt, heldAt + 1);
  const next: SyncedRecord | Problem | undefined = deleted
    ? tombstoneFor(change, id, ledger)
    : liveVersion(change, timing.madeAt, settling);
  if (!next) return conclude('applied');
  if ('problem' in next) return next;
  if (!held && ledger.added() >= settling.room) return { problem: LOGBOOK_FULL };

  const updatedAt = new Date(timing.madeAt).toISOString();
  const stored = { ...next, record: { ...next.record, deleted, updatedAt } } as SyncedRecord;
  ledger.put(stored);
  return conclude('applied', stored);
}
