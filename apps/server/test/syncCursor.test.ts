import { aFlight, anAircraft } from '@rotorbook/dev/sample/builders';
import { generateCareer } from '@rotorbook/dev/sample/career';
import { recordsOfLogbook } from '@rotorbook/dev/sample/logbookRecords';
import { startStack } from '@rotorbook/dev/stack';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { edit, follower, pullAll, push } from './support/syncCalls';

let stack;
beforeAll(async () => void (stack = await startStack()));
afterAll(() => stack.stop());

const hawk = anAircraft();

describe('the cursor', () => {
  it('pages newest flights first, counting down', async () => {
    const logbook = generateCareer({ seed: 12, flights: 250, today: '2025-06-30' });
    const { api } = await stack.createPilot({ logbook });
    const device = follower({ limit: 7 });
    let left = recordsOfLogbook(logbook, new Date()).length;
    while (left > 0) {
      const page = await device.pullPage(api);
      left -= Math.min(7, left);
      expect(page).toMatchObject({ remaining: left, hasMore: left > 0, reset: false });
    }
    expect(device.live('flight').map(({ date }) => date)).toEqual(
      logbook.flights.map(({ date }) => date),
    );
  });

  it('misses nothing that moves between two pages', async () => {
    const flights = ['2025-03-01', '2025-02-01', '2025-01-01'].map((date) =>
      aFlight({ aircraftId: hawk.id, date }),
    );
    const { api } = await stack.createPilot({ logbook: { aircraft: [hawk], flights } });
    const device = follower({ limit: 2 });
    await device.pullPage(api);

    const { cursor } = await push(api, [edit('flight', flights[2], { date: '2025-04-01' })], {
      since: device.cursor,
    });
    device.cursor = cursor;

    expect((await device.catchUp(api)).records).toEqual((await pullAll(api)).records);
  });

  it('starts over from a cursor that it cannot read', async () => {
    const { api } = await stack.createPilot({ logbook: { aircraft: [hawk] } });
    expect(await api.sync.pull({ since: '2025-01-01' })).toMatchObject({
      reset: true,
      changes: [{ kind: 'aircraft' }],
    });
  });

  it('notes the time and the zone of a pull, and passes over a zone that it does not know', async () => {
    const { id, api } = await stack.createPilot();
    await api.sync.pull({ timeZone: 'Asia/Seoul' });
    await api.sync.pull({ timeZone: 'Mars/Olympus' });
    expect(await stack.context.db('users').where({ id }).first()).toMatchObject({
      time_zone: 'Asia/Seoul',
      last_synced_at: expect.any(Date),
    });
  });
});
