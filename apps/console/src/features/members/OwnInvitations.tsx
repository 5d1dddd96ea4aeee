import { describeManagers, MANAGER_POWERS, type Membership, UNIT_SHARING } from '@rotorbook/domain';

import { api } from '@/services/api';
import { useMemberships } from '@/store/useUnits';
import { ConfirmButton } from '@/ui/ConfirmButton';
import { Notice } from '@/ui/Notice';

function termsOf({ role }: Membership): string {
  if (role === 'manager') return MANAGER_POWERS;
  return `Its managers will see ${UNIT_SHARING.seen.join('; ').toLowerCase()}. ${UNIT_SHARING.inferred}. ${UNIT_SHARING.neverSeen}.`;
}

/** The invitations that wait for the signed-in account's own answer. */
export function OwnInvitations() {
  const invitations = useMemberships().data?.filter(({ status }) => status === 'invited') ?? [];
  return invitations.map((invitation) => {
    const { unitId, unitName, role } = invitation;
    const verb = role === 'manager' ? 'Manage' : 'Join';
    const answers = (
      <>
        <ConfirmButton
          label="Decline"
          title={`Decline ${unitName}?`}
          confirmLabel="Decline"
          onConfirm={() => api.units.decline(unitId, role)}
        >
          <p>Nothing is shared. A manager can invite you again.</p>
        </ConfirmButton>
        <ConfirmButton
          label="Review"
          title={`${verb} ${unitName}?`}
          confirmLabel="Accept"
          safe
          onConfirm={() => api.units.accept(unitId, role)}
        >
          <p className="caption">{describeManagers(invitation)}</p>
          <p>{termsOf(invitation)}</p>
        </ConfirmButton>
      </>
    );
    return (
      <div key={unitId + role} className="screen-only">
        <Notice action={answers}>
          You are invited to {verb.toLowerCase()} <strong>{unitName}</strong>.
        </Notice>
      </div>
    );
  });
}
