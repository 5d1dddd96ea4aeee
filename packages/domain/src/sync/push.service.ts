import { latestDayOnEarth } from '../day/day.service';
import { RECORD_KINDS, type RecordKind } from '../record/record.kinds';
import { settleChange, type Settling, type Verdict } from './change.service';
import { readChange } from './change.validation';
import { keepSortiesWhole } from './sortieParts.service';
import { openWorkingSet, type WorkingSet } from './workingSet.service';
import {
  MAX_LOGBOOK_RECORDS,
  type ChangeResult,
  type SettledChange,
  type StoredRecord,
} from './sync.types';
import type { SentChange, SentPush } from './sync.validation';
import { tidyLogbook } from './tidy.service';

type PushContext = {
  /**
   * At least the records that the push names, every aircraft and tag, and whatever points, or
   * once pointed, to an aircraft or tag that the push changes. Also the rest of a sortie, where a
   * part has changed since the push's version of it.
   */
  held: readonly StoredRecord[];
  /** At least the earlier changes to the records that the push names. */
  history: readonly SettledChange[];
  /** How many records the whole logbook has, with tombstones. */
  recordCount: number;
  now: Date;
  timeZone: string;
  /** Stands for the device where the push names none. */
  sessionId: string;
  byServer?: boolean;
};

type Settlement = { results: ChangeResult[]; writes: StoredRecord[]; settled: SettledChange[] };

function resultOf(
  { changeId, kind }: SentChange,
  verdict: Verdict,
  workingSet: WorkingSet,
): ChangeResult {
  if ('problem' in verdict) return refusal(changeId, verdict.problem);
  const { outcome, id, stored, asSent } = verdict;
  const present = workingSet.find(kind, id);
  if (!present || (asSent && present === stored)) return { changeId, outcome };
  const { record, mergedInto } = present;
  return { changeId, outcome, record, ...(mergedInto && { mergedInto }) };
}

function refusal(changeId: string, message: string): ChangeResult {
  return { changeId, outcome: 'refused', message };
}

/** Kind by kind and merges last, so that a change may be sent before what it points to. */
function turnOf({ kind, mergedInto }: SentChange): number {
  return RECORD_KINDS.indexOf(kind) * 2 + (mergedInto ? 1 : 0);
}

function openHistory(past: readonly SettledChange[]) {
  const byRecord = new Map<string, SettledChange[]>();
  const settled: SettledChange[] = [];
  const file = (change: SettledChange) => {
    const changes = byRecord.get(change.recordId) ?? [];
    changes.push(change);
    byRecord.set(change.recordId, changes);
  };
  past.forEach(file);
  return {
    settled,
    historyOf: (kind: RecordKind, recordId: string) =>
      byRecord.get(recordId)?.filter((change) => change.kind === kind) ?? [],
    remember(change: SettledChange): void {
      file(change);
      settled.push(change);
    },
  };
}

/** Decides a push: each change's answer, the records to store and the changes to remember. */
export function settlePush(
  push: SentPush,
  { held, history, recordCount, now, timeZone, sessionId, byServer = false }: PushContext,
): Settlement {
  const before = openWorkingSet(held.filter(({ kind }) => kind !== 'flight'));
  const workingSet = openWorkingSet(held);
  const { settled, ...memory } = openHistory(history);
  const settling: Settling = {
    ...memory,
    workingSet,
    deviceId: push.deviceId ?? sessionId,
    sentAt: Date.parse(push.sentAt),
    now: now.getTime(),
    today: latestDayOnEarth(now),
    timeZone,
    byServer,
    room: MAX_LOGBOOK_RECORDS - recordCount,
  };

  const results: ChangeResult[] = [];
  const readable: { change: SentChange; place: number }[] = [];
  push.changes.map(readChange).forEach((change, place) => {
    if ('problem' in change) results[place] = refusal(change.changeId, change.problem);
    else readable.push({ change, place });
  });
  const judged = readable
    .sort((a, b) => turnOf(a.change) - turnOf(b.change) || a.place - b.place)
    .map(({ change, place }) => ({ change, place, verdict: settleChange(change, settling) }));

  // An aircraft may have been refused over flights that this same push has since corrected.
  for (const each of judged) {
    if (each.change.kind !== 'aircraft' || !('problem' in each.verdict)) continue;
    each.verdict = settleChange(each.change, settling);
  }

  const besides = new Map<string, readonly string[]>();
  const changedIds = new Set<string>();
  const crossedIds: string[] = [];
  for (const { change, verdict } of judged) {
    if ('problem' in verdict) continue;
    if (change.besides) besides.set(verdict.id, change.besides);
    changedIds.add(verdict.id);
    if (verdict.apart && change.withSortie) crossedIds.push(verdict.id);
  }
  keepSortiesWhole(workingSet, { held, changedIds, crossedIds });
  tidyLogbook({ workingSet, before, besides });

  for (const { change, place, verdict } of judged)
    results[place] = resultOf(change, verdict, workingSet);
  return { results, writes: workingSet.changed(), settled };
}
