import { createApi } from '@rotorbook/client';
import { QueryClient } from '@tanstack/react-query';

import { sessionToken } from './storedValue';

export const queryClient = new QueryClient({
  defaultOptions: {
    // A call is always tried, so that no connection shows as a failure and not as a long wait.
    queries: { networkMode: 'always', retry: false, refetchOnReconnect: true },
    mutations: { networkMode: 'always' },
  },
});

export const api = createApi({
  baseUrl: import.meta.env.VITE_API_URL ?? '',
  getToken: sessionToken.get,
  onFailure(failure) {
    if (failure.kind === 'signed_out') sessionToken.set(null);
    if (failure.kind === 'no_access') void queryClient.invalidateQueries({ queryKey: ['account'] });
  },
});

export function signOut(): void {
  // This browser forgets the session even when the server cannot be told.
  api.account.signOut().catch(() => undefined);
  sessionToken.set(null);
}

/** Where the store's pages come back to. */
export const consoleUrl = () => location.origin + import.meta.env.BASE_URL;
