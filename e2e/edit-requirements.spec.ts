import { aFlight, aLogbook, anAircraft, aRequirement } from '@rotorbook/dev/sample/builders';

import { expectAccessible } from './support/accessibility';
import { answer, button, openApp } from './support/app';
import { expect, test } from './support/fixtures';
import { liveOn, requirementRow, section } from './support/readiness';

const hawk = anAircraft();
const medevac = anAircraft({ designation: 'HH-60M' });
const flights = [
  aFlight({ date: '2026-01-10', aircraftId: hawk.id, tenths: { day: 90 } }),
  aFlight({ date: '2026-04-02', aircraftId: medevac.id, tenths: { night: 7, nvg: 7 } }),
  aFlight({ date: '2026-04-09', aircraftId: hawk.id, tenths: { night: 3, nvg: 3 } }),
];
const minimum = aRequirement({ kind: 'semiannual_min', createdOn: '2025-10-01' });

const field = (page, name) => page.getByRole('textbox', { name, exact: true });
const preview = (page) => page.getByRole('status', { name: 'Status today' });

/** Opens Readiness, by default just into the first period of a pilot born in March. */
async function openReadiness(page, stack, requirements = [], day = '2026-04-10') {
  const logbook = aLogbook({
    profile: { birthMonth: 3 },
    aircraft: [hawk, medevac],
    flights,
    requirements,
  });
  const pilot = await stack.createPilot({ logbook });
  await liveOn(page, day);
  await openApp(page, pilot, 'readiness');
  return pilot;
}

async function startFrom(page, template) {
  await button(page, 'Add requirement').click();
  await page.getByRole('button', { name: new RegExp(`^${template} `) }).click();
}

test('a template is edited with its status shown live, and reaches the server', async ({
  page,
  stack,
}) => {
  const pilot = await openReadiness(page, stack);
  await button(page, 'Choose a template').click();
  await expect(page.getByText('Check these against your DA 7120 task list')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: /^NVG currency/ }).click();
  await expect(preview(page)).toContainText('No qualifying flight');

  await page.getByRole('checkbox', { name: 'HH-60M' }).check();
  await page.getByRole('button', { name: /^More options/ }).click();
  await page.getByRole('switch', { name: /^Hours add up/ }).click();
  await expect(preview(page)).toContainText('52 days left');
  await expectAccessible(page);

  await button(page, 'Save currency').click();
  await expect(requirementRow(page, 'UH-60M/HH-60M NVG currency')).toContainText('52 days left');
  const storedRequirements = async () =>
    (await pilot.api.sync.pull({})).changes.filter(({ kind }) => kind === 'requirement');
  await expect
    .poll(storedRequirements)
    .toMatchObject([{ record: { minTenths: 10, accumulate: true, createdOn: '2026-04-10' } }]);
});

test('bad input gets a message at its field, and what was typed is kept', async ({
  page,
  stack,
}) => {
  await openReadiness(page, stack, [aRequirement({ aircraftIds: [hawk.id] })]);
  await startFrom(page, 'Aircraft currency');
  await field(page, 'Window').fill('0');
  await field(page, 'Window').press('Enter');
  await expect(field(page, 'Window')).toHaveAccessibleDescription(
    'The window must be from 1 to 3,650 days',
  );
  await expect(field(page, 'Name')).toHaveAccessibleDescription(
    /You already have Aircraft currency/,
  );

  await page.goBack();
  await answer(page, 'Keep editing');
  await expect(field(page, 'Window')).toHaveValue('0');
  await button(page, 'Close').click();
  await answer(page, 'Discard');

  await page.getByRole('button', { name: /^Hood hours/ }).click();
  await button(page, 'Save minimum').click();
  await expect(field(page, 'Hours required')).toHaveAccessibleDescription(
    'Enter the hours required',
  );
  await expectAccessible(page);
  await button(page, 'Close').click();

  await page.getByRole('button', { name: /^Custom item/ }).click();
  await field(page, 'Name').fill('Dunker');
  await button(page, 'Save item').click();
  await expect(page.getByText('Choose a due date')).toBeVisible();
  await expectAccessible(page);
  await page.getByLabel('Due date').fill('2026-04-10');
  await button(page, 'Save item').click();
  await expect(requirementRow(page, 'Dunker')).toContainText('Last day');
});

test('a task requirement makes its tag in place and takes the tag’s name', async ({
  page,
  stack,
}) => {
  await openReadiness(page, stack);
  await startFrom(page, 'Hoist');
  await page.getByRole('button', { name: /^What counts/ }).click();
  await expect(page.getByRole('radio', { name: /^Flights with a tag/ })).toBeChecked();
  await expectAccessible(page);
  await answer(page, 'Close');

  await button(page, 'New tag').click();
  await page.getByRole('dialog').getByRole('textbox').fill('Sling load');
  await page.keyboard.press('Enter');
  await expect(field(page, 'Name')).toHaveValue('Sling load');
  await button(page, 'Save currency').click();
  await expect(requirementRow(page, 'Sling load')).toContainText('No qualifying flight');
});

test('a missed period outlasts an edit of the hours, and ends when it is settled', async ({
  page,
  stack,
}) => {
  await openReadiness(page, stack, [minimum]);
  const missed = page.getByRole('group', { name: 'Missed period', exact: true });
  await requirementRow(page, 'Total hours').click();
  await button(page, 'Edit').click();
  await field(page, 'Hours required').fill('8');
  await button(page, 'Save minimum').click();
  await expect(page.getByRole('group', { name: 'This period', exact: true })).toContainText(
    '1.0 of 8.0 · 12%',
  );
  await expect(missed).toContainText('9.0 of 12.0 · 75%');
  await expectAccessible(page);

  await button(page, 'Prorated').click();
  await field(page, 'Hours required').fill('10');
  await expectAccessible(page);
  await page.keyboard.press('Escape');
  await answer(page, 'Keep editing');
  await answer(page, 'Save adjustment');
  await expect(missed).toContainText('9.0 of 10.0 · 90%');

  await button(page, 'Waived').click();
  await expect(page.getByRole('group', { name: 'Status' })).toContainText('Fly 7.0 h by 30 Sep');
  await button(page, 'Undo').click();
  await expect(missed).toContainText('9.0 of 10.0 · 90%');
});

test('a repeating item is marked done, and then deleted', async ({ page, stack }) => {
  await openReadiness(page, stack, [aRequirement({ kind: 'readiness_item', repeatMonths: 12 })]);
  await expect(requirementRow(page, 'Flight physical')).toContainText('10 days over');
  await requirementRow(page, 'Flight physical').click();
  await button(page, 'Mark done').click();
  await expect(page.getByLabel('Next due')).toHaveValue('31 Mar 2027');
  await expectAccessible(page);
  await answer(page, 'Save');
  await expect(page.getByRole('group', { name: 'Status' })).toContainText(
    /355 days left.*Last done\s*10 Apr 2026/,
  );

  await button(page, 'Edit').click();
  await button(page, 'Delete item').click();
  await answer(page, 'Delete');
  await expect(page.getByRole('heading', { name: 'No requirements yet' })).toBeVisible();
});

test('a typo in a new minimum leaves no green behind once it is corrected', async ({
  page,
  stack,
}) => {
  await openReadiness(page, stack);
  await startFrom(page, 'Aircraft hours');
  await field(page, 'Hours required').fill('1.2');
  await button(page, 'Save minimum').click();
  await requirementRow(page, 'Aircraft hours').click();
  await button(page, 'Edit').click();
  await field(page, 'Hours required').fill('12');
  await button(page, 'Save minimum').click();
  await expect(section(page, 'Missed period')).toContainText(/9\.0 of 12\.0.*3\.0 h short/);

  await button(page, 'Waived').click();
  await expect(section(page, 'Last period')).toContainText('9.0 h · Waived');
  await button(page, 'Edit').click();
  await page.getByRole('checkbox', { name: 'UH-60M' }).check();
  await expect(page.getByText('it loses its adjustments')).toBeVisible();
  await button(page, 'Save minimum').click();
  await expect(section(page, 'Missed period')).toContainText('9.0 of 12.0');
});

test('a minimum by seat takes simulator credit, and is prorated from dates that reopen as left', async ({
  page,
  stack,
}) => {
  await openReadiness(page, stack);
  await startFrom(page, 'Aircraft hours');
  await field(page, 'Hours required').fill('48');
  await page.getByRole('button', { name: /^Seat, duty and class/ }).click();
  await page.getByRole('checkbox', { name: 'Left' }).check();
  await page.getByRole('button', { name: /^More options/ }).click();
  await field(page, 'Simulator credit').fill('12');
  await expectAccessible(page);
  await button(page, 'Save minimum').click();
  await requirementRow(page, 'Left seat hours').click();
  await expect(section(page, 'Status')).toContainText('Up to 12.0 h of it can be in a simulator');

  await button(page, 'Adjust').click();
  await page.getByLabel('From', { exact: true }).fill('2026-05-15');
  await expect(field(page, 'Hours required')).toHaveValue('32.0');
  await answer(page, 'Save adjustment');
  await expect(section(page, 'This period')).toContainText('0.0 of 32.0');
  await button(page, 'Adjust').click();
  await expect(page.getByLabel('From', { exact: true })).toHaveValue('15 May 2026');
  await expect(field(page, 'Hours required')).toHaveValue('32.0');
});

test('a short currency is green on the day after it is flown', async ({ page, stack }) => {
  await openReadiness(page, stack);
  await startFrom(page, 'Aircraft currency');
  await field(page, 'Window').fill('30');
  await expect(page.getByText('15-day warning')).toBeVisible();
  await button(page, 'Save currency').click();
  await expect(requirementRow(page, 'UH-60M currency')).toContainText('Good through 9 May');
});

test('birth-month items are counted as they are done, and a one-off item is kept as complete', async ({
  page,
  stack,
}) => {
  const yearly = { kind: 'readiness_item', repeatMonths: 12 };
  const requirements = [
    aRequirement(yearly),
    aRequirement({ ...yearly, name: 'NVG evaluation' }),
    aRequirement({ kind: 'readiness_item', name: 'Dunker' }),
  ];
  await openReadiness(page, stack, requirements, '2026-03-20');
  await expect(section(page, 'Birth-month items')).toContainText('0 of 2 done');

  for (const [name, outcome] of [
    ['Flight physical', 'Due 31 Mar 2027'],
    ['Dunker', 'Complete'],
  ]) {
    await requirementRow(page, name).click();
    await button(page, 'Mark done').click();
    await answer(page, 'Save');
    await button(page, 'Back').click();
    await expect(requirementRow(page, name)).toContainText(outcome);
  }
  await expect(section(page, 'Birth-month items')).toContainText('1 of 2 done');
  await expectAccessible(page);
});
