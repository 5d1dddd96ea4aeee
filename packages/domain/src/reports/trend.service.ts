import { formatMonth, shortMonthName } from '../day/day.format';
import { monthEnd, monthOf, monthStart, partsOf } from '../day/day.service';
import type { DayRange } from '../day/day.types';
import { totalTenths } from '../hours/hours.service';
import { flightsDuring } from '../readiness/flightRange.service';
import type { Logbook } from '../record/record.types';
import { compareText } from '../text/text.service';
import {
  isSameRange,
  monthRange,
  monthsOf,
  monthsUpTo,
  overlapOf,
  yearRange,
} from './span.service';
import { breakdownLabeller, groupFlights } from './totals.service';
import type { Breakdown } from './totals.types';
import type { FlightTrend, Trend, TrendBar, TrendEntry, TrendSeries } from './trend.types';

const MAX_SERIES = 5;
const MAX_MONTH_BARS = 36;
const MAX_TICK_STEPS = 5;

function seriesOf(entries: readonly TrendEntry[], labelOf: (key: string) => string): TrendSeries[] {
  const sums = new Map<string, number>();
  for (const { key, tenths } of entries) sums.set(key, (sums.get(key) ?? 0) + tenths);
  const series = [...sums]
    .map(([key, tenths]) => ({ label: labelOf(key), keys: [key], tenths }))
    .sort((a, b) => b.tenths - a.tenths || compareText(a.label, b.label));
  if (series.length <= MAX_SERIES) return series;

  const surplus = series.splice(MAX_SERIES - 1);
  const tenths = surplus.reduce((sum, each) => sum + each.tenths, 0);
  return [...series, { label: 'Other', keys: surplus.flatMap((each) => each.keys), tenths }];
}

/** `name` is `2026-03` for a month's bar and `2026` for a year's. */
function headingOf(name: string, unit: Trend['unit']): Omit<TrendBar, 'tenths' | 'parts'> {
  if (unit === 'year') return { range: yearRange(name), label: name, title: name };
  const range = monthRange(name);
  return { range, label: shortMonthName(partsOf(range.start).month), title: formatMonth(name) };
}

function ticksUpTo(peak: number): number[] {
  for (let hour = 10; ; hour *= 10) {
    const step = [hour, hour * 2, hour * 5].find((each) => each * MAX_TICK_STEPS >= peak);
    if (!step) continue;
    const steps = Math.max(2, Math.ceil(peak / step));
    return Array.from({ length: steps + 1 }, (_, index) => index * step);
  }
}

/** Stacks the entries of a range by month, or by year when the months would be too thin to read. */
export function buildTrend(
  entries: readonly TrendEntry[],
  range: DayRange,
  labelOf: (key: string) => string,
): Trend {
  const months = monthsOf(range);
  const unit = months.length > MAX_MONTH_BARS ? 'year' : 'month';
  const nameOf = (date: string) => (unit === 'year' ? date.slice(0, 4) : monthOf(date));
  const names = new Set(months.map(nameOf));
  const shown = entries.filter((entry) => names.has(nameOf(entry.date)));

  const series = seriesOf(shown, labelOf);
  const places = new Map(series.flatMap(({ keys }, place) => keys.map((key) => [key, place])));
  const bars = new Map<string, TrendBar>();
  for (const name of names) {
    const heading = headingOf(name, unit);
    const parts = series.map(() => 0);
    bars.set(name, { ...heading, range: overlapOf(heading.range, range), tenths: 0, parts });
  }
  for (const { date, key, tenths } of shown) {
    const bar = bars.get(nameOf(date));
    const place = places.get(key) ?? 0;
    if (!bar) continue;
    bar.tenths += tenths;
    bar.parts[place] = (bar.parts[place] ?? 0) + tenths;
  }
  const stacked = [...bars.values()];
  const ticks = ticksUpTo(Math.max(0, ...stacked.map((bar) => bar.tenths)));
  return { unit, series, bars: stacked, ticks };
}

/** The days that a range's trend draws on: one month is seen against the eleven before it. */
export function trendRange(range: DayRange): DayRange {
  return isSameRange(range, monthRange(range.start)) ? monthsUpTo(range.end, 12) : range;
}

/** A span of years loses its empty ends. */
function chartedRange(flights: Logbook['flights'], range: DayRange): DayRange {
  if (range.start >= monthsUpTo(range.end, MAX_MONTH_BARS).start) return trendRange(range);
  const flown = flightsDuring(flights, range);
  const [first, last] = [flown.at(-1)?.date ?? range.end, flown[0]?.date ?? range.end];
  return overlapOf(range, { start: monthStart(first), end: monthEnd(last) });
}

/** `focus` is the range's own bar, where the chart shows more than the range. */
export function flightTrend(
  { flights, aircraft }: Pick<Logbook, 'flights' | 'aircraft'>,
  range: DayRange,
  by: Breakdown,
): FlightTrend {
  const charted = chartedRange(flights, range);
  const entries = [...groupFlights(flightsDuring(flights, charted), by)].flatMap(([key, group]) =>
    group.map(({ date, tenths }) => ({ date, key, tenths: totalTenths(tenths) })),
  );
  const trend = buildTrend(entries, charted, breakdownLabeller(by, aircraft));
  return { ...trend, focus: charted.start < range.start ? trend.bars.at(-1) : undefined };
}

/** The series with their hours in one bar, or in all of them. */
export function legendOf({ series }: Trend, bar?: TrendBar): TrendSeries[] {
  return series.map((each, place) => ({ ...each, tenths: bar?.parts[place] ?? each.tenths }));
}
