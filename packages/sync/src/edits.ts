import {
  PROFILE_ID,
  recordSchemas,
  type Change,
  type KindedRecord,
  type SyncedRecord,
  type RecordKind,
  type RecordStamp,
} from '@rotorbook/domain';
import type { z } from 'zod';

import { lastByRecord, recordKey } from './recordLists';

/** All the fields of a new record, or the id of a stored one and those that change. */
export type FieldsOf<Kind extends RecordKind> = Partial<
  Omit<z.input<(typeof recordSchemas)[Kind]>, keyof RecordStamp>
> & { id?: string };

export type Edit = {
  [Kind in RecordKind]: {
    kind: Kind;
    fields: FieldsOf<Kind>;
    seen?: FieldsOf<Kind>;
    deleted?: boolean;
    mergedInto?: string;
  };
}[RecordKind];

/** The whole record that `edit` makes. Throws the first rule that it breaks. */
export function stampEdit(edit: Edit, now: Date, newId: () => string): KindedRecord {
  const { kind, fields, deleted = false } = edit;
  const id = kind === 'profile' ? PROFILE_ID : (fields.id ?? newId());
  const stamped = { ...fields, id, deleted, updatedAt: now.toISOString() };
  const parsed = recordSchemas[kind].safeParse(stamped);
  if (!parsed.success) throw new Error(parsed.error.issues[0]?.message);
  return { kind, record: parsed.data } as KindedRecord;
}

/**
 * The server's time on the version that an edit was made from. The server ranks the edit above
 * that version, whatever the device's clock said.
 */
export function baseOf(
  { kind, record }: KindedRecord,
  held: readonly SyncedRecord[],
  queued: readonly Change[],
): string | null {
  const isSame = (other: KindedRecord) => other.record.id === record.id && other.kind === kind;
  const base = queued.find((change) => change.offeredBack && isSame(change)) ?? held.find(isSame);
  return base?.record.updatedAt ?? null;
}

/** What the device had from the server and the server no longer has, as after a restore. */
export function lostByServer(
  held: readonly SyncedRecord[],
  onServer: readonly SyncedRecord[],
): SyncedRecord[] {
  const theirs = lastByRecord(onServer);
  return held.filter(
    (mine) => mine.record.updatedAt > (theirs.get(recordKey(mine))?.record.updatedAt ?? ''),
  );
}
