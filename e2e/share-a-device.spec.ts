import { aFlight, anAircraft } from '@rotorbook/dev/sample/builders';

import { answer, appPath, button, openApp, openTab, signInByCode } from './support/app';
import { expect, test } from './support/fixtures';
import { flightRows, logFlight, onServer } from './support/flights';
import { storedText } from './support/storage';

const hawk = anAircraft();
const logbook = {
  aircraft: [hawk],
  flights: [aFlight({ aircraftId: hawk.id, notes: 'Synced note' })],
};

test('unsent flights outlast an ended session', async ({ page, stack }) => {
  const pilot = await stack.createPilot({ logbook });
  await openApp(page, pilot);
  await expect(flightRows(page)).toHaveCount(1);
  await page.context().setOffline(true);
  await logFlight(page, { hours: { Day: '2.0' } });

  await pilot.api.account.signOutEverywhere();
  await page.context().setOffline(false);
  await expect(button(page, 'Send code')).toBeVisible();
  await page.reload();
  await onServer(stack, pilot).toHaveProperty('flights.length', 1);

  await signInByCode(page, stack, pilot.email);
  await expect(flightRows(page)).toHaveCount(2);
  await onServer(stack, pilot).toHaveProperty('flights.length', 2);
});

test('a second account sees nothing of the first, whose queue waits for it', async ({
  page,
  context,
  stack,
}) => {
  const [first, second] = [await stack.createPilot({ logbook }), await stack.createPilot()];
  async function signOut(warning: string) {
    await openTab(page, 'Profile');
    await button(page, 'Sign out').click();
    await expect(page.getByText(warning)).toBeVisible();
    await answer(page, 'Sign out');
    await expect(button(page, 'Send code')).toBeVisible();
  }

  await openApp(page, first);
  await expect(flightRows(page)).toHaveCount(1);
  await context.setOffline(true);
  await logFlight(page, { hours: { Day: '2.0' } });
  await signOut('1 change not yet synced');
  await context.setOffline(false);
  await expect.poll(() => storedText(page)).not.toContain('Synced note');

  await signInByCode(page, stack, second.email);
  await expect(page.getByText('No flights yet')).toBeVisible();
  await expect(page.getByText(/UH-60M|pending|could not sync/)).toHaveCount(0);
  await signOut('Your logbook leaves this device');

  await signInByCode(page, stack, first.email);
  await expect(flightRows(page)).toHaveCount(2);
  await onServer(stack, first).toHaveProperty('flights.length', 2);
  await onServer(stack, second).toHaveProperty('flights', []);
});

test('signing out first sends what is waiting', async ({ page, stack }) => {
  const pilot = await stack.createPilot({ logbook });
  await openApp(page, pilot);
  await expect(flightRows(page)).toHaveCount(1);
  await page.route('**/sync*', (route) => route.abort());
  await logFlight(page, { hours: { Day: '2.0' } });
  await openTab(page, 'Profile');
  await page.unroute('**/sync*');

  await button(page, 'Sign out').click();
  await expect(page.getByText('Your logbook leaves this device')).toBeVisible();
  expect(await stack.context.db('flights').where({ user_id: pilot.id })).toHaveLength(2);
});

for (const [path, ask, question] of [
  ['profile', 'Delete account', 'Delete your account?'],
  [`flight/${logbook.flights[0].id}`, 'Delete flight', 'Delete this flight?'],
]) {
  test(`“${question}” closes when another tab signs out`, async ({ page, context, stack }) => {
    const [first, second] = [await stack.createPilot({ logbook }), await stack.createPilot()];
    await openApp(page, first, 'profile');
    const otherTab = await context.newPage();
    await otherTab.goto(appPath(path));
    await button(otherTab, ask).click();
    await expect(otherTab.getByText(question)).toBeVisible();

    await button(page, 'Sign out').click();
    await answer(page, 'Sign out');
    await expect(otherTab.getByText(question)).toBeHidden();
    await signInByCode(page, stack, second.email);
    await expect(otherTab.getByText('No flights yet')).toBeVisible();
    await expect(otherTab.getByText(/Delete|UH-60M/)).toHaveCount(0);
  });
}

test('a deleted account leaves every device, even one that lost the reply', async ({
  page,
  stack,
  newDevice,
}) => {
  const pilot = await stack.createPilot({ logbook });
  const tablet = await newDevice();
  await openApp(tablet, await stack.createPilot({ email: pilot.email }));
  await expect(flightRows(tablet)).toHaveCount(1);
  await tablet.route('**/sync*', (route) => route.abort());
  await logFlight(tablet, { hours: { Day: '2.0' } });

  await openApp(page, pilot, 'profile');
  await page.route('**/account', async (route) => {
    if (route.request().method() !== 'DELETE') return route.fallback();
    await pilot.api.account.remove();
    await route.abort();
  });
  await button(page, 'Delete account').click();
  await answer(page, 'Delete account');
  await expect(page.getByText('This account was deleted')).toBeVisible();
  await tablet.reload();
  await expect(tablet.getByText('This account was deleted')).toBeVisible();

  for (const device of [page, tablet]) {
    await expect.poll(() => storedText(device)).not.toMatch(/logbook\/|Synced note|@rotorbook/);
  }
});
