import { aFlight, aLogbook, anAircraft } from '@rotorbook/dev/sample/builders';

import { answer, button, daysFromToday, openApp } from './support/app';
import { expect, test } from './support/fixtures';
import { flightRows, hoursField } from './support/flights';

test.use({ hasTouch: true, contextOptions: { reducedMotion: 'reduce' } });

async function spotOf(control) {
  const { x, y, width, height } = await control.boundingBox();
  return { x: x + width * 0.75, y: y + height / 2 };
}

/** Gives a way to tap whose touches are stamped 100 ms apart, however slow the machine is. */
async function quickFinger(page) {
  const browser = await page.context().newCDPSession(page);
  let timestamp = Date.now() / 1000;
  const touch = (type, touchPoints) =>
    browser.send('Input.dispatchTouchEvent', { type, touchPoints, timestamp: (timestamp += 0.05) });
  return async (spot) => {
    await touch('touchStart', [spot]);
    await touch('touchEnd', []);
  };
}

test.beforeEach(async ({ page, stack }) => {
  const hawk = anAircraft();
  const flights = [aFlight({ aircraftId: hawk.id, date: daysFromToday(0) })];
  const logbook = aLogbook({ aircraft: [hawk], flights });
  await openApp(page, await stack.createPilot({ logbook }));
  await button(page, 'Repeat last').click();
  await expect(page.getByText('Looks already logged')).toBeVisible();
});

test('a double tap does not answer the question that it raised', async ({ page }) => {
  const tap = await quickFinger(page);
  const save = await spotOf(button(page, 'Save flight'));
  await tap(save);
  const saveAnyway = await spotOf(button(page, 'Save anyway'));
  expect(Math.abs(saveAnyway.y - save.y)).toBeLessThan(25);
  await tap({ x: save.x + 6, y: save.y - 6 });

  await answer(page, 'Keep editing');
  await button(page, 'Close').click();
  await expect(flightRows(page)).toHaveCount(1);
});

test('a tap somewhere else counts at once, and a stepper takes every tap', async ({ page }) => {
  const tap = await quickFinger(page);
  await button(page, 'Increase Day').scrollIntoViewIfNeeded();
  for (const name of ['Save flight', 'Keep editing', 'Increase Day', 'Increase Day']) {
    await tap(await spotOf(button(page, name)));
  }
  await expect(hoursField(page, 'Day')).toHaveValue('1.7');
});

test('a double click opens a sheet and leaves it open', async ({ page }) => {
  await button(page, 'Close').click();
  await page.setViewportSize({ width: 700, height: 900 });
  await button(page, 'Filters').dblclick();
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.mouse.click(5, 5);
  await expect(page.getByRole('dialog')).toHaveCount(0);
});
