import type { JobContext } from '../../../workers/jobs';
import { withJudgements } from '../judging/judgements.worker';
import { linksOf } from '../links';
import { aviatorsInView } from '../roster/aviators.service';
import { rosterAviatorOf, rosterOf } from '../roster/roster.service';
import type { UnitCall } from '../unitCall';
import { managedUnit, notOnRoster, senderOf } from '../units.service';
import { digestMail, reminderMail } from './chasing.mail';

export async function writeDigest(
  context: JobContext,
  call: UnitCall,
  reader: Parameters<typeof digestMail>[0],
) {
  return digestMail(reader, await rosterOf(context, call), linksOf(context, call.unitId));
}

export async function writeReminders(
  context: JobContext,
  call: UnitCall,
  userIds: readonly string[],
) {
  const { db } = context;
  const wanted = new Set(userIds);
  const { aviators } = await aviatorsInView(context, call);
  const chosen = aviators.filter(({ userId }) => wanted.has(userId));
  if (chosen.length < wanted.size) throw notOnRoster();
  const sender = await senderOf(context, db, call.user, await managedUnit(db, call));
  return (await withJudgements(context, chosen, ['summary'])).map((aviator) => {
    const { userId, name, today, email } = aviator;
    return {
      userId,
      name,
      today,
      mail: reminderMail(email, sender, rosterAviatorOf(aviator, call)),
    };
  });
}
