import { readFile } from 'node:fs/promises';

import { pdfPages } from '@rotorbook/dev/pdfText';
import { aFlight, aLogbook, anAircraft, aRequirement } from '@rotorbook/dev/sample/builders';
import { enlist, foundUnit } from '@rotorbook/dev/sample/enlist';
import { seedBattalion } from '@rotorbook/dev/sample/unitBattalion';
import { staffSet } from '@rotorbook/dev/sample/unitSets';
import { formatDay, partsOf, shiftMonths } from '@rotorbook/domain';

import { expectAccessible } from './support/accessibility';
import { answer, button, daysFromToday, openApp, signInByCode } from './support/app';
import { DESK, openConsole, openView, rowHeads, rowOf } from './support/console';
import { expect, test } from './support/fixtures';

async function downloaded(page, name) {
  const download = page.waitForEvent('download');
  await button(page, name).click();
  return readFile(await (await download).path());
}

test('a manager builds and assigns a set, and the board agrees with the aviator’s Readiness', async ({
  page,
  newDevice,
  stack,
}) => {
  test.slow();
  const unit = await foundUnit(stack);
  const aircraft = anAircraft();
  const logbook = aLogbook({
    profile: {
      displayName: 'Dana Okafor',
      rank: 'CW2',
      birthMonth: partsOf(shiftMonths(daysFromToday(0), 2)).month,
    },
    aircraft: [aircraft],
    flights: [aFlight({ date: daysFromToday(-40), aircraftId: aircraft.id })],
    requirements: [aRequirement({ aircraftIds: [aircraft.id], windowDays: 180 })],
  });
  const aviator = await enlist(unit, await stack.createPilot({ logbook }));
  const desk = await newDevice(DESK);
  await openConsole(desk, stack, unit.manager, `units/${unit.unitId}/requirements`);

  await button(desk, 'Build a set').click();
  await desk.getByLabel('Set name').fill('FAC 1');
  await answer(desk, 'Add a requirement');
  await desk.getByRole('button', { name: /^Aircraft currency/ }).click();
  await desk.getByLabel('Aircraft', { exact: true }).fill('uh60m');
  await answer(desk, 'Done');
  await answer(desk, 'Add a requirement');
  await desk.getByRole('button', { name: /^Aircraft hours/ }).click();
  await answer(desk, 'Done');
  await expect(desk.getByRole('alert')).toHaveText('Enter the hours required');
  await desk.getByLabel('Hours required').fill('48');
  await expectAccessible(desk);
  await answer(desk, 'Done');
  await answer(desk, 'Paste a task list');
  await desk.getByLabel('Task list', { exact: true }).fill('1062 Slope operations: 2 D, 1 NG');
  await answer(desk, 'Add 1 task');
  await answer(desk, 'Save set');
  await expect(rowOf(desk, 'Okafor')).toContainText('No set');

  await button(desk, 'Assign').click();
  await desk.getByLabel('All 1 listed').check();
  await expectAccessible(desk);
  await answer(desk, 'Assign to 1 aviator');
  await expect(rowOf(desk, 'Okafor')).toContainText('Not accepted');

  await openApp(page, aviator, 'readiness');
  await button(page, 'Review').click();
  await expect(page.getByText(/^Log one flight in the UH.60M every 60 days/)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Accept requirements').click();
  await expect(
    page.getByRole('button', { name: /^UH.60M currency: 20 days left.*A Company/ }),
  ).toBeVisible();
  await expect(page.getByText(/46\.5 h to go/)).toBeVisible();

  await openView(desk, 'Board');
  await expect(rowOf(desk, 'Okafor').getByRole('cell')).toHaveText([
    `${formatDay(daysFromToday(20))} Due soon`,
    '46.5 h owed Behind pace',
    /^3 owed/,
  ]);

  await desk.getByRole('link', { name: 'Okafor' }).click();
  await button(desk, 'Prorate or waive Aircraft hours').click();
  await desk.getByLabel('Change').selectOption('Waive');
  await desk.getByLabel('Reason').fill('At a course');
  await answer(desk, 'Save');
  await expect(desk.getByRole('region', { name: 'Requirements' })).toContainText(
    '1.5 h · none required',
  );
  await desk.route(/\/board\?/, (route) => route.abort());
  await openView(desk, 'Board');
  await expect(desk.getByText('This could not be loaded'), 'no board from before').toBeVisible();

  await page.reload();
  await expect(page.getByRole('status').filter({ hasText: 'has changed FAC 1' })).toBeVisible();
  await expect(page.getByText(/At a course/).first()).toBeVisible();
});

test('an invitation’s link leads through sign-in to the invitation, and on to its set', async ({
  page,
  stack,
}) => {
  const { manager, unitId } = await foundUnit(stack);
  const { email } = await stack.createPilot();
  const { id: setId } = await manager.api.units.createSet(unitId, staffSet());
  await manager.api.units.inviteList(unitId, { addresses: email, setId });

  await page.goto(/http\S+/.exec(stack.inbox.mails.find(({ to }) => to === email).text)[0]);
  await signInByCode(page, stack, email);
  await expect(page.getByText('Join A Company?')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Accept').click();
  await expect(button(page, 'Accept requirements')).toBeVisible();
});

test('a battalion’s board scrolls under its headings, groups, filters, exports and chases', async ({
  newDevice,
  stack,
}) => {
  test.slow();
  const { manager, unitId } = await seedBattalion(stack, daysFromToday(0), { size: 28 });
  const page = await newDevice({ ...DESK, viewport: { width: 1366, height: 850 } });
  await openConsole(page, stack, manager, `units/${unitId}/board?on=${daysFromToday(30)}`);
  const names = rowHeads(page, 'Board');
  await expect(names.nth(17)).toBeInViewport({ ratio: 1 });
  await expectAccessible(page);
  await page.getByRole('group', { name: 'Board' }).press('End');
  await expect(page.locator('[aria-rowindex="29"]')).toBeInViewport();
  await expect(page.getByRole('columnheader', { name: 'Flight physical' })).toBeInViewport();

  await openView(page, 'Members');
  await button(page, 'Label aviators').click();
  await page.getByLabel('Label', { exact: true }).fill('Det 1');
  await page.getByLabel('Aaron Abbott').check();
  await answer(page, 'Save');
  await expect(rowOf(page, 'Aaron Abbott')).toContainText('Det 1');

  await openView(page, 'Board');
  await page.getByRole('combobox', { name: 'Company' }).selectOption('Det 1');
  await page.getByRole('combobox', { name: 'Group' }).selectOption('By FAC');
  await expect(names).toHaveText(['FAC 1', /Aaron Abbott/]);
  expect(
    String(await downloaded(page, 'Export CSV'))
      .trim()
      .split('\r\n'),
  ).toEqual([expect.stringContaining('UH-60M currency'), expect.stringContaining('Aaron Abbott')]);
  const [cover] = await pdfPages(await downloaded(page, 'Commander’s brief'));
  expect(cover).toContain('2nd Assault Battalion · Det 1');

  await openView(page, 'Who must fly');
  await expect(page.getByRole('region', { name: 'UH-60M · NVG' })).toContainText(
    /\d\.\d h in total/,
  );
  for (const outcome of [/^A reminder is on its way/, /^Already reminded today/]) {
    await button(page, 'Remind').click();
    await page.getByRole('button', { name: /^Remind \d+/ }).click();
    await expect(page.getByText(outcome)).toBeVisible();
    await answer(page, 'Done');
  }
});
