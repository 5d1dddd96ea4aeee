import { aFlight, aLogbook, anAircraft, aTag } from '@rotorbook/dev/sample/builders';

import { expectAccessible } from './support/accessibility';
import { answer, button, openApp, openTab } from './support/app';
import { expect, test } from './support/fixtures';
import { flightRows } from './support/flights';
import { flightRow } from './support/logbook';

const [hawk, chinook] = [anAircraft(), anAircraft({ designation: 'CH-47F' })];
const hoist = aTag({ name: 'Hoist' });
const logbook = aLogbook({
  aircraft: [hawk, chinook],
  tags: [hoist],
  flights: [
    aFlight({
      date: '2024-03-04',
      aircraftId: hawk.id,
      tagIds: [hoist.id],
      tenths: { day: 5, night: 18, nvg: 15 },
    }),
    aFlight({ date: '2024-02-10', aircraftId: hawk.id, tagIds: [hoist.id], dutyPosition: 'PI' }),
    aFlight({
      date: '2024-03-20',
      aircraftId: chinook.id,
      tailNumber: '0820123',
      mission: 'Service',
      notes: 'Took the general to Grafenwöhr',
    }),
  ],
});

test.beforeEach(async ({ page, stack }) => {
  await openApp(page, await stack.createPilot({ logbook }));
  await expect(page.getByText('3 flights · 5.3 h')).toBeVisible();
});

test('check 6: searching "hoist" finds both flights, and the later one is last done', async ({
  page,
}) => {
  await page.getByRole('searchbox').fill('hoist');
  await expect(page.getByText('2 flights · 3.8 h')).toBeVisible();
  await expect(flightRows(page)).toHaveCount(2);
  await expect(flightRow(page, '4 Mar 2024')).toBeVisible();
  await expect(flightRow(page, '10 Feb 2024')).toBeVisible();

  await openTab(page, 'Profile');
  await page.getByRole('button', { name: 'Last done' }).click();
  const tag = page.getByRole('button', { name: 'Hoist' });
  await expect(tag).toContainText('4 Mar 2024');

  await tag.click();
  await expect(page.getByRole('heading', { name: 'Hoist' })).toBeVisible();
  await expect(flightRows(page)).toHaveCount(2);
  await expectAccessible(page);
});

test('search narrows word by word, and offers a way out of no matches', async ({ page }) => {
  const search = page.getByRole('searchbox');
  await search.pressSequentially('08-20 GRAFENWOHR');
  await expect(flightRows(page)).toHaveText([/…general to Grafenwöhr/]);

  await search.pressSequentially(' hoist');
  await expect(page.getByRole('heading', { name: 'No matches' })).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Clear search and filters').click();
  await expect(search).toBeEmpty();
  await expect(flightRow(page, '20 Mar 2024')).toBeVisible();
});

test('all six filters combine, outlast a reload and come off one by one', async ({ page }) => {
  await button(page, 'Filters').click();
  await page.getByLabel('From', { exact: true }).pressSequentially('02012024');
  await page.getByLabel('To', { exact: true }).fill('2024-03-10');
  for (const name of ['UH-60M', 'NVG', 'PC', 'Training', 'Hoist']) {
    await page.getByRole('checkbox', { name, exact: true }).check();
  }
  await expectAccessible(page);
  await answer(page, 'Show 1 flight');

  await expect(page).toHaveURL(/tagIds/);
  await page.reload();
  await expect(page.getByText('1 flight · 2.3 h · NVG 1.5')).toBeVisible();
  await expect(button(page, 'Remove 1 Feb 2024 – 10 Mar 2024')).toBeVisible();

  await button(page, 'Remove NVG').click();
  await button(page, 'Remove PC').click();
  await expect(flightRows(page)).toHaveCount(2);

  await button(page, 'Clear all').click();
  await expect(flightRow(page, '20 Mar 2024')).toBeVisible();
  await expect(page).not.toHaveURL(/filter/);
});
