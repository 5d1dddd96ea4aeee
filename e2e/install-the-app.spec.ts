import { appendFile, cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { inProject } from '@rotorbook/dev/project';
import { startStack } from '@rotorbook/dev/stack';

import { button, openApp, openTab, signInByCode } from './support/app';
import { expect, test as base } from './support/fixtures';

const test = base.extend({
  serviceWorkers: 'allow',
  /** A server with a copy of the web build, which a test can change. */
  async site({}, provide) {
    const folder = await mkdtemp(join(tmpdir(), 'rotorbook-'));
    await cp(inProject('apps/mobile/dist'), folder, { recursive: true });
    const stack = await startStack({ settings: { APP_FOLDER: folder } });
    await provide({ ...stack, folder });
    await stack.stop();
    await rm(folder, { recursive: true });
  },
  baseURL: ({ site }, provide) => provide(site.url),
});

test('the browser finds the app fit for a home screen', async ({ page, context }) => {
  await page.goto('/');
  await button(page, 'Send code').waitFor();
  const devtools = await context.newCDPSession(page);

  const { errors, data } = await devtools.send('Page.getAppManifest');
  expect(errors).toEqual([]);
  expect(JSON.parse(data)).toMatchObject({ name: 'Rotorbook', display: 'standalone' });
  // A test's profile is a private one, in which nothing installs.
  const { installabilityErrors } = await devtools.send('Page.getInstallabilityErrors');
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);

  const touchIcon = await page.locator('link[rel="apple-touch-icon"]').getAttribute('href');
  for (const path of [touchIcon, ...JSON.parse(data).icons.map(({ src }) => `/app/${src}`)]) {
    expect((await page.request.get(path)).headers()['content-type']).toBe('image/png');
  }
});

test('signing in asks the browser to keep the storage', async ({ page, site }) => {
  const pilot = await site.createPilot();
  await page.addInitScript(() => {
    window.timesAsked = 0;
    navigator.storage.persist = async () => ++window.timesAsked > 0;
  });
  await page.goto('/');
  await button(page, 'Send code').waitFor();
  expect(await page.evaluate(() => window.timesAsked)).toBe(0);

  await signInByCode(page, site, pilot.email);
  await expect(page.getByText('No flights yet')).toBeVisible();
  expect(await page.evaluate(() => window.timesAsked)).toBe(1);
});

test('a new version is offered on return to the app, and the reload keeps the place', async ({
  page,
  site,
}) => {
  const offer = page.getByText('A new version of Rotorbook is ready.');
  await openApp(page, await site.createPilot());
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await openTab(page, 'Profile');
  await expect(offer).toBeHidden();

  await appendFile(join(site.folder, 'sw.js'), '\n// The next release.');
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect(offer).toBeVisible();

  await Promise.all([page.waitForEvent('load'), button(page, 'Reload').click()]);
  await expect(page.getByRole('heading', { name: 'Profile' })).toBeVisible();
  await expect(offer).toBeHidden();
});
