import { joinWords, type Membership } from '@rotorbook/domain';

import { useApi } from '@/store/useServices';
import { Button } from '@/ui/Button';
import { Caption } from '@/ui/Caption';
import { Notice } from '@/ui/Notice';
import { Row } from '@/ui/Row';

import { SharingTerms } from './SharingTerms';
import { useMembershipChange } from './useMemberships';

type InvitationProps = { invitation: Membership; lapsed?: boolean };

export function invitationQuestion({ role, unitName }: Membership): string {
  return `${role === 'manager' ? 'Manage' : 'Join'} ${unitName}?`;
}

export function InvitationTerms({ invitation: { role, sets }, lapsed }: InvitationProps) {
  return (
    <>
      <SharingTerms role={role} heading="If you accept, its managers see" />
      {sets.length > 0 && (
        <Notice
          tone="grey"
          icon="list-outline"
          message={`It comes with ${joinWords(sets.map(({ name }) => name))}. You read and accept those requirements next.`}
        />
      )}
      <Caption>
        {lapsed ? 'Subscribe to accept this invitation.' : 'You can leave at any time.'}
      </Caption>
    </>
  );
}

type InvitationAnswersProps = InvitationProps & { onAccepted: () => void; onDeclined: () => void };

export function InvitationAnswers({
  invitation: { unitId, unitName, role },
  lapsed,
  onAccepted,
  onDeclined,
}: InvitationAnswersProps) {
  const { units } = useApi();
  const accepting = useMembershipChange(onAccepted);
  const declining = useMembershipChange(onDeclined);
  const failure = accepting.failure ?? declining.failure;
  const accept = () => accepting.change(() => units.accept(unitId, role), `You joined ${unitName}`);
  const decline = () => declining.change(() => units.decline(unitId, role), 'Invitation declined');
  return (
    <>
      {failure ? <Notice tone="red" message={failure} /> : null}
      <Row>
        <Button label="Decline" variant="secondary" grow busy={declining.busy} onPress={decline} />
        {!lapsed && <Button label="Accept" grow busy={accepting.busy} onPress={accept} />}
      </Row>
    </>
  );
}
