import { type MemberLabel, memberName } from '@rotorbook/domain';
import type { Knex } from 'knex';

export type SharingAviator = {
  userId: string;
  email: string;
  name: string;
  timeZone: string;
  lastSyncedAt: Date | null;
  /** Of the logbook. */
  revision: string;
  memberships: { id: string; unitId: string; unitName: string; labels: MemberLabel[] }[];
};

type AviatorRow = Omit<SharingAviator, 'name'> & Parameters<typeof memberName>[0];

/** Each aviator who shares with any of these units, once. No other query decides who is seen. */
export async function selectSharingAviators(
  db: Knex,
  unitIds: readonly string[],
  onlyUserId?: string,
): Promise<SharingAviator[]> {
  const rows: AviatorRow[] = await db('unit_members as member')
    .join('users', 'users.id', 'user_id')
    .join('units', 'units.id', 'unit_id')
    .whereRaw('unit_id = any(?)', [[...unitIds]])
    .where({ role: 'aviator', status: 'active', ...(onlyUserId && { user_id: onlyUserId }) })
    .groupBy('users.id')
    .orderBy('users.id')
    .select('users.id as userId', 'users.email', 'display_name as displayName', 'rank')
    .select('revision', 'time_zone as timeZone', 'last_synced_at as lastSyncedAt')
    .select(
      db.raw(`json_agg(
        json_build_object('id', member.id, 'unitId', unit_id, 'unitName', name, 'labels', labels)
        order by name) as memberships`),
    );
  return rows.map(({ displayName, rank, ...aviator }) => ({
    ...aviator,
    name: memberName({ displayName, rank, email: aviator.email }),
  }));
}
