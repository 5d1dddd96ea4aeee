import { hasAccess } from '@rotorbook/domain';
import type { ReactNode } from 'react';

import { sessionToken } from '@/services/storedValue';
import { useAccount } from '@/store/useAccount';
import { useStored } from '@/store/useStored';
import { useMemberships } from '@/store/useUnits';
import { Loaded } from '@/ui/Loaded';

import { AccessPage } from './AccessPage';
import { SignIn } from './SignIn';
import { Subscribe } from './Subscribe';

type Props = { children: ReactNode };

function SignedIn({ children }: Props) {
  const account = useAccount();
  const memberships = useMemberships();
  if (!account.data || !memberships.data) {
    return (
      <AccessPage title="Rotorbook" patient={!account.error && !memberships.error}>
        <Loaded<unknown> query={account.data ? memberships : account}>{() => null}</Loaded>
      </AccessPage>
    );
  }
  const { user, entitlement, serverTime } = account.data;
  if (hasAccess(entitlement, new Date(serverTime))) return children;
  return <Subscribe email={user.email} lapsed={entitlement !== null} />;
}

/** Stands in for any view until there is a session with access, and leaves the address as it is. */
export function Gate({ children }: Props) {
  const token = useStored(sessionToken);
  return token ? <SignedIn key={token}>{children}</SignedIn> : <SignIn />;
}
