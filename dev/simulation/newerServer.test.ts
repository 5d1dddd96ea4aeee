import { assessInLogbook } from '@rotorbook/domain';
import { expect, it, onTestFinished } from 'vitest';

import { createMemoryStorage } from '../memory/memoryStorage';
import { aFlight, anAircraft, aRequirement } from '../sample/builders';
import { startStack } from '../stack';
import { startApp } from './device';
import { memoryDevice } from './memoryDevice';

const hawk = anAircraft();
const flight = aFlight({ aircraftId: hawk.id });
const statusOf = ({ logbook }) => assessInLogbook(logbook.requirements[0], logbook, flight.date);

/** A device whose server gives out `changes`, and notes and accepts whatever is pushed. */
async function pulling(changes) {
  const server = { pushed: [], page: { changes } };
  async function fetch(_url, { body }) {
    const reply = { cursor: 'cursor', reset: false, hasMore: false, remaining: 0, changes: [] };
    const sent = body ? JSON.parse(body).changes : [];
    server.pushed.push(...sent);
    const results = sent.map(({ changeId }) => ({ changeId, outcome: 'applied' }));
    const { page } = server;
    if (!body) server.page = {};
    return Response.json(body ? { ...reply, results } : { ...reply, ...page });
  }
  const device = memoryDevice({});
  await (await device.open({ fetch })).sync();
  return { app: await device.open({ fetch }), server };
}

it('opens with a kind of record that it does not know, and keeps it for a restored server', async () => {
  const unknown = { kind: 'endorsement', record: { ...anAircraft(), signedBy: 'Reyes' } };
  const { app, server } = await pulling([unknown, { kind: 'aircraft', record: hawk }]);
  expect(app.logbook).toMatchObject({ complete: true, aircraft: [hawk] });

  server.page = { reset: true, changes: [{ kind: 'aircraft', record: hawk }] };
  await app.sync();
  expect(server.pushed).toMatchObject([unknown]);
});

it('edits a flight with an unknown seat, field and kind of time, and writes over none', async () => {
  const tenths = { ...flight.tenths, hover: 4 };
  const record = { ...flight, crewSeat: 'jump', fuelPounds: 2100, tenths };
  const { app, server } = await pulling([{ kind: 'flight', record }]);
  await app.save([{ kind: 'flight', fields: { ...record, tenths: { day: 20 }, notes: 'Edited' } }]);
  expect(app.logbook.flights).toMatchObject([{ crewSeat: 'jump', fuelPounds: 2100 }]);

  await app.sync();
  const [{ record: sent }] = server.pushed;
  expect(sent).toMatchObject({ notes: 'Edited', tenths: { day: 20, hover: 4 } });
  expect([sent.crewSeat, sent.fuelPounds]).toEqual([undefined, undefined]);
});

it.each([
  ['kind', { kind: 'rolling_average' }, 'grey'],
  ['category', { category: 'hover' }, 'grey'],
  ['seat', { seats: ['right', 'jump'] }, 'grey'],
  ['field', { minAltitude: 0 }, 'grey'],
  ['field inside another', { startingPoint: { asOf: '2025-01-01', waived: true } }, 'grey'],
  ['field that says nothing', { minAltitude: null, airfields: [] }, 'green'],
])('judges a requirement with an unknown %s', async (_, fields, status) => {
  const { app } = await pulling([
    { kind: 'aircraft', record: hawk },
    { kind: 'requirement', record: { ...aRequirement(), ...fields } },
    { kind: 'flight', record: flight },
  ]);
  expect(statusOf(app).status).toBe(status);
});

it('counts a simulator period in an unknown condition toward no category', async () => {
  const slices = [{ symbol: 'DVE', tenths: 15 }];
  const { app } = await pulling([
    { kind: 'aircraft', record: hawk },
    { kind: 'requirement', record: aRequirement({ category: 'day', countsSimulator: true }) },
    { kind: 'flight', record: { ...aFlight({ ...flight, tenths: { sim: 15 } }), slices } },
  ]);
  expect(statusOf(app).status).not.toBe('green');
});

it('keeps its outbox while a server asks for an update, and sends it once updated', async () => {
  const stack = await startStack({ settings: { MIN_APP_VERSION: '2.10.0' } });
  onTestFinished(stack.stop);
  const pilot = await stack.createPilot();
  const device = { pilot, baseUrl: stack.url, storage: createMemoryStorage() };

  const old = await startApp({ ...device, appVersion: '2.9.0' });
  await old.save([{ kind: 'aircraft', fields: hawk }]);
  await expect(old.sync()).rejects.toThrow('Syncing needs Rotorbook 2.10.0 or later');
  expect(old.state).toMatchObject({
    problem: { kind: 'update_required' },
    pending: 1,
    refused: [],
  });

  await (await startApp({ ...device, appVersion: '2.10.0' })).sync();
  expect((await pilot.api.sync.pull({})).changes).toMatchObject([{ record: { id: hawk.id } }]);
});
