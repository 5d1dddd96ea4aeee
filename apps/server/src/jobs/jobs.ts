import { removeExpiredRows } from '../cleanUp';
import type { Mail } from '../gateways/mail.gateway';
import { reminderJob } from '../modules/reminders/reminder.job';
import { queueMorningReminders } from '../modules/reminders/reminders.service';
import { digestJob, queueDueDigests } from '../modules/units/chasing/digest.service';
import { invitationJob } from '../modules/units/invitation.job';
import { judgeAhead } from '../modules/units/judging/judgements.service';
import { reissueJob } from '../modules/units/sets/issuing.service';
import type { DurableJob, RecurringJob } from './jobs.types';

/** For a mail that stays true however late it leaves. */
const mailJob: DurableJob<Mail> = { run: ({ mailer }, mail) => mailer.send(mail) };

/** What `context.jobs.add` can queue. A name is stored with its job, so it outlives a release. */
export const JOBS = {
  invitation: invitationJob,
  mail: mailJob,
  reissue: reissueJob,
  reminder: reminderJob,
  unitDigest: digestJob,
};

/** Each runs every five minutes in one process, and looks for whatever has come due. */
export const RECURRING_JOBS: Record<string, RecurringJob> = {
  cleanUp: removeExpiredRows,
  reminders: queueMorningReminders,
  unitDigests: queueDueDigests,
  unitJudgements: judgeAhead,
};
