import { describeManagers, type Membership } from '@rotorbook/domain';

import { useApi } from '@/store/useServices';
import { Button } from '@/ui/Button';
import { Caption } from '@/ui/Caption';
import { Notice } from '@/ui/Notice';
import { Row } from '@/ui/Row';
import { Sheet } from '@/ui/Sheet';

import { SharingTerms } from './SharingTerms';
import { useMembershipChange } from './useMemberships';

type InvitationSheetProps = { invitation: Membership; lapsed: boolean; onClose: () => void };

export function InvitationSheet({ invitation, lapsed, onClose }: InvitationSheetProps) {
  const { units } = useApi();
  const { unitId, unitName, role } = invitation;
  const accepting = useMembershipChange(onClose);
  const declining = useMembershipChange(onClose);
  const failure = accepting.failure ?? declining.failure;
  const accept = () => accepting.change(() => units.accept(unitId, role), `You joined ${unitName}`);
  const decline = () =>
    declining.change(() => units.leave(unitId, { role }), 'Invitation declined');

  const footer = (
    <>
      {failure ? <Notice tone="red" message={failure} /> : null}
      <Row>
        <Button label="Decline" variant="secondary" grow busy={declining.busy} onPress={decline} />
        {!lapsed && <Button label="Accept" grow busy={accepting.busy} onPress={accept} />}
      </Row>
    </>
  );
  return (
    <Sheet
      title={`${role === 'manager' ? 'Manage' : 'Join'} ${unitName}?`}
      subtitle={describeManagers(invitation)}
      onClose={onClose}
      footer={footer}
    >
      <SharingTerms role={role} heading="If you accept, its managers see" />
      <Caption>
        {lapsed ? 'Subscribe to accept this invitation.' : 'You can leave at any time.'}
      </Caption>
    </Sheet>
  );
}
