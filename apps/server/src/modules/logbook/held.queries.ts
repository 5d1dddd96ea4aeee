import type { RecordKind, StoredRecord } from '@rotorbook/domain';
import type { Knex } from 'knex';

import {
  selectOwned,
  selectRecords,
  storedFromRow,
  syncColumns,
  type RecordRow,
} from './logbook.queries';

// Ids are looked up in a lateral join. Given a list, PostgreSQL may read all of a user's rows instead.

type FlightChoice = Partial<Record<'flight' | 'sortie' | 'aircraft' | 'tag', string[]>> & {
  /** Also those that have followed a merge or lost a deleted tag. */
  repointed?: boolean;
};

/** The flights with these ids, sorties, aircraft or tags. One may come more than once. */
function selectFlights(db: Knex, userId: string, choice: FlightChoice) {
  const { flight = [], sortie = [], aircraft = [], tag = [], repointed = false } = choice;
  const byId =
    'lateral (select * from flights where user_id = ? and id = wanted limit 1) as flights';
  const named = selectRecords(db, 'flight').from<RecordRow>(
    db.raw(`unnest(?::uuid[]) as wanted, ${byId}`, [flight, userId]),
  );
  if (sortie.length + aircraft.length + tag.length === 0 && !repointed) return [named];

  const tagged = 'select flight_id from flight_tags where user_id = ? and tag_id = any(?)';
  const pointing = `(aircraft_id = any(?) or id in (${tagged}) or tag_counts @> any(?::jsonb[])
                     or sortie_id = any(?) or (? and as_written is not null))`;
  const counts = tag.map((tagId) => JSON.stringify([{ tagId }]));
  const values = [aircraft, userId, tag, counts, sortie, repointed];
  return [named, selectOwned(db, userId, 'flight').whereRaw(pointing, values)];
}

/** Every record of these kinds in one statement, but of flights only those chosen. */
export async function findHeld(
  db: Knex,
  userId: string,
  kinds: RecordKind[],
  flights: FlightChoice,
): Promise<StoredRecord[]> {
  if (kinds.length === 0) return [];
  const selects = kinds.flatMap((kind) => {
    const ofKind =
      kind === 'flight' ? selectFlights(db, userId, flights) : [selectOwned(db, userId, kind)];
    return ofKind.map((select) =>
      db.raw('select ?::text as kind, to_json(held) as row from ? as held', [
        kind,
        select.select(syncColumns(db, kind)),
      ]),
    );
  });
  const rows: { kind: RecordKind; row: RecordRow }[] = await db.unionAll(selects);
  return rows.map(({ kind, row }) => storedFromRow(kind, row));
}
