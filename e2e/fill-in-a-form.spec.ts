import { aFlight, aLogbook, anAircraft } from '@rotorbook/dev/sample/builders';

import { expectAccessible } from './support/accessibility';
import { button, daysFromToday, openApp } from './support/app';
import { expect, test } from './support/fixtures';
import { flightRows, hoursField } from './support/flights';
import { flightRow } from './support/logbook';

const flightDate = (page) => page.getByRole('textbox', { name: 'Flight date' });

async function typeDate(page, text) {
  await flightDate(page).click();
  await page.keyboard.type(text);
}

test.beforeEach(async ({ page, stack }) => {
  const hawk = anAircraft();
  const flights = [aFlight({ aircraftId: hawk.id, date: daysFromToday(0) })];
  await openApp(
    page,
    await stack.createPilot({ logbook: aLogbook({ aircraft: [hawk], flights }) }),
  );
  await button(page, 'Log flight').click();
  await hoursField(page, 'Day').fill('2.2');
});

test('a date typed with a short year is saved in that year', async ({ page }) => {
  await typeDate(page, '01/05/24');
  await button(page, 'Save flight').click();
  await expect(flightRow(page, '5 Jan 2024')).toBeVisible();
});

test('half a date gets a message, and no other date is saved for it', async ({ page }) => {
  await typeDate(page, '02/31');
  await button(page, 'Save flight').click();
  await expect(page.getByRole('alert')).toContainText('Enter a whole date');
  await flightDate(page).fill('02/31/24');
  await hoursField(page, 'Day').press('Enter');
  await expect(page.getByRole('alert')).toContainText('February 2024 has 29 days');
  await expectAccessible(page);

  await page.getByRole('radio', { name: /^Today/ }).click();
  await button(page, 'Save flight').click();
  await expect(flightRows(page)).toHaveCount(2);
  await expect(flightRow(page, '2024')).toHaveCount(0);
});

test('every failed save scrolls to an error that is out of sight', async ({ page }) => {
  await page.setViewportSize({ width: 375, height: 420 });
  await hoursField(page, 'Day').fill('1.75');
  for (let save = 0; save < 2; save += 1) {
    await page.getByRole('textbox', { name: 'Notes' }).evaluate((notes) => notes.scrollIntoView());
    await expect(hoursField(page, 'Day')).not.toBeInViewport();
    await button(page, 'Save flight').click();
    await expect(page.getByText('Hours go in tenths').first()).toBeInViewport();
    await expect(hoursField(page, 'Day')).toBeInViewport({ ratio: 1 });
    // This waits for the scrolling to end.
    await hoursField(page, 'Day').hover();
  }
});

test('a toast lies between the form and its dock, and covers neither', async ({ page }) => {
  await button(page, 'Save flight').click();
  await flightRow(page, '1.5 hours').click();
  await button(page, 'Delete flight').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Delete/ })
    .click();
  await button(page, 'Repeat last').click();

  const notes = page.getByRole('textbox', { name: 'Notes' });
  await notes.hover();
  const toast = await page.getByRole('status').filter({ hasText: 'Undo' }).boundingBox();
  const warning = await page.getByText('Looks already logged').boundingBox();
  expect(toast.y + toast.height).toBeLessThan(warning.y);
  await notes.evaluate((box) => box.scrollIntoView({ block: 'end' }));
  const field = await notes.boundingBox();
  expect(field.y + field.height).toBeLessThan(toast.y);
});
