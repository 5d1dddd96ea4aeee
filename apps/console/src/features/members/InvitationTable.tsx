import { formatDay, localDay, UNIT_ROLE_LABELS, type UnitMember } from '@rotorbook/domain';

import { api } from '@/services/api';
import { useUnit } from '@/store/useUnits';
import { Button } from '@/ui/Button';
import { ConfirmButton } from '@/ui/ConfirmButton';
import { Notice } from '@/ui/Notice';
import { type Column, Table } from '@/ui/Table';
import { useChange } from '@/ui/useChange';

const UNSENT = { waiting: 'Waiting to send', failed: 'Could not be sent', sent: null };

type Props = { invitations: readonly UnitMember[] };

export function InvitationTable({ invitations }: Props) {
  const { unitId } = useUnit();
  const resend = useChange(({ email, role }: UnitMember) => api.units.invite(unitId, email, role));
  const isResent = ({ id }: UnitMember) => resend.variables?.id === id;

  const columns: Column<UnitMember>[] = [
    {
      heading: 'Address',
      cell: (invitation) => (
        <>
          {invitation.email}
          {isResent(invitation) && resend.error && (
            <Notice variant="failure">{resend.error.message}</Notice>
          )}
        </>
      ),
    },
    {
      heading: 'Role',
      cell: ({ role, sets }) => (
        <>
          {UNIT_ROLE_LABELS[role]}
          <p className="caption">{sets.map(({ name }) => name).join(', ')}</p>
        </>
      ),
    },
    {
      heading: 'Sent',
      cell: (invitation) => (
        <span aria-live="polite" className="unbroken">
          {UNSENT[invitation.mailStatus] ??
            (isResent(invitation) && resend.isSuccess
              ? 'Sent again'
              : formatDay(localDay(new Date(invitation.invitedAt))))}
        </span>
      ),
    },
    {
      heading: 'Actions',
      kind: 'actions',
      cell: (invitation) => (
        <>
          <Button
            variant="quiet"
            busy={isResent(invitation) && resend.isPending}
            onClick={() => resend.mutate(invitation)}
          >
            Resend
          </Button>
          <ConfirmButton
            label="Withdraw"
            title="Withdraw this invitation?"
            confirmLabel="Withdraw"
            onConfirm={() => api.units.withdrawInvitation(unitId, invitation.id)}
          >
            <p>{invitation.email} will no longer be able to accept it.</p>
          </ConfirmButton>
        </>
      ),
    },
  ];
  return (
    <Table label="Open invitations" columns={columns} rows={invitations} keyOf={({ id }) => id} />
  );
}
