import { aFlight, aLogbook, anAircraft, aRequirement, aTag } from '@rotorbook/dev/sample/builders';
import { enlist, foundUnit } from '@rotorbook/dev/sample/enlist';
import { startStack } from '@rotorbook/dev/stack';
import {
  assessLogbook,
  recentFlying,
  sumOfTenths,
  REQUIREMENT_CATEGORIES,
  shareReadiness,
  shiftDays,
} from '@rotorbook/domain';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, it } from 'vitest';

// Already 1 February in Seoul.
const NOW = new Date('2026-01-31T18:00:00Z');
const TODAY = '2026-01-31';

let stack;
beforeAll(async () => {
  stack = await startStack({ now: () => NOW });
});
afterAll(() => stack.stop());

const fleet = ['UH-60M', 'UH-60L', 'CH-47F'].map((designation) => anAircraft({ designation }));
const tags = ['Hoist', 'Sling'].map((name) => aTag({ name }));
const ids = (records) => records.map(({ id }) => id);
const daysAgo = (max) => fc.noBias(fc.nat(max)).map((days) => shiftDays(TODAY, -days));

const anyFlight = fc.record({
  date: fc.oneof(daysAgo(120), daysAgo(450), daysAgo(1200)),
  aircraftId: fc.constantFrom(...ids(fleet)),
  tagIds: fc.oneof(fc.constant([]), fc.subarray(ids(tags))),
  sortieId: fc.constantFrom(null, null, crypto.randomUUID(), crypto.randomUUID()),
  deleted: fc.constantFrom(false, false, false, true),
  tenths: fc
    .noBias(fc.integer({ min: 1, max: 40 }))
    .chain((some) =>
      fc.constantFrom(
        { day: some },
        { sim: some },
        { night: some + 2, nvg: some },
        { night: some, nvs: some, nvg: 1 },
        { day: some + 3, hood: some },
        { day: some, hood: some, weather: 1 },
      ),
    ),
});

const anyRequirement = fc.record({
  kind: fc.constantFrom('currency', 'currency', 'semiannual_min'),
  aircraftIds: fc.subarray(ids(fleet)),
  category: fc.constantFrom('tag', 'tag', 'total', ...REQUIREMENT_CATEGORIES),
  tagId: fc.constantFrom(...ids(tags)),
  minTenths: fc.constantFrom(1, 10, 39, 60, 200),
  windowDays: fc.constantFrom(10, 60, 365, 900),
  countsSimulator: fc.boolean(),
  accumulate: fc.boolean(),
  span: fc.constantFrom('half_year', 'half_year', 'year'),
  createdOn: fc.option(daysAgo(500)),
});

const CAPPED_MINIMUMS = ['unaided_night', 'night_vision', 'instrument'].map((category) => ({
  kind: 'semiannual_min',
  category,
  createdOn: TODAY,
}));

const anyLogbook = fc
  .record({
    profile: fc.record({ birthMonth: fc.option(fc.integer({ min: 1, max: 12 })) }),
    flights: fc.oneof(fc.array(anyFlight), fc.array(anyFlight, { minLength: 40, maxLength: 120 })),
    requirements: fc.array(anyRequirement, { maxLength: 12 }),
  })
  .map(({ profile, flights, requirements }) =>
    aLogbook({
      profile,
      aircraft: fleet,
      tags,
      flights: flights.map(aFlight),
      requirements: [...requirements, ...CAPPED_MINIMUMS].map(aRequirement),
    }),
  );

it('gives every aviator the status that their phone shows, today and on later days', async () => {
  const unit = await foundUnit(stack);
  const logbooks = new Map();
  for (const seed of [1, 2]) {
    const enlisting = fc.sample(anyLogbook, { seed, numRuns: 15 }).map(async (logbook) => {
      const { id } = await enlist(unit, await stack.createPilot({ logbook }));
      logbooks.set(id, { ...logbook, flights: logbook.flights.filter(({ deleted }) => !deleted) });
    });
    await Promise.all(enlisting);
  }

  const verdicts = ({ status, items }) => [
    status,
    items.map((item) => [item.status, item.label, item.expiresOn]),
  ];
  for (const day of [0, 1, 45, 200, 800].map((ahead) => shiftDays(TODAY, ahead))) {
    const { aviators, recentTenths } = await unit.manager.api.units.roster(unit.unitId, day);
    expect(recentTenths).toBe(
      sumOfTenths([...logbooks.values()].map(({ flights }) => recentFlying(flights, TODAY).tenths)),
    );
    expect(aviators).toHaveLength(logbooks.size);
    for (const aviator of aviators) {
      const logbook = logbooks.get(aviator.userId);
      const { status, lines } = assessLogbook(logbook, day);
      expect(verdicts(aviator)).toEqual(verdicts({ status, items: lines }));
      expect(aviator.items).toEqual(shareReadiness(logbook, day).items);
    }
  }
});

it('judges each aviator on their own day', async () => {
  const unit = await foundUnit(stack);
  const requirements = [aRequirement({ kind: 'readiness_item', dueDate: TODAY })];
  const seen = {};
  for (const timeZone of ['Pacific/Honolulu', 'Asia/Seoul']) {
    const pilot = await enlist(unit, await stack.createPilot({ logbook: { requirements } }));
    await pilot.api.sync.pull({ timeZone });
    const { aviators } = await unit.manager.api.units.roster(unit.unitId, TODAY);
    seen[timeZone] = aviators.find(({ userId }) => userId === pilot.id);
  }

  expect(seen).toMatchObject({
    'Pacific/Honolulu': { day: '2026-01-31', status: 'amber', daysSinceSync: 0 },
    'Asia/Seoul': { day: '2026-02-01', status: 'red', daysSinceSync: 0 },
  });
});

function flier(designation, flights) {
  const aircraft = anAircraft({ designation });
  const logbook = {
    aircraft: [aircraft],
    flights: flights.map((flight) => aFlight({ ...flight, aircraftId: aircraft.id })),
  };
  return stack.createPilot({ logbook });
}

it('sums hours by month, with one aircraft however each aviator spells it', async () => {
  const unit = await foundUnit(stack);
  const first = await flier('UH-60M', [
    { date: '2025-10-31' },
    { date: '2025-11-01', tenths: { day: 10, night: 12, nvg: 11 } },
    { date: '2026-01-02', deleted: true },
  ]);
  await enlist(unit, first);
  await enlist(
    unit,
    await flier('uh60m', [{ date: '2025-11-30' }, { date: TODAY, tenths: { sim: 30 } }]),
  );
  const hours = (query) => unit.manager.api.units.hours(unit.unitId, { months: 3, ...query });

  expect((await hours()).aircraft).toEqual([{ name: 'UH-60M', monthlyTenths: [37, 0, 30] }]);
  expect((await hours({ category: 'nvg', userId: first.id })).aviators).toMatchObject([
    { monthlyTenths: [11, 0, 0] },
  ]);
});

it('counts an aviator who is in two units once in the total of all units', async () => {
  const alpha = await foundUnit(stack);
  const bravo = await foundUnit(stack, 'B Company', alpha.manager);
  await enlist(
    bravo,
    await enlist(alpha, await flier('UH-60M', [{ date: TODAY, tenths: { day: 20 } }])),
  );
  await enlist(bravo, await flier('UH-60M', [{ date: TODAY, tenths: { day: 5 } }]));

  const { all, units } = await alpha.manager.api.units.overview();
  expect(units).toMatchObject([
    { name: 'A Company', aviators: 1, recentTenths: 20 },
    { name: 'B Company', aviators: 2, recentTenths: 25 },
  ]);
  expect(all).toMatchObject({ aviators: 2, counts: { grey: 2, green: 0 }, recentTenths: 25 });
  expect(all.monthlyTenths.at(-1)).toBe(25);
});
