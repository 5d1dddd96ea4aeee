import type { Page } from '@playwright/test';
import type { Pilot, Stack } from '@rotorbook/dev/stack';
import { localDay, shiftDays, type Day } from '@rotorbook/domain';

type TabName = 'Logbook' | 'Readiness' | 'Reports' | 'Profile';

/** With E2E_LIVE=1 the app comes from a running `npm run dev`, so that no build is needed. */
export const live = Boolean(process.env.E2E_LIVE);

/** The development server has the app at its root. */
export const appPath = (path = '') => (live ? `/${path}` : `/app/${path}`);

export const daysFromToday = (days: number): Day => shiftDays(localDay(new Date()), days);

/** Opens the app at `path` as a device on which this pilot has already signed in. */
export async function openApp(page: Page, pilot: Pilot, path = ''): Promise<void> {
  const { user, entitlement, serverTime } = await pilot.api.account.read();
  await page.route('**/blank', (route) => route.fulfill({ contentType: 'text/html', body: '' }), {
    times: 1,
  });
  await page.goto('/blank');
  await page.evaluate(
    ({ token, user, ...heard }) => {
      const access = { ...heard, heardAt: Date.now(), latestSeen: Date.now() };
      localStorage.setItem('rotorbook.token', token);
      const opening = indexedDB.open('rotorbook');
      opening.addEventListener('upgradeneeded', () => opening.result.createObjectStore('values'));
      return new Promise((resolve) =>
        opening.addEventListener('success', () => {
          const writing = opening.result.transaction('values', 'readwrite');
          writing
            .objectStore('values')
            .put(JSON.stringify({ version: 1, value: { user, access } }), 'session');
          writing.addEventListener('complete', () => resolve(null));
        }),
      );
    },
    { token: pilot.token, user, entitlement, serverTime: Date.parse(serverTime) },
  );
  await page.goto(appPath(path));
}

/** Signs in as a person does, from the sign-in screen that is showing. */
export async function signInByCode(
  page: Page,
  stack: Pick<Stack, 'inbox'>,
  email: string,
): Promise<void> {
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  const code = page.getByRole('textbox', { name: 'Code' });
  await code.waitFor();
  await code.fill(stack.inbox.codeFor(email));
}

export const openTab = (page: Page, name: TabName) => page.getByRole('tab', { name }).click();

export const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });

/** Presses a button of the sheet that is on top. */
export const answer = (page: Page, name: string) =>
  page
    .getByRole('dialog')
    .or(page.getByRole('alertdialog'))
    .last()
    .getByRole('button', { name, exact: true })
    .click();

/** Drops the connection and brings it back, and waits until the app has asked about its account. */
export async function reconnect(page: Page): Promise<void> {
  await page.context().setOffline(true);
  await Promise.all([page.waitForResponse('**/account'), page.context().setOffline(false)]);
}
