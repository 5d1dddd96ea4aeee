import { expectAccessible } from './support/accessibility';
import { answer, button, openApp, openTab } from './support/app';
import { expect, test } from './support/fixtures';
import { hoursField, onServer } from './support/flights';

test('the first-run card leads a new pilot to a working dashboard', async ({ page, stack }) => {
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
  await hoursField(page, 'Aircraft').fill('70.25');
  await page.getByRole('switch', { name: 'Flight physical' }).click();
  await button(page, 'Add requirements').click();
  await expect(page.getByText('Hours go in tenths: try 70.3')).toBeVisible();
  await expectAccessible(page);
  await hoursField(page, 'Aircraft').fill('70');
  await button(page, 'Add requirements').click();

  await expect(page.getByRole('heading', { name: 'Readiness', exact: true })).toBeVisible();
  await expect(page.getByText(/0\.0 of 70\.0 · 0%/)).toBeVisible();
  await expect(card).toBeHidden();
  await onServer(stack, pilot).toMatchObject({
    profile: { displayName: 'Dana Okafor', birthMonth: 6 },
    aircraft: [{ designation: 'AH-64E' }],
    requirements: { length: 4 },
  });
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
