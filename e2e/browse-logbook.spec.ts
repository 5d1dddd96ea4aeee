import { aFlight, aLogbook, anAircraft } from '@rotorbook/dev/sample/builders';
import { generateCareer } from '@rotorbook/dev/sample/career';
import { countOf, formatDay, formatHours, formatMonth, monthOf, totalsOf } from '@rotorbook/domain';

import { expectAccessible } from './support/accessibility';
import { answer, button, daysFromToday, openApp, openTab } from './support/app';
import { expect, test } from './support/fixtures';
import { flightRows } from './support/flights';
import { flightRow } from './support/logbook';

const hawk = anAircraft();
const logbook = aLogbook({
  aircraft: [hawk],
  flights: [
    aFlight({ date: '2024-03-20', aircraftId: hawk.id, tenths: { day: 23 } }),
    aFlight({ date: '2024-03-04', aircraftId: hawk.id }),
  ],
});

test('an empty logbook offers Add and Import on its first screen', async ({ page, stack }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(page, await stack.createPilot());
  await expect(page.getByRole('heading', { name: 'No flights yet' })).toBeVisible();
  const [last, tab] = await Promise.all(
    [button(page, 'Import'), page.getByRole('tab').first()].map((each) => each.boundingBox()),
  );
  expect(last.y + last.height).toBeLessThan(tab.y);
  await expectAccessible(page);

  await button(page, 'Add').click();
  await expect(page).toHaveURL(/flight\/new$/);
  await button(page, 'Close').click();
  await button(page, 'Import').click();
  await expect(page).toHaveURL(/import$/);
});

test('a 3,000-hour career scrolls to its first flight and keeps its place', async ({
  page,
  stack,
}) => {
  const career = generateCareer({ seed: 4, flights: 1700, today: daysFromToday(0) });
  const { total, flights } = totalsOf(career.flights);
  expect(total).toBeGreaterThan(30_000);
  await openApp(page, await stack.createPilot({ logbook: career }));
  await expect(
    page.getByText(`${countOf(flights, 'flight')} · ${formatHours(total)} h`),
  ).toBeVisible();
  await expectAccessible(page);

  const oldest = flightRow(page, formatDay(career.flights.at(-1).date)).first();
  await page.mouse.move(200, 600);
  await expect(async () => {
    await page.mouse.wheel(0, 200_000);
    await expect(oldest).toBeInViewport({ timeout: 500 });
  }).toPass();

  await oldest.click();
  await expect(page).toHaveURL(/flight/);
  await page.goBack();
  await oldest.click();
  await button(page, 'Close').click();
  await openTab(page, 'Profile');
  await openTab(page, 'Logbook');
  await expect(oldest).toBeInViewport();
  expect(await flightRows(page).count()).toBeLessThan(60);

  await openTab(page, 'Logbook');
  await expect(page.getByRole('searchbox')).toBeInViewport();
});

test('a month’s heading stays in view over its flights', async ({ page, stack }) => {
  const flights = Array.from({ length: 40 }, () => aFlight({ aircraftId: hawk.id }));
  await openApp(page, await stack.createPilot({ logbook: { ...logbook, flights } }));
  await flightRows(page).first().hover();
  await page.mouse.wheel(0, 1500);
  await expect(page.getByRole('searchbox')).not.toBeInViewport();
  await expect(page.getByText(formatMonth(monthOf(flights[0].date))).last()).toBeInViewport();
});

test('the search box and Log flight stay in view when the hero gives way to results', async ({
  page,
  stack,
}) => {
  const career = generateCareer({ seed: 4, flights: 100, today: daysFromToday(0) });
  await openApp(page, await stack.createPilot({ logbook: career }));
  await flightRows(page).first().hover();
  await page.mouse.wheel(0, 220);
  await expect(page.getByRole('heading', { name: 'Logbook' })).not.toBeInViewport();
  await page.getByRole('searchbox').press('t');
  await expect(button(page, 'Repeat last')).toBeHidden();
  await expect(button(page, 'Log flight')).toBeInViewport();
  await expect(page.getByRole('searchbox')).toBeInViewport({ ratio: 1 });
});

test('a logbook that could not be fetched is not shown as empty', async ({ page, stack }) => {
  await page.route('**/sync*', (route) => route.abort());
  await openApp(page, await stack.createPilot({ logbook }));
  await expect(page.getByRole('heading', { name: 'Waiting for your flights' })).toBeVisible();
  await expectAccessible(page);
});

test('rows are read in the order that they are seen, also once reused', async ({ page, stack }) => {
  const flights = [2, 3, 4, 5].map((day) =>
    aFlight({ date: `2024-03-0${day}`, aircraftId: hawk.id, mission: day < 4 ? 'Service' : '' }),
  );
  await openApp(page, await stack.createPilot({ logbook: { ...logbook, flights } }));
  await page.getByRole('searchbox').fill('service');
  await expect(flightRows(page)).toHaveText([/^03/, /^02/]);
  await button(page, 'Clear search').click();
  await expect(flightRows(page)).toHaveText([/^05/, /^04/, /^03/, /^02/]);
});

test('a swipe uncovers Repeat without opening the flight', async ({ page, stack }) => {
  await openApp(page, await stack.createPilot({ logbook }));
  await expect(page.getByText('2 flights · 3.8 h')).toHaveCount(2);
  const row = flightRow(page, '20 Mar 2024');
  await row.hover();
  const { y, height } = await row.boundingBox();
  await page.mouse.down();
  await page.mouse.move(20, y + height / 2, { steps: 5 });
  await page.mouse.up();

  await button(page, 'Repeat').click();
  await expect(page).toHaveURL(/flight\/new/);
  await expect(page.getByRole('textbox', { name: 'Day hours' })).toHaveValue('2.3');
});

test('the keyboard walks the rows and reaches Delete', async ({ page, stack }) => {
  await openApp(page, await stack.createPilot({ logbook }));
  await flightRow(page, '20 Mar 2024').press('ArrowDown');
  await expect(flightRow(page, '4 Mar 2024')).toBeFocused();
  await page.keyboard.press('Tab');
  await page.keyboard.press('Tab');
  await expect(button(page, 'Delete')).toBeFocused();
  await page.keyboard.press('Enter');
  await answer(page, 'Delete flight');

  await expect(flightRows(page)).toHaveCount(1);
  await expect(page.getByText('1 flight · 2.3 h')).toHaveCount(2);
  await page.keyboard.press('Tab');
  await expect(button(page, 'Undo')).toBeFocused();
});

test('after a flight is deleted by keyboard, Tab goes straight to Undo', async ({
  page,
  stack,
}) => {
  const career = generateCareer({ seed: 4, flights: 100, today: daysFromToday(0) });
  await openApp(page, await stack.createPilot({ logbook: career }));
  await flightRows(page).first().press('Enter');
  await button(page, 'Delete flight').press('Enter');
  await page.getByRole('dialog').getByRole('button', { name: 'Delete flight' }).press('Enter');
  await expect(page.getByRole('tab')).toHaveCount(4);
  await expect(button(page, 'Undo')).toBeVisible();
  await page.keyboard.press('Tab');
  await expect(button(page, 'Undo')).toBeFocused();
});
