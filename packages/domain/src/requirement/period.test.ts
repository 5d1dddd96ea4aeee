import fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';

import { isWithin, monthEnd, partsOf, periodBefore, periodOf, shiftDays, shiftMonths } from '..';

afterEach(() => vi.unstubAllEnvs());

test.each([
  ['2026-01-15', 3, 'half_year', '2025-10-01', '2026-03-31'],
  ['2026-04-01', 3, 'half_year', '2026-04-01', '2026-09-30'],
  ['2026-12-31', 12, 'half_year', '2026-07-01', '2026-12-31'],
  ['2027-09-01', 2, 'half_year', '2027-09-01', '2028-02-29'],
  ['2026-03-31', 3, 'year', '2025-04-01', '2026-03-31'],
  ['2026-01-01', 12, 'year', '2026-01-01', '2026-12-31'],
])('%s, born in month %i, is in the %s from %s to %s', (day, birthMonth, span, start, end) => {
  expect(periodOf(day, birthMonth, span)).toEqual({ start, end });
});

// The range holds 2000, a leap year, and 2100, which is not.
const anyDay = fc.integer({ min: 0, max: 42_000 }).map((days) => shiftDays('1990-01-01', days));
const awkwardDays = [['2028-02-29'], ['2100-02-28'], ['2011-12-30'], ['2000-03-01']];

test.each(['UTC', 'Pacific/Honolulu', 'Asia/Seoul', 'Pacific/Apia', 'America/Sao_Paulo'])(
  'periods tile the calendar for all twelve birth months in %s',
  (zone) => {
    vi.stubEnv('TZ', zone);
    const tiles = (day) => {
      for (let birthMonth = 1; birthMonth <= 12; birthMonth += 1) {
        const half = periodOf(day, birthMonth);
        expect(isWithin(day, half)).toBe(true);
        expect(shiftDays(half.end, 1)).toBe(shiftMonths(half.start, 6));
        expect(shiftDays(periodBefore(day, birthMonth).end, 1)).toBe(half.start);

        const year = periodOf(day, birthMonth, 'year');
        const [first, second] = [year.start, year.end].map((each) => periodOf(each, birthMonth));
        expect([first, second]).toContainEqual(half);
        expect(shiftDays(first.end, 1)).toBe(second.start);
        expect({ start: first.start, end: monthEnd(second.end) }).toEqual(year);
        expect(partsOf(year.end).month).toBe(birthMonth);
      }
    };
    fc.assert(fc.property(anyDay, tiles), { seed: 7120, numRuns: 40, examples: awkwardDays });
  },
);
