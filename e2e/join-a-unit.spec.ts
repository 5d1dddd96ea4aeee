import { aFlight, anAircraft, aRequirement } from '@rotorbook/dev/sample/builders';
import { enlist, foundUnit } from '@rotorbook/dev/sample/enlist';

import { expectAccessible } from './support/accessibility';
import { answer, button, daysFromToday, openApp, signInByCode } from './support/app';
import { DESK, openView, rowOf } from './support/console';
import { expect, test } from './support/fixtures';

function dueSoon() {
  const aircraft = anAircraft();
  return {
    profile: { displayName: 'Dana Okafor', rank: 'CW2', birthMonth: 3, theme: 'system' },
    aircraft: [aircraft],
    flights: [aFlight({ date: daysFromToday(-40), aircraftId: aircraft.id })],
    requirements: [aRequirement()],
  };
}

const unitRow = (page) =>
  page.getByRole('group', { name: 'Units' }).getByRole('button', { name: 'A Company' });

test('check 11: a manager sees an aviator’s status until the aviator leaves', async ({
  page,
  newDevice,
  stack,
}) => {
  const manager = await stack.createPilot();
  const aviator = await stack.createPilot({ logbook: dueSoon() });

  const desk = await newDevice(DESK);
  await desk.goto(`${stack.url}/console/`);
  await signInByCode(desk, stack, manager.email);
  await button(desk, 'Create a unit').click();
  await desk.getByLabel('Unit name').fill('A Company');
  await answer(desk, 'Create unit');
  await button(desk, 'Invite aviators').click();
  await desk.getByLabel('E-mail addresses').fill(aviator.email);
  await answer(desk, 'Send invitations');
  await answer(desk, 'Done');
  await expect(desk.getByText('No aviators yet')).toBeVisible();

  await openApp(page, aviator, 'profile');
  await unitRow(page).click();
  await expect(page.getByText('totals can show when and how long you flew')).toBeVisible();
  await expectAccessible(page);
  await answer(page, 'Accept');
  await expect(unitRow(page)).toContainText('sharing');

  await desk.reload();
  await expect(rowOf(desk, 'CW2 Dana Okafor')).toContainText(/Due soon.*20 days left/);
  await rowOf(desk, 'CW2 Dana Okafor').click();
  await expect(desk.getByRole('region', { name: 'Requirements' })).toContainText('20 days left');

  await unitRow(page).click();
  await expectAccessible(page);
  await answer(page, 'Leave unit');
  await answer(page, 'Leave');
  await expect(page.getByText('Not in a unit')).toBeVisible();

  await openView(desk, 'Roster');
  await expect(desk.getByText('No aviators yet')).toBeVisible();
  await desk.goBack();
  await expect(desk.getByText('This aviator is not on the unit’s roster.')).toBeVisible();
  await expect(desk.getByText('Okafor')).toHaveCount(0);
});

test('a pilot whose subscription has lapsed declines and leaves from the Paywall', async ({
  page,
  stack,
}) => {
  const pilot = await enlist(await foundUnit(stack), await stack.createPilot());
  const other = await foundUnit(stack, 'B Company');
  await other.manager.api.units.invite(other.unitId, pilot.email, 'aviator');
  await stack.context.db('entitlements').where({ user_id: pilot.id }).update({ status: 'expired' });

  await openApp(page, pilot);
  await page.getByRole('button', { name: 'B Company' }).click();
  await answer(page, 'Decline');
  await unitRow(page).click();
  await answer(page, 'Leave unit');
  await answer(page, 'Leave');

  await expect(page.getByRole('group', { name: 'Units' })).toHaveCount(0);
  await expect.poll(pilot.api.units.list).toEqual({ memberships: [] });
});

test('a manager reads the roster and shortfalls in the app, then hands the unit over', async ({
  page,
  stack,
}) => {
  const unit = await foundUnit(stack);
  const heir = await enlist(unit, await stack.createPilot({ logbook: dueSoon() }));
  const blank = await enlist(unit, await stack.createPilot());

  await openApp(page, unit.manager, 'profile');
  await unitRow(page).click();
  const okafor = page.getByRole('button', { name: 'CW2 Dana Okafor' });
  await expect(okafor).toContainText('Due soon');
  await expect(page.getByRole('button', { name: blank.email })).toContainText('Not set up');
  await expectAccessible(page);

  await page.getByRole('radio', { name: 'Shortfalls' }).click();
  await expect(page.getByRole('button', { name: blank.email })).toHaveCount(0);
  await expectAccessible(page);
  await okafor.click();
  await expect(page.getByRole('dialog')).toContainText('20 days left');
  await expectAccessible(page);
  await answer(page, 'Close');

  await button(page, 'Leave unit').click();
  await expect(page.getByRole('dialog')).toContainText('CW2 Dana Okafor');
  await expectAccessible(page);
  await answer(page, 'CW2 Dana Okafor');
  await answer(page, 'Hand over');
  await expect(page.getByText('Not in a unit')).toBeVisible();
  expect((await heir.api.units.roster(unit.unitId)).aviators).toHaveLength(2);
});

test('a roster that cannot be loaded in the app says so, and loads on another try', async ({
  page,
  stack,
}) => {
  const { manager, unitId } = await foundUnit(stack);
  await page.route('**/roster*', (route) => route.abort());
  await openApp(page, manager, `unit/${unitId}`);
  await expect(page.getByText('The roster could not be loaded')).toBeVisible();
  await expectAccessible(page);

  await page.unroute('**/roster*');
  await button(page, 'Try again').click();
  await expect(page.getByText('No aviators yet')).toBeVisible();
  await expectAccessible(page);
});

test('someone who leaves disappears from a roster that is left open in the app', async ({
  page,
  stack,
}) => {
  const unit = await foundUnit(stack);
  const pilot = await enlist(unit, await stack.createPilot({ logbook: dueSoon() }));
  await page.clock.install();
  await openApp(page, unit.manager, `unit/${unit.unitId}`);
  await expect(page.getByText('CW2 Dana Okafor')).toBeVisible();
  await pilot.api.units.leave(unit.unitId, {});
  await page.clock.fastForward(21_000);
  await expect(page.getByText('No aviators yet')).toBeVisible();
});
