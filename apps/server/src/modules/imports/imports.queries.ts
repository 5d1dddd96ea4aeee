import type { ImportBatch, ImportResult } from '@rotorbook/domain';
import type { Knex } from 'knex';

import type { ColumnMatches } from './imports.types';

const LISTED_BATCHES = 100;
const REMEMBERED_MATCHES = 200;

export type BatchKey = { userId: string; id: string };

type NewBatch = BatchKey &
  ImportResult & {
    filename: string;
    previewId: string | null;
    previewRows: number[];
    /** The records that it made beside its flights. */
    createdIds: string[];
    createdAt: Date;
  };

const batchOf = (db: Knex, { userId, id }: BatchKey) =>
  db('import_batches').where({ user_id: userId, id });

export async function findRevision(db: Knex, userId: string): Promise<number> {
  const [revision = 0] = await db('users').where({ id: userId }).pluck('revision');
  return Number(revision);
}

export async function findBatchResult(db: Knex, key: BatchKey): Promise<ImportResult | undefined> {
  return batchOf(db, key).first(
    db.raw(
      'rows_imported as imported, rows_total - rows_imported as skipped, (total_hrs * 10)::int as tenths',
    ),
  );
}

/** The standing batches that were saved from one preview, and which of its rows each took. */
export function findPreviewBatches(
  db: Knex,
  userId: string,
  previewId: string,
): Promise<{ id: string; rows: number[] }[]> {
  return db('import_batches')
    .where({ user_id: userId, preview_id: previewId, undone_at: null })
    .select('id', 'preview_rows as rows');
}

export async function insertBatch(db: Knex, batch: NewBatch): Promise<void> {
  await db('import_batches').insert({
    id: batch.id,
    user_id: batch.userId,
    filename: batch.filename,
    rows_total: batch.imported + batch.skipped,
    rows_imported: batch.imported,
    total_hrs: batch.tenths / 10,
    preview_id: batch.previewId,
    preview_rows: batch.previewRows,
    created_ids: batch.createdIds,
    created_at: batch.createdAt,
  });
}

export async function findBatches(db: Knex, userId: string): Promise<ImportBatch[]> {
  const { rows } = await db.raw<{ rows: (Omit<ImportBatch, 'createdAt'> & { createdAt: Date })[] }>(
    `select id, filename, rows_imported as imported, (total_hrs * 10)::int as tenths,
            coalesce(live.count, 0)::int as remaining, undone_at is not null as undone,
            created_at as "createdAt"
       from import_batches
       left join (select import_batch_id as id, count(*) from flights
                   where user_id = :userId and not deleted group by 1) as live using (id)
      where user_id = :userId and (rows_imported > 0 or created_ids <> '{}')
      order by created_at desc
      limit :limit`,
    { userId, limit: LISTED_BATCHES },
  );
  return rows.map((row) => ({ ...row, createdAt: row.createdAt.toISOString() }));
}

export function findBatchFlightIds(db: Knex, { userId, id }: BatchKey): Promise<string[]> {
  return db('flights').where({ user_id: userId, import_batch_id: id, deleted: false }).pluck('id');
}

/** The aircraft and tags that live flights use. */
export async function findFlownIds(db: Knex, userId: string): Promise<string[]> {
  const { rows } = await db.raw<{ rows: { id: string }[] }>(
    `with live as (select id, aircraft_id from flights where user_id = :userId and not deleted)
     select aircraft_id as id from live
      union
     select tag_id from flight_tags where user_id = :userId and flight_id in (select id from live)`,
    { userId },
  );
  return rows.map(({ id }) => id);
}

/** Gives the ids of what the batch made, or nothing if the user has no such batch. */
export async function markUndone(
  db: Knex,
  key: BatchKey,
  now: Date,
): Promise<string[] | undefined> {
  const [batch] = await batchOf(db, key).update({ undone_at: now }).returning('created_ids');
  return batch?.created_ids;
}

export async function findUndoneCreations(db: Knex, userId: string): Promise<string[]> {
  const undone = db('import_batches').where({ user_id: userId }).whereNotNull('undone_at');
  return (await undone.pluck<string[][]>('created_ids')).flat();
}

export async function findColumnMatches(db: Knex, userId: string): Promise<ColumnMatches> {
  const rows = await db('import_columns')
    .where({ user_id: userId })
    .select('headings_digest', 'roles', 'duty', 'filled');
  return new Map(rows.map(({ headings_digest, ...match }) => [headings_digest, match]));
}

export async function saveColumnMatches(
  db: Knex,
  userId: string,
  matches: ColumnMatches,
  now: Date,
): Promise<void> {
  if (matches.size === 0) return;
  const rows = [...matches].map(([digest, { roles, duty, filled }]) => ({
    user_id: userId,
    headings_digest: digest,
    roles,
    duty,
    filled,
    updated_at: now,
  }));
  await db('import_columns').insert(rows).onConflict(['user_id', 'headings_digest']).merge();

  const own = () => db('import_columns').where({ user_id: userId });
  const oldest = own()
    .select('headings_digest')
    .orderBy('updated_at', 'desc')
    .offset(REMEMBERED_MATCHES);
  await own().whereIn('headings_digest', oldest).delete();
}
