import {
  assumesInstrumentAtNight,
  CONDITION_SYMBOLS,
  hasInstrumentSlice,
  slicesToTenths,
  type ConditionSlice,
} from '../../condition/condition.service';
import { joinWords } from '../../text/text.format';
import type { HoursRead, Unreadable, WrittenSlice } from '../imports.types';
import { isEmptyCell, quoted, readCondition, readHoursCell } from './cells.reader';

/** An aircraft's hours, with the other reading of its hood and weather time. */
export function convertSlices(slices: ConditionSlice[]): Omit<HoursRead, 'warnings'> {
  const tenths = slicesToTenths(slices);
  if (!hasInstrumentSlice(slices)) return { tenths };
  const atNight = assumesInstrumentAtNight(slices);
  const otherwise = slicesToTenths(slices, { instrumentAtNight: !atNight });
  return { tenths, instrument: { atNight, otherwise } };
}

/** The hours of slices as the form and CAFRS write them. */
export function hoursOfSlices(
  written: readonly WrittenSlice[],
  simulator: boolean,
): HoursRead | Unreadable {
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
    slices.push({ symbol, tenths });
  }
  if (simulator) return { tenths: slicesToTenths(slices, { simulator }), warnings };
  return { ...convertSlices(slices), warnings };
}
