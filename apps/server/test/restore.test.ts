import { aFlight, anAircraft } from '@rotorbook/dev/sample/builders';
import { createScratchDatabase } from '@rotorbook/dev/scratchDatabase';
import { startStack } from '@rotorbook/dev/stack';
import { expect, it, onTestFinished } from 'vitest';

import { apiAt, edit, pullAll, push } from './support/syncCalls';

async function serve(database) {
  const stack = await startStack({ databaseUrl: database.url });
  onTestFinished(stack.stop);
  return stack;
}

it('notices a restored database by itself, and takes back what it lost', async () => {
  const hawk = anAircraft();
  const flight = (notes) => aFlight({ aircraftId: hawk.id, notes });
  const [kept, removed, lost] = ['kept', 'removed', 'lost'].map(flight);

  const original = await createScratchDatabase();
  onTestFinished(original.drop);
  let stack = await serve(original);
  const pilot = await stack.createPilot({
    logbook: { aircraft: [hawk], flights: [kept, removed] },
  });
  const atBackup = (await pullAll(pilot.api)).cursor;
  await stack.stop();
  const backup = await createScratchDatabase(original.url);
  onTestFinished(backup.drop);

  stack = await serve(original);
  const changes = [edit('flight', lost), edit('flight', removed, { deleted: true })];
  const pushed = await push(apiAt(stack, pilot), changes, { since: atBackup });
  const phone = await pullAll(apiAt(stack, pilot));
  const newcomer = await stack.createPilot();

  stack = await serve(backup);
  const api = apiAt(stack, pilot);
  // Another device takes the revision past the phone's.
  for (const notes of ['one', 'two', 'edited since'])
    await push(api, [edit('flight', kept, { notes })]);

  expect(await api.sync.pull({ since: atBackup })).toMatchObject({ reset: false });
  expect(await api.sync.pull({ since: pushed.cursor })).toMatchObject({ reset: true });
  expect(await api.sync.pull({ since: phone.cursor })).toMatchObject({
    reset: true,
    changes: { length: 3 },
  });
  expect(await push(api, [edit('flight', flight('early'))], { since: phone.cursor })).toEqual({
    reset: true,
    results: [],
    cursor: phone.cursor,
  });

  const offers = [...phone.records].map(([changeId, synced]) => ({
    ...synced,
    changeId,
    offeredBack: true,
  }));
  await push(api, offers, { sentAt: '2001-01-01T00:00:00.000Z' });
  const notes = (await pullAll(api)).live('flight').map((each) => each.notes);
  expect(notes.sort()).toEqual(['edited since', 'lost']);

  // An account newer than the backup gets the id that its devices keep its logbook under.
  expect((await stack.createPilot({ email: newcomer.email })).id).toBe(newcomer.id);
});
