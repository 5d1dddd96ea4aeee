import { CALL_DEADLINE_MS } from '@rotorbook/client';
import { PULL_PAGE_SIZE } from '@rotorbook/domain';
import { afterEach, expect, it, vi } from 'vitest';

import { createMemoryStorage } from '../memory/memoryStorage';
import { aFlight, anAircraft, aRequirement, aTag } from '../sample/builders';
import { memoryDevice } from './memoryDevice';

const hawk = anAircraft();
const hoist = aTag();
const requirement = aRequirement({ category: 'tag', tagId: hoist.id });
const flight = aFlight({ aircraftId: hawk.id, tagIds: [hoist.id] });
const logbook = { aircraft: [hawk], tags: [hoist], requirements: [requirement], flights: [flight] };

const editFlight = (fields) => [{ kind: 'flight', fields: { ...flight, ...fields } }];
const newFlights = (length) =>
  Array.from({ length }, () => ({ kind: 'flight', fields: aFlight({ aircraftId: hawk.id }) }));
const flightsOf = async (pilot) => (await pilot.api.reports.flightRecords()).flights;

/** A synced app. `wire.carry(send, request)` decides what becomes of each later call. */
async function onWire() {
  const device = memoryDevice(logbook);
  const wire = { carry: (send) => send() };
  const app = await device.open({
    fetch: (url, init) => wire.carry(() => device.server.fetch(url, init), { url, ...init }),
  });
  await app.sync();
  return { ...device, app, wire };
}

afterEach(() => vi.useRealTimers());

it('counts pending records, not edits', async () => {
  const { app } = await onWire();
  await app.save(editFlight({ notes: 'one' }));
  await app.save(editFlight({ notes: 'two' }));
  expect(app.state.pending).toBe(1);
});

it('saves all of several edits or none', async () => {
  const { app } = await onWire();
  const edits = [...newFlights(1), ...editFlight({ tenths: { day: 15, nvg: 5 } })];
  await expect(app.save(edits)).rejects.toThrow('NVG cannot exceed night hours');
  expect(app.logbook.flights).toEqual([flight]);
});

it('keeps the identity of whatever a save or a sync did not change', async () => {
  const { app } = await onWire();
  const before = app.logbook;
  await app.sync();
  expect(app.logbook).toBe(before);

  await app.save(newFlights(1));
  await app.sync();
  expect(app.logbook.flights).toContain(before.flights[0]);
  for (const list of ['aircraft', 'aircraftById', 'tags', 'tagsById', 'requirements', 'profile']) {
    expect(app.logbook[list]).toBe(before[list]);
  }
});

it('keeps an edit made while its predecessor is on the way, even with the clock set back', async () => {
  const { server, open, pilot } = memoryDevice(logbook);
  let clockErrorMs = 0;
  const app = await open({
    now: () => new Date(Date.now() + clockErrorMs),
    async fetch(url, init) {
      if (init.body?.includes('first')) {
        clockErrorMs = -86_400_000;
        await app.save(editFlight({ notes: 'second' }));
        clockErrorMs = 0;
      }
      return server.fetch(url, init);
    },
  });
  await app.save(editFlight({ notes: 'first' }));
  await app.sync();
  expect(await flightsOf(pilot)).toMatchObject([{ notes: 'second' }]);
  expect(app.state.pending).toBe(0);
});

it('runs one sync at a time, and one more for all who asked meanwhile', async () => {
  const { app, wire } = await onWire();
  let later;
  wire.carry = vi.fn((send) => {
    later ??= [app.sync(), app.sync(), app.sync()];
    return send();
  });
  await app.sync();
  await Promise.all(later);
  expect(wire.carry).toHaveBeenCalledTimes(2);
});

it('keeps a refused change with its message, and the good edit beneath it', async () => {
  const { app, open, pilot } = await onWire();
  await app.save(editFlight({ notes: 'good' }));
  await app.save([...editFlight({ date: '2199-01-01' }), ...newFlights(1)]);
  await app.sync();
  expect(await flightsOf(pilot)).toHaveLength(2);

  const restarted = await open();
  expect(restarted.state).toMatchObject({
    pending: 0,
    refused: [{ refusal: 'The date cannot be in the future' }],
  });
  await restarted.discardRefused(restarted.state.refused[0]);
  await restarted.sync();
  expect(await flightsOf(pilot)).toContainEqual(
    expect.objectContaining({ date: flight.date, notes: 'good' }),
  );
});

it('tries a refused change again at the next start', async () => {
  const { app, open, pilot } = await onWire();
  await app.save(editFlight({ date: '2199-01-01' }));
  await app.sync();
  vi.setSystemTime('2199-01-02');
  await (await open()).sync();
  expect(await flightsOf(pilot)).toMatchObject([{ date: '2199-01-01' }]);
});

it('keeps numbering its edits upward across a restart, while a refused one stays queued', async () => {
  const { app, open, pilot } = await onWire();
  await app.save([
    { kind: 'flight', fields: aFlight({ aircraftId: hawk.id, date: '2199-01-01' }) },
  ]);
  for (const notes of ['one', 'two']) await app.save(editFlight({ notes }));
  await app.sync();

  const restarted = await open();
  await restarted.save(editFlight({ notes: 'three' }));
  await restarted.sync();
  expect(await flightsOf(pilot)).toMatchObject([{ notes: 'three' }]);
});

it('tells of a value that synced in beneath a queued edit, if the pilot types over it', async () => {
  const { app, open } = await onWire();
  const tablet = await open({ storage: createMemoryStorage() });
  await tablet.sync();
  await tablet.save(editFlight({ date: '2025-01-10' }));
  await tablet.sync();
  await app.save(editFlight({ date: '2199-01-01' }));
  await app.sync();

  await app.save(editFlight({ date: '2025-01-20' }));
  await app.sync();
  expect(app.logbook.conflicts).toMatchObject([{ other: { record: { date: '2025-01-10' } } }]);
});

it('takes a deleted tag off its flights at once, and leaves it on its requirement', async () => {
  const { app } = await onWire();
  await app.save([{ kind: 'tag', fields: hoist, deleted: true }]);
  expect(app.logbook).toMatchObject({
    tags: [],
    flights: [{ tagIds: [] }],
    requirements: [requirement],
  });
  expect(app.state.pending).toBe(1);
});

it('keeps the queue through a lapse', async () => {
  const { app, server, pilot } = await onWire();
  const [{ entitlement }] = server.state.accounts;
  entitlement.status = 'expired';
  await app.save(newFlights(1));
  await expect(app.sync()).rejects.toMatchObject({ kind: 'no_access' });
  entitlement.status = 'active';
  await app.sync();
  expect(await flightsOf(pilot)).toHaveLength(2);
});

it('sends and shows nothing more once it is closed', async () => {
  const { app, wire } = await onWire();
  await app.save(newFlights(600));
  wire.carry = vi.fn((send) => app.close().then(send));
  await expect(app.sync()).rejects.toMatchObject({ kind: 'signed_out' });
  await expect(app.save(newFlights(1))).rejects.toMatchObject({ kind: 'signed_out' });
  expect(wire.carry).toHaveBeenCalledTimes(1);
  expect(app.state.pending).toBe(600);
});

it('keeps its copy whole while a long pull is cut off, and carries on from there', async () => {
  const { app, wire, open } = await onWire();
  const tablet = await open({ storage: createMemoryStorage() });
  while (tablet.logbook.flights.length <= PULL_PAGE_SIZE) await tablet.save(newFlights(500));
  await tablet.sync();

  wire.carry = vi.fn((send) => send());
  wire.carry.mockImplementationOnce((send) => send()).mockRejectedValueOnce(new TypeError());
  await expect(app.sync()).rejects.toMatchObject({ kind: 'offline' });
  expect(app.logbook).toMatchObject({ complete: true, flights: [flight] });
  await app.sync();
  expect(app.logbook.flights).toEqual(tablet.logbook.flights);
  expect(wire.carry).toHaveBeenCalledTimes(3);
});

it('gets through on a signal too weak for a full batch or page', async () => {
  const { app, wire, pilot } = await onWire();
  await app.save(newFlights(500));
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  const carried = (text = '') => {
    if (text.length < 40_000) return text;
    vi.advanceTimersByTime(CALL_DEADLINE_MS);
    throw new Error('Aborted');
  };
  wire.carry = async (send, { body }) => {
    carried(body);
    return new Response(carried(await (await send()).text()));
  };

  for (let tries = 0; tries < 12; tries++) await app.sync().catch(() => undefined);
  expect(app.state).toMatchObject({ pending: 0, problem: null });
  expect(await flightsOf(pilot)).toHaveLength(501);
});
