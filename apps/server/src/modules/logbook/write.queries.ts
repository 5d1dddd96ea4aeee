import type { Flight, RecordKind, RecordOf } from '@rotorbook/domain';
import type { Knex } from 'knex';

import type { RecordRow } from './logbook.queries';
import { fieldsOf, RECORD_TABLES, SYNC_FIELDS, syncFieldsOf } from './logbook.tables';

export type LockedUser = { recordCount: number; timeZone: string };
export type Revision = { revision: number; epoch: string };

type Written<Kind extends RecordKind> = RecordRow & { record: RecordOf<Kind> };
export type Write = { userId: string; revision: number; importBatchId?: string };
type Column<Kind extends RecordKind> = {
  column: string;
  type: string;
  valueIn: (written: Written<Kind>) => unknown;
};

const KEY = ['user_id', 'id'];

const namesOf = (columns: { column: string }[]) => columns.map(({ column }) => column);

/** Holds the user's row until the transaction ends. Gives nothing if the account is gone. */
export async function lockUser(trx: Knex, userId: string): Promise<LockedUser | undefined> {
  return trx('users')
    .where({ id: userId })
    .forNoKeyUpdate()
    .first('record_count as recordCount', 'time_zone as timeZone');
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

function columnsOf<Kind extends RecordKind>(kind: Kind): Column<Kind>[] {
  const columns = [...fieldsOf(kind), ...syncFieldsOf(kind)].flatMap(({ name, write }) => {
    if (!write) return [];
    const { column, type, encode = (value) => value } = write;
    const isBesideRecord = name in SYNC_FIELDS;
    const valueIn = (written: Written<Kind>) => {
      const record: RecordRow & { tenths?: RecordRow } = written.record;
      return encode(isBesideRecord ? written[name] : (record[name] ?? record.tenths?.[name]));
    };
    return { column, type, valueIn };
  });
  const { derived } = RECORD_TABLES[kind];
  if (derived) {
    columns.push({
      column: derived.column,
      type: 'text',
      valueIn: ({ record }) => derived.of(record),
    });
  }
  return columns;
}

/** A SELECT that gives a row for each record, all from one parameter. */
function rowsOf<Kind extends RecordKind>(
  trx: Knex,
  columns: Column<Kind>[],
  records: readonly Written<Kind>[],
): Knex.Raw {
  const cells = columns.map(({ type }, index) => `(cells ->> ${index})::${type}`);
  const rows = records.map((written) => columns.map(({ valueIn }) => valueIn(written)));
  return trx.raw(`select ${cells.join()} from jsonb_array_elements(?) as cells`, [
    JSON.stringify(rows),
  ]);
}

/** Writes all the records of one kind in one statement, and gives how many of them are new. */
export async function upsertRecords<Kind extends RecordKind>(
  trx: Knex,
  { userId, revision, importBatchId }: Write,
  kind: Kind,
  records: readonly Written<Kind>[],
): Promise<number> {
  const columns = columnsOf(kind);
  if (kind === 'profile') {
    const update = `update users set (${namesOf(columns).join()}) = (?) where id = ?`;
    await trx.raw(update, [rowsOf(trx, columns, records), userId]);
    return 0;
  }

  const fill = (column: string, type: string, value: unknown) =>
    columns.push({ column, type, valueIn: () => value });
  fill('user_id', 'uuid', userId);
  fill('revision', 'int', revision);
  // Only an import names a batch, so a later edit leaves the flight in the batch that brought it.
  if (kind === 'flight' && importBatchId) fill('import_batch_id', 'uuid', importBatchId);

  const names = namesOf(columns);
  const updates = names
    .filter((name) => !KEY.includes(name))
    .map((name) => `${name} = excluded.${name}`);
  // PostgreSQL leaves xmax at 0 on a row that the statement inserted rather than updated.
  const { rows } = await trx.raw<{ rows: [{ added: number }] }>(
    `with written as (
       insert into ${RECORD_TABLES[kind].name} (${names.join()}) ?
       on conflict (${KEY.join()}) do update set ${updates.join()}
       returning xmax = 0 as is_new)
     update users set record_count = record_count + added
       from (select count(*)::int as added from written where is_new) as counted
      where id = ?
     returning added`,
    [rowsOf(trx, columns, records), userId],
  );
  return rows[0].added;
}

export async function deleteFlightTags(
  trx: Knex,
  userId: string,
  flights: readonly Flight[],
): Promise<void> {
  const ids = flights.map(({ id }) => id);
  await trx.raw('delete from flight_tags where user_id = ? and flight_id = any(?)', [userId, ids]);
}

export async function insertFlightTags(
  trx: Knex,
  userId: string,
  flights: readonly Flight[],
): Promise<void> {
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
