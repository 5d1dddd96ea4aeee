import { generateCareer } from '@rotorbook/dev/sample/career';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { isWithin, shiftDays } from '../day';
import { flyingDays, weeksOfMonth } from './calendar.service';
import { monthRange, rangeTitle, stepRange } from './span.service';
import { totalsOf } from './totals.service';
import { layOutTrend } from './trend.layout';
import { buildTrend, flightTrend, legendOf } from './trend.service';

const today = '2026-06-15';
const career = generateCareer({ seed: 6, flights: 600, today });
const sum = (numbers) => numbers.reduce((total, each) => total + each, 0);
const between = (start, end) => ({ start, end });

describe('a trend', () => {
  it('keeps empty months and groups surplus series as "Other"', () => {
    const entries = [...'ABCDEF'].map((key, at) => ({
      date: '2026-01-09',
      key,
      tenths: 60 - at * 10,
    }));
    const trend = buildTrend(entries, between('2025-12-20', '2026-02-10'), (key) => key);

    expect(trend.series.at(-1)).toEqual({ label: 'Other', keys: ['E', 'F'], tenths: 30 });
    expect(trend.bars.map((bar) => bar.tenths)).toEqual([0, 210, 0]);
    expect(trend.bars[0].range).toEqual(between('2025-12-20', '2025-12-31'));
    expect(trend.bars[1].parts).toEqual([60, 50, 40, 30, 30]);
    expect(trend.ticks).toEqual([0, 50, 100, 150, 200, 250]);
  });

  it('shows one month against the eleven before it', () => {
    const trend = flightTrend(career, monthRange('2024-02'), 'aircraft');
    expect(trend.bars).toHaveLength(12);
    expect([trend.bars[0].range.start, trend.focus.title]).toEqual(['2023-03-01', 'February 2024']);
  });

  it('shows a long range by year, from the first flight to the last', () => {
    const { unit, bars } = flightTrend(career, between('1940-01-01', '2199-12-31'), 'mission');
    const firstYear = career.flights.at(-1).date.slice(0, 4);
    expect([unit, bars[0].label, bars.at(-1).label]).toEqual(['year', firstYear, '2026']);
  });

  it("adds up to any range's total, as its calendar does, and stays inside its plot", () => {
    const ranges = fc
      .tuple(fc.nat(3000), fc.nat(2000))
      .map(([ago, days]) => between(shiftDays(today, -ago), shiftDays(today, days - ago)));
    const anyRange = fc.oneof(
      ranges,
      ranges.map(({ start }) => monthRange(start)),
    );
    const addsUp = fc.property(anyRange, fc.constantFrom('aircraft', 'mission'), (range, by) => {
      const flights = career.flights.filter((flight) => isWithin(flight.date, range));
      const { total } = totalsOf(flights);
      const trend = flightTrend(career, range, by);
      expect(sum(legendOf(trend, trend.focus).map((series) => series.tenths))).toBe(total);
      expect(sum((trend.focus ? [trend.focus] : trend.bars).flatMap((bar) => bar.parts))).toBe(
        total,
      );
      expect(sum([...flyingDays(flights).values()])).toBe(total);

      const { columns } = layOutTrend(trend, { width: 300, height: 100 }, 30);
      expect(columns.flatMap(({ blocks }) => blocks).every(({ y }) => y > -1e-9)).toBe(true);
      expect(columns.filter(({ label }) => label).length).toBeLessThanOrEqual(10);
    });
    fc.assert(addsUp, { seed: 12, numRuns: 150 });
  });
});

it.each([
  ['2024-01-01', '2024-01-31', 'February 2024'],
  ['2025-01-01', '2025-12-31', '2026'],
  ['2023-03-01', '2023-08-31', '1 Sep 2023 – 29 Feb 2024'],
  ['2026-02-20', '2026-03-01', '2 Mar 2026 – 11 Mar 2026'],
])('steps from %s – %s to %s and back', (start, end, title) => {
  const next = stepRange({ start, end }, 1);
  expect(rangeTitle(next)).toBe(title);
  expect(stepRange(next, -1)).toEqual({ start, end });
});

it('lays a leap February out in weeks from Sunday', () => {
  const weeks = weeksOfMonth('2024-02');
  expect(weeks[0]).toEqual([null, null, null, null, '2024-02-01', '2024-02-02', '2024-02-03']);
  expect(weeks.at(-1).slice(3)).toEqual(['2024-02-28', '2024-02-29', null, null]);
});
