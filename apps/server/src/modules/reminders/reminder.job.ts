import { hasAccess, type Day } from '@rotorbook/domain';

import type { DurableJob } from '../../jobs/jobs.types';
import { entitlementOf } from '../billing/entitlement.service';
import { todayOf } from '../logbook/logbook.service';
import { reminderMail } from './reminder.mail';
import { findRecipient } from './reminders.queries';

/** Works the mail out afresh on each try, so that one held up by an outage is still true. */
export const reminderJob: DurableJob<{ userId: string; day: Day }> = {
  async run(context, { userId, day }) {
    const { db, workers, mailer, config, now } = context;
    const recipient = await findRecipient(db, userId);
    if (!recipient || todayOf(context, recipient) !== day) return;
    // Without access nothing syncs, so the logbook here may be out of date.
    if (!hasAccess(await entitlementOf(context, recipient), now())) return;

    const reminders = await workers.run('reminders', { userId, day }, { userId });
    if (reminders.length > 0) {
      await mailer.send(reminderMail(recipient, reminders, { day, publicUrl: config.publicUrl }));
    }
  },
};
