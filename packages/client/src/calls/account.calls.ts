import type { Account, SignIn, SignInLink } from '@rotorbook/domain';

import type { Transport } from '../transport';

export function accountCalls({ json }: Transport) {
  return {
    requestCode: (email: string) => json('POST', '/auth/code', { body: { email } }),
    verifyCode: (email: string, code: string) =>
      json<SignIn>('POST', '/auth/verify', { body: { email, code } }),
    verifyLink: (link: SignInLink) => json<SignIn>('POST', '/auth/link', { body: link }),
    read: () => json<Account>('GET', '/account'),
    signOut: () => json('POST', '/auth/sign-out'),
    signOutEverywhere: () => json('POST', '/auth/sign-out-everywhere'),
    /** Ends a session by its `revocationKeyOf`, and needs no token. */
    revoke: (key: string) => json('POST', '/auth/revoke', { body: { key } }),
    remove: () => json('DELETE', '/account'),
    deletedAmong: async (userIds: string[]) =>
      (await json<{ userIds: string[] }>('POST', '/auth/deleted', { body: { userIds } })).userIds,
  };
}
