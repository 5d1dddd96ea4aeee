import { formatDay } from '../day/day.format';
import { shiftDays } from '../day/day.service';
import type { Day } from '../day/day.types';
import type { RequirementNames } from '../requirement/requirement.types';
import { compareText } from '../text/text.service';
import { adviceOf, formatDaysLeft } from './readiness.format';
import { isOnTaskList } from './readiness.service';
import type { AssessedRequirement, Readiness } from './readiness.types';
import { countTasks, TASK_LIST_ID, TASK_LIST_TITLE } from './taskProgress.service';

/** iOS keeps 64 scheduled notifications for an app, and drops the rest. */
const MAX_REMINDERS = 60;

/** `requirementId` is `TASK_LIST_ID` for the tasks, which share their reminders. */
export type Reminder = { requirementId: string; day: Day; title: string; body: string };

type Deadline = {
  id: string;
  title: string;
  lastDay: Day;
  warnDays: number;
  bodyOn: (day: Day) => string;
};

function deadlinesOf({ items }: Readiness, names: RequirementNames): Deadline[] {
  const deadlines: Deadline[] = [];
  const tasksDue = new Map<Day, AssessedRequirement[]>();
  for (const item of items) {
    const { requirement, title, expiresOn: lastDay, standing } = item;
    if (lastDay === null || standing === 'met') continue;
    if (isOnTaskList(item)) {
      if (!tasksDue.get(lastDay)?.push(item)) tasksDue.set(lastDay, [item]);
      continue;
    }
    const bodyOn = (day: Day) =>
      adviceOf(requirement, { ...item, status: 'amber', missedPeriod: null }, names, day);
    deadlines.push({ id: requirement.id, title, lastDay, warnDays: requirement.warnDays, bodyOn });
  }
  for (const [lastDay, tasks] of tasksDue) {
    deadlines.push({
      id: TASK_LIST_ID,
      title: TASK_LIST_TITLE,
      lastDay,
      warnDays: Math.max(...tasks.map(({ requirement }) => requirement.warnDays)),
      bodyOn: (day) => `${countTasks(tasks)} owed by ${formatDay(lastDay, day)}`,
    });
  }
  return deadlines;
}

/** The nearest reminders from today on: one as each item turns amber, and one on its last day. */
export function planReminders(readiness: Readiness, names: RequirementNames): Reminder[] {
  return deadlinesOf(readiness, names)
    .flatMap((deadline) =>
      [...new Set([deadline.warnDays, 0])].map((daysLeft) => ({
        deadline,
        daysLeft,
        day: shiftDays(deadline.lastDay, -daysLeft),
      })),
    )
    .filter(({ day }) => day >= readiness.day)
    .sort((a, b) => compareText(a.day, b.day))
    .slice(0, MAX_REMINDERS)
    .map(({ deadline, daysLeft, day }) => ({
      requirementId: deadline.id,
      day,
      title: `${deadline.title}: ${formatDaysLeft(daysLeft).toLowerCase()}`,
      body: deadline.bodyOn(day),
    }));
}
