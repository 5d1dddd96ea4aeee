import { tenthsOf } from '../hours/hours.service';
import { type Tenths, TIME_FIELDS, type TimeField } from '../hours/hours.types';

/** The flight-condition symbols of DA Form 2408-12. Each slice of time has exactly one. */
export const CONDITION_SYMBOLS = ['D', 'DS', 'N', 'NG', 'NS', 'H', 'W'] as const;
export type ConditionSymbol = (typeof CONDITION_SYMBOLS)[number];

export type ConditionSlice = { symbol: ConditionSymbol; tenths: number };

type Condition = { meaning: string; light?: 'day' | 'night'; part?: TimeField };

export const CONDITIONS: Record<ConditionSymbol, Condition> = {
  D: { meaning: 'Day', light: 'day' },
  DS: { meaning: 'Day system', light: 'day' },
  N: { meaning: 'Unaided night', light: 'night' },
  NG: { meaning: 'Goggles', light: 'night', part: 'nvg' },
  NS: { meaning: 'Night system', light: 'night', part: 'nvs' },
  H: { meaning: 'Hood', part: 'hood' },
  W: { meaning: 'Weather', part: 'weather' },
};

function hasLight(slices: readonly ConditionSlice[], light: Condition['light']): boolean {
  return slices.some((slice) => slice.tenths > 0 && CONDITIONS[slice.symbol].light === light);
}

/** Whether any slice is H or W, of which the form does not say if it was flown at night. */
export function hasInstrumentSlice(slices: readonly ConditionSlice[]): boolean {
  return hasLight(slices, undefined);
}

/** The guess for H and W: they were flown at night if all the rest of the flight was. */
export function assumesInstrumentAtNight(slices: readonly ConditionSlice[]): boolean {
  return hasLight(slices, 'night') && !hasLight(slices, 'day');
}

type ConversionOptions = { simulator?: boolean; instrumentAtNight?: boolean };

/** Turns the form's slices, which add up, into the logbook's categories, which nest. */
export function slicesToTenths(
  slices: readonly ConditionSlice[],
  { simulator, instrumentAtNight = assumesInstrumentAtNight(slices) }: ConversionOptions = {},
): Tenths {
  const tenths = tenthsOf();
  for (const slice of slices) {
    if (simulator) {
      tenths.sim += slice.tenths;
      continue;
    }
    const { light = instrumentAtNight ? 'night' : 'day', part } = CONDITIONS[slice.symbol];
    tenths[light] += slice.tenths;
    if (part) tenths[part] += slice.tenths;
  }
  return tenths;
}

type SlicedFlight = { slices: ConditionSlice[]; instrumentAtNight: boolean };

/**
 * The reverse of `slicesToTenths`. Null when no slices give exactly these hours, as for hood
 * flown under goggles, which would need two symbols on one slice.
 */
export function tenthsToSlices(tenths: Tenths, simulator = false): SlicedFlight | null {
  const { day, night, weather, hood, nvg, nvs, sim } = tenths;
  const instrument = hood + weather;
  const instrumentAtNight = instrument > day;
  const candidates: ConditionSlice[] = [
    { symbol: 'D', tenths: sim + day - (instrumentAtNight ? 0 : instrument) },
    { symbol: 'N', tenths: night - nvg - nvs - (instrumentAtNight ? instrument : 0) },
    { symbol: 'NG', tenths: nvg },
    { symbol: 'NS', tenths: nvs },
    { symbol: 'H', tenths: hood },
    { symbol: 'W', tenths: weather },
  ];
  const slices = candidates.filter((slice) => slice.tenths > 0);
  const back = slicesToTenths(slices, { simulator, instrumentAtNight });
  const exact = TIME_FIELDS.every((field) => back[field] === tenths[field]);
  return exact ? { slices, instrumentAtNight } : null;
}
