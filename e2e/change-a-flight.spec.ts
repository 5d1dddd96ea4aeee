import { aFlight, aLogbook, anAircraft, aTag } from '@rotorbook/dev/sample/builders';

import { expectAccessible } from './support/accessibility';
import { answer, appPath, button, daysFromToday, openApp } from './support/app';
import { expect, test } from './support/fixtures';
import {
  choice,
  flightRows,
  hoursField,
  onServer,
  saveFlight,
  unfoldChoices,
} from './support/flights';

const hawk = anAircraft();
const retired = anAircraft({ designation: 'UH-60L', archived: true });
const bucket = aTag({ name: 'Water bucket', archived: true });
const recent = aFlight({ aircraftId: hawk.id, date: daysFromToday(-2), tenths: { day: 23 } });
const imported = aFlight({
  aircraftId: retired.id,
  date: daysFromToday(-400),
  tagIds: [bucket.id],
  source: 'import',
  sortieId: crypto.randomUUID(),
});
const logbook = aLogbook({
  aircraft: [hawk, retired],
  tags: [bucket],
  flights: [recent, imported],
});

test('check 12: a deleted flight leaves the list and the totals, until Undo', async ({
  page,
  stack,
}) => {
  const pilot = await stack.createPilot({ logbook });
  await openApp(page, pilot);
  await expect(page.getByText('2 flights · 3.8 h')).toBeVisible();

  await flightRows(page, /UH-60M,/).click();
  await button(page, 'Delete flight').click();
  await expectAccessible(page);
  await answer(page, 'Cancel');
  await button(page, 'Delete flight').click();
  await answer(page, 'Delete flight');

  await expect(flightRows(page)).toHaveAccessibleName(/UH-60L/);
  await expect(page.getByText('2 flights · 3.8 h')).toBeHidden();
  await expect(page.getByText('1 flight · 1.5 h').first()).toBeVisible();
  await onServer(stack, pilot).toMatchObject({ flights: [{ id: imported.id }] });

  await button(page, 'Undo').click();
  await expect(page.getByText('2 flights · 3.8 h')).toBeVisible();
  await onServer(stack, pilot).toMatchObject({ flights: [{ id: recent.id }, {}] });
});

test('an edit changes only what was changed, archived aircraft and tags included', async ({
  page,
  stack,
}) => {
  const pilot = await stack.createPilot({ logbook });
  await openApp(page, pilot, `flight/${imported.id}`);
  await unfoldChoices(page);
  await expect(choice(page, 'Aircraft', 'UH-60L')).toBeChecked();
  await expect(page.getByRole('checkbox', { name: 'Water bucket' })).toBeChecked();
  await expectAccessible(page);
  await hoursField(page, 'Day').fill('1.6');
  await saveFlight(page);

  const { updatedAt, ...unchanged } = imported;
  await onServer(stack, pilot).toMatchObject({
    flights: [{}, { ...unchanged, tenths: { day: 16 } }],
  });

  await button(page, 'Log flight').click();
  await unfoldChoices(page);
  await expect(choice(page, 'Aircraft', /./)).toHaveText(['UH-60M']);
  await expect(page.getByRole('checkbox')).toHaveCount(0);

  await page.goto(appPath(`flight/${crypto.randomUUID()}`));
  await expect(page.getByText('Flight not found')).toBeVisible();
});

test('leaving with changes asks first, by every way out', async ({ page, stack }) => {
  await page.setViewportSize({ width: 1280, height: 1000 });
  await openApp(page, await stack.createPilot({ logbook }));
  await flightRows(page, /UH-60M,/).click();
  await button(page, 'Enter as on the 2408-12').click();
  await page.keyboard.press('Escape');
  await expect(button(page, 'Save flight')).toBeHidden();

  await flightRows(page, /UH-60M,/).click();
  await button(page, 'Enter as on the 2408-12').click();
  await hoursField(page, 'D').fill('3');
  const waysOut = [
    () => button(page, 'Close').click(),
    () => hoursField(page, 'D').press('Escape'),
    () => page.evaluate(() => history.back()),
    () => flightRows(page, /UH-60L,/).click(),
    () => button(page, 'Repeat flight').click(),
  ];
  for (const leave of waysOut) {
    await leave();
    await answer(page, 'Keep editing');
    await expect(hoursField(page, 'D')).toHaveValue('3');
    await expect(page).toHaveURL(new RegExp(recent.id));
  }

  const asked = page.waitForEvent('dialog').then(async (dialog) => {
    await dialog.dismiss();
    return dialog.type();
  });
  await page.evaluate(() => location.reload());
  expect(await asked).toBe('beforeunload');

  await flightRows(page, /UH-60L,/).click();
  await answer(page, 'Discard');
  await expect(hoursField(page, 'Day')).toHaveValue('1.5');
  await expect(flightRows(page, /UH-60M,/)).toHaveAccessibleName(/2\.3 hours/);
});
