import type { Fields, KindedRecord, RecordKind, RecordOf } from '../record/record.kinds';

export const MAX_PUSH_CHANGES = 500;
export const PULL_PAGE_SIZE = 2000;

/** Tombstones count, since the server and every device keep them. */
export const MAX_LOGBOOK_RECORDS = 200_000;
export const LOGBOOK_FULL = 'A logbook can hold up to 200,000 records, deleted ones included';

/** The app names its version in this header, and a server that no longer syncs with it gives this code. */
export const APP_VERSION_HEADER = 'rotorbook-version';
export const UPDATE_REQUIRED = 'update_required';

export const CHANGE_OUTCOMES = ['applied', 'superseded', 'refused'] as const;
type ChangeOutcome = (typeof CHANGE_OUTCOMES)[number];

/** An edit that lost to one made apart from it. It stays with its record until the pilot has chosen. */
export type Conflict = {
  id: string;
  parts: string[];
  /** The losing values of the fields that `parts` name. */
  lost: Fields;
  madeAt: string;
};

/** A record as the server gives it out, live or a tombstone. */
export type SyncedRecord<Kind extends RecordKind = RecordKind> = KindedRecord<Kind> & {
  /** On a tombstone: the record that took its place. */
  mergedInto?: string;
  /** Fields that named a merged or deleted aircraft or tag, as they were. Restoring it puts them back. */
  asWritten?: Fields;
  conflicts?: Conflict[];
};

/** When a part's value was typed, and the record's `updatedAt` once it was stored, in milliseconds. */
export type FieldWrite = [madeAt: number, version: number];

/** A record as the server holds it. One that was written only once needs no `writes`. */
export type StoredRecord<Kind extends RecordKind = RecordKind> = SyncedRecord<Kind> & {
  writes?: Record<string, FieldWrite>;
};

/** A record's id and the fields that change. */
export type RecordPatch<Kind extends RecordKind = RecordKind> = {
  [Each in Kind]: {
    kind: Each;
    record: Partial<RecordOf<Each>> & { id: string };
    mergedInto?: string;
  };
}[Kind];

export type Change = RecordPatch & {
  /** The same on each retry of an edit, as its record is. */
  changeId: string;
  /** Rises with each edit made under one `deviceId`, whatever that device's clock does. */
  sequence?: number;
  /** The server's `updatedAt` on the version that the device held when the edit was made. */
  basedOn?: string | null;
  /** A record that the server once gave out and has lost. Its `updatedAt` is the server's own. */
  offeredBack?: boolean;
  /** The members of its sets that the edit adds, alters or removes, as `tagIds/<id>`. */
  members?: string[];
  /** On a new requirement: those like it that the device showed. It is merged with any other. */
  besides?: string[];
  /** On a flight: the edit is of its whole sortie, so a part that was added apart keeps with it. */
  withSortie?: boolean;
  /** On an edit that 1.0.0 queued: the values that it started from. */
  seen?: Fields;
  /** The ids of conflicts that the pilot has reviewed. Such a change does nothing else. */
  dismissed?: string[];
};

export type PushRequest = {
  /** The device's clock at this attempt. */
  sentAt: string;
  changes: Change[];
  deviceId?: string;
  /** The device's cursor, so that a restored database is noticed before anything is written. */
  since?: string | null;
};

export type ChangeResult = {
  changeId: string;
  outcome: ChangeOutcome;
  /** Why the change was refused. */
  message?: string;
  /** What the server holds under the record's id, where that is not this change's version. */
  record?: KindedRecord['record'];
  mergedInto?: string;
};

export type PushReply = {
  results: ChangeResult[];
  /** The same place as `since`, but it also vouches for this push. */
  cursor: string;
  /** The database is older than `since`. Nothing was written: pull, then push again. */
  reset: boolean;
};

export type PullReply = {
  cursor: string;
  hasMore: boolean;
  changes: SyncedRecord[];
  /** How many records the following pages hold. */
  remaining: number;
  /** The database is older than `since`, and this is the first page of a pull from the start. */
  reset: boolean;
};

/** What the server remembers of a change that it did not refuse. */
export type SettledChange = {
  changeId: string;
  kind: RecordKind;
  recordId: string;
  outcome: Exclude<ChangeOutcome, 'refused'>;
  deviceId: string;
  /** The record's `updatedAt` as it was sent, in milliseconds. */
  stampedAt: number;
  /** The change's own, or the device's clock where it gave none. */
  sequence: number;
  /** When the edit was made, in milliseconds by the server's clock. */
  madeAt: number;
  /** The `updatedAt` that it gave the record, or -1. Receipts from 1.0.0 hold that in `madeAt`. */
  version?: number;
};
