import { describeManagers, type Membership } from '@rotorbook/domain';

import { Sheet } from '@/components/ui/Sheet';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { useApi } from '@/hooks/useServices';
import { confirm } from '@/store/confirmStore';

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
      footer={<SubmitButton label="Leave unit" destructive onPress={leave} {...progress} />}
    >
      <SharingTerms role={role} heading="Its managers see" />
    </Sheet>
  );
}
