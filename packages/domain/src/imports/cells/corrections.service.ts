import { MAX_NOTES_LENGTH } from '../../flight/flight.validation';
import type { ImportEntry } from '../imports.types';
import type { RowCell } from '../imports.validation';
import { CATEGORY_ROLES, COLUMN_ROLE_NAMES, type ColumnRoles } from '../tables/columns.choices';
import { isEmptyOrZero } from './cells.reader';

/** The cells that the pilot has retyped, by their entry's key. */
export type Corrections = ReadonlyMap<number, readonly RowCell[]>;

const SLICE_CELLS = ['duty', 'condition', 'hours', 'seat'] as const;
const OFFERED_WHEN_BLANK: ColumnRoles = ['date', 'aircraft', 'duty', 'total', ...CATEGORY_ROLES];

const sliceCellOf = (role: RowCell['role']) => SLICE_CELLS.find((each) => each === role);

export function withCorrections(entry: ImportEntry, corrections: Corrections): ImportEntry {
  const retyped = corrections.get(entry.key);
  if (!retyped) return entry;
  const cells = { ...entry.cells };
  const slices = entry.slices?.map((slice) => ({ ...slice }));
  for (const { role, slice = -1, text } of retyped) {
    const [written, cell] = [slices?.[slice], sliceCellOf(role)];
    if (written && cell) written[cell] = text.trim();
    else cells[role] = text.trim();
  }
  return { ...entry, cells, slices, corrected: true, problem: undefined };
}

/** The cells that hold something, and those that a flight needs. A crew member's name stays out. */
export function correctableCells({ cells, slices = [] }: ImportEntry): RowCell[] {
  const ofRow = COLUMN_ROLE_NAMES.flatMap((role) => {
    const text = cells[role];
    if (text === undefined || (slices.length > 0 && (sliceCellOf(role) || role === 'breakdown')))
      return [];
    const isOffered =
      role === 'name' ? text === '' : !isEmptyOrZero(text) || OFFERED_WHEN_BLANK.includes(role);
    return isOffered ? { role, text } : [];
  });
  const ofSlices = slices.flatMap((written, slice) =>
    slice === 0 || written.condition || written.hours
      ? SLICE_CELLS.map((role) => ({ role, slice, text: written[role] }))
      : [],
  );
  return [...ofRow, ...ofSlices].map((cell) => ({
    ...cell,
    text: cell.text.slice(0, MAX_NOTES_LENGTH),
  }));
}
