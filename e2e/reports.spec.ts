import { readFile } from 'node:fs/promises';

import { pdfPages } from '@rotorbook/dev/pdfText';
import { aFlight, aLogbook, anAircraft } from '@rotorbook/dev/sample/builders';

import { expectAccessible } from './support/accessibility';
import { answer, button, openApp, openTab } from './support/app';
import { logFlight } from './support/flights';
import { expect, test } from './support/fixtures';

const [hawk, simulator] = [anAircraft(), anAircraft({ designation: '2B60M' })];
const logbook = aLogbook({
  profile: { displayName: 'Łukasz Nguyễn', rank: 'CW2', birthMonth: 2 },
  aircraft: [hawk, simulator],
  flights: [
    { date: '2024-12-31', tenths: { day: 40 } },
    { date: '2025-01-08', tenths: { day: 21, hood: 8 }, dutyPosition: 'PI' },
    { date: '2025-02-11', tenths: { day: 5, night: 18, nvg: 15 }, mission: 'Combat' },
    { date: '2025-02-20', tenths: { sim: 20 }, aircraftId: simulator.id },
    { date: '2025-03-31', tenths: { night: 12, nvs: 7, weather: 3 } },
  ].map((fields) => aFlight({ aircraftId: hawk.id, ...fields })),
});

const group = (page, name) => page.getByRole('group', { name, exact: true });
const radio = (page, name) => page.getByRole('radio', { name, exact: true });
const figure = (page, label) =>
  group(page, 'Totals for these dates').getByRole('button', { name: new RegExp(`^${label} `) });

async function chooseDates(page, from, to) {
  await page.getByLabel('From', { exact: true }).fill(from);
  await page.getByLabel('To', { exact: true }).fill(to);
}

async function downloadedBy(page, control) {
  const [download] = await Promise.all([page.waitForEvent('download'), control.click()]);
  return readFile(await download.path());
}

test('check 10: a summary of three months downloads with the totals on the screen', async ({
  page,
  stack,
}) => {
  await openApp(page, await stack.createPilot({ logbook }), 'reports');
  await radio(page, 'Custom').click();
  await chooseDates(page, '2025-01-01', '2025-03-31');
  await expectAccessible(page);
  await answer(page, 'Show totals');
  await expect(figure(page, 'Total')).toHaveAccessibleName('Total 7.6 4 flights');
  const onScreen = [];
  for (const label of ['Day', 'Night', 'NVG', 'NVS', 'Hood', 'Weather', 'Sim', 'Total']) {
    onScreen.push((await figure(page, label).innerText()).split('\n')[1]);
  }
  await expectAccessible(page);

  await button(page, 'Generate report').click();
  await expectAccessible(page);
  const lines = (await pdfPages(await downloadedBy(page, button(page, 'Generate PDF')))).flat();

  expect(onScreen.join(' ')).toBe('2.6 3.0 1.5 0.7 0.8 0.3 2.0 7.6');
  expect(lines).toContain('CW2 Łukasz Nguyễn');
  expect(lines).toContain(`Total 4 ${onScreen.join(' ')}`);
  expect(lines).toContain(`Running total ${onScreen.join(' ')}`);
});

test('a reversed range and a failed build each get a message, and the retry works', async ({
  page,
  stack,
}) => {
  await openApp(page, await stack.createPilot({ logbook }), 'reports');
  await button(page, 'Generate report').click();
  await radio(page, 'Career').click();
  await chooseDates(page, '2025-03-01', '2025-01-31');
  await answer(page, 'Generate PDF');
  await expect(page.getByText('The end date cannot be before the start date')).toBeVisible();
  await page.getByLabel('From', { exact: true }).fill('2025-01-01');
  await expect(page.getByText('The end date cannot be before the start date')).toBeHidden();

  await page.route('**/reports/*', (route) => route.abort(), { times: 1 });
  await answer(page, 'Generate PDF');
  await expect(page.getByText('Report could not be generated, try again')).toBeVisible();
  await expectAccessible(page);

  const [career] = await pdfPages(await downloadedBy(page, button(page, 'Generate PDF')));
  expect(career).toContain('Total 2 6.1 – – – 0.8 – – 6.1');
});

test('a pilot steps through ranges, reads the trend and opens the flights behind a figure', async ({
  page,
  stack,
}) => {
  await openApp(page, await stack.createPilot({ logbook }), 'reports');
  await expect(figure(page, 'Total')).toHaveAccessibleName('Total 1.2 1 flight');
  await button(page, 'Previous month').click();
  await expect(figure(page, 'Total')).toHaveAccessibleName('Total 4.3 2 flights');
  await expect(button(page, '11 Feb 2025: 2.3 hours')).toBeVisible();
  await expectAccessible(page);

  await radio(page, 'Period').click();
  await expect(page).toHaveURL(/unit=period/);
  await page.reload();
  await expect(page.getByText('1 Sep 2024 – 28 Feb 2025')).toBeVisible();
  await expect(figure(page, 'Total')).toHaveAccessibleName('Total 10.4 4 flights');

  await button(page, 'By aircraft').click();
  await expect(button(page, 'Training 8.1')).toBeVisible();
  await radio(page, 'February 2025: 4.3 hours').click();
  await expect(button(page, 'Training 2.0')).toBeVisible();
  await button(page, 'Combat 2.3').click();
  await expect(page.getByRole('heading', { name: 'Combat, February 2025' })).toBeVisible();
  await expect(page.getByText('1 flight · 2.3 h').first()).toBeVisible();
});

test('hours brought forward join the career without counting a flight twice', async ({
  page,
  stack,
}) => {
  await openApp(page, await stack.createPilot({ logbook }), 'reports');
  const hours = (label) => page.getByRole('textbox', { name: `${label} hours`, exact: true });
  await page.getByRole('button', { name: 'Bring hours forward' }).click();
  await radio(page, 'UH-60M').click();
  await page.getByLabel('As of').fill('2025-01-08');
  await hours('Day').fill('1,500');
  await hours('Night').fill('0');
  await hours('NVG').fill('400');
  await expect(page.getByText('2 logged flights (6.1 h) on or before this date')).toBeVisible();
  await page.getByRole('button', { name: 'Duty and combat time' }).click();
  await hours('PC').fill('1,600');
  await button(page, 'Save totals').click();
  await expect(page.getByText('NVG cannot exceed night hours')).toBeVisible();
  await expect(page.getByText('Duty hours add up to 1,600.0, more than the 1,500.0')).toBeVisible();
  await expectAccessible(page);

  await hours('Night').fill('500');
  await expect(page.getByText('NVG cannot exceed night hours')).toBeHidden();
  await hours('Night').press('Enter');
  await expect(group(page, 'Career')).toContainText('2,005.5');
  await expect(group(page, 'By duty position')).toContainText(/PI2\.1.*Not itemized397\.9/);

  await button(page, 'Generate report').click();
  await radio(page, 'Career').click();
  const [career] = await pdfPages(await downloadedBy(page, button(page, 'Generate PDF')));
  expect(career).toContain('Career total 1,500.5 503.0 401.5 0.7 0.8 0.3 2.0 2,005.5');

  await page.getByRole('button', { name: 'UH-60M, as of 8 Jan 2025' }).click();
  await expect(hours('PC')).toHaveValue('1,600.0');
  await button(page, 'Remove totals').click();
  await answer(page, 'Remove totals');
  await expect(group(page, 'Career')).toContainText('11.6');
  await button(page, 'Undo').click();
  await expect(group(page, 'Career')).toContainText('2,005.5');
});

test('an empty logbook offers to take totals, and a link to removed ones says so', async ({
  page,
  stack,
}) => {
  await openApp(page, await stack.createPilot(), `brought-forward/${crypto.randomUUID()}`);
  await expect(page.getByText('Those totals have been removed.')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Back').click();
  await openTab(page, 'Reports');
  await expect(button(page, 'Enter totals')).toBeVisible();
  await expect(button(page, 'PC 0.0')).toBeDisabled();
  await expectAccessible(page);
});

test('a lapsed pilot exports every flight from the Paywall, queued ones too', async ({
  page,
  stack,
  newDevice,
}) => {
  const pilot = await stack.createPilot({ logbook });
  const exportFrom = async (device) => {
    await device.getByRole('button', { name: 'Export' }).click();
    const csv = await downloadedBy(device, device.getByRole('button', { name: 'Spreadsheet' }));
    return csv.toString().trim().split('\r\n').slice(1);
  };
  await openApp(page, pilot);
  await expect(page.getByRole('heading', { name: 'March 2025' })).toBeVisible();
  await page.route('**/sync*', (route) => route.abort());
  await logFlight(page, { hours: { Day: '1.1' }, notes: 'Still queued' });
  await expect(page.getByText('1 change pending')).toBeVisible();
  await stack.context.db('entitlements').where({ user_id: pilot.id }).update({ status: 'expired' });
  await page.unroute('**/sync*');
  await page.reload();
  await expect(button(page, 'Restore')).toBeVisible();

  const rows = await exportFrom(page);
  expect(rows).toHaveLength(6);
  expect(rows.at(-1)).toContain('Still queued');

  const freshDevice = await newDevice();
  await openApp(freshDevice, pilot);
  expect(await exportFrom(freshDevice)).toEqual(rows.slice(0, 5));
});
