import { mailOutline } from 'ionicons/icons';

import { Page } from '@/shell/Page';
import { useMembers, useUnit } from '@/store/useUnits';
import { Card } from '@/ui/Card';
import { EmptyView } from '@/ui/EmptyView';
import { Loaded } from '@/ui/Loaded';

import { InvitationTable } from './InvitationTable';
import { InviteButton } from './InviteButton';

export function InvitationsView() {
  const { unitName } = useUnit();
  const query = useMembers('invited');
  return (
    <Page title="Invitations" line={unitName} actions={<InviteButton />}>
      <Loaded query={query}>
        {(invitations) =>
          invitations.length > 0 ? (
            <Card
              title="Waiting for an answer"
              note="Until someone accepts, you see only the address that you typed"
            >
              <InvitationTable invitations={invitations} />
            </Card>
          ) : (
            <EmptyView
              icon={mailOutline}
              title="No open invitations"
              line="Choose Invite to add one person or a whole list. They wait here until they answer."
            />
          )
        }
      </Loaded>
    </Page>
  );
}
