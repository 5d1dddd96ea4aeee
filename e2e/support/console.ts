import type { Page } from '@playwright/test';
import type { Pilot, Stack } from '@rotorbook/dev/stack';

export const DESK = { viewport: { width: 1360, height: 860 }, isMobile: false, hasTouch: false };

/** Opens the console at `path` in a browser where this manager has already signed in. */
export async function openConsole(
  page: Page,
  { url }: Pick<Stack, 'url'>,
  manager: Pilot,
  path = '',
): Promise<void> {
  await page.goto(`${url}/console/`);
  await page.evaluate(
    (token) => localStorage.setItem('rotorbook.console.v1.session', token),
    manager.token,
  );
  await page.goto(`${url}/console/${path}`);
}

export const openView = (page: Page, name: string) =>
  page.getByRole('banner').getByRole('link', { name, exact: true }).click();

/** The first cell of each row of a table. */
export const rowHeads = (page: Page, table: string) =>
  page.getByRole('table', { name: table, exact: true }).getByRole('rowheader');

export const rowOf = (page: Page, text: string) => page.getByRole('row').filter({ hasText: text });
