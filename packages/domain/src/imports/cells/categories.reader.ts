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

type Counting = keyof typeof ON_TOP;
type Countings = [usual: Counting, ...others: Counting[]];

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
  // Beside day hours the total is only a check, so one that cannot be read does no harm.
  const isCheck = cells.day !== undefined;
  const total = readHoursCell(cells.total ?? '', isCheck ? [] : warnings);
  if (typeof total === 'number') return { tenths, total };
  return isCheck ? { tenths, total: 0 } : total;
}

/**
 * The ways that a sheet may count, its usual one first. Its totals decide, unless most of them fit
 * no way, as running totals do. Then only its headings speak.
 */
export function countingsOf(entries: readonly ImportEntry[]): Countings {
  const rows = entries.slice(0, SAMPLED_ROWS).map((entry) => entry.cells);
  const checked = rows.flatMap((cells) => {
    const amounts = readAmounts(cells, []);
    return cells.day === undefined || 'problem' in amounts || amounts.total === 0 ? [] : amounts;
  });
  const fitsOf = (counting: Counting) =>
    checked.filter(({ tenths, total }) => sumOf(tenths, counting) === total).length;

  const onlyUnaided = rows[0]?.unaided !== undefined && rows[0].night === undefined;
  const byHeadings = onlyUnaided ? 'army' : 'nested';
  const byTotals = COUNTINGS.reduce(
    (best, counting) => (fitsOf(counting) > fitsOf(best) ? counting : best),
    byHeadings,
  );
  return fitsOf(byTotals) > checked.length / 2 ? [byTotals, ...COUNTINGS] : [byHeadings];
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

/** The hours of a row with a column per category. It is counted in the way that gives its total. */
export function hoursOfCategories(
  cells: EntryCells,
  countings: Countings,
  simulator: boolean,
): HoursRead | Unreadable {
  const warnings: string[] = [];
  const amounts = readAmounts(cells, warnings);
  if ('problem' in amounts) return amounts;
  const { tenths, total } = amounts;
  const [usual] = countings;
  if (cells.day === undefined) tenths.day += Math.max(0, total - sumOf(tenths, usual));

  const fitting = countings.find((each) => total > 0 && sumOf(tenths, each) === total);
  const counting = fitting ?? usual;
  const read = simulator ? simulated(tenths, counting, total) : counted(tenths, counting);
  const sum = totalTenths(read.tenths);
  if (total > 0 && total <= MAX_FLIGHT_TENTHS && total !== sum) {
    const mismatch = `The file’s total is ${formatHours(total)} h, but day, night and sim add up to ${formatHours(sum)} h.`;
    if (sum === 0) return { problem: mismatch };
    warnings.push(mismatch);
  }
  return { ...read, warnings };
}
