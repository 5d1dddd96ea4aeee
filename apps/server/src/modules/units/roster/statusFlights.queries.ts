import { type Day, type Requirement, type StatusFlight, TIME_FIELDS } from '@rotorbook/domain';
import type { Knex } from 'knex';

/** Runs `select` once for each thing asked, whose fields it sees as columns. */
async function selectForEach(
  db: Knex,
  asked: readonly object[],
  columns: string,
  select: string,
): Promise<StatusFlight[][]> {
  const { rows } = await db.raw<{ rows: { flights: StatusFlight[] }[] }>(
    `select to_json(array(select flight from (${select}) as flight)) as flights
     from rows from (json_to_recordset(?) as ("userId" uuid, through date, ${columns})) with ordinality
     order by ordinality`,
    [JSON.stringify(asked)],
  );
  return rows.map(({ flights }) => flights);
}

function tenthsFrom(hours: (column: string) => string): string {
  const pairs = TIME_FIELDS.map((field) => `'${field}', (${hours(`${field}_hrs`)} * 10)::int`);
  return `json_build_object(${pairs.join()}) as tenths`;
}

const OWN_FLIGHTS = 'flights where user_id = "userId" and date <= through and not deleted';
const ITS_TAGS =
  'select tag_id from flight_tags where flight_tags.user_id = "userId" and flight_id = flights.id';

type SumsWanted = { userId: string; through: Day; cuts: Day[]; countedTagIds: string[] };

/**
 * The flights from the first of `cuts` on, newest first. Those that no minimum can tell apart are
 * added up into one: alike in aircraft and counted tags, between the same two cuts, and on the same
 * side of the caps in `categoryTenths`.
 */
export function selectSummedFlights(db: Knex, asked: readonly SumsWanted[]) {
  return selectForEach(
    db,
    asked,
    'cuts date[], "countedTagIds" uuid[]',
    `select max(date) as date, aircraft_id as "aircraftId", ${tenthsFrom((column) => `sum(${column})`)},
       case when cardinality("countedTagIds") = 0 then '{}'
         else array(${ITS_TAGS} and tag_id = any("countedTagIds")) end as "tagIds"
     from ${OWN_FLIGHTS} and date >= cuts[1]
     group by aircraft_id, "tagIds", width_bucket(date, cuts),
       nvg_hrs + nvs_hrs > night_hrs, hood_hrs + weather_hrs > day_hrs + night_hrs
     order by max(date) desc`,
  );
}

type FlightsWanted = Pick<Requirement, 'aircraftIds' | 'category' | 'tagId'> & {
  userId: string;
  through: Day;
  /** Null for all of them. */
  count: number | null;
};

/** Leaves out only flights that cannot count. A tag on one entry of a sortie covers the rest. */
export function selectNewestFlights(db: Knex, asked: readonly FlightsWanted[]) {
  const hasTime = TIME_FIELDS.map((field) => `when '${field}' then ${field}_hrs > 0`);
  return selectForEach(
    db,
    asked,
    '"aircraftIds" uuid[], category text, "tagId" uuid, count int',
    `select date, aircraft_id as "aircraftId", ${tenthsFrom((column) => column)},
       sortie_id as "sortieId", array(${ITS_TAGS} and tag_id = "tagId") as "tagIds"
     from ${OWN_FLIGHTS}
       and (cardinality("aircraftIds") = 0 or aircraft_id = any("aircraftIds"))
       and case category ${hasTime.join(' ')}
         when 'tag' then sortie_id is not null or exists (${ITS_TAGS} and tag_id = "tagId" offset 0)
         else true end
     order by date desc limit count`,
  );
}
