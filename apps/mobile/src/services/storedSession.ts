import type { Account, KnownAccess } from '@rotorbook/domain';
import { readStored, toStoredText } from '@rotorbook/sync';

import { deviceStorage } from './deviceStorage';
import { tokenVault } from './tokenVault';

export type Session = { token: string; user: Account['user']; access: KnownAccess };

const KEY = 'session';

export async function loadSession(): Promise<Session | null> {
  const [token, rest] = await Promise.all([
    tokenVault.read(),
    readStored<Omit<Session, 'token'>>(deviceStorage, KEY),
  ]);
  // On iOS a token outlives an uninstall. With no account beside it, it is such a leftover.
  if (token && rest === null) await tokenVault.clear();
  return token && rest && rest !== 'unreadable' ? { token, ...rest } : null;
}

export async function keepSession({ token, ...rest }: Session): Promise<void> {
  // In this order no interruption pairs one account's token with another's logbook.
  await tokenVault.clear();
  await deviceStorage.set(KEY, toStoredText(rest));
  await tokenVault.write(token);
}

// Another browser tab may have signed in since, and its session must be left alone.
const isKept = async (token: string) => (await tokenVault.read()) === token;

export async function updateSession({ token, ...rest }: Session): Promise<void> {
  if (await isKept(token)) await deviceStorage.set(KEY, toStoredText(rest));
}

export async function forgetSession({ token }: Session): Promise<void> {
  if (!(await isKept(token))) return;
  await tokenVault.clear();
  await deviceStorage.remove(KEY);
}
