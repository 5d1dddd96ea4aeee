import { aFlight, aLogbook, anAircraft } from '@rotorbook/dev/sample/builders';

import { expectAccessible } from './support/accessibility';
import { button, openApp, openTab } from './support/app';
import { expect, test } from './support/fixtures';

const hawk = anAircraft();
const logbook = aLogbook({
  profile: { displayName: 'Dana Reyes', birthMonth: 3 },
  aircraft: [hawk],
  flights: [aFlight({ aircraftId: hawk.id })],
});

const offer = (page) => page.getByText('Get reminders by e-mail?').filter({ visible: true });
const toggle = (page) => page.getByRole('switch', { name: /^E-mail reminders/ });

test('e-mail reminders are offered with the first requirement, and stopped from the mail', async ({
  page,
  stack,
  newDevice,
}) => {
  const pilot = await stack.createPilot({ logbook });
  await openApp(page, pilot, 'readiness');
  await button(page, 'Choose a template').click();
  await expect(offer(page)).toHaveCount(0);
  await page.getByRole('button', { name: /^Aircraft currency/ }).click();
  await page.getByRole('button', { name: /^Save/ }).click();

  await expect(offer(page)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Turn on').click();
  await expect(page.getByText(`Reminders will go to ${pilot.email}`)).toBeVisible();
  await expect(offer(page)).toHaveCount(0);
  await openTab(page, 'Profile');
  await expect(toggle(page)).toBeChecked();

  const row = await stack.context.db('mail_reminders').where({ user_id: pilot.id }).first();
  const signedOut = await newDevice();
  await signedOut.goto(`${stack.url}/mail-reminders/unsubscribe/${row.unsubscribe_token}`);
  await expectAccessible(signedOut);
  await button(signedOut, 'Unsubscribe').click();
  await expect(signedOut.getByRole('heading', { name: 'E-mail reminders are off' })).toBeVisible();

  await openTab(page, 'Readiness');
  await openTab(page, 'Profile');
  await expect(toggle(page)).not.toBeChecked();
});

test('the switch in Profile says when it could not be saved', async ({ page, stack }) => {
  const pilot = await stack.createPilot({ logbook });
  await openApp(page, pilot, 'profile');
  await expect(toggle(page)).not.toBeChecked();

  await page.route('**/mail-reminders', (route) => route.abort(), { times: 1 });
  await toggle(page).click();
  await expect(page.getByText(/^Not saved\. No connection/)).toBeVisible();
  await expect(toggle(page)).not.toBeChecked();

  await toggle(page).click();
  await expect.poll(pilot.api.mailReminders.read).toEqual({ enabled: true });
});
