import { isDitto, isEmptyCell } from '../cells/cells.reader';
import type { ImportEntry, TableRow } from '../imports.types';
import type { ColumnRole, ColumnRoles } from './columns.choices';

/** What a later leg shares with the row above when it leaves them blank. Hours are never carried. */
const SHARED: ColumnRole[] = [
  'date',
  'aircraft',
  'typeCode',
  'tail',
  'duty',
  'seat',
  'mission',
  'flightNumber',
  'takeoff',
  'inSimulator',
];
const DITTOED: ColumnRole[] = [...SHARED, 'name', 'from', 'route', 'to', 'tags', 'notes'];

/**
 * Fills merged and dittoed cells from the flight above, and all of the shared ones in a row that has
 * no date or aircraft of its own. Gives whether the row took anything.
 */
export function continueFrom(
  above: ImportEntry,
  entry: ImportEntry,
  { merged = [] }: TableRow,
  roles: ColumnRoles,
): boolean {
  const { cells, slices = [] } = entry;
  const isUnsaid = (text = '') => isEmptyCell(text) || isDitto(text);
  const isLeg = isUnsaid(cells.date) && isUnsaid(cells.aircraft) && !cells.simulatorModel;
  const taken = DITTOED.filter((role) => {
    const text = cells[role];
    if (text) return isDitto(text);
    const isMerged = merged.some((column) => roles[column] === role);
    return text === '' && (isMerged || (isLeg && SHARED.includes(role)));
  });
  // Another crew member's line shares the flight, but has a duty and seat of its own.
  const isOtherPerson = Boolean(cells.name) && !taken.includes('name');

  for (const role of taken) {
    const isPersonal = role === 'duty' || role === 'seat';
    if (isPersonal && isOtherPerson && cells[role] === '') continue;
    cells[role] = above.cells[role];
    if (isPersonal && slices[0]) slices[0][role] = cells[role] ?? '';
  }
  return taken.length > 0;
}
