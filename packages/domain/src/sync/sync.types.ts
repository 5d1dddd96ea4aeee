import type { KindedRecord, RecordKind } from '../record/record.kinds';

export const MAX_PUSH_CHANGES = 500;
export const PULL_PAGE_SIZE = 2000;

/** Tombstones count, since the server and every device keep them. */
export const MAX_LOGBOOK_RECORDS = 200_000;
export const LOGBOOK_FULL = 'A logbook can hold up to 200,000 records, deleted ones included';

export const CHANGE_OUTCOMES = ['applied', 'superseded', 'refused'] as const;
export type ChangeOutcome = (typeof CHANGE_OUTCOMES)[number];

/** A record as the server holds it, live or a tombstone. */
export type SyncedRecord<Kind extends RecordKind = RecordKind> = KindedRecord<Kind> & {
  /** On the tombstone of an aircraft or tag: the one of the same name that took its place. */
  mergedInto?: string;
};

export type Change = SyncedRecord & {
  /** The same on each retry of an edit, as its record is. */
  changeId: string;
  /** Rises with each edit made under one `deviceId`, whatever that device's clock does. */
  sequence?: number;
  /** The server's `updatedAt` on the version that the device held when the edit was made. */
  basedOn?: string | null;
  /** A record that the server once gave out and has lost. Its `updatedAt` is the server's own. */
  offeredBack?: boolean;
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
};
