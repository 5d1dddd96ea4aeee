import {
  assumesInstrumentAtNight,
  CONDITION_SYMBOLS,
  type ConditionSlice,
  type ConditionSymbol,
  hasInstrumentSlice,
  slicesToTenths,
  tenthsToSlices,
} from '../condition/condition.service';
import { formatHours, readHours } from '../hours/hours.format';
import { tenthsOf } from '../hours/hours.service';
import { type Tenths, TIME_FIELDS, type TimeField } from '../hours/hours.types';
import { MAX_FLIGHT_TENTHS } from '../hours/hours.validation';

/** By the logbook's categories, which nest, or by the 2408-12's conditions, which add up. */
export type HoursMode = 'categories' | 'conditions';
export type HoursBox = TimeField | ConditionSymbol;

/** A flight's hours as the editor holds them: as text, so that nothing half typed is lost. */
export type HoursEntry = {
  mode: HoursMode;
  /** Only the boxes of the mode count. */
  typed: Record<HoursBox, string>;
  /** When H and W were flown. Null leaves it to the usual guess. */
  instrumentAtNight: boolean | null;
};

/** In the editor's order: the most used first. */
export const HOURS_BOXES: Record<HoursMode, readonly HoursBox[]> = {
  categories: ['day', 'night', 'nvg', 'nvs', 'hood', 'weather', 'sim'],
  conditions: ['D', 'NG', 'N', 'H', 'W', 'NS', 'DS'],
};

const NO_CATEGORIES = { day: '', night: '', weather: '', hood: '', nvg: '', nvs: '', sim: '' };
const NO_CONDITIONS = { D: '', DS: '', N: '', NG: '', NS: '', H: '', W: '' };

const asText = (tenths: number) => (tenths === 0 ? '' : formatHours(tenths));
const asTenths = (text: string) => readHours(text)?.tenths ?? 0;

export function hoursEntryOf(tenths: Tenths): HoursEntry {
  const typed = { ...NO_CATEGORIES, ...NO_CONDITIONS };
  for (const field of TIME_FIELDS) typed[field] = asText(tenths[field]);
  return { mode: 'categories', typed, instrumentAtNight: null };
}

/** A simulator needs only its sim box, but no box is hidden while any holds something. */
export function shownHoursBoxes(
  { mode, typed }: HoursEntry,
  simulator: boolean,
): readonly HoursBox[] {
  const boxes = HOURS_BOXES[mode];
  const simAlone =
    simulator && mode === 'categories' && boxes.every((box) => box === 'sim' || typed[box] === '');
  return simAlone ? ['sim'] : boxes;
}

function slicesOf({ typed }: HoursEntry): ConditionSlice[] {
  return CONDITION_SYMBOLS.map((symbol) => ({ symbol, tenths: asTenths(typed[symbol]) }));
}

/** What the entry comes to so far. Text that cannot be read counts as nothing. */
export function enteredTenths(entry: HoursEntry, simulator = false): Tenths {
  if (entry.mode === 'conditions') {
    const instrumentAtNight = entry.instrumentAtNight ?? undefined;
    return slicesToTenths(slicesOf(entry), { simulator, instrumentAtNight });
  }
  const tenths = tenthsOf();
  for (const field of TIME_FIELDS) tenths[field] = asTenths(entry.typed[field]);
  return tenths;
}

/** Where the entry's H and W slices go, or null when it has none. */
export function instrumentLight(entry: HoursEntry): 'day' | 'night' | null {
  const slices = slicesOf(entry);
  if (entry.mode !== 'conditions' || !hasInstrumentSlice(slices)) return null;
  return (entry.instrumentAtNight ?? assumesInstrumentAtNight(slices)) ? 'night' : 'day';
}

function isSettled(text: string): boolean {
  const reading = readHours(text);
  return reading !== null && reading.exact && reading.tenths <= MAX_FLIGHT_TENTHS;
}

/** The same hours in the given mode, or null where that would lose or change one. */
export function inHoursMode(
  entry: HoursEntry,
  mode: HoursMode,
  simulator = false,
): HoursEntry | null {
  if (entry.mode === mode) return entry;
  if (!HOURS_BOXES[entry.mode].every((box) => isSettled(entry.typed[box]))) return null;
  const tenths = enteredTenths(entry, simulator);
  if (mode === 'categories') return hoursEntryOf(tenths);

  const sliced = tenthsToSlices(tenths, simulator);
  if (!sliced) return null;
  const typed = { ...NO_CATEGORIES, ...NO_CONDITIONS };
  for (const slice of sliced.slices) typed[slice.symbol] = asText(slice.tenths);
  const instrumentAtNight = hasInstrumentSlice(sliced.slices) ? sliced.instrumentAtNight : null;
  return { mode, typed, instrumentAtNight };
}
