import { createApi } from '@rotorbook/client';
import type { SignIn } from '@rotorbook/domain';
import { QueryClient } from '@tanstack/react-query';

import { lastUnitId, sessionToken } from './storedValue';

const USER_KEY = 'rotorbook.console.v1.user';
const TO_REVOKE = 'rotorbook.console.v1.to-revoke.';

export const queryClient = new QueryClient({
  defaultOptions: {
    // A call is always tried, so that no connection shows as a failure and not as a long wait.
    queries: { networkMode: 'always', retry: false, refetchOnReconnect: true },
    mutations: { networkMode: 'always' },
  },
});

let sessionLife = new AbortController();
sessionToken.subscribe(() => {
  sessionLife.abort();
  sessionLife = new AbortController();
});

export const api = createApi({
  baseUrl: import.meta.env.VITE_API_URL ?? '',
  getToken: sessionToken.get,
  getSessionSignal: () => sessionLife.signal,
  onFailure(failure) {
    if (failure.kind === 'signed_out') sessionToken.set(null);
    if (failure.kind === 'no_access') void queryClient.invalidateQueries({ queryKey: ['account'] });
  },
});

export function signIn({ token, user }: SignIn): void {
  localStorage.setItem(USER_KEY, user.id);
  sessionToken.set(token);
}

/** Who signed in last, unless they signed out themselves. */
export const lastUserId = () => localStorage.getItem(USER_KEY);

/** Ends the sessions that were signed out here. One that fails waits for the next connection. */
function revokeQueued(): void {
  for (const key of Object.keys(localStorage).filter((each) => each.startsWith(TO_REVOKE))) {
    api.account.revoke(key.slice(TO_REVOKE.length)).then(
      () => localStorage.removeItem(key),
      () => undefined,
    );
  }
}
revokeQueued();
addEventListener('online', revokeQueued);
sessionToken.subscribe(revokeQueued);

async function revocationKeyOf(token: string): Promise<string> {
  const hash = await crypto.subtle.digest('SHA-256', new TextEncoder().encode(token));
  return Array.from(new Uint8Array(hash), (byte) => byte.toString(16).padStart(2, '0')).join('');
}

export async function signOut(): Promise<void> {
  const token = sessionToken.get();
  if (token) localStorage.setItem(TO_REVOKE + (await revocationKeyOf(token)), '');
  localStorage.removeItem(USER_KEY);
  lastUnitId.set(null);
  sessionToken.set(null);
}

/** Where the store's pages come back to. */
export const consoleUrl = () => location.origin + import.meta.env.BASE_URL;

export const APP_URL = `${import.meta.env.VITE_API_URL ?? ''}/app/`;
