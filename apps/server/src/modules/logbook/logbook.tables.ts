import {
  PROFILE_ID,
  type RecordKind,
  type RecordStamp,
  type StoredRecord,
} from '@rotorbook/domain';

import { aircraftTable } from './tables/aircraft.table';
import { broughtForwardTable } from './tables/broughtForward.table';
import { column, computed, instant, json, type RecordTable, type Storage } from './tables/columns';
import { flightTable } from './tables/flight.table';
import { profileTable } from './tables/profile.table';
import { requirementTable } from './tables/requirement.table';
import { tagTable } from './tables/tag.table';

/** Reads and writes are both built from this. */
export const RECORD_TABLES: { [Kind in RecordKind]: RecordTable<Kind> } = {
  profile: profileTable,
  aircraft: aircraftTable,
  tag: tagTable,
  requirement: requirementTable,
  brought_forward: broughtForwardTable,
  flight: flightTable,
};

const STAMP: Record<keyof RecordStamp, Storage> = {
  id: column('id', 'uuid'),
  updatedAt: instant('updated_at'),
  deleted: column('deleted', 'boolean'),
};

const PROFILE_STAMP: typeof STAMP = {
  id: computed(`'${PROFILE_ID}'`),
  updatedAt: instant('profile_updated_at'),
  deleted: computed('false'),
};

type Field = Storage & { name: string };

const listed = (fields: Record<string, Storage>): Field[] =>
  Object.entries(fields).map(([name, storage]) => ({ name, ...storage }));

export function fieldsOf(kind: RecordKind): Field[] {
  return listed({ ...(kind === 'profile' ? PROFILE_STAMP : STAMP), ...RECORD_TABLES[kind].fields });
}

export type SyncField = Exclude<keyof StoredRecord, 'kind' | 'record'>;

/** What sync keeps beside each record. */
export const SYNC_FIELDS: Record<SyncField, Storage> = {
  mergedInto: column('merged_into', 'uuid'),
  asWritten: json('as_written'),
  conflicts: json('conflicts'),
  writes: json('field_writes'),
};

const UNUSED_SYNC_FIELDS: Partial<Record<RecordKind, string[]>> = {
  profile: ['mergedInto', 'asWritten'],
  tag: ['asWritten'],
  flight: ['mergedInto'],
};

export function syncFieldsOf(kind: RecordKind): Field[] {
  return listed(SYNC_FIELDS).filter(({ name }) => !UNUSED_SYNC_FIELDS[kind]?.includes(name));
}
