import { isLastManager, type Membership } from '@rotorbook/domain';

import { HandOverSheet } from './HandOverSheet';
import { MembershipSheet } from './MembershipSheet';

type LeaveSheetProps = { membership: Membership; onClose: () => void; onLeft?: () => void };

export function LeaveSheet({ membership, onClose, onLeft = onClose }: LeaveSheetProps) {
  const Sheet = isLastManager(membership) ? HandOverSheet : MembershipSheet;
  return <Sheet membership={membership} onClose={onClose} onLeft={onLeft} />;
}
