import { readFile } from 'node:fs/promises';

import { pdfPages } from '@rotorbook/dev/pdfText';
import { aFlight, aLogbook, anAircraft } from '@rotorbook/dev/sample/builders';
import { anEntry, mixedCareer } from '@rotorbook/dev/sample/mixedCareer';

import { expectAccessible } from './support/accessibility';
import { answer, button, openApp, openTab } from './support/app';
import { expect, test } from './support/fixtures';

const radio = (within, name) => within.getByRole('radio', { name, exact: true });
const hero = (page) => page.getByRole('group', { name: 'Civil flight time' });
const hours = (page, label) => page.getByRole('textbox', { name: `${label} hours`, exact: true });

test('a pilot reads civil totals offline, copies one and opens its flights', async ({
  page,
  stack,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openApp(page, await stack.createPilot({ logbook: mixedCareer }), 'reports');
  await radio(page, 'Civil totals').click();
  await page.route('**/sync*', (route) => route.abort());
  await expect(hero(page)).toContainText('1,022.9');
  await button(page, 'Turbine: 1,019.2').click();
  await expectAccessible(page);
  await answer(page, 'Copy');
  await expect(page.getByText('Copied 1019.2')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe('1019.2');

  await radio(page, 'ATP').click();
  await expect(button(page, 'Total: 1,022.9, of 1,200, 177.1 to go')).toBeVisible();
  await expectAccessible(page);

  await page.setViewportSize({ width: 1280, height: 800 });
  await radio(page, 'Form 8710').click();
  await expectAccessible(page);
  await button(page, 'Night PIC, Rotorcraft: 7.3, incomplete').click();
  await answer(page, 'Show flights');
  await expect(page.getByText('3 flights · 8.3 h · Night PIC 7.3')).toBeVisible();
});

test('the duty table and sortie addition reach another device and the PDF', async ({
  page,
  stack,
  newDevice,
}) => {
  const pilot = await stack.createPilot({ logbook: mixedCareer });
  await openApp(page, pilot, 'reports?view=civil');
  await page.getByRole('button', { name: 'Duty table' }).click();
  await radio(page.getByRole('dialog').getByLabel('CP', { exact: true }), 'SIC').click();
  await expectAccessible(page);
  await answer(page, 'Done');
  await page.getByRole('button', { name: /^Sortie addition/ }).click();
  await radio(page, '0.2 h a military sortie').click();
  await expect(button(page, 'With sortie addition: 1,124.3')).toBeVisible();

  await button(page, 'Generate report').click();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    answer(page, 'Generate PDF'),
  ]);
  const [printed] = await pdfPages(await readFile(await download.path()));
  expect(printed).toContain('1,022.9 613.0 408.4 1,019.2 1,013.5');
  expect(printed.join(' ')).toMatch(/SIC: PI, CP\..*0\.2 h for each military sortie/);

  const tablet = await newDevice();
  await openApp(tablet, pilot, 'reports?view=civil');
  await expect(button(tablet, 'SIC: 408.4')).toBeVisible();
});

test('an aircraft of unknown class is asked about', async ({ page, stack }) => {
  const hip = anAircraft({ designation: 'Mi-17', civil: false });
  const logbook = aLogbook({ aircraft: [hip], flights: [aFlight({ aircraftId: hip.id })] });
  await openApp(page, await stack.createPilot({ logbook }), 'reports?view=civil');
  await expect(button(page, 'Total flight time: 1.5')).toBeVisible();
  await expect(button(page, 'Helicopter: 0.0')).toBeVisible();
  for (const choice of ['Helicopter', 'Turbine', 'Two']) await button(page, choice).click();
  await expect(button(page, 'Multi-engine helicopter: 1.5')).toBeVisible();
  await expect(button(page, 'Turbine: 1.5')).toBeVisible();
});

test('a pilot sets cross-country on the flights of a search, and undoes it', async ({
  page,
  stack,
}) => {
  await openApp(page, await stack.createPilot({ logbook: mixedCareer }), 'reports?view=civil');
  await page.getByRole('button', { name: 'Fill the gaps' }).click();
  await page.getByRole('searchbox').fill('UH-60M');
  await button(page, 'Select all').click();
  await page.getByRole('checkbox', { name: '20 Jan 2026' }).click();
  await expect(page.getByText('2 selected')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Edit').click();
  await expectAccessible(page);
  await answer(page, 'Change 2 flights');
  await expect(page.getByText('2 flights changed')).toBeVisible();

  await openTab(page, 'Reports');
  await expect(button(page, 'Cross-country: 234.1')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(button(page, 'Cross-country: 230.6')).toBeVisible();
});

test('a DA 759 goes in by condition, and a restored aircraft opens its entry', async ({
  page,
  stack,
}) => {
  const [mike, lima] = [anAircraft(), anAircraft({ designation: 'UH-60L', archived: true })];
  const broughtForward = [anEntry(lima, { tenths: { day: 7000 } })];
  const pilot = await stack.createPilot({ logbook: { aircraft: [mike, lima], broughtForward } });
  await openApp(page, pilot, 'reports');
  await page.getByRole('button', { name: 'Bring hours forward' }).click();
  await radio(page, 'UH-60M').click();
  await page.getByLabel('As of').fill('2025-04-30');
  await radio(page, 'By condition').click();
  const typed = { Total: '1,000', 'N · Unaided night': '50', 'NG · NVG': '250', 'H · Hood': '40' };
  for (const [label, text] of Object.entries(typed)) await hours(page, label).fill(text);
  await expect(hours(page, 'D · Day')).toHaveAttribute('placeholder', '660.0');
  await page.getByRole('button', { name: 'Civil figures' }).click();
  await hours(page, 'Cross-country').fill('310');
  await expectAccessible(page);
  await button(page, 'Save totals').click();
  await expect(page.getByRole('group', { name: 'By category' })).toContainText(
    /Day1,400\.0Night300\.0/,
  );

  await radio(page, 'Civil totals').click();
  await expect(button(page, 'Cross-country: 310.0, incomplete')).toBeVisible();
  await page.getByRole('button', { name: 'Bring hours forward' }).click();
  await button(page, 'New aircraft').click();
  await page.getByRole('textbox', { name: 'Model' }).fill('UH-60L');
  await answer(page, 'Restore UH-60L');
  await expect(hours(page, 'Total')).toHaveValue('700.0');
});
