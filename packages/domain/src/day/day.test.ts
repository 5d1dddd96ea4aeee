import fc from 'fast-check';
import { afterEach, describe, expect, test, vi } from 'vitest';

import {
  dayInZone,
  dayOf,
  daysBetween,
  daySchema,
  formatDay,
  formatMonth,
  formatRange,
  formatWeekday,
  instantInZone,
  isWithin,
  latestDayOnEarth,
  localDay,
  monthEnd,
  shiftDays,
  shiftMonths,
  timeInZone,
} from '.';

afterEach(() => vi.unstubAllEnvs());

// Apia skipped 30 December 2011, and São Paulo's clocks used to jump at midnight.
describe.each(['UTC', 'Pacific/Honolulu', 'Asia/Seoul', 'Pacific/Apia', 'America/Sao_Paulo'])(
  'on a device in %s',
  (zone) => {
    test('days are counted on the calendar', () => {
      vi.stubEnv('TZ', zone);
      expect(shiftDays('2011-12-29', 1)).toBe('2011-12-30');
      expect(shiftDays('2018-11-03', 1)).toBe('2018-11-04');
      expect(shiftDays('2024-01-01', 60)).toBe('2024-03-01');
      expect(daysBetween('2026-03-07', '2026-03-09')).toBe(2);
      expect(shiftMonths('2024-01-31', 1)).toBe('2024-02-29');
      expect(monthEnd('2100-02')).toBe('2100-02-28');
      expect(dayOf(2026, 13, 1)).toBe('2027-01-01');
      expect(formatWeekday('2026-03-04')).toBe('Wed');
    });

    test('a shift is undone by counting back', () => {
      vi.stubEnv('TZ', zone);
      const counted = fc.property(fc.integer({ min: -30_000, max: 30_000 }), (days) => {
        expect(daysBetween('2026-03-04', shiftDays('2026-03-04', days))).toBe(days);
      });
      fc.assert(counted, { seed: 1 });
    });
  },
);

test('18:30 in Los Angeles is already tomorrow in Seoul', () => {
  const instant = new Date('2026-03-04T18:30:00-08:00');
  vi.stubEnv('TZ', 'America/Los_Angeles');
  expect(localDay(instant)).toBe('2026-03-04');
  expect(dayInZone(instant, 'Asia/Seoul')).toBe('2026-03-05');
  expect(() => dayInZone(instant, 'Mars/Olympus')).toThrow(RangeError);
});

test.each([
  ['2027-01-10', 'Asia/Seoul', '2027-01-09T22:00:00.000Z'],
  ['2026-03-08', 'America/Los_Angeles', '2026-03-08T14:00:00.000Z'],
  ['2026-06-01', 'Asia/Kabul', '2026-06-01T02:30:00.000Z'],
])('07:00 on %s in %s is %s', (day, zone, instant) => {
  expect(instantInZone(day, 7, zone).toISOString()).toBe(instant);
  expect(timeInZone(new Date(instant), zone)).toBe('07:00');
});

test('the latest day on Earth turns at 10:00 UTC', () => {
  expect(latestDayOnEarth(new Date('2026-03-04T09:59:59Z'))).toBe('2026-03-04');
  expect(latestDayOnEarth(new Date('2026-03-04T10:00:00Z'))).toBe('2026-03-05');
});

test('a range includes both of its ends', () => {
  const range = { start: '2026-10-01', end: '2027-03-31' };
  const days = ['2026-09-30', '2026-10-01', '2027-03-31', '2027-04-01'];
  expect(days.map((day) => isWithin(day, range))).toEqual([false, true, true, false]);
  expect(formatRange(range)).toBe('1 Oct 2026 – 31 Mar 2027');
});

test('a day drops its year only beside a today of the same year', () => {
  expect(formatDay('2026-03-04')).toBe('4 Mar 2026');
  expect(formatDay('2026-03-04', '2026-12-31')).toBe('4 Mar');
  expect(formatDay('2026-03-04', '2027-01-01')).toBe('4 Mar 2026');
  expect(formatMonth('2026-03')).toBe('March 2026');
});

test.each([
  ['2024-02-29', undefined],
  ['2026-02-29', 'Enter a real date'],
  ['2026-3-4', 'Enter a real date'],
  ['2026-03-04T00:00:00Z', 'Enter a real date'],
  ['0026-03-04', 'Enter a date from 1940 to 2199'],
])('%s as a day: %s', (text, message) => {
  expect(daySchema.safeParse(text).error?.issues[0].message).toBe(message);
});
