import type { UnitMember } from '@rotorbook/domain';

import { api } from '@/services/api';
import { useAccount } from '@/store/useAccount';
import { useUnit } from '@/store/useUnits';
import { ConfirmButton } from '@/ui/ConfirmButton';
import { type Column, Table } from '@/ui/Table';

import { LeaveButton } from './LeaveButton';

type Props = { label: string; members: readonly UnitMember[] };

function MemberActions({ member: { id, name, email, role } }: { member: UnitMember }) {
  const { unitId, unitName, managers } = useUnit();
  return (
    <>
      {!managers.some((manager) => manager.email === email) && (
        <ConfirmButton
          label="Make manager"
          title={`Make ${name} a manager?`}
          confirmLabel="Make manager"
          safe
          onConfirm={() => api.units.makeManager(unitId, id)}
        >
          <p>
            They stay on the roster. They will see all that you see of {unitName}, and can invite
            and remove people.
          </p>
        </ConfirmButton>
      )}
      <ConfirmButton
        label="Remove"
        title={`Remove ${name}?`}
        confirmLabel="Remove"
        onConfirm={() => api.units.removeMember(unitId, id)}
      >
        <p>
          {role === 'manager'
            ? `They will no longer see or manage ${unitName}.`
            : `They leave the roster of ${unitName} at once.`}{' '}
          Their own logbook is not touched.
        </p>
      </ConfirmButton>
    </>
  );
}

export function MemberTable({ label, members }: Props) {
  const ownEmail = useAccount().data?.user.email;
  const columns: Column<UnitMember>[] = [
    {
      heading: 'Name',
      cell: ({ name, email }) => (
        <>
          {name}
          {name !== email && <p className="caption">{email}</p>}
        </>
      ),
    },
    {
      heading: 'Actions',
      kind: 'actions',
      cell: (member) =>
        member.role === 'manager' && member.email === ownEmail ? (
          <LeaveButton variant="quiet" />
        ) : (
          <MemberActions member={member} />
        ),
    },
  ];
  return <Table label={label} columns={columns} rows={members} keyOf={({ id }) => id} />;
}
