import { recordSchemas } from '@rotorbook/domain';
import { readLogbook } from '@rotorbook/server/modules/logbook/logbook.service';
import { afterAll, beforeAll, expect, it } from 'vitest';

import { startStack } from '../stack';
import { comparable } from './comparable';
import { note } from './faults';
import { FAILURES, judge } from './journal';
import { simulate } from './simulate';
import { createWorld } from './world';

const length = Number(process.env.SIMULATION_SEEDS ?? 10);
const first = Number(process.env.SIMULATION_FIRST_SEED ?? 1);
/** Runs in which faults meet in ways that only a few seeds in a hundred reach. */
const HARD_SEEDS = [
  64, 103, 117, 145, 162, 163, 169, 242, 255, 288, 308, 354, 384, 388, 437, 465, 979,
];
const seeds = [
  ...Array.from({ length }, (_, at) => first + at),
  ...(process.env.SIMULATION_SEEDS ? [] : HARD_SEEDS),
];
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
  await simulate(world, { losesTime: seed % 2 === 0 });

  const { changes } = await world.pilot.api.sync.pull({});
  const { conflicts } = world.devices[0].tabs[0].app.logbook;
  const told = [...world.reviewed, ...conflicts];
  const findings = judge({
    journal: world.journal,
    refused: world.refused(),
    onServer: changes,
    told,
  });
  for (const { verdict } of findings) note(tally, `values: ${verdict}`);
  expect(findings.filter(({ verdict }) => FAILURES.includes(verdict))).toEqual([]);
  for (const { kind, record } of changes) recordSchemas[kind].parse(record);

  const onServer = await readLogbook(stack.context.db, world.pilot.id);
  const simulators = onServer.aircraft.filter(({ simulator }) => simulator).map(({ id }) => id);
  expect(
    onServer.flights.filter((each) => simulators.includes(each.aircraftId) && !each.tenths.sim),
  ).toEqual([]);
  for (const device of world.devices) {
    const shown = device.tabs.map(({ app }) => app.logbook);
    await device.restart();
    for (const logbook of [...shown, device.tabs[0].app.logbook]) {
      expect(comparable(logbook)).toEqual(comparable(onServer));
      expect(logbook.conflicts).toEqual(conflicts);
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
      'conflicts reviewed',
      'values: told',
    ]),
  );
  expect(tally).not.toHaveProperty('server errors');
});
