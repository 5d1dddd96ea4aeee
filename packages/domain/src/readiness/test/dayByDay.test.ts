import { anAircraft } from '@rotorbook/dev/sample/builders';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  assessLogbook,
  assessRequirement,
  blankRequirement,
  compareText,
  COUNT_FIELDS,
  evidenceDuring,
  evidenceRange,
  lastLapse,
  MEASURES,
  REQUIREMENT_CATEGORIES,
  shiftDays,
  slicesToTenths,
} from '../..';
import { judgeDayByDay } from './dayByDayModel';

const today = '2028-03-10';
const seeded = { seed: 240812, numRuns: 400 };
const upTo = (max, min = 0) => fc.noBias(fc.integer({ min, max }));
const rarely = (arbitrary, usual) =>
  fc.noBias(fc.oneof({ weight: 3, arbitrary: fc.constant(usual) }, { weight: 1, arbitrary }));
const anyDay = (daysBack) => upTo(daysBack, -5).map((days) => shiftDays(today, -days));

const hawk = anAircraft();
const aircraft = [
  hawk,
  ...['C-12', 'R44', 'Homebuilt'].map((designation) => anAircraft({ designation })),
  anAircraft({ designation: 'TBOS', simulator: true, simulatesId: hawk.id }),
];
const SYMBOLS = ['D', 'N', 'NG', 'NS', 'H', 'W'];

const anyPart = fc.record({
  crewSeat: fc.constantFrom('front', 'back'),
  dutyPosition: fc.constantFrom('PI', 'PC'),
  slices: fc.array(
    fc.record({
      symbol: fc.constantFrom(...SYMBOLS),
      tenths: upTo(15, 1),
      atNight: fc.boolean(),
    }),
    { minLength: 1, maxLength: 2 },
  ),
  counts: fc.record(Object.fromEntries(COUNT_FIELDS.map((field) => [field, upTo(2)]))),
  tagIds: fc.subarray(['hoist']),
  tagCounts: fc.array(
    fc.record({
      tagId: fc.constant('hoist'),
      mode: fc.constantFrom(...SYMBOLS),
      count: upTo(3, 1),
    }),
    { maxLength: 1 },
  ),
});
const anySortie = fc
  .record({
    date: fc.oneof(anyDay(100), anyDay(800)),
    flown: fc.noBias(fc.constantFrom(hawk, ...aircraft)),
    sortieId: fc.constantFrom(null, 'one', 'two'),
    parts: fc.array(anyPart, { minLength: 1, maxLength: 2 }),
  })
  .map(({ flown, parts, ...shared }) =>
    parts.map((part) => ({
      ...shared,
      ...part,
      aircraftId: flown.id,
      tenths: slicesToTenths(part.slices, flown),
    })),
  );
const anyFlights = fc
  .noBias(fc.array(anySortie, { maxLength: 30, size: 'max' }))
  .map((all) => all.flat());

function anyRequirement(kind) {
  return fc
    .record({
      id: fc.uuid(),
      measure: fc.noBias(fc.constantFrom(...MEASURES, ...Array(5).fill('hours'), 'iterations')),
      category: fc.noBias(fc.constantFrom(...REQUIREMENT_CATEGORIES, 'total', 'total', 'tag')),
      aircraftIds: rarely(fc.subarray(aircraft.map(({ id }) => id)), []),
      aircraftClass: rarely(fc.constant('helicopter'), null),
      seats: rarely(fc.constant(['front']), []),
      duties: rarely(fc.constant(['PC']), []),
      modes: fc.subarray([...SYMBOLS, 'SIM'], { maxLength: 3 }),
      minTenths: kind === 'currency' ? fc.option(upTo(25)) : upTo(90, 1),
      minCount: upTo(4, 1),
      windowDays: upTo(120, 1),
      windowMonths: rarely(upTo(6, 1), null),
      warnDays: upTo(45),
      countsSimulator: fc.boolean(),
      countsCivil: fc.boolean(),
      simCreditTenths: fc.oneof(fc.constant(null), upTo(20)),
      accumulate: fc.boolean(),
      span: fc.constantFrom('half_year', 'year'),
      createdOn: fc.constantFrom('2020-01-01', today),
      startingPoint: rarely(
        fc.record({ asOf: anyDay(200), tenths: upTo(5).map((n) => n * 10) }),
        null,
      ),
    })
    .map((fields) => ({
      ...blankRequirement(kind),
      ...fields,
      tagId: 'hoist',
      ...(fields.measure === 'iterations' && { category: 'tag' }),
    }));
}

const anyCurrency = anyRequirement('currency');
const anyMinimum = anyRequirement('semiannual_min');
const assess = (requirement, flights, day = today, birthMonth = 6) =>
  assessRequirement(requirement, flights, { today: day, birthMonth, aircraft });
const logbookOf = (requirements, flights) => ({
  profile: { birthMonth: 6 },
  aircraft,
  tags: [{ id: 'hoist', name: 'Hoist' }],
  requirements,
  flights: [...flights].sort((a, b) => compareText(b.date, a.date)),
});

test.each([
  ['currency', anyCurrency],
  ['minimum', anyMinimum],
])(
  'any %s is judged as the day-by-day model judges it',
  (_, requirements) => {
    const seen = new Set();
    const holds = (requirement, flights, day, birthMonth) => {
      const expected = judgeDayByDay(requirement, flights, { today: day, birthMonth, aircraft });
      expect(assess(requirement, flights, day, birthMonth)).toMatchObject(expected);
      seen.add(expected.status);
    };
    fc.assert(fc.property(requirements, anyFlights, anyDay(40), upTo(12, 1), holds), seeded);
    expect(seen).toEqual(new Set(['green', 'amber', 'red']));
  },
  60_000,
);

test('long runs of flying that a requirement does not cover hide nothing from it', () => {
  const [civil] = aircraft.filter((each) => each.civil);
  const uncovered = { aircraftId: civil.id, tenths: { day: 10 } };
  const holds = (fields, flights) => {
    const requirement = { ...fields, aircraftIds: [], countsCivil: false };
    const padded = flights.flatMap((flight) => [
      ...Array(201).fill({ ...uncovered, date: flight.date }),
      flight,
    ]);
    expect(assess(requirement, padded)).toEqual(assess(requirement, flights));
  };
  fc.assert(fc.property(fc.oneof(anyCurrency, anyMinimum), anyFlights, holds), {
    ...seeded,
    numRuns: 80,
  });
}, 60_000);

test('requirements that are judged together come out as each does alone', () => {
  const holds = (requirements, flights) => {
    for (const item of assessLogbook(logbookOf(requirements, flights), today).items) {
      expect(item).toMatchObject(assess(item.requirement, flights));
    }
  };
  const several = fc.array(fc.oneof(anyCurrency, anyMinimum), { minLength: 30, maxLength: 30 });
  fc.assert(fc.property(several, anyFlights, holds), { ...seeded, numRuns: 30 });
});

test('the flights that a minimum’s detail lists add up to its figure', () => {
  const holds = (fields, flights) => {
    const logbook = logbookOf([{ ...fields, startingPoint: null, simCreditTenths: null }], flights);
    const [item] = assessLogbook(logbook, today).items;
    const listed = evidenceDuring(evidenceRange(item, today), item.requirement, logbook);
    expect(listed.reduce((sum, { tenths }) => sum + tenths, 0)).toBe(item.period.loggedTenths);
  };
  fc.assert(fc.property(anyMinimum, anyFlights, holds), { ...seeded, numRuns: 100 });
});

test('a lapse starts after a good day, and there has been no red since it ended', () => {
  const holds = (requirement, flights) => {
    const lapse = lastLapse(requirement, logbookOf([], flights), today);
    fc.pre(Boolean(lapse?.restoredOn));
    expect(assess(requirement, flights, lapse.expiredAfter).daysLeft).toBe(0);
    for (let day = lapse.restoredOn; day <= today; day = shiftDays(day, 1)) {
      expect(assess(requirement, flights, day).status).not.toBe('red');
    }
  };
  fc.assert(fc.property(anyCurrency, anyFlights, holds), { ...seeded, numRuns: 30 });
});
