import {
  emailSchema,
  formatCount,
  type InvitationList,
  type InvitationReport,
  MAX_UNIT_MEMBERS,
  splitAddresses,
  type UnitRole,
} from '@rotorbook/domain';
import type { Knex } from 'knex';

import type { ServerContext } from '../../context';
import { Refusal } from '../../refusal';
import { batchesOf } from './batches';
import { giveBackAllowance, takeAllowance } from './invitation.job';
import type { Invitation } from './invitation.mail';
import { markMailWaiting, type Member, saveInvitations, selectMembers } from './members.queries';
import { insertAssignments } from './sets/sets.queries';
import { setOfUnit } from './sets/sets.service';
import type { UnitCall } from './unitCall';
import { changeAsManager, managedUnit, waitForJobs } from './units.service';

const ADDRESSES_AT_ONCE = 4;

type Terms = Pick<InvitationList, 'role' | 'setId'>;

type Outcome = { address: string; refusal?: Refusal; mailWaits?: boolean };

/** Takes each address that is still going through one more step, and keeps what refused it. */
function advance(
  outcomes: readonly Outcome[],
  step: (address: string) => unknown,
): Promise<Outcome[]> {
  return Promise.all(
    outcomes.map(async (outcome) => {
      try {
        if (!outcome.refusal) await step(outcome.address);
        return outcome;
      } catch (error) {
        if (error instanceof Refusal) return { ...outcome, refusal: error };
        throw error;
      }
    }),
  );
}

const going = (outcomes: readonly Outcome[]) =>
  outcomes.filter(({ refusal }) => !refusal).map(({ address }) => address);

/** Refuses an address that cannot be invited, and counts the others against the unit's room. */
function doorkeeper(members: readonly Member[], role: UnitRole) {
  const statuses = new Map(
    members.filter((member) => member.role === role).map(({ email, status }) => [email, status]),
  );
  let room = MAX_UNIT_MEMBERS - members.length;
  return (address: string) => {
    if (!emailSchema.safeParse(address).success) {
      throw new Refusal(400, 'invalid_request', 'This is not an e-mail address.');
    }
    if (statuses.get(address) === 'active') {
      throw new Refusal(409, 'already_member', 'This person is already in the unit.');
    }
    if (!statuses.has(address) && room-- <= 0) {
      throw new Refusal(
        409,
        'unit_full',
        `A unit holds up to ${formatCount(MAX_UNIT_MEMBERS)} people.`,
      );
    }
  };
}

function mailStatuses(members: readonly Member[], role: UnitRole) {
  const inRole = members.filter((member) => member.role === role);
  return new Map(inRole.map(({ email, mailStatus }) => [email, mailStatus]));
}

async function assignToInvited(trx: Knex, unitId: string, setId: string, emails: string[]) {
  // The set may have been deleted while the allowances were counted.
  await setOfUnit(trx, unitId, setId);
  const invited = (await selectMembers(trx, unitId)).filter(
    ({ role, email }) => role === 'aviator' && emails.includes(email),
  );
  await insertAssignments(
    trx,
    setId,
    invited.map(({ id }) => id),
  );
}

/** Never looks at accounts, so nothing in the answer tells whether an address has one. */
async function invite(
  context: ServerContext,
  call: UnitCall,
  addresses: readonly string[],
  { role, setId }: Terms,
): Promise<Outcome[]> {
  const { db, jobs, now } = context;
  const { user, unitId } = call;
  const unit = await managedUnit(db, call);
  const members = await selectMembers(db, unitId);
  const inviter = members.find(({ email, status }) => email === user.email && status === 'active');
  const set = setId && role === 'aviator' ? await setOfUnit(db, unitId, setId) : undefined;
  const invitation: Invitation = {
    unitId,
    setName: set?.name,
    unitName: unit.name,
    inviter: { name: inviter?.name ?? user.email, email: user.email },
    role,
  };
  const admit = doorkeeper(members, role);
  const earlierMail = mailStatuses(members, role);

  const outcomes: Outcome[] = [];
  const unusedAllowances = new Set<string>();
  try {
    const entered = addresses.map((address) => ({ address }));
    for (const batch of batchesOf(entered, ADDRESSES_AT_ONCE)) {
      const admitted = await advance(batch, async (email) => {
        admit(email);
        if (earlierMail.get(email) === 'waiting') return;
        await takeAllowance(context, { inviterId: user.id, email });
        unusedAllowances.add(email);
      });
      outcomes.push(...admitted);
    }
    const queued = await changeAsManager(context, call, async (trx) => {
      await saveInvitations(trx, { unitId, emails: going(outcomes), role, at: now() });
      if (set) await assignToInvited(trx, unitId, set.id, going(outcomes));
      const toMail = await markMailWaiting(trx, { unitId, emails: [...unusedAllowances], role });
      const mails = toMail.map((member) => ({ ...member, inviterId: user.id, invitation }));
      await jobs.add(trx, 'invitation', mails);
      return toMail;
    });
    for (const { email } of queued) unusedAllowances.delete(email);
  } finally {
    for (const email of unusedAllowances) {
      await giveBackAllowance(context, { inviterId: user.id, email });
    }
  }

  await waitForJobs(context);
  const mail = mailStatuses(await selectMembers(db, unitId), role);
  const mailed = await advance(outcomes, (address) => {
    if (mail.get(address) !== 'failed') return;
    throw new Refusal(502, 'mail_failed', 'The mail server refused this address.');
  });
  return mailed.map((each) => ({ ...each, mailWaits: mail.get(each.address) === 'waiting' }));
}

export async function inviteOne(
  context: ServerContext,
  call: UnitCall,
  { email, ...terms }: Terms & { email: string },
): Promise<void> {
  const [outcome] = await invite(context, call, [email], terms);
  if (outcome?.refusal) throw outcome.refusal;
}

export async function inviteList(
  context: ServerContext,
  call: UnitCall,
  { addresses, ...terms }: InvitationList,
): Promise<InvitationReport> {
  const outcomes = await invite(context, call, splitAddresses(addresses), terms);
  return {
    sent: going(outcomes),
    waiting: going(outcomes.filter(({ mailWaits }) => mailWaits)),
    notSent: outcomes.flatMap(({ address, refusal }) =>
      refusal ? [{ address, reason: refusal.message }] : [],
    ),
  };
}
