import { aFlight, aLogbook, anAircraft, aRequirement } from '@rotorbook/dev/sample/builders';

import { expectAccessible } from './support/accessibility';
import { answer, button, daysFromToday, openApp, openTab } from './support/app';
import { expect, test } from './support/fixtures';
import { fillFlight, logFlight, saveFlight } from './support/flights';
import { liveOn, requirementRow, section, statusBadge } from './support/readiness';

const GREEN = 'rgb(11, 122, 75)';
const AMBER = 'rgb(138, 90, 0)';
const RED = 'rgb(192, 38, 45)';

const hawk = anAircraft();
const chinook = anAircraft({ designation: 'CH-47F' });
const simulator = anAircraft({ designation: '2B60M' });
const currency = aRequirement({ aircraftIds: [hawk.id] });
const goggles = aRequirement({
  name: 'NVG currency',
  aircraftIds: [hawk.id],
  category: 'nvg',
  minTenths: 10,
});
const flown = (date, tenths = { day: 15 }, { id } = hawk) =>
  aFlight({ date, aircraftId: id, tenths });
const pilotWith = (stack, requirements, flights) =>
  stack.createPilot({
    logbook: aLogbook({
      profile: { birthMonth: 3 },
      aircraft: [hawk, chinook, simulator],
      requirements,
      flights,
    }),
  });

test('check 7: a 60-day currency last flown 40 days ago is amber with 20 days left', async ({
  page,
  stack,
}) => {
  await openApp(page, await pilotWith(stack, [currency], [flown(daysFromToday(-40))]));
  await statusBadge(page, '1 due soon').click();

  await expect(requirementRow(page, 'UH-60M currency').getByText('20 days left')).toHaveCSS(
    'color',
    AMBER,
  );
  await expectAccessible(page);
});

test('check 8: 9 of 12 hours shows 75%, and turns red once the period has ended', async ({
  page,
  stack,
}) => {
  const minimum = aRequirement({ kind: 'semiannual_min', createdOn: '2025-10-01' });
  await liveOn(page, '2026-03-31');
  await openApp(
    page,
    await pilotWith(stack, [minimum], [flown('2026-01-10', { day: 90 })]),
    'readiness',
  );

  const row = requirementRow(page, 'Total hours');
  await expect(row.getByText('9.0 of 12.0 · 75%')).toBeVisible();
  await expect(row).toContainText('Due soon');
  await expect(row).toContainText('3.0 h to go · behind pace');

  await page.clock.fastForward('12:01:00');
  await expect(row.getByText('Missed')).toHaveCSS('color', RED);
  await expect(row.getByText('9.0 of 12.0 · 75%')).toHaveCSS('color', RED);
  await expect(row.getByText('0.0 of 12.0 · 0%')).toBeVisible();
  await expectAccessible(page);
});

test('each aircraft’s answer comes first, and what to fly next clears it', async ({
  page,
  stack,
}) => {
  const nvgHours = aRequirement({
    kind: 'semiannual_min',
    name: 'NVG hours',
    category: 'nvg',
    minTenths: 50,
    createdOn: '2026-01-01',
  });
  const physical = aRequirement({ kind: 'readiness_item', dueDate: '2026-02-28' });
  const flights = [
    flown('2025-10-01', { day: 20 }, chinook),
    flown('2026-01-10', { night: 30, nvg: 30 }),
    flown('2026-03-03'),
    flown('2026-03-04', { sim: 20 }, simulator),
  ];
  await liveOn(page, '2026-03-05');
  await openApp(page, await pilotWith(stack, [currency, goggles, nvgHours, physical], flights));
  await expect(statusBadge(page, '1 expired')).toContainText('Flight physical');
  await statusBadge(page, '1 expired').click();

  await expect(page.getByText('1 expired · 2 due soon · 1 not set up · 1 good')).toBeVisible();
  for (const name of [
    'UH-60M, Day · Current, Through 2 May',
    'UH-60M, NVG · Due soon, Through 11 Mar',
    'CH-47F, Day · Not set up, Add its currency',
  ]) {
    await expect(button(page, name)).toBeInViewport({ ratio: 1 });
  }
  await expect(section(page, 'Where you stand')).toContainText('Flight physical expired');
  await expect(requirementRow(page, 'NVG hours')).toContainText('0.6 h a week');

  await button(page, 'What to fly next').click();
  await expect(section(page, 'UH-60M · NVG')).toContainText(/2\.0 h.*NVG currency.*NVG hours/);
  await expect(section(page, 'Not in this plan')).toContainText('Flight physical');
  await expectAccessible(page);

  await requirementRow(page, 'UH-60M NVG currency').click();
  await button(page, 'Log flight').click();
  await fillFlight(page, { hours: { Night: '2', NVG: '2' } });
  await expect(page.getByText('Renews UH-60M and NVG currency to 4 May')).toBeVisible();
  await saveFlight(page);
  await expect(section(page, 'Status')).toContainText('Good through 4 May');
  await button(page, 'Back').click();
  await expect(section(page, 'Plan')).toContainText('Nothing to fly');
});

test('logging a flight turns an aircraft’s currency from red to green, and deleting it turns it back', async ({
  page,
  stack,
}) => {
  await openApp(page, await pilotWith(stack, [currency], [flown(daysFromToday(-66))]), 'readiness');
  const row = requirementRow(page, 'UH-60M currency');
  await expect(row.getByText('6 days over')).toHaveCSS('color', RED);

  await openTab(page, 'Logbook');
  await expect(statusBadge(page, '1 expired')).toBeVisible();
  await logFlight(page, { hours: { Day: '1.5' } });
  await expect(page.getByText('hours in 1 flight')).toBeVisible();
  await statusBadge(page, '1 good').click();
  await expect(row.getByText('60 days left')).toHaveCSS('color', GREEN);

  await row.click();
  await expect(page.getByText(/renewed on .*, 6 days later/)).toBeVisible();
  await page.getByRole('group', { name: 'Qualifying flights' }).getByRole('button').click();
  await button(page, 'Delete flight').click();
  await answer(page, 'Delete flight');
  await expect(page.getByRole('group', { name: 'Status' }).getByText('6 days over')).toHaveCSS(
    'color',
    RED,
  );
});

test('the detail gives the requirement, the last time it was done and why a flight did not count', async ({
  page,
  stack,
}) => {
  const flights = [
    flown('2026-01-10', { night: 30, nvg: 30 }),
    flown('2026-03-01', { night: 6, nvg: 6 }),
  ];
  await liveOn(page, '2026-03-04');
  await openApp(page, await pilotWith(stack, [goggles], flights), `requirement/${goggles.id}`);

  const status = page.getByRole('group', { name: 'Status' });
  await expect(status).toContainText('Fly 1.0 h NVG by 11 Mar');
  await expect(status).toContainText('one flight of at least 1.0 h NVG');
  await expect(status).toContainText(/Last done\s*10 Jan 2026/);
  await expect(page.getByRole('group', { name: 'Did not count' })).toContainText(
    '0.6 h NVG, needs 1.0',
  );
  await expectAccessible(page);
});

test('another day is marked as not today, on the dashboard and in the detail', async ({
  page,
  stack,
}) => {
  await openApp(page, await pilotWith(stack, [currency], [flown(daysFromToday(-1))]), 'readiness');
  const row = requirementRow(page, 'UH-60M currency');
  const banner = page.getByRole('status').filter({ hasText: 'Not today' });

  await button(page, 'Check another day').click();
  await page.getByLabel('Day to check').fill(daysFromToday(62));
  await expectAccessible(page);
  await page.getByRole('button', { name: /^Show / }).click();
  await expect(row).toContainText('3 days over');
  await expect(page.getByText(/^Last flown \d/)).toBeVisible();

  await page.reload();
  await expect(banner).toBeVisible();
  await expectAccessible(page);
  await row.click();
  await expect(page.getByRole('group', { name: 'Status' })).toContainText('3 days over');
  await expect(banner).toBeVisible();

  await button(page, 'Back').click();
  await button(page, 'Back to today').click();
  await expect(row).toContainText('59 days left');
  await expect(banner).toBeHidden();
  await expect(page).toHaveURL(/readiness$/);
});

test('nothing has a colour until the first sync has ended', async ({ page, stack }) => {
  let release;
  const held = new Promise((resolve) => (release = resolve));
  await page.route(/\/sync(\?|$)/, (route) => held.then(() => route.fallback()));
  await openApp(page, await pilotWith(stack, [currency], [flown(daysFromToday(-1))]));
  await expect(statusBadge(page, 'Loading')).toBeVisible();
  await expectAccessible(page);

  release();
  await expect(statusBadge(page, '1 good')).toBeVisible();
});

test.describe('in a wide, dark window', () => {
  test.use({ viewport: { width: 1280, height: 800 }, colorScheme: 'dark' });

  test('both panes show one day, and the keyboard keeps its place', async ({ page, stack }) => {
    await openApp(
      page,
      await pilotWith(stack, [currency], [flown(daysFromToday(-1))]),
      'readiness',
    );
    const row = requirementRow(page, 'UH-60M currency');
    await row.press('Enter');
    await expect(section(page, 'Status')).toContainText('59 days left');
    await page.keyboard.press('Escape');
    await expect(row).toBeFocused();

    await row.press('Enter');
    await button(page, 'Check another day').click();
    await page.getByLabel('Day to check').fill(daysFromToday(62));
    await page.getByRole('button', { name: /^Show / }).click();
    await expect(row).toContainText('3 days over');
    await expect(section(page, 'Status')).toContainText('3 days over');
    await expectAccessible(page);

    await button(page, 'Back to today').last().click();
    await expect(row).toContainText('59 days left');
    await expect(section(page, 'Status')).toContainText('59 days left');
  });
});

test('the address of a requirement that is gone leads back to Readiness', async ({
  page,
  stack,
}) => {
  await openApp(page, await pilotWith(stack, [], []), `requirement/${currency.id}`);
  await expect(page.getByText('Requirement not found')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Open Readiness').click();
  await expect(page.getByRole('heading', { name: 'No requirements yet' })).toBeVisible();
  await expectAccessible(page);
});

test('a window that crosses the change to summer time keeps its last day', async ({
  newDevice,
  stack,
}) => {
  const page = await newDevice({ timezoneId: 'America/Los_Angeles' });
  await liveOn(page, '2026-01-20');
  await openApp(page, await pilotWith(stack, [currency], [flown('2026-01-10')]), 'readiness');

  await expect(requirementRow(page, 'UH-60M currency')).toContainText('Good through 11 Mar');
});
