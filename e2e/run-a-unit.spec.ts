import { enlist, foundUnit } from '@rotorbook/dev/sample/enlist';

import { expectAccessible } from './support/accessibility';
import { answer, button, signInByCode } from './support/app';
import { DESK, openConsole, openView, rowHeads, rowOf } from './support/console';
import { expect, test } from './support/fixtures';

test.use(DESK);

const title = (page) => page.getByRole('heading', { level: 1 });

test('a manager with no subscription subscribes in the console, and signs out', async ({
  page,
  stack,
}) => {
  await page.goto(`${stack.url}/console/`);
  await expectAccessible(page);
  await signInByCode(page, stack, `commander-${Date.now()}@rotorbook.test`);

  await expect(page.getByRole('radio')).toHaveCount(2);
  await button(page, 'Restore').click();
  await expect(page.getByText('No active subscription found for this account')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Subscribe').click();
  await page.getByRole('button', { name: /^Pay/ }).click();
  await expect(page.getByText('No units yet')).toBeVisible();
  await expectAccessible(page);

  await openView(page, 'Account');
  await expect(page.getByText('Annual plan')).toBeVisible();
  await button(page, 'Sign out').click();
  await expect(button(page, 'Send code')).toBeVisible();
});

test('an ended session leads to sign-in and back to the same view', async ({ page, stack }) => {
  const { manager } = await foundUnit(stack);
  await openConsole(page, stack, manager);
  await expect(page.getByText('No aviators yet')).toBeVisible();

  await manager.api.account.signOutEverywhere();
  await openView(page, 'Invitations');
  await page.getByLabel('E-mail').fill(manager.email);
  await page.keyboard.press('Enter');
  await expect(page.getByRole('button', { name: /Resend in \d+ s/ })).toBeDisabled();
  await button(page, 'Sign in').click();
  await expect(page.getByRole('alert')).toContainText('Enter the six-digit code');
  await expectAccessible(page);
  await page.getByLabel('Six-digit code').fill(`Code: ${stack.inbox.codeFor(manager.email)}.`);
  await expect(page.getByText('No open invitations')).toBeVisible();
});

test('a pasted list goes out but for its bad address, and can be resent and withdrawn', async ({
  page,
  stack,
}) => {
  const { manager, unitId } = await foundUnit(stack);
  const [dana, sean] = ['dana', 'sean'].map((name) => `${name}.${manager.email}`);
  await openConsole(page, stack, manager, `units/${unitId}/invitations`);

  await button(page, 'Invite').click();
  await page.getByLabel('E-mail addresses').fill(`Okafor, Dana <${dana}>; pat@nowhere; ${sean}`);
  await answer(page, 'Send invitations');
  await expect(page.getByText('Sent 2 invitations.')).toBeVisible();
  await expect(page.getByRole('alert')).toHaveText('pat@nowhere: This is not an e-mail address.');
  await expect(page.getByLabel('E-mail addresses')).toHaveValue('pat@nowhere');
  await expectAccessible(page);
  await answer(page, 'Done');
  await answer(page, 'Discard');

  await rowOf(page, dana).getByRole('button', { name: 'Resend' }).click();
  await expect(rowOf(page, dana)).toContainText('Sent again');
  expect(stack.inbox.mails.filter(({ to }) => to === dana)).toHaveLength(2);

  await rowOf(page, sean).getByRole('button', { name: 'Withdraw' }).click();
  await answer(page, 'Withdraw');
  await expect(rowHeads(page, 'Open invitations')).toHaveText([dana]);
});

test('an invitation made while mail is down is shown as waiting, not as sent', async ({
  page,
  stack,
}) => {
  const { manager, unitId } = await foundUnit(stack);
  const dana = `dana.${manager.email}`;
  await openConsole(page, stack, manager, `units/${unitId}/invitations`);
  await button(page, 'Invite').click();
  await page.getByLabel('E-mail addresses').fill(dana);

  stack.inbox.faults.down = true;
  await answer(page, 'Send invitations');
  await expect(page.getByText('1 invitation will be sent as soon as')).toBeVisible();
  await answer(page, 'Done');
  await expect(rowOf(page, dana)).toContainText('Waiting to send');

  stack.inbox.faults.down = false;
  await stack.runJobs();
  await page.reload();
  await expect(rowOf(page, dana)).not.toContainText('Waiting to send');
});

test('Escape asks before it discards what was typed, however often it is pressed', async ({
  page,
  stack,
}) => {
  await openConsole(page, stack, (await foundUnit(stack)).manager);
  const question = page.getByRole('dialog', { name: 'Discard changes?' });

  for (const [opener, field] of [
    ['Invite', 'E-mail addresses'],
    ['New unit', 'Unit name'],
  ]) {
    await button(page, opener).click();
    await page.getByLabel(field).fill('half typed');
    for (const asked of [1, 0, 1, 0]) {
      await page.keyboard.press('Escape');
      await expect(question).toHaveCount(asked);
    }
    await expect(page.getByLabel(field)).toBeFocused();
    await expect(page.getByLabel(field)).toHaveValue('half typed');

    await answer(page, 'Cancel');
    await expectAccessible(page);
    await answer(page, 'Discard');
    await expect(button(page, opener)).toBeFocused();
  }
});

test('Escape closes only the dialog on top', async ({ page, stack }) => {
  const { manager, unitId } = await foundUnit(stack);
  await openConsole(page, stack, manager, `units/${unitId}/settings`);
  await button(page, 'Leave').click();
  await answer(page, 'Dissolve unit');
  await expectAccessible(page);

  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toHaveAccessibleName('Hand over A Company');
});

test('a manager renames a unit, removes an aviator and hands the unit over', async ({
  page,
  stack,
}) => {
  const unit = await foundUnit(stack);
  const heir = await enlist(unit, await stack.createPilot());
  const posted = await enlist(unit, await stack.createPilot());
  await openConsole(page, stack, unit.manager, `units/${unit.unitId}/settings`);

  await button(page, 'Rename').click();
  await page.getByLabel('Unit name').fill('D Troop');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('navigation', { name: 'Units' })).toContainText('D Troop');

  await openView(page, 'Members');
  await rowOf(page, posted.email).getByRole('button', { name: 'Remove' }).click();
  await answer(page, 'Remove');
  await expect(rowHeads(page, 'Unit aviators')).toHaveText([heir.email]);

  await button(page, 'Leave').click();
  await page.getByLabel('New manager').selectOption(heir.email);
  await expectAccessible(page);
  await answer(page, 'Hand over and leave');
  await expect(page.getByText('No units yet')).toBeVisible();

  await page.goto(`${stack.url}/console/units/${unit.unitId}`);
  await expect(title(page)).toHaveText('Not found');
  await expectAccessible(page);
});

test('someone invited as a manager accepts in the console, and can dissolve the unit', async ({
  page,
  stack,
}) => {
  const { manager, unitId } = await foundUnit(stack);
  const deputy = await stack.createPilot();
  await manager.api.units.invite(unitId, deputy.email, 'manager');
  await openConsole(page, stack, deputy);

  await button(page, 'Review').click();
  await expectAccessible(page);
  await answer(page, 'Accept');
  await expect(title(page)).toHaveText('A Company');

  await openView(page, 'Settings');
  await button(page, 'Dissolve unit').click();
  await answer(page, 'Dissolve');
  await expect(page.getByText('No units yet')).toBeVisible();
  expect(await manager.api.units.list()).toEqual({ memberships: [] });
});

test('the invitation dialog outlasts the first acceptance, and cannot discard what is being sent', async ({
  page,
  stack,
}) => {
  const unit = await foundUnit(stack);
  await openConsole(page, stack, unit.manager);
  await button(page, 'Invite aviators').click();
  await page.getByLabel('E-mail addresses').fill(`next.${unit.manager.email}`);
  const first = await enlist(unit, await stack.createPilot());
  await page.evaluate(() => dispatchEvent(new Event('visibilitychange')));
  await expect(page.getByText(first.email)).toBeAttached();

  const held = new Promise((resolve) => page.route('**/invitation-lists', resolve));
  await answer(page, 'Send invitations');
  const route = await held;
  await answer(page, 'Cancel');
  await expect(page.getByRole('dialog')).toContainText('cannot be canceled');
  await route.continue();
  await expect(page.getByText('Sent 1 invitation.')).toBeVisible();
});

test('an aviator accepts in the console, is made a manager, and is removed from both roles', async ({
  page,
  stack,
}) => {
  const { manager, unitId } = await foundUnit(stack);
  const pilot = await stack.createPilot();
  await manager.api.units.invite(unitId, pilot.email, 'aviator');
  await openConsole(page, stack, pilot);
  await button(page, 'Review').click();
  await answer(page, 'Accept');
  await expect(page.getByText('You are on the roster of A Company')).toBeVisible();

  await openConsole(page, stack, manager, `units/${unitId}/members`);
  await button(page, 'Make manager').click();
  await answer(page, 'Make manager');
  await page
    .getByRole('table', { name: 'Unit aviators' })
    .getByRole('button', { name: 'Remove' })
    .click();
  await expect(page.getByLabel('Also remove them as a manager')).toBeChecked();
  await answer(page, 'Remove');
  await expect.poll(pilot.api.units.list).toEqual({ memberships: [] });
});
