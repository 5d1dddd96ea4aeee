import { describeManagers, type Membership } from '@rotorbook/domain';
import { router } from 'expo-router';

import { Sheet } from '@/ui/Sheet';

import { InvitationAnswers, invitationQuestion, InvitationTerms } from './InvitationParts';

type InvitationSheetProps = { invitation: Membership; lapsed: boolean; onClose: () => void };

export function InvitationSheet({ onClose, ...props }: InvitationSheetProps) {
  const { invitation } = props;
  const onAccepted = () => {
    onClose();
    if (invitation.sets[0]) router.push(`/unit/set/${invitation.sets[0].id}`);
  };
  return (
    <Sheet
      title={invitationQuestion(invitation)}
      subtitle={describeManagers(invitation)}
      onClose={onClose}
      footer={<InvitationAnswers {...props} onAccepted={onAccepted} onDeclined={onClose} />}
    >
      <InvitationTerms {...props} />
    </Sheet>
  );
}
