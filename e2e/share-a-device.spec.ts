import { aFlight, anAircraft } from '@rotorbook/dev/sample/builders';

import { answer, button, openApp, openTab, signInByCode } from './support/app';
import { expect, test } from './support/fixtures';
import { flightRows, logFlight, onServer } from './support/flights';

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
  await expect
    .poll(async () => JSON.stringify(await context.storageState({ indexedDB: true })))
    .not.toContain('Synced note');

  await signInByCode(page, stack, second.email);
  await expect(page.getByText('No flights yet')).toBeVisible();
  await expect(page.getByText(/UH-60M|pending|could not sync/)).toHaveCount(0);
  await signOut('Your logbook leaves this device');

  await signInByCode(page, stack, first.email);
  await expect(flightRows(page)).toHaveCount(2);
  await onServer(stack, first).toHaveProperty('flights.length', 2);
  await onServer(stack, second).toHaveProperty('flights', []);
});
