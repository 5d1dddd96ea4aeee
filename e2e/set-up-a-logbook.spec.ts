import { aFlight, aLogbook, anAircraft, aRequirement } from '@rotorbook/dev/sample/builders';

import { expectAccessible } from './support/accessibility';
import { answer, button, daysFromToday, openApp, openTab } from './support/app';
import { expect, test } from './support/fixtures';
import { hoursField, logFlight, onServer } from './support/flights';
import { requirementRow, section, statusBadge } from './support/readiness';

test('the first-run card leads a pilot who joins mid-period to a dashboard that is right', async ({
  page,
  stack,
}) => {
  const pilot = await stack.createPilot();
  const card = page.getByRole('group', { name: 'Get set up' });
  await openApp(page, pilot);
  await expect(card).toBeVisible();
  await expectAccessible(page);

  await card.getByRole('button', { name: 'Name and birth month' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Dana Okafor');
  await page.getByRole('radio', { name: 'June' }).click();
  await expectAccessible(page);
  await button(page, 'Save profile').click();

  await card.getByRole('button', { name: 'Your aircraft' }).click();
  await page.getByRole('textbox', { name: 'Model' }).fill('ah64e');
  await page.getByRole('switch', { name: 'NVG currency' }).click();
  await answer(page, 'Add aircraft');

  await card.getByRole('button', { name: 'Minimums and yearly items' }).click();
  await page.getByRole('radio', { name: 'Fully trained' }).click();
  await hoursField(page, 'Aircraft').fill('70.25');
  await page.getByRole('switch', { name: 'Flight physical' }).click();
  await button(page, 'Add requirements').click();
  await expect(page.getByText('Hours go in tenths: try 70.3')).toBeVisible();
  await expectAccessible(page);
  await hoursField(page, 'Aircraft').fill('70');
  await page.getByRole('button', { name: /^Joining mid-period/ }).click();
  await page.getByLabel('Last flight for AH-64E currency').fill(daysFromToday(-10));
  await page.getByLabel('Last flight for AH-64E NVS currency').fill(daysFromToday(-40));
  await hoursField(page, 'Aircraft so far').fill('35');
  await button(page, 'Add requirements').click();

  await expect(page.getByRole('heading', { name: 'Readiness', exact: true })).toBeVisible();
  await expect(page.getByText('35.0 of 70.0 · 50%')).toBeVisible();
  await expect(requirementRow(page, 'AH-64E currency')).toContainText('50 days left');
  await expect(requirementRow(page, 'AH-64E NVS currency')).toContainText('20 days left');
  await expect(card).toBeHidden();
  await onServer(stack, pilot).toMatchObject({
    profile: { displayName: 'Dana Okafor', birthMonth: 6 },
    aircraft: [{ designation: 'AH-64E' }],
    requirements: { length: 5 },
  });
});

test('a student’s first day flight leaves nothing expired, and no minimums are offered', async ({
  page,
  stack,
}) => {
  await openApp(
    page,
    await stack.createPilot({ logbook: aLogbook({ profile: { birthMonth: 6 } }) }),
  );
  const card = section(page, 'Get set up');
  await card.getByRole('button', { name: 'Your aircraft' }).click();
  await page.getByRole('textbox', { name: 'Model' }).fill('UH-72A');
  await answer(page, 'Add aircraft');
  await logFlight(page, { duty: 'PI', hours: { Day: '1.2' } });
  await expect(statusBadge(page, '1 good')).toBeVisible();

  await openTab(page, 'Readiness');
  await card.getByRole('button', { name: 'Minimums and yearly items' }).click();
  await page.getByRole('radio', { name: 'Student' }).click();
  await expect(hoursField(page, 'Aircraft')).toBeHidden();
  await page.getByRole('switch').click();
  await button(page, 'Add requirements').click();
  await expect(requirementRow(page, 'Flight physical')).toBeVisible();
  await expect(card).toBeHidden();
});

test('civil flying moves no Army minimum, and its recency is set up and shown apart', async ({
  page,
  stack,
}) => {
  const cessna = anAircraft({ designation: 'C172' });
  const today = daysFromToday(0);
  const hood = { name: 'Hood hours', category: 'hood', minTenths: 10, createdOn: today };
  const logbook = aLogbook({
    profile: { birthMonth: 6 },
    aircraft: [anAircraft(), cessna],
    requirements: [aRequirement({ kind: 'semiannual_min', ...hood })],
    flights: [
      aFlight({
        date: today,
        aircraftId: cessna.id,
        tenths: { night: 20, hood: 15 },
        counts: { nightLandings: 3 },
      }),
    ],
  });
  await openApp(page, await stack.createPilot({ logbook }), 'readiness');
  await expect(requirementRow(page, 'Hood hours')).toContainText('0.0 of 1.0');

  await requirementRow(page, 'C172').click();
  await expect(page.getByText('Check these against 14 CFR 61')).toBeVisible();
  await button(page, 'Save currency').click();
  await expect(section(page, 'Civil recency')).toContainText(/landings.*90 days left/);
  await expect(section(page, 'Where you stand')).not.toContainText(/C172|landings/);
});

test('a profile and theme changed offline reach the server later', async ({
  page,
  context,
  stack,
}) => {
  const pilot = await stack.createPilot();
  await openApp(page, pilot);
  await button(page, 'Hide').click();
  await expect(page.getByRole('group', { name: 'Get set up' })).toBeHidden();
  await openTab(page, 'Profile');
  await expectAccessible(page);

  await context.setOffline(true);
  await page.getByRole('radio', { name: 'Dark' }).click();
  await button(page, 'Edit profile').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Łukasz Nowak');
  await page.getByRole('textbox', { name: 'Rank' }).fill('CW2');
  await button(page, 'Save profile').click();
  await expect(page.getByRole('heading', { name: 'CW2 Łukasz Nowak' })).toBeVisible();
  await expectAccessible(page);

  await context.setOffline(false);
  await onServer(stack, pilot).toMatchObject({
    profile: { displayName: 'Łukasz Nowak', rank: 'CW2', theme: 'dark' },
  });
});
