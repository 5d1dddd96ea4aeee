import { aFlight, aLogbook, anAircraft } from '@rotorbook/dev/sample/builders';

import { answer, button, daysFromToday, openApp } from './support/app';
import { expect, test } from './support/fixtures';
import { choice, flightRows } from './support/flights';

test.use({ hasTouch: true, contextOptions: { reducedMotion: 'reduce' } });

async function spotOf(control) {
  const { x, y, width, height } = await control.boundingBox();
  return [x + width * 0.75, y + height / 2];
}

// With the page's clock stopped, every tap follows the last at once, however slow the machine.
test.beforeEach(async ({ page, stack }) => {
  const hawk = anAircraft();
  const flights = [aFlight({ aircraftId: hawk.id, date: daysFromToday(0) })];
  const logbook = aLogbook({ aircraft: [hawk], flights });
  await page.clock.install();
  await openApp(page, await stack.createPilot({ logbook }));
  await button(page, 'Repeat last').click();
  await expect(page.getByText('Looks already logged')).toBeVisible();
  await page.clock.pauseAt(Date.now() + 60_000);
});

test('a double tap does not answer the question that it raised', async ({ page }) => {
  const save = await spotOf(button(page, 'Save flight'));
  await page.touchscreen.tap(...save);
  const [, saveAnywayY] = await spotOf(button(page, 'Save anyway'));
  expect(Math.abs(saveAnywayY - save[1])).toBeLessThan(25);
  await page.touchscreen.tap(save[0] + 6, save[1] - 6);
  await page.clock.resume();

  await answer(page, 'Keep editing');
  await button(page, 'Close').click();
  await expect(flightRows(page)).toHaveCount(1);
});

test('a tap somewhere else counts at once after a sheet opens or closes', async ({ page }) => {
  for (const control of [
    button(page, 'More missions'),
    page.getByRole('radio', { name: 'Combat' }),
    button(page, 'Increase Day'),
  ]) {
    await page.touchscreen.tap(...(await spotOf(control)));
  }
  await expect(choice(page, 'Mission', 'Combat')).toBeChecked();
  await expect(page.getByRole('group', { name: 'Total' })).toContainText('1.6 h');
});
