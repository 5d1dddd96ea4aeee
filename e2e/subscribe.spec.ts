import { generateCareer } from '@rotorbook/dev/sample/career';
import { formatDay } from '@rotorbook/domain';

import { expectAccessible } from './support/accessibility';
import {
  answer,
  appPath,
  button,
  daysFromToday,
  openApp,
  openTab,
  reconnect,
  signInByCode,
} from './support/app';
import { openConsole } from './support/console';
import { expect, test } from './support/fixtures';
import { fillFlight, flightRows, saveFlight } from './support/flights';

const logbookOf = (flights) => generateCareer({ seed: 1, flights, today: daysFromToday(0) });

test.afterEach(({ stack }) => {
  stack.store.down = false;
  stack.store.faults.cannotStopRenewal = false;
});

test('check 1: a new account meets the Paywall with monthly and annual prices', async ({
  page,
  stack,
}) => {
  await page.goto(appPath());
  await signInByCode(page, stack, 'new@rotorbook.test');

  await expect(page.getByRole('radio', { name: /Monthly.*\$6\.99/ })).toBeVisible();
  await expect(page.getByRole('radio', { name: /Annual.*Save 28%.*\$59\.99/ })).toBeChecked();
  await expect(page.getByText('Signed in as new@rotorbook.test')).toBeVisible();
  await expect(page.getByRole('tab')).toHaveCount(0);

  await button(page, 'Restore').click();
  await expect(page.getByText('No active subscription found for this account')).toBeVisible();
  await expectAccessible(page);
});

test('check 2: Restore finds an annual plan and opens the Logbook', async ({ page, stack }) => {
  stack.store.recordAfterLookUp('restore@rotorbook.test');
  await page.goto(appPath());
  await signInByCode(page, stack, 'restore@rotorbook.test');

  await button(page, 'Restore').click();

  await expect(page.getByRole('heading', { name: 'Logbook', exact: true })).toBeVisible();
});

test('someone who has paid goes from sign-in straight to the Logbook', async ({ page, stack }) => {
  stack.store.record('paid@rotorbook.test');
  await page.goto(appPath());
  await signInByCode(page, stack, 'paid@rotorbook.test');
  await expect(page.getByText('No flights yet')).toBeVisible();
});

test('someone who has paid while the store is down gets in once it is back', async ({
  page,
  stack,
  newDevice,
}) => {
  const [pilot, manager] = [
    await stack.createPilot({ entitlement: null }),
    await stack.createPilot({ entitlement: null }),
  ];
  for (const { email } of [pilot, manager]) stack.store.record(email);
  stack.store.down = true;
  const desk = await newDevice();
  await openConsole(desk, stack, manager);
  await page.clock.install();
  await openApp(page, pilot);
  for (const each of [desk, page]) await each.getByText('The store cannot be reached').waitFor();

  stack.store.down = false;
  await page.clock.fastForward(16_000);
  await expect(page.getByText('No flights yet')).toBeVisible();
  await button(desk, 'Try again').click();
  await expect(desk.getByText('No units yet')).toBeVisible();
});

test('check 3: a lifetime user with a canceled subscription goes straight in', async ({
  page,
  stack,
}) => {
  const { email } = await stack.createPilot({ entitlement: { kind: 'lifetime' } });
  await stack.store.change(email, { status: 'canceled' });
  await page.goto(appPath());
  await signInByCode(page, stack, email);

  await expect(page.getByRole('heading', { name: 'Logbook', exact: true })).toBeVisible();
  await openTab(page, 'Profile');
  await expect(page.getByRole('group', { name: 'Subscription' })).toContainText('Lifetime');
  await expect(button(page, 'Manage subscription')).toBeHidden();
});

test('a pilot closes checkout, is declined, pays, and later cancels', async ({ page, stack }) => {
  await openApp(page, await stack.createPilot({ entitlement: null }), 'paywall?checkout=paid');
  await expect(page.getByText('The store has not confirmed your payment yet')).toBeVisible();

  await button(page, 'Subscribe').click();
  await button(page, 'Close checkout').click();
  await expect(page.getByText('Checkout was closed before payment')).toBeVisible();

  const monthly = page.getByRole('radio', { name: 'Monthly' });
  await monthly.click();
  await button(page, 'Subscribe').click();
  await button(page, 'Decline the payment').click();
  await expect(page.getByText('Your payment was declined')).toBeVisible();
  await expect(monthly).toBeChecked();

  await button(page, 'Subscribe').click();
  await button(page, 'Pay').click();
  await openTab(page, 'Profile');
  const subscription = page.getByRole('group', { name: 'Subscription' });
  await expect(subscription).toContainText(/Monthly.*Active · renews/);

  await button(page, 'Manage subscription').click();
  await button(page, 'Cancel at period end').click();
  await page.getByRole('link', { name: 'Back to Rotorbook' }).click();
  await expect(subscription).toContainText('Active · ends');
});

test('a double tap on Subscribe starts one checkout', async ({ page, stack }) => {
  const checkouts = [];
  page.on('request', (request) => {
    if (request.url().endsWith('/billing/checkout')) checkouts.push(request.method());
  });
  await openApp(page, await stack.createPilot({ entitlement: null }));

  await button(page, 'Subscribe').evaluate((control) => [control.click(), control.click()]);

  await expect(button(page, 'Pay')).toBeVisible();
  expect(checkouts).toEqual(['POST']);
});

test('the Paywall says when the store is down or the device is offline', async ({
  page,
  stack,
  context,
}) => {
  stack.store.down = true;
  await openApp(page, await stack.createPilot({ entitlement: null }));
  await expect(page.getByText('Plans could not be loaded')).toBeVisible();
  await button(page, 'Restore').click();
  await expect(page.getByText('The store cannot be reached')).toHaveCount(2);
  stack.store.down = false;

  await context.setOffline(true);
  await button(page, 'Try again').first().click();
  await expect(page.getByText('You are offline')).toBeVisible();
  await expectAccessible(page);

  await context.setOffline(false);
  await expect(button(page, 'Subscribe')).toBeVisible();
  await expect(page.getByText('The store cannot be reached')).toHaveCount(0);
});

test('the console keeps a declined Monthly chosen, and drops an old store error', async ({
  page,
  stack,
}) => {
  await openConsole(page, stack, await stack.createPilot({ entitlement: null }));
  const monthly = page.getByRole('radio', { name: 'Monthly' });
  await monthly.check();
  await button(page, 'Subscribe').click();
  await button(page, 'Decline the payment').click();
  await expect(monthly).toBeChecked();

  stack.store.down = true;
  await button(page, 'Subscribe').click();
  await expect(page.getByRole('alert')).toContainText('The store cannot be reached');
  stack.store.down = false;
  await button(page, 'Restore').click();
  await expect(page.getByText('No active subscription found for this account')).toBeVisible();
  await expect(page.getByRole('alert')).toBeHidden();
});

test('deleting an account leads first to a store that cannot stop the renewal', async ({
  page,
  stack,
}) => {
  const pilot = await stack.createPilot();
  stack.store.record(pilot.email);
  stack.store.faults.cannotStopRenewal = true;
  await openApp(page, pilot, 'profile');
  await button(page, 'Delete account').click();
  await answer(page, 'Delete account');
  await answer(page, 'Manage subscription');
  await button(page, 'Cancel at period end').click();
  await page.getByRole('link', { name: 'Back to Rotorbook' }).click();

  await button(page, 'Delete account').click();
  await answer(page, 'Delete account');
  await expect(page.getByText('This account was deleted')).toBeVisible();
});

test('a past-due pilot is told the day that access ends', async ({ page, stack }) => {
  const currentPeriodEnd = new Date(`${daysFromToday(-2)}T12:00`).toISOString();
  await openApp(
    page,
    await stack.createPilot({ entitlement: { status: 'past_due', currentPeriodEnd } }),
  );

  await expect(page.getByText(`Access ends ${formatDay(daysFromToday(5))}`)).toBeVisible();
  await expectAccessible(page);
});

test('after a week offline the app asks to connect, and opens once it can', async ({
  page,
  context,
  stack,
}) => {
  await page.clock.install();
  await openApp(page, await stack.createPilot({ logbook: logbookOf(2) }));
  await expect(flightRows(page)).toHaveCount(2);

  await context.setOffline(true);
  await page.clock.fastForward(8 * 86_400_000);
  await expect(page.getByRole('heading', { name: 'Connect to continue' })).toBeVisible();
  await button(page, 'Try again').click();
  await expect(page.getByRole('alert')).toContainText('No connection');
  await expectAccessible(page);

  await context.setOffline(false);
  await expect(flightRows(page)).toHaveCount(2);
});

test('a lapse locks a half-typed flight away at once, and it is back after paying', async ({
  page,
  stack,
}) => {
  const pilot = await stack.createPilot({ logbook: logbookOf(2) });
  await openApp(page, pilot);
  await expect(flightRows(page)).toHaveCount(2);
  await button(page, 'Log flight').click();
  await fillFlight(page, { hours: { Day: '1.1' } });

  await stack.store.change(pilot.email, { status: 'expired' });
  await reconnect(page);
  await expect(page.getByRole('heading', { name: 'Your logbook is safe' })).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Subscribe').click();
  await button(page, 'Pay').click();
  await button(page, 'Continue').click();
  await saveFlight(page);
  await expect(flightRows(page)).toHaveCount(3);
  await expect.poll(() => stack.context.db('flights').where({ user_id: pilot.id })).toHaveLength(3);
});

test('a lapsed pilot exports the logbook and deletes the account', async ({ page, stack }) => {
  const pilot = await stack.createPilot({
    logbook: logbookOf(3),
    entitlement: { status: 'expired' },
  });
  await openApp(page, pilot);

  const downloading = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export flights' }).click();
  await page.getByRole('button', { name: 'Spreadsheet CSV' }).click();
  const chunks = await (await (await downloading).createReadStream()).toArray();
  expect(chunks.join('').trim().split('\r\n')).toHaveLength(4);

  await button(page, 'Delete account').click();
  await answer(page, 'Delete account');
  await expect(button(page, 'Send code')).toBeVisible();
  expect(await stack.context.db('flights').where({ user_id: pilot.id })).toEqual([]);
});
