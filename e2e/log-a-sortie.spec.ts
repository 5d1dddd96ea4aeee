import {
  aFlight,
  aLogbook,
  anAircraft,
  aRequirement,
  aSortie,
  aTag,
} from '@rotorbook/dev/sample/builders';
import { flightsAsCsv, formatDay } from '@rotorbook/domain';

import { expectAccessible } from './support/accessibility';
import { answer, button, daysFromToday, openApp } from './support/app';
import { expect, test } from './support/fixtures';
import {
  choose,
  fillFlight,
  flightRows,
  hoursField,
  onServer,
  saveFlight,
} from './support/flights';

const apache = anAircraft({ designation: 'AH-64E' });
const dust = aTag({ name: 'Dust landing' });
const lastWeek = {
  aircraftId: apache.id,
  date: daysFromToday(-7),
  dutyPosition: 'PI',
  crewSeat: 'front',
};
const logbook = aLogbook({
  aircraft: [apache],
  tags: [dust],
  requirements: [
    aRequirement({
      name: 'NVG currency',
      aircraftIds: [apache.id],
      category: 'nvg',
      minTenths: 10,
    }),
  ],
  flights: [aFlight(lastWeek)],
});

const showPart = (page, number) => page.getByRole('radio', { name: `Part ${number},` }).click();

test('a three-part sortie is typed, reopened on a second device and exported unchanged', async ({
  page,
  stack,
  newDevice,
}) => {
  const pilot = await stack.createPilot({ logbook });
  await openApp(page, pilot);
  await button(page, 'Log flight').click();
  await button(page, 'Enter as on the 2408-12').click();
  await fillFlight(page, { hours: { D: '0.8', H: '0.5' } });
  await page.getByRole('radio', { name: 'At night' }).click();

  await button(page, 'Add duty or seat change').click();
  await choose(page, 'Seat', 'Back');
  await fillFlight(page, { hours: { NG: '0.9' }, tags: ['Dust landing'] });
  await button(page, 'Count and mode').click();
  await page.getByRole('textbox', { name: 'Dust landing, times in NG' }).fill('4');

  await button(page, 'Add duty or seat change').click();
  await fillFlight(page, { duty: 'PC', hours: { NG: '0.8' }, notes: 'Table 6' });
  await button(page, 'Save flight').click();
  await expect(page.getByText('Choose a duty position')).toBeInViewport();
  await expect(page.getByRole('heading', { name: 'Part 2 of 3' })).toBeVisible();
  await expectAccessible(page);
  await choose(page, 'Duty', 'PI');
  await expect(page.getByText(/^Renews NVG currency/)).toBeVisible();
  await saveFlight(page);

  await expect(page.getByText('2 flights · 4.5 h').first()).toBeVisible();
  await onServer(stack, pilot).toMatchObject({ flights: { length: 4 } });

  const second = await newDevice();
  await openApp(second, pilot);
  const card = flightRows(second, /3\.0 hours/);
  await expect(card).toHaveAccessibleName(/PI · Front.*PI · Back.*PC · Back.*Dust landing × 4, NG/);
  await card.click();
  await expect(hoursField(second, 'D')).toHaveValue('0.8');
  await expect(hoursField(second, 'H')).toHaveValue('0.5');
  await expect(second.getByRole('radio', { name: 'At night' })).toBeChecked();
  await showPart(second, 2);
  await expect(hoursField(second, 'NG')).toHaveValue('0.9');
  await showPart(second, 3);
  await expect(hoursField(second, 'NG')).toHaveValue('0.8');
  await expect(second.getByRole('textbox', { name: 'Notes' })).toHaveValue('Table 6');
  await saveFlight(second);

  const file = new File([flightsAsCsv(await pilot.api.reports.flightRecords())], 'flights.csv');
  const { api } = await stack.createPilot();
  const flights = (await api.imports.parse({ files: [file] })).rows.map((row) => row.flight);
  await api.imports.confirm({ batchId: crypto.randomUUID(), filename: file.name, flights });
  const [last, middle, first] = (await api.reports.flightRecords()).flights;
  const sortieId = first.sortieId ?? 'none';
  const hood = { symbol: 'H', tenths: 5, atNight: true };
  expect([first, middle, last]).toMatchObject([
    { sortieId, crewSeat: 'front', slices: [{ symbol: 'D', tenths: 8 }, hood], notes: 'Table 6' },
    { sortieId, slices: [{ symbol: 'NG', tenths: 9 }], tagCounts: [{ mode: 'NG', count: 4 }] },
    { sortieId, dutyPosition: 'PC', slices: [{ symbol: 'NG', tenths: 8 }] },
  ]);
});

test('a sortie repeats, loses a part, is deleted and comes back as one', async ({
  page,
  stack,
}) => {
  const parts = aSortie(lastWeek, [{}, { crewSeat: 'back', tenths: { day: 7 } }]);
  const pilot = await stack.createPilot({ logbook: aLogbook({ ...logbook, flights: parts }) });
  await openApp(page, pilot);
  await button(page, 'Repeat last').click();
  await saveFlight(page);
  await expect(flightRows(page, /2\.2 hours/)).toHaveCount(2);

  await flightRows(page, new RegExp(`^${formatDay(daysFromToday(0))}`)).click();
  await button(page, 'Remove part').click();
  await answer(page, 'Remove part');
  await saveFlight(page);
  await expect(flightRows(page).first()).toHaveAccessibleName(/0\.7 hours.*Back seat/);

  await flightRows(page, /2\.2 hours/).click();
  await button(page, 'Delete flight').click();
  await answer(page, 'Delete flight');
  await onServer(stack, pilot).toMatchObject({ flights: { length: 1 } });
  await button(page, 'Undo').click();
  await expect(flightRows(page, /2\.2 hours/)).toHaveCount(1);
});

test('the same hours in the other seat are a second flight, and look it', async ({
  page,
  stack,
}) => {
  const flights = [aFlight({ ...lastWeek, date: daysFromToday(0) })];
  await openApp(page, await stack.createPilot({ logbook: { ...logbook, flights } }));
  await button(page, 'Repeat last').click();
  await choose(page, 'Seat', 'Back');
  await saveFlight(page);
  await expect(flightRows(page)).toHaveText([/Back seat/, /Front seat/]);

  await flightRows(page, /Front seat/).click();
  await fillFlight(page, { hours: {}, notes: 'Gusty' });
  await saveFlight(page);
  await expect(flightRows(page)).toHaveText([/Back seat/, /Front seat/]);
});
