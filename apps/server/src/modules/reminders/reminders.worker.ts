import { assessLogbook, planReminders, type Day, type Reminder } from '@rotorbook/domain';

import type { JobContext } from '../../workers/jobs';
import { readLogbook } from '../logbook/logbook.service';

/** The reminders that the aviator's phone would show on `day`. */
export default async function findReminders(
  { userId, day }: { userId: string; day: Day },
  { db }: JobContext,
): Promise<Reminder[]> {
  const logbook = await readLogbook(db, userId);
  const plan = planReminders(assessLogbook(logbook, day), logbook);
  return plan.filter((reminder) => reminder.day === day);
}
