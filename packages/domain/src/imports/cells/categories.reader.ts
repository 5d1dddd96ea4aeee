import type { ConditionSlice } from '../../condition/condition.service';
import { formatHours } from '../../hours/hours.format';
import { categoryTenths, tenthsOf, totalTenths } from '../../hours/hours.service';
import { TIME_FIELDS, type Tenths } from '../../hours/hours.types';
import { MAX_FLIGHT_TENTHS } from '../../hours/hours.validation';
import { isMostly } from '../grouping';
import type { EntryCells, HoursRead, ImportEntry, Unreadable } from '../imports.types';
import { legibleTenths, readHoursCell } from './cells.reader';
import { hasPilotRoles } from './details.reader';
import { convertSlices } from './slices.reader';

/** The ways that sheets count time, by the columns that come on top of day and night. */
const ON_TOP = {
  nested: [],
  aided: ['nvg', 'nvs'],
  army: ['nvg', 'nvs', 'hood', 'weather'],
} as const;

type Counting = keyof typeof ON_TOP;
export type Countings = [usual: Counting, ...others: Counting[]];

const COUNTINGS = Object.keys(ON_TOP) as Counting[];
const AMOUNT_ROLES = [...TIME_FIELDS, 'daySystem'] as const;
const SAMPLED_ROWS = 500;

const sumOf = (tenths: Tenths, counting: Counting) =>
  ON_TOP[counting].reduce((sum, field) => sum + tenths[field], totalTenths(tenths));

const exceedsNight = ({ night, nvg, nvs }: Tenths) => Math.max(nvg, nvs) > night;

function readAmounts(cells: EntryCells, read: (text: string) => number | Unreadable) {
  const tenths = tenthsOf();
  for (const role of AMOUNT_ROLES) {
    const amount = read((role === 'night' ? (cells.night ?? cells.unaided) : cells[role]) ?? '');
    if (typeof amount !== 'number') return amount;
    tenths[role === 'daySystem' ? 'day' : role] += amount;
  }
  // Beside day hours the total is only a check, so one that cannot be read does no harm.
  const isCheck = cells.day !== undefined && totalTenths(tenths) > 0;
  const total = (isCheck ? legibleTenths : read)(cells.total ?? '');
  return typeof total === 'number' ? { tenths, total } : total;
}

function legibleAmounts(cells: EntryCells) {
  const amounts = readAmounts(cells, legibleTenths);
  return 'problem' in amounts ? { tenths: tenthsOf(), total: 0 } : amounts;
}

/**
 * The ways that a sheet may count, its usual one first. Its totals decide, unless most of them fit
 * no way, as running totals do. Then only its headings speak.
 */
export function countingsOf(entries: readonly ImportEntry[]): Countings {
  const [{ cells: first = {} } = {}] = entries;
  const byHeadings = first.unaided !== undefined && first.night === undefined ? 'army' : 'nested';
  const step = Math.ceil(entries.length / SAMPLED_ROWS);
  const checked = entries
    .flatMap((entry, index) => (index % step === 0 ? legibleAmounts(entry.cells) : []))
    .filter(({ total }) => total > 0);

  if (first.day === undefined) {
    // Day is the rest of the total, so only NVG time that night or the total has no room for tells.
    const aided = checked.filter(({ tenths }) => tenths.nvg + tenths.nvs > 0);
    if (byHeadings === 'nested')
      return [isMostly(aided, ({ tenths }) => exceedsNight(tenths)) ? 'aided' : 'nested'];
    return [
      isMostly(aided, ({ tenths, total }) => sumOf(tenths, 'aided') > total) ? 'nested' : 'army',
    ];
  }
  const fitsOf = (counting: Counting) =>
    checked.filter(({ tenths, total }) => sumOf(tenths, counting) === total).length;
  const byTotals = COUNTINGS.reduce(
    (best, counting) => (fitsOf(counting) > fitsOf(best) ? counting : best),
    byHeadings,
  );
  return fitsOf(byTotals) > checked.length / 2 ? [byTotals, ...COUNTINGS] : [byHeadings];
}

/** Columns that all add up are the form's slices. */
function slicesOf({ day, night, nvg, nvs, hood, weather }: Tenths, daySystem = 0) {
  const slices: ConditionSlice[] = [
    { symbol: 'D', tenths: day - daySystem },
    { symbol: 'DS', tenths: daySystem },
    { symbol: 'N', tenths: night },
    { symbol: 'NG', tenths: nvg },
    { symbol: 'NS', tenths: nvs },
    { symbol: 'H', tenths: hood },
    { symbol: 'W', tenths: weather },
  ];
  return slices.filter((slice) => slice.tenths > 0);
}

function flown(tenths: Tenths, counting: Counting, daySystem: number): Omit<HoursRead, 'warnings'> {
  const { night, nvg, nvs, sim } = tenths;
  if (counting === 'nested' || sim > 0) return { tenths };
  if (counting === 'aided') return { tenths: { ...tenths, night: night + nvg + nvs } };
  return convertSlices(slicesOf(tenths, daySystem));
}

/** The other columns say what was simulated, and become slices where the period has room for them. */
function simulated(tenths: Tenths, counting: Counting): Omit<HoursRead, 'warnings'> {
  const sim = tenths.sim || sumOf(tenths, counting) || sumOf(tenths, 'army');
  const night = counting === 'nested' ? categoryTenths(tenths, 'unaided_night') : tenths.night;
  const conditions = sumOf({ ...tenths, day: 0, night, sim: 0 }, 'army');
  const fits = conditions > 0 && conditions <= sim;
  return {
    tenths: tenthsOf({ sim }),
    slices: fits ? slicesOf({ ...tenths, day: sim - conditions, night }) : [],
  };
}

/** Whether the sim hours are the whole row. Day hours beside them could be a flight of that day. */
function isAllSimulator({ day, night, sim }: Tenths, total: number): boolean {
  return sim > 0 && (total === sim || (total === 0 && day === 0 && night <= sim));
}

/** The hours of a row with a column per category. It is counted in the way that gives its total. */
export function hoursOfCategories(
  cells: EntryCells,
  countings: Countings,
  simulator: boolean,
): HoursRead | Unreadable {
  const warnings: string[] = [];
  const amounts = readAmounts(cells, (text) => readHoursCell(text, warnings));
  if ('problem' in amounts) return amounts;
  const { tenths, total } = amounts;
  const inSimulator = simulator || isAllSimulator(tenths, total);
  const rounding = Math.ceil(warnings.length / 2);
  if (!inSimulator && legibleTenths(cells.unaided) > tenths.night) {
    return { problem: 'Unaided night cannot exceed night hours.' };
  }
  if (inSimulator && tenths.sim > 0 && tenths.day + tenths.night > tenths.sim + rounding) {
    return { problem: 'Day and night come to more than this simulator period’s sim hours.' };
  }

  let [counting] = countings;
  if (cells.day !== undefined) {
    counting = countings.find((each) => total > 0 && sumOf(tenths, each) === total) ?? counting;
  } else {
    if (counting === 'nested' && exceedsNight(tenths) && sumOf(tenths, 'aided') <= total) {
      counting = 'aided';
      warnings.push('NVG and NVS time was added to night, which was less than it.');
    }
    // A civil logbook keeps simulator time out of its total.
    const apart = !inSimulator && hasPilotRoles(cells) ? tenths.sim : 0;
    tenths.day += Math.max(0, total + apart - sumOf(tenths, counting));
  }

  const read = inSimulator
    ? simulated(tenths, counting)
    : flown(tenths, counting, legibleTenths(cells.daySystem));
  const sum = totalTenths(read.tenths);
  if (total > 0 && total !== sum && (total <= MAX_FLIGHT_TENTHS || sum === 0)) {
    const mismatch = `The file’s total is ${formatHours(total)} h, but day, night and sim add up to ${formatHours(sum)} h.`;
    // A running total can be more than its row, but then most of the sheet's totals fit no way.
    const isWrong = sum > total + rounding || (sum < total - rounding && countings.length > 1);
    if (sum === 0 || (isWrong && !inSimulator)) return { problem: mismatch };
    warnings.push(mismatch);
  }
  return { ...read, warnings };
}

/** The hours that an entry holds, as far as they can be read. */
export function writtenTenths({ cells, slices }: ImportEntry, [counting]: Countings): number {
  if (slices) return slices.reduce((sum, { hours }) => sum + legibleTenths(hours), 0);
  const { tenths, total } = legibleAmounts(cells);
  const sum = sumOf(tenths, counting);
  return cells.day === undefined ? total || sum : sum || total;
}
