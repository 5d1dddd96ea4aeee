import type { Flight, RecordKind, RecordOf } from '@rotorbook/domain';
import type { Knex } from 'knex';

import { fieldsOf, RECORD_TABLES } from './logbook.tables';

export type Revision = { revision: number; epoch: string };

type Written<Kind extends RecordKind> = { record: RecordOf<Kind>; mergedInto?: string };
type Write = { userId: string; revision: number; importBatchId?: string };

/** Holds the user's row until the transaction ends. False if the account is gone. */
export async function lockUser(trx: Knex, userId: string): Promise<boolean> {
  const locked = await trx('users').where({ id: userId }).forNoKeyUpdate().first('id');
  return locked !== undefined;
}

export async function raiseRevision(
  trx: Knex,
  userId: string,
  kinds: RecordKind[],
): Promise<Revision> {
  const { rows } = await trx.raw<{ rows: [Revision] }>(
    `with raised as (
       update users
          set revision = revision + 1,
              kind_revisions = kind_revisions ||
                (select jsonb_object_agg(kind, revision + 1) from unnest(?::text[]) as kind)
        where id = ?
       returning id, revision)
     insert into revisions (user_id, revision, epoch)
     select id, revision, right(gen_random_uuid()::text, 12) from raised
     returning revision, epoch`,
    [kinds, userId],
  );
  return rows[0];
}

/** The kind's columns, and a SELECT list and a FROM item that fill them from one JSON parameter. */
function rowsFromJson(kind: RecordKind) {
  const { derived } = RECORD_TABLES[kind];
  const stored = fieldsOf(kind).flatMap(({ name, write }) => (write ? [{ name, ...write }] : []));
  if (derived)
    stored.push({ name: 'derived', column: derived.column, type: 'text', value: 'derived' });
  const types = stored.map(({ name, type }) => `"${name}" ${type}`);
  return {
    columns: stored.map(({ column }) => column),
    values: stored.map(({ value }) => value),
    source: `json_to_recordset(?) as given(${types.join()})`,
  };
}

function toJson<Kind extends RecordKind>(kind: Kind, records: readonly Written<Kind>[]): string {
  const { derived } = RECORD_TABLES[kind];
  const rows = records.map(({ record, mergedInto }) => {
    const { tenths, tagIds, ...fields }: Partial<Flight> = record;
    return Object.assign(fields, tenths, { mergedInto, derived: derived?.of(record) });
  });
  return JSON.stringify(rows);
}

/** Writes all the records of one kind in one statement. */
export async function upsertRecords<Kind extends RecordKind>(
  trx: Knex,
  { userId, revision, importBatchId }: Write,
  kind: Kind,
  records: readonly Written<Kind>[],
): Promise<void> {
  const { columns, values, source } = rowsFromJson(kind);
  const json = toJson(kind, records);
  if (kind === 'profile') {
    const profile = `(${columns.join()}) = (select ${values.join()} from ${source})`;
    await trx.raw(`update users set ${profile} where id = ?`, [json, userId]);
    return;
  }

  // Only an import names a batch, so a later edit leaves the flight in the batch that brought it.
  const shared = {
    revision,
    ...(kind === 'flight' && importBatchId && { import_batch_id: importBatchId }),
  };
  const written = [...Object.keys(shared), ...columns];
  const updates = written
    .filter((name) => name !== 'id')
    .map((name) => `${name} = excluded.${name}`);
  await trx.raw(
    `insert into ${RECORD_TABLES[kind].name} (user_id, ${written.join()})
     select ?, ${Object.keys(shared).fill('?').join()}, ${values.join()} from ${source}
     on conflict (user_id, id) do update set ${updates.join()}`,
    [userId, ...Object.values(shared), json],
  );
}

export async function replaceFlightTags(
  trx: Knex,
  userId: string,
  flights: readonly Flight[],
): Promise<void> {
  await trx.raw('delete from flight_tags where user_id = ? and flight_id = any(?)', [
    userId,
    flights.map(({ id }) => id),
  ]);
  const links = flights.flatMap(({ id, tagIds }) =>
    tagIds.map((tag, position) => ({ flight: id, tag, position })),
  );
  if (links.length === 0) return;
  await trx.raw(
    `insert into flight_tags (user_id, flight_id, tag_id, position)
     select ?, * from json_to_recordset(?) as given(flight uuid, tag uuid, position smallint)`,
    [userId, JSON.stringify(links)],
  );
}
