import fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  assessLogbook,
  assessRequirement,
  blankRule,
  compareText,
  daysBetween,
  lastLapse,
  RULE_CATEGORIES,
  shiftDays,
  tenthsOf,
  tenthsToward,
} from '..';

const today = '2028-03-10';
const seeded = { seed: 240812, numRuns: 300 };
const upTo = (max, min = 0) => fc.noBias(fc.integer({ min, max }));

const anyTenths = fc.oneof(
  upTo(30, 1).map((sim) => tenthsOf({ sim })),
  fc
    .tuple(upTo(9, 1), upTo(9))
    .map(([day, hood]) => tenthsOf({ day: day + hood, hood, weather: day })),
  fc
    .tuple(upTo(9, 1), upTo(9), upTo(3))
    .map(([rest, nvg, nvs]) => tenthsOf({ night: rest + nvg + nvs, nvg, nvs })),
);
const anyFlight = fc.record({
  date: upTo(400, -5).map((days) => shiftDays(today, -days)),
  aircraftId: fc.constantFrom('a', 'b'),
  tenths: anyTenths,
  tagIds: fc.subarray(['hoist']),
  sortieId: fc.constantFrom(undefined, null, 'one', 'two'),
});
const anyFlights = fc.array(anyFlight, { maxLength: 40, size: 'max' });

function anyRule(kind) {
  const blank = { ...blankRule(kind), id: 'rule', tagId: 'hoist' };
  return fc
    .record({
      aircraftIds: fc.subarray(['a', 'b']),
      category: fc.constantFrom(...RULE_CATEGORIES),
      minTenths: kind === 'currency' ? fc.option(upTo(25)) : upTo(90, 1),
      windowDays: upTo(120, 1),
      warnDays: upTo(45),
      countsSimulator: fc.boolean(),
      accumulate: fc.boolean(),
      span: fc.constantFrom('half_year', 'year'),
      createdOn: fc.constantFrom('2020-01-01', today),
    })
    .map((fields) => ({ ...blank, ...fields }));
}

const anyCurrency = anyRule('currency');
const assess = (rule, flights, day = today, birthMonth = 6) =>
  assessRequirement(rule, flights, { today: day, birthMonth });
const newestFirst = (flights) => [...flights].sort((a, b) => compareText(b.date, a.date));

test('flight order never matters, and a logbook is judged as its rules are', () => {
  const shuffled = anyFlights.chain((flights) =>
    fc.tuple(fc.constant(flights), fc.shuffledSubarray(flights, { minLength: flights.length })),
  );
  const rules = fc.oneof(anyCurrency, anyRule('semiannual_min'));
  const holds = (rule, [flights, reordered], birthMonth) => {
    const expected = assess(rule, flights, today, birthMonth);
    expect(assess(rule, reordered, today, birthMonth)).toEqual(expected);

    const names = { aircraft: [], tags: [{ id: 'hoist', name: 'Hoist' }] };
    const logbook = { ...names, profile: { birthMonth }, requirements: [rule] };
    const { items } = assessLogbook({ ...logbook, flights: newestFirst(reordered) }, today);
    expect(items).toMatchObject([expected]);
  };
  fc.assert(fc.property(rules, shuffled, upTo(12, 1), holds), seeded);
});

test('adding a flight never shortens a currency', () => {
  const holds = (rule, flights, added) => {
    const before = assess(rule, flights).daysLeft ?? -Infinity;
    expect(assess(rule, [...flights, added]).daysLeft ?? -Infinity).toBeGreaterThanOrEqual(before);
  };
  fc.assert(fc.property(anyCurrency, anyFlights, anyFlight, holds), seeded);
});

test('a currency is out of the red exactly when its window holds the flying that it asks for', () => {
  const holds = (rule, entries) => {
    const flights = entries.map((flight) => ({ ...flight, sortieId: null }));
    const counted = flights
      .filter(({ date }) => date <= today && daysBetween(date, today) <= rule.windowDays)
      .map((flight) => tenthsToward(rule, flight));
    const held = rule.accumulate ? counted.reduce((a, b) => a + b, 0) : Math.max(0, ...counted);
    expect(assess(rule, flights).status !== 'red').toBe(held >= (rule.minTenths || 1));
  };
  fc.assert(fc.property(anyCurrency, anyFlights, holds), seeded);
});

test('a lapse starts after a good day, and there has been no red since it ended', () => {
  const holds = (rule, flights) => {
    const lapse = lastLapse(rule, newestFirst(flights), today);
    fc.pre(Boolean(lapse?.restoredOn));
    expect(assess(rule, flights, lapse.expiredAfter).daysLeft).toBe(0);
    for (let day = lapse.restoredOn; day <= today; day = shiftDays(day, 1)) {
      expect(assess(rule, flights, day).status).not.toBe('red');
    }
  };
  fc.assert(fc.property(anyCurrency, anyFlights, holds), { ...seeded, numRuns: 40 });
});
