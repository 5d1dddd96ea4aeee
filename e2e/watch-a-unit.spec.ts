import { readFile } from 'node:fs/promises';

import { seedUnits } from '@rotorbook/dev/sample/units';

import { expectAccessible } from './support/accessibility';
import { answer, button, daysFromToday } from './support/app';
import { DESK, openConsole, openView, rowHeads, rowOf } from './support/console';
import { expect, test as base } from './support/fixtures';

const test = base.extend({
  manager: [
    async ({ stack }, provide) => provide((await seedUnits(stack, daysFromToday(0))).manager),
    { scope: 'worker' },
  ],
});

test.use(DESK);
test.beforeEach(({ page, stack, manager }) => openConsole(page, stack, manager));

const hero = (page) => page.getByRole('region', { name: 'Readiness' });

async function exported(page) {
  const download = page.waitForEvent('download');
  await button(page, 'Export CSV').click();
  return (await readFile(await (await download).path(), 'utf8')).trim().split('\r\n');
}

test('the roster counts, sorts, searches and filters, and keeps all of it in the address', async ({
  page,
}) => {
  const names = rowHeads(page, 'Aviators');
  await expect(hero(page).getByRole('button')).toHaveText([
    '7 Good',
    '2 Due soon',
    '2 Expired',
    '1 Not set up',
    '1 Unconfirmed',
  ]);
  await expect(rowOf(page, 'Gallagher')).toContainText(/Unconfirmed.*days ago/);

  await page.getByRole('searchbox').pressSequentially('pawel');
  await expect(names).toHaveText([/Paweł Novak/]);
  await page.getByRole('combobox', { name: 'Aircraft' }).selectOption('UH-60L');
  await button(page, 'Clear filters').click();
  await expect(names).toHaveCount(13);

  await button(page, '2 Expired').click();
  await button(page, 'Aviator').press('Enter');
  await expect(names).toHaveText([/Okafor/, /Serrano/]);
  await page.keyboard.press('Enter');
  await page.reload();
  await expect(names).toHaveText([/Serrano/, /Okafor/]);
  expect((await exported(page)).slice(1)).toEqual([
    expect.stringContaining('CW3 Miguel Serrano,"UH-60L, UH-60M",Expired'),
    expect.stringContaining('CW2 Dana Okafor,UH-60M,Expired'),
  ]);
});

test('another day shows who will still be NVG current', async ({ page }) => {
  await page.getByRole('combobox', { name: 'Requirement' }).selectOption('NVG currency');
  await expect(rowOf(page, 'Novak')).toContainText('Due soon');
  await expect(rowOf(page, 'Baptiste')).toContainText('Not tracked');

  await button(page, 'Check another day').click();
  await page.getByLabel('Day', { exact: true }).fill(daysFromToday(-1));
  await answer(page, 'Show this day');
  await expect(page.getByText('Choose today or a later day')).toBeVisible();
  await answer(page, 'In 30 days');

  await expect(rowOf(page, 'Novak')).toContainText('Expired');
  await expect(rowOf(page, 'Raman')).toContainText('Due soon');
  await expect(hero(page)).toContainText(/NVG currency · \d+ of 13 current/);
  await expect(button(page, 'Check another day')).toBeFocused();
  await openView(page, 'Shortfalls');
  await expect(button(page, 'Back to today')).toBeVisible();
});

test('shortfalls look further ahead, export, and print without the controls', async ({ page }) => {
  await openView(page, 'Shortfalls');
  const rows = rowHeads(page, 'Shortfalls');
  await expect(rows.first()).toHaveText(/Okafor|Serrano/);
  await expect(rowOf(page, 'Lindqvist').first()).toContainText(/Behind pace.*\d\.\d h/);
  await expect(rowOf(page, 'Raman').filter({ hasText: 'NVG currency' })).toHaveCount(0);

  await page.getByRole('radio', { name: '90 days' }).check();
  await expect(rowOf(page, 'Raman').filter({ hasText: 'NVG currency' })).toHaveCount(1);
  const lines = await exported(page);

  await page.emulateMedia({ media: 'print' });
  await page.evaluate(() => dispatchEvent(new Event('beforeprint')));
  await expect(rows).toHaveCount(lines.length - 1);
  await expect(page.getByRole('navigation').or(page.getByRole('button'))).toHaveCount(0);
});

test('all units counts an aviator who is in both once', async ({ page }) => {
  await openView(page, 'All units');
  await expect(page.getByText('19 aviators in 2 units')).toBeVisible();
  await expect(rowHeads(page, 'Units compared')).toHaveText([/13 aviators/, /7 aviators/]);

  await rowOf(page, 'Medevac').click();
  await expect(rowHeads(page, 'Aviators')).toHaveCount(7);
});

test('hours lead to an aviator’s charts, which can be read by keyboard', async ({ page }) => {
  await openView(page, 'Hours');
  await page.getByRole('combobox', { name: 'Category' }).selectOption('NVG hours');
  await expect(page.getByRole('region', { name: 'NVG hours by month' })).toContainText(/UH-60M \d/);

  await rowOf(page, 'Lindqvist').getByRole('link').press('Enter');
  const progress = page.getByRole('region', { name: 'Progress against the minimum' });
  await progress.getByRole('application').press('ArrowRight');
  await expect(progress.getByRole('status')).toContainText('Minimum: 48.0 h');
  await progress.getByRole('combobox').selectOption('NVG hours');
  await expect(progress).toContainText('Minimum 9.0');
});

test('a view that cannot be loaded says so, and loads on another try', async ({ page }) => {
  await expect(hero(page)).toBeVisible();
  await page.route('**/units/**', (route) => route.abort());
  await openView(page, 'Shortfalls');
  await expect(page.getByRole('alert')).toContainText('This may be out of date');
  await openView(page, 'Members');
  await expect(page.getByRole('alert')).toContainText('No connection');

  await page.unroute('**/units/**');
  await button(page, 'Try again').click();
  await expect(rowOf(page, 'Whitfield')).toBeVisible();
});

for (const [colorScheme, width] of [
  ['light', 1280],
  ['dark', 390],
]) {
  test(`every view is accessible and fits, in ${colorScheme} at ${width} wide`, async ({
    page,
  }) => {
    test.slow();
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize({ width, height: 900 });
    const scan = async () => {
      await expect(page.locator('h2, table').first()).toBeVisible();
      await expect(page.getByRole('status', { name: 'Loading' })).toHaveCount(0);
      await expectAccessible(page);
      const overflows = (parts) => parts.some((part) => part.scrollWidth > part.clientWidth);
      expect(
        await page
          .locator('html, nav, :has(> table):not([aria-label=Board])')
          .evaluateAll(overflows),
      ).toBe(false);
    };

    await rowOf(page, 'Serrano').click();
    await scan();
    for (const view of [
      'Board',
      'Shortfalls',
      'Who must fly',
      'Hours',
      'Requirements',
      'Invitations',
      'Members',
      'Settings',
      'All units',
      'Account',
      'Roster',
    ]) {
      await openView(page, view);
      await scan();
    }
    for (const dialog of ['Check another day', 'Invite', 'New unit']) {
      await button(page, dialog).click();
      await expectAccessible(page);
      await page.keyboard.press('Escape');
    }
  });
}
