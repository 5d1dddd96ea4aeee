import { createApi } from '@rotorbook/client';
import { localDay, MAX_PUSH_CHANGES, shiftDays } from '@rotorbook/domain';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import {
  edit,
  follower,
  outcomesOf,
  pullAll,
  push,
} from '../../apps/server/test/support/syncCalls';
import { aFlight, anAircraft, aRequirement, aTag } from '../sample/builders';
import { startStack } from '../stack';
import { createMemoryServer, MEMORY_URL } from './memoryServer';

const backends = {
  'the real server': async () => {
    const { url, inbox, createPilot, stop } = await startStack();
    return { options: { baseUrl: url }, codeFor: inbox.codeFor, createPilot, stop };
  },
  'the in-memory API': async () => {
    const { fetch, codeFor, createPilot } = createMemoryServer();
    return { options: { baseUrl: MEMORY_URL, fetch }, codeFor, createPilot };
  },
};

const hawk = anAircraft();
const hoist = aTag();
const flight = aFlight({ aircraftId: hawk.id, tagIds: [hoist.id] });
const logbook = { aircraft: [hawk], tags: [hoist], flights: [flight] };
const hoursFromNow = (hours) => new Date(Date.now() + hours * 3_600_000).toISOString();

describe.each(Object.keys(backends))('%s', (name) => {
  let backend;
  beforeAll(async () => {
    backend = await backends[name]();
  });
  afterAll(() => backend.stop?.());

  const apiWith = (token) => createApi({ ...backend.options, getToken: () => token });
  const newPilot = async () => (await backend.createPilot({ logbook })).api;

  async function signIn(email) {
    await apiWith(null).account.requestCode(email);
    const { token } = await apiWith(null).account.verifyCode(email, backend.codeFor(email));
    return apiWith(token);
  }

  it('signs a new address in with its code, once, and without access', async () => {
    const { account } = apiWith(null);
    const email = 'first@rotorbook.test';
    await account.requestCode(' First@Rotorbook.test ');
    const code = backend.codeFor(email);
    const wrong = code === '111111' ? '222222' : '111111';
    await expect(account.verifyCode(email, wrong)).rejects.toMatchObject({ code: 'wrong_code' });

    const { token, ...rest } = await account.verifyCode(email, code);
    expect(rest).toMatchObject({ user: { email }, entitlement: null });
    await expect(account.verifyCode(email, code)).rejects.toMatchObject({ code: 'code_expired' });
    await expect(apiWith(token).sync.pull({})).rejects.toMatchObject({ kind: 'no_access' });
    await expect(push(apiWith(token), [])).rejects.toMatchObject({ kind: 'no_access' });
  });

  it('refuses a bad request with a message', async () => {
    await expect(apiWith(null).account.requestCode('pilot')).rejects.toMatchObject({
      kind: 'refused',
      message: 'Enter a valid e-mail address',
    });
    const tooMany = Array.from({ length: MAX_PUSH_CHANGES + 1 }, () => edit('tag', hoist));
    await expect(push(await newPilot(), tooMany)).rejects.toThrow('up to 500 changes');
  });

  it('ends one session, every session, or the account', async () => {
    const { email, api: first } = await backend.createPilot({ logbook });
    const [second, third] = [await signIn(email), await signIn(email)];
    const signedOut = (api) =>
      expect(api.account.read()).rejects.toMatchObject({ kind: 'signed_out' });

    await first.account.signOut();
    await signedOut(first);
    await second.account.signOutEverywhere();
    await signedOut(third);
    await (await signIn(email)).account.remove();
    expect((await (await signIn(email)).reports.flightRecords()).flights).toEqual([]);
  });

  it('gives each record once across pages, and then only what changed', async () => {
    const flights = Array.from({ length: 7 }, () => aFlight({ aircraftId: hawk.id }));
    const { api } = await backend.createPilot({ logbook: { aircraft: [hawk], flights } });
    const device = follower({ limit: 3 });
    const pages = [
      await device.pullPage(api),
      await device.pullPage(api),
      await device.pullPage(api),
    ];
    expect(
      pages.map(({ changes, remaining, hasMore }) => [changes.length, remaining, hasMore]),
    ).toEqual([
      [3, 5, true],
      [3, 2, true],
      [2, 0, false],
    ]);
    expect(device.live('flight')).toEqual(expect.arrayContaining(flights));

    await push(api, [edit('flight', flights[0], { deleted: true })]);
    expect((await device.pullPage(api)).changes).toMatchObject([
      { record: { id: flights[0].id, deleted: true } },
    ]);
    expect((await device.pullPage(api)).changes).toEqual([]);
  });

  it('answers each change by itself', async () => {
    const api = await newPilot();
    const another = (fields) => edit('flight', aFlight({ aircraftId: hawk.id }), fields);
    const { results } = await push(api, [
      another({ tenths: { day: 15, nvg: 5 } }),
      another({ date: shiftDays(localDay(new Date()), 3) }),
      another({}),
    ]);
    expect(results).toMatchObject([
      { outcome: 'refused', message: 'NVG cannot exceed night hours' },
      { outcome: 'refused', message: 'The date cannot be in the future' },
      { outcome: 'applied' },
    ]);
    expect((await pullAll(api)).live('flight')).toHaveLength(2);
  });

  it('lets the later edit win whatever the clocks say, and applies a retry once', async () => {
    const api = await newPilot();
    const first = edit('flight', flight, { notes: 'first', updatedAt: hoursFromNow(-2) });
    await push(api, [first], { deviceId: 'phone' });
    await push(api, [edit('flight', flight, { notes: 'last' })], { deviceId: 'tablet' });

    const anHourAgo = edit('flight', flight, { notes: 'fast clock', updatedAt: hoursFromNow(71) });
    const reply = await push(api, [anHourAgo], { deviceId: 'laptop', sentAt: hoursFromNow(72) });
    expect(outcomesOf(reply)).toEqual(['superseded']);
    await push(api, [first], { deviceId: 'phone', sentAt: first.record.updatedAt });
    expect((await pullAll(api)).live('flight')).toMatchObject([{ notes: 'last' }]);
  });

  it('merges namesakes, and points their flights and requirements to the one that stays', async () => {
    const api = await newPilot();
    const [aircraft, tag] = [anAircraft({ designation: 'uh60m' }), aTag({ name: 'HOIST' })];
    await push(api, [
      edit('aircraft', aircraft),
      edit('tag', tag),
      edit('flight', aFlight({ aircraftId: aircraft.id, tagIds: [tag.id] })),
      edit(
        'requirement',
        aRequirement({ aircraftIds: [aircraft.id], category: 'tag', tagId: tag.id }),
      ),
    ]);
    const device = await pullAll(api);
    const pointing = { aircraftId: hawk.id, tagIds: [hoist.id] };
    expect([...device.live('aircraft'), ...device.live('tag')]).toEqual([hawk, hoist]);
    expect(device.live('flight')).toMatchObject([pointing, pointing]);
    expect(device.live('requirement')).toMatchObject([{ aircraftIds: [hawk.id], tagId: hoist.id }]);
  });

  it('takes a deleted tag off its flights', async () => {
    const api = await newPilot();
    const device = await pullAll(api);
    await push(api, [edit('tag', hoist, { deleted: true })]);
    expect((await device.catchUp(api)).live('flight')).toEqual([{ ...flight, tagIds: [] }]);
  });

  it('starts over for a cursor that it never gave out, and takes no push with one', async () => {
    const api = await newPilot();
    const since = 'from another database';
    expect(await push(api, [edit('flight', flight, { deleted: true })], { since })).toMatchObject({
      reset: true,
      results: [],
    });
    const { reset, changes } = await api.sync.pull({ since });
    expect(reset).toBe(true);
    expect(changes).toContainEqual({ kind: 'flight', record: flight });
  });

  it('keeps apart two pilots who use the same ids', async () => {
    const [one, other] = [await newPilot(), await newPilot()];
    await push(one, [edit('flight', flight, { deleted: true })]);
    expect((await pullAll(other)).live('flight')).toEqual([flight]);
  });

  it('exports flights without a subscription, and starts with no units or imports', async () => {
    const { api } = await backend.createPilot({ logbook, entitlement: null });
    expect(await api.reports.flightRecords()).toMatchObject(logbook);
    expect(await api.units.list()).toEqual({ memberships: [] });
    expect(await (await newPilot()).imports.list()).toEqual({ batches: [] });
  });
});
