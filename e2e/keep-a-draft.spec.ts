import { aFlight, anAircraft } from '@rotorbook/dev/sample/builders';

import { expectAccessible } from './support/accessibility';
import { answer, appPath, button, openApp, reconnect, signInByCode } from './support/app';
import { DESK, openConsole } from './support/console';
import { expect, test } from './support/fixtures';
import {
  fillFlight,
  flightRows,
  hoursField,
  logFlight,
  onServer,
  saveFlight,
} from './support/flights';
import { storedText } from './support/storage';

const hawk = anAircraft();
const flight = aFlight({ aircraftId: hawk.id, tenths: { day: 13 } });
const logbook = { aircraft: [hawk], flights: [flight] };

const notice = (page) => page.getByText('Unsaved flight', { exact: true });

async function startFlight(page, pilot) {
  await openApp(page, pilot);
  await button(page, 'Log flight').click();
  await fillFlight(page, { hours: { Day: '2.7' } });
  await expect.poll(() => storedText(page)).toContain('flight/new');
}

async function openTabAt(context, path = '') {
  const tab = await context.newPage();
  await tab.goto(appPath(path));
  return tab;
}

for (const [what, notes] of [
  ['a note', 'Added on the desktop'],
  ['nothing', ''],
]) {
  test(`an open flight takes a correction from another device, and saves ${what} beside it`, async ({
    page,
    stack,
    newDevice,
  }) => {
    const pilot = await stack.createPilot({ logbook });
    await openApp(page, pilot, `flight/${flight.id}`);
    await expect(hoursField(page, 'Day')).toHaveValue('1.3');
    await fillFlight(page, { hours: {}, notes });

    const phone = await newDevice();
    await openApp(phone, await stack.createPilot({ email: pilot.email }), `flight/${flight.id}`);
    await fillFlight(phone, { hours: { Day: '4.0' } });
    await saveFlight(phone);
    await onServer(stack, pilot).toMatchObject({ flights: [{ tenths: { day: 40 } }] });

    // With a note the correction syncs into the form first. Without, it arrives after the save.
    if (notes) {
      await reconnect(page);
      await expect(hoursField(page, 'Day')).toHaveValue('4.0');
    }
    await saveFlight(page);
    await expect(flightRows(page, /4\.0 hours/)).toHaveCount(1);
    await onServer(stack, pilot).toMatchObject({ flights: [{ tenths: { day: 40 }, notes }] });
  });
}

test('an open profile takes a birth month from another device', async ({
  page,
  stack,
  newDevice,
}) => {
  const pilot = await stack.createPilot();
  await openApp(page, pilot, 'edit-profile');
  await page.getByRole('textbox', { name: 'Rank' }).fill('CW3');

  const phone = await newDevice();
  await openApp(phone, await stack.createPilot({ email: pilot.email }), 'edit-profile');
  await phone.getByRole('radio', { name: 'March' }).click();
  await button(phone, 'Save profile').click();
  await onServer(stack, pilot).toMatchObject({ profile: { birthMonth: 3 } });

  await reconnect(page);
  await expect(page.getByRole('radio', { name: 'March' })).toBeChecked();
  await button(page, 'Save profile').click();
  await onServer(stack, pilot).toMatchObject({ profile: { birthMonth: 3, rank: 'CW3' } });
});

test('a half-typed flight outlasts a reload and a killed tab, and is saved once', async ({
  page,
  context,
  stack,
}) => {
  const pilot = await stack.createPilot({ logbook });
  await startFlight(page, pilot);
  page.on('dialog', (dialog) => dialog.accept());
  await page.reload();
  await expect(hoursField(page, 'Day')).toHaveValue('2.7');
  await page.close();

  const tab = await openTabAt(context);
  await expect(notice(tab)).toBeVisible();
  await expectAccessible(tab);
  await button(tab, 'Continue').click();
  await saveFlight(tab);
  await tab.reload();
  await expect(flightRows(tab)).toHaveCount(2);
  await expect(notice(tab)).toBeHidden();
  await onServer(stack, pilot).toMatchObject({ flights: [{ tenths: { day: 27 } }, {}] });
});

test('the other forms come back after a reload too, those in sheets included', async ({
  page,
  stack,
}) => {
  await openApp(page, await stack.createPilot({ logbook }));
  await expect(flightRows(page)).toHaveCount(1);
  page.on('dialog', (dialog) => dialog.accept());
  for (const [path, label, typed, sheet] of [
    ['requirement/new/currency', 'Name', 'Deck landings'],
    ['requirement/new/task-list', 'Task list', '1058 Perform VMC approach'],
    ['brought-forward/new', 'Day hours', '1500.5'],
    ['aircraft-and-tags', 'Tag name', 'Bambi bucket', 'New tag'],
  ]) {
    await page.goto(appPath(path));
    if (sheet) await page.getByRole('button', { name: sheet }).click();
    const field = page.getByRole('textbox', { name: label, exact: true });
    await field.fill(typed);
    await expect.poll(() => storedText(page)).toContain(typed);
    await page.reload();
    await expect(field).toHaveValue(typed);
  }
});

test('a draft that is discarded, or started over, does not come back', async ({
  page,
  context,
  stack,
}) => {
  await startFlight(page, await stack.createPilot({ logbook }));
  await page.close();
  const tab = await openTabAt(context);
  await button(tab, 'Log flight').click();
  await button(tab, 'Start over').click();
  await expect(hoursField(tab, 'Day')).toHaveValue('');
  await expect.poll(() => storedText(tab)).not.toContain('drafts/');

  await fillFlight(tab, { hours: { Day: '0.9' } });
  await button(tab, 'Close').click();
  await answer(tab, 'Discard');
  await expect.poll(() => storedText(tab)).not.toContain('drafts/');
  await expect(notice(tab)).toBeHidden();
});

test('two tabs each keep their own new flight', async ({ page, context, stack }) => {
  const pilot = await stack.createPilot({ logbook });
  await startFlight(page, pilot);
  const tab = await openTabAt(context);
  await expect(flightRows(tab)).toHaveCount(1);
  await expect(notice(tab)).toBeHidden();
  await logFlight(tab, { hours: { Day: '0.6' } });
  await saveFlight(page);
  await onServer(stack, pilot).toHaveProperty('flights.length', 3);
});

test('an ended session locks a half-typed flight away at once, for its own account alone', async ({
  page,
  stack,
}) => {
  const [pilot, other] = [
    await stack.createPilot({ logbook }),
    await stack.createPilot({ logbook }),
  ];
  await startFlight(page, pilot);
  await pilot.api.account.signOutEverywhere();
  await page.context().setOffline(true);
  await page.context().setOffline(false);
  await expect(page.getByText('Your session has ended')).toBeVisible();
  await expect(button(page, 'Save flight')).toBeHidden();

  await signInByCode(page, stack, other.email);
  await button(page, 'Log flight').click();
  await expect(hoursField(page, 'Day')).toHaveValue('');
  await other.api.account.signOutEverywhere();
  await page.goto(appPath());
  await expect(page.getByText('Your session has ended')).toBeVisible();

  await signInByCode(page, stack, pilot.email);
  await button(page, 'Continue').click();
  await saveFlight(page);
  await onServer(stack, pilot).toMatchObject({ flights: [{ tenths: { day: 27 } }, {}] });
  await onServer(stack, other).toHaveProperty('flights.length', 1);
});

test('the console keeps a half-typed dialog for its own account, until it is saved', async ({
  stack,
  newDevice,
}) => {
  const [manager, other] = [await stack.createPilot(), await stack.createPilot()];
  const desk = await newDevice(DESK);
  const name = desk.getByRole('textbox', { name: 'Unit name' });
  async function changeSession(from, to) {
    await stack.context.db('sessions').where({ user_id: from.id }).delete();
    await desk.reload();
    await signInByCode(desk, stack, to.email);
    await button(desk, 'New unit').click();
  }
  await openConsole(desk, stack, manager);
  await button(desk, 'New unit').click();
  await name.fill('C Company, 2-3 GSAB');

  await changeSession(manager, other);
  await expect(name).toHaveValue('');
  await name.fill('Left behind');
  await (await stack.createPilot({ email: other.email })).api.account.remove();

  await changeSession(other, manager);
  await answer(desk, 'Create unit');
  await expect(desk.getByRole('link', { name: 'C Company, 2-3 GSAB' })).toBeVisible();
  await expect.poll(() => storedText(desk)).not.toContain('draft/');
});
