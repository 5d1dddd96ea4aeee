import { startStackWithDesk } from '@rotorbook/dev/desk/desk';
import { startStack } from '@rotorbook/dev/stack';
import { signedEvent } from '@rotorbook/dev/store/ledger';
import { afterAll, afterEach, describe, expect, test } from 'vitest';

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
