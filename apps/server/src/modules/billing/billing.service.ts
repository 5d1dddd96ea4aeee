import {
  hasAccess,
  PURCHASES_UNAVAILABLE,
  type AccessReport,
  type CheckoutRequest,
  type Entitlement,
} from '@rotorbook/domain';

import type { ServerContext } from '../../context';
import type { StoreGateway } from '../../gateways/store.gateway';
import { Refusal } from '../../refusal';
import {
  findGrantAndSubscription,
  findHolder,
  saveSubscription,
  type AccountHolder,
} from './entitlement.queries';
import { entitlementOf, rereadSubscription } from './entitlement.service';

const PHONE_APP_PROTOCOL = 'rotorbook:';

function storeOf({ store }: ServerContext): StoreGateway {
  if (!store) throw new Refusal(409, 'purchases_unavailable', PURCHASES_UNAVAILABLE);
  return store;
}

/** The store redirects to this address, so it must be one of our own clients. */
function checkReturnUrl({ config }: ServerContext, returnUrl: string): void {
  const { protocol, origin } = new URL(returnUrl);
  const ours = [new URL(config.publicUrl).origin, ...config.allowedOrigins];
  if (protocol !== PHONE_APP_PROTOCOL && !ours.includes(origin)) {
    throw new Refusal(400, 'bad_return_url', 'The return address is not one of Rotorbook’s own.');
  }
}

export async function restorePurchase(
  context: ServerContext,
  user: AccountHolder,
): Promise<AccessReport> {
  await rereadSubscription(context, user);
  return {
    entitlement: await entitlementOf(context, user),
    serverTime: context.now().toISOString(),
  };
}

export async function startCheckout(
  context: ServerContext,
  user: AccountHolder,
  request: CheckoutRequest,
) {
  const store = storeOf(context);
  checkReturnUrl(context, request.returnUrl);
  // Someone who paid on another device, or whose event was lost, must not pay twice.
  const { entitlement } = await restorePurchase(context, user);
  if (hasAccess(entitlement, context.now())) {
    throw new Refusal(
      409,
      'already_subscribed',
      'This account already has access. Choose Restore.',
    );
  }
  return store.checkout(user.email, request);
}

export function startManaging(context: ServerContext, user: AccountHolder, returnUrl: string) {
  checkReturnUrl(context, returnUrl);
  return storeOf(context).manage(user.email, returnUrl);
}

const isRenewing = (subscription: Entitlement | null) =>
  subscription?.willRenew && ['active', 'past_due'].includes(subscription.status);

/** Resolves only if the store will not charge this customer again. */
export async function stopRenewal({ db, store }: ServerContext, user: AccountHolder) {
  if (!store) return;
  const subscription = await store.lookUp(user.email).catch(async (outage: unknown) => {
    const held = (await findGrantAndSubscription(db, user)).subscription;
    if (isRenewing(held)) throw outage;
    return held;
  });
  if (!isRenewing(subscription)) return;
  const answer = await store.stopRenewal(user.email);
  if (answer === 'unsupported' || isRenewing(answer.subscription)) {
    const message = 'Your subscription would keep renewing. Cancel it at the store first.';
    throw new Refusal(409, 'still_renewing', message);
  }
}

/** An event for an address with no account is dropped: sign-in finds the purchase later. */
export async function takeStoreEvent(
  context: ServerContext,
  rawBody: Buffer,
  headers: Record<string, string>,
): Promise<void> {
  const subscription = storeOf(context).readEvent(rawBody, headers);
  const holder = subscription && (await findHolder(context.db, subscription.email));
  if (holder) await saveSubscription(context.db, holder.id, subscription);
}
