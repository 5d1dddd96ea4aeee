import { type Api, failedWith } from '@rotorbook/client';
import type { SignIn } from '@rotorbook/domain';

import { clearDownloads } from '@/services/downloads';
import { forgetSession, keepSession } from '@/services/storedSession';

import { knownAccessOf } from './accessActions';
import { loadDrafts } from './draftStore';
import { clearLogbookCache } from './logbookSession';
import { clearReminders } from './reminderStore';
import { eraseAccount, noteDeleted, queueRevocation } from './sessionLeftovers';
import { setSession, useSession } from './sessionStore';
import { setSignInProgress } from './signInStore';

/** Opens the session that a code or a link has given. */
export async function signIn({ token, user, ...report }: SignIn): Promise<void> {
  const session = { token, user, access: knownAccessOf(report) };
  // With storage full the pilot still gets in, and signs in again at the next start.
  await Promise.allSettled([keepSession(session), loadDrafts(user.id)]);
  setSession(session);
}

async function leaveDevice(clearStored?: (userId: string) => Promise<void>): Promise<void> {
  const { session } = useSession.getState();
  if (!session) return;
  setSession(null);
  await Promise.allSettled([
    forgetSession(session),
    clearStored?.(session.user.id),
    clearReminders(),
    clearDownloads(),
  ]);
}

/** The server no longer knows the session. The logbook stays stored, queue and all. */
export function expireSession(): void {
  const { session } = useSession.getState();
  if (session) setSignInProgress({ ended: session.user });
  void leaveDevice();
}

/** Works with no signal too: the token goes now, and the server hears when it can. */
export async function signOut(api: Api): Promise<void> {
  const { session } = useSession.getState();
  if (!session) return;
  // With storage full, now is the only chance to tell the server.
  await Promise.allSettled([queueRevocation(session.token).catch(api.account.signOut)]);
  await leaveDevice(clearLogbookCache);
}

export async function signOutEverywhere(api: Api): Promise<void> {
  await api.account.signOutEverywhere();
  await leaveDevice(clearLogbookCache);
}

export async function deleteAccount(api: Api): Promise<void> {
  const { session } = useSession.getState();
  if (!session) return;
  try {
    await api.account.remove();
  } catch (failure) {
    // Only the reply may have been lost. If so, this call ends the session as any 401 does.
    if (failedWith(failure, 'offline', 'timeout', 'server')) await api.account.read();
    throw failure;
  }
  noteDeleted(session.user.id);
  await leaveDevice(eraseAccount);
}
