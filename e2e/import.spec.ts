import { aLogbook, anAircraft } from '@rotorbook/dev/sample/builders';
import { formPdf } from '@rotorbook/dev/sample/forms';

import { expectAccessible } from './support/accessibility';
import { answer, button, openApp } from './support/app';
import { expect, test } from './support/fixtures';
import { fillFlight, flightRows, onServer, saveFlight } from './support/flights';
import { file, pick, rows, sample, text } from './support/imports';

async function sayAircraftIs(page, model, kind) {
  await page.getByRole('button', { name: 'New aircraft' }).click();
  await page.getByRole('button', { name: `${model}: ` }).click();
  await page.getByRole('radio', { name: kind }).click();
  await expect(button(page, `${model}: ${kind}`)).toBeVisible();
  await expectAccessible(page);
  await answer(page, 'Done');
}

for (const name of ['form-table.csv', 'form-filled.pdf']) {
  test(`check 5: ${name} previews 1 duplicate and 2 new, and imports 2`, async ({
    page,
    stack,
  }) => {
    const pilot = await stack.createPilot({ logbook: { aircraft: [anAircraft()] } });
    await openApp(page, pilot);
    await button(page, 'Add').click();
    await fillFlight(page, { date: '2025-10-03', duty: 'PC', hours: { Day: '2.1' } });
    await button(page, 'Add tail number').click();
    await page.getByRole('dialog').getByRole('textbox').fill('13-20624');
    await page.keyboard.press('Enter');

    // The typed flight is still waiting on the device when the file is picked.
    await page.route('**/sync', (route) => route.fulfill({ status: 503 }));
    await saveFlight(page);
    await button(page, 'Import flights').click();
    await page.unroute('**/sync');
    await pick(page, sample(name));

    await expect(page.getByRole('heading', { name: 'Which crew member are you?' })).toBeVisible();
    await expectAccessible(page);
    await button(page, 'REYES M').click();
    await expect(text(page, '1 duplicate')).toBeVisible();
    await expect(text(page, '2 new')).toBeVisible();
    await expect(rows(page, 'Duplicate')).not.toBeChecked();
    await expect(page.getByText('Matches 2.1 h as PC in UH-60M 1320624')).toBeVisible();
    await expectAccessible(page);

    await button(page, 'Import 2 flights').click();
    await expect(text(page, '2 flights imported')).toBeVisible();
    await expect(page.getByText('the Logbook counts 1')).toBeVisible();
    await expectAccessible(page);
    await button(page, 'Done').click();
    // The two new rows are the parts of one sortie.
    await expect(flightRows(page)).toHaveCount(2);
    await onServer(stack, pilot).toMatchObject({ flights: { length: 3 } });
  });
}

test('a pilot overrules each assumption, leaves a row out, and later undoes the import', async ({
  page,
  stack,
}) => {
  const pilot = await stack.createPilot({
    logbook: aLogbook({ profile: { displayName: 'Maria Reyes' } }),
  });
  const form = await formPdf([
    {
      date: '9 JUN 25',
      flights: [
        {
          hoist: '3',
          crew: [
            ['REYES M', 'PC H 1.0'],
            ['WU L', 'PI D 1.0'],
          ],
        },
      ],
    },
  ]);
  const cafrs =
    'DATE,ACFT,DUTY,CONDITION,HRS\n1/2/2025,AVCATT,PI,D,2\n3/4/2025,UH-60M,PI,D,3\n5/6/2025,UH-60M,PI,ZZ,4\n';
  await page.setViewportSize({ width: 390, height: 1600 });
  await openApp(page, pilot);
  await button(page, 'Import').click();
  await pick(page, [file('june.pdf', form), file('cafrs.csv', cafrs), file('empty.csv', '')]);

  await expect(page.getByText('Nothing was read from empty.csv')).toBeVisible();
  await expect(page.getByText('Line 4 of cafrs.csv')).toBeVisible();
  await expect(page.getByText('Unknown condition symbol "ZZ"')).toBeVisible();
  await page.getByRole('checkbox', { name: '4 Mar 2025' }).click();
  await button(page, 'Make it night').click();
  await page.getByRole('switch', { name: 'Add the Hoist tag' }).click();
  await page.getByRole('button', { name: 'Dates Month first' }).click();
  await page.getByRole('radio', { name: 'Day first' }).click();
  await expect(text(page, '1 Feb 2025')).toBeVisible();
  await answer(page, 'Done');
  await sayAircraftIs(page, 'AVCATT', 'Military simulator');
  await expectAccessible(page);
  await button(page, 'Import 2 flights').click();
  await onServer(stack, pilot).toMatchObject({
    tags: [{ name: 'Hoist' }],
    flights: [
      { date: '2025-06-09', tenths: { day: 0, night: 10, hood: 10 }, tagIds: [expect.any(String)] },
      { date: '2025-02-01', tenths: { sim: 20 }, tagIds: [] },
    ],
  });

  await button(page, 'Import more').click();
  await button(page, 'Undo june.pdf and 2 more files').click();
  await answer(page, 'Remove 2 flights');
  await expect(text(page, 'Undone')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Close').click();
  await expect(page.getByText('No flights yet')).toBeVisible();
});

test('a pilot matches the columns of an unknown table once', async ({ page, stack }) => {
  const table = (day) => file('mine.csv', `When,Bird,Day\n2025-05-${day},UH-72A,1.5\n`);
  await openApp(page, await stack.createPilot(), 'import');
  await pick(page, table('01'));
  await button(page, 'Preview flights').click();
  await expect(page.getByRole('alert')).toContainText('No column is matched to the date');
  await expectAccessible(page);

  for (const [column, role] of [
    ['When 2025-05-01', 'Date'],
    ['Bird UH-72A', 'Aircraft model'],
  ]) {
    await page.getByRole('button', { name: column }).click();
    await page.getByRole('dialog').getByRole('radio', { name: role, exact: true }).click();
  }
  await page.getByRole('radio', { name: 'PC', exact: true }).click();
  await button(page, 'Preview flights').click();
  await button(page, 'Import 1 flight').click();

  await button(page, 'Import more').click();
  await pick(page, table('02'));
  await expect(rows(page, 'New')).toHaveAccessibleName(/2 May 2025, 1.5 hours, UH-72A, PC/);
});

test('a pilot says once that a sheet with no total counts NVG on top of night', async ({
  page,
  stack,
}) => {
  const sheet = (day) =>
    file('mine.csv', `Date,Aircraft,Duty,Day,Night,NVG\n2025-05-${day},UH-72A,PI,,1.0,0.5\n`);
  await openApp(page, await stack.createPilot(), 'import');
  await pick(page, sheet('01'));
  await expect(rows(page, 'New')).toHaveAccessibleName(/1.0 hours/);
  await page.getByRole('switch', { name: 'Add all time columns' }).click();
  await expect(rows(page, 'New')).toHaveAccessibleName(/1.5 hours/);
  await button(page, 'Import 1 flight').click();

  await button(page, 'Import more').click();
  await pick(page, sheet('02'));
  await expect(rows(page, 'New')).toHaveAccessibleName(/2 May 2025, 1.5 hours/);
});

test('a pilot moves in from an untidy sheet, with every hour accounted for', async ({
  page,
  stack,
}) => {
  const sheet = `Date,Aircraft,Duty,Time aloft,Night
    Brought forward,UH-72A,PI,110.5,20
    2025-05-01,Blackhawk,PC,1.4,
    2025-05-02,Blackhawk,PC,2.1,0.8
    2025-05-33,Blackhawk,PC,1.1,
    2025-05-04,Blackhawk,PC,0.6,
    Total,,,115.7,20.8\n`;
  const pilot = await stack.createPilot({ logbook: { aircraft: [anAircraft()] } });
  await page.setViewportSize({ width: 390, height: 1800 });
  await openApp(page, pilot, 'import');
  await pick(page, file('mine.csv', sheet));
  await expect(page.getByText('neither day hours nor a total')).toBeVisible();
  await button(page, 'Preview flights').click();

  await expect(page.getByRole('button', { name: '115.7 h in the file' })).toHaveText(
    /4.1 new · 110.5 earlier time · 1.1 unreadable · 1 line passed over · The file’s own totals agree/,
  );
  await page.getByRole('checkbox', { name: '4 May 2025' }).click();
  await rows(page, 'Earlier time').click();
  await sayAircraftIs(page, 'Blackhawk', 'Same as your UH-60M');

  await button(page, 'Correct Line 5').click();
  const date = page.getByRole('textbox', { name: 'Date' });
  await date.fill('2025-05-32');
  await answer(page, 'Read it again');
  await expect(page.getByRole('dialog').getByRole('alert')).toContainText('2025-05-32');
  await expectAccessible(page);
  await date.fill('2025-05-03');
  await answer(page, 'Read it again');

  // The server saves the first try, but its answer is lost.
  const loseReply = (route) => route.fetch().then(() => route.fulfill({ status: 502 }));
  await page.route('**/imports/confirm', loseReply, { times: 1 });
  await button(page, 'Import 3 flights and 1 total').click();
  await expect(page.getByText('not answering')).toBeVisible();
  await page.getByRole('checkbox', { name: '1 May 2025' }).click();
  await button(page, 'Import 2 flights and 1 total').click();

  await expect(text(page, '2 flights imported')).toBeVisible();
  await onServer(stack, pilot).toMatchObject({
    aircraft: { length: 2 },
    broughtForward: [{ asOf: '2025-04-30', tenths: { day: 905, night: 200 } }],
    flights: [
      { date: '2025-05-03', tenths: { day: 11 } },
      { date: '2025-05-02', tenths: { day: 13, night: 8 } },
    ],
  });
});

test('a dropped file of 5,000 rows is previewed with only a screenful drawn', async ({
  page,
  stack,
}) => {
  await page.setViewportSize({ width: 1280, height: 800 });
  await openApp(page, await stack.createPilot(), 'import');
  const dataTransfer = await page.evaluateHandle(() => {
    const transfer = new DataTransfer();
    const lines = '3 OCT 25,UH-60M,PI,D,1\n'.repeat(5000);
    transfer.items.add(
      new File([`DATE,ACFT,DUTY,CONDITION,HRS\n${lines}never,UH-60M,PI,D,1\n`], 'career.csv'),
    );
    return transfer;
  });
  await page.getByText('Or drop files here').dispatchEvent('drop', { dataTransfer });

  await expect(button(page, 'Import 5,000 flights')).toBeVisible();
  expect(await rows(page, 'New').count()).toBeLessThan(40);
  await page.getByRole('radio', { name: 'Errors' }).click();
  await expect(text(page, 'Line 5002')).toBeVisible();
});

test('a scan is refused with its cause, and offline the screen asks for a connection', async ({
  page,
  stack,
}) => {
  await openApp(page, await stack.createPilot(), 'import');
  await pick(page, sample('form-scanned.pdf'));
  await expect(page.getByRole('alert')).toContainText('This is a scan');

  await page.context().setOffline(true);
  await expect(page.getByText('needs a connection')).toBeVisible();
  await page.context().setOffline(false);
  await expect(page.getByText('needs a connection')).toBeHidden();
  await pick(page, 'docs/examples/flights.csv');
  await expect(button(page, 'Import 4 flights')).toBeVisible();
});
