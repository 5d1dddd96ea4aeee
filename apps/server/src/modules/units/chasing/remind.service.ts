import type { ReminderReport } from '@rotorbook/domain';
import type { ServerContext } from '../../../context';
import { selectMembers } from '../members.queries';
import { readView } from '../roster/views.service';
import type { UnitCall } from '../unitCall';
import { changeAsManager, chosenAviators } from '../units.service';
import { claimReminders } from './chasing.queries';

export async function remindAviators(
  context: ServerContext,
  call: UnitCall,
  userIds: readonly string[],
): Promise<ReminderReport> {
  const reminders = await readView(context, 'reminders', call, userIds);

  return changeAsManager(context, call, async (trx, unit) => {
    // One of them may have left while the mails were written.
    chosenAviators(await selectMembers(trx, unit.id), userIds);
    const claimed = await claimReminders(trx, reminders);
    const due = reminders.filter(({ userId }) => claimed.has(userId));
    await context.jobs.add(
      trx,
      'mail',
      due.map(({ mail }) => mail),
    );
    return {
      sent: due.map(({ name }) => name),
      alreadyReminded: reminders.flatMap(({ userId, name }) => (claimed.has(userId) ? [] : name)),
    };
  });
}
