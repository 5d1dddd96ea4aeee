import { aFlight, aLogbook, anAircraft, aRequirement, aTag } from '@rotorbook/dev/sample/builders';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { broughtForwardSchema } from '../broughtForward/broughtForward.validation';
import { summarizeCareer } from '../reports';
import { describeMerge, planMerge } from '.';

const [plain, mike, trainer, cessna] = ['UH-60', 'UH-60M', '2B60M', 'C172'].map((designation) =>
  anAircraft({ designation }),
);
const aircraft = [plain, mike, trainer, cessna];
const named = ({ id, designation }) => ({ id, name: designation });
const plan = (logbook, into = mike) =>
  planMerge(aLogbook({ aircraft, ...logbook }), 'aircraft', named(plain), named(into));

test('a requirement that both have is kept once, and one that asks for something else moves', () => {
  const [same, stricter, held] = [
    [plain, 60],
    [plain, 45],
    [mike, 60],
  ].map(([{ id }, windowDays]) => aRequirement({ aircraftIds: [id], windowDays }));
  const merge = plan({
    requirements: [same, stricter, held],
    flights: [aFlight({ aircraftId: plain.id })],
  });
  expect(merge).toMatchObject({
    twins: [{ id: same.id, keptId: held.id }],
    requirements: [stricter],
  });
  expect(describeMerge(merge)).toBe(
    'UH-60 goes, and UH-60M takes its 1 flight and 1 requirement. 1 requirement that both have will be kept once.',
  );
});

test('a starting point is not lost to a like requirement', () => {
  const started = aRequirement({ aircraftIds: [plain.id], startingPoint: { asOf: '2026-01-05' } });
  const requirements = [started, aRequirement({ aircraftIds: [mike.id] })];
  expect(plan({ requirements })).toMatchObject({ twins: [], requirements: [started] });
});

test('two tags’ like currencies become one', () => {
  const tags = [aTag({ name: 'Hoisting' }), aTag()];
  const requirements = tags.map(({ id, name }) =>
    aRequirement({ name, category: 'tag', tagId: id }),
  );
  expect(planMerge(aLogbook({ tags, requirements }), 'tag', ...tags).twins).toEqual([
    { id: requirements[0].id, keptId: requirements[1].id },
  ]);
});

test('flown hours never become a simulator’s, nor military hours civil', () => {
  const flights = [aFlight({ aircraftId: plain.id })];
  expect(plan({ flights }, trainer).problem).toMatch('is a simulator');
  expect(plan({ flights }, cessna).problem).toMatch('military and the other civil');
  expect(plan({ flights }).problem).toBeUndefined();
});

test('hours brought forward become one entry, and the career keeps every total', () => {
  const date = fc.constantFrom('2019-01-31', '2020-01-31', '2021-01-31', '2022-01-31');
  const entryFor = ({ id, updatedAt }) =>
    fc.option(
      fc
        .record({
          asOf: date,
          tenths: fc.record({
            day: fc.integer({ min: 1000, max: 5000 }),
            night: fc.integer({ min: 300, max: 900 }),
          }),
          duties: fc.subarray([
            { dutyPosition: 'PC', tenths: 400 },
            { dutyPosition: 'PI', tenths: 300 },
          ]),
          combatTenths: fc.constantFrom(null, 500),
        })
        .map((entry) => broughtForwardSchema.parse({ ...entry, id, updatedAt, aircraftId: id })),
    );
  const flight = fc
    .record({
      date,
      aircraftId: fc.constantFrom(plain.id, mike.id),
      dutyPosition: fc.constantFrom('PC', 'PI', 'IP'),
      mission: fc.constantFrom('Training', 'Combat'),
      tenths: fc.constantFrom({ day: 15 }, { night: 12 }),
    })
    .map(aFlight);
  const figures = (logbook) => {
    const { totals, duty, mission } = summarizeCareer(aLogbook({ aircraft, ...logbook }));
    return [totals, ...[...duty, ...mission].map(({ label, total }) => [label, total])];
  };

  const holds = fc.property(
    entryFor(plain),
    entryFor(mike),
    fc.array(flight),
    (first, second, flights) => {
      const before = { flights, broughtForward: [first, second].filter(Boolean) };
      const kept = plan(before).broughtForward.filter(({ deleted }) => !deleted);
      expect(kept.length).toBe(Math.min(1, before.broughtForward.length));
      const after = {
        flights: flights.map((each) => ({ ...each, aircraftId: mike.id })),
        broughtForward: kept.map((entry) => broughtForwardSchema.parse(entry)),
      };
      expect(figures(after)).toEqual(figures(before));
    },
  );
  fc.assert(holds, { seed: 1, numRuns: 200 });
});
