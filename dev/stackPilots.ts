import { randomBytes } from 'node:crypto';

import { createApi, type Api } from '@rotorbook/client';
import { PROFILE_ID, type Entitlement, type KindedRecord, type Logbook } from '@rotorbook/domain';
import type { ServerContext } from '@rotorbook/server/context';
import { ensureUser } from '@rotorbook/server/modules/account/account.queries';
import type { User } from '@rotorbook/server/modules/account/account.types';
import { startSession } from '@rotorbook/server/modules/account/session.service';
import {
  grantLifetime,
  saveSubscription,
} from '@rotorbook/server/modules/billing/entitlement.queries';
import { writeLogbook } from '@rotorbook/server/modules/logbook/logbook.service';

export type PilotOptions = {
  email?: string;
  logbook?: Partial<Logbook>;
  /** What differs from an active annual plan with a year to run, or null for no entitlement. */
  entitlement?: Partial<Entitlement> | null;
};

export type Pilot = { id: string; email: string; token: string; api: Api };

const YEAR_MS = 365 * 24 * 60 * 60_000;

export function recordsOfLogbook(logbook: Partial<Logbook>, now: Date): KindedRecord[] {
  const {
    profile,
    aircraft = [],
    tags = [],
    requirements = [],
    broughtForward = [],
    flights = [],
  } = logbook;
  const stamp = { id: PROFILE_ID, updatedAt: now.toISOString(), deleted: false };
  return [
    ...(profile ? [{ kind: 'profile' as const, record: { ...profile, ...stamp } }] : []),
    ...aircraft.map((record) => ({ kind: 'aircraft' as const, record })),
    ...tags.map((record) => ({ kind: 'tag' as const, record })),
    ...requirements.map((record) => ({ kind: 'requirement' as const, record })),
    ...broughtForward.map((record) => ({ kind: 'brought_forward' as const, record })),
    ...flights.map((record) => ({ kind: 'flight' as const, record })),
  ];
}

async function entitle({ db, now }: ServerContext, user: User, given: Partial<Entitlement>) {
  if (given.kind === 'lifetime') return grantLifetime(db, [user.email]);
  return saveSubscription(db, user.id, {
    kind: 'annual',
    status: 'active',
    currentPeriodEnd: new Date(now().getTime() + YEAR_MS).toISOString(),
    willRenew: true,
    ...given,
    customerId: user.id,
    // Long ago, so that whatever a store says later counts as newer.
    updatedAt: new Date(now().getTime() - YEAR_MS).toISOString(),
  });
}

/** An account that is signed in, made without mail or checkout. */
export async function createPilot(
  context: ServerContext,
  baseUrl: string,
  {
    email = `pilot-${randomBytes(4).toString('hex')}@rotorbook.test`,
    logbook,
    entitlement = {},
  }: PilotOptions = {},
): Promise<Pilot> {
  const { db, now } = context;
  const user = await ensureUser(db, email, now());
  if (entitlement) await entitle(context, user, entitlement);
  if (logbook)
    await writeLogbook(db, user.id, ({ save }) => save(recordsOfLogbook(logbook, now())));
  const token = await startSession(context, user.id);
  return { id: user.id, email, token, api: createApi({ baseUrl, getToken: () => token }) };
}
