import { aFlight, anAircraft, aRequirement } from '@rotorbook/dev/sample/builders';
import { startStack } from '@rotorbook/dev/stack';
import { removeExpiredReceipts } from '@rotorbook/server/modules/sync/push.service';
import { afterAll, beforeAll, beforeEach, expect, it } from 'vitest';

import { edit, outcomesOf, pullAll, push } from './support/syncCalls';

// What a program other than the app may send.

const DAY = 24 * 60 * 60_000;
const NOW = Date.parse('2026-03-04T20:00:00Z');
const hawk = anAircraft();
const flight = aFlight({ aircraftId: hawk.id, date: '2026-03-01', sortieId: crypto.randomUUID() });
const another = () => ({ ...flight, id: crypto.randomUUID() });
const ago = (ms) => new Date(Date.now() - ms).toISOString();

let stack;
let pilot;
let time;
beforeAll(async () => void (stack = await startStack({ now: () => new Date(time) })));
beforeEach(async () => {
  time = NOW;
  pilot = await stack.createPilot({ logbook: { aircraft: [hawk] } });
});
afterAll(() => stack.stop());

const send = async (changes, request) => outcomesOf(await push(pilot.api, changes, request));
const stored = async ({ id }) => (await pullAll(pilot.api)).records.get(id)?.record;

it.each(['', 'é 🚁\n', 'a\0b', '\ud800', 'x'.repeat(1000)])(
  'knows a retry by any text as its changeId (case %#)',
  async (changeId) => {
    const change = { ...edit('flight', flight), changeId };
    const first = await push(pilot.api, [change]);
    expect(first.results).toEqual([{ changeId, outcome: 'applied' }]);
    expect(await push(pilot.api, [change])).toMatchObject(first);
  },
);

it('does not take a new edit under the same changeId for a retry', async () => {
  const numbered = (fields) => [{ ...edit('flight', flight, fields), changeId: '1' }];
  await send(numbered({ updatedAt: ago(60_000) }));
  await send(numbered({ notes: 'Second' }));
  expect(await stored(flight)).toMatchObject({ notes: 'Second' });
});

it('refuses a malformed change alone, in its place', async () => {
  const good = edit('flight', flight);
  const bad = [
    null,
    5,
    {},
    { changeId: 'k' },
    { ...good, changeId: 7 },
    { ...good, sequence: 'x' },
  ];
  const { results } = await push(pilot.api, [...bad, good]);
  expect(outcomesOf({ results })).toEqual([...bad.map(() => 'refused'), 'applied']);
  expect(results[3]).toMatchObject({ changeId: 'k', message: expect.stringContaining('A kind') });
});

it('takes null for a field that has a default', async () => {
  const requirement = aRequirement();
  await send([
    edit('flight', flight, { tailNumber: null, notes: null, tagIds: null, deleted: null }),
    edit('requirement', requirement, { span: null, warnDays: null }),
  ]);
  expect(await stored(flight)).toMatchObject({ tailNumber: '', notes: '', deleted: false });
  expect(await stored(requirement)).toMatchObject({ span: 'half_year', warnDays: 30 });
});

it('keeps a flight deleted when a bare delete comes before its earlier creation', async () => {
  const [first, second] = [another(), another()];
  const remove = ({ id }) => edit('flight', { id, deleted: true });
  const create = (record) => edit('flight', record, { updatedAt: ago(60_000) });
  await send([remove(first), create(first), remove(second)]);
  expect(await send([create(second)], { deviceId: 'tablet' })).toEqual(['superseded']);
  expect((await pullAll(pilot.api)).live('flight')).toEqual([]);
});

it('dates a requirement with no createdOn by the aviator’s day at its first write, for good', async () => {
  const requirement = { ...aRequirement(), createdOn: undefined };
  await pilot.api.sync.pull({ timeZone: 'Asia/Seoul' });
  await send([edit('requirement', requirement)]);
  time += 30 * DAY;
  await send([edit('requirement', requirement, { name: 'Renamed' })]);
  expect(await stored(requirement)).toMatchObject({ name: 'Renamed', createdOn: '2026-03-05' });
});

it('keeps a flight’s sortie, and knows a simulator, when they are left out', async () => {
  const trainer = { id: crypto.randomUUID(), designation: '2B60M' };
  await send([edit('flight', flight), edit('aircraft', trainer)]);
  await send([edit('flight', flight, { sortieId: undefined, notes: 'Edited' })]);
  expect(await stored(flight)).toMatchObject({ sortieId: flight.sortieId, notes: 'Edited' });
  expect(await stored(trainer)).toMatchObject({ simulator: true });
});

it('forgets a push after 400 days, and a retry then undoes no later edit', async () => {
  const old = edit('flight', flight);
  await send([old], { deviceId: 'phone' });
  time += 2 * DAY;
  await send([edit('flight', flight, { notes: 'Later' })], { deviceId: 'tablet' });
  time += 399 * DAY;

  await removeExpiredReceipts(stack.context);

  expect(await stack.context.db('push_receipts').where({ user_id: pilot.id })).toHaveLength(1);
  pilot = await stack.createPilot({ email: pilot.email });
  expect(await send([old], { deviceId: 'phone', sentAt: ago(-401 * DAY) })).toEqual(['superseded']);
});

it.each(['application/json', 'application/x-www-form-urlencoded'])(
  'takes a call with no body under the type %s',
  async (type) => {
    const { id } = await pilot.api.units.create({ name: 'A Company' });
    const headers = { authorization: `Bearer ${pilot.token}`, 'content-type': type };
    const reply = await fetch(`${stack.url}/units/${id}/leave`, { method: 'POST', headers });
    expect(reply.status).toBe(204);
  },
);
