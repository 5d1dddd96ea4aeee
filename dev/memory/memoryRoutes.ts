import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import {
  accountIdsSchema,
  codeCheckSchema,
  codeRequestSchema,
  entitlementSchema,
  hasAccess,
  pushRequestSchema,
  revocationSchema,
} from '@rotorbook/domain';
import { Refusal } from '@rotorbook/server/refusal';
import { logbookOf } from '@rotorbook/sync';

import {
  addAccount,
  addSession,
  describeAccount,
  newCode,
  type MemoryAccount,
  type MemoryState,
} from './memoryAccounts';
import { pullFrom, pushTo } from './memorySync';

type MemoryCall = {
  state: MemoryState;
  token: string;
  query: URLSearchParams;
  body: unknown;
};

const revocationKeyOf = (token: string) => bytesToHex(sha256(utf8ToBytes(token)));

function accountOf({ state, token }: Pick<MemoryCall, 'state' | 'token'>): MemoryAccount {
  const account = state.accounts.find(({ tokens }) => tokens.includes(token));
  if (!account) throw new Refusal(401, 'signed_out', 'Sign in again to continue.');
  return account;
}

function subscriberOf(call: MemoryCall): MemoryAccount {
  const account = accountOf(call);
  if (hasAccess(account.entitlement, new Date())) return account;
  throw new Refusal(402, 'no_access', 'This needs an active subscription.');
}

/** Each gives its JSON answer, or nothing for a 204. */
export const memoryRoutes: Record<string, (call: MemoryCall) => unknown> = {
  'POST /auth/code'({ state, body }) {
    state.codes[codeRequestSchema.parse(body).email] = newCode();
    return { sent: true };
  },

  'POST /auth/verify'({ state, body }) {
    const { email, code } = codeCheckSchema.parse(body);
    const sent = state.codes[email];
    if (!sent)
      throw new Refusal(
        400,
        'code_expired',
        'That code no longer works. Use the link in the e-mail, or ask for a new code.',
      );
    if (sent !== code)
      throw new Refusal(400, 'wrong_code', 'That code is not right. Check it and try again.');
    state.codes[email] = undefined;
    const account =
      state.accounts.find((each) => each.email === email) ??
      addAccount(state, { email, entitlement: null });
    return { token: addSession(account), ...describeAccount(account) };
  },

  'POST /auth/sign-out'(call) {
    const account = accountOf(call);
    account.tokens = account.tokens.filter((token) => token !== call.token);
  },

  'POST /auth/sign-out-everywhere'(call) {
    accountOf(call).tokens = [];
  },

  'POST /auth/revoke'({ state, body }) {
    const { key } = revocationSchema.parse(body);
    for (const account of state.accounts) {
      account.tokens = account.tokens.filter((token) => revocationKeyOf(token) !== key);
    }
  },

  'POST /auth/deleted': ({ state, body }) => ({
    userIds: accountIdsSchema.parse(body).userIds.filter((id) => state.deletedIds?.includes(id)),
  }),

  'GET /account': (call) => describeAccount(accountOf(call)),

  'DELETE /account'(call) {
    const account = accountOf(call);
    call.state.accounts = call.state.accounts.filter((each) => each !== account);
    (call.state.deletedIds ??= []).push(account.id);
  },

  /** The real server has no such call: it stands for the store telling of a purchase. */
  'POST /local-billing'(call) {
    accountOf(call).entitlement = entitlementSchema.parse(call.body);
  },

  'GET /sync': (call) =>
    pullFrom(subscriberOf(call).logbook, {
      since: call.query.get('since'),
      limit: Number(call.query.get('limit')) || undefined,
    }),

  'POST /sync': (call) =>
    pushTo(subscriberOf(call).logbook, pushRequestSchema.parse(call.body), call.token),

  'GET /export'(call) {
    const records = accountOf(call).logbook.rows.map((row) => row.entry);
    const logbook = logbookOf(records);
    const { profile, aircraft, tags, requirements, broughtForward, flights } = logbook;
    return { profile, aircraft, tags, requirements, broughtForward, flights };
  },

  'GET /mail-reminders': (call) => ({ enabled: accountOf(call).mailReminders ?? null }),

  'PATCH /mail-reminders'(call) {
    const { enabled } = call.body as { enabled: boolean };
    accountOf(call).mailReminders = enabled;
    return { enabled };
  },

  'GET /units': (call) => accountOf(call) && { memberships: [] },

  'GET /imports': (call) => subscriberOf(call) && { batches: [] },
};
