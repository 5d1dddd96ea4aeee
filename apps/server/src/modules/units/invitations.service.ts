import {
  emailSchema,
  formatCount,
  type InvitationList,
  type InvitationReport,
  MAX_UNIT_MEMBERS,
  splitAddresses,
  type UnitMember,
  type UnitRole,
} from '@rotorbook/domain';

import type { ServerContext } from '../../context';
import type { RateLimit } from '../../db/rateLimiter';
import { Refusal } from '../../refusal';
import { batchesOf } from './batches';
import { type Invitation, invitationMail } from './invitation.mail';
import { saveInvitations, selectMembers } from './members.queries';
import type { UnitCall } from './unitCall';
import { changeAsManager, managedUnit } from './units.service';

const DAY_SECONDS = 24 * 60 * 60;
const MAILS_AT_ONCE = 10;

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

type Outcome = { address: string; refusal?: Refusal };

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
function doorkeeper(members: readonly UnitMember[], role: UnitRole) {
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

/** Never looks at accounts, so nothing in the answer tells whether an address has one. */
async function invite(
  context: ServerContext,
  call: UnitCall,
  addresses: readonly string[],
  role: UnitRole,
): Promise<Outcome[]> {
  const { db, limiter, mailer, config, now } = context;
  const { user, unitId } = call;
  const unit = await managedUnit(db, call);
  const members = await selectMembers(db, unitId);
  const inviter = members.find(({ email, status }) => email === user.email && status === 'active');
  const invitation: Invitation = {
    unitName: unit.name,
    inviter: inviter ?? { ...user, name: user.email },
    role,
  };
  const admit = doorkeeper(members, role);

  const outcomes: Outcome[] = [];
  const waiting = addresses.map((address) => ({ address }));
  for (const batch of batchesOf(waiting, MAILS_AT_ONCE)) {
    const admitted = await advance(batch, async (address) => {
      admit(address);
      await limiter.take(PER_MANAGER, user.id);
      await limiter.take(PER_ADDRESS, `${user.id} ${address}`);
    });
    const mailed = await advance(admitted, (address) =>
      mailer.send(invitationMail(address, invitation, config.publicUrl)),
    );
    // Saved after mailing, so that the list of invitations holds only those that really went out.
    await changeAsManager(context, call, (trx) =>
      saveInvitations(trx, { unitId, emails: going(mailed), role, at: now() }),
    );
    outcomes.push(...mailed);
  }
  return outcomes;
}

export async function inviteOne(
  context: ServerContext,
  call: UnitCall,
  { email, role }: { email: string; role: UnitRole },
): Promise<void> {
  const [outcome] = await invite(context, call, [email], role);
  if (outcome?.refusal) throw outcome.refusal;
}

export async function inviteList(
  context: ServerContext,
  call: UnitCall,
  { addresses, role }: InvitationList,
): Promise<InvitationReport> {
  const outcomes = await invite(context, call, splitAddresses(addresses), role);
  return {
    sent: going(outcomes),
    notSent: outcomes.flatMap(({ address, refusal }) =>
      refusal ? [{ address, reason: refusal.message }] : [],
    ),
  };
}
