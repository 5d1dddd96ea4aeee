import { randomBytes } from 'node:crypto';

import { createApi, type Api } from '@rotorbook/client';
import type { Entitlement, Logbook } from '@rotorbook/domain';
import type { ServerContext } from '@rotorbook/server/context';
import { ensureUser } from '@rotorbook/server/modules/account/account.queries';
import type { User } from '@rotorbook/server/modules/account/account.types';
import { startSession } from '@rotorbook/server/modules/account/session.service';
import {
  grantLifetime,
  saveSubscription,
} from '@rotorbook/server/modules/billing/entitlement.queries';
import { writeLogbook } from '@rotorbook/server/modules/logbook/logbook.service';

import { recordsOfLogbook } from './sample/logbookRecords';

export type PilotOptions = {
  email?: string;
  logbook?: Partial<Logbook>;
  /** What differs from an active annual plan with a year to run, or null for no entitlement. */
  entitlement?: Partial<Entitlement> | null;
};

export type Pilot = { id: string; email: string; token: string; api: Api };

const YEAR_MS = 365 * 24 * 60 * 60_000;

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
