import { describePerson, describeSetSize, type RequirementSet } from '@rotorbook/domain';

import type { Mail } from '../../../gateways/mail.gateway';
import { listUnder, paragraphs, type Sender } from '../notices.mail';

export function setAssignedMail(to: string, sender: Sender, set: RequirementSet): Mail {
  const { unitName, manager, links } = sender;
  return {
    to,
    subject: `${unitName} has issued you ${set.name}`,
    text: paragraphs(
      `${describePerson(manager)} has assigned you the requirement set ${set.name}, with ${describeSetSize(set.requirements)}.`,
      `It is judged on your logbook only once you accept it. See what it counts under Readiness in the app, or at ${links.set(set.id)}`,
    ),
  };
}

export type SetNews = {
  /** What applies already. */
  news: readonly string[];
  /** The titles of what waits for acceptance. */
  waiting: readonly string[];
};

export function setChangedMail(
  to: string,
  { unitName, manager, links }: Sender,
  set: RequirementSet,
  { news, waiting }: SetNews,
): Mail {
  return {
    to,
    subject: `${unitName} has changed ${set.name}`,
    text: paragraphs(
      `${describePerson(manager)} has changed your requirement set ${set.name}.`,
      listUnder('This applies now:', news),
      listUnder('This waits for you to accept it:', waiting),
      `See the set at ${links.set(set.id)}`,
    ),
  };
}

export function setWithdrawnMail(to: string, sender: Sender, set: RequirementSet): Mail {
  const { unitName, manager, links } = sender;
  return {
    to,
    subject: `${unitName} has withdrawn ${set.name}`,
    text: paragraphs(
      `${describePerson(manager)} has withdrawn your requirement set ${set.name}.`,
      `Any of its requirements that hold a date of yours, or replaced one of your own, stay as your own. See ${links.readiness}`,
    ),
  };
}
