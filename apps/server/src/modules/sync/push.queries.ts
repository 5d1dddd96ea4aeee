import type { RecordKind, SettledChange, SyncedRecord } from '@rotorbook/domain';
import type { Knex } from 'knex';

import { selectOwned, syncedFromRow, type RecordRow } from '../logbook/logbook.queries';

type Ids = Record<'flight' | 'aircraft' | 'tag', string[]>;

/** The flights with these ids, in these aircraft or with these tags. */
function selectFlightsTouching(db: Knex, userId: string, ids: Ids) {
  return selectOwned(db, userId, 'flight').where((any) => {
    any.whereRaw('id = any(?)', [ids.flight]);
    if (ids.aircraft.length > 0) any.orWhereRaw('aircraft_id = any(?)', [ids.aircraft]);
    if (ids.tag.length > 0) {
      const tagged = 'select flight_id from flight_tags where user_id = ? and tag_id = any(?)';
      any.orWhereRaw(`id in (${tagged})`, [userId, ids.tag]);
    }
  });
}

/** Every record of these kinds in one statement, but of flights only those that touch `ids`. */
export async function findHeld(
  db: Knex,
  userId: string,
  kinds: RecordKind[],
  ids: Ids,
): Promise<SyncedRecord[]> {
  if (kinds.length === 0) return [];
  const { rows } = await db.raw<{ rows: { kind: RecordKind; row: RecordRow }[] }>(
    kinds
      .map(() => 'select ?::text as kind, to_json(held) as row from ? as held')
      .join(' union all '),
    kinds.flatMap((kind) => [
      kind,
      kind === 'flight' ? selectFlightsTouching(db, userId, ids) : selectOwned(db, userId, kind),
    ]),
  );
  return rows.map(({ kind, row }) => syncedFromRow(kind, row));
}

export async function findHistory(
  db: Knex,
  userId: string,
  recordIds: string[],
): Promise<SettledChange[]> {
  const { rows } = await db.raw<{ rows: SettledChange[] }>(
    `select change_id as "changeId", record_id as "recordId", outcome, device_id as "deviceId",
            sequence::float8, made_at::float8 as "madeAt"
       from unnest(?::uuid[]) as wanted,
            lateral (select * from settled_changes
                      where user_id = ? and record_id = wanted order by change_id) as found`,
    [[...new Set(recordIds)], userId],
  );
  return rows;
}

export async function insertHistory(
  db: Knex,
  userId: string,
  settled: SettledChange[],
): Promise<void> {
  if (settled.length === 0) return;
  await db.raw(
    `insert into settled_changes
       (user_id, change_id, record_id, outcome, device_id, sequence, made_at)
     select ?, * from json_to_recordset(?) as given(
       "changeId" text, "recordId" uuid, outcome text, "deviceId" text, sequence int8, "madeAt" int8)`,
    [userId, JSON.stringify(settled)],
  );
}
