import { type Entitlement, hasAccess } from '@rotorbook/domain';

import type { ServerContext } from '../../context';
import { Refusal } from '../../refusal';
import {
  claimRecheck,
  expireEnded,
  findGrantAndSubscription,
  saveSubscription,
  type AccountHolder,
} from './entitlement.queries';

type BillingContext = Pick<ServerContext, 'db' | 'store' | 'now'>;

const LIFETIME: Entitlement = {
  kind: 'lifetime',
  status: 'active',
  currentPeriodEnd: null,
  willRenew: false,
};

const RECHECK_INTERVAL_MS = 60_000;

/** Replaces what is held with the store's present word. Rejects when the store is down. */
export async function rereadSubscription(
  context: BillingContext,
  user: AccountHolder,
): Promise<void> {
  const subscription = await context.store?.lookUp(user.email);
  if (subscription) await saveSubscription(context.db, user.id, subscription);
  else await expireEnded(context.db, user.id, context.now());
}

/** While the store is down, what is held stands. */
async function rereadIfStoreIsUp(context: BillingContext, user: AccountHolder): Promise<void> {
  try {
    await rereadSubscription(context, user);
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
  }
}

/** For sign-in: someone may have paid before they had an account, or their event was lost. */
export async function findMissedPurchase(context: BillingContext, user: AccountHolder) {
  const { lifetime, subscription } = await findGrantAndSubscription(context.db, user);
  if (!lifetime && !hasAccess(subscription, context.now())) await rereadIfStoreIsUp(context, user);
}

/**
 * A subscription past its period end is read again from the store, in case the event that renewed
 * or ended it was lost.
 */
export async function entitlementOf(
  context: BillingContext,
  user: AccountHolder,
): Promise<Entitlement | null> {
  const { lifetime, subscription } = await findGrantAndSubscription(context.db, user);
  if (lifetime) return LIFETIME;

  const now = context.now();
  const periodEnd = subscription?.currentPeriodEnd;
  if (!periodEnd || new Date(periodEnd) >= now) return subscription;

  const next = new Date(now.getTime() + RECHECK_INTERVAL_MS);
  if (!(await claimRecheck(context.db, user.id, now, next))) return subscription;
  await rereadIfStoreIsUp(context, user);
  return (await findGrantAndSubscription(context.db, user)).subscription;
}
