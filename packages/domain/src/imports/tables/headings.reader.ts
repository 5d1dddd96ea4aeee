import {
  COLUMN_ROLE_NAMES,
  COLUMN_ROLES,
  DURATION_ROLES,
  type ColumnRole,
} from './columns.choices';

/** Of two headings for one role, that of the lower rank is the surer. */
export type Meaning = { role: ColumnRole; rank: number };

const UNIT_IN_BRACKETS = /[([](H|HRS?|HOURS|H?H:MM|DECIMAL|LOCAL|ZULU|UTC|[DMY/. -]{5,12})[)\]]/;
const GROUP_BEFORE = /^(FLIGHT)?(TOTAL|HOURS|HRS|TIME|CONDITIONS?(OFFLIGHT)?|INSTRUMENT)(?!S$)/;
const UNIT_AFTER = /(HOURS|HRS?|TIME|DURATION)$/;

/** A heading without its case, spaces, signs, numbering and unit. */
export function headingKey(heading: string): string {
  return heading
    .slice(0, 80)
    .toUpperCase()
    .replace(UNIT_IN_BRACKETS, '')
    .replace(/#/g, 'NUMBER')
    .replace(/[^A-Z]/g, '')
    .replace(/(NO|NUM|NBR)$/, 'NUMBER');
}

export const headingKeys = (listed = '') => listed.split(',').map(headingKey).filter(Boolean);

/** Looks headings up by their key. The first of each role's list has `firstRank`. */
export function meaningsOf(listOf: (role: ColumnRole) => string | undefined, firstRank = 0) {
  return new Map<string, Meaning>(
    COLUMN_ROLE_NAMES.flatMap((role) =>
      headingKeys(listOf(role)).map((key, nth) => [key, { role, rank: firstRank + nth }] as const),
    ),
  );
}

let shared: Map<string, Meaning> | undefined;

/** What a heading means in any table. Only a length of time can carry words such as "Hours". */
export function meaningOf(heading: string): Meaning | undefined {
  shared ??= meaningsOf((role) => COLUMN_ROLES[role].headings);
  const key = headingKey(heading);
  const bare = key.replace(UNIT_AFTER, '');
  const loose = shared.get(bare) ?? shared.get(bare.replace(GROUP_BEFORE, ''));
  return shared.get(key) ?? (loose && DURATION_ROLES.includes(loose.role) ? loose : undefined);
}
