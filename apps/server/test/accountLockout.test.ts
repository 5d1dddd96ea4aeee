import { foundUnit } from '@rotorbook/dev/sample/enlist';
import { startStack } from '@rotorbook/dev/stack';
import { readSignInLink } from '@rotorbook/domain';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';

import { everyRow } from './support/everyRow';
import { apiAt } from './support/syncCalls';

const MINUTE = 60_000;

let time = Date.now();
const stack = await startStack({ now: () => new Date(time), settings: { LOG_LEVEL: 'silent' } });
const { db } = stack.context;
const visitor = apiAt(stack, { token: null }).account;
let email;

afterAll(stack.stop);
beforeEach(async () => {
  email = `o'neil+${crypto.randomUUID()}@rotorbook.test`;
  stack.inbox.faults.down = false;
  await db('rate_limits').delete();
});

const mailsTo = (address) => stack.inbox.mails.filter(({ to }) => to === address);
const latestLink = () => readSignInLink(mailsTo(email)[0].text);
const outcomeOf = (call) =>
  call.then(
    () => 'ok',
    ({ code }) => code,
  );
const ask = (address = email) => outcomeOf(visitor.requestCode(address));
const networkCount = () => db('rate_limits').whereLike('key', 'network-codes%');

async function repeat(times, step) {
  const outcomes = [];
  while (outcomes.length < times) outcomes.push(await step());
  return outcomes;
}

function guessWrong() {
  const wrong = stack.inbox.codeFor(email) === '000000' ? '000001' : '000000';
  return outcomeOf(visitor.verifyCode(email, wrong));
}

/** The limiter reads the real clock, so its counts are aged in the table. */
function pass(minutes) {
  time += minutes * MINUTE;
  return db('rate_limits').decrement('expire', minutes * MINUTE);
}

describe('a stranger', () => {
  it('who asks for five codes and guesses five times leaves the pilot a code', async () => {
    await repeat(5, ask);
    await repeat(5, guessWrong);
    await visitor.requestCode(email);
    expect(await visitor.verifyCode(email, stack.inbox.codeFor(email))).toHaveProperty('token');
  });

  it('who keeps at it gets 25 guesses a day, and always leaves a live link', async () => {
    const guesses = [];
    for (let minutes = 0; minutes <= 90; minutes += 10) {
      await pass(10);
      while ((await ask()) === 'ok') guesses.push(...(await repeat(2, guessWrong)));
      const [{ max: lastsUntil }] = await db('sign_in_links').where({ email }).max('expires_at');
      expect(lastsUntil.getTime() - time).toBeGreaterThanOrEqual(30 * MINUTE);
    }
    expect(guesses.filter((answer) => answer === 'wrong_code')).toHaveLength(25);
    expect(mailsTo(email)).toHaveLength(20 + 4);
    await expect(visitor.verifyCode(email, stack.inbox.codeFor(email))).rejects.toThrow(
      'The link in the latest e-mail still signs you in.',
    );

    expect(await visitor.verifyLink(latestLink())).toMatchObject({ user: { email } });
    await visitor.requestCode(email);
    expect(await visitor.verifyCode(email, stack.inbox.codeFor(email))).toHaveProperty('token');
  });

  it('cannot end the pilot’s link by asking for another', async () => {
    await ask();
    const pilots = latestLink();
    await ask();
    expect(await outcomeOf(visitor.verifyLink(pilots))).toBe('ok');
    expect(await outcomeOf(visitor.verifyLink(latestLink()))).toBe('link_expired');
  });

  it('uses none of a network’s allowance with refused requests', async () => {
    expect(await repeat(9, ask)).toEqual([
      ...Array(6).fill('ok'),
      ...Array(3).fill('too_many_requests'),
    ]);
    expect(await networkCount().pluck('points')).toEqual([6]);
  });

  it('who has used a network’s allowance up holds up no new account', async () => {
    await ask('first@rotorbook.test');
    await networkCount().update({ points: 600 });
    expect(await ask('last@rotorbook.test')).toBe('ok');

    await visitor.requestCode(email);
    expect(await visitor.verifyCode(email, stack.inbox.codeFor(email))).toHaveProperty('token');
  });

  it('who keeps flooding a network stops no pilot or invited aviator, and learns of none', async () => {
    const { manager, unitId } = await foundUnit(stack);
    await manager.api.units.invite(unitId, email, 'aviator');
    await ask('first@rotorbook.test');
    await networkCount().update({ points: 600 });
    await ask('last@rotorbook.test');
    await db('rate_limits').whereLike('key', 'spare-network%').increment('expire', MINUTE);

    const known = [manager.email, email];
    const messageFor = (address) => visitor.requestCode(address).catch(({ message }) => message);
    const messages = await Promise.all(['made-up@rotorbook.test', ...known].map(messageFor));
    expect([...new Set(messages)]).toEqual([expect.stringContaining('mobile data')]);
    await expect
      .poll(() => db('sign_in_links').whereIn('email', known), { timeout: 9000 })
      .toHaveLength(2);
    expect(mailsTo('made-up@rotorbook.test')).toEqual([]);
    expect(await visitor.verifyCode(email, stack.inbox.codeFor(email))).toHaveProperty('token');
  });

  it('who uses a network’s tries up costs the pilot none of theirs, and leaves the link', async () => {
    await ask();
    await guessWrong();
    await db('rate_limits').whereLike('key', 'network-tries%').update({ points: 1200 });
    expect(await guessWrong()).toBe('too_many_requests');
    expect(await db('rate_limits').whereLike('key', 'daily-tries%').pluck('points')).toEqual([1]);
    expect(await outcomeOf(visitor.verifyLink(latestLink()))).toBe('ok');
  });
});

describe('a sign-in link', () => {
  it('is stored only hashed, and works once and for its own address alone', async () => {
    await ask();
    const link = latestLink();
    expect(await everyRow(db)).not.toContain(link.key);
    const borrowed = { ...link, email: 'other@rotorbook.test' };
    expect(await outcomeOf(visitor.verifyLink(borrowed))).toBe('link_expired');

    const tries = await Promise.all([1, 2, 3].map(() => outcomeOf(visitor.verifyLink(link))));
    expect(tries.sort()).toEqual(['link_expired', 'link_expired', 'ok']);
    const code = stack.inbox.codeFor(email);
    expect(await outcomeOf(visitor.verifyCode(email, code))).toBe('code_expired');
  });

  it.each([
    [59, 'ok'],
    [60, 'link_expired'],
  ])('after %i minutes is %s', async (minutes, outcome) => {
    await ask();
    await pass(minutes);
    expect(await outcomeOf(visitor.verifyLink(latestLink()))).toBe(outcome);
  });
});

it('mail that is down uses no allowance, and leaves the last code working', async () => {
  await ask();
  stack.inbox.faults.down = true;
  expect(new Set(await repeat(7, ask))).toEqual(new Set(['mail_failed']));
  expect(new Set(await db('rate_limits').pluck('points'))).toEqual(new Set([1]));
  expect(await visitor.verifyCode(email, stack.inbox.codeFor(email))).toHaveProperty('token');
});
