import {
  aircraftKey,
  importHash,
  PROFILE_ID,
  tagKey,
  TIME_FIELDS,
  type RecordKind,
  type RecordOf,
} from '@rotorbook/domain';

import { column, computed, hours, idList, instant, json, type Storage } from './logbook.columns';

const STAMP = {
  id: column('id', 'uuid'),
  updatedAt: instant('updated_at'),
  deleted: column('deleted', 'boolean'),
};

const NAMED = {
  archived: column('archived', 'boolean'),
  mergedInto: column('merged_into', 'uuid'),
};

const HOURS_IN_AIRCRAFT = {
  aircraftId: column('aircraft_id', 'uuid'),
  ...Object.fromEntries(TIME_FIELDS.map((field) => [field, hours(`${field}_hrs`)])),
};

type RecordTable<Kind extends RecordKind> = {
  name: string;
  fields: Record<string, Storage>;
  /** A text column that only the server has, and how a record fills it. */
  derived?: { column: string; of: (record: RecordOf<Kind>) => string | null };
};

/** Where each kind of record lives. Reads and writes are both built from this. */
export const RECORD_TABLES: { [Kind in RecordKind]: RecordTable<Kind> } = {
  profile: {
    name: 'users',
    fields: {
      id: computed(`'${PROFILE_ID}'`),
      updatedAt: instant('profile_updated_at'),
      deleted: computed('false'),
      displayName: column('display_name'),
      rank: column('rank'),
      birthMonth: column('birth_month', 'int'),
      theme: column('theme'),
    },
  },
  aircraft: {
    name: 'aircraft',
    fields: {
      ...STAMP,
      ...NAMED,
      designation: column('designation'),
      simulator: column('simulator', 'boolean'),
    },
    derived: {
      column: 'name_key',
      of: ({ deleted, designation }) => (deleted ? null : aircraftKey(designation)),
    },
  },
  tag: {
    name: 'tags',
    fields: { ...STAMP, ...NAMED, name: column('name'), color: column('color') },
    derived: { column: 'name_key', of: ({ deleted, name }) => (deleted ? null : tagKey(name)) },
  },
  requirement: {
    name: 'requirements',
    fields: {
      ...STAMP,
      kind: column('kind'),
      name: column('name'),
      aircraftIds: idList('aircraft_ids'),
      category: column('category'),
      tagId: column('tag_id', 'uuid'),
      minTenths: hours('min_hours'),
      windowDays: column('window_days', 'int'),
      dueDate: column('due_date', 'date'),
      warnDays: column('warn_days', 'int'),
      countsSimulator: column('counts_simulator', 'boolean'),
      accumulate: column('accumulate', 'boolean'),
      span: column('span'),
      repeatMonths: column('repeat_months', 'int'),
      lastDoneOn: column('last_done_on', 'date'),
      createdOn: column('created_on', 'date'),
      adjustments: json('adjustments'),
    },
  },
  brought_forward: {
    name: 'brought_forward',
    fields: {
      ...STAMP,
      ...HOURS_IN_AIRCRAFT,
      asOf: column('as_of', 'date'),
      duties: json('duties'),
      combatTenths: hours('combat_hrs'),
      imminentDangerTenths: hours('imminent_danger_hrs'),
    },
  },
  flight: {
    name: 'flights',
    fields: {
      ...STAMP,
      ...HOURS_IN_AIRCRAFT,
      date: column('date', 'date'),
      tailNumber: column('tail_number'),
      mission: column('mission'),
      dutyPosition: column('duty_position'),
      crewSeat: column('crew_seat'),
      notes: column('notes'),
      source: column('source'),
      sortieId: column('sortie_id', 'uuid'),
      tagIds: computed(`to_json(array(
        select tag_id from flight_tags
         where flight_tags.user_id = flights.user_id and flight_id = flights.id
         order by position))`),
    },
    derived: { column: 'import_hash', of: importHash },
  },
};

export function fieldsOf(kind: RecordKind): (Storage & { name: string })[] {
  const { fields } = RECORD_TABLES[kind];
  return Object.entries(fields).map(([name, storage]) => ({ name, ...storage }));
}
