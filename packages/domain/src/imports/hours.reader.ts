import {
  assumesInstrumentAtNight,
  CONDITION_SYMBOLS,
  hasInstrumentSlice,
  slicesToTenths,
  type ConditionSlice,
} from '../condition/condition.service';
import { formatHours } from '../hours/hours.format';
import { tenthsOf, totalTenths } from '../hours/hours.service';
import { TIME_FIELDS, type Tenths } from '../hours/hours.types';
import { joinWords } from '../text/text.format';
import { isEmptyCell, quoted, readCondition, readHoursCell } from './cells.reader';
import type { HoursRead, ImportEntry, Unreadable, WrittenSlice } from './imports.types';

function convert(slices: ConditionSlice[], simulator: boolean, warnings: string[]): HoursRead {
  const tenths = slicesToTenths(slices, { simulator });
  if (simulator || !hasInstrumentSlice(slices)) return { tenths, warnings };
  const atNight = assumesInstrumentAtNight(slices);
  const otherwise = slicesToTenths(slices, { instrumentAtNight: !atNight });
  return { tenths, warnings, instrument: { atNight, otherwise } };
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
    if (isEmptyCell(condition) && !simulator)
      return { problem: `${hours} h has no condition symbol.` };
    const symbol = isEmptyCell(condition) ? 'D' : readCondition(condition);
    if (!symbol) {
      return {
        problem: `Unknown condition symbol ${quoted(condition)}. Use ${joinWords(CONDITION_SYMBOLS, 'or')}.`,
      };
    }
    if (isEmptyCell(hours)) return { problem: `The condition ${quoted(condition)} has no hours.` };
    slices.push({ symbol, tenths });
  }
  return convert(slices, simulator, warnings);
}

const asSlices = ({ day, night, nvg, nvs, hood, weather }: Tenths): ConditionSlice[] => [
  { symbol: 'D', tenths: day },
  { symbol: 'N', tenths: night },
  { symbol: 'NG', tenths: nvg },
  { symbol: 'NS', tenths: nvs },
  { symbol: 'H', tenths: hood },
  { symbol: 'W', tenths: weather },
];

function readAmounts(cells: ImportEntry['cells'], warnings: string[]) {
  const amounts = { unaided: 0, total: 0, tenths: tenthsOf() };
  for (const role of [...TIME_FIELDS, 'unaided', 'total'] as const) {
    // Beside day hours the total is only a check.
    const isCheck = role === 'total' && cells.day !== undefined;
    const amount = readHoursCell(cells[role] ?? '', isCheck ? [] : warnings);
    if (typeof amount !== 'number') {
      if (!isCheck) return amount;
    } else if (role === 'unaided' || role === 'total') amounts[role] = amount;
    else amounts.tenths[role] = amount;
  }
  return amounts;
}

/**
 * The hours of a row with a column per category. The categories nest, as in the editor, unless the
 * sheet is kept the Army's way: it has a column of unaided night, or a total that only their sum gives.
 */
export function hoursOfColumns(
  cells: ImportEntry['cells'],
  simulator: boolean,
): HoursRead | Unreadable {
  const warnings: string[] = [];
  const amounts = readAmounts(cells, warnings);
  if ('problem' in amounts) return amounts;
  const { unaided, total, tenths } = amounts;
  const onlyUnaided = cells.unaided !== undefined && cells.night === undefined;
  if (onlyUnaided) tenths.night = unaided;

  const nested = totalTenths(tenths);
  const added = nested + tenths.nvg + tenths.nvs + tenths.hood + tenths.weather;
  if (cells.day === undefined) tenths.day = Math.max(0, total - (onlyUnaided ? added : nested));
  const addsUp = total !== totalTenths(tenths) && (onlyUnaided || (total > 0 && total === added));

  let read: HoursRead = { tenths, warnings };
  if (addsUp && tenths.sim === 0) {
    if (!onlyUnaided)
      warnings.push('The columns add up to the total, so each was read as time of its own.');
    read = convert(asSlices(tenths), simulator, warnings);
  } else if (simulator && tenths.sim === 0) {
    read.tenths = tenthsOf({ sim: totalTenths(tenths) });
  }
  if (total > 0 && total !== totalTenths(read.tenths)) {
    const sum = formatHours(totalTenths(read.tenths));
    warnings.push(
      `The file’s total is ${formatHours(total)} h, but day, night and sim add up to ${sum} h.`,
    );
  }
  return read;
}
