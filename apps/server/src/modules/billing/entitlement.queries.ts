import type { Entitlement } from '@rotorbook/domain';
import type { Knex } from 'knex';

export type AccountHolder = { id: string; email: string };

type HoldingsRow = {
  lifetime: boolean;
  kind: Entitlement['kind'] | null;
  status: Entitlement['status'];
  current_period_end: Date | null;
  will_renew: boolean;
};

type GrantAndSubscription = { lifetime: boolean; subscription: Entitlement | null };

/** Runs on every request, so it reads the grant and the subscription in one statement. */
export async function findGrantAndSubscription(
  db: Knex,
  user: AccountHolder,
): Promise<GrantAndSubscription> {
  const { rows } = await db.raw<{ rows: [HoldingsRow] }>(
    `select exists (select from lifetime_grants where email = ?) as lifetime,
            kind, status, current_period_end, will_renew
       from (select) as one_row left join entitlements on user_id = ?`,
    [user.email, user.id],
  );
  const [row] = rows;
  return {
    lifetime: row.lifetime,
    subscription: row.kind && {
      kind: row.kind,
      status: row.status,
      currentPeriodEnd: row.current_period_end?.toISOString() ?? null,
      willRenew: row.will_renew,
    },
  };
}

/** Saves the store's word unless a later word is already held, which makes a replay harmless. */
export async function saveSubscription(
  db: Knex,
  userId: string,
  subscription: Entitlement & { customerId: string; updatedAt: string },
): Promise<void> {
  await db('entitlements')
    .insert({
      user_id: userId,
      kind: subscription.kind,
      status: subscription.status,
      current_period_end: subscription.currentPeriodEnd,
      will_renew: subscription.willRenew,
      external_customer_id: subscription.customerId,
      store_updated_at: subscription.updatedAt,
    })
    .onConflict('user_id')
    .merge()
    .where('entitlements.store_updated_at', '<', subscription.updatedAt);
}

/** Ends a subscription whose paid period is over and that no store vouches for. */
export async function expireEnded(db: Knex, userId: string, now: Date): Promise<void> {
  await db('entitlements')
    .where({ user_id: userId, status: 'active' })
    .where('current_period_end', '<', now)
    .update({ status: 'expired', will_renew: false });
}

/** True for one caller, in any process, until `next`. */
export async function claimRecheck(
  db: Knex,
  userId: string,
  now: Date,
  next: Date,
): Promise<boolean> {
  const claimed = await db('entitlements')
    .where({ user_id: userId })
    .where('recheck_after', '<=', now)
    .update({ recheck_after: next });
  return claimed > 0;
}

/** Gives the number of addresses that had no grant before. */
export async function grantLifetime(db: Knex, emails: readonly string[]): Promise<number> {
  const { rowCount } = await db.raw<{ rowCount: number }>(
    'insert into lifetime_grants (email) select unnest(?::text[]) on conflict do nothing',
    [[...emails]],
  );
  return rowCount;
}

export async function revokeLifetime(db: Knex, email: string): Promise<void> {
  await db('lifetime_grants').where({ email }).delete();
}

export async function findHolder(db: Knex, email: string): Promise<AccountHolder | undefined> {
  return db<AccountHolder>('users').where({ email }).first('id', 'email');
}
