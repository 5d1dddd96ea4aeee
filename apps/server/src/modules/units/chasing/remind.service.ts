import type { ReminderReport } from '@rotorbook/domain';
import type { ServerContext } from '../../../context';
import { withJudgements } from '../judging/judgements.service';
import { selectMembers } from '../members.queries';
import { aviatorsInView } from '../roster/aviators.service';
import { rosterAviatorOf } from '../roster/roster.service';
import type { UnitCall } from '../unitCall';
import { changeAsManager, chosenAviators, notOnRoster, senderOf } from '../units.service';
import { reminderMail } from './chasing.mail';
import { claimReminders } from './chasing.queries';

export async function remindAviators(
  context: ServerContext,
  call: UnitCall,
  userIds: readonly string[],
): Promise<ReminderReport> {
  const view = { ...call, caller: { userId: call.user.id } };
  const wanted = new Set(userIds);
  const chosen = (await aviatorsInView(context, view)).aviators.filter(({ userId }) =>
    wanted.has(userId),
  );
  if (chosen.length < wanted.size) throw notOnRoster();
  const judged = await withJudgements(context, chosen, ['summary'], view.caller);

  return changeAsManager(context, call, async (trx, unit) => {
    // One of them may have left while the logbooks were judged.
    chosenAviators(await selectMembers(trx, unit.id), userIds);
    const claimed = await claimReminders(trx, judged);
    const due = judged.filter(({ userId }) => claimed.has(userId));
    const sender = await senderOf(context, trx, call.user, unit);
    await context.jobs.add(
      trx,
      'mail',
      due.map((each) => reminderMail(each.email, sender, rosterAviatorOf(each, view))),
    );
    return {
      sent: due.map(({ name }) => name),
      alreadyReminded: judged.flatMap(({ userId, name }) => (claimed.has(userId) ? [] : name)),
    };
  });
}
