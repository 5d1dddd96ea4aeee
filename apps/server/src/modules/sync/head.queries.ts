import type { RecordKind } from '@rotorbook/domain';
import type { Knex } from 'knex';

import type { Cursor } from './cursor';

/** Where a user's logbook stands now. */
export type Head = {
  latest: Cursor['seen'];
  kindRevisions: Partial<Record<RecordKind, number>>;
  /** Whether the revision that the device has seen is part of this database's history. */
  knowsSeen: boolean;
  lastSyncedAt: Date | null;
};

export async function findHead(
  db: Knex,
  userId: string,
  seen: Cursor['seen'],
): Promise<Head | undefined> {
  const epochOf = (revision: string) =>
    `coalesce((select epoch from revisions
                where user_id = users.id and revisions.revision = ${revision}), '')`;
  const { rows } = await db.raw<{ rows: Head[] }>(
    `select json_build_object('revision', revision, 'epoch', ${epochOf('users.revision')}) as latest,
            ? <= revision and ${epochOf('?')} = ? as "knowsSeen",
            kind_revisions as "kindRevisions", last_synced_at as "lastSyncedAt"
       from users where id = ?`,
    [seen.revision, seen.revision, seen.epoch, userId],
  );
  return rows[0];
}
