import type { Api } from '@rotorbook/client';

import { deviceStorage } from '@/services/deviceStorage';
import { revocationKeyOf } from '@/services/ids';

import { closeLogbook } from './logbookSession';
import { useSession } from './sessionStore';
import { setSignInProgress, useSignIn } from './signInStore';

const TO_REVOKE = 'to-revoke/';

/** Whatever the device stores for one account has a key such as `logbook/<user id>/…`. */
const accountOfKey = (key: string) => /^[^/]+\/([0-9a-f-]{36})(\/|$)/.exec(key)?.[1];

/** Notes that this session must end on the server, without keeping its token. */
export async function queueRevocation(token: string): Promise<void> {
  await deviceStorage.set(TO_REVOKE + (await revocationKeyOf(token)), '');
}

async function revokeQueued(api: Api, keys: readonly string[]): Promise<void> {
  for (const key of keys.filter((each) => each.startsWith(TO_REVOKE))) {
    await api.account.revoke(key.slice(TO_REVOKE.length));
    await deviceStorage.remove(key);
  }
}

/** Removes the logbook, the unsent edits and the drafts of an account that is not signed in. */
export async function eraseAccount(userId: string): Promise<void> {
  if (!useSession.getState().session) await closeLogbook();
  const keys = (await deviceStorage.keys()).filter((key) => accountOfKey(key) === userId);
  await Promise.all(keys.map((key) => deviceStorage.remove(key)));
}

async function eraseDeletedAccounts(api: Api, keys: readonly string[]): Promise<void> {
  const { ended } = useSignIn.getState();
  const inDoubt = ended?.reason === 'deleted' ? undefined : ended;
  const signedInId = useSession.getState().session?.user.id;
  const ids = [...new Set([...keys.map(accountOfKey), inDoubt?.id])].flatMap((id) =>
    id && id !== signedInId ? id : [],
  );
  const deleted = ids.length > 0 ? await api.account.deletedAmong(ids).catch(() => []) : [];
  for (const id of deleted) await eraseAccount(id);

  const now = useSignIn.getState().ended;
  if (!now || now.id !== inDoubt?.id) return;
  if (deleted.some((id) => id === now.id)) noteDeleted(now.id);
  else if (!now.reason) setSignInProgress({ ended: { ...now, reason: 'signed_out' } });
}

export function noteDeleted(id: string): void {
  setSignInProgress({ ended: { id, email: '', reason: 'deleted' }, target: undefined });
}

/**
 * Finishes with the sessions that this device has left: ends those that were signed out offline,
 * and removes what deleted accounts stored. What fails is tried again at the next call.
 */
export async function clearLeftovers(api: Api): Promise<void> {
  const keys = await deviceStorage.keys().catch(() => []);
  await Promise.allSettled([revokeQueued(api, keys), eraseDeletedAccounts(api, keys)]);
}
