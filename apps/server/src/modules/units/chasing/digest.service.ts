import {
  dayInZone,
  type DigestChoice,
  hasAccess,
  instantInZone,
  managesUnit,
  shiftDays,
  weekdayOf,
} from '@rotorbook/domain';
import type { ServerContext } from '../../../context';
import type { DurableJob } from '../../../jobs/jobs.types';
import { Refusal } from '../../../refusal';
import { entitlementOf } from '../../billing/entitlement.service';
import { selectMembers } from '../members.queries';
import { readView } from '../roster/views.service';
import type { UnitCall } from '../unitCall';
import { changeAsManager } from '../units.service';
import { deleteDigest, findDigestReader, lockDueDigests, saveDigest } from './chasing.queries';

const MONDAY = 1;
const DIGEST_HOUR = 6;

function nextDigestAt(now: Date, timeZone: string): Date {
  const today = dayInZone(now, timeZone);
  const monday = shiftDays(today, (7 + MONDAY - weekdayOf(today)) % 7);
  const first = instantInZone(monday, DIGEST_HOUR, timeZone);
  return first > now ? first : instantInZone(shiftDays(monday, 7), DIGEST_HOUR, timeZone);
}

export function chooseDigest(
  context: ServerContext,
  call: UnitCall,
  { enabled, timeZone = call.user.timeZone }: DigestChoice,
): Promise<void> {
  let dueAt: Date;
  try {
    dueAt = nextDigestAt(context.now(), timeZone);
  } catch (cause) {
    throw new Refusal(400, 'invalid_request', 'Name a time zone such as America/Chicago.', {
      cause,
    });
  }
  return changeAsManager(context, call, async (trx, unit) => {
    const own = (await selectMembers(trx, unit.id)).find(
      (each) => each.userId === call.user.id && managesUnit(each),
    );
    if (!own) return;
    if (enabled) await saveDigest(trx, { memberId: own.id, timeZone }, dueAt);
    else await deleteDigest(trx, { member_id: own.id });
  });
}

export function stopDigest({ db }: ServerContext, token: string): Promise<boolean> {
  return deleteDigest(db, { unsubscribe_token: token });
}

export function queueDueDigests({ db, jobs, now }: ServerContext): Promise<void> {
  return db.transaction(async (trx) => {
    const due = await lockDueDigests(trx, now());
    for (const digest of due) await saveDigest(trx, digest, nextDigestAt(now(), digest.timeZone));
    await jobs.add(
      trx,
      'unitDigest',
      due.map(({ memberId }) => ({ memberId })),
    );
  });
}

/** Reads the roster as it sends, so that the mail shows nobody who has left, to nobody who has. */
export const digestJob: DurableJob<{ memberId: string }> = {
  async run(context, { memberId }) {
    const reader = await findDigestReader(context.db, memberId);
    if (!reader || !hasAccess(await entitlementOf(context, reader), context.now())) return;
    const call = { user: reader, unitId: reader.unitId };
    await context.mailer.send(await readView(context, 'digest', call, reader));
  },
};
