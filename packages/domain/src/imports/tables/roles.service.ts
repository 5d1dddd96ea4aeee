import { isEmptyCell, legibleTenths } from '../cells/cells.reader';
import type { TableFormat } from '../formats/formats.choices';
import { isMostly } from '../grouping';
import type { TableRow } from '../imports.types';
import { CATEGORY_ROLES, TIME_ROLES, type ColumnRoles } from './columns.choices';
import { hasSlices, repeatingRoles } from './columns.service';
import { headingKey, meaningOf, meaningsOf, type Meaning } from './headings.reader';
import { fittedToValues } from './values.service';

/** A column, with up to a few hundred of its distinct values. */
export type Column = { heading: string; values: string[]; meaning?: Meaning };

const SAMPLED_VALUES = 200;
/** A format's own headings are surer than any shared one. */
const FORMAT_RANK = -100;

/** They stand in for one another. Beside either of the first two, "Total" adds up several rows. */
export const SUM_ROLES: ColumnRoles = ['hours', 'blockHours', 'total'];

export function columnsOf(
  headings: readonly string[],
  body: readonly TableRow[],
  format: TableFormat,
): Column[] {
  const distinct = headings.map(() => new Set<string>());
  for (const { cells } of body) {
    cells.forEach((cell, column) => {
      const values = cell && distinct[column];
      if (values && values.size < SAMPLED_VALUES) values.add(cell);
    });
  }
  const own = meaningsOf((role) => format.headings?.[role], FORMAT_RANK);
  return headings.map((heading, column) => {
    const values = [...(distinct[column] ?? [])].filter(
      (value) => value !== heading && !isEmptyCell(value),
    );
    const shared = format.ownHeadingsOnly ? undefined : meaningOf(heading);
    const fitting = shared && fittedToValues(shared, values);
    return { heading, values, meaning: own.get(headingKey(heading)) ?? fitting };
  });
}

/** Where two headings mean the same, the surer keeps the role, or else the one that holds most. */
function withoutRivals(columns: readonly Column[], repeating: ColumnRoles): ColumnRoles {
  return columns.map((column) => {
    const { meaning } = column;
    if (!meaning) return null;
    const rivals = columns.filter((other) => other.meaning?.role === meaning.role);
    if (rivals.some((other) => (other.meaning?.rank ?? 0) < meaning.rank)) return null;
    const equals = rivals.filter((other) => other.meaning?.rank === meaning.rank);
    const [fullest] = equals.sort((a, b) => b.values.length - a.values.length);
    return column === fullest || repeating.includes(meaning.role) ? meaning.role : null;
  });
}

function slicedRoles(columns: readonly Column[]): ColumnRoles {
  const roles = withoutRivals(columns, repeatingRoles(true));
  const surest = SUM_ROLES.find((role) => roles.includes(role));
  return roles.map((role) => {
    if (role === surest) return 'hours';
    if (role === 'total') return roles.includes('runningTotal') ? null : 'runningTotal';
    if (role === 'sim' && !roles.includes('inSimulator')) return 'inSimulator';
    return TIME_ROLES.includes(role) ? null : role;
  });
}

function categoryRoles(columns: readonly Column[], format: TableFormat): ColumnRoles {
  const isExport = format.writtenBy === 'logbook';
  const repeating: ColumnRoles = isExport ? repeatingRoles(false) : ['approaches'];
  const roles = withoutRivals(columns, repeating).map((role, column) => {
    // No logbook program keeps day time, and a column that the pilot added is often left empty.
    if (isExport && role === 'day') return null;
    const key = headingKey(columns[column]?.heading ?? '');
    // "DS" is the duty symbol only where no surer column is.
    if (key === 'DS') return role ?? 'daySystem';
    // Away from a symbol, "Time" is as likely to be the time of day.
    return key === 'TIME' ? null : role;
  });
  const surest = format.headings?.total ? 'total' : SUM_ROLES.find((role) => roles.includes(role));
  return roles.map((role) => {
    if (role === surest) return 'total';
    return role === 'condition' || SUM_ROLES.includes(role) ? null : role;
  });
}

/** Under the form's symbol NG or NS, time that is mostly more than night's comes on top of it. */
function isNightUnaided(columns: readonly Column[], roles: ColumnRoles, body: readonly TableRow[]) {
  const symbols = columns.flatMap(({ heading }, column) =>
    /^N[GS]$/.test(headingKey(heading)) ? column : [],
  );
  if (symbols.length === 0 || roles.includes('unaided') || roles.includes('total')) return false;
  const night = roles.indexOf('night');
  const leads = body.flatMap(({ cells }) => {
    const aided = Math.max(...symbols.map((column) => legibleTenths(cells[column])));
    return aided > 0 ? aided - legibleTenths(cells[night]) : [];
  });
  return isMostly(leads, (lead) => lead > 0);
}

/** What each column holds, going by its heading. */
export function guessRoles(
  columns: readonly Column[],
  body: readonly TableRow[],
  format: TableFormat,
): ColumnRoles {
  const all = columns.map(({ meaning }) => meaning?.role ?? null);
  // One lone "Day" or "Sim" beside symbols and their hours is a day of the month or a tick box.
  const categories = all.filter((role) => CATEGORY_ROLES.includes(role)).length;
  if (hasSlices(all) && categories <= (all.includes('hours') ? 1 : 0)) return slicedRoles(columns);

  const roles = categoryRoles(columns, format);
  if (!isNightUnaided(columns, roles, body)) return roles;
  return roles.map((role) => (role === 'night' ? 'unaided' : role));
}
