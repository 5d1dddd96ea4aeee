import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { promisify } from 'node:util';

import { aFlight, anAircraft } from '@rotorbook/dev/sample/builders';
import { startStack } from '@rotorbook/dev/stack';

import { answer, button, openApp } from './support/app';
import { expect, test } from './support/fixtures';

// Fixed, because the DSN is compiled in, and a new one each time would be a cold build each time.
const RECEIVER_PORT = 4555;

const hawk = anAircraft();
const flight = aFlight({ aircraftId: hawk.id, notes: 'Brownout at LZ Falcon' });

/** Takes envelopes as Sentry does, on loopback. */
async function startReceiver() {
  const received = [];
  const server = createServer(async (request, response) => {
    received.push({ url: request.url, headers: request.headers, body: await text(request) });
    response.writeHead(200, { 'access-control-allow-origin': '*' }).end('{}');
  });
  await once(server.listen(RECEIVER_PORT, '127.0.0.1'), 'listening');
  return { server, received, host: `127.0.0.1:${RECEIVER_PORT}` };
}

// Its page is left out of the check for console errors, since it throws one.
test('a crash and a failed report reach the receiver, without notes or addresses', async ({
  browser,
}) => {
  test.setTimeout(15 * 60_000);
  const { server, received, host } = await startReceiver();
  const folder = '.expo/with-crash-reports';
  await promisify(execFile)(
    'npx',
    ['expo', 'export', '--platform', 'web', '--max-workers', '2', '--output-dir', folder],
    { cwd: 'apps/mobile', env: { ...process.env, EXPO_PUBLIC_SENTRY_DSN: `http://key@${host}/1` } },
  );
  const stack = await startStack({
    settings: { APP_FOLDER: `apps/mobile/${folder}`, CRASH_REPORT_ORIGIN: `http://${host}` },
  });
  const page = await browser.newPage({ baseURL: stack.url });
  const bodies = () => received.map(({ body }) => body).join();

  try {
    const pilot = await stack.createPilot({ logbook: { aircraft: [hawk], flights: [flight] } });
    await openApp(page, pilot, 'reports');
    await page.route(`${stack.url}/reports`, (route) => route.fulfill({ status: 502 }));
    await button(page, 'Generate report').click();
    await answer(page, 'Generate PDF');
    await expect.poll(bodies, { timeout: 20_000 }).toContain('"what":"report"');

    const message = `${pilot.email} broke ${JSON.stringify(flight)}`;
    await page.evaluate((words) => reportError(new Error(words)), message);
    await expect.poll(bodies).toContain('[address] broke');

    expect(received[0].url).toMatch(/^\/api\/1\/envelope\/\?.*sentry_key=key/);
    for (const secret of [pilot.email, pilot.token, 'Falcon']) {
      expect(JSON.stringify(received)).not.toContain(secret);
    }
  } finally {
    await page.close();
    await stack.stop();
    server.close();
  }
});
