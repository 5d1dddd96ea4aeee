import { describePerson, MANAGER_POWERS, UNIT_SHARING, type UnitRole } from '@rotorbook/domain';

import type { Mail } from '../../gateways/mail.gateway';
import type { UnitLinks } from './links';
import { listUnder, paragraphs } from './notices.mail';

export type Invitation = {
  unitId: string;
  unitName: string;
  inviter: { name: string; email: string };
  role: UnitRole;
  setName?: string;
};

export function invitationMail(
  to: string,
  { unitName, inviter, role, setName }: Invitation,
  links: UnitLinks,
): Mail {
  const forRole =
    role === 'manager'
      ? [MANAGER_POWERS, `To accept or decline, sign in with this address at ${links.console}`]
      : [
          listUnder('If you accept, the unit’s managers see:', UNIT_SHARING.seen),
          `${UNIT_SHARING.inferred}. ${UNIT_SHARING.neverSeen}. You can leave at any time.`,
          setName !== undefined &&
            `It comes with the requirement set ${setName}, which you can read before you accept it.`,
          `To accept or decline, sign in with this address in the Rotorbook app, or at ${links.invitation}`,
        ];
  const action = role === 'manager' ? 'manage' : 'join';
  return {
    to,
    subject: `Invitation to ${action} ${unitName} on Rotorbook`,
    text: paragraphs(
      `${describePerson(inviter)} has invited you to ${action} ${unitName} on Rotorbook, a flight logbook and readiness tracker.`,
      ...forRole,
      'If you were not expecting this, ignore it. Nothing is shared unless you accept.',
    ),
  };
}
