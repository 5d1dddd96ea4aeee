import { expectAccessible } from './support/accessibility';
import { answer, appPath, button, openApp, signInByCode } from './support/app';
import { expect, test } from './support/fixtures';
import { storedText } from './support/storage';

const linkFor = ({ inbox }, email) =>
  /http\S+/.exec(inbox.mails.find(({ to }) => to === email).text)[0];

const stateOf = ({ api }) =>
  api.account.read().then(
    () => 'signed_in',
    (failure) => failure.kind,
  );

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
  await expect(button(page, 'Privacy policy')).toBeVisible();
  await expectAccessible(page);

  await address.fill(` ${email.toUpperCase()} `);
  await address.press('Enter');
  await expect(page.getByRole('button', { name: /Resend in \d+ s/ })).toBeDisabled();
  await page.reload();
  await expect(page.getByText(email)).toBeVisible();
  const code = page.getByRole('textbox', { name: 'Code' });
  await expect(code).toBeFocused();
  await code.fill(stack.inbox.codeFor(email) === '000000' ? '111111' : '000000');
  await expect(code).toHaveAttribute('aria-invalid', 'true');
  await expectAccessible(page);

  await page.clock.fastForward(31_000);
  await button(page, 'Resend code').click();
  await expect(page.getByText('A new code is on its way')).toBeVisible();
  await expect(page.getByText('That code is not right')).toBeHidden();
  await code.fill(`Your code is ${stack.inbox.codeFor(email)}.`);
  await expect(page.getByText('No flights yet')).toBeVisible();

  await page.reload();
  await expect(page.getByText('No flights yet')).toBeVisible();
});

test('the console’s code step outlasts a reload, and Resend clears its error', async ({
  page,
  stack,
}) => {
  const { email } = await stack.createPilot();
  await page.clock.install();
  await page.goto(`${stack.url}/console/`);
  await expect(page.getByRole('link', { name: 'Privacy policy' })).toBeVisible();
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await button(page, 'Send code').click();
  const code = page.getByRole('textbox', { name: 'Code' });
  await code.waitFor();
  await page.reload();

  await code.fill(stack.inbox.codeFor(email) === '000000' ? '111111' : '000000');
  await expect(page.getByText('That code is not right')).toBeVisible();
  await page.clock.fastForward(31_000);
  await button(page, 'Resend code').click();
  await expect(page.getByText('That code is not right')).toBeHidden();
  await code.fill(stack.inbox.codeFor(email));
  await page.getByRole('link', { name: 'Account' }).click();
  await expect(page.getByRole('link', { name: 'Terms of use' })).toBeVisible();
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

test('signing out offline warns, closes every tab, and ends the session on reconnecting', async ({
  page,
  context,
  stack,
}) => {
  const pilot = await stack.createPilot();
  await openApp(page, pilot, 'profile');
  await expect(button(page, 'Terms of use')).toBeVisible();
  const otherTab = await context.newPage();
  await otherTab.goto(appPath());
  await expect(otherTab.getByText('No flights yet')).toBeVisible();

  await context.setOffline(true);
  await button(page, 'Sign out').click();
  await expect(page.getByText('Getting back in needs a signal')).toBeVisible();
  await answer(page, 'Sign out');
  await expect(button(otherTab, 'Send code')).toBeVisible();
  expect(await storedText(page)).not.toContain(pilot.token);
  expect(await stateOf(pilot)).toBe('signed_in');

  await context.setOffline(false);
  await expect.poll(() => stateOf(pilot)).toBe('signed_out');
});

test('after a stranger has used up the codes, a mailed link signs in at a tap', async ({
  page,
  context,
  stack,
  newDevice,
}) => {
  const { email, api } = await stack.createPilot();
  for (let sent = 0; sent < 6; sent++) await api.account.requestCode(email);
  await page.goto(appPath());
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await button(page, 'Send code').click();
  await expect(page.getByText('The link in the latest e-mail still signs you in')).toBeVisible();

  const scanner = await newDevice();
  await scanner.goto(linkFor(stack, email));
  await expect(scanner.getByText(email)).toBeVisible();
  await expectAccessible(scanner);

  const mailTab = await context.newPage();
  await mailTab.goto(linkFor(stack, email));
  await button(mailTab, 'Sign in here').click();
  await expect(mailTab.getByText('No flights yet')).toBeVisible();
  await expect(page.getByText('No flights yet')).toBeVisible();

  await button(scanner, 'Sign in here').click();
  await expect(scanner.getByRole('alert')).toContainText('That link has been used');
});

test('the mailed link signs in to the console, or to the app when it is pasted', async ({
  page,
  stack,
}) => {
  const { email, api } = await stack.createPilot();
  await api.account.requestCode(email);
  await page.goto(linkFor(stack, email));
  await button(page, 'Open the unit console').click();
  await button(page, 'Sign in').click();
  await expect(page.getByText('No units yet')).toBeVisible();
  expect(page.url()).not.toContain('key=');

  await page.goto(appPath());
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await button(page, 'Send code').click();
  const code = page.getByRole('textbox', { name: 'Code' });
  await code.waitFor();
  await code.fill(linkFor(stack, email));
  await expect(page.getByText('No flights yet')).toBeVisible();

  await api.account.remove();
  await page.goto(`${stack.url}/console/`);
  await expect(page.getByText('This account was deleted')).toBeVisible();
});

test('a link that is followed while signed out lands on its screen, past the Paywall too', async ({
  page,
  stack,
}) => {
  await page.goto(appPath('last-done'));
  await expect(button(page, 'Send code')).toBeVisible();
  await page.reload();
  await signInByCode(page, stack, 'followed-a-link@rotorbook.test');
  await button(page, 'Subscribe').click();
  await button(page, 'Pay').click();

  await expect(page.getByRole('heading', { name: 'Last done' })).toBeVisible();
  await button(page, 'Back').click();
  await expect(page.getByText('No flights yet')).toBeVisible();
});

test('a link that finds its session ended lands on its screen after signing in', async ({
  page,
  stack,
}) => {
  const pilot = await stack.createPilot();
  await openApp(page, pilot);
  await expect(page.getByText('No flights yet')).toBeVisible();
  await page.goto('about:blank');
  await pilot.api.account.signOutEverywhere();

  await page.goto(appPath('profile'));
  await expect(page.getByText('Your session has ended')).toBeVisible();
  await signInByCode(page, stack, pilot.email);
  await expect(button(page, 'Edit profile')).toBeVisible();
});

test('sign-in needs none of the other screens, and a failure to load them can be retried', async ({
  page,
  stack,
}) => {
  const pilot = await stack.createPilot();
  await page.route('**/Routes-*.js', (route) => route.abort());
  await page.goto('/app/');
  await signInByCode(page, stack, pilot.email);
  await expect(page.getByRole('alert')).toContainText('Rotorbook couldn’t load');

  await page.unrouteAll();
  await button(page, 'Try again').click();
  await expect(page.getByRole('heading', { name: 'Logbook' })).toBeVisible();
});
