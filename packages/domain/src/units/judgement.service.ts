import type { Day } from '../day/day.types';
import { recentFlying } from '../readiness/dashboard.service';
import { assessLogbook, isOnTaskList } from '../readiness/readiness.service';
import type { StatusLogbook } from '../readiness/readiness.types';
import { boardEntries, taskEntries } from './board/entries.service';
import { sharePlan } from './plan.service';
import { militaryOnly, shareItem, shareReadiness } from './sharing.service';

/**
 * All that a unit's views need of one logbook. It depends on nothing else, so it can be kept until
 * the logbook or the day changes. Each view reads only its own part.
 */
export function judgeAviator(logbook: StatusLogbook, today: Day, day: Day) {
  const readiness = assessLogbook(logbook, day);
  const tasks = readiness.items.filter(isOnTaskList);
  const recent = recentFlying(militaryOnly(logbook.flights, logbook), today);
  return {
    totals: { status: readiness.status, recentTenths: recent.tenths },
    summary: shareReadiness(logbook, day, readiness),
    tasks: tasks.map((item) => shareItem(item, logbook)),
    board: boardEntries(readiness, logbook),
    taskBoard: taskEntries(tasks, logbook),
    plan: sharePlan(day === today ? readiness : assessLogbook(logbook, today), logbook, day),
  };
}

export type Judgement = ReturnType<typeof judgeAviator>;
