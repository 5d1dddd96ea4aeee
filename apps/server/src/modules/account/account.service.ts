import type { Account, SignIn } from '@rotorbook/domain';

import type { ServerContext } from '../../context';
import { stopRenewal } from '../billing/billing.service';
import { revokeLifetime } from '../billing/entitlement.queries';
import { entitlementOf, findMissedPurchase } from '../billing/entitlement.service';
import { releaseUnitsOf } from '../units/release.service';
import { deleteUser, ensureUser, findDeletedIds } from './account.queries';
import type { User } from './account.types';
import { forgetSignInMails } from './code.service';
import { startSession } from './session.service';

export async function accountOf(context: ServerContext, user: User): Promise<Account> {
  return {
    user: { id: user.id, email: user.email },
    entitlement: await entitlementOf(context, user),
    serverTime: context.now().toISOString(),
  };
}

/** For someone who has shown that the address is theirs. The first time makes the account. */
export async function signIn(context: ServerContext, email: string): Promise<SignIn> {
  const user = await ensureUser(context.db, email, context.now());
  await findMissedPurchase(context, user);
  return { ...(await accountOf(context, user)), token: await startSession(context, user.id) };
}

export async function deleteAccount(context: ServerContext, user: User): Promise<void> {
  await stopRenewal(context, user);
  await context.db.transaction(async (trx) => {
    await releaseUnitsOf(context, trx, user.id);
    await revokeLifetime(trx, user.email);
    await deleteUser(trx, user);
  });
  await forgetSignInMails(context, user.email);
}

export function deletedAmong({ db }: ServerContext, userIds: string[]): Promise<string[]> {
  return findDeletedIds(db, userIds);
}
