import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { startStack } from '@rotorbook/dev/stack';

import { openApp } from './support/app';
import { expect, test } from './support/fixtures';

// The test answers for this address itself, so nothing is sent to it.
const SENTRY = 'http://127.0.0.1:4555';

// Its page is left out of the check for console errors, since it throws one.
test('a web build with a DSN starts, and reports an unhandled error without the address', async ({
  browser,
}) => {
  test.setTimeout(15 * 60_000);
  const folder = '.expo/with-crash-reports';
  await promisify(execFile)(
    'npx',
    ['expo', 'export', '--platform', 'web', '--max-workers', '2', '--output-dir', folder],
    {
      cwd: 'apps/mobile',
      env: { ...process.env, EXPO_PUBLIC_SENTRY_DSN: `${SENTRY.replace('//', '//key@')}/1` },
    },
  );
  const stack = await startStack({
    settings: { APP_FOLDER: `apps/mobile/${folder}`, CRASH_REPORT_ORIGIN: SENTRY },
  });
  const page = await browser.newPage({ baseURL: stack.url });
  const events = [];
  await page.route(`${SENTRY}/**`, (route) => {
    events.push(route.request().postData());
    return route.fulfill({ json: {} });
  });

  try {
    await openApp(page, await stack.createPilot());
    await expect(page.getByText('No flights yet')).toBeVisible();
    await expect(async () => {
      await page.evaluate(() => reportError(new Error('Failed for pilot@example.com')));
      expect(events.join()).toContain('Failed for');
    }).toPass({ timeout: 20_000 });
    expect(events.join()).not.toContain('pilot@example.com');
  } finally {
    await page.close();
    await stack.stop();
  }
});
