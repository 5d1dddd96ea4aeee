import { createHash } from 'node:crypto';

import { generateCareer } from '@rotorbook/dev/sample/career';
import { startStack } from '@rotorbook/dev/stack';
import { digestOf } from '@rotorbook/server/digest';
import { removeExpiredRows } from '@rotorbook/server/cleanUp';
import { afterAll, beforeAll, beforeEach, describe, expect, it, onTestFinished } from 'vitest';

import { everyRow } from './support/everyRow';
import { apiAt, edit, pullAll, push } from './support/syncCalls';

const MINUTE = 60_000;
const DAY = 24 * 60 * MINUTE;

let stack, visitor, email;
let time = Date.now();

beforeAll(async () => {
  stack = await startStack({ now: () => new Date(time) });
  visitor = apiAt(stack, { token: null }).account;
});
afterAll(() => stack.stop());
beforeEach(() => void (email = `${crypto.randomUUID()}@rotorbook.test`));

async function askForCode() {
  await visitor.requestCode(email);
  return stack.inbox.codeFor(email);
}
const signIn = async () =>
  apiAt(stack, await visitor.verifyCode(email, await askForCode())).account;
const otherThan = (code) => (code === '000000' ? '000001' : '000000');
const SIGNED_OUT = { kind: 'signed_out' };

describe('sign-in codes', () => {
  it('sign one account in however its address is typed, and are stored only hashed', async () => {
    await visitor.requestCode(` ${email.toUpperCase()} `);
    const code = stack.inbox.codeFor(email);
    const { code_hash: stored } = await stack.context.db('sign_in_codes').where({ email }).first();
    expect(stored.toString()).not.toContain(code);

    const { token, ...account } = await visitor.verifyCode(email, code);
    expect(account).toMatchObject({ user: { email }, entitlement: null });
    expect(await everyRow(stack.context.db)).not.toContain(token);
    expect((await (await signIn()).read()).user).toEqual(account.user);
  });

  it('work once, even when sent twice at the same moment', async () => {
    const code = await askForCode();
    const tries = await Promise.allSettled([1, 2, 3].map(() => visitor.verifyCode(email, code)));
    expect(tries.filter(({ status }) => status === 'fulfilled')).toHaveLength(1);
  });

  it('last ten minutes', async () => {
    const fresh = await askForCode();
    time += 10 * MINUTE - 1;
    await visitor.verifyCode(email, fresh);
    const stale = await askForCode();
    time += 10 * MINUTE;
    await expect(visitor.verifyCode(email, stale)).rejects.toMatchObject({ code: 'code_expired' });
  });

  it('give 100 parallel guesses 5 tries', async () => {
    const code = await askForCode();
    const guess = () => visitor.verifyCode(email, otherThan(code)).catch((failure) => failure.code);
    const answers = await Promise.all(Array.from({ length: 100 }, guess));
    expect(answers.filter((answer) => answer === 'wrong_code')).toHaveLength(5);
    await expect(visitor.verifyCode(email, code)).rejects.toMatchObject({ code: 'code_expired' });
  });

  it.each([', ', '; ', ' ', '\r\nBcc: '])(
    'go to no list of addresses joined by %j',
    async (separator) => {
      const sent = stack.inbox.mails.length;
      await expect(visitor.requestCode(`${email}${separator}b@rotorbook.test`)).rejects.toThrow(
        'Enter a valid e-mail address',
      );
      expect(stack.inbox.mails).toHaveLength(sent);
    },
  );

  it('are not sent in clear unless the settings allow it, and the failure is told', async () => {
    const strict = await startStack({ settings: { SMTP_TLS: undefined, LOG_LEVEL: 'silent' } });
    onTestFinished(strict.stop);
    await expect(apiAt(strict, { token: null }).account.requestCode(email)).rejects.toThrow(
      'The e-mail could not be sent',
    );
    expect(strict.inbox.mails).toEqual([]);
  });
});

describe('sessions', () => {
  it('last while they are used, and end after 90 days of silence', async () => {
    const device = await signIn();
    for (const days of [89, 89]) {
      time += days * DAY;
      await device.read();
    }
    time += 91 * DAY;
    await expect(device.read()).rejects.toMatchObject(SIGNED_OUT);
  });

  it('end one at a time on sign-out, or all at once', async () => {
    const [phone, tablet, browser] = [await signIn(), await signIn(), await signIn()];
    const stranger = await stack.createPilot();
    await phone.signOut();
    await expect(phone.read()).rejects.toMatchObject(SIGNED_OUT);
    await tablet.signOutEverywhere();
    await expect(tablet.read()).rejects.toMatchObject(SIGNED_OUT);
    await expect(browser.read()).rejects.toMatchObject(SIGNED_OUT);
    expect((await stranger.api.account.read()).user.id).toBe(stranger.id);
  });

  it('end by a revocation key, which opens nothing', async () => {
    const [pilot, other] = [await stack.createPilot({ email }), await stack.createPilot({ email })];
    const key = createHash('sha256').update(pilot.token).digest('hex');
    await expect(apiAt(stack, { token: key }).account.read()).rejects.toMatchObject(SIGNED_OUT);
    await visitor.revoke(key);
    await visitor.revoke(key);
    await expect(pilot.api.account.read()).rejects.toMatchObject(SIGNED_OUT);
    expect((await other.api.account.read()).user.email).toBe(email);
  });

  it('are cleaned up once expired, with codes and counters', async () => {
    const { db } = stack.context;
    await signIn();
    await askForCode();
    time += 91 * DAY;
    const active = await stack.createPilot();
    await removeExpiredRows(stack.context);
    expect(await db('sessions').pluck('user_id')).toEqual([active.id]);
    for (const table of ['sign_in_codes', 'sign_in_links', 'rate_limits']) {
      expect(await db(table)).toEqual([]);
    }
  });
});

it('deletes an account with all its data, and with nobody else’s', async () => {
  const logbook = generateCareer({ seed: 3, flights: 60, today: '2025-06-30' });
  const [leaver, stayer] = [
    await stack.createPilot({ email, logbook }),
    await stack.createPilot({ logbook }),
  ];
  await push(leaver.api, [edit('flight', logbook.flights[0], { notes: 'Private remark' })]);
  await askForCode();

  await leaver.api.account.remove();

  const rows = await everyRow(stack.context.db);
  for (const trace of [leaver.id, email, digestOf(email), 'Private remark']) {
    expect(rows).not.toContain(trace);
  }
  await expect(leaver.api.account.read()).rejects.toMatchObject(SIGNED_OUT);
  expect((await pullAll(stayer.api)).live('flight')).toHaveLength(60);
  const { user: successor } = await (await signIn()).read();
  const neverSeen = crypto.randomUUID();
  expect(await visitor.deletedAmong([stayer.id, leaver.id, successor.id, neverSeen])).toEqual([
    leaver.id,
  ]);
});
