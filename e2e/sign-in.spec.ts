import { anAircraft } from '@rotorbook/dev/sample/builders';

import { expectAccessible } from './support/accessibility';
import { answer, appPath, button, openApp, reconnect, signInByCode } from './support/app';
import { expect, test } from './support/fixtures';
import { fillFlight, onServer, saveFlight } from './support/flights';

test('a pilot mistypes, asks again, pastes the code and stays signed in', async ({
  page,
  stack,
}) => {
  const { email } = await stack.createPilot();
  await page.clock.install();
  await page.goto(appPath());

  const address = page.getByRole('textbox', { name: 'E-mail' });
  await address.fill('not an address');
  await address.press('Enter');
  await expect(page.getByText('Enter a valid e-mail address')).toBeVisible();
  await expectAccessible(page);

  await address.fill(` ${email.toUpperCase()} `);
  await address.press('Enter');
  await expect(page.getByRole('button', { name: /Resend in \d+ s/ })).toBeDisabled();
  const code = page.getByRole('textbox', { name: 'Code' });
  await expect(code).toBeFocused();
  await code.fill(stack.inbox.codeFor(email) === '000000' ? '111111' : '000000');
  await expect(code).toHaveAttribute('aria-invalid', 'true');
  await expectAccessible(page);

  await page.clock.fastForward(31_000);
  await button(page, 'Resend code').click();
  await expect(page.getByText('A new code is on its way')).toBeVisible();
  await code.fill(`Your code is ${stack.inbox.codeFor(email)}.`);
  await expect(page.getByText('No flights yet')).toBeVisible();

  await page.reload();
  await expect(page.getByText('No flights yet')).toBeVisible();
});

test('signing out revokes this session, and signing out everywhere revokes all', async ({
  page,
  stack,
}) => {
  const email = 'three-devices@rotorbook.test';
  const [phone, tablet, laptop] = [
    await stack.createPilot({ email }),
    await stack.createPilot({ email }),
    await stack.createPilot({ email }),
  ];
  const stateOf = ({ api }) =>
    api.account.read().then(
      () => 'signed_in',
      (failure) => failure.kind,
    );

  await openApp(page, phone, 'profile');
  await button(page, 'Sign out').click();
  await answer(page, 'Sign out');
  await expect(button(page, 'Send code')).toBeVisible();
  await expect.poll(() => stateOf(phone)).toBe('signed_out');
  expect(await stateOf(laptop)).toBe('signed_in');

  await openApp(page, tablet, 'profile');
  await button(page, 'Sign out everywhere').click();
  await answer(page, 'Sign out everywhere');
  await expect(button(page, 'Send code')).toBeVisible();
  expect(await stateOf(laptop)).toBe('signed_out');
});

test('signing out in one tab closes the logbook in the others, even offline', async ({
  page,
  context,
  stack,
}) => {
  await openApp(page, await stack.createPilot(), 'profile');
  const otherTab = await context.newPage();
  await otherTab.goto(appPath());
  await expect(otherTab.getByText('No flights yet')).toBeVisible();

  await button(page, 'Sign out').click();
  await context.setOffline(true);
  await answer(page, 'Sign out');

  await expect(button(otherTab, 'Send code')).toBeVisible();
});

test('a session that ends while a flight is being typed waits for its Save', async ({
  page,
  stack,
}) => {
  const pilot = await stack.createPilot({ logbook: { aircraft: [anAircraft()] } });
  await openApp(page, pilot, 'flight/new');
  await fillFlight(page, { hours: { Day: '1.4' }, aircraft: 'UH-60M', duty: 'PC' });

  await pilot.api.account.signOutEverywhere();
  await reconnect(page);
  await saveFlight(page);

  await expect(page.getByText('Your session has ended')).toBeVisible();
  await signInByCode(page, stack, pilot.email);
  await onServer(stack, pilot).toMatchObject({ flights: [{ tenths: { day: 14 } }] });
});
