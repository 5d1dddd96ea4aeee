import { describeManagers, type Membership, SET_STANDING_LABELS } from '@rotorbook/domain';
import { router } from 'expo-router';
import { useState } from 'react';

import { confirm } from '@/store/confirmStore';
import { useSession } from '@/store/sessionStore';
import { useApi } from '@/store/useServices';
import { ListRow } from '@/ui/ListRow';
import { RowGroup } from '@/ui/RowGroup';
import { Sheet } from '@/ui/Sheet';
import { SwitchRow } from '@/ui/SwitchRow';

import { LeaveAction } from './LeaveAction';
import { SharingTerms } from './SharingTerms';
import { useMembershipChange } from './useMemberships';

type MembershipSheetProps = { membership: Membership; onClose: () => void; onLeft: () => void };

const CONSEQUENCES = {
  aviator: 'Its managers stop seeing you at once. To come back, you need a new invitation.',
  manager: 'You stop seeing its roster. Its other managers carry on.',
};

export function MembershipSheet({ membership, onClose, onLeft }: MembershipSheetProps) {
  const { units } = useApi();
  const { unitId, unitName, role, sets } = membership;
  const hasAccess = useSession(({ gate }) => gate === 'open');
  const [keepRequirements, setKeepRequirements] = useState(true);
  const { change, ...progress } = useMembershipChange(onLeft);

  const openSet = (id: string) => {
    onClose();
    router.push(`/unit/set/${id}`);
  };
  const leave = async () => {
    const question = {
      title: `Leave ${unitName}?`,
      message: CONSEQUENCES[role],
      confirmLabel: 'Leave',
      destructive: true,
    };
    if (await confirm(question))
      change(() => units.leave(unitId, { role, keepRequirements }), `You left ${unitName}`);
  };
  return (
    <Sheet
      title={unitName}
      subtitle={describeManagers(membership)}
      onClose={onClose}
      footer={<LeaveAction label="Leave unit" onPress={leave} {...progress} />}
    >
      <SharingTerms role={role} heading="Its managers see" />
      {sets.length > 0 && (
        <RowGroup title="Its requirements">
          {sets.map(({ id, name, standing }) => (
            <ListRow
              key={id}
              title={name}
              subtitle={SET_STANDING_LABELS[standing]}
              onPress={hasAccess ? () => openSet(id) : undefined}
            />
          ))}
          {sets.some(({ standing }) => standing !== 'not_accepted') && (
            <SwitchRow
              title="Keep them if I leave now"
              subtitle="They become your own, to change or delete"
              value={keepRequirements}
              onChange={setKeepRequirements}
            />
          )}
        </RowGroup>
      )}
    </Sheet>
  );
}
