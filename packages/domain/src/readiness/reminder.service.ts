import { shiftDays } from '../day/day.service';
import type { Day } from '../day/day.types';
import type { RequirementNames } from '../requirement/requirement.types';
import { compareText } from '../text/text.service';
import { adviceOf, formatDaysLeft } from './readiness.format';
import type { AssessedRequirement, Readiness } from './readiness.types';

/** iOS keeps 64 scheduled notifications for an app, and drops the rest. */
const MAX_REMINDERS = 60;

export type Reminder = { requirementId: string; day: Day; title: string; body: string };

function remindersOf(item: AssessedRequirement, names: RequirementNames): Reminder[] {
  const { requirement, expiresOn, standing } = item;
  if (expiresOn === null || standing === 'met') return [];
  return [...new Set([requirement.warnDays, 0])].map((daysLeft) => {
    const day = shiftDays(expiresOn, -daysLeft);
    return {
      requirementId: requirement.id,
      day,
      title: `${item.title}: ${formatDaysLeft(daysLeft).toLowerCase()}`,
      body: adviceOf(requirement, { ...item, status: 'amber', missedPeriod: null }, names, day),
    };
  });
}

/** The nearest reminders from today on: one as each item turns amber, and one on its last day. */
export function planReminders(readiness: Readiness, names: RequirementNames): Reminder[] {
  return readiness.items
    .flatMap((item) => remindersOf(item, names))
    .filter((reminder) => reminder.day >= readiness.day)
    .sort((a, b) => compareText(a.day, b.day))
    .slice(0, MAX_REMINDERS);
}
