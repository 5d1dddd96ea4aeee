import type { ServerContext } from '../../context';
import type { RateLimit } from '../../db/rateLimiter';
import type { DurableJob } from '../../jobs/jobs.types';
import { type Invitation, invitationMail } from './invitation.mail';
import { linksOf } from './links';
import { isInvited, setMailStatus } from './members.queries';

const DAY_SECONDS = 24 * 60 * 60;

const PER_MANAGER: RateLimit = {
  name: 'invitations',
  points: 500,
  seconds: DAY_SECONDS,
  message: 'You can send 500 invitations a day.',
};

const PER_ADDRESS: RateLimit = {
  name: 'invitations_to',
  points: 5,
  seconds: DAY_SECONDS,
  message: 'You can invite one address 5 times a day.',
};

type Allowance = { inviterId: string; email: string };

/** Counts a mail as it is queued. One that never leaves is given back. */
export async function takeAllowance({ limiter }: ServerContext, { inviterId, email }: Allowance) {
  await limiter.take(PER_MANAGER, inviterId);
  try {
    await limiter.take(PER_ADDRESS, `${inviterId} ${email}`);
  } catch (error) {
    await limiter.giveBack(PER_MANAGER, inviterId);
    throw error;
  }
}

export async function giveBackAllowance({ limiter }: ServerContext, allowance: Allowance) {
  await limiter.giveBack(PER_MANAGER, allowance.inviterId);
  await limiter.giveBack(PER_ADDRESS, `${allowance.inviterId} ${allowance.email}`);
}

type InvitationJob = Allowance & { memberId: string; invitation: Invitation };

async function giveUp(context: ServerContext, job: InvitationJob): Promise<void> {
  await setMailStatus(context.db, job.memberId, 'failed');
  await giveBackAllowance(context, job);
}

export const invitationJob: DurableJob<InvitationJob> = {
  async run(context, job) {
    const { db, mailer } = context;
    // It may have been withdrawn or answered while the mail waited.
    if (!(await isInvited(db, job.memberId))) return giveUp(context, job);
    await mailer.send(
      invitationMail(job.email, job.invitation, linksOf(context, job.invitation.unitId)),
    );
    await setMailStatus(db, job.memberId, 'sent');
  },
  giveUp,
};
