import { readLogbook } from '@rotorbook/server/modules/logbook/logbook.service';
import { afterAll, beforeAll, expect, it } from 'vitest';

import { startStack } from '../stack';
import { comparable } from './comparable';
import { note } from './faults';
import { judge } from './journal';
import { simulate } from './simulate';
import { createWorld } from './world';

// An edit after a merge, behind an older save that is still queued, and in a tab that missed a sync.
const RARE_CASES = [154, 727, 900];
const length = Number(process.env.SIMULATION_SEEDS ?? 20);
const seeds = [...new Set([...Array.from({ length }, (_, at) => at + 1), ...RARE_CASES])];
const clock = { time: 0 };
const tally = {};
let stack;

beforeAll(async () => {
  stack = await startStack({ now: () => new Date(clock.time) });
});

afterAll(async () => {
  if (process.env.SIMULATION_SEEDS) console.table(tally);
  await stack.stop();
});

it.each(seeds)('converges and loses no saved edit with seed %i.', async (seed) => {
  clock.time = Date.parse('2026-03-01T00:00:00Z');
  const world = await createWorld({ stack, clock, tally }, seed);
  await simulate(world, { unruly: seed % 2 === 0 });

  const verdicts = judge(world.journal, (await world.pilot.api.sync.pull({})).changes);
  for (const { verdict } of verdicts) note(tally, `records: ${verdict}`);
  expect(verdicts.filter(({ verdict }) => verdict === 'lost')).toEqual([]);

  const onServer = await readLogbook(stack.context.db, world.pilot.id);
  for (const device of world.devices) {
    const shown = device.tabs.map(({ app }) => app.logbook);
    await device.restart();
    for (const logbook of [...shown, device.tabs[0].app.logbook]) {
      expect(comparable(logbook)).toEqual(comparable(onServer));
      expect(logbook.complete).toBe(true);
      expect(
        logbook.flights.filter(({ aircraftId }) => !logbook.aircraftById.has(aircraftId)),
      ).toEqual([]);
    }
    expect(await device.tabs[0].app.queuedChanges()).toEqual([]);
  }
});

it('met every kind of fault, and no server error', () => {
  expect(Object.keys(tally)).toEqual(
    expect.arrayContaining([
      'dropped requests',
      'lost replies',
      'late requests',
      'kills between writes',
      'saves that said they failed',
      'refusals discarded',
    ]),
  );
  expect(tally).not.toHaveProperty('server errors');
});
