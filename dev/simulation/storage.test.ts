import { MAX_NOTES_LENGTH } from '@rotorbook/domain';
import { foldersOf } from '@rotorbook/sync';
import { describe, expect, it } from 'vitest';

import withStorageLimit from '../../apps/mobile/plugins/withStorageLimit';
import { aFlight, anAircraft } from '../sample/builders';
import { generateCareer } from '../sample/career';
import storedByVersion1 from './cases/storage-version-1.json';
import { comparable } from './comparable';
import { memoryDevice } from './memoryDevice';

const today = '2026-03-01';
const careerOf = (flights) => generateCareer({ seed: 4, flights, today });
const newFlightIn = ({ aircraft }, fields = {}) => ({
  kind: 'flight',
  fields: aFlight({
    aircraftId: aircraft.find((each) => !each.simulator).id,
    date: today,
    ...fields,
  }),
});

/** The limit that our config plugin writes into an Android build. */
async function androidMegabytes() {
  const { gradleProperties } = withStorageLimit({}).mods.android;
  const { modResults } = await gradleProperties({ modResults: [], modRequest: {} });
  return Number(modResults.find(({ key }) => key === 'AsyncStorage_db_size_in_MB').value);
}

async function synced(logbook) {
  const device = memoryDevice(logbook, await androidMegabytes());
  const app = await device.open();
  await app.sync();
  return { ...device, ...foldersOf(device.storage, device.pilot.id), app };
}

describe('within Android’s limits', () => {
  it('holds 20,000 flights, shows the newest first, and saves one without rewriting them', async () => {
    const career = careerOf(20_000);
    const { storage, open } = await synced(career);
    const app = await open();
    expect(comparable(app.logbook)).toEqual(comparable(career));
    expect(app.first.complete).toBe(false);
    expect(app.first.flights.length).toBeLessThan(500);
    expect(app.first.flights.slice(0, 100)).toEqual(career.flights.slice(0, 100));

    storage.usage.written = 0;
    await app.save([newFlightIn(career)]);
    expect(storage.usage.written).toBeLessThan(1000);
    await app.save([{ kind: 'flight', fields: { ...career.flights[12_345], notes: 'Edited' } }]);
    await app.sync();
    expect(storage.usage.written).toBeLessThan(storage.usage.bytes / 30);
    expect(comparable((await open()).logbook)).toEqual(comparable(app.logbook));
  });

  it('holds a day of flights whose notes are all the longest, in Korean', async () => {
    const hawk = anAircraft();
    const notes = '헬'.repeat(MAX_NOTES_LENGTH);
    const flights = Array.from({ length: 600 }, () => aFlight({ aircraftId: hawk.id, notes }));
    const { app, open } = await synced({ aircraft: [hawk], flights });
    expect((await open()).logbook).toMatchObject({ complete: true, flights: { length: 600 } });

    await app.save(flights.map(({ id }) => ({ kind: 'flight', fields: { id, route: 'RKSG' } })));
    expect((await open()).state).toMatchObject({ pending: 600, unreadable: 0 });
  });

  it('does not gather a key for each sync', async () => {
    const career = careerOf(300);
    const { app, storage } = await synced(career);
    for (let count = 0; count < 300; count++) {
      await app.save([newFlightIn(career, { date: count % 2 ? today : '1990-01-01' })]);
      await app.sync();
    }
    expect((await storage.keys()).length).toBeLessThan(8);
  });
});

describe('with storage full', () => {
  it('says that a save failed, and does not show it', async () => {
    const career = careerOf(10);
    const { app, storage } = await synced(career);
    storage.usage.limit = storage.usage.bytes;
    await expect(app.save([newFlightIn(career)])).rejects.toThrow('Could not save on this device');
    expect(app.logbook.flights).toHaveLength(10);
    expect(app.state.pending).toBe(0);
  });

  it('shows what it pulled, says that it is not stored, and stores it once there is room', async () => {
    const { storage, open } = memoryDevice(careerOf(3000), 1);
    const app = await open();
    await expect(app.sync()).rejects.toThrow('Could not save on this device');
    expect(app.state.problem.kind).toBe('storage');
    expect(app.logbook.flights).toHaveLength(3000);
    expect((await open()).logbook.complete).toBe(false);

    storage.usage.limit *= 10;
    await app.sync();
    expect((await open()).logbook).toMatchObject({ complete: true, flights: { length: 3000 } });
  });
});

describe('with a damaged value', () => {
  const aPage = async (cache) => (await cache.keys()).find((key) => key !== 'index');

  it.each([
    ['a page cut short', async (cache) => cache.set(await aPage(cache), '{"version":1,"val')],
    ['a page too large to read', async (cache) => cache.set(await aPage(cache), ' '.repeat(3e6))],
    ['a page gone', async (cache) => cache.remove(await aPage(cache))],
    ['an empty index', (cache) => cache.set('index', '')],
    ['an index of a later version', (cache) => cache.set('index', '{"version":99,"value":{}}')],
  ])('never takes %s for the whole logbook, and pulls it again', async (_, damage) => {
    const career = careerOf(900);
    const { app: before, cache, open } = await synced(career);
    await before.save([newFlightIn(career)]);
    await damage(cache);

    const app = await open();
    expect(app).toMatchObject({ logbook: { complete: false }, state: { pending: 1 } });
    await app.sync();
    expect((await open()).logbook).toMatchObject({ complete: true, flights: { length: 901 } });
  });

  it('owns up to a save that it cannot read, and sends the others', async () => {
    const career = careerOf(10);
    const { app: before, outbox, open, pilot } = await synced(career);
    await before.save([newFlightIn(career)]);
    await before.save([newFlightIn(career)]);
    await outbox.set((await outbox.keys())[0], '');

    const app = await open();
    await app.sync();
    expect(app.state).toMatchObject({ unreadable: 1, pending: 0 });
    expect((await pilot.api.reports.flightRecords()).flights).toHaveLength(11);
    await app.discardUnreadable();
    expect(await outbox.keys()).toEqual([]);
  });
});

it('opens what version 1 stored', async () => {
  const { storage, open } = memoryDevice({});
  for (const [key, value] of Object.entries(storedByVersion1))
    await storage.set(key, JSON.stringify(value));

  const app = await open({ pilot: { id: 'pilot', token: '' } });
  expect(app.logbook.complete).toBe(true);
  expect(app.logbook.flights.map(({ notes }) => notes)).toEqual(['refused', 'queued', 'synced']);
  expect(app.state).toMatchObject({
    pending: 1,
    refused: [{ refusal: 'The date cannot be in the future' }],
  });
});
