import { localDay } from '@rotorbook/domain';
import {
  findHolder,
  findGrantAndSubscription,
  grantLifetime,
} from '@rotorbook/server/modules/billing/entitlement.queries';

import type { StackWithDesk } from '../desk/desk';
import { TEST_LOGINS, type TestLogin } from '../sample/logins';
import { seedBattalion } from '../sample/unitBattalion';
import { seedUnits } from '../sample/units';
import { startStack, type Stack } from '../stack';

/** The local store lives in memory, so it starts from what the database remembers of it. */
export async function restockStore({ context: { db }, store }: StackWithDesk): Promise<void> {
  for (const { email, restorable } of TEST_LOGINS) if (restorable) store.recordAfterLookUp(email);
  for (const user of await db('users').select('id', 'email')) {
    const { subscription } = await findGrantAndSubscription(db, user);
    if (!subscription) continue;
    const { kind, currentPeriodEnd } = subscription;
    if (kind !== 'lifetime' && currentPeriodEnd)
      store.record(user.email, { ...subscription, kind, currentPeriodEnd });
  }
}

/** One that exists is left as it was last used. */
async function createLogin(stack: Stack, { email, ...login }: TestLogin): Promise<void> {
  if (await findHolder(stack.context.db, email)) return;
  const today = localDay(new Date());
  await stack.createPilot({
    email,
    entitlement: login.subscription,
    logbook: login.logbook?.(today),
  });
  if (login.lifetime) await grantLifetime(stack.context.db, [email]);
  if (login.manages === 'units') await seedUnits(stack, today);
  if (login.manages === 'battalion') await seedBattalion(stack, today, { email });
}

const isLarge = ({ manages }: TestLogin) => manages === 'battalion';

export async function seedLogins(databaseUrl: string): Promise<void> {
  // A server of its own, so that nobody can sign in to an account that is half made.
  const stack = await startStack({ databaseUrl });
  for (const login of TEST_LOGINS) if (!isLarge(login)) await createLogin(stack, login);
  await stack.stop();
}

/** These take some seconds, so they fill in once the server is running. */
export async function seedLargeLogins(stack: Stack): Promise<void> {
  for (const login of TEST_LOGINS.filter(isLarge)) await createLogin(stack, login);
}
