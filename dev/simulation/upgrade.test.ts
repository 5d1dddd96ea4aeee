import { createApi } from '@rotorbook/client';
import { recordSchemas } from '@rotorbook/domain';
import { readLogbook } from '@rotorbook/server/modules/logbook/logbook.service';
import { afterEach, beforeEach, expect, it } from 'vitest';

import { createMemoryStorage } from '../memory/memoryStorage';
import { comparable } from './comparable';
import { startApp } from './device';
import { leftAnswers, leftBrowser, startUpgradedStack } from './leftByVersion1';

const { records } = leftBrowser.indexedDB[0].stores[0];
const pilot = {
  id: JSON.parse(records.find(({ key }) => key === 'session').value).value.user.id,
  token: leftBrowser.localStorage.find(({ name }) => name === 'rotorbook.token').value,
};

let stack;
beforeEach(async () => void (stack = await startUpgradedStack()));
afterEach(() => stack.stop());

const apiFor = (token) => createApi({ baseUrl: stack.url, getToken: () => token });
const onServer = async () => comparable(await readLogbook(stack.context.db, pilot.id));
const withTail = ({ flights }, tail) => flights.filter(({ tailNumber }) => tailNumber === tail);
const byId = (list) => Object.fromEntries(list.map((record) => [record.id, record]));

it('opens the database that 1.0.0 left, with every record, import, unit and session', async () => {
  const { profile, ...lists } = leftAnswers.logbook;
  const logbook = await onServer();
  expect(logbook.profile).toMatchObject(profile);
  for (const [name, list] of Object.entries(lists)) {
    expect(logbook[name]).toHaveLength(list.length);
    expect(byId(logbook[name])).toMatchObject(byId(list));
  }

  const [api, manager] = [pilot.token, leftAnswers.managerToken].map(apiFor);
  for (const { kind, record } of (await api.sync.pull({})).changes) {
    expect(recordSchemas[kind].parse(record)).toEqual(record);
  }
  const [{ unitId }] = leftAnswers.units.memberships;
  expect(await api.imports.list()).toMatchObject(leftAnswers.imports);
  expect(await api.units.list()).toMatchObject(leftAnswers.units);
  expect(await manager.units.members(unitId)).toMatchObject(leftAnswers.members);
  expect((await manager.units.roster(unitId)).aviators).toMatchObject([{ userId: pilot.id }]);
  expect(await api.imports.undo(leftAnswers.imports.batches[0].id)).toMatchObject({ removed: 2 });
});

it('opens the storage that 1.0.0 left, and delivers its unsent edits by field', async () => {
  const storage = createMemoryStorage();
  for (const { key, value } of records) await storage.set(key, value);
  const open = () => startApp({ pilot, baseUrl: stack.url, storage, now: stack.context.now });
  const app = await open();
  expect(app).toMatchObject({ logbook: { complete: true }, state: { pending: 10, unreadable: 0 } });
  expect(app.logbook.flights).toHaveLength(leftAnswers.logbook.flights.length);

  await app.sync();
  const logbook = await onServer();
  const apache = logbook.aircraft.find(({ designation }) => designation === 'AH-64E');
  const overwater = logbook.tags.find(({ name }) => name === 'Overwater');
  expect(logbook.flights[0]).toMatchObject({
    aircraftId: apache.id,
    tagIds: [overwater.id],
    tenths: { night: 21, nvg: 18 },
  });
  expect(logbook.profile).toMatchObject({ ...leftAnswers.logbook.profile, theme: 'dark' });
  // A phone changed the first one's hours, and rewrote a note whose push had lost its answer.
  expect(['1100001', '1100002', '1100003'].map((tail) => withTail(logbook, tail))).toMatchObject([
    [{ tenths: { day: 40 }, notes: 'Noted in the browser' }],
    [{ notes: 'Rewritten on the phone' }],
    [],
  ]);

  const restarted = await open();
  expect(comparable(restarted.logbook)).toEqual(logbook);
  expect(restarted.state).toMatchObject({ pending: 0, refused: [] });
  expect(restarted.logbook.conflicts).toEqual([]);
});
