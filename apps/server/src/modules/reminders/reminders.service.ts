import { dayInZone, instantInZone, shiftDays, type Day } from '@rotorbook/domain';

import type { ServerContext } from '../../context';
import type { User } from '../account/account.types';
import {
  claimDay,
  disableByToken,
  findChoice,
  saveChoice,
  selectTimeZones,
} from './reminders.queries';

const REMINDER_HOUR = 8;
const NOON = 12;

/** The latest day on which clocks in a zone have reached `hour`. */
function latestDayPast(hour: number, now: Date, timeZone: string): Day {
  const today = dayInZone(now, timeZone);
  return now >= instantInZone(today, hour, timeZone) ? today : shiftDays(today, -1);
}

export function readChoice({ db }: ServerContext, user: User): Promise<boolean | null> {
  return findChoice(db, user.id);
}

/** Chosen after noon, reminders start the next morning. */
export function choose({ db, now }: ServerContext, user: User, enabled: boolean): Promise<void> {
  const checkedOn = latestDayPast(NOON, now(), user.timeZone);
  return saveChoice(db, { userId: user.id, enabled, checkedOn });
}

export function unsubscribe({ db }: ServerContext, token: string): Promise<boolean> {
  return disableByToken(db, token);
}

/** Queues one job a day for each aviator, once their own morning has come. */
export async function queueMorningReminders({ db, jobs, now }: ServerContext): Promise<void> {
  for (const timeZone of await selectTimeZones(db)) {
    const day = latestDayPast(REMINDER_HOUR, now(), timeZone);
    await db.transaction(async (trx) => {
      const due = (await claimDay(trx, timeZone, day)).map((userId) => ({ userId, day }));
      await jobs.add(trx, 'reminder', due);
    });
  }
}
