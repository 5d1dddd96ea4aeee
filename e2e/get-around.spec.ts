import { aFlight, aLogbook, anAircraft, aTag } from '@rotorbook/dev/sample/builders';

import { expectAccessible } from './support/accessibility';
import { answer, appPath, button, openApp, openTab } from './support/app';
import { expect, test } from './support/fixtures';
import { choice, hoursField, unfoldChoices } from './support/flights';
import { flightRow } from './support/logbook';

const hawk = anAircraft();
const later = aFlight({ date: '2024-03-20', aircraftId: hawk.id, tenths: { day: 23 } });
const earlier = aFlight({ date: '2024-03-04', aircraftId: hawk.id });

const dayHours = (page) => hoursField(page, 'Day');
const selectedTab = (page) => page.getByRole('tab', { selected: true });

test.beforeEach(async ({ page, stack }) => {
  const logbook = aLogbook({ aircraft: [hawk], tags: [aTag()], flights: [later, earlier] });
  await openApp(page, await stack.createPilot({ logbook }));
});

test('a screen hides the tabs from the keyboard, and Escape gives the focus back', async ({
  page,
}) => {
  await flightRow(page, '20 Mar').press('Enter');
  await expect(dayHours(page)).toBeVisible();
  await expect(page.getByRole('tab')).toHaveCount(0);
  await page.keyboard.press('Tab');
  await expect(button(page, 'Close')).toBeFocused();

  await page.keyboard.press('Escape');
  await expect(flightRow(page, '20 Mar')).toBeFocused();
  await expect(page).toHaveTitle('Logbook · Rotorbook');
});

test('Escape closes only the question that it raised', async ({ page }) => {
  await flightRow(page, '20 Mar').click();
  await dayHours(page).press('ArrowUp');
  await page.keyboard.press('Escape');
  await expect(button(page, 'Keep editing')).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(dayHours(page)).toHaveValue('2.4');
});

test('Back, Forward and a reload keep the place', async ({ page }) => {
  await openTab(page, 'Profile');
  await expect(page).toHaveURL(/profile$/);
  await page.goBack();
  await flightRow(page, '20 Mar').click();
  await expect(page).toHaveURL(appPath(`flight/${later.id}`));
  await page.goBack();
  await expect(selectedTab(page)).toHaveAccessibleName('Logbook');
  await page.goForward();
  await expect(dayHours(page)).toHaveValue('2.3');

  await page.reload();
  await expect(dayHours(page)).toHaveValue('2.3');
  await button(page, 'Close').click();
  await expect(selectedTab(page)).toHaveAccessibleName('Logbook');
});

test('the browser’s Back asks before it drops what was typed', async ({ page }) => {
  await flightRow(page, '20 Mar').click();
  await dayHours(page).fill('3.1');
  await page.goBack();
  await answer(page, 'Keep editing');
  await expect(dayHours(page)).toHaveValue('3.1');
  await expect(page).toHaveURL(appPath(`flight/${later.id}`));

  await page.goBack();
  await answer(page, 'Discard');
  await expect(selectedTab(page)).toHaveAccessibleName('Logbook');
  await expect(page).not.toHaveURL(/flight/);
});

test('the browser’s Back closes a sheet first, even on the first page of a visit', async ({
  page,
}) => {
  await button(page, 'Filters').click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.goBack();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(flightRow(page, '20 Mar')).toBeVisible();

  await page.evaluate(() => history.back());
  await expect(page).toHaveURL(/blank$/);
});

test('Back and Forward ask before they drop what was typed in a sheet', async ({ page }) => {
  await openTab(page, 'Profile');
  await page.getByRole('button', { name: /^Aircraft & Tags/ }).click();
  await button(page, 'Last done').click();
  await expect(page).toHaveURL(/last-done$/);
  await page.goBack();
  await button(page, 'New tag').click();
  await page.getByRole('dialog').getByRole('textbox').fill('Dust');

  await page.goForward();
  await answer(page, 'Keep editing');
  await page.goBack();
  await answer(page, 'Discard');
  await expect(button(page, 'New tag')).toBeVisible();
  await expect(page).toHaveURL(/aircraft-and-tags$/);
  await page.goBack();
  await expect(selectedTab(page)).toHaveAccessibleName('Profile');
});

test('a phone browser’s keyboard hides neither the field nor Save', async ({ page }) => {
  const visibleHeight = 480;
  const notes = page.getByRole('textbox', { name: 'Notes' });
  await flightRow(page, '20 Mar').click();
  await notes.focus();
  // Chromium on a desktop has no such keyboard, so this sends what a phone's would.
  await page.evaluate((value) => {
    Object.defineProperty(visualViewport, 'height', { value });
    visualViewport.dispatchEvent(new Event('resize'));
  }, visibleHeight);

  for (const control of [notes, button(page, 'Save flight')]) {
    const bottom = () => control.evaluate((element) => element.getBoundingClientRect().bottom);
    await expect.poll(bottom).toBeLessThan(visibleHeight);
  }
});

test('a sheet keeps the keyboard to itself, and asks before it drops typing', async ({ page }) => {
  const tail = page.getByRole('textbox', { name: 'Tail number' });
  await flightRow(page, '20 Mar').click();
  await unfoldChoices(page);
  await button(page, 'Other tail number').press('Enter');
  await expect(tail).toBeFocused();
  await expect(button(page, 'Save flight')).toHaveCount(0);
  await page.keyboard.type('20123');
  await page.keyboard.press('Home');
  await page.keyboard.type('08-');

  await page.keyboard.press('Escape');
  await button(page, 'Keep editing').press('Enter');
  await expect(tail).toBeFocused();
  await page.keyboard.press('Enter');
  await expect(choice(page, 'Tail', '0820123')).toBeChecked();
  await expect(button(page, 'Other tail number')).toBeFocused();
});

test('a damaged link leads back to the Logbook', async ({ page }) => {
  for (const path of ['nowhere', 'flights?filter=%7B']) {
    await page.goto(appPath(path));
    await button(page, 'Open the Logbook').click();
    await expect(flightRow(page, '20 Mar')).toBeVisible();
  }
});

test.describe('on a tablet in the dark', () => {
  test.use({ viewport: { width: 820, height: 1100 }, colorScheme: 'dark' });

  test('a flight opens beside the list, and another takes its place', async ({ page }) => {
    await flightRow(page, '20 Mar').click();
    await expect(dayHours(page)).toHaveValue('2.3');
    await expectAccessible(page);
    await flightRow(page, '4 Mar').click();
    await expect(dayHours(page)).toHaveValue('1.5');

    await button(page, 'Close').click();
    await expect(button(page, 'Log flight')).toBeVisible();
    await expectAccessible(page);
  });

  test('a routine flight is typed, put right and saved with no Tab', async ({ page }) => {
    await expect(flightRow(page, '20 Mar')).toBeVisible();
    await button(page, 'Log flight').press('Enter');
    await expect(dayHours(page)).toBeFocused();
    await page.keyboard.type('1.75\n');
    await expect(page.getByText('Hours go in tenths: try 1.8')).toBeVisible();
    await page.keyboard.press('Backspace');
    await page.keyboard.press('Enter');
    await expect(flightRow(page, '1.7 hours')).toBeVisible();
    await expect(button(page, 'Log flight')).toBeFocused();
  });

  test('what was typed outlasts another row, another tab and a narrower window', async ({
    page,
  }) => {
    await flightRow(page, '20 Mar').click();
    await dayHours(page).fill('3.1');
    await flightRow(page, '4 Mar').click();
    await answer(page, 'Keep editing');

    await page.setViewportSize({ width: 400, height: 1100 });
    await expect(page.getByRole('tab')).toHaveCount(0);
    await page.setViewportSize({ width: 1280, height: 800 });
    await expect(dayHours(page)).toHaveValue('3.1');

    await flightRow(page, '4 Mar').click();
    await answer(page, 'Discard');
    await expect(dayHours(page)).toHaveValue('1.5');
    await dayHours(page).fill('1.6');
    await openTab(page, 'Profile');
    await answer(page, 'Discard');
    await expect(selectedTab(page)).toHaveAccessibleName('Profile');
    await expect(dayHours(page)).toHaveCount(0);
  });
});

test('Back keeps the Logbook as it was when the screens loaded after the flights', async ({
  page,
}) => {
  await flightRow(page, '20 Mar').waitFor();
  const synced = page.waitForResponse(/\/sync/);
  await page.route('**/Routes-*.js', (route) => synced.then(() => route.continue()));
  await page.reload();
  const row = await flightRow(page, '20 Mar').elementHandle();
  await row.click();
  await expect(page).toHaveURL(/flight/);
  await page.goBack();
  await expect(flightRow(page, '20 Mar')).toBeVisible();
  expect(await row.evaluate((element) => element.isConnected)).toBe(true);
});
