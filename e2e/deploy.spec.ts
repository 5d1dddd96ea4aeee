import { startBuiltServer } from '@rotorbook/dev/builtServer';
import { anAircraft } from '@rotorbook/dev/sample/builders';

import { openTab, signInByCode } from './support/app';
import { expect, test as base } from './support/fixtures';
import { flightRows, logFlight } from './support/flights';

const test = base.extend({
  serviceWorkers: 'allow',
  async baseURL({ stack }, provide) {
    const server = await startBuiltServer(stack.settings);
    await provide(server.url);
    await server.stop();
  },
});

test('on the production server a pilot signs in, logs a flight, and reloads with no network', async ({
  page,
  context,
  stack,
}) => {
  const pilot = await stack.createPilot({ logbook: { aircraft: [anAircraft()] } });
  await page.goto('/');
  await signInByCode(page, stack, pilot.email);

  await logFlight(page, { hours: { Day: '1.5' }, aircraft: 'UH-60M', duty: 'PC' });
  await expect
    .poll(() => stack.context.db('flights').where({ user_id: pilot.id }).pluck('total_hrs'))
    .toEqual(['1.5']);

  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await context.setOffline(true);
  await page.goto('/app/readiness');
  await expect(page.getByRole('heading', { name: 'Readiness' })).toBeVisible();
  await openTab(page, 'Logbook');
  await logFlight(page, { hours: { Day: '0.7' } });
  await page.reload();
  await expect(flightRows(page)).toHaveCount(2);
  await expect(page.getByText('Offline – 1 change pending')).toBeVisible();
});
