import { assessLogbook, flightSchema, shiftDays, totalTenths } from '@rotorbook/domain';
import { expect, test } from 'vitest';

import { generateCareer } from './career';

const today = '2026-05-20';

test('a seed always gives the same career, and another seed another', () => {
  const career = generateCareer({ seed: 7, flights: 50, today });
  expect(generateCareer({ seed: 7, flights: 50, today })).toEqual(career);
  expect(generateCareer({ seed: 8, flights: 50, today }).flights).not.toEqual(career.flights);
});

test('every flight is one that the editor would save', () => {
  const { flights } = generateCareer({ seed: 1, flights: 1550, today });
  expect(flights.map((flight) => flightSchema.parse(flight))).toEqual(flights);
  expect(flights[0].date).toBe('2026-05-19');
  const hours = flights.reduce((sum, flight) => sum + totalTenths(flight.tenths), 0) / 10;
  expect(hours).toBeGreaterThan(2900);
  expect(hours).toBeLessThan(3200);
});

test('a career has green, amber and red items all year round', () => {
  for (let days = 0; days < 366; days += 13) {
    const day = shiftDays(today, days);
    const { items } = assessLogbook(generateCareer({ seed: 1, flights: 200, today: day }), day);
    expect(new Set(items.map((item) => item.status))).toEqual(new Set(['green', 'amber', 'red']));
  }
});
