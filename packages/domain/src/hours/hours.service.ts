import { type Tenths, TIME_FIELDS, type TimeCategory } from './hours.types';

/** All seven fields, zero where `given` has none. */
export function tenthsOf(given: Partial<Tenths> = {}): Tenths {
  return { day: 0, night: 0, weather: 0, hood: 0, nvg: 0, nvs: 0, sim: 0, ...given };
}

/** Adds `more` into `sum` in place, so that summing a career allocates nothing. */
export function addTenths(sum: Tenths, more: Tenths): Tenths {
  sum.day += more.day;
  sum.night += more.night;
  sum.weather += more.weather;
  sum.hood += more.hood;
  sum.nvg += more.nvg;
  sum.nvs += more.nvs;
  sum.sim += more.sim;
  return sum;
}

export function sameTenths(a: Tenths, b: Tenths): boolean {
  return TIME_FIELDS.every((field) => a[field] === b[field]);
}

export function totalTenths(tenths: Tenths): number {
  return tenths.day + tenths.night + tenths.sim;
}

/**
 * One flight's time in a category. The last three are capped flight by flight, so sum this
 * function's results rather than calling it on a sum.
 */
export function categoryTenths(tenths: Tenths, category: TimeCategory): number {
  switch (category) {
    case 'total':
      return totalTenths(tenths);
    case 'aircraft':
      return tenths.day + tenths.night;
    case 'unaided_night':
      return Math.max(0, tenths.night - tenths.nvg - tenths.nvs);
    case 'night_vision':
      return Math.min(tenths.night, tenths.nvg + tenths.nvs);
    case 'instrument':
      return Math.min(tenths.day + tenths.night, tenths.hood + tenths.weather);
    default:
      return tenths[category];
  }
}

/** Rounds down, so that an unmet minimum never reads 100%. Any part of nothing is all of it. */
export function percentOf(part: number, whole: number): number {
  return whole === 0 ? 100 : Math.floor((part * 100) / whole);
}
