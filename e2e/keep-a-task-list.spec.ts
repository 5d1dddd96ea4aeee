import { aFlight, aLogbook, anAircraft } from '@rotorbook/dev/sample/builders';

import { expectAccessible } from './support/accessibility';
import { answer, button, openApp, openTab } from './support/app';
import { expect, test } from './support/fixtures';
import { fillFlight, onServer, saveFlight } from './support/flights';
import { liveOn, section } from './support/readiness';

const CELLS = [
  'Task\tTitle\tD\tN\tNG',
  '1058\tVMC approach\t2\t\t2',
  '1062\tSlopes\ttwo\t\t',
  ...Array.from({ length: 79 }, (_, index) => `${2000 + index}\tDay task\t1\t\t`),
].join('\n');

test('80 pasted tasks are one line, and are ticked off in the modes that were flown', async ({
  page,
  stack,
}) => {
  const hawk = anAircraft();
  const flights = [aFlight({ date: '2026-04-01', aircraftId: hawk.id })];
  const pilot = await stack.createPilot({
    logbook: aLogbook({ profile: { birthMonth: 3 }, aircraft: [hawk], flights }),
  });
  await liveOn(page, '2026-04-10');
  await openApp(page, pilot, 'readiness');
  await button(page, 'Add requirement').click();
  await page.getByRole('button', { name: /^Paste a task list/ }).click();
  await page.getByRole('textbox', { name: 'Task list' }).fill(CELLS);
  await expect(section(page, 'Left out')).toContainText('“two” under D is not a whole number');
  await button(page, 'Add 80 tasks').click();
  await expect(section(page, 'Status')).toContainText(/0 of 83.*80 tasks owed by 31 Mar 2027/);
  await button(page, 'Back').click();
  await expect(page.getByText('1 not set up · 1 good')).toBeVisible();

  await openTab(page, 'Logbook');
  await button(page, 'Log flight').click();
  await fillFlight(page, { hours: { Night: '1.5', NVG: '1.5' } });
  await expect(page.getByRole('checkbox', { name: /Day task|VMC/ })).toHaveCount(0);
  await page.getByRole('button', { name: /^Tasks/ }).click();
  await expect(page.getByRole('dialog').getByRole('group')).toHaveText([/^1058 VMC approach/]);
  await answer(page, 'NG');
  await answer(page, 'NG × 1');
  await expect(section(page, '1058 VMC approach')).toContainText('None owed');
  await expectAccessible(page);
  await answer(page, 'Done');
  await saveFlight(page);

  await openTab(page, 'Readiness');
  await expect(section(page, 'Task list')).toContainText('2 of 83');
  await page.getByRole('button', { name: /^See what is owed/ }).click();
  await page.getByLabel('Search tasks').fill('approach');
  await expect(page.getByRole('button', { name: /^\d{4} / })).toHaveAccessibleName(
    '1058 VMC approach: D 0 of 2, NG 2 of 2',
  );
  await expectAccessible(page);
  await onServer(stack, pilot).toMatchObject({
    requirements: { length: 81 },
    flights: [{ tagCounts: [{ mode: 'NG', count: 2 }] }, {}],
  });
});
