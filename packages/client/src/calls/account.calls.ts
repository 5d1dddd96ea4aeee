import type { Account, SignIn } from '@rotorbook/domain';

import type { Transport } from '../transport';

export function accountCalls({ json }: Transport) {
  return {
    requestCode: (email: string) => json('POST', '/auth/code', { body: { email } }),
    verifyCode: (email: string, code: string) =>
      json<SignIn>('POST', '/auth/verify', { body: { email, code } }),
    read: () => json<Account>('GET', '/account'),
    signOut: () => json('POST', '/auth/sign-out'),
    signOutEverywhere: () => json('POST', '/auth/sign-out-everywhere'),
    remove: () => json('DELETE', '/account'),
  };
}
