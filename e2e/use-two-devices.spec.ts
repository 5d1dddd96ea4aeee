import { aFlight, aLogbook, anAircraft, aSortie, aTag } from '@rotorbook/dev/sample/builders';

import { expectAccessible } from './support/accessibility';
import { answer, button, daysFromToday, openApp, openTab, reconnect } from './support/app';
import { expect, test } from './support/fixtures';
import { fillFlight, flightRows, hoursField, onServer, saveFlight } from './support/flights';

const hawk = anAircraft();
const flight = aFlight({ aircraftId: hawk.id, date: daysFromToday(-1), tenths: { day: 13 } });
const logbook = { aircraft: [hawk], flights: [flight] };
const DESKTOP = { viewport: { width: 1280, height: 900 } };

async function changeHours(page, Day) {
  await flightRows(page).click();
  await fillFlight(page, { hours: { Day } });
  await saveFlight(page);
}

test('a flight left open follows a correction from the phone, and adds only its note', async ({
  page: phone,
  stack,
  newDevice,
}) => {
  const pilot = await stack.createPilot({ logbook });
  const desktop = await newDevice(DESKTOP);
  await openApp(desktop, pilot, `flight/${flight.id}`);
  await fillFlight(desktop, { hours: {}, notes: 'Gusts on short final' });

  await openApp(phone, pilot);
  await changeHours(phone, '4.0');
  await onServer(stack, pilot).toMatchObject({ flights: [{ tenths: { day: 40 } }] });
  await reconnect(desktop);
  await expect(hoursField(desktop, 'Day')).toHaveValue('4.0');
  await saveFlight(desktop);

  await onServer(stack, pilot).toMatchObject({
    flights: [{ tenths: { day: 40 }, notes: 'Gusts on short final' }],
  });
});

test('hours changed on both devices show both values, and one tap takes the other', async ({
  page: phone,
  stack,
  newDevice,
}) => {
  const pilot = await stack.createPilot({ logbook });
  const desktop = await newDevice(DESKTOP);
  for (const page of [phone, desktop]) await openApp(page, pilot);
  await expect(flightRows(phone)).toHaveCount(1);
  await phone.context().setOffline(true);
  await changeHours(phone, '4.0');
  await changeHours(desktop, '2.2');
  await phone.context().setOffline(false);
  await onServer(stack, pilot).toMatchObject({ flights: [{ tenths: { day: 22 } }] });
  await reconnect(phone);

  await expect(phone.getByText('1 conflict between your devices')).toBeVisible();
  await button(phone, 'Review').click();
  await expect(phone.getByRole('group', { name: 'Now' })).toContainText('Day 2.2');
  await expect(phone.getByRole('group', { name: 'Other version' })).toContainText('Day 4.0');
  await expectAccessible(phone);
  await answer(phone, 'Use this');

  await expect(flightRows(phone)).toContainText('4.0');
  await onServer(stack, pilot).toMatchObject({ flights: [{ tenths: { day: 40 } }] });
  await reconnect(desktop);
  await expect(flightRows(desktop)).toContainText('4.0');
  for (const page of [phone, desktop]) await expect(page.getByText(/conflict/i)).toBeHidden();
});

test('first requirements that another device adds meanwhile are not added twice', async ({
  page: phone,
  stack,
  newDevice,
}) => {
  const pilot = await stack.createPilot({
    logbook: aLogbook({ profile: { birthMonth: 6, trainingStage: 'trained' }, aircraft: [hawk] }),
  });
  const desktop = await newDevice(DESKTOP);
  for (const page of [phone, desktop]) {
    await openApp(page, pilot, 'first-requirements');
    await page.getByRole('switch', { name: 'Flight physical' }).check();
  }
  await desktop.context().setOffline(true);
  for (const page of [phone, desktop]) {
    await button(page, 'Add requirements').click();
    await expect(page.getByText('3 requirements added')).toBeVisible();
  }
  await onServer(stack, pilot).toHaveProperty('requirements.length', 3);
  await expect(desktop.getByText(/changes pending/)).toBeVisible();

  await desktop.context().setOffline(false);
  await expect(desktop.getByText(/changes pending|Syncing/)).toBeHidden();
  await onServer(stack, pilot).toHaveProperty('requirements.length', 3);
  await expect(desktop.getByText(/conflict|could not sync/)).toBeHidden();
});

test('a sortie deleted on one device is restored whole on another', async ({
  page: phone,
  stack,
  newDevice,
}) => {
  const hoist = aTag();
  const flights = aSortie({ aircraftId: hawk.id, tagIds: [hoist.id] }, [
    { dutyPosition: 'PI' },
    {},
  ]);
  const pilot = await stack.createPilot({ logbook: { aircraft: [hawk], tags: [hoist], flights } });
  await openApp(phone, pilot, `flight/${flights[0].id}`);
  await button(phone, 'Delete flight').click();
  await answer(phone, 'Delete flight');
  await onServer(stack, pilot).toMatchObject({ flights: [] });

  const desktop = await newDevice(DESKTOP);
  await openApp(desktop, pilot, 'profile');
  await desktop.getByRole('button', { name: 'Recently deleted' }).click();
  await expect(desktop.getByRole('group', { name: /^Flight on/ })).toContainText('3.0 h');
  await expect(desktop.getByText('30 days left')).toBeVisible();
  await expectAccessible(desktop);
  await button(desktop, 'Restore').click();

  await expect(desktop.getByText('Nothing deleted lately')).toBeVisible();
  await openTab(desktop, 'Logbook');
  await expect(flightRows(desktop)).toContainText('3.0');
  await onServer(stack, pilot).toMatchObject({ flights: Array(2).fill({ tagIds: [hoist.id] }) });
});
