import { aFlight, aLogbook, anAircraft, aRequirement, aTag } from '@rotorbook/dev/sample/builders';

import { expectAccessible } from './support/accessibility';
import { answer, button, daysFromToday, openApp } from './support/app';
import { expect, test } from './support/fixtures';
import {
  choice,
  choose,
  fillFlight,
  flightRows,
  hoursField,
  onServer,
  saveFlight,
  unfoldChoices,
} from './support/flights';

const hawk = anAircraft();
const trainer = anAircraft({ designation: '2B60M' });
const hoist = aTag();
const logbook = aLogbook({
  aircraft: [hawk, trainer],
  tags: [hoist],
  requirements: [aRequirement({ aircraftIds: [hawk.id] })],
  flights: [
    aFlight({ aircraftId: hawk.id, date: daysFromToday(-3), tagIds: [hoist.id], notes: 'Gusty' }),
    aFlight({
      aircraftId: trainer.id,
      date: daysFromToday(-9),
      tailNumber: '',
      dutyPosition: 'PI',
      tenths: { sim: 20 },
    }),
  ],
});

/** Counts in the page, so that a tap hidden in a step of the test would be counted too. */
async function countTaps(page) {
  await page.evaluate(() => {
    window.taps = 0;
    addEventListener('pointerdown', () => (window.taps += 1), { capture: true });
  });
  return () => page.evaluate(() => window.taps);
}

/** A tap that needs no scrolling first. */
async function tap(target) {
  await expect(target).toBeInViewport({ ratio: 1 });
  await target.click();
}

test('check 4: day 1.5 with NVG 0.5 is refused in an empty logbook, and is put right in place', async ({
  page,
  stack,
}) => {
  const pilot = await stack.createPilot();
  await openApp(page, pilot);
  await expect(page.getByText('No flights yet')).toBeVisible();
  await button(page, 'Add').click();
  await fillFlight(page, { hours: { Day: '1.5', NVG: '0.5' } });
  await button(page, 'Save flight').click();

  for (const message of [
    'NVG cannot exceed night hours',
    'Choose an aircraft',
    'Choose a duty position',
  ]) {
    await expect(page.getByText(message)).toBeInViewport();
  }
  await expect(hoursField(page, 'Night')).toHaveValue('');
  await expectAccessible(page);

  await button(page, 'Set night to 0.5').click();
  await button(page, 'New aircraft').click();
  await page.getByRole('radio', { name: 'UH-60M' }).click();
  await expectAccessible(page);
  await answer(page, 'Add aircraft');
  await choose(page, 'Duty', 'PI');
  await expect(page.getByRole('main').getByRole('alert')).toHaveCount(0);
  await expect(page.getByText(/^Renews UH-60M currency to/)).toBeVisible();
  await saveFlight(page);

  await expect(flightRows(page)).toHaveAccessibleName(/UH-60M, 2\.0 hours/);
  await onServer(stack, pilot).toMatchObject({
    flights: [
      { date: daysFromToday(0), dutyPosition: 'PI', tenths: { day: 15, night: 5, nvg: 5 } },
    ],
    requirements: [{ windowDays: 60 }],
  });
});

test('a routine flight takes three taps and one number, on a small phone too', async ({
  page,
  stack,
}) => {
  await page.setViewportSize({ width: 375, height: 667 });
  await openApp(page, await stack.createPilot({ logbook }));
  await expect(flightRows(page)).toHaveCount(2);
  const taps = await countTaps(page);

  await tap(button(page, 'Log flight'));
  await expect(hoursField(page, 'Weather')).toBeInViewport({ ratio: 1 });
  await tap(hoursField(page, 'Day'));
  await page.keyboard.type('2.1');
  await tap(button(page, 'Save flight'));

  await expect(flightRows(page, /UH-60M, 2\.1 hours, 1320624, Training, PC/)).toBeVisible();
  expect(await taps()).toBe(3);
});

test('repeating the last flight takes two taps, and warns the second time that day', async ({
  page,
  stack,
}) => {
  await openApp(page, await stack.createPilot({ logbook }));
  const taps = await countTaps(page);
  await tap(button(page, 'Repeat last'));
  await tap(button(page, 'Save flight'));
  await expect(page.getByText('3 flights · 5.0 h').first()).toBeVisible();
  expect(await taps()).toBe(2);

  await button(page, 'Repeat last').click();
  await expect(page.getByText('Looks already logged')).toBeVisible();
  await button(page, 'Save flight').click();
  await expect(page.getByRole('dialog', { name: 'Already logged?' })).toContainText(
    '1.5 h as PC in UH-60M',
  );
  await answer(page, 'Keep editing');
  await button(page, 'Save flight').click();
  await answer(page, 'Save anyway');
  await expect(page.getByText('4 flights · 6.5 h').first()).toBeVisible();
});

test('a double tap saves once and stays on the Logbook', async ({ page, stack }) => {
  await openApp(page, await stack.createPilot({ logbook }));
  await button(page, 'Repeat last').click();
  await button(page, 'Save flight').dblclick({ delay: 50 });
  await expect(flightRows(page)).toHaveCount(3);
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('hours are taken as the 2408-12 writes them, with a new tail, mission and tag', async ({
  page,
  stack,
}) => {
  const pilot = await stack.createPilot({ logbook });
  await openApp(page, pilot, 'flight/new');
  await choice(page, 'Date', 'Yesterday').click();

  await unfoldChoices(page);
  await button(page, 'Other tail number').click();
  await page.keyboard.type('08/20123\n');
  await expect(page.getByText('A tail number is up to 10 letters and digits')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('textbox', { name: 'Tail number' }).fill('08-20123');
  await answer(page, 'Done');
  await button(page, 'More missions').click();
  await page.getByRole('textbox', { name: 'Custom mission' }).fill('Medevac');
  await answer(page, 'Done');
  await button(page, 'New tag').click();
  await page.keyboard.type('Dust landing\n');
  await expect(page.getByRole('checkbox', { name: 'Dust landing' })).toBeChecked();

  await hoursField(page, 'Day').fill('0:30');
  await button(page, 'Enter as on the 2408-12').click();
  await expect(hoursField(page, 'D')).toHaveValue('0.5');
  await fillFlight(page, { hours: { NG: '1,8', W: '.3' } });
  await button(page, 'Increase W').click();
  await page.getByRole('radio', { name: 'At night' }).click();
  await expect(page.getByRole('group', { name: 'Total' })).toContainText('2.7 h');
  await expectAccessible(page);
  await hoursField(page, 'W').press('Enter');

  await expect(flightRows(page, /0820123, Medevac.*Dust landing/)).toBeVisible();
  await onServer(stack, pilot).toMatchObject({
    flights: [
      { date: daysFromToday(-1), tenths: { day: 5, night: 22, nvg: 18, weather: 4 } },
      {},
      {},
    ],
  });

  await page.reload();
  await flightRows(page, /Medevac/).click();
  await expect(hoursField(page, 'NG')).toHaveValue('1.8');
  await button(page, 'Enter by category').click();
  await expect(hoursField(page, 'Night')).toHaveValue('2.2');
  await hoursField(page, 'Hood').fill('2');
  await button(page, 'Enter as on the 2408-12').click();
  await expect(page.getByText(/^These hours do not split/)).toBeVisible();
  await expect(hoursField(page, 'Hood')).toHaveValue('2');
});

test('a simulator brings its own details and takes only sim hours', async ({ page, stack }) => {
  await openApp(page, await stack.createPilot({ logbook }), 'flight/new');
  await hoursField(page, 'Day').fill('1.4');
  await choose(page, 'Aircraft', '2B60M');
  await expect(choice(page, 'Duty', 'PI')).toBeChecked();
  await button(page, 'Save flight').click();
  await expect(page.getByText('2B60M is a simulator and takes only sim hours')).toBeInViewport();

  await button(page, 'Log 1.4 as sim').click();
  await expect(hoursField(page, 'Day')).toBeHidden();
  await saveFlight(page);
  await expect(flightRows(page, /2B60M, 1\.4 hours, Training, PI, Sim 1\.4/)).toBeVisible();

  await button(page, 'Log flight').click();
  await hoursField(page, 'Sim').fill('1.8');
  await choose(page, 'Aircraft', 'UH-60M');
  await button(page, 'Save flight').click();
  await expect(page.getByText('Choose how to log these hours')).toBeInViewport();
  await button(page, 'Log 1.8 as day').click();
  await saveFlight(page);
  await expect(flightRows(page, /UH-60M, 1\.8 hours.*Day 1\.8/)).toBeVisible();
});

test('a civil flight leads with route and landings, leg after leg', async ({ page, stack }) => {
  const cessna = anAircraft({ designation: 'C172' });
  const pilot = await stack.createPilot({
    logbook: { ...logbook, aircraft: [hawk, trainer, cessna] },
  });
  const field = (name) => page.getByRole('textbox', { name, exact: true });
  await openApp(page, pilot);
  await button(page, 'Log flight').click();
  await choice(page, 'Date', 'Yesterday').click();
  await fillFlight(page, { aircraft: 'C172', hours: { Day: '1.2' } });
  await expect(page.getByRole('group', { name: 'Mission' })).toBeHidden();
  await field('Route').fill('KCKV KPAH');
  await field('Day landings').fill('3');
  await page.getByRole('button', { name: /^More details/ }).click();
  await button(page, 'Increase Cross-country').click();
  await expectAccessible(page);
  await button(page, 'Save and add next leg').click();

  await expect(page.getByRole('heading', { name: 'Next leg' })).toBeVisible();
  await expect(field('Route')).toBeEmpty();
  await hoursField(page, 'Day').fill('1.2');
  await saveFlight(page);
  const leg = { date: daysFromToday(-1), aircraftId: cessna.id, mission: '', sortieId: null };
  const details = {
    route: 'KCKV KPAH',
    counts: { dayLandings: 3 },
    faaTenths: { crossCountry: 12 },
  };
  await onServer(stack, pilot).toMatchObject({ flights: [leg, { ...leg, ...details }, {}, {}] });
});
