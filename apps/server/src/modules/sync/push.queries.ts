import type { RecordKind, SyncedRecord } from '@rotorbook/domain';
import type { Knex } from 'knex';

import {
  selectOwned,
  selectRecords,
  syncedFromRow,
  type RecordRow,
} from '../logbook/logbook.queries';

// Ids are looked up in a lateral join. Given a list, PostgreSQL may read all of a user's rows instead.

type Ids = Record<'flight' | 'aircraft' | 'tag', string[]>;

/** The flights with these ids, in these aircraft or with these tags. One may come more than once. */
function selectFlightsTouching(db: Knex, userId: string, { flight, aircraft, tag }: Ids) {
  const byId =
    'lateral (select * from flights where user_id = ? and id = wanted limit 1) as flights';
  const named = selectRecords(db, 'flight').from<RecordRow>(
    db.raw(`unnest(?::uuid[]) as wanted, ${byId}`, [flight, userId]),
  );
  if (aircraft.length + tag.length === 0) return [named];

  const tagged = 'select flight_id from flight_tags where user_id = ? and tag_id = any(?)';
  const pointing = `(aircraft_id = any(?) or id in (${tagged}))`;
  return [named, selectOwned(db, userId, 'flight').whereRaw(pointing, [aircraft, userId, tag])];
}

/** Every record of these kinds in one statement, but of flights only those that touch `ids`. */
export async function findHeld(
  db: Knex,
  userId: string,
  kinds: RecordKind[],
  ids: Ids,
): Promise<SyncedRecord[]> {
  if (kinds.length === 0) return [];
  const selects = kinds.flatMap((kind) => {
    const ofKind =
      kind === 'flight' ? selectFlightsTouching(db, userId, ids) : [selectOwned(db, userId, kind)];
    return ofKind.map((select) =>
      db.raw('select ?::text as kind, to_json(held) as row from ? as held', [kind, select]),
    );
  });
  const rows: { kind: RecordKind; row: RecordRow }[] = await db.unionAll(selects);
  return rows.map(({ kind, row }) => syncedFromRow(kind, row));
}
