import { useEmail } from '@/store/sessionStore';
import { ListRow } from '@/ui/ListRow';
import { RowGroup } from '@/ui/RowGroup';

import { useAccountActions } from './useAccountActions';

export function AccountGroup() {
  const email = useEmail();
  const { signOut, signOutEverywhere, deleteAccount } = useAccountActions();
  return (
    <RowGroup title="Account">
      <ListRow
        icon="log-out-outline"
        title="Sign out"
        aria-label="Sign out"
        subtitle={`Signed in as ${email}`}
        chevron={false}
        {...signOut}
      />
      <ListRow
        icon="phone-portrait-outline"
        title="Sign out everywhere"
        chevron={false}
        {...signOutEverywhere}
      />
      <ListRow icon="trash-outline" title="Delete account" destructive {...deleteAccount} />
    </RowGroup>
  );
}
