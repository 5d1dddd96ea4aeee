import {
  assumesInstrumentAtNight,
  CONDITION_SYMBOLS,
  type ConditionSlice,
  type ConditionSymbol,
  isConditionSymbol,
  slicesToTenths,
  tenthsToSlices,
  withInstrumentLight,
  withLightsOf,
} from '../condition/condition.service';
import { formatHours, readHours } from '../hours/hours.format';
import { sameTenths, tenthsOf } from '../hours/hours.service';
import { MAX_FLIGHT_TENTHS, type Tenths, TIME_FIELDS, type TimeField } from '../hours/hours.types';

/** By the logbook's categories, which nest, or by the 2408-12's conditions, which add up. */
export type HoursMode = 'categories' | 'conditions';
export type HoursBox = TimeField | ConditionSymbol;

export const INSTRUMENT_SYMBOLS = ['H', 'W'] as const;
type InstrumentSymbol = (typeof INSTRUMENT_SYMBOLS)[number];

type FlownHours = { tenths: Tenths; slices: ConditionSlice[] };

/** One part's hours as the editor holds them: as text, so that nothing half typed is lost. */
export type HoursEntry = {
  mode: HoursMode;
  /** Only the boxes of the mode count. */
  typed: Record<HoursBox, string>;
  /** The pilot's word on when H and W were flown. Null leaves it as it was, or to the guess. */
  atNight: Record<InstrumentSymbol, boolean | null>;
  /** Whether the conditions are sim time, also where the aircraft is no simulator. */
  asSim: boolean;
  /** The hours were typed for a simulator, and the aircraft has since become a real one. */
  simInDoubt: boolean;
  /** What the boxes were filled from. While they still say the same, exactly this is saved. */
  filledFrom: FlownHours;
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

const timeIn = (slices: readonly ConditionSlice[], symbol: ConditionSymbol) =>
  slices.reduce((sum, slice) => sum + (slice.symbol === symbol ? slice.tenths : 0), 0);

/** A newer version may have stored a condition that this one has no box for. */
export function hasKnownSlices({ slices }: Pick<FlownHours, 'slices'>): boolean {
  return slices.every(({ symbol }) => isConditionSymbol(symbol));
}

/** Hours that were typed by category are shown as the slices that would give them, if any do. */
function slicesToShow({ tenths, slices }: FlownHours): ConditionSlice[] | null {
  if (!hasKnownSlices({ slices })) return null;
  if (slices.length > 0) return withLightsOf(slices, tenths);
  const found = tenthsToSlices(tenths, tenths.sim > 0);
  return found && withInstrumentLight(found.slices, found.instrumentAtNight);
}

/** Hours open the way they were entered, unless `mode` is given and can hold them. */
export function hoursEntryOf(
  { tenths, slices }: FlownHours,
  mode: HoursMode = slices.length > 0 ? 'conditions' : 'categories',
): HoursEntry {
  const shown = mode === 'conditions' ? slicesToShow({ tenths, slices }) : null;
  const typed = { ...NO_CATEGORIES, ...NO_CONDITIONS };
  if (shown) for (const symbol of CONDITION_SYMBOLS) typed[symbol] = asText(timeIn(shown, symbol));
  else for (const field of TIME_FIELDS) typed[field] = asText(tenths[field]);
  return {
    mode: shown ? 'conditions' : 'categories',
    typed,
    atNight: { H: null, W: null },
    asSim: tenths.sim > 0,
    simInDoubt: false,
    filledFrom: { tenths, slices },
  };
}

export function blankHours(mode: HoursMode): HoursEntry {
  return hoursEntryOf({ tenths: tenthsOf(), slices: [] }, mode);
}

export function isBlankHours({ mode, typed }: HoursEntry): boolean {
  return HOURS_BOXES[mode].every((box) => typed[box] === '');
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

/** A symbol whose box is unchanged keeps its slices and their order. A changed one becomes one slice. */
function typedSlices({ typed, atNight, filledFrom }: HoursEntry): ConditionSlice[] {
  const before = slicesToShow(filledFrom) ?? [];
  const added = CONDITION_SYMBOLS.filter(
    (symbol) => !before.some((each) => each.symbol === symbol),
  );
  const all = [...before, ...added.map((symbol) => ({ symbol, tenths: 0 }))];
  return all.flatMap((slice): ConditionSlice[] => {
    const { symbol } = slice;
    const chosen = symbol === 'H' || symbol === 'W' ? atNight[symbol] : null;
    const lit = chosen === null ? slice : { ...slice, atNight: chosen };
    const tenths = asTenths(typed[symbol]);
    if (tenths === timeIn(before, symbol)) return before.includes(slice) ? [lit] : [];
    const isFirst = all.find((each) => each.symbol === symbol) === slice;
    return isFirst && tenths > 0 ? [{ ...lit, tenths }] : [];
  });
}

function typedCategories({ typed, filledFrom }: HoursEntry): FlownHours {
  const tenths = tenthsOf();
  for (const field of TIME_FIELDS) tenths[field] = asTenths(typed[field]);
  return sameTenths(tenths, filledFrom.tenths) ? filledFrom : { tenths, slices: [] };
}

function dayAndNightOf(entry: HoursEntry): ConditionSlice[] {
  if (entry.mode === 'conditions') return typedSlices(entry);
  const { day, night } = typedCategories(entry).tenths;
  return [
    { symbol: 'D', tenths: day },
    { symbol: 'N', tenths: night },
  ];
}

const sameSlices = (a: readonly ConditionSlice[], b: readonly ConditionSlice[] | null) =>
  a.length === b?.length &&
  a.every(
    ({ symbol, tenths, atNight }, at) =>
      symbol === b[at]?.symbol && tenths === b[at].tenths && atNight === b[at].atNight,
  );

/** The aircraft's kind, and the hours of every part, which the guess for H and W looks at. */
export type HoursContext = { simulator?: boolean; sortie?: readonly HoursEntry[] };

/** What the entry comes to so far. Text that cannot be read counts as nothing. */
export function enteredHours(
  entry: HoursEntry,
  { simulator = false, sortie = [entry] }: HoursContext = {},
): FlownHours {
  if (entry.mode === 'categories') return typedCategories(entry);
  const { filledFrom } = entry;
  const asSim = simulator || entry.asSim;
  const typed = typedSlices(entry);
  const isUnchanged = sameSlices(typed, slicesToShow(filledFrom));
  if (isUnchanged && asSim === filledFrom.tenths.sim > 0) return filledFrom;

  const guess = assumesInstrumentAtNight(sortie.flatMap(dayAndNightOf));
  const slices = typed.flatMap((slice) =>
    slice.atNight === undefined ? withInstrumentLight([slice], guess) : slice,
  );
  return { tenths: slicesToTenths(slices, { simulator: asSim }), slices };
}

/** When the entry's H or W was flown, or null if it has none. An imported flight can have both. */
export function instrumentLight(
  entry: HoursEntry,
  symbol: InstrumentSymbol,
  context?: HoursContext,
): 'day' | 'night' | 'both' | null {
  const shown = entry.mode === 'conditions' ? slicesToShow(enteredHours(entry, context)) : null;
  const slices = shown?.filter((slice) => slice.symbol === symbol) ?? [];
  const atNight = slices.filter((slice) => slice.atNight).length;
  if (slices.length === 0) return null;
  if (atNight === 0) return 'day';
  return atNight === slices.length ? 'night' : 'both';
}

function isSettled({ mode, typed }: HoursEntry): boolean {
  return HOURS_BOXES[mode].every((box) => {
    const reading = readHours(typed[box]);
    return reading !== null && reading.exact && reading.tenths <= MAX_FLIGHT_TENTHS;
  });
}

/** The same hours in the given mode, or null where that would lose or change one. */
export function inHoursMode(
  entry: HoursEntry,
  mode: HoursMode,
  context?: HoursContext,
): HoursEntry | null {
  if (entry.mode === mode) return entry;
  if (!isSettled(entry)) return null;
  const switched = hoursEntryOf(enteredHours(entry, context), mode);
  return switched.mode === mode ? { ...switched, simInDoubt: entry.simInDoubt } : null;
}

/** Whether two entries would save the same. Looking at hours in the other mode changes nothing. */
export function isSameHours(a: HoursEntry, b: HoursEntry): boolean {
  if (a.simInDoubt !== b.simInDoubt) return false;
  if (!isSettled(a) || !isSettled(b)) return JSON.stringify(a) === JSON.stringify(b);
  const [first, second] = [enteredHours(a), enteredHours(b)];
  return sameTenths(first.tenths, second.tenths) && sameSlices(first.slices, second.slices);
}
