import { mailOutline } from 'ionicons/icons';

import { InvitationTable } from '../components/members/InvitationTable';
import { InviteButton } from '../components/members/InviteButton';
import { Page } from '../components/shell/Page';
import { Card } from '../components/ui/Card';
import { Loaded } from '../components/ui/Loaded';
import { Placard } from '../components/ui/Placard';
import { useMembers, useUnit } from '../hooks/useUnits';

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
            <Placard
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
