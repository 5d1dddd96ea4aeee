import { createApi, type TransportOptions } from '@rotorbook/client';

import type { Services } from '@/services/services';
import { useSession } from '@/store/sessionStore';

import { TEST_LOGINS } from '../sample/logins';
import { createLocalBilling } from './localBilling';
import { MEMORY_URL } from './memoryServer';

/** The app's services on an in-memory API's `fetch`, with local billing. */
export function memoryServices(fetch: NonNullable<TransportOptions['fetch']>): Services {
  return {
    connect(session) {
      const api = createApi({ baseUrl: MEMORY_URL, fetch, ...session });
      const billing = createLocalBilling({
        read: api.account.read,
        entitle: (entitlement) =>
          fetch(`${MEMORY_URL}/local-billing`, {
            method: 'POST',
            headers: { authorization: `Bearer ${session.getToken()}` },
            body: JSON.stringify(entitlement),
          }),
        isRestorable: () =>
          TEST_LOGINS.some(
            ({ email, restorable }) =>
              restorable && email === useSession.getState().session?.user.email,
          ),
      });
      return { api, billing };
    },
  };
}
