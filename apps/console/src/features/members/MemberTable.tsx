import { lapsedManagerWarning, SET_STANDING_LABELS, type UnitMember } from '@rotorbook/domain';

import { api } from '@/services/api';
import { useAccount } from '@/store/useAccount';
import { useUnit } from '@/store/useUnits';
import { ConfirmButton } from '@/ui/ConfirmButton';
import { DialogButton } from '@/ui/DialogButton';
import { Notice } from '@/ui/Notice';
import { type Column, Table } from '@/ui/Table';

import { LeaveButton } from './LeaveButton';
import { RemoveDialog } from './RemoveDialog';

type Props = { label: string; members: readonly UnitMember[] };

const AVIATOR_COLUMNS: Column<UnitMember>[] = [
  { heading: 'Labels', cell: ({ labels }) => labels.map(({ name }) => name).join(' · ') || '–' },
  {
    heading: 'Requirement set',
    cell: ({ sets }) =>
      sets.length === 0 ? (
        <span className="caption">No set</span>
      ) : (
        sets.map(({ id, name, standing }) => (
          <div key={id}>
            {name}
            {standing !== 'accepted' && <p className="caption">{SET_STANDING_LABELS[standing]}</p>}
          </div>
        ))
      ),
  },
];

function MemberActions({ member }: { member: UnitMember }) {
  const { id, name, email, lapsed } = member;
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
          {lapsed && <Notice variant="failure">{lapsedManagerWarning(name)}</Notice>}
        </ConfirmButton>
      )}
      <DialogButton
        variant="quiet"
        dialog={(close) => <RemoveDialog member={member} onClose={close} />}
      >
        Remove
      </DialogButton>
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
    ...(members[0]?.role === 'aviator' ? AVIATOR_COLUMNS : []),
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
