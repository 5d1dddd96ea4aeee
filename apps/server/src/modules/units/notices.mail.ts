import {
  describePerson,
  joinWords,
  MANAGER_POWERS,
  onOneLine,
  type UnitRole,
} from '@rotorbook/domain';

import type { Mail } from '../../gateways/mail.gateway';
import type { UnitLinks } from './links';

/** The unit that a mail is about, and the manager whose action sent it. */
export type Sender = {
  unitName: string;
  manager: { name: string; email: string };
  links: UnitLinks;
};

export const paragraphs = (...parts: (string | false)[]) => parts.filter(Boolean).join('\n\n');

export const listUnder = (heading: string, lines: readonly string[]) =>
  lines.length > 0 && [heading, ...lines.map(onOneLine)].join('\n- ');

export function madeManagerMail(to: string, sender: Sender, handedOver: boolean): Mail {
  const { unitName, manager, links } = sender;
  const act = handedOver
    ? `has handed ${unitName} over to you`
    : `has made you a manager of ${unitName}`;
  return {
    to,
    subject: `You now manage ${unitName} on Rotorbook`,
    text: paragraphs(
      `${describePerson(manager)} ${act}.`,
      MANAGER_POWERS,
      `Managing needs an active subscription. Sign in with this address at ${links.board}`,
    ),
  };
}

const AFTER_LEAVING: Record<UnitRole, string> = {
  aviator:
    'Its managers no longer see anything of yours. Your flights are untouched, and any requirements that it issued stay under Readiness as your own.',
  manager: 'You can no longer see or manage its roster.',
};

export function removedMail(to: string, { unitName, manager }: Sender, roles: UnitRole[]): Mail {
  const asWhat = joinWords(roles.map((role) => (role === 'aviator' ? 'an aviator' : 'a manager')));
  return {
    to,
    subject: `You were removed from ${unitName} on Rotorbook`,
    text: paragraphs(
      `${describePerson(manager)} has removed you from ${unitName} as ${asWhat}.`,
      ...roles.map((role) => AFTER_LEAVING[role]),
    ),
  };
}

export function dissolvedMail(to: string, unitName: string, roles: UnitRole[]): Mail {
  return {
    to,
    subject: `${unitName} was dissolved on Rotorbook`,
    text: paragraphs(
      `${unitName} has been dissolved, which ends your membership.`,
      ...roles.map((role) => AFTER_LEAVING[role]),
    ),
  };
}
