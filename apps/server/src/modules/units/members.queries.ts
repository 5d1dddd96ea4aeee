import {
  type Entitlement,
  memberName,
  type Membership,
  type UnitMember,
  type UnitRole,
} from '@rotorbook/domain';
import type { Knex } from 'knex';

type Person = Parameters<typeof memberName>[0];
export type Member = Omit<UnitMember, 'lapsed' | 'sets'>;
type MemberRow = Person & Omit<Member, 'name' | 'invitedAt'> & { invitedAt: Date };
type OwnMembership = Omit<Membership, 'sets'> & { memberId: string };
type MembershipRow = Omit<OwnMembership, 'managers'> & { managers: Person[] };

export async function selectMembers(db: Knex, unitId: string): Promise<Member[]> {
  const rows: MemberRow[] = await db('unit_members as member')
    .leftJoin('users', 'users.id', 'member.user_id')
    .where('member.unit_id', unitId)
    .whereNot('member.status', 'left')
    .orderBy('member.role')
    .select('member.id', 'member.email', 'member.role', 'member.status', 'member.labels')
    .select('member.mail_status as mailStatus', 'member.user_id as userId')
    .select('member.invited_at as invitedAt', 'users.display_name as displayName', 'users.rank');
  return rows.map(({ displayName, rank, invitedAt, ...member }) => ({
    ...member,
    name: memberName({ displayName, rank, email: member.email }),
    invitedAt: invitedAt.toISOString(),
  }));
}

/** What each active member holds, by member id. A lifetime grant comes before a subscription. */
export async function selectEntitlements(db: Knex, unitId: string) {
  const { rows } = await db.raw<{ rows: (Entitlement & { id: string })[] }>(
    `select member.id, held.status, to_json(current_period_end) as "currentPeriodEnd",
       will_renew as "willRenew", case when grants.email is null then kind else 'lifetime' end as kind
     from unit_members member
     left join entitlements held on held.user_id = member.user_id
     left join lifetime_grants grants on grants.email = member.email
     where unit_id = ? and member.status = 'active' and coalesce(kind, grants.email) is not null`,
    [unitId],
  );
  return new Map<string, Entitlement>(rows.map(({ id, ...entitlement }) => [id, entitlement]));
}

export async function findPerson(db: Knex, userId: string): Promise<Person | undefined> {
  return db('users').where({ id: userId }).first('display_name as displayName', 'rank', 'email');
}

export async function selectMemberships(db: Knex, email: string): Promise<OwnMembership[]> {
  const { rows } = await db.raw<{ rows: MembershipRow[] }>(
    `select units.id as "unitId", units.name as "unitName", mine.role, mine.status,
       mine.id as "memberId",
       exists (select from unit_digests where member_id = mine.id) as "weeklyDigest",
       array(
         select json_build_object('displayName', display_name, 'rank', rank, 'email', users.email)
         from unit_members join users on users.id = user_id
         where unit_id = units.id and role = 'manager'
         order by users.email
       ) as managers
     from unit_members mine join units on units.id = mine.unit_id
     where mine.email = ? and mine.status <> 'left'
     order by lower(units.name), units.id, mine.role`,
    [email],
  );
  return rows.map((row) => ({
    ...row,
    managers: row.managers.map((person) => ({ name: memberName(person), email: person.email })),
  }));
}

type Invitation = { unitId: string; emails: readonly string[]; role: UnitRole; at: Date };

/** Invites afresh anyone who has left or has yet to answer. */
export async function saveInvitations(
  db: Knex,
  { unitId, emails, role, at }: Invitation,
): Promise<void> {
  if (emails.length === 0) return;
  await db('unit_members')
    .insert(
      emails.map((email) => ({ unit_id: unitId, email, role, status: 'invited', invited_at: at })),
    )
    .onConflict(['unit_id', 'email', 'role'])
    .merge(['status', 'invited_at'])
    .whereNot('unit_members.status', 'active');
}

/** Gives the invitations that need a mail: those for which none is waiting already. */
export function markMailWaiting(
  db: Knex,
  { unitId, emails, role }: Omit<Invitation, 'at'>,
): Promise<{ memberId: string; email: string }[]> {
  return db('unit_members')
    .where({ unit_id: unitId, role, status: 'invited' })
    .whereIn('email', emails)
    .whereNot('mail_status', 'waiting')
    .update({ mail_status: 'waiting' }, ['id as memberId', 'email']);
}

export async function setMailStatus(db: Knex, id: string, status: UnitMember['mailStatus']) {
  await db('unit_members').where({ id }).update({ mail_status: status });
}

export async function isInvited(db: Knex, id: string): Promise<boolean> {
  return Boolean(await db('unit_members').where({ id, status: 'invited' }).first('id'));
}

/** False when the user has no such invitation or membership. */
export async function activateMember(
  db: Knex,
  unitId: string,
  user: { id: string; email: string },
  role?: UnitRole,
): Promise<boolean> {
  const changed = await db('unit_members')
    .where({ unit_id: unitId, email: user.email, ...(role && { role }) })
    .whereNot('status', 'left')
    .update({ status: 'active', user_id: user.id });
  return changed > 0;
}

/** The row is used again by a later invitation, so it keeps nothing of this membership. */
export async function endMemberships(db: Knex, memberIds: readonly string[]): Promise<void> {
  await db('unit_members')
    .whereIn('id', memberIds)
    .update({ status: 'left', user_id: null, labels: '[]' });
  await db('set_assignments').whereIn('member_id', memberIds).delete();
  await db('unit_digests').whereIn('member_id', memberIds).delete();
}

/** Gives an active member the manager's role as well. */
export async function addManagerRole(db: Knex, memberId: string): Promise<void> {
  await db.raw(
    `insert into unit_members (unit_id, email, user_id, role, status, invited_at)
     select unit_id, email, user_id, 'manager', status, invited_at from unit_members where id = ?
     on conflict (unit_id, email, role) do update set status = 'active', user_id = excluded.user_id`,
    [memberId],
  );
}

/** Removes every trace of the user's address: memberships, past ones and invitations. */
export async function deleteMemberRowsOf(db: Knex, userId: string): Promise<void> {
  await db('unit_members')
    .whereIn('email', db('users').where('id', userId).select('email'))
    .delete();
}

export async function updateLabels(
  db: Knex,
  members: readonly Pick<Member, 'id' | 'labels'>[],
): Promise<void> {
  await db.raw(
    `update unit_members set labels = given.labels
       from json_to_recordset(?) as given (id uuid, labels jsonb) where unit_members.id = given.id`,
    [JSON.stringify(members)],
  );
}
