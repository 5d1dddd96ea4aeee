import {
  CATEGORY_ROLES,
  COLUMN_ROLE_NAMES,
  COLUMN_ROLES,
  SLICE_ROLES,
  type ColumnRole,
  type ColumnRoles,
} from './columns.choices';
import { hasSlices } from './columns.service';

type Meaning = { role: ColumnRole; rank: number };

const UNIT_IN_BRACKETS = /[([](H|HRS?|HOURS|DECIMAL|LOCAL|ZULU|UTC|[DMY/. -]{5,12})[)\]]/;
const GROUP_BEFORE = /^(FLIGHT)?(TOTAL|HOURS|HRS|TIME|CONDITIONS?(OFFLIGHT)?|INSTRUMENT)(?!S$)/;
const UNIT_AFTER = /(HOURS|HRS?|TIME)$/;

/** They stand in for one another. Beside either of the first two, "Total" adds up several rows. */
const SUM_ROLES: ColumnRoles = ['hours', 'blockHours', 'total'];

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

export function meaningOf(heading: string): Meaning | undefined {
  meanings ??= new Map(
    COLUMN_ROLE_NAMES.flatMap((role) =>
      COLUMN_ROLES[role].headings
        .split(',')
        .map((each, rank) => [headingKey(each), { role, rank }] as const),
    ),
  );
  const key = headingKey(heading);
  const bare = key.replace(UNIT_AFTER, '');
  return meanings.get(key) ?? meanings.get(bare) ?? meanings.get(bare.replace(GROUP_BEFORE, ''));
}

/** Where two headings mean the same, the surer one keeps the role. */
function withoutRivals(found: (Meaning | undefined)[], repeating: ColumnRoles): ColumnRoles {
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

/** Gives the surest column of sums the role `as`, and leaves out those with an `unused` role. */
function withOneSum(roles: ColumnRoles, as: ColumnRole, unused: ColumnRoles): ColumnRoles {
  const surest = SUM_ROLES.find((role) => roles.includes(role));
  return roles.map((role) => {
    if (role === surest) return as;
    return unused.includes(role) ? null : role;
  });
}

export function guessRoles(headings: readonly string[]): ColumnRoles {
  const found = headings.map(meaningOf);
  const all = found.map((meaning) => meaning?.role ?? null);
  // One lone "Day" or "Sim" beside symbols and their hours is a weekday or a tick box.
  const categories = all.filter((role) => CATEGORY_ROLES.includes(role)).length;
  if (hasSlices(all) && categories <= (all.includes('hours') ? 1 : 0)) {
    return withOneSum(withoutRivals(found, SLICE_ROLES), 'hours', ['total', ...CATEGORY_ROLES]);
  }

  const roles = withoutRivals(found, []).map((role, column) => {
    const key = headingKey(headings[column] ?? '');
    // "DS" is the duty symbol only where no surer column is.
    if (key === 'DS') return role ?? 'daySystem';
    // Away from a symbol, "Time" is as likely to be the time of day.
    return key === 'TIME' ? null : role;
  });
  return withOneSum(roles, 'total', ['condition', ...SUM_ROLES]);
}
