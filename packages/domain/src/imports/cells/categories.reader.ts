import { formatHours } from '../../hours/hours.format';
import { tenthsOf, totalTenths } from '../../hours/hours.service';
import { TIME_FIELDS, type Tenths } from '../../hours/hours.types';
import { MAX_FLIGHT_TENTHS } from '../../hours/hours.validation';
import type { EntryCells, HoursRead, ImportEntry, Unreadable } from '../imports.types';
import { readHoursCell } from './cells.reader';
import { convertSlices } from './slices.reader';

/** The ways that sheets count time, by the columns that come on top of day and night. */
const ON_TOP = {
  nested: [],
  aided: ['nvg', 'nvs'],
  army: ['nvg', 'nvs', 'hood', 'weather'],
} as const;

export type Counting = keyof typeof ON_TOP;

const COUNTINGS = Object.keys(ON_TOP) as Counting[];
const SAMPLED_ROWS = 500;

const sumOf = (tenths: Tenths, counting: Counting) =>
  ON_TOP[counting].reduce((sum, field) => sum + tenths[field], totalTenths(tenths));

function readAmounts(cells: EntryCells, warnings: string[]) {
  const tenths = tenthsOf();
  for (const role of [...TIME_FIELDS, 'daySystem'] as const) {
    const text = role === 'night' ? (cells.night ?? cells.unaided) : cells[role];
    const amount = readHoursCell(text ?? '', warnings);
    if (typeof amount !== 'number') return amount;
    tenths[role === 'daySystem' ? 'day' : role] += amount;
  }
  if (cells.day === undefined) {
    const total = readHoursCell(cells.total ?? '', warnings);
    return typeof total === 'number' ? { tenths, total } : total;
  }
  // Beside day hours the total is only a check, and a running total is none.
  const total = readHoursCell(cells.total ?? '', []);
  return { tenths, total: typeof total === 'number' && total <= MAX_FLIGHT_TENTHS ? total : 0 };
}

/** How a sheet counts: the way that gives most of its totals, or else as its headings suggest. */
export function countingOf(entries: readonly ImportEntry[]): Counting {
  const rows = entries.slice(0, SAMPLED_ROWS).map((entry) => entry.cells);
  const checked = rows.flatMap((cells) => {
    const amounts = readAmounts(cells, []);
    return cells.day === undefined || 'problem' in amounts || amounts.total === 0 ? [] : amounts;
  });
  const fitsOf = (counting: Counting) =>
    checked.filter(({ tenths, total }) => sumOf(tenths, counting) === total).length;

  const onlyUnaided = rows[0]?.unaided !== undefined && rows[0].night === undefined;
  return COUNTINGS.reduce(
    (best, counting) => (fitsOf(counting) > fitsOf(best) ? counting : best),
    onlyUnaided ? 'army' : 'nested',
  );
}

function counted(tenths: Tenths, counting: Counting): Omit<HoursRead, 'warnings'> {
  const { day, night, nvg, nvs, hood, weather, sim } = tenths;
  if (counting === 'nested' || sim > 0) return { tenths };
  if (counting === 'aided') return { tenths: { ...tenths, night: night + nvg + nvs } };
  return convertSlices([
    { symbol: 'D', tenths: day },
    { symbol: 'N', tenths: night },
    { symbol: 'NG', tenths: nvg },
    { symbol: 'NS', tenths: nvs },
    { symbol: 'H', tenths: hood },
    { symbol: 'W', tenths: weather },
  ]);
}

/** Where sim hours are the whole period, the other columns only say what was simulated. */
function simulated(tenths: Tenths, counting: Counting, total: number) {
  const { sim } = tenths;
  if (sim === 0) return { tenths: tenthsOf({ sim: sumOf(tenths, counting) }) };
  return { tenths: sim === total || sim === totalTenths(tenths) ? tenthsOf({ sim }) : tenths };
}

/** The hours of a row with a column per category. Its own total overrules the sheet's counting. */
export function hoursOfCategories(
  cells: EntryCells,
  usual: Counting,
  simulator: boolean,
): HoursRead | Unreadable {
  const warnings: string[] = [];
  const amounts = readAmounts(cells, warnings);
  if ('problem' in amounts) return amounts;
  const { tenths, total } = amounts;
  if (cells.day === undefined) tenths.day += Math.max(0, total - sumOf(tenths, usual));

  const fitting = [usual, ...COUNTINGS].find((each) => total > 0 && sumOf(tenths, each) === total);
  const counting = fitting ?? usual;
  const read = simulator ? simulated(tenths, counting, total) : counted(tenths, counting);
  const sum = totalTenths(read.tenths);
  if (total > 0 && total !== sum) {
    const mismatch = `The file’s total is ${formatHours(total)} h, but day, night and sim add up to ${formatHours(sum)} h.`;
    if (sum === 0) return { problem: mismatch };
    warnings.push(mismatch);
  }
  return { ...read, warnings };
}
