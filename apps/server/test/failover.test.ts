import { once } from 'node:events';
import { connect, createServer } from 'node:net';

import { aFlight, anAircraft } from '@rotorbook/dev/sample/builders';
import { createScratchDatabase } from '@rotorbook/dev/scratchDatabase';
import { startStack } from '@rotorbook/dev/stack';
import { expect, it, onTestFinished } from 'vitest';

import { edit, outcomesOf, pullAll, push } from './support/syncCalls';

/** Stands before the test's database, and can fall silent as a machine does that has gone. */
async function startRelay(databaseUrl) {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: Number(url.port || 5432) };
  const sockets = [];
  let silent = false;
  const relay = createServer((caller) => {
    sockets.push(caller.on('error', () => undefined));
    if (silent) return;
    const database = connect(target).on('error', () => undefined);
    sockets.push(database);
    caller.pipe(database).pipe(caller);
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  url.host = `127.0.0.1:${relay.address().port}`;
  return {
    url: url.href,
    fallSilent() {
      silent = true;
      for (const socket of sockets) socket.unpipe();
    },
    acceptNewConnections: () => void (silent = false),
    stop() {
      for (const socket of sockets) socket.destroy();
      relay.close();
    },
  };
}

it('says so while its connections are silent, and replaces them by itself', async () => {
  const database = await createScratchDatabase();
  onTestFinished(database.drop);
  const relay = await startRelay(database.url);
  onTestFinished(relay.stop);
  const settings = { DATABASE_TIMEOUT_SECONDS: '3', LOG_LEVEL: 'silent' };
  const stack = await startStack({ databaseUrl: relay.url, settings });
  onTestFinished(stack.stop);
  const hawk = anAircraft();
  const { api } = await stack.createPilot({ logbook: { aircraft: [hawk] } });
  const health = async () => (await fetch(`${stack.url}/health`)).status;
  const pushes = Array.from({ length: 8 }, () => [
    edit('flight', aFlight({ aircraftId: hawk.id })),
  ]);
  await Promise.all(pushes.map(() => stack.context.db.raw('select pg_sleep(0.1)')));

  relay.fallSilent();
  expect(await health()).toBe(503);
  relay.acceptNewConnections();
  await Promise.allSettled(pushes.map((changes) => push(api, changes)));

  const retries = await Promise.all(pushes.map((changes) => push(api, changes)));
  expect(retries.flatMap(outcomesOf)).toEqual(Array(8).fill('applied'));
  expect((await pullAll(api)).live('flight')).toHaveLength(8);
  expect(await health()).toBe(200);
});
