import {
  type Day,
  memberName,
  type RecordOf,
  type Requirement,
  type StatusFlight,
  TIME_FIELDS,
} from '@rotorbook/domain';
import type { Knex } from 'knex';

import { recordFromRow, selectRecords } from '../logbook/logbook.queries';
import { fieldsOf } from '../logbook/logbook.tables';

export type SharingAviator = {
  userId: string;
  name: string;
  birthMonth: number | null;
  timeZone: string;
  lastSyncedAt: Date | null;
  unitIds: string[];
};

/** Each aviator who shares with any of these units, once. No other query decides who is seen. */
export async function selectSharingAviators(
  db: Knex,
  unitIds: readonly string[],
  onlyUserId?: string,
): Promise<SharingAviator[]> {
  const rows: (Omit<SharingAviator, 'name'> & Parameters<typeof memberName>[0])[] = await db(
    'unit_members',
  )
    .join('users', 'users.id', 'user_id')
    .whereIn('unit_id', unitIds)
    .where({ role: 'aviator', status: 'active', ...(onlyUserId && { user_id: onlyUserId }) })
    .groupBy('users.id')
    .orderBy('users.id')
    .select('users.id as userId', 'users.email', 'display_name as displayName', 'rank')
    .select('birth_month as birthMonth', 'time_zone as timeZone', 'last_synced_at as lastSyncedAt')
    .select(db.raw('json_agg(unit_id) as "unitIds"'));
  return rows.map(({ displayName, rank, email, ...aviator }) => ({
    ...aviator,
    name: memberName({ displayName, rank, email }),
  }));
}

/** Several users' live records of one kind, by user. */
export async function selectLiveByUser<Kind extends 'aircraft' | 'tag' | 'requirement'>(
  db: Knex,
  kind: Kind,
  userIds: readonly string[],
): Promise<Map<unknown, RecordOf<Kind>[]>> {
  const rows = await selectRecords(db, kind)
    .select('user_id')
    .whereIn('user_id', userIds)
    .where({ deleted: false });
  const byUser = new Map<unknown, RecordOf<Kind>[]>(userIds.map((id) => [id, []]));
  for (const row of rows) byUser.get(row.user_id)?.push(recordFromRow(kind, row));
  return byUser;
}

const STATUS_FIELDS = ['date', 'aircraftId', 'sortieId', 'tagIds', ...TIME_FIELDS];
type Figures = [
  day: number,
  night: number,
  weather: number,
  hood: number,
  nvg: number,
  nvs: number,
  sim: number,
];
type FlightCells = [
  id: string | null,
  date: Day,
  aircraftId: string,
  sortieId: string | null,
  tagIds: string[],
  ...Figures,
];

function flightOf([
  id,
  date,
  aircraftId,
  sortieId,
  tagIds,
  day,
  night,
  weather,
  hood,
  nvg,
  nvs,
  sim,
]: FlightCells): StatusFlight {
  return {
    id: id ?? undefined,
    date,
    aircraftId,
    sortieId,
    tagIds,
    tenths: { day, night, weather, hood, nvg, nvs, sim },
  };
}

type Search = { askedColumns: string; id: string; where: string; limit: string };

/** Runs one search for each thing asked, and gives each its flights, newest first. */
async function searchFlights(
  db: Knex,
  asked: readonly object[],
  search: Search,
): Promise<StatusFlight[][]> {
  if (asked.length === 0) return [];
  const reads = new Map(fieldsOf('flight').map(({ name, read }) => [name, read]));
  const { rows } = await db.raw<{ rows: { flights: FlightCells[] }[] }>(
    `select to_json(array(
       select json_build_array(${search.id}, ${STATUS_FIELDS.map((name) => reads.get(name)).join()})
       from flights
       where user_id = "userId" and not deleted and ${search.where}
       order by date desc limit ${search.limit}
     )) as flights
     from rows from (json_to_recordset(?) as ("userId" uuid, ${search.askedColumns})) with ordinality
     order by ordinality`,
    [JSON.stringify(asked)],
  );
  return rows.map(({ flights }) => flights.map(flightOf));
}

export function selectFlightsSince(db: Knex, asked: readonly { userId: string; since: Day }[]) {
  return searchFlights(db, asked, {
    askedColumns: 'since date',
    id: 'null',
    where: 'date >= since',
    limit: 'all',
  });
}

export type OlderFlights = Pick<Requirement, 'aircraftIds' | 'category' | 'tagId'> & {
  userId: string;
  before: Day;
  /** Null for all of them. */
  count: number | null;
};

/** Leaves out only flights that cannot count. A tag on one entry of a sortie covers the rest. */
export function selectOlderFlights(db: Knex, asked: readonly OlderFlights[]) {
  const hours = TIME_FIELDS.map((field) => `when '${field}' then ${field}_hrs > 0`);
  return searchFlights(db, asked, {
    askedColumns: 'before date, "aircraftIds" uuid[], category text, "tagId" uuid, count int',
    id: 'id',
    limit: 'count',
    where: `date < before
      and (cardinality("aircraftIds") = 0 or aircraft_id = any("aircraftIds"))
      and case category ${hours.join(' ')}
        when 'tag' then sortie_id is not null or exists (
          select from flight_tags
          where flight_tags.user_id = "userId" and flight_id = flights.id and tag_id = "tagId")
        else true end`,
  });
}
