import { readLogbook } from '@rotorbook/server/modules/logbook/logbook.service';
import { expect, it, onTestFinished } from 'vitest';

import { createMemoryStorage } from '../memory/memoryStorage';
import { aFlight, anAircraft } from '../sample/builders';
import { createScratchDatabase } from '../scratchDatabase';
import { startStack } from '../stack';
import { comparable } from './comparable';
import { startApp } from './device';
import { killableStorage } from './faults';

const hawk = anAircraft();
const [edited, removed] = ['as backed up', 'removed'].map((notes) =>
  aFlight({ aircraftId: hawk.id, notes }),
);
const newFlight = (notes, aircraftId = hawk.id) => ({
  kind: 'flight',
  fields: aFlight({ aircraftId, notes }),
});
const notesIn = ({ flights }) => flights.map(({ notes }) => notes).sort();

/** A server whose database has just been backed up. Devices keep its address across `restore`. */
async function backedUpServer() {
  const original = await createScratchDatabase();
  let stack = await startStack({ databaseUrl: original.url });
  const pilot = await stack.createPilot({
    logbook: { aircraft: [hawk], flights: [edited, removed] },
  });
  await stack.stop();
  const backup = await createScratchDatabase(original.url);
  stack = await startStack({ databaseUrl: original.url });
  onTestFinished(() => stack.stop().then(original.drop).then(backup.drop));

  return {
    logbook: () => readLogbook(stack.context.db, pilot.id),
    async restore() {
      await stack.stop();
      stack = await startStack({ databaseUrl: backup.url });
    },
    open: (storage = createMemoryStorage(), beforeCall?) =>
      startApp({
        pilot,
        storage,
        baseUrl: '',
        async fetch(path, init) {
          await beforeCall?.(init.method);
          return fetch(stack.url + path, init);
        },
      }),
  };
}

it('gives a restored database back everything that the devices had synced since', async () => {
  const server = await backedUpServer();
  const [phone, tablet] = [await server.open(), await server.open()];
  const [chinook, twin] = ['CH-47F', 'ch47f'].map((designation) => anAircraft({ designation }));
  await phone.sync();
  await phone.save([
    { kind: 'profile', fields: { displayName: 'Reyes' } },
    { kind: 'aircraft', fields: chinook },
    newFlight('from the phone', chinook.id),
    { kind: 'flight', fields: { ...edited, notes: 'first edit' } },
    { kind: 'flight', fields: removed, deleted: true },
  ]);
  await phone.sync();
  await tablet.sync();
  await tablet.save([
    { kind: 'aircraft', fields: twin },
    newFlight('from the tablet', twin.id),
    { kind: 'flight', fields: { ...edited, notes: 'last edit' } },
  ]);
  await tablet.sync();
  await phone.save([newFlight('still queued', chinook.id)]);

  await server.restore();
  const newcomer = await server.open();
  await newcomer.save([newFlight('after the restore')]);
  for (const app of [newcomer, tablet, phone, tablet, newcomer]) await app.sync();

  const logbook = await server.logbook();
  expect(notesIn(logbook)).toEqual([
    'after the restore',
    'from the phone',
    'from the tablet',
    'last edit',
    'still queued',
  ]);
  expect(logbook).toMatchObject({ profile: { displayName: 'Reyes' }, aircraft: { length: 2 } });
  for (const app of [phone, tablet, newcomer]) {
    expect(comparable(app.logbook)).toEqual(comparable(logbook));
    expect(app.state).toMatchObject({ pending: 0, refused: [] });
  }
});

it('sends a change again when the restore falls between its push and the pull', async () => {
  const server = await backedUpServer();
  const calls = [];
  const phone = await server.open(undefined, async (method) => {
    calls.push(method);
    if (calls.join() === 'GET,POST,GET') await server.restore();
  });
  await phone.sync();
  await phone.save([newFlight('accepted, then lost')]);
  await phone.sync();

  expect(calls).toEqual(['GET', 'POST', 'GET', 'POST', 'GET']);
  expect(notesIn(await server.logbook())).toContain('accepted, then lost');
});

it('loses nothing when the app is killed at each write of the recovery', async () => {
  const server = await backedUpServer();
  const disk = createMemoryStorage();
  const phone = await server.open(disk);
  await phone.save([newFlight('only on the phone')]);
  await phone.sync();
  await server.restore();

  let kills = 0;
  for (; ; kills++) {
    const { storage, life } = killableStorage(disk);
    life.writesLeft = kills;
    const app = await server.open(storage);
    expect(notesIn(app.logbook)).toContain('only on the phone');
    await app.sync().catch(() => undefined);
    if (!life.killed) break;
  }
  expect(kills).toBeGreaterThan(2);
  expect(notesIn(await server.logbook())).toEqual(['as backed up', 'only on the phone', 'removed']);
});
