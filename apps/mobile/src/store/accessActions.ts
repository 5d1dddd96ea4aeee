import type { AccessReport, KnownAccess } from '@rotorbook/domain';

import type { BillingService } from '@/services/billing';
import { updateSession } from '@/services/storedSession';

import { currentToken, setSession, useSession } from './sessionStore';

export function knownAccessOf({ entitlement, serverTime }: AccessReport): KnownAccess {
  const now = Date.now();
  return { entitlement, serverTime: Date.parse(serverTime), heardAt: now, latestSeen: now };
}

function changeAccess(token: string | null, change: (known: KnownAccess) => KnownAccess): void {
  const { session } = useSession.getState();
  if (session?.token !== token) return;
  const changed = { ...session, access: change(session.access) };
  setSession(changed);
  // If this is not stored, the next start only asks the server sooner.
  updateSession(changed).catch(() => undefined);
}

/** Judges the cached entitlement by the device's clock, and remembers how far that has run. */
export function noteTimePassing(): void {
  changeAccess(currentToken(), (known) => ({
    ...known,
    latestSeen: Math.max(known.latestSeen, Date.now()),
  }));
}

let lastCheck: Promise<unknown> = Promise.resolve();

/**
 * Takes the server's word, and tells whether the app is now open. Checks run one after another,
 * so that a slow "no" from before a purchase cannot undo the "yes" after it.
 */
export function checkAccess(ask: () => Promise<AccessReport>): Promise<boolean> {
  const check = lastCheck.then(async () => {
    const token = currentToken();
    if (!token) return false;
    const heard = knownAccessOf(await ask());
    changeAccess(token, () => heard);
    return useSession.getState().gate === 'open';
  });
  lastCheck = check.catch(() => undefined);
  return check;
}

/** Opens the store's page, and then takes up whatever the pilot changed there. */
export async function manageSubscription(billing: BillingService): Promise<void> {
  await billing.manage();
  await checkAccess(billing.restore);
}
