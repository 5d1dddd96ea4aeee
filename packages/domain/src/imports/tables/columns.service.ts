import { joinWords } from '../../text/text.format';
import { isEmptyOrZero } from '../cells/cells.reader';
import {
  CATEGORY_ROLES,
  COLUMN_ROLES,
  PILOT_ROLES,
  SLICE_ROLES,
  TIME_ROLES,
  type ColumnRoles,
} from './columns.choices';

/** The same for all tables that one matching serves. */
export const matchingKey = (headings: readonly string[]) => JSON.stringify(headings).toLowerCase();

/** Whether hours come as slices, each with a condition symbol, and not as a column per category. */
export const hasSlices = (roles: ColumnRoles) => roles.includes('condition');

/** Takes each column's values, and gives the columns that hold more than blanks and zeros. */
export const filledColumns = (columns: readonly string[][]) =>
  columns.flatMap((values, column) => (values.every(isEmptyOrZero) ? [] : column));

/** Whether each row says its duty, by name or by its PIC, SIC and instructor time. */
export const namesDuty = (roles: ColumnRoles) =>
  (['duty', ...PILOT_ROLES] as const).some((role) => roles.includes(role));

/**
 * The roles that several columns of one table can have. Pilots kept an NVG column of their own in
 * logbooks that got one only later, so a row's NVG time is in whichever holds any.
 */
export const repeatingRoles = (sliced: boolean): ColumnRoles =>
  sliced ? [...SLICE_ROLES, 'approaches'] : ['approaches', 'nvg'];

/** Why no flight could be read with these roles, or null when one could. */
export function columnsProblem(match: { roles: ColumnRoles; duty: string }): string | null {
  const { roles, duty } = match;
  const sliced = hasSlices(roles);
  const hasCategories = roles.some((role) => CATEGORY_ROLES.includes(role));
  const hasModel = roles.includes('aircraft') || roles.includes('typeCode');
  const hasDuty = duty || namesDuty(roles);
  const missing = [
    !roles.includes('date') && 'the date',
    !hasModel && 'the aircraft model',
    !hasDuty && 'the duty position',
    sliced && !roles.includes('hours') && 'the hours in each condition',
    !sliced && !hasCategories && !roles.includes('total') && 'day, night, simulator or total hours',
  ].filter((what) => what !== false);
  if (missing.length > 0) {
    const advice = hasModel ? '' : ' If the file names no model, add a column for it.';
    return `No column is matched to ${joinWords(missing, 'or')}.${advice}`;
  }
  if (sliced && roles.some((role) => TIME_ROLES.includes(role))) {
    return 'Match either a condition symbol or a column for each kind of time, not both.';
  }
  const twice = roles.find(
    (role, column) =>
      role && roles.indexOf(role) < column && !repeatingRoles(sliced).includes(role),
  );
  return twice ? `Two columns are matched to ${COLUMN_ROLES[twice].label}.` : null;
}
