import type { Api } from '@rotorbook/client';

import { clearDownloads } from '@/services/downloads';
import { forgetSession, keepSession } from '@/services/storedSession';

import { knownAccessOf } from './accessActions';
import { loadDrafts } from './draftStore';
import { clearLogbookCache, eraseLogbook } from './logbookSession';
import { clearReminders } from './reminderStore';
import { currentToken, setSession, useSession } from './sessionStore';
import { afterUnsavedForms } from './unsavedForms';

export async function signIn(api: Api, email: string, code: string): Promise<void> {
  const { token, user, ...report } = await api.account.verifyCode(email, code);
  const session = { token, user, access: knownAccessOf(report) };
  // With storage full the pilot still gets in, and signs in again at the next start.
  await keepSession(session).catch(() => undefined);
  await loadDrafts(user.id);
  setSession(session);
}

/** The server no longer knows the session. The logbook stays stored, queue and all. */
export function expireSession(): void {
  const { session } = useSession.getState();
  afterUnsavedForms(() => {
    if (!session || session.token !== currentToken()) return;
    setSession(null, session.user.email);
    void Promise.allSettled([forgetSession(session), clearReminders(), clearDownloads()]);
  });
}

async function leaveDevice(clearLogbook: (userId: string) => Promise<void>): Promise<void> {
  const { session } = useSession.getState();
  if (!session) return;
  setSession(null);
  await Promise.allSettled([
    forgetSession(session),
    clearLogbook(session.user.id),
    clearReminders(),
    clearDownloads(),
  ]);
}

/** Works with no signal too: the token is then destroyed here, and expires on the server. */
export async function signOut(api: Api): Promise<void> {
  await Promise.allSettled([api.account.signOut(), leaveDevice(clearLogbookCache)]);
}

export async function signOutEverywhere(api: Api): Promise<void> {
  await api.account.signOutEverywhere();
  await leaveDevice(clearLogbookCache);
}

export async function deleteAccount(api: Api): Promise<void> {
  await api.account.remove();
  await leaveDevice(eraseLogbook);
}
