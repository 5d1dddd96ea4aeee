import { describePerson, MANAGER_POWERS, UNIT_SHARING, type UnitRole } from '@rotorbook/domain';

import type { Mail } from '../../gateways/mail.gateway';

export type Invitation = {
  unitName: string;
  inviter: { name: string; email: string };
  role: UnitRole;
};

export function invitationMail(
  to: string,
  { unitName, inviter, role }: Invitation,
  publicUrl: string,
): Mail {
  const forRole =
    role === 'manager'
      ? [MANAGER_POWERS, `To accept or decline, sign in with this address at ${publicUrl}/console/`]
      : [
          ['If you accept, the unit’s managers see:', ...UNIT_SHARING.seen].join('\n- '),
          `${UNIT_SHARING.neverSeen}. You can leave at any time.`,
          `To accept or decline, sign in with this address in the Rotorbook app and open Profile, or go to ${publicUrl}/app/profile`,
        ];
  const action = role === 'manager' ? 'manage' : 'join';
  return {
    to,
    subject: `Invitation to ${action} ${unitName} on Rotorbook`,
    text: [
      `${describePerson(inviter)} has invited you to ${action} ${unitName} on Rotorbook, a flight logbook and readiness tracker.`,
      ...forRole,
      'If you were not expecting this, ignore it. Nothing is shared unless you accept.',
    ].join('\n\n'),
  };
}
