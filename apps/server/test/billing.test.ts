import { startStackWithDesk } from '@rotorbook/dev/desk/desk';
import { startStack } from '@rotorbook/dev/stack';
import { signedEvent } from '@rotorbook/dev/store/ledger';
import { afterAll, afterEach, describe, expect, test } from 'vitest';

import { apiAt } from './support/syncCalls';

const DAY = 86_400_000;
const inDays = (days) => new Date(Date.now() + days * DAY).toISOString();
const checkout = {
  planId: 'local-plan-monthly',
  locale: 'en-US',
  returnUrl: 'rotorbook://paywall',
};

let daysAhead = 0;
const stack = await startStackWithDesk({
  now: () => new Date(inDays(daysAhead)),
  settings: { LOG_LEVEL: 'silent' },
});
const { store } = stack;

afterAll(stack.stop);
afterEach(() => {
  daysAhead = 0;
  store.down = false;
  Object.assign(store.faults, { cannotStopRenewal: false, beforeAnswer: () => undefined });
});

const newcomer = () => stack.createPilot({ entitlement: null });
const post = async (event) => (await fetch(`${stack.url}/billing/events`, event)).status;
const accessOf = ({ api }) =>
  api.sync.pull({}).then(
    () => 'open',
    (failure) => failure.kind,
  );

async function subscriber(fields) {
  const pilot = await newcomer();
  await store.change(pilot.email, { currentPeriodEnd: inDays(1), ...fields });
  return pilot;
}

describe('buying', () => {
  const choose = (url, choice) =>
    fetch(url, { method: 'POST', body: new URLSearchParams({ choice }), redirect: 'manual' });

  test('plans come with the store’s local prices', async () => {
    const { plans } = await (await newcomer()).api.billing.plans('ko-KR');
    expect(plans).toMatchObject([
      { period: 'monthly', localizedPrice: '₩9,900' },
      { period: 'annual', localizedPrice: '₩85,000' },
    ]);
  });

  test('only a payment at the store opens the API', async () => {
    const pilot = await newcomer();
    const { url } = await pilot.api.billing.checkout(checkout);
    await choose(url, 'declined');
    expect(await accessOf(pilot)).toBe('no_access');

    const paid = await choose(url, 'paid');
    expect(paid.headers.get('location')).toBe('rotorbook://paywall?checkout=paid');
    expect(await accessOf(pilot)).toBe('open');
  });

  test('someone whose purchase event was lost is not sent to pay again', async () => {
    const pilot = await newcomer();
    store.record(pilot.email);
    await expect(pilot.api.billing.checkout(checkout)).rejects.toMatchObject({
      code: 'already_subscribed',
    });
    expect(await accessOf(pilot)).toBe('open');
  });

  test('checkout returns only to Rotorbook', async () => {
    const { api } = await newcomer();
    await expect(
      api.billing.checkout({ ...checkout, returnUrl: stack.deskUrl }),
    ).rejects.toMatchObject({ code: 'bad_return_url' });
  });

  test('restore finds this account’s subscription and nobody else’s', async () => {
    const [payer, other] = [await newcomer(), await newcomer()];
    store.record(payer.email);
    expect(await accessOf(payer)).toBe('no_access');
    expect((await payer.api.billing.restore()).entitlement).toMatchObject({
      kind: 'annual',
      status: 'active',
    });
    expect((await other.api.billing.restore()).entitlement).toBeNull();
  });
});

describe('store events', () => {
  test('forged, altered, unsigned and stale ones change nothing', async () => {
    const pilot = await newcomer();
    const paid = store.record(pilot.email);
    const genuine = signedEvent(store.secret, paid);
    const statuses = await Promise.all([
      post(signedEvent(`whsec_${btoa('not the real secret')}`, paid)),
      post({ ...genuine, body: genuine.body.replace('annual', 'monthly') }),
      post({ ...genuine, body: undefined }),
      post({ ...genuine, headers: { 'content-type': 'application/json' } }),
      post(signedEvent(store.secret, paid, new Date(Date.now() - 6 * 60_000))),
      post(signedEvent(store.secret, { ...paid, kind: 'lifetime' })),
    ]);
    expect(statuses).toEqual([400, 400, 400, 400, 400, 400]);
    expect(await accessOf(pilot)).toBe('no_access');
  });

  test('repeated and out-of-order ones change nothing', async () => {
    const pilot = await newcomer();
    const paid = signedEvent(store.secret, store.record(pilot.email));
    const renewed = signedEvent(
      store.secret,
      store.record(pilot.email, { currentPeriodEnd: inDays(700) }),
    );
    const refunded = signedEvent(store.secret, store.record(pilot.email, { status: 'canceled' }));
    for (const event of [paid, refunded, renewed, paid]) expect(await post(event)).toBe(204);
    expect(await accessOf(pilot)).toBe('no_access');
  });

  test('a burst of repeats in any order leaves the latest', async () => {
    const pilot = await newcomer();
    const ends = [30, 60, 90].map(inDays);
    const events = ends.map((currentPeriodEnd) =>
      signedEvent(store.secret, store.record(pilot.email, { currentPeriodEnd })),
    );
    const statuses = await Promise.all([...events, ...events, ...events].reverse().map(post));
    expect(new Set(statuses)).toEqual(new Set([204]));
    expect((await pilot.api.account.read()).entitlement.currentPeriodEnd).toBe(ends[2]);
  });

  test('none removes lifetime access', async () => {
    const pilot = await stack.createPilot({ entitlement: { kind: 'lifetime' } });
    await store.change(pilot.email, { status: 'canceled' });
    expect((await pilot.api.billing.restore()).entitlement.kind).toBe('lifetime');
    expect(await accessOf(pilot)).toBe('open');
  });
});

describe('past the period’s end', () => {
  test('the store is asked again, so an expiry or a payment counts without its event', async () => {
    const [leaver, payer] = [await subscriber(), await subscriber({ status: 'past_due' })];
    store.record(leaver.email, { status: 'expired' });
    store.record(payer.email, { status: 'active', currentPeriodEnd: inDays(31) });
    daysAhead = 10;
    expect([await accessOf(leaver), await accessOf(payer)]).toEqual(['no_access', 'open']);
  });

  test('past due keeps access on day 7 and loses it on day 8', async () => {
    const pilot = await subscriber({ status: 'past_due' });
    daysAhead = 7.99;
    expect(await accessOf(pilot)).toBe('open');
    daysAhead = 8.01;
    expect(await accessOf(pilot)).toBe('no_access');
  });

  test('a store that is down locks nobody out', async () => {
    const pilot = await subscriber();
    store.down = true;
    daysAhead = 2;
    await expect(pilot.api.billing.restore()).rejects.toMatchObject({ code: 'store_unavailable' });
    expect(await accessOf(pilot)).toBe('open');
  });
});

async function signIn(email) {
  const { account } = apiAt(stack, { token: null });
  await account.requestCode(email);
  return account.verifyCode(email, stack.inbox.codeFor(email));
}

describe('signing in', () => {
  test('finds a purchase that was made before the account, or whose event was lost', async () => {
    await store.change('paid-first@rotorbook.test', { kind: 'monthly' });
    const lapsed = await subscriber({ status: 'canceled' });
    store.record(lapsed.email, { status: 'active' });
    for (const email of ['paid-first@rotorbook.test', lapsed.email]) {
      expect((await signIn(email)).entitlement.status).toBe('active');
    }
  });

  test('works while the store is down', async () => {
    store.down = true;
    expect(await signIn('outage@rotorbook.test')).toMatchObject({ entitlement: null });
  });
});

describe('deleting an account', () => {
  const exists = ({ id }) => stack.context.db('users').where({ id }).first().then(Boolean);

  test.each([
    ['that renews', () => subscriber()],
    ['that is past due', () => subscriber({ status: 'past_due' })],
    ['whose purchase the server never heard of', newcomer],
    ['with lifetime access too', () => stack.createPilot({ entitlement: { kind: 'lifetime' } })],
  ])('%s stops the renewal', async (_case, create) => {
    const pilot = await create();
    store.record(pilot.email);
    await pilot.api.account.remove();
    expect([store.find(pilot.email).willRenew, await exists(pilot)]).toEqual([false, false]);
  });

  test('waits for the pilot to cancel at a store that cannot stop a renewal', async () => {
    const pilot = await subscriber();
    store.faults.cannotStopRenewal = true;
    await expect(pilot.api.account.remove()).rejects.toMatchObject({ code: 'still_renewing' });
    expect(await accessOf(pilot)).toBe('open');

    store.record(pilot.email, { willRenew: false });
    await pilot.api.account.remove();
    expect(await exists(pilot)).toBe(false);
  });

  test('waits for a store that is down only if there is a renewal to stop', async () => {
    const [renewing, ending] = [await subscriber(), await subscriber({ willRenew: false })];
    store.down = true;
    await expect(renewing.api.account.remove()).rejects.toMatchObject({
      code: 'store_unavailable',
    });
    await ending.api.account.remove();
    expect([await exists(renewing), await exists(ending)]).toEqual([true, false]);
  });
});

describe('a slow store', () => {
  /** Holds the store's next answer back. Resolves, once it is held, to the way to let it go. */
  const holdNextAnswer = () =>
    new Promise((held) => {
      store.faults.beforeAnswer = () => {
        store.faults.beforeAnswer = () => undefined;
        return new Promise((release) => held(release));
      };
    });

  test.each([
    ['canceled', 'active', 'open'],
    ['active', 'canceled', 'no_access'],
  ])('whose “%s” arrives after a later “%s” undoes nothing', async (before, after, access) => {
    const pilot = await subscriber({ status: before });
    const holding = holdNextAnswer();
    const overtaken = pilot.api.billing.restore();
    const release = await holding;
    store.record(pilot.email, { status: after });
    await pilot.api.billing.restore();
    release();
    expect((await overtaken).entitlement.status).toBe(after);
    expect(await accessOf(pilot)).toBe(access);
  });

  test('that never answers delays one sign-in, and nobody else', async () => {
    const other = await subscriber();
    const holding = holdNextAnswer();
    const signingIn = signIn('patient@rotorbook.test');
    await holding;
    expect(await accessOf(other)).toBe('open');
    expect(await signingIn).toMatchObject({ entitlement: null, token: expect.any(String) });
  });
});

test('with no store, nothing is for sale and no subscription outlives its period', async ({
  onTestFinished,
}) => {
  const storeless = await startStack();
  onTestFinished(storeless.stop);
  const pilot = await storeless.createPilot({ entitlement: { currentPeriodEnd: inDays(-1) } });
  expect(await pilot.api.billing.plans('en-US')).toEqual({ plans: [] });
  await expect(pilot.api.billing.checkout(checkout)).rejects.toMatchObject({
    code: 'purchases_unavailable',
  });
  expect(await accessOf(pilot)).toBe('no_access');
});
