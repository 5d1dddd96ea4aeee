import { pdfPages } from '@rotorbook/dev/pdfText';
import { aFlight, anAircraft } from '@rotorbook/dev/sample/builders';

import { expectAccessible } from './support/accessibility';
import { answer, button, openApp } from './support/app';
import { expect, test } from './support/fixtures';
import { onServer } from './support/flights';
import { download, file, pick, rows } from './support/imports';

const [blackHawk, cessna] = [anAircraft(), anAircraft({ designation: 'C172', civil: true })];
const logbook = {
  aircraft: [blackHawk, cessna],
  flights: [
    { date: '2025-02-20', tenths: { day: 9 } },
    { date: '2025-03-03', tenths: { day: 10, night: 20, nvg: 20 }, notes: 'Dust' },
    { date: '2025-03-05', tenths: { day: 14 } },
    { date: '2025-03-08', tenths: { day: 11 }, aircraftId: cessna.id },
    { date: '2025-03-10', tenths: { day: 18 } },
    { date: '2025-03-12', tenths: { day: 21 } },
    { date: '2025-03-14', tenths: { day: 8, night: 12, nvg: 12 } },
  ].map((fields) => aFlight({ aircraftId: blackHawk.id, dutyPosition: 'PC', ...fields })),
};

// NG is keyed as N, a flight is missing, PC is keyed as PI, and 2.1 as 1.2.
const cafrs = file(
  'cafrs.csv',
  `ACFT,DATE FLOWN,DUTY,CONDITION,TIME FLOWN
   UH-60M,3-Mar-25,PC,D,1.0
   UH-60M,3-Mar-25,PC,N,2.0
   UH-60M,10-Mar-25,PI,D,1.8
   UH-60M,12-Mar-25,PC,D,1.2
   UH-60M,14-Mar-25,PC,D,0.8
   UH-60M,14-Mar-25,PC,NG,1.2\n`,
);

const differences = (page) => page.getByRole('group', { name: /2025, (Only in|Different)/ });
const difference = (page, day) => page.getByRole('group', { name: new RegExp(`^${day} 2025`) });

test.use({ viewport: { width: 390, height: 2400 } });

test('a pilot finds four errors in CAFRS, takes one as right and prints the rest', async ({
  page,
  stack,
}) => {
  const pilot = await stack.createPilot({ logbook });
  await openApp(page, pilot, 'reports');
  await page.getByRole('button', { name: 'Compare records' }).click();
  await pick(page, cafrs);

  await expect(differences(page)).toHaveText([
    /3 Mar.*NVG2.00.0/s,
    /5 Mar.*Only in logbook/s,
    /10 Mar.*DutyPCPI/s,
    /12 Mar.*Total2.11.2/s,
  ]);
  await expect(page.getByRole('group', { name: 'Total: logbook 10.3, file 8.0' })).toBeVisible();
  await expectAccessible(page);

  await difference(page, '10 Mar').getByRole('radio', { name: 'Take theirs' }).click();
  await page.getByRole('button', { name: 'Days compared' }).click();
  await page.getByRole('textbox', { name: 'From' }).fill('1 Feb 2025');
  await answer(page, 'Compare');
  await expect(differences(page)).toHaveCount(5);

  await difference(page, '20 Feb').getByRole('radio', { name: 'Take theirs' }).click();
  await button(page, 'Save 2 changes').click();
  await answer(page, 'Delete 1 flight');
  await expect(differences(page)).toHaveCount(3);
  await onServer(stack, pilot).toMatchObject({
    flights: ['PC', 'PC', 'PI', 'PC', 'PC', 'PC'].map((dutyPosition) => ({ dutyPosition })),
  });

  const { buffer } = await download(page, 'PDF for flight operations');
  const printed = (await pdfPages(new Uint8Array(buffer))).join();
  expect(printed).toMatch(/5 Mar 2025[^]*NVG 0.0[^]*NVG 2.0[^]*Total 1.2[^]*Total 2.1/);
  expect(printed).not.toMatch(/10 Mar|Dust/);
});

test('an import ticks no mis-keyed twin, and leads to the comparison', async ({ page, stack }) => {
  await openApp(page, await stack.createPilot({ logbook }), 'import');
  await pick(page, cafrs);
  await expect(rows(page, 'Likely duplicate')).not.toBeChecked();
  await expect(page.getByText('That has Duty PC, but this has Duty PI')).toBeVisible();
  await expect(button(page, 'Choose other files')).toBeVisible();

  await button(page, 'Compare').click();
  await difference(page, '12 Mar').getByRole('radio', { name: 'Take theirs' }).click();
  await button(page, 'Save 1 change').click();
  await expect(differences(page)).toHaveCount(3);
  await button(page, 'Undo').click();
  await expect(differences(page)).toHaveCount(4);
});
