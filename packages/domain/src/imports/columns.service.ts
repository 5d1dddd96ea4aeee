import { joinWords } from '../text/text.format';
import { COLUMN_ROLE_NAMES, COLUMN_ROLES, SLICE_ROLES, type ColumnRole } from './columns.choices';
import { looksLikeDate } from './date.reader';
import type { TableRow } from './imports.types';

export type ColumnRoles = (ColumnRole | null)[];
type Meaning = { role: ColumnRole; rank: number };

/** How far down a table its header may be. */
const HEADER_SEARCH_ROWS = 50;

const UNIT_IN_BRACKETS = /[([](H|HRS?|HOURS|DECIMAL|LOCAL|ZULU|UTC|[DMY/. -]{5,12})[)\]]/;

function headingKey(heading: string): string {
  return heading
    .slice(0, 80)
    .toUpperCase()
    .replace(UNIT_IN_BRACKETS, '')
    .replace(/#/g, 'NUMBER')
    .replace(/[^A-Z]/g, '')
    .replace(/(NO|NUM|NBR)$/, 'NUMBER');
}

let meanings: Map<string, Meaning> | undefined;

function meaningOf(heading: string): Meaning | undefined {
  meanings ??= new Map(
    COLUMN_ROLE_NAMES.flatMap((role) =>
      COLUMN_ROLES[role].headings
        .split(',')
        .map((each, rank) => [headingKey(each), { role, rank }] as const),
    ),
  );
  const key = headingKey(heading);
  return (
    meanings.get(key) ??
    meanings.get(key.replace(/(HOURS|HRS?|TIME)$/, '')) ??
    meanings.get(key.replace(/^(TOTAL|HOURS|HRS)|(HOURS|HRS|TIME)$/g, ''))
  );
}

export const isHeadingOf = (role: ColumnRole, cell: string) => meaningOf(cell)?.role === role;

/** Whether hours come as slices, each with a condition symbol, and not as a column per category. */
export const hasSlices = (roles: ColumnRoles) => roles.includes('condition');

const CATEGORY_ROLES: ColumnRoles = ['day', 'night', 'unaided', 'sim'];
const hasCategories = (roles: ColumnRoles) => roles.some((role) => CATEGORY_ROLES.includes(role));

/** Where two headings mean the same, the surer one keeps the role. */
function withoutRivals(
  found: (Meaning | undefined)[],
  repeating: readonly ColumnRole[],
): ColumnRoles {
  return found.map((meaning, column) => {
    if (!meaning) return null;
    const beaten = found.some((other, otherColumn) => {
      if (other?.role !== meaning.role) return false;
      if (other.rank !== meaning.rank) return other.rank < meaning.rank;
      return otherColumn < column && !repeating.includes(meaning.role);
    });
    return beaten ? null : meaning.role;
  });
}

export function guessRoles(headings: readonly string[]): ColumnRoles {
  const found = headings.map(meaningOf);
  const all = found.map((meaning) => meaning?.role ?? null);
  // One lone "Day" or "Sim" beside symbols and their hours is a weekday or a tick box.
  const categories = all.filter((role) => CATEGORY_ROLES.includes(role)).length;
  const sliced = hasSlices(all) && categories <= (all.includes('hours') ? 1 : 0);
  const roles = withoutRivals(found, sliced ? SLICE_ROLES : []).map((role, column) =>
    // Away from a symbol, "Time" is as likely to be the time of day.
    !sliced && headingKey(headings[column] ?? '') === 'TIME' ? null : role,
  );

  // "Hours", "Flight time" and "Total" stand in for one another. CAFRS's TOTAL is a subtotal.
  const sums: ColumnRole[] = sliced
    ? ['hours', 'blockHours', 'total']
    : ['total', 'blockHours', 'hours'];
  const chosen = sums.find((role) => roles.includes(role));
  return roles.map((role) => {
    if (role === chosen) return sliced ? 'hours' : 'total';
    if (sliced) return role === 'total' || CATEGORY_ROLES.includes(role) ? null : role;
    return role === 'condition' || role === 'hours' || role === 'blockHours' ? null : role;
  });
}

/** Why no flight could be read with these roles, or null when one could. */
export function columnsProblem({
  roles,
  duty,
}: {
  roles: ColumnRoles;
  duty: string;
}): string | null {
  const sliced = hasSlices(roles);
  const missing = [
    !roles.includes('date') && 'the date',
    !roles.includes('aircraft') && 'the aircraft model',
    !roles.includes('duty') && !duty && 'the duty position',
    sliced && !roles.includes('hours') && 'the hours in each condition',
    !sliced && !hasCategories(roles) && 'day, night or simulator hours',
  ].filter((what) => what !== false);
  if (missing.length > 0) return `No column is matched to ${joinWords(missing)}.`;
  if (sliced && hasCategories(roles)) {
    return 'Match either a condition symbol or columns of day and night hours, not both.';
  }
  const twice = roles.find(
    (role, column) =>
      role && roles.indexOf(role) < column && !(sliced && SLICE_ROLES.includes(role)),
  );
  return twice ? `Two columns are matched to ${COLUMN_ROLES[twice].label}.` : null;
}

function headerScore({ cells }: TableRow): number {
  const words = cells.filter((cell) => /[^\d\s.,:;|-]/.test(cell));
  if (words.length < 2 || cells.some(looksLikeDate)) return 0;
  return words.length + 10 * new Set(words.flatMap((word) => meaningOf(word)?.role ?? [])).size;
}

/** The row most like a header, so that titles above it do no harm. Its index is -1 if none is. */
export function findHeader(rows: readonly TableRow[]): { index: number; score: number } {
  const scores = rows.slice(0, HEADER_SEARCH_ROWS).map(headerScore);
  const score = Math.max(0, ...scores);
  return { index: score > 0 ? scores.indexOf(score) : -1, score };
}
