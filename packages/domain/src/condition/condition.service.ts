import { categoryTenths, sameTenths, tenthsOf } from '../hours/hours.service';
import type { Tenths, TimeField } from '../hours/hours.types';

/** The flight-condition symbols of DA Form 2408-12. Each slice of time has exactly one. */
export const CONDITION_SYMBOLS = ['D', 'DS', 'N', 'NG', 'NS', 'H', 'W'] as const;
export type ConditionSymbol = (typeof CONDITION_SYMBOLS)[number];

/** `atNight` is for H and W, of which the symbol does not say when they were flown. */
export type ConditionSlice = { symbol: ConditionSymbol; tenths: number; atNight?: boolean };

/** What a tag can be done in: a condition in the aircraft, or the simulator. */
export const TAG_MODES = [...CONDITION_SYMBOLS, 'SIM'] as const;
export type TagMode = (typeof TAG_MODES)[number];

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

export const isConditionSymbol = (text: string): text is ConditionSymbol => text in CONDITIONS;

function hasLight(slices: readonly ConditionSlice[], light: Condition['light']): boolean {
  return slices.some((slice) => slice.tenths > 0 && CONDITIONS[slice.symbol]?.light === light);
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

/**
 * Turns the form's slices, which add up, into the logbook's categories, which nest.
 * `instrumentAtNight` is for the H and W slices that have no `atNight` of their own.
 */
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
    // A newer version's condition is none of this one's categories.
    if (!isConditionSymbol(slice.symbol)) continue;
    const atNight = slice.atNight ?? instrumentAtNight;
    const { light = atNight ? 'night' : 'day', part } = CONDITIONS[slice.symbol];
    tenths[light] += slice.tenths;
    if (part) tenths[part] += slice.tenths;
  }
  return tenths;
}

/** The slices as they are stored: each H and W says when it was flown. */
export function withInstrumentLight(
  slices: readonly ConditionSlice[],
  atNight: boolean,
): ConditionSlice[] {
  return slices.map((slice) => (CONDITIONS[slice.symbol].light ? slice : { ...slice, atNight }));
}

/** Gives the H and W slices that do not say when they were flown the light that `tenths` shows. */
export function withLightsOf(slices: readonly ConditionSlice[], tenths: Tenths): ConditionSlice[] {
  const atNight = slicesToTenths(slices, { instrumentAtNight: false }).night < tenths.night;
  return slices.flatMap((slice) =>
    slice.atNight === undefined ? withInstrumentLight([slice], atNight) : slice,
  );
}

type Flown = { tenths: Tenths; slices?: readonly ConditionSlice[] };

/** Whether the slices, if there are any, come to the hours. */
export function slicesAgree({ tenths, slices = [] }: Flown): boolean {
  if (slices.length === 0) return true;
  const simulator = tenths.sim > 0;
  return sameTenths(slicesToTenths(withLightsOf(slices, tenths), { simulator }), tenths);
}

/** The modes that a flight has time in. Without slices, those that its categories show. */
export function modesFlown({ tenths, slices = [] }: Flown): TagMode[] {
  if (tenths.sim > 0) return ['SIM'];
  const exact = slices.length > 0 ? slices : tenthsToSlices(tenths)?.slices;
  const flown = exact ?? [
    { symbol: 'D', tenths: tenths.day },
    { symbol: 'N', tenths: categoryTenths(tenths, 'unaided_night') },
    { symbol: 'NG', tenths: tenths.nvg },
    { symbol: 'NS', tenths: tenths.nvs },
    { symbol: 'H', tenths: tenths.hood },
    { symbol: 'W', tenths: tenths.weather },
  ];
  return CONDITION_SYMBOLS.filter((symbol) =>
    flown.some((slice) => slice.symbol === symbol && slice.tenths > 0),
  );
}

type SlicedFlight = { slices: ConditionSlice[]; instrumentAtNight: boolean };

function sliceUp(tenths: Tenths, simulator: boolean, instrumentAtNight: boolean) {
  const { day, night, weather, hood, nvg, nvs, sim } = tenths;
  const instrument = hood + weather;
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
  return sameTenths(back, tenths) ? { slices, instrumentAtNight } : null;
}

/**
 * The fewest slices that give these hours. Null when none do, as for hood flown under goggles,
 * which would need two symbols on one slice.
 */
export function tenthsToSlices(tenths: Tenths, simulator = false): SlicedFlight | null {
  const byDay = sliceUp(tenths, simulator, false);
  const atNight = tenths.hood + tenths.weather > 0 ? sliceUp(tenths, simulator, true) : null;
  return atNight && atNight.slices.length < (byDay?.slices.length ?? Infinity) ? atNight : byDay;
}
