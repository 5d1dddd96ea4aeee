import fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  assessLogbook,
  assessRequirement,
  blankRequirement,
  compareText,
  daysBetween,
  lastLapse,
  periodBefore,
  periodOf,
  REQUIREMENT_CATEGORIES,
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

function anyRequirement(kind) {
  const blank = { ...blankRequirement(kind), id: 'requirement', tagId: 'hoist' };
  return fc
    .record({
      aircraftIds: fc.subarray(['a', 'b']),
      category: fc.constantFrom(...REQUIREMENT_CATEGORIES),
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

const anyCurrency = anyRequirement('currency');
const assess = (requirement, flights, day = today, birthMonth = 6) =>
  assessRequirement(requirement, flights, { today: day, birthMonth });
const newestFirst = (flights) => [...flights].sort((a, b) => compareText(b.date, a.date));

test('flight order never matters, and a logbook is judged as its requirements are', () => {
  const shuffled = anyFlights.chain((flights) =>
    fc.tuple(fc.constant(flights), fc.shuffledSubarray(flights, { minLength: flights.length })),
  );
  const requirements = fc.oneof(anyCurrency, anyRequirement('semiannual_min'));
  const holds = (requirement, [flights, reordered], birthMonth) => {
    const expected = assess(requirement, flights, today, birthMonth);
    expect(assess(requirement, reordered, today, birthMonth)).toEqual(expected);

    const names = { aircraft: [], tags: [{ id: 'hoist', name: 'Hoist' }] };
    const logbook = { ...names, profile: { birthMonth }, requirements: [requirement] };
    const { items } = assessLogbook({ ...logbook, flights: newestFirst(reordered) }, today);
    expect(items).toMatchObject([expected]);
  };
  fc.assert(fc.property(requirements, shuffled, upTo(12, 1), holds), seeded);
});

test('adding a flight never shortens a currency', () => {
  const holds = (requirement, flights, added) => {
    const before = assess(requirement, flights).daysLeft ?? -Infinity;
    expect(assess(requirement, [...flights, added]).daysLeft ?? -Infinity).toBeGreaterThanOrEqual(
      before,
    );
  };
  fc.assert(fc.property(anyCurrency, anyFlights, anyFlight, holds), seeded);
});

test('a currency is out of the red exactly when its window holds the flying that it asks for', () => {
  const holds = (requirement, entries) => {
    const flights = entries.map((flight) => ({ ...flight, sortieId: null }));
    const counted = flights
      .filter(({ date }) => date <= today && daysBetween(date, today) <= requirement.windowDays)
      .map((flight) => tenthsToward(requirement, flight));
    const held = requirement.accumulate
      ? counted.reduce((a, b) => a + b, 0)
      : Math.max(0, ...counted);
    expect(assess(requirement, flights).status !== 'red').toBe(
      held >= (requirement.minTenths || 1),
    );
  };
  fc.assert(fc.property(anyCurrency, anyFlights, holds), seeded);
});

test('a lapse starts after a good day, and there has been no red since it ended', () => {
  const holds = (requirement, flights) => {
    const lapse = lastLapse(requirement, newestFirst(flights), today);
    fc.pre(Boolean(lapse?.restoredOn));
    expect(assess(requirement, flights, lapse.expiredAfter).daysLeft).toBe(0);
    for (let day = lapse.restoredOn; day <= today; day = shiftDays(day, 1)) {
      expect(assess(requirement, flights, day).status).not.toBe('red');
    }
  };
  fc.assert(fc.property(anyCurrency, anyFlights, holds), { ...seeded, numRuns: 40 });
});

test('a flight adds its category’s time, and a simulator’s only where the requirement takes it', () => {
  const holds = (requirement, flight) => {
    const { day, night, sim, nvg, nvs, hood, weather } = flight.tenths;
    const flown = day + night + (requirement.countsSimulator ? sim : 0);
    const byCategory = {
      ...flight.tenths,
      aircraft: day + night,
      unaided_night: Math.max(0, night - nvg - nvs),
      night_vision: Math.min(night, nvg + nvs),
      instrument: Math.min(day + night, hood + weather),
      total: requirement.kind === 'currency' ? flown : day + night + sim,
      tag: flight.tagIds.includes(requirement.tagId) ? flown : 0,
    };
    const covered =
      requirement.aircraftIds.length === 0 || requirement.aircraftIds.includes(flight.aircraftId);
    expect(tenthsToward(requirement, flight)).toBe(covered ? byCategory[requirement.category] : 0);
  };
  const requirements = fc.oneof(anyCurrency, anyRequirement('semiannual_min'));
  fc.assert(fc.property(requirements, anyFlight, holds), seeded);
});

test('a minimum has the colour that its open and its closed period give it', () => {
  const holds = (requirement, flights, birthMonth, daysBack) => {
    const day = shiftDays(today, -daysBack);
    const [open, closed] = [periodOf, periodBefore].map((of) =>
      of(day, birthMonth, requirement.span),
    );
    const hoursIn = ({ start, end }) =>
      flights
        .filter(({ date }) => date >= start && date <= end && date <= day)
        .reduce((sum, flight) => sum + tenthsToward(requirement, flight), 0);
    const flewBefore = ({ date, aircraftId }) =>
      date < closed.start &&
      (!requirement.aircraftIds.length || requirement.aircraftIds.includes(aircraftId));
    const judged =
      requirement.createdOn <= closed.end ||
      flights.some(flewBefore) ||
      hoursIn(closed) >= requirement.minTenths / 2;

    let status = daysBetween(day, open.end) <= requirement.warnDays ? 'amber' : 'green';
    if (judged && hoursIn(closed) < requirement.minTenths) status = 'red';
    if (hoursIn(open) >= requirement.minTenths) status = 'green';
    expect(assess(requirement, flights, day, birthMonth).status).toBe(status);
  };
  const minimums = anyRequirement('semiannual_min');
  fc.assert(fc.property(minimums, anyFlights, upTo(12, 1), upTo(300), holds), seeded);
});
