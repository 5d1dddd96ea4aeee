import type { Day } from '../day/day.types';
import type { RecordKind } from '../record/record.kinds';
import type { RecordStamp } from '../record/record.validation';
import { logbookProblem, readRecord, readStamp, type Problem } from './change.validation';
import { isLastWrite, timingOf, type Sender } from './conflict.service';
import type { Ledger } from './ledger.service';
import { survivorOf } from './references.service';
import type { SettledChange, SyncedRecord } from './sync.types';
import type { SentChange } from './sync.validation';

/** What the changes of one push share. */
export type Settling = Sender & {
  today: Day;
  ledger: Ledger;
  historyOf: (recordId: string) => readonly SettledChange[];
  remember: (settled: SettledChange) => void;
};

export type Verdict = Problem | { outcome: SettledChange['outcome']; kind: RecordKind; id: string };

/** A delete needs only its id and time. With nothing held and nothing valid there is no tombstone. */
function tombstoneFor(kind: RecordKind, change: SentChange, id: string, ledger: Ledger) {
  const last: SyncedRecord | Problem =
    ledger.find(kind, id) ?? readRecord(kind, change.record, ledger);
  if ('problem' in last) return undefined;
  if (!change.offeredBack || !change.mergedInto || (kind !== 'aircraft' && kind !== 'tag'))
    return last;

  // A merge that cannot be redone must not become a delete, which would strip the tag's flights.
  const mergedInto = survivorOf(kind, change.mergedInto, ledger.find);
  return mergedInto !== id && ledger.find(kind, mergedInto) ? { ...last, mergedInto } : undefined;
}

function nextVersion(
  kind: RecordKind,
  change: SentChange,
  stamp: RecordStamp,
  { ledger, today }: Settling,
): SyncedRecord | Problem | undefined {
  if (stamp.deleted) return tombstoneFor(kind, change, stamp.id, ledger);
  const read = readRecord(kind, change.record, ledger);
  // What is offered back was accepted once, and stays acceptable.
  if ('problem' in read || change.offeredBack) return read;
  const problem = logbookProblem(read, ledger, today);
  return problem ? { problem } : read;
}

export function settleChange(kind: RecordKind, change: SentChange, settling: Settling): Verdict {
  const { ledger, now } = settling;
  const stamp = readStamp(kind, change.record);
  if ('problem' in stamp) return stamp;
  const { id } = stamp;

  const history = settling.historyOf(id);
  const earlierTry = history.find(({ changeId }) => changeId === change.changeId);
  if (earlierTry) return { outcome: earlierTry.outcome, kind, id };

  const held = ledger.find(kind, id);
  const heldAt = held ? Date.parse(held.record.updatedAt) : -1;
  const timing = timingOf(change, stamp.updatedAt, settling);
  const wins = !held || isLastWrite({ change, timing, heldAt, history, now });
  if (wins) {
    const next = nextVersion(kind, change, stamp, settling);
    if (next && 'problem' in next) return next;
    // Each version is later than the last, so that the newer of two copies can always be told.
    timing.madeAt = Math.max(timing.madeAt, heldAt + 1);
    const restamp = { deleted: stamp.deleted, updatedAt: new Date(timing.madeAt).toISOString() };
    if (next) ledger.put({ ...next, record: { ...next.record, ...restamp } } as SyncedRecord);
  }

  const outcome = wins ? 'applied' : 'superseded';
  if (!change.offeredBack) {
    settling.remember({ changeId: change.changeId, recordId: id, outcome, ...timing });
  }
  return { outcome, kind, id };
}
