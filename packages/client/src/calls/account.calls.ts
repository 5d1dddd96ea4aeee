import type { Account, SignIn, SignInLink } from '@rotorbook/domain';

import { refusedAs } from '../failure';
import type { Transport } from '../transport';

/** `caveat` is the server's word where it would not promise a fresh mail. */
export type CodeSent = { email: string; at: number; caveat?: string };

export function accountCalls({ json }: Transport) {
  const requestCode = (email: string) => json('POST', '/auth/code', { body: { email } });
  return {
    requestCode,
    /** Asks for a code. Past a limit the code step still follows, since a mailed link still works. */
    async startSignIn(address: string): Promise<CodeSent> {
      const email = address.trim().toLowerCase();
      try {
        await requestCode(email);
        return { email, at: Date.now() };
      } catch (failure) {
        if (!refusedAs(failure, 'too_many_requests')) throw failure;
        return { email, at: Date.now(), caveat: failure.message };
      }
    },
    verifyCode: (email: string, code: string) =>
      json<SignIn>('POST', '/auth/verify', { body: { email, code } }),
    verifyLink: (link: SignInLink) => json<SignIn>('POST', '/auth/link', { body: link }),
    read: () => json<Account>('GET', '/account'),
    signOut: () => json('POST', '/auth/sign-out'),
    signOutEverywhere: () => json('POST', '/auth/sign-out-everywhere'),
    /** Ends a session by its token's SHA-256 in hex, which opens nothing and so may be kept. */
    revoke: (key: string) => json('POST', '/auth/revoke', { body: { key } }),
    remove: () => json('DELETE', '/account'),
    deletedAmong: async (userIds: string[]) =>
      (await json<{ userIds: string[] }>('POST', '/auth/deleted', { body: { userIds } })).userIds,
  };
}
