import { memberName, type RecordOf } from '@rotorbook/domain';
import type { Knex } from 'knex';

import { recordFromRow, selectRecords } from '../../logbook/logbook.queries';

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
