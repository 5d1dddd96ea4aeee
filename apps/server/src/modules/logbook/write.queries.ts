import type { Flight, RecordKind, RecordOf } from '@rotorbook/domain';
import type { Knex } from 'knex';

import type { RecordRow } from './logbook.queries';
import { fieldsOf, RECORD_TABLES } from './logbook.tables';

export type Revision = { revision: number; epoch: string };

type Written<Kind extends RecordKind> = { record: RecordOf<Kind>; mergedInto?: string };
type Write = { userId: string; revision: number; importBatchId?: string };
type Column = { column: string; type: string; values: unknown[] };

const namesOf = (columns: Column[]) => columns.map(({ column }) => column);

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

/** The records turned on their side: for each column, its value in every record. */
function columnsOf<Kind extends RecordKind>(
  kind: Kind,
  records: readonly Written<Kind>[],
): Column[] {
  const valueOf = (field: string, written: Written<Kind>): unknown => {
    const record: RecordRow & { tenths?: RecordRow } = written.record;
    return field === 'mergedInto' ? written.mergedInto : (record[field] ?? record.tenths?.[field]);
  };
  const columns = fieldsOf(kind).flatMap(({ name, write }) => {
    if (!write) return [];
    const { encode = (value) => value } = write;
    return { ...write, values: records.map((each) => encode(valueOf(name, each)) ?? null) };
  });
  const { derived } = RECORD_TABLES[kind];
  if (!derived) return columns;
  const values = records.map(({ record }) => derived.of(record));
  return [...columns, { column: derived.column, type: 'text', values }];
}

/** A SELECT whose rows are made from one array for each column. */
function rowsOf(trx: Knex, columns: Column[]): Knex.Raw {
  return trx.raw(
    `select ${columns.map(({ column, type }) => `given.${column}::${type}`).join()}
       from unnest(${columns.map(() => '?::text[]').join()}) as given(${namesOf(columns).join()})`,
    columns.map(({ values }) => values as Knex.Value),
  );
}

/** Writes all the records of one kind in one statement. */
export async function upsertRecords<Kind extends RecordKind>(
  trx: Knex,
  { userId, revision, importBatchId }: Write,
  kind: Kind,
  records: readonly Written<Kind>[],
): Promise<void> {
  const columns = columnsOf(kind, records);
  if (kind === 'profile') {
    const update = `update users set (${namesOf(columns).join()}) = (?) where id = ?`;
    await trx.raw(update, [rowsOf(trx, columns), userId]);
    return;
  }

  const fill = (column: string, type: string, value: unknown) =>
    columns.push({ column, type, values: records.map(() => value) });
  fill('revision', 'int', revision);
  // Only an import names a batch, so a later edit leaves the flight in the batch that brought it.
  if (kind === 'flight' && importBatchId) fill('import_batch_id', 'uuid', importBatchId);

  const names = namesOf(columns);
  const updates = names.filter((name) => name !== 'id').map((name) => `${name} = excluded.${name}`);
  await trx.raw(
    `insert into ${RECORD_TABLES[kind].name} (user_id, ${names.join()})
     select ?, * from (?) as written
     on conflict (user_id, id) do update set ${updates.join()}`,
    [userId, rowsOf(trx, columns)],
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
