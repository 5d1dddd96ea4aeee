import { PROFILE_ID, type RecordKind, type RecordStamp } from '@rotorbook/domain';

import { aircraftTable } from './tables/aircraft.table';
import { broughtForwardTable } from './tables/broughtForward.table';
import { column, computed, instant, type RecordTable, type Storage } from './tables/columns';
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

export function fieldsOf(kind: RecordKind): (Storage & { name: string })[] {
  const fields: Record<string, Storage> = {
    ...(kind === 'profile' ? PROFILE_STAMP : STAMP),
    ...((kind === 'aircraft' || kind === 'tag') && { mergedInto: column('merged_into', 'uuid') }),
    ...RECORD_TABLES[kind].fields,
  };
  return Object.entries(fields).map(([name, storage]) => ({ name, ...storage }));
}
