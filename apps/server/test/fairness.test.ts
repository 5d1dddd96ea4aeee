import { request } from 'node:http';

import { aFlight, anAircraft } from '@rotorbook/dev/sample/builders';
import { enlist, foundUnit } from '@rotorbook/dev/sample/enlist';
import { startStack } from '@rotorbook/dev/stack';
import { openDatabase } from '@rotorbook/server/db/database';
import { afterAll, beforeAll, expect, it, onTestFinished, vi } from 'vitest';

import { edit, outcomesOf, push } from './support/syncCalls';

const REPORT = { type: 'summary', from: '2025-01-01', to: '2025-01-31' };
const PATIENTLY = { timeout: 30_000 };

let stack;
beforeAll(async () => void (stack = await startStack({ settings: { JOB_PROCESSES: '1' } })));
afterAll(() => stack.stop());

const hawk = anAircraft();
const newPilot = () => stack.createPilot({ logbook: { aircraft: [hawk] } });
const logFlight = ({ api }) => push(api, [edit('flight', aFlight({ aircraftId: hawk.id }))]);

/** Holds a lock from outside the server's own connections, and gives the way to release it. */
async function holdLock(sql, values = []) {
  const db = openDatabase(stack.context.config.databaseUrl);
  onTestFinished(() => db.destroy());
  const trx = await db.transaction();
  await trx.raw(sql, values);
  return () => trx.commit();
}

/** Announces a large body, and sends only its first byte. */
function startUpload({ token }, megabytes) {
  const headers = {
    authorization: `Bearer ${token}`,
    'content-type': 'application/json',
    'content-length': megabytes * 2 ** 20,
  };
  const upload = request(`${stack.url}/imports/confirm`, { method: 'POST', headers });
  upload.on('error', () => undefined).write('{');
  return upload;
}

it('queues the reports of 40 pilots, and tells each their place', async () => {
  const pilots = await Promise.all(Array.from({ length: 40 }, newPilot));
  const release = await holdLock('lock table reports in exclusive mode');
  const places = new Map();
  const reports = pilots.map(({ api, id }) =>
    api.reports.generate(REPORT, (ahead) => places.set(id, ahead)),
  );

  await expect.poll(() => new Set(places.values()).size, PATIENTLY).toBe(40);
  expect(Math.max(...places.values())).toBe(39);
  await release();
  expect(new Set((await Promise.all(reports)).map(({ url }) => url)).size).toBe(40);
});

it.each([
  ['roster', (units, id) => units.roster(id)],
  ['board', (units, id) => units.board(id)],
  ['plan', (units, id) => units.plan(id)],
  ['brief', (units, id) => units.brief(id)],
  ['hours', (units, id) => units.hours(id)],
  ['overview', (units) => units.overview()],
])('has a unit’s %s assembled in a job process, even once it is judged', async (_name, read) => {
  const { manager, unitId } = await foundUnit(stack);
  await enlist({ manager, unitId }, await newPilot());
  await manager.api.units.roster(unitId);
  const run = vi.spyOn(stack.context.workers, 'run');
  onTestFinished(() => run.mockRestore());

  await read(manager.api.units, unitId);
  expect(run.mock.calls).toMatchObject([['unitViews', {}, { userId: manager.id }]]);
  expect(await run.mock.results[0].value).toBeInstanceOf(Uint8Array);
});

it('leaves connections for others while one account’s pushes all wait', async () => {
  const [eager, other] = [await newPilot(), await newPilot()];
  const release = await holdLock('select from users where id = ? for update', [eager.id]);
  const pushes = Array.from({ length: 30 }, () => logFlight(eager));
  const blocked = () =>
    stack.context
      .db('pg_stat_activity')
      .whereRaw(`datname = current_database() and wait_event_type = 'Lock'`);
  await expect.poll(blocked, PATIENTLY).toHaveLength(3);

  expect(outcomesOf(await logFlight(other))).toEqual(['applied']);
  await release();
  expect((await Promise.all(pushes)).flatMap(outcomesOf)).toEqual(Array(30).fill('applied'));
});

it('reads two large bodies of one account at a time, and moves on when they are cut off', async () => {
  const [uploader, other] = [await newPilot(), await newPilot()];
  const counted = vi.spyOn(stack.context.limiter, 'take');
  onTestFinished(() => counted.mockRestore());
  const uploads = Array.from({ length: 30 }, () => startUpload(uploader, 10));
  const admitted = () => counted.mock.calls.filter(([, key]) => key === uploader.id);
  await expect.poll(admitted, PATIENTLY).toHaveLength(2);

  expect((await other.api.reports.flightRecords()).aircraft).toHaveLength(1);
  expect(admitted()).toHaveLength(2);
  for (const upload of uploads) upload.destroy();
  expect((await uploader.api.reports.flightRecords()).aircraft).toHaveLength(1);
});

it('gives back the turns of 40 exports that are cut off', async () => {
  const { api, token } = await newPilot();
  const hangUp = new AbortController();
  const init = { headers: { authorization: `Bearer ${token}` }, signal: hangUp.signal };
  await Promise.any(Array.from({ length: 40 }, () => fetch(`${stack.url}/export`, init)));
  hangUp.abort();
  expect((await api.reports.flightRecords()).aircraft).toHaveLength(1);
});

it('tells a pilot that they are in line while uploads take all the room', async () => {
  const [pilot, ...uploaders] = await Promise.all(Array.from({ length: 5 }, newPilot));
  const counted = vi.spyOn(stack.context.limiter, 'take');
  onTestFinished(() => counted.mockRestore());
  const uploads = uploaders.map((uploader) => startUpload(uploader, 50));
  const isAdmitted = ({ id }) => counted.mock.calls.some(([, key]) => key === id);
  await expect.poll(() => uploaders.every(isAdmitted), PATIENTLY).toBe(true);

  const places = [];
  const report = pilot.api.reports.generate(REPORT, (ahead) => places.push(ahead));
  await expect.poll(() => places, PATIENTLY).toContain(4);
  for (const upload of uploads) upload.destroy();
  expect((await report).url).toMatch(/^\/reports\//);
});

it('counts the values of a push before it parses them, but not what its notes hold', async () => {
  const { api } = await newPilot();
  await expect(push(api, Array(2_000_000).fill({}))).rejects.toMatchObject({ code: 'too_large' });

  const notes = '"{[,\\'.repeat(800);
  const fullest = Array.from({ length: 500 }, () =>
    edit('flight', aFlight({ aircraftId: hawk.id, notes })),
  );
  expect(outcomesOf(await push(api, fullest))).toEqual(Array(500).fill('applied'));
});

it('limits how much one account sends in an hour, but never its everyday pushes', async () => {
  const pilot = await newPilot();
  const large = () => push(pilot.api, [{ padding: 'x'.repeat(100_000) }]);
  await large();
  const counters = stack.context.db('rate_limits').whereLike('key', 'body-kilobytes%');
  await counters.update({ points: 500 * 1024 });

  await expect(large()).rejects.toMatchObject({ code: 'too_many_requests' });
  expect(outcomesOf(await logFlight(pilot))).toEqual(['applied']);
});
