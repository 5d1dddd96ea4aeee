import { dayInZone } from '../day/day.service';
import type { RecordKind } from '../record/record.kinds';
import type { RecordStamp } from '../record/record.validation';
import { blankProfile, readRecord, readStamp, type Problem } from './change.validation';
import { withConflicts } from './conflict.service';
import { mergeChange, type Life, type Merge } from './fieldMerge.service';
import type { WorkingSet } from './workingSet.service';
import {
  logbookProblem,
  permissionProblem,
  referenceProblem,
  type LogbookContext,
} from './logbook.validation';
import { idAfterMerges } from './references.service';
import { LOGBOOK_FULL, type SettledChange, type StoredRecord } from './sync.types';
import type { SentChange } from './sync.validation';
import { isRetryOf, rankChange, timingOf, type Ranking, type Sender } from './timing.service';
import { undoOppositeMerge } from './unmerge.service';

/** What the changes of one push share. */
export type Settling = Sender &
  LogbookContext & {
    timeZone: string;
    /** How many more records the logbook could take before the push. */
    room: number;
    historyOf: (kind: RecordKind, recordId: string) => readonly SettledChange[];
    remember: (settled: SettledChange) => void;
  };

type Decision = Pick<Merge, 'outcome'> & Partial<Merge>;

export type Verdict = Problem | (Decision & { id: string });

function lifeAfter(change: SentChange, stamp: RecordStamp, workingSet: WorkingSet): Life | Problem {
  const { kind, mergedInto, offeredBack } = change;
  const { id, deleted } = stamp;
  if (!deleted || !mergedInto || kind === 'flight') return { deleted };
  const target = workingSet.find(kind, mergedInto);
  const leadsBack = idAfterMerges(kind, mergedInto, workingSet.find, id) === id;
  if (target && (!leadsBack || target.mergedInto === id)) return { deleted, mergedInto };
  // A merge that cannot be done must not become a delete, which would take a tag off its flights.
  if (offeredBack || target) return { deleted: false };
  return { problem: 'What it was merged into is not in your logbook' };
}

function create(change: SentChange, life: Life, ranking: Ranking) {
  // A delete that came before its record left no tombstone, and is known only from the history.
  if (ranking.precedesAnother()) return { outcome: 'superseded' } as const;
  const read = readRecord(change.kind, change.record);
  // A delete needs only its id and time. With nothing held and nothing valid there is no tombstone.
  if ('problem' in read) return life.deleted ? ({ outcome: 'applied' } as const) : read;
  const updatedAt = new Date(ranking.madeAt).toISOString();
  const record = Object.assign(read.record, { deleted: life.deleted, updatedAt });
  const stored = { kind: read.kind, record, mergedInto: life.mergedInto } as StoredRecord;
  return { outcome: 'applied', stored, asSent: true } as const;
}

/** The one default that no schema can give, since it takes the aviator's zone. */
function withCreationDay(next: StoredRecord, { workingSet, timeZone }: Settling): StoredRecord {
  if (next.kind !== 'requirement' || next.record.createdOn) return next;
  const { id, updatedAt } = next.record;
  const createdOn =
    workingSet.find(next.kind, id)?.record.createdOn ?? dayInZone(new Date(updatedAt), timeZone);
  return { ...next, record: { ...next.record, createdOn } };
}

function decide(
  change: SentChange,
  stamp: RecordStamp,
  ranking: Ranking,
  settling: Settling,
): Decision | Problem {
  const { kind, dismissed } = change;
  const { workingSet } = settling;
  const held = workingSet.find(kind, stamp.id);
  if (dismissed) {
    const open = held?.conflicts?.filter(({ id }) => !dismissed.includes(id)) ?? [];
    return { outcome: 'applied', stored: held && withConflicts(held, open), asSent: true };
  }

  const life = lifeAfter(change, stamp, workingSet);
  if ('problem' in life) return life;
  const base = held ?? (kind === 'profile' ? blankProfile() : undefined);
  const decision: Decision | Problem = base
    ? mergeChange(base, change, life, ranking)
    : create(change, life, ranking);
  if ('problem' in decision || !decision.stored || decision.stored === held) return decision;

  const stored = withCreationDay(decision.stored, settling);
  const dangling = referenceProblem(stored, workingSet);
  if (dangling && !held && life.deleted) return { outcome: 'applied' };
  const forbidden = permissionProblem(stored, held, settling);
  // What is offered back was accepted once, and is nothing that the pilot could correct.
  if (forbidden && change.offeredBack) return { outcome: 'superseded' };
  const problem =
    forbidden ?? dangling ?? (change.offeredBack ? '' : logbookProblem(stored, held, settling));
  if (problem) return { problem };
  if (!held && workingSet.added() >= settling.room) return { problem: LOGBOOK_FULL };
  return { ...decision, stored };
}

export function settleChange(change: SentChange, settling: Settling): Verdict {
  const { changeId, kind } = change;
  const { workingSet, now } = settling;
  const stamp = readStamp(change);
  if ('problem' in stamp) return stamp;
  const { id } = stamp;

  const timing = timingOf(change, stamp.updatedAt, settling);
  const history = settling.historyOf(kind, id);
  const earlierTry = history.find((past) => isRetryOf(past, change, timing));
  if (earlierTry) return { outcome: earlierTry.outcome, id };

  const decision = decide(change, stamp, rankChange(change, timing, { history, now }), settling);
  if ('problem' in decision) return decision;
  const { outcome, stored } = decision;
  const isNewVersion = stored && stored.record !== workingSet.find(kind, id)?.record;
  const version = isNewVersion ? Date.parse(stored.record.updatedAt) : -1;
  if (!change.offeredBack) {
    settling.remember({ changeId, kind, recordId: id, outcome, version, ...timing });
  }
  if (stored) {
    workingSet.put(stored);
    undoOppositeMerge(stored, workingSet);
  }
  return { ...decision, id };
}
