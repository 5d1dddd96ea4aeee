import { aFlight, aLogbook, anAircraft, aRequirement, aTag } from '@rotorbook/dev/sample/builders';
import { leftBrowser, startUpgradedStack } from '@rotorbook/dev/simulation/leftByVersion1';

import { expectAccessible } from './support/accessibility';
import { button, daysFromToday, openApp, openTab, reconnect } from './support/app';
import { expect, test } from './support/fixtures';
import { fillFlight, flightRows, logFlight, onServer, saveFlight } from './support/flights';

const hawk = anAircraft();
const hoist = aTag();
const flight = aFlight({ aircraftId: hawk.id, date: daysFromToday(0), tagIds: [hoist.id] });

const afterUpgrade = test.extend({
  async upgraded({}, provide) {
    const stack = await startUpgradedStack();
    await provide(stack);
    await stack.stop();
  },
});

afterUpgrade(
  'a browser left by 1.0.0 opens whole and sends its edits',
  async ({ upgraded, newDevice }) => {
    const { localStorage, indexedDB } = leftBrowser;
    const origins = [{ origin: upgraded.url, localStorage, indexedDB }];
    const page = await newDevice({ storageState: { cookies: [], origins }, timezoneId: 'UTC' });
    await page.clock.install({ time: upgraded.context.now() });
    await page.route(/\/sync/, (route) => route.abort());
    await page.goto(`${upgraded.url}/app/`);

    await expect(page.getByText('Offline – 10 changes pending')).toBeVisible();
    await expect(page.getByText('29 flights · 56.7 h').filter({ visible: true })).toBeVisible();
    await expect(flightRows(page).first()).toContainText(/AH-64E.*Overwater/);

    await page.unrouteAll();
    await reconnect(page);
    await expect(page.getByText('29 flights · 59.4 h').filter({ visible: true })).toBeVisible();
    await expect(page.getByText(/pending|could not sync/)).toBeHidden();
    expect(await upgraded.context.db('flights').where({ deleted: false }).pluck('notes')).toEqual(
      expect.arrayContaining(['Logged with no signal', 'Noted in the browser']),
    );
  },
);

test('what a newer server adds stops no screen, shows no green and is not written over', async ({
  page,
  stack,
}) => {
  const NEWER = {
    profile: { theme: 'red_light', trainingStage: 'retired' },
    aircraft: { class: 'powered_lift', engine: 'electric' },
    tag: { color: 'ultraviolet' },
    flight: {
      crewSeat: 'jump',
      source: 'recorder',
      fuelPounds: 2100,
      slices: [{ symbol: 'DVE', tenths: 15 }],
      tagCounts: [{ tagId: hoist.id, mode: 'DVE', count: 2 }],
    },
    'New kind': { kind: 'rolling_average' },
    'New category': { category: 'hover' },
    'New measure': { measure: 'miles', modes: ['DVE'] },
    'New period': { kind: 'semiannual_min', minTenths: 1, span: 'quarter' },
    'New field': { minAltitude: 500 },
  };
  const names = Object.keys(NEWER).filter((name) => name.startsWith('New'));
  const pilot = await stack.createPilot({
    logbook: aLogbook({
      profile: { displayName: 'Reyes', birthMonth: 6 },
      aircraft: [hawk],
      tags: [hoist],
      requirements: names.map((name) => aRequirement({ name, aircraftIds: [hawk.id] })),
      flights: [flight],
    }),
  });
  await page.route(/\/sync\?/, async (route) => {
    const since = new URL(route.request().url()).searchParams.get('since');
    const json = await pilot.api.sync.pull({ since });
    for (const { kind, record } of json.changes)
      Object.assign(record, NEWER[kind], NEWER[record.name]);
    json.changes.push({ kind: 'endorsement', record: { id: hawk.id, updatedAt: hawk.updatedAt } });
    await route.fulfill({ json });
  });

  await openApp(page, pilot, 'readiness');
  for (const name of names) {
    await expect(page.getByRole('button', { name }).last()).toContainText('Update the app');
  }
  await expect(page.getByText(/days left|^(Met|Good|Current)$/)).toHaveCount(0);
  await expectAccessible(page);
  for (const name of names) {
    await page.getByRole('button', { name }).last().click();
    await expect(page.getByText('It was set up in a newer version')).toBeVisible();
    await page.goBack();
  }
  for (const name of ['Reports', 'Profile', 'Logbook'] as const) {
    await openTab(page, name);
    await expect(page.getByRole('heading', { name, level: 1 })).toBeVisible();
    await expect(page.getByText(/undefined|NaN/)).toHaveCount(0);
  }

  await flightRows(page).click();
  await fillFlight(page, { hours: {}, notes: 'Edited' });
  const push = page.waitForRequest((request) => request.url().endsWith('/sync'));
  await saveFlight(page);
  expect((await push).postDataJSON().changes.map(({ record }) => record)).toEqual([
    { id: flight.id, updatedAt: expect.any(String), deleted: false, notes: 'Edited' },
  ]);
  await logFlight(page, { hours: { Day: '2.0' } });
  await onServer(stack, pilot).toHaveProperty('flights.length', 2);
});

test('a server that asks for an update is obeyed, and the outbox waits', async ({
  page,
  stack,
}) => {
  const pilot = await stack.createPilot({
    logbook: { aircraft: [hawk], tags: [hoist], flights: [flight] },
  });
  await openApp(page, pilot);
  await expect(flightRows(page)).toHaveCount(1);

  stack.context.config.minAppVersion = '999.0.0';
  try {
    await logFlight(page, { hours: { Day: '2.0' } });
    await expect(page.getByText('Update the app – 1 change pending')).toBeVisible();
    await expectAccessible(page);
  } finally {
    stack.context.config.minAppVersion = null;
  }
  await page.reload();
  await expect(button(page, 'Log flight')).toBeVisible();
  await onServer(stack, pilot).toHaveProperty('flights.length', 2);
});
