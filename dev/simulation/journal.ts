import type { KindedRecord, SyncedRecord } from '@rotorbook/domain';
import { lastByRecord, recordKey } from '@rotorbook/sync';

import { markOf } from './randomEdits';

/** An edit that a device showed as saved. A journal lists them in the order they really happened. */
export type SavedEdit = {
  entry: KindedRecord;
  device: number;
  /** The mark of the version that was on the screen. */
  madeFrom?: string;
  /** The clock was reset while it waited, or its request arrived late: its true time is lost. */
  timeUnknown?: boolean;
  /** The pilot threw it away after a refusal. */
  discarded?: boolean;
};

function couldHaveMade({ entry }: SavedEdit, final: SyncedRecord): boolean {
  if (!entry.record.deleted) {
    return markOf(entry) === markOf(final) && (!final.record.deleted || Boolean(final.mergedInto));
  }
  // The server archives a deleted aircraft that still has hours.
  return final.record.deleted || (final.kind === 'aircraft' && final.record.archived);
}

/** Only a time could order these two, as neither device knew of the other's edit. */
function madeApart(earlier: SavedEdit, later: SavedEdit): boolean {
  const sawEarlier = !earlier.entry.record.deleted && later.madeFrom === markOf(earlier.entry);
  return earlier.device !== later.device && !sawEarlier;
}

function verdictOn(edits: SavedEdit[], final: SyncedRecord | undefined) {
  const last = edits.findLast((edit) => !edit.discarded);
  if (!final) return !last || last.entry.record.deleted ? 'last edit stands' : 'lost';

  const winner = edits.findLast((edit) => couldHaveMade(edit, final));
  if (!winner) return 'lost';
  const beaten = edits.slice(edits.indexOf(winner) + 1).filter((edit) => !edit.discarded);
  if (beaten.length === 0) return 'last edit stands';
  const excused =
    edits.some((edit) => edit.timeUnknown) && beaten.every((edit) => madeApart(winner, edit));
  return excused ? 'order unknowable' : 'lost';
}

/** For each record that was ever edited, whether the server ended with its last edit. */
export function judge(journal: SavedEdit[], onServer: readonly SyncedRecord[]) {
  const finals = lastByRecord(onServer);
  return [...new Set(journal.map(({ entry }) => recordKey(entry)))].map((key) => {
    const edits = journal.filter(({ entry }) => recordKey(entry) === key);
    const final = finals.get(key);
    return { verdict: verdictOn(edits, final), edits, final };
  });
}
