import { aFlight, aLogbook, anAircraft, aRequirement, aTag } from '@rotorbook/dev/sample/builders';
import { formatDay } from '@rotorbook/domain';

import { expectAccessible } from './support/accessibility';
import { answer, button, daysFromToday, openApp } from './support/app';
import { expect, test } from './support/fixtures';
import { onServer } from './support/flights';

const hawk = anAircraft();
const lima = anAircraft({ designation: 'UH-60L' });
const hoist = aTag();
const logbook = aLogbook({
  aircraft: [hawk, lima],
  tags: [hoist],
  requirements: [
    aRequirement({ aircraftIds: [lima.id] }),
    aRequirement({ name: 'Rescue hoist', category: 'tag', tagId: hoist.id }),
  ],
  flights: [-5, -20].map((days) =>
    aFlight({ aircraftId: lima.id, date: daysFromToday(days), tagIds: [hoist.id] }),
  ),
});

const row = (page, group, name) =>
  page.getByRole('group', { name: group, exact: true }).getByRole('button', { name });

test('an aircraft is renamed, archived with its requirement, and restored', async ({
  page,
  stack,
}) => {
  const pilot = await stack.createPilot({ logbook });
  await openApp(page, pilot, 'profile');
  await row(page, 'Records', 'Aircraft & Tags').click();
  await expect(row(page, 'Aircraft', 'UH-60L')).toContainText('2 flights · 3.0 h');
  await expectAccessible(page);

  await row(page, 'Aircraft', 'UH-60L').click();
  await page.getByRole('textbox', { name: 'Model' }).fill('uh60m');
  await page.getByRole('switch', { name: 'Simulator' }).click();
  await answer(page, 'Save');
  await expect(page.getByRole('dialog').getByRole('alert')).toContainText([
    'You already have UH-60M',
    'it cannot be a simulator',
  ]);
  await expectAccessible(page);
  await page.getByRole('textbox', { name: 'Model' }).fill('UH-60A/L');
  await page.getByRole('switch', { name: 'Simulator' }).click();
  await page.getByRole('button', { name: /^Archive/ }).click();
  await expect(page.getByRole('dialog', { name: 'Archive UH-60A/L?' })).toContainText(
    '1 requirement depends on it',
  );
  await answer(page, 'Archive');
  await expect(row(page, 'Archived', 'UH-60A/L')).toBeVisible();
  await onServer(stack, pilot).toMatchObject({
    requirements: [{ name: 'Rescue hoist' }],
    flights: [{}, {}],
  });

  await row(page, 'Archived', 'UH-60A/L').click();
  await page.getByRole('button', { name: /^Restore/ }).click();
  await expect(page.getByRole('switch', { name: 'Aircraft currency' })).toBeChecked();
  await answer(page, 'Restore');
  await expect(row(page, 'Aircraft', 'UH-60A/L')).toContainText('2 flights');
  await onServer(stack, pilot).toMatchObject({ requirements: [{}, {}] });
});

test('two aircraft merge with their flights and requirement, and an unused one is deleted', async ({
  page,
  stack,
}) => {
  const pilot = await stack.createPilot({ logbook });
  await openApp(page, pilot, 'aircraft-and-tags');
  await row(page, 'Aircraft', 'UH-60L').click();
  await expect(button(page, 'Delete')).toBeHidden();
  await page.getByRole('button', { name: /^Merge/ }).click();
  await page.getByRole('radio', { name: 'UH-60M' }).click();
  await expect(page.getByText('takes its 2 flights and 1 requirement')).toBeVisible();
  await expectAccessible(page);
  await answer(page, 'Merge into UH-60M');
  await expect(row(page, 'Aircraft', 'UH-60M')).toContainText('2 flights · 3.0 h');
  await onServer(stack, pilot).toMatchObject({
    aircraft: [{ id: hawk.id }],
    flights: [{ aircraftId: hawk.id }, { aircraftId: hawk.id }],
    requirements: expect.arrayContaining([expect.objectContaining({ aircraftIds: [hawk.id] })]),
  });

  await button(page, 'Undo').click();
  await expect(row(page, 'Aircraft', 'UH-60L')).toContainText('2 flights');
  await row(page, 'Aircraft', 'UH-60M').click();
  await answer(page, 'Delete');
  await answer(page, 'Delete aircraft');
  await onServer(stack, pilot).toMatchObject({ aircraft: [{ id: lima.id }] });
});

test('an aircraft whose name says nothing is asked about once', async ({ page, stack }) => {
  const pilot = await stack.createPilot({
    logbook: aLogbook({ aircraft: [anAircraft({ designation: 'Mi-17' })] }),
  });
  await openApp(page, pilot);
  await expect(page.getByText('Is Mi-17 military or civil?')).toBeVisible();
  await button(page, 'Military').click();
  await expect(button(page, 'Civil')).toBeHidden();
  await onServer(stack, pilot).toMatchObject({ aircraft: [{ civil: false }] });
});

test('a tag shows when it was last done, and leaves its flights when deleted', async ({
  page,
  stack,
}) => {
  const pilot = await stack.createPilot({ logbook });
  await openApp(page, pilot, 'aircraft-and-tags');
  await button(page, 'New tag').click();
  await page.keyboard.type(' HOIST\n');
  await expect(page.getByText('You already have Hoist')).toBeVisible();
  await answer(page, 'Close');
  await answer(page, 'Discard');

  await button(page, 'Last done').click();
  const lastDone = button(page, `Hoist ${formatDay(daysFromToday(-5))} · 2 flights 5 days ago`);
  await expect(lastDone).toBeVisible();
  await expectAccessible(page);
  await lastDone.click();
  await expect(page.getByRole('main').getByRole('button', { name: /1\.5 hours/ })).toHaveCount(2);
  await button(page, 'Back').click();
  await expect(lastDone).toBeVisible();
  await button(page, 'Back').click();

  await row(page, 'Tags', 'Hoist').click();
  await page.getByRole('radio', { name: 'violet' }).click();
  await answer(page, 'Save');
  await onServer(stack, pilot).toMatchObject({ tags: [{ color: 'violet' }] });

  await row(page, 'Tags', 'Hoist').click();
  await answer(page, 'Delete');
  await expect(page.getByRole('dialog', { name: 'Delete Hoist?' })).toContainText(
    /removed from 2 flights.*Rescue hoist/,
  );
  await page.getByRole('switch', { name: 'Remove it too' }).click();
  await expectAccessible(page);
  await answer(page, 'Delete tag');
  await onServer(stack, pilot).toMatchObject({
    tags: [],
    requirements: [{}, {}],
    flights: [{ tagIds: [] }, { tagIds: [] }],
  });
});

test('a small phone shows each model whole, on a chip and in a sentence', async ({
  page,
  stack,
}) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await openApp(page, await stack.createPilot({ logbook }), 'aircraft-and-tags');
  await button(page, 'New aircraft').click();
  const label = await page.getByRole('radio').getByText('MH-60M').boundingBox();
  expect(label.height).toBeLessThan(20);

  await page.getByRole('textbox', { name: 'Model' }).fill('uh60m');
  await answer(page, 'Add aircraft');
  await expect(page.getByRole('alert').getByText('UH-60M')).toHaveCSS('white-space', 'nowrap');
});
