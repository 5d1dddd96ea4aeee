import { managesUnit, type Membership } from '@rotorbook/domain';
import { router } from 'expo-router';
import { useState } from 'react';

import { useTheme } from '@/theme';
import { ListRow } from '@/ui/ListRow';
import { Pill } from '@/ui/Pill';

import { InvitationSheet } from './InvitationSheet';
import { LeaveSheet } from './LeaveSheet';

const SUBTITLES = {
  invited: { aviator: 'Invites you to join', manager: 'Invites you to manage it' },
  active: { aviator: 'Aviator · sharing status and totals', manager: 'Manager' },
};

type MembershipRowProps = { membership: Membership; lapsed: boolean };

export function MembershipRow({ membership, lapsed }: MembershipRowProps) {
  const { unitId, unitName, role, status } = membership;
  const { colors } = useTheme();
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  const invited = status === 'invited';
  const opensRoster = managesUnit(membership) && !lapsed;
  return (
    <>
      <ListRow
        icon={invited ? 'mail-unread-outline' : 'people-outline'}
        title={unitName}
        subtitle={opensRoster ? 'Manager · roster and shortfalls' : SUBTITLES[status][role]}
        trailing={
          invited && (
            <Pill label="Review" swatch={{ text: colors.onAction, tint: colors.actionFill }} />
          )
        }
        onPress={() => (opensRoster ? router.push(`/unit/${unitId}`) : setOpen(true))}
      />
      {open && invited && (
        <InvitationSheet invitation={membership} lapsed={lapsed} onClose={close} />
      )}
      {open && !invited && <LeaveSheet membership={membership} onClose={close} />}
    </>
  );
}
