import {
  assumesInstrumentAtNight,
  CONDITION_SYMBOLS,
  hasInstrumentSlice,
  slicesToTenths,
  withInstrumentLight,
  type ConditionSlice,
} from '../../condition/condition.service';
import { joinWords } from '../../text/text.format';
import type { HoursRead, Unreadable, WrittenSlice } from '../imports.types';
import { isEmptyCell, quoted, readCondition, readHoursCell } from './cells.reader';

type SlicesRead = { slices: ConditionSlice[]; warnings: string[] };

/** An aircraft's hours, with the other reading of its hood and weather time. */
export function convertSlices(
  slices: ConditionSlice[],
  atNight = assumesInstrumentAtNight(slices),
): Omit<HoursRead, 'warnings'> {
  const tenths = slicesToTenths(slices, { instrumentAtNight: atNight });
  if (!hasInstrumentSlice(slices)) return { tenths, slices };
  const otherwise = slicesToTenths(slices, { instrumentAtNight: !atNight });
  return {
    tenths,
    slices: withInstrumentLight(slices, atNight),
    instrument: { atNight, otherwise },
  };
}

/** Slices as the form and CAFRS write them. A simulator's may lack their symbols. */
export function readSlices(
  written: readonly WrittenSlice[],
  simulator: boolean,
): SlicesRead | Unreadable {
  const warnings: string[] = [];
  const slices: ConditionSlice[] = [];
  for (const { condition, hours } of written) {
    const tenths = readHoursCell(hours, warnings);
    if (typeof tenths !== 'number') return tenths;
    if (isEmptyCell(condition) && !simulator) {
      return { problem: `${hours} h has no condition symbol.` };
    }
    const symbol = isEmptyCell(condition) ? 'D' : readCondition(condition);
    if (!symbol) {
      const known = joinWords(CONDITION_SYMBOLS, 'or');
      return { problem: `Unknown condition symbol ${quoted(condition)}. Use ${known}.` };
    }
    if (isEmptyCell(hours)) return { problem: `The condition ${quoted(condition)} has no hours.` };
    if (tenths > 0) slices.push({ symbol, tenths });
  }
  return { slices, warnings };
}

/** The hours of one part of a sortie. The guess about hood and weather looks at all of `sortie`. */
export function hoursOfSlices(
  written: readonly WrittenSlice[],
  sortie: readonly WrittenSlice[],
  simulator: boolean,
): HoursRead | Unreadable {
  const read = readSlices(written, simulator);
  if ('problem' in read) return read;
  const { slices, warnings } = read;
  if (simulator) {
    const hasSymbols = written.some(({ condition }) => !isEmptyCell(condition));
    return {
      tenths: slicesToTenths(slices, { simulator }),
      slices: hasSymbols ? slices : [],
      warnings,
    };
  }
  const whole = sortie.length > written.length ? readSlices(sortie, false) : read;
  const atNight = assumesInstrumentAtNight('problem' in whole ? slices : whole.slices);
  return { ...convertSlices(slices, atNight), warnings };
}
