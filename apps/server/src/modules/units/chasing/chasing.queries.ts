import type { Day } from '@rotorbook/domain';
import type { Knex } from 'knex';
import type { User } from '../../account/account.types';

/** Marks each aviator as reminded on their today, and gives those who had not been. */
export async function claimReminders(
  db: Knex,
  aviators: readonly { userId: string; today: Day }[],
): Promise<Set<string>> {
  const claimed: { user_id: string }[] = await db('unit_reminders')
    .insert(aviators.map(({ userId, today }) => ({ user_id: userId, sent_on: today })))
    .onConflict('user_id')
    .merge()
    .whereRaw('unit_reminders.sent_on < excluded.sent_on')
    .returning('user_id');
  return new Set(claimed.map((row) => row.user_id));
}

type Digest = { memberId: string; timeZone: string };

export async function saveDigest(
  db: Knex,
  { memberId, timeZone }: Digest,
  dueAt: Date,
): Promise<void> {
  await db('unit_digests')
    .insert({ member_id: memberId, time_zone: timeZone, due_at: dueAt })
    .onConflict('member_id')
    .merge();
}

/** False when there was none. */
export async function deleteDigest(
  db: Knex,
  which: { member_id: string } | { unsubscribe_token: string },
): Promise<boolean> {
  return (await db('unit_digests').where(which).delete()) > 0;
}

export async function lockDueDigests(trx: Knex, now: Date): Promise<Digest[]> {
  return trx('unit_digests')
    .where('due_at', '<=', now)
    .select('member_id as memberId', 'time_zone as timeZone')
    .forUpdate()
    .skipLocked();
}

export async function findDigestReader(
  db: Knex,
  memberId: string,
): Promise<(User & { unitId: string; unitName: string; token: string }) | undefined> {
  return db('unit_digests as digest')
    .join('unit_members as member', 'member.id', 'member_id')
    .join('users', 'users.id', 'user_id')
    .join('units', 'units.id', 'unit_id')
    .where({ member_id: memberId })
    .select('unit_id as unitId', 'units.name as unitName', 'unsubscribe_token as token')
    .first('users.id', 'users.email', 'digest.time_zone as timeZone');
}
