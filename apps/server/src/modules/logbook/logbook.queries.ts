import {
  TIME_FIELDS,
  type DayRange,
  type RecordKind,
  type RecordOf,
  type StoredRecord,
} from '@rotorbook/domain';
import type { Knex } from 'knex';

import {
  fieldsOf,
  RECORD_TABLES,
  SYNC_FIELDS,
  syncFieldsOf,
  type SyncField,
} from './logbook.tables';

/** A record with its seven kinds of time laid flat, as `selectRecords` gives it. */
export type RecordRow = Record<string, unknown>;

const SYNC_NAMES = Object.keys(SYNC_FIELDS);
const OUTSIDE_THE_RECORD = new Set([...TIME_FIELDS, ...SYNC_NAMES]);

const selection = (db: Knex, fields: { name: string; read: string }[]) =>
  db.raw(fields.map(({ name, read }) => `${read} as "${name}"`).join(', '));

/** Selects every field of a kind, for any user and with tombstones: the caller narrows it. */
export function selectRecords(
  db: Knex,
  kind: RecordKind,
): Knex.QueryBuilder<RecordRow, RecordRow[]> {
  return db<RecordRow>(RECORD_TABLES[kind].name).select<RecordRow[]>(selection(db, fieldsOf(kind)));
}

/** Adds to a selection of records what sync keeps beside them. */
export function syncColumns(db: Knex, kind: RecordKind, except?: SyncField): Knex.Raw {
  const wanted = syncFieldsOf(kind).filter(({ name }) => name !== except);
  return selection(db, wanted);
}

/** One user's records of a kind, with tombstones. A profile exists once it has been saved. */
export function selectOwned(db: Knex, userId: string, kind: RecordKind) {
  const records = selectRecords(db, kind);
  return kind === 'profile'
    ? records.where('id', userId).whereNotNull('profile_updated_at')
    : records.where('user_id', userId);
}

export function recordFromRow<Kind extends RecordKind>(kind: Kind, row: RecordRow): RecordOf<Kind> {
  const record: RecordRow = {};
  for (const field in row) if (!OUTSIDE_THE_RECORD.has(field)) record[field] = row[field];
  if (kind === 'flight' || kind === 'brought_forward') {
    const { day, night, weather, hood, nvg, nvs, sim } = row;
    record.tenths = { day, night, weather, hood, nvg, nvs, sim };
  }
  return record as RecordOf<Kind>;
}

export function storedFromRow(kind: RecordKind, row: RecordRow): StoredRecord {
  const stored: RecordRow = { kind, record: recordFromRow(kind, row) };
  for (const name of SYNC_NAMES) if (row[name]) stored[name] = row[name];
  return stored as StoredRecord;
}

export async function findLive<Kind extends RecordKind>(
  db: Knex,
  userId: string,
  kind: Kind,
  dated?: DayRange,
): Promise<RecordOf<Kind>[]> {
  const live = selectOwned(db, userId, kind);
  if (kind !== 'profile') live.where({ deleted: false });
  if (dated) live.whereBetween('date', [dated.start, dated.end]);
  return (await live).map((row) => recordFromRow(kind, row));
}

/** Runs several reads against one moment. Inside a transaction it is that transaction. */
export function inSnapshot<Result>(db: Knex, read: (db: Knex) => Promise<Result>): Promise<Result> {
  if (db.isTransaction) return read(db);
  return db.transaction(read, { isolationLevel: 'repeatable read', readOnly: true });
}
