import { describeManagers, type Membership } from '@rotorbook/domain';

import { confirm } from '@/store/confirmStore';
import { useApi } from '@/store/useServices';
import { Sheet } from '@/ui/Sheet';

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
  const { unitId, unitName, role } = membership;
  const { change, ...progress } = useMembershipChange(onLeft);

  const leave = async () => {
    const question = {
      title: `Leave ${unitName}?`,
      message: CONSEQUENCES[role],
      confirmLabel: 'Leave',
      destructive: true,
    };
    if (await confirm(question))
      change(() => units.leave(unitId, { role }), `You left ${unitName}`);
  };
  return (
    <Sheet
      title={unitName}
      subtitle={describeManagers(membership)}
      onClose={onClose}
      footer={<LeaveAction label="Leave unit" onPress={leave} {...progress} />}
    >
      <SharingTerms role={role} heading="Its managers see" />
    </Sheet>
  );
}
