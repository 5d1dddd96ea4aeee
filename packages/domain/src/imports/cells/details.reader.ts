import {
  FAA_FIELDS,
  FAA_LABELS,
  NO_COUNTS,
  NO_FAA_TENTHS,
  type FaaTenths,
  type FlightCounts,
} from '../../flight/flightDetail.choices';
import { formatHours } from '../../hours/hours.format';
import type { EntryCells, Unreadable } from '../imports.types';
import { COLUMN_ROLES, PILOT_ROLES } from '../tables/columns.choices';
import { isEmptyCell, isEmptyOrZero, isNo, isYes, quoted, readHoursCell } from './cells.reader';

const COUNT_ROLES = [
  'dayLandings',
  'nightLandings',
  'landings',
  'approaches',
  'holds',
  'nvgOperations',
] as const;

/** `3`, `Yes`, or an approach with its count first, as `2;ILS;25`. A bare `ILS` is one approach. */
function readCount(text: string, role: (typeof COUNT_ROLES)[number]): number | null {
  if (isEmptyOrZero(text) || isNo(text)) return 0;
  if (isYes(text)) return 1;
  if (/^\d+([.,]0+)?$/.test(text)) return parseInt(text, 10);
  if (role !== 'approaches') return null;
  return /^\d/.test(text) ? parseInt(text, 10) : /^;?[a-z]/i.test(text) ? 1 : null;
}

/** Adds up the counts of the rows that make one flight. Landings not said to be at night are day. */
export function readCounts(rows: readonly EntryCells[]): FlightCounts | Unreadable {
  const counts = { ...NO_COUNTS };
  let landings = 0;
  for (const cells of rows) {
    for (const role of COUNT_ROLES) {
      for (const text of cells[role] ? cells[role].split('\n') : []) {
        const count = readCount(text, role);
        if (count === null) {
          return { problem: `${quoted(text)} under ${COLUMN_ROLES[role].label} is not a count.` };
        }
        if (role === 'landings') landings += count;
        else counts[role] += count;
      }
    }
  }
  counts.dayLandings = Math.max(counts.dayLandings, landings - counts.nightLandings);
  return counts;
}

/** A tick in place of hours stands for the whole flight. */
function readCivilTime(text: string, flown: number): number | Unreadable {
  const tenths = readHoursCell(text, []);
  if (typeof tenths === 'number') return tenths;
  return isYes(text) ? flown : isNo(text) ? 0 : tenths;
}

/** Adds up the civil times of the rows that make one flight. Null is left where none is written. */
export function readCivilTimes(
  rows: readonly EntryCells[],
  flown: number,
  warnings: string[],
): FaaTenths | Unreadable {
  const times = { ...NO_FAA_TENTHS };
  for (const field of FAA_FIELDS) {
    for (const { [field]: text } of rows) {
      if (!text) continue;
      const tenths = readCivilTime(text, flown);
      if (typeof tenths !== 'number') return tenths;
      const sum = (times[field] ?? 0) + tenths;
      times[field] = Math.min(sum, flown);
      if (sum > flown) {
        warnings.push(
          `${FAA_LABELS[field]} time of ${formatHours(sum)} h was cut to the hours flown.`,
        );
      }
    }
  }
  return times;
}

export const hasPilotRoles = (cells: EntryCells) =>
  PILOT_ROLES.some((role) => cells[role] !== undefined);

/**
 * A blank civil time is zero, so that the logbook's civil totals are the file's. Where the duty
 * comes from the role columns, so is a role that has no column: the duty must not add one.
 */
export function blanksAsZero(times: FaaTenths, cells: EntryCells): FaaTenths {
  const filled = { ...times };
  for (const field of FAA_FIELDS) if (cells[field] !== undefined) filled[field] ??= 0;
  if (!cells.duty && hasPilotRoles(cells)) for (const role of PILOT_ROLES) filled[role] ??= 0;
  return filled;
}

/** IP with instructor time, else PC when at least half was flown as PIC, else PI. */
export function dutyOfRoles({ instructor, pic }: FaaTenths, flown: number): string {
  if (instructor) return 'IP';
  return pic && pic * 2 >= flown ? 'PC' : 'PI';
}

/** From, route and to as one route. Many logbooks repeat the two ends in the middle one. */
export function readRoute({ from = '', route = '', to = '' }: EntryCells): string {
  const start = route.startsWith(from) ? '' : from;
  const end = route.endsWith(to) ? '' : to;
  return [start, route, end].filter((part) => !isEmptyCell(part)).join(' ');
}
