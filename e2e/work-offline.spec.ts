import { aFlight, anAircraft } from '@rotorbook/dev/sample/builders';
import { generateCareer } from '@rotorbook/dev/sample/career';
import { formatDay } from '@rotorbook/domain';

import { expectAccessible } from './support/accessibility';
import { answer, appPath, button, daysFromToday, openApp, openTab } from './support/app';
import { expect, test } from './support/fixtures';
import { fillFlight, flightRows, logFlight, onServer, saveFlight } from './support/flights';

const hawk = anAircraft();
const logbook = { aircraft: [hawk], flights: [aFlight({ aircraftId: hawk.id })] };
const DESKTOP = { viewport: { width: 1280, height: 800 } };

test('check 9: an offline edit shows 1 pending, and appears on the web after reconnecting', async ({
  page,
  context,
  stack,
  newDevice,
}) => {
  const pilot = await stack.createPilot({ logbook });
  const web = await newDevice(DESKTOP);
  await web.clock.install();
  await openApp(web, pilot);
  await expect(flightRows(web)).toHaveCount(1);
  await openApp(page, pilot);
  await expect(flightRows(page)).toHaveCount(1);

  await context.setOffline(true);
  await flightRows(page).click();
  await fillFlight(page, { hours: { Day: '2.7' } });
  await saveFlight(page);
  await expect(page.getByText('Offline – 1 change pending')).toBeVisible();
  await expect(flightRows(page)).toContainText('2.7');
  await expect(flightRows(web)).toContainText('1.5');
  await expectAccessible(page);

  await context.setOffline(false);
  await expect(page.getByText(/Offline/)).toBeHidden();
  await web.clock.fastForward('00:30');
  await expect(flightRows(web)).toContainText('2.7');
});

test('an open tab reaches its screens offline, and Profile tells how sync stands', async ({
  page,
  context,
  stack,
}) => {
  await openApp(page, await stack.createPilot({ logbook }));
  await expect(flightRows(page)).toHaveCount(1);
  await context.setOffline(true);
  await logFlight(page, { hours: { Day: '2.0' } });
  await logFlight(page, { hours: { Day: '3.0' } });

  for (const name of ['Readiness', 'Reports', 'Profile'] as const) {
    await openTab(page, name);
    await expect(page.getByRole('heading', { name, level: 1 })).toBeVisible();
    await expect(page.getByText('Offline – 2 changes pending')).toBeVisible();
  }
  const sync = page.getByRole('group', { name: 'Sync' });
  await expect(sync).toContainText('2 changes pending');
  await button(page, 'Sync now').click();
  await expect(
    page.getByText('No connection. Check your signal and try again.').last(),
  ).toBeVisible();

  await context.setOffline(false);
  await expect(sync).toContainText(/Up to date.*Last synced .* at \d\d:\d\d/);
});

test('a flight dated by a fast clock is refused with the server’s message, and fixed', async ({
  page,
  stack,
}) => {
  const pilot = await stack.createPilot({ logbook });
  await page.clock.install({ time: `${daysFromToday(5)}T12:00` });
  await openApp(page, pilot);
  await expect(flightRows(page)).toHaveCount(1);
  await logFlight(page, { hours: { Day: '2.0' } });

  await expect(page.getByText('1 change could not sync')).toBeVisible();
  await page.reload();
  await button(page, 'Review').click();
  const refused = page.getByRole('group', { name: `Flight on ${formatDay(daysFromToday(5))}` });
  await expect(refused).toContainText('The date cannot be in the future');
  await expectAccessible(page);

  await answer(page, 'Fix');
  await fillFlight(page, { hours: {}, date: daysFromToday(0) });
  await saveFlight(page);
  await expect(page.getByText('1 change could not sync')).toBeHidden();
  await onServer(stack, pilot).toMatchObject({ flights: [{ date: daysFromToday(0) }, {}] });
});

test('two tabs share one queue, and either sends all of it', async ({ page, context, stack }) => {
  const pilot = await stack.createPilot({ logbook });
  await openApp(page, pilot);
  const other = await context.newPage();
  await other.goto(appPath());
  for (const tab of [page, other]) await expect(flightRows(tab)).toHaveCount(1);

  await context.setOffline(true);
  await Promise.all([
    logFlight(page, { hours: { Day: '2.0' } }),
    logFlight(other, { hours: { Day: '3.0' } }),
  ]);
  for (const tab of [page, other]) {
    await expect(tab.getByText('Offline – 2 changes pending')).toBeVisible();
    await expect(flightRows(tab)).toHaveCount(3);
  }

  await other.close();
  await context.setOffline(false);
  await onServer(stack, pilot).toHaveProperty('flights.length', 3);
});

test.describe('with the server in Seoul', () => {
  const homeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
  test.beforeEach(() => void (process.env.TZ = 'Asia/Seoul'));
  test.afterEach(() => void (process.env.TZ = homeZone));

  test('an evening flight in Los Angeles shows the same date in Seoul', async ({
    stack,
    newDevice,
  }) => {
    const pilot = await stack.createPilot({ logbook });
    async function openIn(timezoneId: string) {
      const page = await newDevice({ timezoneId });
      await page.clock.install({ time: '2026-03-04T18:30:00-08:00' });
      await openApp(page, pilot);
      return page;
    }

    const losAngeles = await openIn('America/Los_Angeles');
    await expect(flightRows(losAngeles)).toHaveCount(1);
    await logFlight(losAngeles, { hours: { Day: '2.0' } });
    await onServer(stack, pilot).toMatchObject({ flights: [{ date: '2026-03-04' }, {}] });

    for (const page of [losAngeles, await openIn('Asia/Seoul')]) {
      await expect(flightRows(page).filter({ hasText: '2.0' })).toHaveAccessibleName(
        /\b4 Mar 2026/,
      );
    }
  });
});

test('a long first sync shows its progress, and no status until it ends', async ({
  page,
  stack,
}) => {
  const career = generateCareer({ seed: 1, flights: 2500, today: daysFromToday(0) });
  const secondPage = new Promise((resolve) => page.route(/\/sync\?since=/, resolve, { times: 1 }));
  await openApp(page, await stack.createPilot({ logbook: career }), 'readiness');

  await expect(page.getByText(/Loading your logbook – \d+%/)).toBeVisible();
  await expect(page.getByText(/days? (left|over)|^Good$/)).toHaveCount(0);
  await expectAccessible(page);

  await (await secondPage).fallback();
  await expect(page.getByText(/days over/).first()).toBeVisible();
});

// This page is left out of the check for console errors, since the crash logs one.
test('a screen that crashes offers a way back', async ({ browser, stack }) => {
  const page = await browser.newPage();
  await page.route('**/units', (route) => route.fulfill({ json: { memberships: [null] } }));
  await openApp(page, await stack.createPilot({ logbook }), 'profile');

  await expect(page.getByText('Something went wrong')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Back to Logbook').click();
  await expect(flightRows(page)).toHaveCount(1);
  await page.close();
});
